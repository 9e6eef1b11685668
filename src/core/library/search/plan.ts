import type { SqlValue } from '../../ports';
import type { Reader } from '../../storage/database';
import type { BookmarkQuery, Cursor, PageRequest, Sort } from '../model';
import { parseSearch } from '../searchQuery';
import { condition, statementParams, type Bind } from './conditions';
import { criteriaOf } from './criteria';
import { sourcesOf, type Source } from './sources';

interface Order {
  /** Together they are unique, and an index has them in this order. */
  columns: string[];
  descending: boolean;
}

const ORDERS: Record<Sort, Order> = {
  modified: { columns: ['rank'], descending: true },
  added: { columns: ['added', 'rank'], descending: true },
  title: { columns: ['title_key', 'rank'], descending: false },
  site: { columns: ['site', 'age'], descending: false },
};

/** Reading this many scattered rows is quicker than walking any index to find them. */
const FEW = 300;

export interface Plan {
  /** All that follows the column list. The bookmark is `b`. */
  clauses: string;
  params: SqlValue[];
  /** The cursor of `b`, as a JSON array. */
  cursor: string;
}

/**
 * Builds the query for a page, or without one for all matches, so that its cost follows the page and not the
 * library. SQLite cannot see how common a word or tag is, so the choice of where to start is made here.
 */
export async function planQuery(db: Reader, query: BookmarkQuery, page?: PageRequest): Promise<Plan> {
  const order = ORDERS[query.sort ?? 'modified'];
  const byRank = order === ORDERS.modified;
  const criteria = await criteriaOf(db, parseSearch(query.search ?? '').terms, query.filter);
  const sources = await sourcesOf(db, criteria, !byRank);
  const start = startingSource(sources, byRank);
  const { params, bind } = statementParams();

  // `d` is walked first and gives ranks. Whatever needs only a rank is checked before the row `b` is read.
  const rank = start ? 'd.position' : 'd.rank';
  const sieves = sources.filter((source) => source !== start && isSieve(source));
  const proven = [...(start?.proves ?? []), ...sieves.flatMap((source) => source.proves)];
  const keys = order.columns.map((column) => (column === 'rank' ? rank : `${start ? 'b' : 'd'}.${column}`));
  const conditions = [
    `b.rank = +${rank}`,
    ...sieves.map((source) => `+${rank} IN (${source.select(bind)})`),
    ...criteria.filter((criterion) => !proven.includes(criterion)).map((criterion) => condition(criterion, bind, rank)),
    ...bounds(keys, order, page, bind),
  ];
  const from = start ? `(${start.ordered ? start.select(bind) : inRankOrder(start.select(bind))})` : 'bookmarks';
  return {
    clauses: `FROM ${from} d CROSS JOIN bookmarks b WHERE ${conditions.join(' AND ')}
      ORDER BY ${keys.map((key) => (order.descending ? `${key} DESC` : key)).join()} LIMIT ${bind(page?.limit ?? -1)}`,
    params,
    cursor: `json_array(${order.columns.map((column) => `b.${column}`).join()})`,
  };
}

/** IN sorts its list, so the walk can stop when the page is full. */
const inRankOrder = (select: string): string => `SELECT rank AS position FROM bookmarks WHERE rank IN (${select})`;

/** Undefined means the index of the sort order. */
function startingSource(sources: Source[], byRank: boolean): Source | undefined {
  const [smallest] = [...sources].sort((a, b) => Math.sign(a.size - b.size) || 0);
  if (smallest && smallest.size <= FEW) return smallest;
  if (!byRank) return undefined;
  // Full-text hits come first in the list: unlike a label, they cannot be checked from a rank alone.
  return sources.find((source) => source.ordered) ?? (smallest?.size === Infinity ? undefined : smallest);
}

/** Worth listing in full, so that most rows never have to be read. */
const isSieve = ({ size, proves }: Source): boolean => size < Infinity && proves[0]?.kind !== 'labels';

function bounds(keys: string[], order: Order, page: PageRequest | undefined, bind: Bind): string[] {
  const compare = (operator: string, cursor?: Cursor): string[] =>
    cursor ? [`(${keys.join()}) ${operator} (${cursor.map(bind).join()})`] : [];
  return [
    ...compare(order.descending ? '<' : '>', page?.after),
    ...compare(order.descending ? '>=' : '<=', page?.through),
  ];
}
