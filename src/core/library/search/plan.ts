import type { BookmarkId, Cursor, PageRequest, Sort } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { listed, matching, meets, statement, type Bind, type Criteria } from './idSets';

export interface Order {
  /** Together they are unique, and an index has them in this order. */
  columns: string[];
  descending: boolean;
  /** SQL for a column that `bookmarks` lacks. No index has it, so every match is read. */
  computed?: Record<string, string>;
}

export const ORDERS: Record<Exclude<Sort, 'best'>, Order> = {
  modified: { columns: ['modified', 'id'], descending: true },
  added: { columns: ['added', 'id'], descending: true },
  oldest: { columns: ['added', 'id'], descending: false },
  title: { columns: ['title_key', 'id'], descending: false },
  site: { columns: ['site', 'age', 'id'], descending: false },
  shortest: {
    columns: ['minutes', 'age', 'id'],
    descending: false,
    computed: { minutes: 'coalesce((SELECT minutes FROM articles WHERE bookmark_id = b.id), 1000000)' },
  },
};

/** Reading this many scattered rows is quicker than walking an index to find them. */
const FEW = 200;

/** How to reach the matching rows `b`. */
export interface Plan {
  few: boolean;
  /** What follows FROM. It ends in a condition, to which more can be added. */
  rows(bind: Bind): string;
}

/**
 * A few matches are read and sorted. More are found by walking the index of the order and skipping every other id, so
 * that only the page's rows are read. SQLite cannot see how common a word or tag is, so the choice is made here.
 */
export async function planFor(db: Reader, criteria: Criteria): Promise<Plan> {
  if (criteria.required.length === 0)
    return { few: false, rows: (bind) => `bookmarks b WHERE ${meets('b.id', criteria, bind)}` };
  const matches = matching(criteria);
  const ids = await readList<BookmarkId>(db, 'id', ...statement((bind) => `(${matches(bind)} LIMIT ${FEW + 1})`));
  return ids.length <= FEW
    ? { few: true, rows: (bind) => `(${listed(ids)(bind)}) few CROSS JOIN bookmarks b WHERE b.id = +few.id` }
    : { few: false, rows: (bind) => `bookmarks b WHERE +b.id IN (${matches(bind)})` };
}

/** The cursors of the matches between the bounds, from the end at which the request starts. Each ends in the id. */
export async function positions(db: Reader, criteria: Criteria, order: Order, request: PageRequest): Promise<Cursor[]> {
  const { rows } = await planFor(db, criteria);
  const keys = order.columns.map((column) => order.computed?.[column] ?? `b.${column}`);
  const named = keys.map((key, at) => `${key} AS ${order.columns[at]}`);
  const orderBy = keys.map((key) => (order.descending === !request.backwards ? `${key} DESC` : key));
  const select = (bind: Bind): string => {
    const bound = (operator: string, cursor?: Cursor): string =>
      cursor ? `AND (${keys}) ${operator} (${cursor.map(bind)})` : '';
    return `(SELECT ${named} FROM ${rows(bind)}
      ${bound(order.descending ? '<' : '>', request.after)} ${bound(order.descending ? '>=' : '<=', request.through)}
      ORDER BY ${orderBy} LIMIT ${bind(request.limit)})`;
  };
  return readList(db, `json_array(${order.columns})`, ...statement(select));
}

export const idAt = (cursor: Cursor): BookmarkId => cursor.at(-1) as BookmarkId;

export async function newest(db: Reader, criteria: Criteria, limit: number): Promise<BookmarkId[]> {
  return (await positions(db, criteria, ORDERS.modified, { limit })).map(idAt);
}

export async function anyMatch(db: Reader, criteria: Criteria): Promise<boolean> {
  return (await db.all(...statement((bind) => `${matching(criteria)(bind)} LIMIT 1`))).length > 0;
}
