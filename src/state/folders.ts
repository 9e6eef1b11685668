import { useMemo } from 'react';
import type { Folder, FolderId } from '../core';
import { useLibraryQuery } from './useLibraryQuery';

export interface Folders {
  tree: Folder[];
  byId: ReadonlyMap<FolderId, Folder>;
}

/** Undefined until they have been read. */
export function useFolders(): Folders | undefined {
  const { data: tree } = useLibraryQuery(['folders', 'bookmarks'], ['folders'], ({ library }) =>
    library.folders.tree(),
  );
  return useMemo(() => tree && { tree, byId: new Map(tree.map((folder) => [folder.id, folder])) }, [tree]);
}
