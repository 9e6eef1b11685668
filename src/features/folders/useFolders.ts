import { useMemo } from 'react';
import type { Folder, FolderId } from '@/core';
import { useLibraryQuery, type Read } from '@/features/common/useLibraryQuery';

export interface Folders {
  tree: Folder[];
  byId: ReadonlyMap<FolderId, Folder>;
}

export function useFoldersRead(): Read<Folders> {
  const { data: tree, isError } = useLibraryQuery(['folders', 'bookmarks'], ['folders'], ({ library }) =>
    library.folders.tree(),
  );
  const data = useMemo(() => tree && { tree, byId: new Map(tree.map((folder) => [folder.id, folder])) }, [tree]);
  return { data, isError };
}

/** For what can be shown without them: undefined until they have been read. */
export const useFolders = (): Folders | undefined => useFoldersRead().data;
