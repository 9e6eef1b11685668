import type { BookmarkId, FolderId } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { noteManyWritten, noteWritten } from './fence';
import type { ServerFolder, ServerRowState } from './rows';

// What a push learned from the server. Each call fences off older replies; the caller refreshes the visible rows.

async function changeBookmarks(tx: Transaction, statement: string, ids: readonly BookmarkId[]): Promise<void> {
  const rows = await tx.all<{ id: number }>(`${statement} WHERE id ${IN_LIST} RETURNING remote_id AS id`, [
    JSON.stringify(ids),
  ]);
  await noteWritten(tx, 'bookmark', idsOf(rows));
}

export const setBookmarkState = (tx: Transaction, ids: readonly BookmarkId[], state: ServerRowState): Promise<void> =>
  changeBookmarks(tx, `UPDATE server_bookmarks SET state = '${state}', missing = 0`, ids);

export const dropBookmark = (tx: Transaction, id: BookmarkId): Promise<void> =>
  changeBookmarks(tx, 'DELETE FROM server_bookmarks', [id]);

export async function writeFolders(tx: Transaction, folders: readonly ServerFolder[]): Promise<void> {
  await tx.run(
    `INSERT OR REPLACE INTO server_folders
     SELECT value ->> 'id', value ->> 'remoteId', value ->> 'state', value ->> 'owner', value ->> 'title',
       value ->> 'parentId', value ->> 'access' FROM json_each(?)`,
    [JSON.stringify(folders)],
  );
}

/** Returns the bookmarks that a pull had put in the same remote folder under another local id. */
export async function storeFolder(
  tx: Transaction,
  id: FolderId,
  folder: Omit<ServerFolder, 'id' | 'state'>,
): Promise<BookmarkId[]> {
  const [twin] = await tx.all<{ id: FolderId }>('SELECT id FROM server_folders WHERE remote_id = ? AND id <> ?', [
    folder.remoteId,
    id,
  ]);
  // The twin stays as a gone child, so that whatever was bound for it ends up in this folder.
  if (twin) {
    await tx.run('UPDATE server_folders SET parent_id = ? WHERE parent_id = ?', [id, twin.id]);
    await tx.run(`UPDATE server_folders SET remote_id = NULL, state = 'gone', parent_id = ? WHERE id = ?`, [
      id,
      twin.id,
    ]);
  }
  await writeFolders(tx, [{ ...folder, id, state: 'alive' }]);
  await noteWritten(tx, 'folder', [folder.remoteId]);
  return twin ? replaceInColumn(tx, 'folders', [twin.id], id) : [];
}

/**
 * Applies to the subfolders too. Bookmarks in a trashed folder keep their place, so that restoring it shows them at
 * once; those that are only in gone folders are gone too. Returns the bookmarks in all these folders.
 */
export async function setFolderState(tx: Transaction, id: FolderId, state: ServerRowState): Promise<BookmarkId[]> {
  const subtree = await tx.all<{ id: FolderId }>(
    `WITH RECURSIVE subtree (id) AS (
       SELECT ?1 UNION SELECT f.id FROM subtree JOIN server_folders f ON f.parent_id = subtree.id WHERE f.state <> 'gone')
     UPDATE server_folders SET state = ?2 WHERE id IN subtree RETURNING id`,
    [id, state],
  );
  await noteManyWritten(tx);
  return state === 'gone' ? emptyFolders(tx, idsOf(subtree)) : bookmarksIn(tx, idsOf(subtree));
}

const holdsAny = (column: string): string => `EXISTS (SELECT 1 FROM json_each(b.${column}) WHERE value ${IN_LIST})`;

async function bookmarksIn(tx: Transaction, folderIds: readonly FolderId[]): Promise<BookmarkId[]> {
  return idsOf(
    await tx.all(`SELECT id FROM server_bookmarks b WHERE ${holdsAny('folders')}`, [JSON.stringify(folderIds)]),
  );
}

/** For folders that were deleted for good. Returns the bookmarks that were in them. */
export async function emptyFolders(tx: Transaction, folderIds: readonly FolderId[]): Promise<BookmarkId[]> {
  const others = `FROM json_each(b.folders) WHERE value NOT ${IN_LIST}`;
  const rows = await tx.all<{ id: BookmarkId }>(
    `UPDATE server_bookmarks AS b SET
       state = iif(EXISTS (SELECT 1 ${others}), state, 'gone'),
       folders = coalesce(nullif((SELECT json_group_array(value) ${others}), '[]'), folders)
     WHERE ${holdsAny('folders')} RETURNING id`,
    [JSON.stringify(folderIds)],
  );
  return idsOf(rows);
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

async function replaceInColumn<Value extends string | number>(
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
