import type { Database } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import type { FolderQueries } from '../api';
import { recentFolders } from '../filing/recentFolders';
import { FOLDER_LABELS } from '../labels';
import { ROOT_FOLDER, type Folder, type FolderId } from '@/core/bookmark/model';

const FOLDER_JSON = `json_object(
  'id', id, 'title', title, 'parentId', parent_id, 'access', access, 'owner', owner,
  'isShareRoot', json(iif(access = 'own', 'false', 'true')), 'depth', 0, 'count', coalesce(count, 0)
) ORDER BY title_key DESC, id DESC`;
const ALIVE = `folders LEFT JOIN label_counts ON label = '${FOLDER_LABELS}' || id WHERE state = 'alive'`;

export function folderQueries(db: Database): FolderQueries {
  return {
    tree: async () => parentsFirst(await db.read((reader) => readList<Folder>(reader, FOLDER_JSON, ALIVE))),
    recent: (limit) => db.read((reader) => recentFolders(reader, limit)),
  };
}

/** Takes siblings in reverse order, since they pass through a stack. */
function parentsFirst(folders: Folder[]): Folder[] {
  const children = new Map<FolderId, Folder[]>();
  for (const folder of folders) {
    const siblings = children.get(folder.parentId);
    if (siblings) siblings.push(folder);
    else children.set(folder.parentId, [folder]);
  }
  const ordered: Folder[] = [];
  const stack = children.get(ROOT_FOLDER) ?? [];
  for (let folder = stack.pop(); folder; folder = stack.pop()) {
    ordered.push(folder);
    for (const child of children.get(folder.id) ?? []) {
      child.depth = folder.depth + 1;
      if (folder.access !== 'own') child.isShareRoot = false;
      stack.push(child);
    }
  }
  return ordered;
}
