import { useEffect } from 'react';
import { tagKey, type Filter } from '@/core';
import type { Folders } from '@/features/folders/useFolders';
import { setPreferences, usePreferences } from '@/features/common/preferences';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';

export function filterKey({ folderId, tags }: Filter): string {
  if (folderId !== undefined) return `folder ${folderId}`;
  return tags?.length ? `tag ${tags.map(tagKey).join()}` : 'none';
}

export function clearFilter(): void {
  setPreferences({ filter: {} });
}

export function toggleFilter(filter: Filter): void {
  if (filterKey(filter) === filterKey(usePreferences.getState().filter)) clearFilter();
  else setPreferences({ filter });
}

/** The stored filter. It is dropped when its tag or folder vanishes, which would leave an empty list with no chip. */
export function useFilter(folders: Folders | undefined): Filter {
  const filter = usePreferences((preferences) => preferences.filter);
  const tag = filter.tags?.[0];
  const { data: tagExists } = useLibraryQuery(
    ['tags', 'bookmarks'],
    ['filter', filter],
    async ({ library }) => tag !== undefined && (await library.tags.find(tag)) !== null,
    { enabled: tag !== undefined },
  );
  const vanished = filter.folderId ? folders?.byId.has(filter.folderId) === false : tagExists === false;
  useEffect(() => {
    if (vanished) clearFilter();
  }, [vanished]);
  return filter;
}
