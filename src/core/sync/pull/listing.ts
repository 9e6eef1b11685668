import { listBookmarks, type ListFilter, type ListPage, type ListRequest } from '@/core/nextcloud/reads';
import { firstSortKey, UnexpectedReply, type SortKey } from '@/core/nextcloud/replies';
import { Outage } from '@/core/nextcloud/server';
import { takeMark, type Mark } from '@/core/mirror';
import { windowAfter } from './pageWindow';
import type { Run } from './run';

/** Each request costs the server time in step with the whole library, so pages are as large as parses in a moment. */
const PAGE_BYTES = 2_000_000;
const MAX_PAGE_BYTES = 4 * PAGE_BYTES;
const MAX_PAGE_ROWS = 4000;
/** Pages this short cannot be split further, or are too short to be what a server runs out of memory on. */
const SHORTEST_SPLIT = { tooLarge: 16, serverError: 100 };
const GROWTH = 8;
const MAX_SETBACKS = 30;

export interface Position {
  rowsRead: number;
  last: SortKey | null;
}

export const START: Position = { rowsRead: 0, last: null };

export interface Listing {
  sortBy: ListRequest['sortBy'];
  filter?: ListFilter;
  from?: Position;
  /** Starts with a page this short, and lets the next ones grow. */
  firstRows?: number;
  isEnough?(last: SortKey): boolean;
}

export interface ListedPage extends ListPage {
  mark: Mark;
  /** Null when the page begins the list. */
  first: SortKey | null;
  end: Position;
  endsList: boolean;
}

/** Hands over pages with no row missed between them, and fetches each while the one before is being handled. */
export async function readListing(
  run: Run,
  listing: Listing,
  handle: (page: ListedPage) => Promise<void>,
): Promise<void> {
  let maxRows = listing.firstRows ?? MAX_PAGE_ROWS;
  let setbacks = 0;

  function setBack(): void {
    if (++setbacks > MAX_SETBACKS) throw new UnexpectedReply(200);
  }

  const precedes = (a: SortKey, b: SortKey): boolean =>
    listing.sortBy === 'id' ? a.id > b.id : (a.lastmodified - b.lastmodified || b.id - a.id) > 0;

  async function pageAfter({ rowsRead, last }: Position): Promise<ListedPage> {
    for (let stepBack = GROWTH; ; stepBack *= 2) {
      const mark = await run.db.read(takeMark);
      const { page, limit, reply } = await fetchPage(run, listing, rowsRead, maxRows);
      const first = page === 0 ? null : firstSortKey(reply.rows);
      if (page === 0 || (first && last && !precedes(last, first))) {
        const end = { rowsRead: page * limit + reply.rows.length, last: firstSortKey([...reply.rows].reverse()) };
        const endsList = reply.rows.length < limit;
        if (!endsList && (!end.last || (last && !precedes(last, end.last)))) setBack();
        return { ...reply, mark, first, end, endsList };
      }
      // Deletions have moved unread rows up into the pages already read.
      setBack();
      rowsRead = Math.max(0, page * limit - stepBack);
    }
  }

  let next: Promise<ListedPage> | null = pageAfter(listing.from ?? START);
  while (next) {
    const page: ListedPage = await next;
    maxRows = Math.min(MAX_PAGE_ROWS, maxRows * GROWTH);
    next = page.endsList || (page.end.last && listing.isEnough?.(page.end.last)) ? null : pageAfter(page.end);
    // Its failure is thrown at the top of the loop, once this page is safely stored.
    next?.catch(() => undefined);
    await handle(page);
  }
}

async function fetchPage(
  run: Run,
  { sortBy, filter }: Listing,
  rowsRead: number,
  maxRows: number,
): Promise<{ page: number; limit: number; reply: ListPage }> {
  for (;;) {
    const { page, limit } = windowAfter(
      rowsRead,
      Math.max(2, Math.min(maxRows, Math.floor(PAGE_BYTES / run.bytesPerRow))),
    );
    const maxBytes = limit > SHORTEST_SPLIT.tooLarge ? MAX_PAGE_BYTES : undefined;
    await run.meter.permit(limit * run.bytesPerRow);
    try {
      const reply = await listBookmarks(run.server, { ...filter, sortBy, page, limit, maxBytes });
      run.meter.count(reply.bytes);
      if (reply.rows.length > 0) run.bytesPerRow = Math.ceil(reply.bytes / reply.rows.length);
      return { page, limit, reply };
    } catch (error) {
      const tooLarge = error instanceof Outage && error.kind === 'tooLarge' && maxBytes !== undefined;
      const outOfMemory =
        error instanceof UnexpectedReply && error.status === 500 && limit > SHORTEST_SPLIT.serverError;
      if (!tooLarge && !outOfMemory) throw error;
      if (tooLarge) run.meter.count(MAX_PAGE_BYTES);
      run.bytesPerRow = Math.ceil((PAGE_BYTES * GROWTH) / limit);
    }
  }
}
