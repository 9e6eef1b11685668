import { ROOT_FOLDER, type BookmarkId, type FolderId } from '@/core/bookmark/model';
import type { Op } from '@/core/outbox/ops';
import { refreshFolders } from '@/core/library/projection';
import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { removeBookmarks } from '@/core/sync/store';
import { readServerBookmarks, readServerFolders } from '@/core/mirror';

/** Turns bookmarks that the server lost, and the lost folders that they were in, into ones that it has yet to get. */
export async function uploadAgain(tx: Transaction, ids: readonly BookmarkId[], now: number): Promise<void> {
  const bookmarks = await readServerBookmarks(tx, ids);
  const folders = new Map((await readServerFolders(tx)).map((folder) => [folder.id, folder]));
  const busy = new Set(
    idsOf(
      await tx.all('SELECT DISTINCT target AS id FROM outbox WHERE NOT bulk OR target ' + IN_LIST, [
        JSON.stringify(ids),
      ]),
    ),
  );
  const folderOps = new Map<FolderId, Op>();

  function bringBack(id: FolderId): void {
    const folder = folders.get(id);
    // One that no tree ever had has no owner, and no name to make it by.
    if (id === ROOT_FOLDER || folder?.state !== 'gone' || folder.owner === '' || busy.has(id)) return;
    folders.delete(id);
    bringBack(folder.parentId);
    folderOps.set(id, { kind: 'createFolder', title: folder.title, parentId: folder.parentId });
  }

  const bookmarkOps = new Map<BookmarkId, Op>();
  for (const { id, url, title, description, tags, folderIds, added } of bookmarks) {
    folderIds.forEach(bringBack);
    // An edit that waits brings its bookmark back by itself.
    if (busy.has(id)) continue;
    bookmarkOps.set(id, {
      kind: 'createBookmark',
      content: { url, title, description, tags, folderIds },
      typed: [],
      addedAt: added,
    });
  }

  await tx.run(`DELETE FROM server_folders WHERE id ${IN_LIST}`, [JSON.stringify([...folderOps.keys()])]);
  await tx.run(`DELETE FROM server_bookmarks WHERE id ${IN_LIST}`, [JSON.stringify([...bookmarkOps.keys()])]);
  await tx.run(
    `INSERT INTO outbox (kind, target, op, created, bulk)
     SELECT value ->> '$[1].kind', value ->> 0, value ->> 1, ?2, 1 FROM json_each(?1)`,
    [JSON.stringify([...folderOps, ...bookmarkOps]), now],
  );
  if (folderOps.size > 0) await refreshFolders(tx);
  await removeBookmarks(tx, ids);
  tx.touch('outbox');
}
