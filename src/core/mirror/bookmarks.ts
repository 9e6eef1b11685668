import { storeArchivedPages } from '@/core/articles/archive';
import type { BookmarkId } from '@/core/bookmark/model';
import { refreshBookmarks } from '@/core/library/projection';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { toLocalFolders } from './placements';

export interface IdentifiedBookmark {
  id: BookmarkId;
  remote: RemoteBookmark;
}

const COLUMNS = [
  'remote_id',
  'state',
  'owner',
  'url',
  'title',
  'description',
  'tags',
  'folders',
  'added',
  'modified',
  'broken',
  'missing',
];
const incoming = (columns: string[]): string => columns.map((column) => `excluded.${column}`).join();
// Setting the remote id rewrites its index entry, even to the same value, so only RELINK does.
const CONTENT = COLUMNS.filter((column) => column !== 'remote_id');
const UPSERT = `
  INSERT INTO server_bookmarks (id, ${COLUMNS})
  SELECT value ->> 0, ${COLUMNS.map((_, index) => `value ->> ${index + 1}`)} FROM jsonb_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET (${CONTENT}) = (${incoming(CONTENT)}) WHERE (${COLUMNS}) IS NOT (${incoming(COLUMNS)})
  RETURNING id`;
const RELINK = `
  UPDATE server_bookmarks AS b SET remote_id = value ->> 1 FROM json_each(?)
  WHERE b.id = value ->> 0 AND remote_id IS NOT value ->> 1`;

/** Writes only the rows that differ, and returns their ids. The caller refreshes their visible rows. */
export async function writeBookmarks(
  tx: Transaction,
  rows: readonly IdentifiedBookmark[],
  state: 'alive' | 'trashed',
): Promise<BookmarkId[]> {
  const folders = await toLocalFolders(
    tx,
    rows.map(({ remote }) => remote.folders),
  );
  const values = rows.map(({ id, remote }, index) => [
    id,
    remote.id,
    state,
    remote.owner,
    remote.url,
    remote.title,
    remote.description,
    // The server's order differs from reply to reply.
    [...new Set(remote.tags)].sort(),
    folders[index],
    remote.added,
    remote.modified,
    Number(remote.broken),
    0,
  ]);
  const changed = idsOf(await tx.all(UPSERT, [JSON.stringify(values)]));
  if (changed.length > 0) await tx.run(RELINK, [JSON.stringify(rows.map(({ id, remote }) => [id, remote.id]))]);
  const archived = rows.filter(({ remote }) => state === 'alive' && remote.html !== '');
  if (archived.length > 0) {
    await storeArchivedPages(
      tx,
      archived.map(({ id, remote }) => ({ bookmarkId: id, html: remote.html })),
    );
  }
  return changed;
}

/** The server no longer has these. One that an op waits on stays as `gone`, so that the op can bring it back. */
export async function forgetBookmarks(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  if (ids.length === 0) return;
  const list = [JSON.stringify(ids)];
  await tx.run(
    `DELETE FROM server_bookmarks AS b WHERE id ${IN_LIST} AND NOT EXISTS (SELECT 1 FROM outbox WHERE target = b.id)`,
    list,
  );
  await tx.run(`UPDATE server_bookmarks SET state = 'gone', missing = 0 WHERE id ${IN_LIST} AND state <> 'gone'`, list);
  await refreshBookmarks(tx, ids);
}
