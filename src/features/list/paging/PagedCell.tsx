import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BookmarkId } from '@/core';
import { BookmarkCell } from '../card/BookmarkCell';
import { PlaceholderCard } from '../card/PlaceholderCard';
import { isSameMonth, monthOf, sortedDate } from '../time/dates';
import { MonthHeading } from '../time/MonthHeading';
import type { Pager, Results } from './pager';
import type { Row } from './usePager';

interface Shown {
  row: Row;
  search: string;
  /** Set on the first row of a month. */
  heading: number | undefined;
}

function headingOf({ query, ids, rows, fromTop }: Results<Row>, row: Row, index: number): number | undefined {
  const date = sortedDate(row.bookmark, query?.sort);
  if (date === undefined || index === 0) return fromTop ? date : undefined;
  const before = rows.get(ids[index - 1]!);
  return before && !isSameMonth(monthOf(date), monthOf(sortedDate(before.bookmark, query?.sort)!)) ? date : undefined;
}

/**
 * A spare cell far above the viewport keeps its card when the pager lets the row go. A placeholder's other height would
 * make the list correct its offset, and draw nothing for a tenth of a second.
 */
function lastShown(id: BookmarkId, index: number): (results: Results<Row>) => Shown | undefined {
  let shown: Shown | undefined;
  return (results) => {
    const row = results.rows.get(id);
    if (!row) return shown;
    const [search, heading] = [results.query?.search ?? '', headingOf(results, row, index)];
    if (row !== shown?.row || search !== shown.search || heading !== shown.heading) shown = { row, search, heading };
    return shown;
  };
}

export function PagedCell({ pager, id, index }: { pager: Pager<Row>; id: BookmarkId; index: number }): ReactNode {
  const shown = useStore(
    pager.results,
    useMemo(() => lastShown(id, index), [id, index]),
  );
  if (!shown) return <PlaceholderCard />;
  const { row, search, heading } = shown;
  return (
    <>
      {heading !== undefined && <MonthHeading date={heading} />}
      <BookmarkCell
        bookmark={row.bookmark}
        copy={row.copy}
        minutes={row.minutes}
        position={row.position}
        search={search}
      />
    </>
  );
}
