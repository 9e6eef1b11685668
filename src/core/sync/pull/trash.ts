import { reserveIds } from '@/core/db/ids';
import { ROOT_FOLDER, type BookmarkId } from '@/core/bookmark/model';
import { refreshBookmarks, refreshFolders } from '@/core/library/projection';
import { trashedBookmarks, trashedFolders } from '@/core/nextcloud/reads';
import type { CheckedRows, RemoteFolder } from '@/core/nextcloud/replies';
import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { chunks } from '@/core/support/chunks';
import { removeBookmarks } from '@/core/sync/store';
import { fenced, takeMark, type Mark } from '@/core/mirror';
import { emptyFolders, writeFolders } from '@/core/mirror';
import { readServerFolders, type ServerFolder } from '@/core/mirror';
import { hasTrash } from './memory';
import { CHUNK_ROWS, type PullContext } from './run';
import { storeRows } from './storeRows';

export async function pullTrash(context: PullContext): Promise<void> {
  const { db, server } = context;
  const mark = await db.read(takeMark);
  const folders = await trashedFolders(server);
  await db.write((tx) => hasTrash.set(tx, folders !== null));
  if (!folders) return;
  const rows = await trashedBookmarks(server);
  await db.write((tx) => storeTrashedFolders(tx, folders, mark));
  await storeTrashedBookmarks(context, rows, mark);
}

async function storeTrashedFolders(tx: Transaction, trashed: readonly RemoteFolder[], mark: Mark): Promise<void> {
  const written = await fenced(tx, 'folder', mark);
  const stored = await readServerFolders(tx);
  const known = new Map(stored.map((folder) => [folder.remoteId, folder]));
  const changed: ServerFolder[] = [];
  for (const { id: remoteId, owner, title, parentId: remoteParent } of trashed) {
    const before = known.get(remoteId);
    if (before?.state === 'trashed' || written.has(remoteId)) continue;
    const id = before?.id ?? (await reserveIds(tx, 1));
    const parentId = known.get(remoteParent)?.id ?? before?.parentId ?? ROOT_FOLDER;
    const folder: ServerFolder = { id, remoteId, state: 'trashed', owner, title, parentId, access: 'own' };
    known.set(remoteId, folder);
    changed.push(folder);
  }
  const inTrash = new Set<number | null>(idsOf(trashed));
  const left = stored.filter(({ state, remoteId }) => state === 'trashed' && !inTrash.has(remoteId));
  if (changed.length + left.length === 0) return;
  await writeFolders(tx, [...changed, ...left.map((folder) => ({ ...folder, state: 'gone' as const }))]);
  await refreshFolders(tx);
  if (left.length > 0) await refreshBookmarks(tx, await emptyFolders(tx, idsOf(left)));
}

async function storeTrashedBookmarks(
  { db, userId }: PullContext,
  { bookmarks, unreadable }: CheckedRows,
  mark: Mark,
): Promise<void> {
  for (const chunk of chunks(bookmarks, CHUNK_ROWS)) {
    await db.write(async (tx) => {
      // The trash also lists what was taken out of one folder and lives on in another. Only a pull can tell.
      const alive = new Set(
        idsOf(
          await tx.all(`SELECT remote_id AS id FROM server_bookmarks WHERE remote_id ${IN_LIST} AND state = 'alive'`, [
            JSON.stringify(idsOf(chunk)),
          ]),
        ),
      );
      await storeRows(
        tx,
        chunk.filter(({ id }) => !alive.has(id)),
        mark,
        userId,
        'trashed',
      );
    });
  }
  if (unreadable.includes(null)) return;
  await db.write(async (tx) => {
    const kept = [...idsOf(bookmarks), ...unreadable, ...(await fenced(tx, 'bookmark', mark))];
    const left = await tx.all<{ id: BookmarkId }>(
      `SELECT id FROM server_bookmarks INDEXED BY server_bookmarks_adrift
       WHERE (state <> 'alive' OR remote_id IS NULL) AND state = 'trashed' AND remote_id NOT ${IN_LIST}`,
      [JSON.stringify(kept)],
    );
    await removeBookmarks(tx, idsOf(left));
  });
}
