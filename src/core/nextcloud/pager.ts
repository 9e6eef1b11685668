import { windowAfter } from './pageWindow';
import { isOverload, listBookmarks, type ListFilter, type ListPage, type ListRequest } from './reads';
import { sortKeyOf, UnexpectedReply, type SortKey } from './replies';
import { Outage, type Server } from './server';

/** Each request costs the server the whole library, so pages are large; but two of them must fit a phone's memory. */
const PAGE_BYTES = { least: 4_000_000, most: 16_000_000 };
const PAGES_PER_LIBRARY = 4.5;
const MAX_PAGE_ROWS = 25_000;
/** A page repeats one row of the last, so this is the shortest that gets anywhere. */
const MIN_PAGE_ROWS = 2;
const GROWTH = 8;
const AFTER_FAILURE = { shrink: 4, regrow: 1.25 };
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
  /** From just before the request. */
  mark: number;
  /** Null when the page begins the list. */
  first: SortKey | null;
  end: Position;
  endsList: boolean;
}

export interface PagerHooks {
  mark(): Promise<number>;
  /** How many of these bytes may be asked for. It may throw to end the listing. */
  allow(bytes: number): Promise<number>;
  count(bytes: number): void;
}

/** Reads lists in pages that it sizes by the bytes it sees, and by what the server manages. */
export class Pager {
  /** As seen in the latest page. A row is some 600 bytes, or 30 times that where the server archives pages. */
  bytesPerRow = 600;
  private pageBytes = PAGE_BYTES.least;
  private rowsManaged = MAX_PAGE_ROWS;

  constructor(
    private readonly server: Server,
    private readonly hooks?: PagerHooks,
  ) {}

  expectRows(rows: number): void {
    const share = (rows * this.bytesPerRow) / PAGES_PER_LIBRARY;
    this.pageBytes = Math.max(PAGE_BYTES.least, Math.min(PAGE_BYTES.most, share));
  }

  /** Hands over pages with no row missed between them, and fetches each while the one before is being handled. */
  async read(listing: Listing, handle: (page: ListedPage) => Promise<void>): Promise<void> {
    let maxRows = listing.firstRows ?? MAX_PAGE_ROWS;
    let setbacks = 0;

    function setBack(): void {
      if (++setbacks > MAX_SETBACKS) throw new UnexpectedReply(200);
    }

    const precedes = (a: SortKey, b: SortKey): boolean =>
      listing.sortBy === 'id' ? a.id > b.id : (a.lastmodified - b.lastmodified || b.id - a.id) > 0;

    const pageAfter = async ({ rowsRead, last }: Position): Promise<ListedPage> => {
      for (let stepBack = GROWTH; ; stepBack *= 2) {
        const mark = (await this.hooks?.mark()) ?? 0;
        const { page, limit, reply } = await this.fetchPage(listing, rowsRead, maxRows);
        const first = page === 0 ? null : sortKeyOf(reply.rows.find(sortKeyOf));
        if (page === 0 || (first && last && !precedes(last, first))) {
          const end = {
            rowsRead: page * limit + reply.rows.length,
            last: sortKeyOf([...reply.rows].reverse().find(sortKeyOf)),
          };
          const endsList = reply.rows.length < limit;
          if (!endsList && (!end.last || (last && !precedes(last, end.last)))) setBack();
          return { ...reply, mark, first, end, endsList };
        }
        // Deletions have moved unread rows up into the pages already read.
        setBack();
        rowsRead = Math.max(0, page * limit - stepBack);
      }
    };

    let next: Promise<ListedPage> | null = pageAfter(listing.from ?? START);
    while (next) {
      const page: ListedPage = await next;
      maxRows *= GROWTH;
      next = page.endsList || (page.end.last && listing.isEnough?.(page.end.last)) ? null : pageAfter(page.end);
      // Its failure is thrown at the top of the loop, once this page is safely stored.
      next?.catch(() => undefined);
      await handle(page);
    }
  }

  private async fetchPage(
    { sortBy, filter }: Listing,
    rowsRead: number,
    maxRows: number,
  ): Promise<{ page: number; limit: number; reply: ListPage }> {
    for (;;) {
      const wanted = Math.min(this.pageBytes, Math.min(maxRows, this.rowsManaged) * this.bytesPerRow);
      const bytes = (await this.hooks?.allow(wanted)) ?? wanted;
      const rows = Math.max(MIN_PAGE_ROWS, Math.floor(bytes / this.bytesPerRow));
      const { page, limit } = windowAfter(rowsRead, rows);
      const maxBytes = rows > MIN_PAGE_ROWS ? 2 * this.pageBytes : undefined;
      try {
        const reply = await listBookmarks(this.server, { ...filter, sortBy, page, limit, maxBytes });
        this.hooks?.count(reply.bytes);
        if (reply.rows.length > 0) this.bytesPerRow = Math.ceil(reply.bytes / reply.rows.length);
        this.rowsManaged = Math.min(MAX_PAGE_ROWS, this.rowsManaged * AFTER_FAILURE.regrow);
        return { page, limit, reply };
      } catch (error) {
        if (!isOverload(error) || rows === MIN_PAGE_ROWS) throw error;
        if (error instanceof Outage && error.kind === 'tooLarge') this.hooks?.count(maxBytes ?? 0);
        this.rowsManaged = Math.max(MIN_PAGE_ROWS, rows / AFTER_FAILURE.shrink);
      }
    }
  }
}
