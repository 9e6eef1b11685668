import type { SqlValue } from '@/core/ports';
import type { Reader } from '@/core/db/database';
import type { BookmarkQuery, Cursor, PageRequest, Sort } from '@/core/bookmark/model';
import { RANKS_PER_SECOND } from '../projection/visibleRow';
import { parseSearch } from '../searchQuery';
import { condition, statementParams, type Bind } from './conditions';
import { criteriaOf, type Criterion } from './criteria';
import { sourcesOf, type Source } from './sources';

interface Order {
  /** Together they are unique, and an index has them in this order. */
  columns: string[];
  descending: boolean;
}

const ORDERS: Record<Sort, Order> = {
  modified: { columns: ['rank'], descending: true },
  added: { columns: ['added', 'id'], descending: true },
  oldest: { columns: ['added', 'id'], descending: false },
  title: { columns: ['title_key', 'id'], descending: false },
  site: { columns: ['site', 'age', 'id'], descending: false },
};

/** Reading this many scattered rows is quicker than walking any index to find them. */
const FEW = 300;

/** More bookmarks than this under one label fill a page sooner than they can be listed. */
const MAX_SIEVE = 15_000;

export interface Plan {
  /** Selects the matches in order: `id`, and their `keys`. */
  select: string;
  params: SqlValue[];
  /** The names of the columns that make a match's cursor. */
  keys: string[];
}

/** One way through the bookmarks `b`. */
interface Walk {
  from: string;
  conditions: string[];
  rank: string;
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
  const { params, bind } = statementParams();
  const keys = order.columns.map((_, index) => `key${index}`);
  const orderBy = keys.map((key) => (order.descending !== !!page?.backwards ? `${key} DESC` : key)).join();

  function select({ from, conditions, rank }: Walk): string {
    const columns = order.columns.map((column) => (column === 'rank' ? rank : `b.${column}`));
    const where = [...conditions, ...bounds(columns, order, page, bind)].join(' AND ') || 'true';
    return `SELECT b.id, ${columns.map((column, index) => `${column} AS ${keys[index]}`)} FROM ${from} WHERE ${where}`;
  }
  const scan = (from: string): Walk => ({ from, conditions: criteria.map((c) => condition(c, bind)), rank: 'b.rank' });
  const walks =
    sources.length === 0
      ? [scan('bookmarks b')]
      : [indexedWalk(criteria, sources, byRank, bind), scan('unindexed CROSS JOIN bookmarks b USING (id)')];
  const matches = walks.map(select).join(' UNION ALL ');
  return { select: `${matches} ORDER BY ${orderBy} LIMIT ${bind(page?.limit ?? -1)}`, params, keys };
}

/** Walks the best source or else the sort order's index, and checks all that it can before it reads a row. */
function indexedWalk(criteria: Criterion[], sources: Source[], byRank: boolean, bind: Bind): Walk {
  const start = startingSource(sources, byRank);
  const rank = start && 'd.position';
  // Where the walk gives ranks, a label is checked with no list.
  const sieves = sources.filter(
    (source) => source !== start && source.size <= MAX_SIEVE && !(rank && source.proves[0]?.kind === 'labels'),
  );
  // A rank ends in its id's last bits, so a sieve also works on an index that holds only ids.
  const tail = (column: string): string => `${column} % ${RANKS_PER_SECOND}`;
  const listed = start && (start.ordered ? start.select(bind) : inRankOrder(start.select(bind)));
  return {
    from: listed ? `(${listed}) d CROSS JOIN bookmarks b` : 'bookmarks b',
    conditions: [
      ...(rank ? [`b.rank = +${rank}`] : []),
      ...sieves.map(
        (source) => `${tail(rank ?? 'b.id')} IN (SELECT ${tail('position')} FROM (${source.select(bind)}))`,
      ),
      ...criteria.filter((c) => !start?.proves.includes(c)).map((c) => condition(c, bind, rank)),
      'b.id NOT IN (SELECT id FROM unindexed)',
    ],
    rank: rank ?? 'b.rank',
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

function bounds(keys: string[], order: Order, page: PageRequest | undefined, bind: Bind): string[] {
  const compare = (operator: string, cursor?: Cursor): string[] =>
    cursor ? [`(${keys.join()}) ${operator} (${cursor.map(bind).join()})`] : [];
  return [
    ...compare(order.descending ? '<' : '>', page?.after),
    ...compare(order.descending ? '>=' : '<=', page?.through),
  ];
}
