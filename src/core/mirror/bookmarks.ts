import type { BookmarkContent, BookmarkId, FolderId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { idsOf, IN_LIST, readList } from '@/core/db/lists';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import { targetsWithOps } from '@/core/outbox';
import { noteManyWritten, noteWritten } from './fence';

export type ServerRowState = 'alive' | 'trashed' | 'gone';

export interface ServerBookmark extends BookmarkContent {
  id: BookmarkId;
  /** Null once the server has given its id to another bookmark: it must not be written to. */
  remoteId: number | null;
  state: ServerRowState;
  owner: string;
  added: number;
  modified: number;
  broken: 0 | 1;
  /** A list lacked it. It stays alive until its absence is confirmed another way. */
  missing: 0 | 1;
}

export interface IdentifiedBookmark {
  id: BookmarkId;
  remote: RemoteBookmark;
}

const AS_OBJECT = `json_object('id', id, 'remoteId', remote_id, 'state', state, 'owner', owner, 'url', url, 'title', title,
  'description', description, 'tags', json(tags), 'folderIds', json(folders), 'added', added, 'modified', modified,
  'broken', broken, 'missing', missing)`;

const readBy =
  <Key>(column: string) =>
  (db: Reader, keys: readonly Key[]): Promise<ServerBookmark[]> =>
    readList(db, AS_OBJECT, `server_bookmarks WHERE ${column} ${IN_LIST}`, [JSON.stringify(keys)]);

export const readServerBookmarks = readBy<BookmarkId>('id');
export const serverBookmarksByRemoteId = readBy<number>('remote_id');
/** Visits every row, so ask for many at once. */
export const serverBookmarksAt = readBy<string>('url');

const CONTENT = 'state owner url title description tags folders added modified broken missing'.split(' ');
const COLUMNS = ['remote_id', ...CONTENT];
const incoming = COLUMNS.map((column) => `excluded.${column}`).join();
const UPSERT = `
  INSERT INTO server_bookmarks (id, ${COLUMNS})
  SELECT value ->> 0, ${COLUMNS.map((_, index) => `value ->> ${index + 1}`)} FROM jsonb_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET (${COLUMNS}) = (${incoming}) WHERE (${COLUMNS}) IS NOT (${incoming})
  RETURNING id`;

/** Writes only the rows that differ, and returns their ids. `folderIds` are each row's, from `toLocalFolders`. */
export async function writeBookmarks(
  tx: Transaction,
  rows: readonly IdentifiedBookmark[],
  folderIds: readonly FolderId[][],
  state: 'alive' | 'trashed',
): Promise<BookmarkId[]> {
  const values = rows.map(({ id, remote: row }, index) => {
    // The server's order differs from reply to reply.
    const tags = [...new Set(row.tags)].sort();
    const content = [row.owner, row.url, row.title, row.description, tags, folderIds[index]];
    return [id, row.id, state, ...content, row.added, row.modified, Number(row.broken), 0];
  });
  return idsOf(await tx.all(UPSERT, [JSON.stringify(values)]));
}

/** The server no longer has these. One that an op waits on stays as `gone`, so that the op can bring it back. */
export async function forgetBookmarks(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  const awaited = await targetsWithOps(tx, ids);
  await dropBookmarks(
    tx,
    ids.filter((id) => !awaited.has(id)),
  );
  await tx.run(`UPDATE server_bookmarks SET state = 'gone', missing = 0 WHERE id ${IN_LIST} AND state <> 'gone'`, [
    JSON.stringify([...awaited]),
  ]);
}

/** Leaves no trace of them. Returns their remote ids. */
export const dropBookmarks = async (tx: Transaction, ids: readonly BookmarkId[]): Promise<number[]> =>
  idsOf(
    await tx.all(`DELETE FROM server_bookmarks WHERE id ${IN_LIST} RETURNING remote_id AS id`, [JSON.stringify(ids)]),
  );

/** For a bookmark whose id a restored server has given to another. */
export async function releaseRemoteId(tx: Transaction, id: BookmarkId): Promise<void> {
  await tx.run('UPDATE server_bookmarks SET remote_id = NULL WHERE id = ?', [id]);
}

// What a push did to the server. Each call fences off older replies.

export async function setBookmarkState(
  tx: Transaction,
  ids: readonly BookmarkId[],
  state: ServerRowState,
): Promise<void> {
  const rows = await tx.all<{ id: number }>(
    `UPDATE server_bookmarks SET state = ?2, missing = 0 WHERE id ${IN_LIST} RETURNING remote_id AS id`,
    [JSON.stringify(ids), state],
  );
  await noteWritten(tx, 'bookmark', idsOf(rows));
}

export async function dropBookmark(tx: Transaction, id: BookmarkId): Promise<void> {
  await noteWritten(tx, 'bookmark', await dropBookmarks(tx, [id]));
}

/** Replaces these exact names, or removes them when `name` is null. As on the server, only the user's own bookmarks change; they are returned. */
export async function replaceTag(
  tx: Transaction,
  userId: string,
  names: readonly string[],
  name: string | null,
): Promise<BookmarkId[]> {
  await noteManyWritten(tx);
  return replaceInColumn(tx, 'tags', names, name, userId);
}

export const holdsAny = (column: 'tags' | 'folders'): string =>
  `EXISTS (SELECT 1 FROM json_each(b.${column}) WHERE value ${IN_LIST})`;

export async function replaceInColumn<Value extends string | number>(
  tx: Transaction,
  column: 'tags' | 'folders',
  values: readonly Value[],
  replacement: Value | null,
  owner: string | null = null,
): Promise<BookmarkId[]> {
  const rows = await tx.all<{ id: BookmarkId }>(
    `UPDATE server_bookmarks AS b SET ${column} = (
       SELECT json_group_array(item) FROM (
         SELECT DISTINCT iif(value ${IN_LIST}, ?2 ->> 0, value) AS item FROM json_each(b.${column}) ORDER BY 1)
       WHERE item IS NOT NULL)
     WHERE owner = coalesce(?3, owner) AND ${holdsAny(column)} RETURNING id`,
    [JSON.stringify(values), JSON.stringify([replacement]), owner],
  );
  return idsOf(rows);
}
