import { readListing, type ListedPage } from './listing';
import { lastLook } from './memory';
import type { Run } from './run';
import { storePage, type Findings } from './storeRows';

const FIRST_EVER_ROWS = 100;
const USUAL = { maxRows: 10, minRows: 3, bytes: 40_000 };
/** An edit gets its time before it is committed, and the `Date` header may come from a proxy with a clock of its own. */
const CLOCK_MARGIN_SECONDS = 60;

/** Stores what was edited since the last look. Every row newer than the time that it returns has been seen. */
export async function pullNewest(run: Run, findings: Findings): Promise<number> {
  const before = await run.db.read(lastLook.get);
  if (before) run.bytesPerRow = before.bytesPerRow;
  const usualRows = Math.max(USUAL.minRows, Math.min(USUAL.maxRows, Math.floor(USUAL.bytes / run.bytesPerRow)));
  let now: number | undefined;
  let reached = 0;

  await readListing(
    run,
    {
      sortBy: 'lastmodified',
      firstRows: before ? usualRows : FIRST_EVER_ROWS,
      isEnough: (last) => !before || last.lastmodified < before.since,
    },
    async (page: ListedPage) => {
      await storePage(run, page, findings);
      reached = page.end.last?.lastmodified ?? 0;
      now ??= page.serverTime ?? reached;
    },
  );
  await run.db.write((tx) => lastLook.set(tx, { since: now! - CLOCK_MARGIN_SECONDS, bytesPerRow: run.bytesPerRow }));
  return reached;
}
