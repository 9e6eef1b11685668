import type { Reader, Transaction } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';
import { refreshBookmarks } from '@/core/library/projection';
import {
  fenced,
  forgetUnreadable,
  identify,
  markMissingBetween,
  namelessRows,
  noteUnreadable,
  readPlacements,
  unreadableIds,
  type Mark,
} from '@/core/mirror';
import { START, type ListedPage, type Position } from '@/core/nextcloud/pager';
import { optional, placementCount, type FolderContents } from '@/core/nextcloud/reads';
import { checkRows, sortKeyOf, type RemoteBookmark } from '@/core/nextcloud/replies';
import { chunks } from '@/core/support/chunks';
import { storeBookmarks } from '../store';
import { CHUNK_ROWS, type Run } from './run';

// Times here are in seconds, by the server's clock.

/** False until the whole library has been downloaded once. */
export const isComplete = storedValue('pull.isComplete', false);

/** Null unless a download of everything is under way. */
export const downloadProgress = storedValue<{ position: Position; meteredBytes: number; sawNameless?: boolean } | null>(
  'pull.sweepProgress',
  null,
);

const lastDownload = storedValue('pull.lastSweep', { at: 0 });

interface LastLook {
  /** Every edit from before this has been stored. */
  since: number;
  bytesPerRow: number;
  at?: number;
  /** The list begins with this many rows that are dated past the `horizon`. */
  postdated?: number;
  /** The time of the newest other row, and of the first look that saw it. */
  top?: { time: number; seenAt: number };
}

const lastLook = storedValue<LastLook | null>('pull.lastLook', null);

const DAY = 24 * 3600;
const FIRST_EVER_ROWS = 100;
const NEWEST = { maxRows: 10, minRows: 3, bytes: 40_000 };
/** An edit gets its time before it is committed. */
const COMMIT_SECONDS = 60;
const CHUNK_BYTES = 400_000;

/** No edit was really made after this. Imports have dated rows 2100, which stay at the top of the list. */
export async function horizon({ db, clock }: Run): Promise<number> {
  return Math.max(Math.floor(clock.now() / 1000), (await db.read(lastLook.get))?.at ?? 0) + 365 * DAY;
}

/** In milliseconds. */
export async function downloadAge(db: Reader): Promise<number> {
  return Math.abs(((await lastLook.get(db))?.at ?? 0) - (await lastDownload.get(db)).at) * 1000;
}

/** What the pages of one or more listings held. */
export class Findings {
  /** Remote ids, of unreadable rows too. */
  readonly seen = new Set<number>();
  /** A row had not so much as an id, and could be any bookmark. */
  nameless = false;
  changed = false;
  /** The server has gone back in time, as after a restore from a backup: any row may differ. */
  rewound = false;
}

interface Look {
  /** Every row newer than this has been seen. */
  seenAfter: number;
  /** Lets the next look start from this one. Call it once vanished rows are removed: they may hide an edit, and return. */
  settle(): Promise<void>;
}

/** Stores what was edited since the last look. */
export async function downloadNewest(run: Run, findings: Findings): Promise<Look> {
  const { db, pager, clock } = run;
  const [last, latest] = [await db.read(lastLook.get), await horizon(run)];
  if (last) pager.bytesPerRow = last.bytesPerRow;
  const usualRows = Math.max(NEWEST.minRows, Math.min(NEWEST.maxRows, Math.floor(NEWEST.bytes / pager.bytesPerRow)));
  let at: number | undefined;
  let newest: number | undefined;
  let hasDate = false;
  let postdated = 0;
  let reached = 0;

  await pager.read(
    {
      sortBy: 'lastmodified',
      from: last?.postdated ? { rowsRead: last.postdated, last: { id: 0, lastmodified: latest } } : START,
      firstRows: last ? usualRows : FIRST_EVER_ROWS,
      isEnough: ({ lastmodified }) => !last || lastmodified < last.since,
    },
    async (page) => {
      await storePage(run, page, findings);
      hasDate = page.serverTime !== null;
      at ??= page.serverTime ?? Math.floor(clock.now() / 1000);
      reached = page.end.last?.lastmodified ?? 0;
      if (newest !== undefined) return;
      const index = page.rows.findIndex((row) => (sortKeyOf(row)?.lastmodified ?? 0) < latest);
      postdated = page.end.rowsRead - (index < 0 ? 0 : page.rows.length - index);
      newest = sortKeyOf(page.rows[index])?.lastmodified;
    },
  );
  // `Date` may come from a proxy whose clock is ahead. The newest row's time is surely the server's own,
  // but more edits can get that time until it is known to be over.
  const time = newest ?? (hasDate ? at! - DAY : 0);
  const top = last?.top?.time === time ? last.top : { time, seenAt: at! };
  const isOver = at! - top.seenAt > COMMIT_SECONDS || (hasDate && at! - time > DAY);
  const since = Math.min(at! - COMMIT_SECONDS, isOver ? time + 1 : time - COMMIT_SECONDS);
  // Without `Date`, rows that seem postdated may be new edits, and the phone's clock behind. None is passed over then.
  const look = { since, at, top, postdated: hasDate ? postdated : 0, bytesPerRow: pager.bytesPerRow };
  await db.write((tx) => lastLook.set(tx, { ...look, since: last?.since ?? since }));
  return {
    seenAfter: reached,
    async settle() {
      if (since !== last?.since) await db.write((tx) => lastLook.set(tx, look));
    },
  };
}

