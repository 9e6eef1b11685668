import { useMemo } from 'react';
import { fold, type Folder } from '@/core';
import type { Folders } from './useFolders';

/** The folders whose name holds the text, whatever its case or accents. Null without a text. */
export function useFolderSearch({ tree }: Folders, search: string): Folder[] | null {
  const searching = search !== '';
  const names = useMemo(() => (searching ? tree.map(({ title }) => fold(title)) : null), [tree, searching]);
  const wanted = fold(search);
  return useMemo(() => names && tree.filter((_, at) => names[at]?.includes(wanted)), [names, tree, wanted]);
}
