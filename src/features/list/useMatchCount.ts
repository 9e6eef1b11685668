import type { BookmarkQuery } from '@/core';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';

/** With a search this visits every hit, so it is enabled only where the number is needed. */
export function useMatchCount(query: BookmarkQuery, enabled: boolean): number | undefined {
  const { data } = useLibraryQuery(
    ['bookmarks', 'folders'],
    ['count', query],
    ({ library }) => library.bookmarks.count(query),
    { enabled },
  );
  return enabled ? data : undefined;
}
