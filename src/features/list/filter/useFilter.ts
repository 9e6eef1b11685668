import { useEffect } from 'react';
import { tagKey, type Filter } from '@/core';
import type { Folders } from '@/features/folders/useFolders';
import { setPreferences, usePreferences } from '@/features/common/preferences';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';

export function filterKey(filter: Filter): string {
  if (filter.type === 'none') return 'none';
  return filter.type === 'tag' ? `tag ${tagKey(filter.name)}` : `folder ${filter.id}`;
}

export function clearFilter(): void {
  setPreferences({ filter: { type: 'none' } });
}

export function toggleFilter(filter: Filter): void {
  if (filterKey(filter) === filterKey(usePreferences.getState().filter)) clearFilter();
  else setPreferences({ filter });
}

/** The stored filter. It is dropped when its tag or folder vanishes, which would leave an empty list with no chip. */
export function useFilter(folders: Folders | undefined): Filter {
  const filter = usePreferences((preferences) => preferences.filter);
  const { data: tagExists } = useLibraryQuery(
    ['tags', 'bookmarks'],
    ['filter', filter],
    async ({ library }) => filter.type === 'tag' && (await library.tags.find(filter.name)) !== null,
    { enabled: filter.type === 'tag' },
  );
  const vanished = filter.type === 'folder' ? folders?.byId.has(filter.id) === false : tagExists === false;
  useEffect(() => {
    if (vanished) clearFilter();
  }, [vanished]);
  return filter;
}
