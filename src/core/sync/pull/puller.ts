import type { BookmarkId } from '@/core/bookmark/model';
import { chunks } from '@/core/support/chunks';
import type { SyncQuestion } from '../api';
import { removeBookmarks } from '@/core/sync/store';
import { Overtaken } from '@/core/mirror';
import { compare, type Outcome } from './compare';
import { pullFolders } from './folders';
import { isComplete, lastLook, lastSweep, sweepProgress } from './memory';
import { AllowanceReached, Meter } from './meter';
import { pullNewest } from './newest';
import { dropGone, stillMissing } from './removal';
import { CHUNK_ROWS, type PullContext, type Run } from './run';
import { Findings } from './storeRows';
import { sweep } from './sweep';
import { pullTrash } from './trash';
import { uploadAgain } from './uploadAgain';

export { hasTrash, isComplete } from './memory';

/** A few changes show in no summary, such as two tags of equal count swapping names. */
const SWEEP_EVERY_SECONDS = 14 * 24 * 3600;
const TYPICAL_ROW_BYTES = 600;

/** Each call rejects with an `Outage`, an `UnexpectedReply` or the storage's error, and can then simply be repeated. */
export interface Puller {
  /** One at a time. Pushes may run alongside. */
  pull(): Promise<SyncQuestion | null>;
  answer(question: SyncQuestion, yes: boolean): Promise<void>;
  refreshTrash(): Promise<void>;
  /** Whether the last pull that ended stopped at the allowance for a metered network. */
  waitsForWifi(): boolean;
}

export function createPuller(context: PullContext): Puller {
  const { db, network, clock } = context;
  /** Holds until the download is done or the network changes. */
  let meteredAnswer: boolean | undefined;
  let waitsForWifi = false;
  let vanished: BookmarkId[] = [];

  async function pull(): Promise<SyncQuestion | null> {
    if (!(await network.current()).metered) meteredAnswer = undefined;
    const meter = new Meter(network, meteredAnswer === true);
    try {
      const outcome = await untilNotOvertaken(() =>
        bringUpToDate({ ...context, meter, bytesPerRow: TYPICAL_ROW_BYTES }),
      );
      meteredAnswer = undefined;
      waitsForWifi = false;
      await dropGone(db);
      if (typeof outcome === 'string') return null;
      vanished = outcome.ids;
      return outcome.question;
    } catch (error) {
      if (!(error instanceof AllowanceReached)) throw error;
      waitsForWifi = true;
      return meteredAnswer === false ? null : { kind: 'meteredDownload', downloadedBytes: error.downloadedBytes };
    }
  }

  async function answer(question: SyncQuestion, yes: boolean): Promise<void> {
    if (question.kind === 'meteredDownload') {
      meteredAnswer = yes;
    } else if (yes) {
      for (const ids of chunks(vanished, CHUNK_ROWS))
        await db.write(async (tx) => removeBookmarks(tx, await stillMissing(tx, ids)));
    } else {
      // One transaction: what a crash left over might be too few to ask about, and would then be removed.
      await db.write(async (tx) => {
        for (const ids of chunks(vanished, 1000)) await uploadAgain(tx, await stillMissing(tx, ids), clock.now());
      });
    }
  }

  return {
    pull,
    answer,
    waitsForWifi: () => waitsForWifi,
    refreshTrash: () => untilNotOvertaken(() => pullTrash(context)),
  };
}

async function bringUpToDate(run: Run): Promise<Outcome> {
  const { db } = run;
  if ((await db.read(isComplete.get)) && !(await db.read(sweepProgress.get))) {
    const outcome = await settle(run, false);
    const needsSweep =
      outcome === 'needsSweep' || outcome === 'unsettled' || (outcome === 'agreed' && (await isSweepDue(run)));
    if (!needsSweep) return outcome;
  } else {
    await pullFolders(run);
    await pullNewest(run, new Findings());
  }
  await sweep(run);
  return settle(run, true);
}

/** An edit between two requests is far more common than a fault that needs a sweep, so a mismatch gets a second look. */
async function settle(run: Run, afterSweep: boolean): Promise<Outcome> {
  const outcome = await compare(run, afterSweep);
  return outcome === 'unsettled' || outcome === 'raced' ? compare(run, afterSweep) : outcome;
}

async function isSweepDue({ db, network }: Run): Promise<boolean> {
  const age = ((await db.read(lastLook.get))?.since ?? 0) - (await db.read(lastSweep.get)).at;
  return Math.abs(age) > SWEEP_EVERY_SECONDS && !(await network.current()).metered;
}

/** Ends, because each repeat takes another of the user's own changes to a whole tag or folder. */
async function untilNotOvertaken<T>(job: () => Promise<T>): Promise<T> {
  for (;;) {
    try {
      return await job();
    } catch (error) {
      if (!(error instanceof Overtaken)) throw error;
    }
  }
}
