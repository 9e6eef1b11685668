import { useEffect } from 'react';
import type { Filter } from '@/core';
import type { Folders } from '@/features/folders/useFolders';
import { setPreferences, usePreferences } from '@/features/common/preferences';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { hasPart, joinParts, partsOf, withoutPart, withPart } from './parts';

const current = (): Filter => usePreferences.getState().filter;

/** The home screen's filter. */
export const useFilter = (): Filter => usePreferences((preferences) => preferences.filter);
export const setFilter = (filter: Filter): void => setPreferences({ filter });
export const clearFilter = (): void => setFilter({});
export const addToFilter = (part: Filter): void => setFilter(withPart(current(), part));
export const toggleFilter = (part: Filter): void =>
  setFilter((hasPart(current(), part) ? withoutPart : withPart)(current(), part));

/** Tells whether one of these filters, or a part of one, names a tag or folder that is known to be gone. */
export function useIsGone(filters: readonly Filter[], folders: Folders | undefined): (filter: Filter) => boolean {
  const names = filters.flatMap(({ tags }) => tags ?? []);
  const { data: unused } = useLibraryQuery(
    ['tags', 'bookmarks'],
    ['unused tags', names],
    async ({ library }) => {
      const found = await Promise.all(names.map((name) => library.tags.find(name)));
      return names.filter((_, at) => !found[at]);
    },
    { enabled: names.length > 0 },
  );
  return ({ folderId, tags = [] }) =>
    (folderId !== undefined && folders?.byId.has(folderId) === false) || tags.some((tag) => unused?.includes(tag));
}

/** A tag or folder that vanishes leaves the home screen's filter, or the list would stay empty. */
export function useDropWhatIsGone(filter: Filter, folders: Folders | undefined): void {
  const isGone = useIsGone([filter], folders);
  useEffect(() => {
    if (isGone(filter)) setFilter(joinParts(partsOf(filter).filter((part) => !isGone(part))));
  });
}
