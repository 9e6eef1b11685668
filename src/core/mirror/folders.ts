import { ROOT_FOLDER, type BookmarkId, type FolderAccess, type FolderId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { reserveIds } from '@/core/db/ids';
import { idsOf, IN_LIST, readList } from '@/core/db/lists';
import { REMOTE_ROOT } from '@/core/nextcloud/replies';
import { holdsAny, replaceInColumn, type ServerRowState } from './bookmarks';
import { noteManyWritten, noteWritten } from './fence';
import { markMissing } from './presence';

export interface ServerFolder {
  id: FolderId;
  remoteId: number | null;
  state: ServerRowState;
  /** Blank for a folder that bookmarks name and no tree has shown. */
  owner: string;
  title: string;
  parentId: FolderId;
  access: FolderAccess;
}

const FOLDERS =
  'SELECT id, remote_id AS remoteId, state, owner, title, parent_id AS parentId, access FROM server_folders';

export const readServerFolders = (db: Reader): Promise<ServerFolder[]> => db.all(FOLDERS);

export const readServerFolder = async (db: Reader, id: FolderId): Promise<ServerFolder | undefined> =>
  (await db.all<ServerFolder>(`${FOLDERS} WHERE id = ?`, [id]))[0];

export const serverFoldersByRemoteId = (db: Reader, remoteIds: readonly number[]): Promise<ServerFolder[]> =>
  db.all(`${FOLDERS} WHERE remote_id ${IN_LIST}`, [JSON.stringify(remoteIds)]);

export async function writeFolders(tx: Transaction, folders: readonly ServerFolder[]): Promise<void> {
  await tx.run(
    `INSERT OR REPLACE INTO server_folders
     SELECT value ->> 'id', value ->> 'remoteId', value ->> 'state', value ->> 'owner', value ->> 'title',
       value ->> 'parentId', value ->> 'access' FROM json_each(?)`,
    [JSON.stringify(folders)],
  );
}

/** No list showed what was edited in these while they were in the trash, so the next pull must read it again. */
export async function doubtContents(tx: Transaction, folderIds: readonly FolderId[]): Promise<void> {
  if (folderIds.length > 0) await markMissing(tx, await bookmarksInFolders(tx, folderIds));
}

export async function dropFolders(tx: Transaction, ids: readonly FolderId[]): Promise<void> {
  await tx.run(`DELETE FROM server_folders WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/**
 * Gives the local form of each list of remote folders. A row can name folders that the tree lacks: the private ones of
 * whoever shared it, or new ones. These count only where it has no other, and are then added as `gone` until seen.
 */
export async function toLocalFolders(
  tx: Transaction,
  lists: readonly (readonly number[])[],
): Promise<{ folderIds: FolderId[][]; addedFolders: boolean }> {
  const stored = await serverFoldersByRemoteId(tx, [...new Set(lists.flat())]);
  const known = new Map<number | null, Pick<ServerFolder, 'id' | 'state'>>(stored.map((row) => [row.remoteId, row]));
  known.set(REMOTE_ROOT, { id: ROOT_FOLDER, state: 'alive' });

  const kept = lists.map((list) => {
    const existing = list.filter((remoteId) => (known.get(remoteId)?.state ?? 'gone') !== 'gone');
    return existing.length > 0 ? existing : list.length > 0 ? list : [REMOTE_ROOT];
  });
  const unknown = [...new Set(kept.flat())].filter((remoteId) => !known.has(remoteId));
  for (const remoteId of unknown) {
    const id = await reserveIds(tx, 1);
    await writeFolders(tx, [
      { id, remoteId, state: 'gone', owner: '', title: '', parentId: ROOT_FOLDER, access: 'own' },
    ]);
    known.set(remoteId, { id, state: 'gone' });
  }
  const folderIds = kept.map((list) => [...new Set(list.map((id) => known.get(id)!.id))].sort((a, b) => a - b));
  return { folderIds, addedFolders: unknown.length > 0 };
}

/** Visits every bookmark. */
export const bookmarksInFolders = (db: Reader, folderIds: readonly FolderId[]): Promise<BookmarkId[]> =>
  readList(db, 'id', `server_bookmarks b WHERE ${holdsAny('folders')}`, [JSON.stringify(folderIds)]);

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

// What a push did to the server. Each call fences off older replies.

/** Returns the bookmarks that a pull had put in the same remote folder under another local id. */
export async function storeFolder(
  tx: Transaction,
  id: FolderId,
  folder: Omit<ServerFolder, 'id' | 'state'>,
): Promise<BookmarkId[]> {
  // The twin stays as a gone child, so that whatever was bound for it ends up in this folder.
  const [twin] = await tx.all<{ id: FolderId }>(
    `UPDATE server_folders SET remote_id = NULL, state = 'gone', parent_id = ?1
     WHERE remote_id = ?2 AND id <> ?1 RETURNING id`,
    [id, folder.remoteId],
  );
  if (twin) await tx.run('UPDATE server_folders SET parent_id = ? WHERE parent_id = ?', [id, twin.id]);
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
  if (state === 'alive') await doubtContents(tx, idsOf(subtree));
  return state === 'gone' ? emptyFolders(tx, idsOf(subtree)) : bookmarksInFolders(tx, idsOf(subtree));
}
