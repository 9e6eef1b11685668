import { i18n } from '@lingui/core';
import type { Bookmark, Month, Sort } from '@/core';

export type YearMonth = Pick<Month, 'year' | 'month'>;

const DATE_OF: Partial<Record<Sort, 'addedAt' | 'modifiedAt'>> = {
  modified: 'modifiedAt',
  added: 'addedAt',
  oldest: 'addedAt',
};

/** The date that an order goes by, in seconds. Undefined in an order that is not by date. */
export function sortedDate(bookmark: Bookmark, sort: Sort = 'modified'): number | undefined {
  const field = DATE_OF[sort];
  return field && bookmark[field];
}

export const isByDate = (sort: Sort = 'modified'): boolean => sort in DATE_OF;

export function monthOf(seconds: number): YearMonth {
  const date = new Date(seconds * 1000);
  return { year: date.getFullYear(), month: date.getMonth() + 1 };
}

export const isSameMonth = (one: YearMonth, other: YearMonth): boolean =>
  one.year === other.year && one.month === other.month;

export const monthText = ({ year, month }: YearMonth): string =>
  i18n.date(new Date(year, month - 1), { month: 'long', year: 'numeric' });

/** Blank for a date that another client left out. */
export function dayText(seconds: number): string {
  const date = new Date(seconds * 1000);
  if (!(date.getTime() > 0)) return '';
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return i18n.date(date, { day: 'numeric', month: 'short', year });
}
