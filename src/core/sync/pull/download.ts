import { storedValue } from '@/core/db/values';
import {
  fenced,
  forgetUnreadable,
  markMissingBetween,
  namelessRows,
  readPlacements,
  unreadableIds,
} from '@/core/mirror';
import { START, type Position } from '@/core/nextcloud/pager';
import { optional, placementCount, type FolderContents } from '@/core/nextcloud/reads';
import { sortKeyOf } from '@/core/nextcloud/replies';
import { DAY_SECONDS } from '@/core/support/time';
import { horizon, lastDownload, lastLook } from './lastLook';
import type { Run } from './run';
import { Findings, storePage } from './storePage';

// Times here are in seconds, by the server's clock.

/** False until the whole library has been downloaded once. */
export const isComplete = storedValue('pull.isComplete', false);

/** Null unless a download of everything is under way. */
export const downloadProgress = storedValue<{ position: Position; meteredBytes: number; sawNameless?: boolean } | null>(
  'pull.sweepProgress',
  null,
);

const FIRST_EVER_ROWS = 100;
const NEWEST = { maxRows: 10, minRows: 3, bytes: 40_000 };
/** An edit gets its time before it is committed. */
const COMMIT_SECONDS = 60;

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
  const time = newest ?? (hasDate ? at! - DAY_SECONDS : 0);
  const top = last?.top?.time === time ? last.top : { time, seenAt: at! };
  const isOver = at! - top.seenAt > COMMIT_SECONDS || (hasDate && at! - time > DAY_SECONDS);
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
