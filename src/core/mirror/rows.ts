import type { BookmarkId, FolderAccess, FolderId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';

export type ServerRowState = 'alive' | 'trashed' | 'gone';

export interface ServerBookmark {
  id: BookmarkId;
  /** Null once the server has given its id to another bookmark: it must not be written to. */
  remoteId: number | null;
  state: ServerRowState;
  owner: string;
  url: string;
  title: string;
  description: string;
  tags: string[];
  folderIds: FolderId[];
  added: number;
  modified: number;
}

export interface ServerFolder {
  id: FolderId;
  remoteId: number | null;
  state: ServerRowState;
  owner: string;
  title: string;
  parentId: FolderId;
  access: FolderAccess;
}

const TRASHED_FOLDERS = `SELECT id FROM server_folders WHERE state = 'trashed'`;

/** Holds for a row `b` of server_bookmarks that the server's lists should have. Those in a trashed folder wait for its return. */
export const IS_LISTED = `b.state = 'alive' AND EXISTS (
  SELECT 1 FROM json_each(b.folders) WHERE value NOT IN (${TRASHED_FOLDERS}))`;

export async function readServerBookmarks(db: Reader, ids: readonly BookmarkId[]): Promise<ServerBookmark[]> {
  const rows = await db.all<Omit<ServerBookmark, 'tags' | 'folderIds'> & { tags: string; folders: string }>(
    `SELECT id, remote_id AS remoteId, state, owner, url, title, description, tags, folders, added, modified
     FROM server_bookmarks WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ tags, folders, ...row }) => ({ ...row, tags: JSON.parse(tags), folderIds: JSON.parse(folders) }));
}

export function readServerFolders(db: Reader): Promise<ServerFolder[]> {
  return db.all(
    'SELECT id, remote_id AS remoteId, state, owner, title, parent_id AS parentId, access FROM server_folders',
  );
}
