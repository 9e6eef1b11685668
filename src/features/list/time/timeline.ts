import type { BookmarkQuery, Month } from '@/core';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { isSameMonth, monthOf } from './dates';

export const useMonths = (query: BookmarkQuery, enabled = true): Month[] | undefined =>
  useLibraryQuery(['bookmarks', 'folders'], ['months', query], ({ library }) => library.bookmarks.months(query), {
    enabled,
  }).data;

export const totalOf = (months: readonly Month[]): number => months.reduce((sum, { count }) => sum + count, 0);

/** How far down the list a date is, from 0 to 1, as if each month's bookmarks were spread evenly over its days. */
export function placeOf(months: readonly Month[], seconds: number, oldestFirst: boolean): number {
  const wanted = monthOf(seconds);
  const at = months.findIndex((month) => isSameMonth(month, wanted));
  if (at < 0) return 0;
  const through = new Date(seconds * 1000).getDate() / 31;
  return (totalOf(months.slice(0, at)) + months[at]!.count * (oldestFirst ? through : 1 - through)) / totalOf(months);
}

export function monthAt(months: readonly Month[], place: number): Month {
  let left = place * totalOf(months);
  return months.find(({ count }) => (left -= count) < 0) ?? months.at(-1)!;
}
