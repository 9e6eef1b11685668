import type { BookmarkQuery, Month } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { criteriaOfQuery } from '../search/criteria';
import { statement } from '../search/idSets';
import { ORDERS, planFor } from '../search/plan';

/** In the year 2106. Other clients store any number as a date: one outside the range joins the first or last month. */
const LAST_SECOND = 2 ** 32;

interface Span extends Pick<Month, 'year' | 'month'> {
  from: number;
  before: number;
}

export async function readMonths(db: Reader, query: BookmarkQuery): Promise<Month[]> {
  const { sort = 'modified' } = query;
  if (sort !== 'modified' && sort !== 'added' && sort !== 'oldest') return [];
  const {
    columns: [date],
    descending,
  } = ORDERS[sort];
  const [{ first = 0, last = 0 } = {}] = await db.all<{ first: number; last: number }>(
    `SELECT (SELECT min(${date}) FROM bookmarks) AS first, (SELECT max(${date}) FROM bookmarks) AS last`,
  );
  const spans = monthsBetween(first, last);
  const { few, rows } = await planFor(db, await criteriaOfQuery(db, query));
  const counts = await readList<number>(
    db,
    'count',
    ...statement(
      (bind) => `(
        WITH dates AS ${few ? '' : 'NOT'} MATERIALIZED (SELECT b.${date} AS date FROM ${rows(bind)})
        SELECT (SELECT count(*) FROM dates WHERE date >= span.value ->> 0 AND date < span.value ->> 1) AS count
        FROM jsonb_each(${bind(JSON.stringify(spans.map(({ from, before }) => [from, before])))}) span
      )`,
    ),
  );
  const months = spans.flatMap(({ year, month, from, before }, index): Month[] => {
    const count = counts[index] ?? 0;
    const [after, through] = descending ? [before, from] : [from, before];
    return count > 0 ? [{ year, month, count, after: [after, 0], through: [through, 0] }] : [];
  });
  return descending ? months.reverse() : months;
}

function monthsBetween(first: number, last: number): Span[] {
  const inRange = (seconds: number): number => Math.min(Math.max(seconds, 0), LAST_SECOND);
  const spans: Span[] = [];
  for (let start = new Date(inRange(first) * 1000), from = Number.MIN_SAFE_INTEGER; from <= last;) {
    const [year, month] = [start.getFullYear(), start.getMonth() + 1];
    start = new Date(year, month);
    const next = start.getTime() / 1000;
    const before = next > inRange(last) ? Infinity : next;
    spans.push({ year, month, from, before: Math.min(before, Number.MAX_SAFE_INTEGER) });
    from = before;
  }
  return spans;
}
