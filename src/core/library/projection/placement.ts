import type { Reader } from '@/core/db/database';
import { ROOT_FOLDER, type FolderAccess, type FolderId } from '@/core/bookmark/model';

export interface FolderRow {
  id: FolderId;
  title: string;
  parentId: FolderId;
  access: FolderAccess;
  owner: string;
  state: 'alive' | 'deleting' | 'trashed' | 'gone';
}

export type FolderMap = ReadonlyMap<FolderId, FolderRow>;

export const FOLDER_COLUMNS = 'id, title, parent_id AS parentId, access, owner, state';

/** These folders and their ancestors. */
export async function readLineage(db: Reader, ids: Iterable<FolderId>): Promise<FolderMap> {
  const rows = await db.all<FolderRow>(
    `WITH RECURSIVE lineage (id) AS (
       SELECT value FROM json_each(?) UNION SELECT parent_id FROM folders JOIN lineage USING (id)
     ) SELECT ${FOLDER_COLUMNS} FROM lineage CROSS JOIN folders USING (id)`,
    [JSON.stringify([...ids])],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** The folder itself first. The top level is left out. */
export function ancestry(folders: FolderMap, id: FolderId): FolderRow[] {
  const line: FolderRow[] = [];
  for (let folder = folders.get(id); folder && !line.includes(folder); folder = folders.get(folder.parentId)) {
    line.push(folder);
  }
  return line;
}

export const nearestAlive = (folders: FolderMap, id: FolderId): FolderId =>
  ancestry(folders, id).find((folder) => folder.state === 'alive')?.id ?? ROOT_FOLDER;

/**
 * The live folders in which a bookmark shows; none when it went to the trash with its folder.
 * `boundFor` are the folders that unsent ops put it in, and null when it has no unsent ops.
 */
export function placeBookmark(folders: FolderMap, wanted: FolderId[], boundFor: FolderId[] | null): FolderId[] {
  const stateOf = (id: FolderId): FolderRow['state'] =>
    id === ROOT_FOLDER ? 'alive' : (folders.get(id)?.state ?? 'gone');
  if (wanted.every((id) => stateOf(id) === 'alive')) return wanted.length > 0 ? wanted : [ROOT_FOLDER];

  const candidates = wanted.filter((id) => stateOf(id) !== 'deleting');
  const certain = candidates.filter((id) => stateOf(id) === 'alive' || boundFor?.includes(id));
  // The tree can omit a folder that a live bookmark names, and an unsent edit outlives the folder.
  const placed = certain.length > 0 ? certain : candidates.filter((id) => boundFor !== null || stateOf(id) === 'gone');
  return [...new Set(placed.map((id) => nearestAlive(folders, id)))];
}
