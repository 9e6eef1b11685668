import { parseSearch, type Sort } from '@/core';
import { usePreferences } from '@/features/common/preferences';

/** Operators alone leave nothing to match better or worse. */
export const canRank = (search = ''): boolean => parseSearch(search).words.length > 0;

/** The chosen order. Best match holds only during a search, and the other choice comes back after it. */
export function useSort(search: string): Sort {
  return usePreferences(({ sort, bestMatch }) => (bestMatch && canRank(search) ? 'best' : sort));
}
