import type { Folder, FolderId } from '@/core';
import { useLibraryQuery, type Read } from '@/features/common/useLibraryQuery';

export interface Folders {
  tree: Folder[];
  byId: ReadonlyMap<FolderId, Folder>;
  /** By name. A folder with none has no entry. */
  children: ReadonlyMap<FolderId, Folder[]>;
}

function indexed(tree: Folder[]): Folders {
  const children = new Map<FolderId, Folder[]>();
  for (const folder of tree) {
    if (!children.has(folder.parentId)) children.set(folder.parentId, []);
    children.get(folder.parentId)!.push(folder);
  }
  return { tree, byId: new Map(tree.map((folder) => [folder.id, folder])), children };
}

/** Several parts of a screen use the same tree. */
const indexes = new WeakMap<Folder[], Folders>();

export function useFoldersRead(enabled = true): Read<Folders> {
  const { data: tree, isError } = useLibraryQuery(
    ['folders', 'bookmarks'],
    ['folders'],
    ({ library }) => library.folders.tree(),
    { enabled },
  );
  if (tree && !indexes.has(tree)) indexes.set(tree, indexed(tree));
  return { data: tree && indexes.get(tree), isError };
}

/** For what can be shown without them: undefined until they have been read. */
export const useFolders = (enabled = true): Folders | undefined => useFoldersRead(enabled).data;