/** Goes by id, an order that no edit disturbs, and can carry on after any page. */
export async function downloadAll(run: Run): Promise<void> {
  const { db, pager } = run;
  const progress = await db.write(async (tx) => {
    const interrupted = await downloadProgress.get(tx);
    if (!interrupted) await forgetUnreadable(tx);
    const progress = interrupted ?? { position: START, meteredBytes: 0 };
    await downloadProgress.set(tx, progress);
    return progress;
  });
  run.meteredBytes += progress.meteredBytes;
  const estimate = await optional(placementCount(run.server));
  pager.expectRows(estimate ?? 0);
  const report = (done: number): void =>
    run.onProgress({ kind: 'download', done, total: estimate === null ? null : Math.max(estimate, done) });

  report(progress.position.rowsRead);
  await pager.read({ sortBy: 'id', from: progress.position }, async (page) => {
    const findings = new Findings();
    const rowsBefore = page.end.rowsRead - page.rows.length;
    await storePage(run, page, findings, (rows) => report(Math.max(progress.position.rowsRead, rowsBefore + rows)));
    progress.position = page.end;
    progress.meteredBytes = run.meteredBytes;
    progress.sawNameless ||= findings.nameless;
    await db.write(async (tx) => {
      // A page is one query's answer, so whatever lies between its ends and is not in it was not on the server.
      const present = [...findings.seen, ...(await fenced(tx, 'bookmark', page.mark))];
      const lowest = page.endsList ? 0 : (page.end.last?.id ?? 0);
      if (!findings.nameless) await markMissingBetween(tx, lowest, page.first?.id ?? Number.MAX_SAFE_INTEGER, present);
      await downloadProgress.set(tx, progress);
    });
  });

  const { position, sawNameless } = progress;
  const nameless = sawNameless ? position.rowsRead - (await countKnown(run, await readPlacements(db))) : 0;
  await db.write(async (tx) => {
    await namelessRows.set(tx, Math.max(0, nameless));
    await lastDownload.set(tx, { at: (await lastLook.get(tx))?.at ?? 0 });
    await downloadProgress.set(tx, null);
    await isComplete.set(tx, true);
  });
}

/** How many of the rows in the server's list are known here by id. */
export async function countKnown({ db }: Run, placements: FolderContents): Promise<number> {
  const ids = new Set(await db.read(unreadableIds));
  for (const inFolder of placements.values()) for (const id of inFolder) ids.add(id);
  return ids.size;
}

export async function storePage(
  run: Run,
  page: ListedPage,
  findings: Findings,
  onStored?: (rows: number) => void,
): Promise<void> {
  const chunkRows = Math.min(CHUNK_ROWS, Math.ceil((CHUNK_BYTES * page.rows.length) / page.bytes));
  const latest = await horizon(run);
  let stored = 0;
  await run.db.batch(async (write) => {
    for (const chunk of chunks(page.rows, chunkRows)) {
      const { bookmarks, unreadable } = checkRows(chunk);
      await write(async (tx) => {
        const { changed, rewoundFrom } = await storeRows(tx, bookmarks, page.mark, run.userId, 'alive');
        await noteUnreadable(tx, unreadable, idsOf(bookmarks));
        findings.changed ||= changed;
        findings.rewound ||= rewoundFrom < latest;
        // The evidence has just been overwritten, so a download falls due even if this pull gets no further.
        if (findings.rewound) await lastDownload.set(tx, { at: 0 });
      });
      for (const { id } of [...bookmarks, ...unreadable]) {
        if (id === null) findings.nameless = true;
        else findings.seen.add(id);
      }
      onStored?.((stored += chunk.length));
    }
  });
}

/** `rewoundFrom` is the earliest time that a row has gone back from. */
export async function storeRows(
  tx: Transaction,
  remotes: readonly RemoteBookmark[],
  mark: Mark,
  userId: string,
  state: 'alive' | 'trashed',
): Promise<{ changed: boolean; rewoundFrom: number }> {
  const written = await fenced(tx, 'bookmark', mark);
  const current = new Map(remotes.filter(({ id }) => !written.has(id)).map((remote) => [remote.id, remote]));
  const { rows, displaced } = await identify(tx, [...current.values()], userId);
  const changed = [...displaced, ...(await storeBookmarks(tx, rows, state))];
  await refreshBookmarks(tx, changed);
  const times = rows.flatMap(({ before, remote }) =>
    before && before.modified > remote.modified ? before.modified : [],
  );
  return { changed: changed.length > 0, rewoundFrom: displaced.length > 0 ? 0 : Math.min(...times) };
}
