import type { BookmarkId, BookmarkQuery, Cursor, Page, PageRequest, Selection } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { countRows } from '@/core/db/lists';
import { bestPositions } from '../search/bestMatch';
import { criteriaOfQuery } from '../search/criteria';
import { matching, statement } from '../search/idSets';
import { idAt, ORDERS, positions } from '../search/plan';
import { parseSearch } from '../searchQuery';
import { readBookmarks } from './bookmarkRows';
import { librarySize } from './totals';

async function positionsOf(db: Reader, query: BookmarkQuery, request: PageRequest): Promise<Cursor[]> {
  const { sort = 'modified', search = '' } = query;
  const criteria = await criteriaOfQuery(db, query);
  if (sort !== 'best') return positions(db, criteria, ORDERS[sort], request);
  const { words } = parseSearch(search);
  return words.length > 0
    ? bestPositions(db, criteria, words, request)
    : positions(db, criteria, ORDERS.modified, request);
}

export async function readPage(db: Reader, query: BookmarkQuery, request: PageRequest): Promise<Page> {
  const found = await positionsOf(db, query, { ...request, limit: request.limit + 1 });
  const shown = found.slice(0, request.limit);
  if (request.backwards) shown.reverse();
  return {
    bookmarks: await readBookmarks(db, shown.map(idAt)),
    end: shown.at(-1) ?? null,
    before: request.backwards ? found[request.limit] : undefined,
    more: found.length > shown.length,
  };
}

export async function countMatches(db: Reader, query: BookmarkQuery): Promise<number> {
  const criteria = await criteriaOfQuery(db, query);
  if (criteria.required.length + criteria.excluded.length === 0) return librarySize(db);
  return countRows(db, ...statement((bind) => `(${matching(criteria)(bind)})`));
}

export async function selectedIds(db: Reader, selection: Selection): Promise<BookmarkId[]> {
  if ('ids' in selection) return [...new Set(selection.ids)];
  const except = new Set(selection.except);
  const all = await positionsOf(db, selection.query, { limit: Number.MAX_SAFE_INTEGER });
  return all.map(idAt).filter((id) => !except.has(id));
}
