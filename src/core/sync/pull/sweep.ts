import { placementCount, trashedFolders } from '@/core/nextcloud/reads';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import type { Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import { together } from '@/core/support/together';
import { fenced } from '@/core/mirror';
import { IS_LISTED } from '@/core/mirror';
import { readListing, START, type ListedPage } from './listing';
import { hasTrash, isComplete, lastLook, lastSweep, sweepProgress } from './memory';
import type { Run } from './run';
import { Findings, storePage } from './storeRows';
import { tally } from './survey';

/** The full pull. It goes by id, an order that no edit disturbs, and can carry on after any page. */
export async function sweep(run: Run): Promise<void> {
  const { db } = run;
  const progress = (await db.read(sweepProgress.get)) ?? { position: START, meteredBytes: 0, sawUnreadable: false };
  await db.write((tx) => sweepProgress.set(tx, progress));
  run.meter.bytes += progress.meteredBytes;
  let estimate: number | null = null;
  const report = (done: number): void =>
    run.onProgress({ kind: 'download', done, total: estimate === null ? null : Math.max(estimate, done) });

  async function store(page: ListedPage): Promise<void> {
    const findings = new Findings();
    const rowsBefore = page.end.rowsRead - page.rows.length;
    await storePage(run, page, findings, (rows) => report(Math.max(progress.position.rowsRead, rowsBefore + rows)));
    progress.position = page.end;
    progress.meteredBytes = run.meter.bytes;
    progress.sawUnreadable ||= findings.unreadable > 0;
    await db.write(async (tx) => {
      if (findings.nameless === 0) await flagMissing(tx, page, findings.seen);
      await sweepProgress.set(tx, progress);
    });
  }

  report(progress.position.rowsRead);
  await together([
    readListing(run, { sortBy: 'id', from: progress.position }, store),
    placementCount(run.server).then((count) => (estimate = count)),
    progress.position.rowsRead === 0 && checkForTrash(run),
  ]);

  const uncounted = progress.sawUnreadable ? progress.position.rowsRead - (await tally(db, [], Infinity)).total : 0;
  await db.write(async (tx) => {
    await lastSweep.set(tx, { at: (await lastLook.get(tx))?.since ?? 0, uncounted });
    await sweepProgress.set(tx, null);
    await isComplete.set(tx, true);
  });
}

/** A page is one query's answer, so whatever lies between its ends and is not in it was not on the server. */
async function flagMissing(tx: Transaction, page: ListedPage, seen: ReadonlySet<number>): Promise<void> {
  const spared = [...seen, ...(await fenced(tx, 'bookmark', page.mark))];
  await tx.run(
    `UPDATE server_bookmarks AS b SET missing = remote_id NOT ${IN_LIST}
     WHERE remote_id BETWEEN ?2 AND ?3 AND missing = (remote_id ${IN_LIST}) AND ${IS_LISTED}`,
    [JSON.stringify(spared), page.endsList ? 0 : (page.end.last?.id ?? 0), page.first?.id ?? Number.MAX_SAFE_INTEGER],
  );
}

async function checkForTrash({ db, server }: Run): Promise<void> {
  try {
    const found = (await trashedFolders(server)) !== null;
    await db.write((tx) => hasTrash.set(tx, found));
  } catch (error) {
    // A trash that the server cannot list is no reason to withhold the library.
    if (!(error instanceof UnexpectedReply)) throw error;
  }
}
