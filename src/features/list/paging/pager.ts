import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { BookmarkId, BookmarkQuery, Cursor, PageRequest } from '@/core';

export const PAGE_SIZE = 50;
/** Rows this close to the viewport are read before they show, and again when the library changes. */
const NEAR = 40;
/** Further away than this, only a row's id is remembered. */
const HELD = 200;

export interface RowPage<Row> {
  rows: Row[];
  end: Cursor | null;
  before?: Cursor;
  more: boolean;
}

export interface Results<Row> {
  /** What the ids answer. It lags behind the latest query until that one's first page is in. */
  query: BookmarkQuery | null;
  ids: readonly BookmarkId[];
  rows: ReadonlyMap<BookmarkId, Row>;
  /** There is nothing before the first id. After a jump there is, until the list is scrolled up to its top. */
  fromTop: boolean;
  /** Counts the jumps, and says on which row the last one landed. */
  jump: { count: number; index: number };
  /** There is nothing after the last id. */
  complete: boolean;
  failed: boolean;
}

export interface Pager<Row> {
  results: StoreApi<Results<Row>>;
  show(query: BookmarkQuery): Promise<void>;
  /** Starts again after a position, or at the top, without reading what lies between. */
  jumpTo(after?: Cursor): Promise<void>;
  lookAt(firstIndex: number, lastIndex: number): Promise<void>;
  refresh(): Promise<void>;
}

/** The results after the previous segment's end, through this one's. The last segment has no end. */
interface Segment<Row> {
  end?: Cursor;
  ids: BookmarkId[];
  rows: Row[];
  /** Its rows are held, and nothing has changed since they were read. */
  fresh: boolean;
  unread: boolean;
}

/** Because segments end at cursors and not at offsets, any one can be read again alone, at the same cost. */
export function createPager<Row extends { id: BookmarkId }>(
  read: (query: BookmarkQuery, request: PageRequest) => Promise<RowPage<Row>>,
): Pager<Row> {
  const results = createStore<Results<Row>>(() => ({
    query: null,
    ids: [],
    rows: new Map(),
    fromTop: true,
    jump: { count: 0, index: 0 },
    complete: false,
    failed: false,
  }));
  let query: BookmarkQuery = {};
  let segments: Segment<Row>[] = [];
  /** Where the first segment starts, unless that is the top. */
  let origin: Cursor | undefined;
  let jumps = 0;
  let refreshes = 0;
  /** The segments that the results come from. Each query and each jump has its own. */
  let published: Segment<Row>[] | undefined;
  let ids: readonly BookmarkId[] = [];
  let viewport = { first: 0, last: 0 };
  let running: Promise<void> | undefined;

  function within(margin: number): { segment: Segment<Row>; index: number; start: number }[] {
    const found = [];
    const last = viewport.last + margin;
    // The viewport may lie past the end of a list that has just shrunk.
    const first = Math.min(viewport.first, ids.length) - margin;
    for (let index = 0, start = 0; index < segments.length && start <= last; index++) {
      const segment = segments[index]!;
      if (start + segment.ids.length >= first) found.push({ segment, index, start });
      start += segment.ids.length;
    }
    return found;
  }

  const nextToRead = () => within(NEAR).find(({ segment }) => !segment.fresh);

  async function readSegment({ segment, index, start }: ReturnType<typeof within>[number]): Promise<void> {
    // Set first, so that a change during the read makes it stale again.
    segment.fresh = true;
    const limit = segment.end ? 2 * PAGE_SIZE : PAGE_SIZE;
    const page = await read(query, {
      after: index > 0 ? segments[index - 1]!.end : origin,
      through: segment.end,
      limit,
    });
    if (segments[index] !== segment) return;

    const pageIds = page.rows.map((row) => row.id);
    const parts: Segment<Row>[] = [{ ...segment, ids: pageIds, rows: page.rows, unread: false }];
    if (page.more && page.end) {
      // The rest becomes a segment of its own. Rows pushed into it stay, so that the scroll position holds.
      const rows = segment.rows.filter((row) => !pageIds.includes(row.id));
      parts[0]!.end = page.end;
      parts.push({ end: segment.end, ids: rows.map((row) => row.id), rows, fresh: false, unread: true });
    }
    segments.splice(index, 1, ...parts);
    const now = parts.flatMap((part) => part.ids);
    if (now.join() !== segment.ids.join()) ids = ids.slice(0, start).concat(now, ids.slice(start + segment.ids.length));
  }

  const needsEarlier = (): boolean => origin !== undefined && viewport.first < NEAR;

  async function readEarlier(): Promise<void> {
    const [asked, end] = [segments, origin];
    const changes = refreshes;
    const { rows, before } = await read(query, { through: end, limit: PAGE_SIZE, backwards: true });
    if (segments !== asked) return;
    segments.unshift({ end, unread: false, ids: rows.map((row) => row.id), rows, fresh: changes === refreshes });
    ids = segments[0]!.ids.concat(ids);
    origin = before;
    viewport = { first: viewport.first + rows.length, last: viewport.last + rows.length };
  }

  function publish(): void {
    const { rows: before, jump } = results.getState();
    // The top is always one tap away.
    const held = new Set([segments[0], ...within(HELD).map(({ segment }) => segment)]);
    const rows = new Map<BookmarkId, Row>();
    for (const segment of segments) {
      if (segment.rows.length > 0 && !held.has(segment)) Object.assign(segment, { rows: [], fresh: false });
      for (const row of segment.rows) {
        // An unchanged row keeps its identity, so its card is not drawn again.
        if (segment.fresh || !rows.has(row.id)) rows.set(row.id, replaceEqualDeep(before.get(row.id), row));
      }
    }
    const landed = published === segments ? jump : { count: jumps, index: viewport.first };
    published = segments;
    results.setState({
      query,
      ids,
      rows,
      fromTop: !origin,
      jump: landed,
      complete: !segments.at(-1)?.unread,
      failed: false,
    });
  }

  async function catchUp(): Promise<void> {
    try {
      for (let next = nextToRead(); next || needsEarlier();) {
        const asked = segments;
        await (next ? readSegment(next) : readEarlier());
        next = nextToRead();
        // Where a jump lands is known only once the rows above it are in.
        if (asked !== segments || (published !== segments && needsEarlier())) continue;
        // A row that moved between two segments would show twice, or not at all, until both are read.
        if (!next?.segment.ids.length) publish();
      }
    } catch {
      segments.forEach((segment) => (segment.fresh = false));
      results.setState({ failed: true });
    } finally {
      running = undefined;
    }
  }

  async function run(): Promise<void> {
    if (!running && (nextToRead() || needsEarlier())) running = catchUp();
    await running;
  }

  function startAfter(position: Cursor | undefined): Promise<void> {
    origin = position;
    segments = [{ ids: [], rows: [], fresh: false, unread: true }];
    ids = [];
    viewport = { first: 0, last: 0 };
    return run();
  }

  return {
    results,
    show(next) {
      query = next;
      return startAfter(undefined);
    },
    jumpTo(after) {
      jumps++;
      return startAfter(after);
    },
    async lookAt(first, last) {
      if (published !== segments || results.getState().failed) return;
      // Most scroll events bring no other row into view.
      if (first === viewport.first && last === viewport.last) return running;
      viewport = { first, last };
      await run();
    },
    refresh() {
      refreshes++;
      segments.forEach((segment) => (segment.fresh = false));
      return run();
    },
  };
}
