import { isReadOnly } from '@/features/folders/folderNames';
import { useFolders } from '@/features/folders/useFolders';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import type { Picks } from './useSelection';

/** Where only some are read-only, edits are offered and skip those. */
export function useAllReadOnly({ query: { filter }, all, ids }: Picks): boolean {
  const folders = useFolders();
  const { data = false } = useLibraryQuery(
    ['bookmarks', 'folders'],
    ['all read-only', [...ids]],
    async ({ library }) => (await library.bookmarks.getMany([...ids])).every((bookmark) => bookmark.readOnly),
    { enabled: !all, keepPrevious: true },
  );
  return all ? !!folders && filter?.folderId !== undefined && isReadOnly(folders, filter.folderId) : data;
}
