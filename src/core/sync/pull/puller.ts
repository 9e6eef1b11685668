import { storedValue } from '@/core/db/values';
import { abilities, missingBookmarks, Overtaken } from '@/core/mirror';
import { findAbilities, optional } from '@/core/nextcloud/reads';
import { uncacheShares } from '@/core/nextcloud/receivedShares';
import { together } from '@/core/support/together';
import { DAY, HOUR, MINUTE } from '@/core/support/time';
import type { SyncQuestion } from '../api';
import { compare, type Comparison, type Outcome } from './compare';
import { downloadAll, downloadNewest, downloadProgress, isComplete } from './download';
import { pullFolders, refreshShares } from './folders';
import { askHash } from './hash';
import { downloadAge } from './lastLook';
import { answerMassDeletion, dropGone, type MassDeletion } from './removal';
import { ALLOWANCE, AllowanceReached, isOlderThan, startRun, type PullContext, type Run } from './run';
import { Findings } from './storePage';
import { pullTrash } from './trash';

export { isComplete };

/**
 * `thorough` is for when the user asks, and before an import. `quick` trusts the server's hash, and `afterSave` also a
 * check of a moment ago. Both turn thorough once an hour.
 */
export type Depth = 'thorough' | 'quick' | 'afterSave';

/** Each call rejects with an `Outage`, an `UnexpectedReply` or the storage's error, and can then simply be repeated. */
export interface Puller {
  /** One at a time. Pushes may run alongside. */
  pull(depth: Depth): Promise<SyncQuestion | null>;
  answer(question: SyncQuestion, yes: boolean): Promise<void>;
  /** Resolves to false if it stopped at the allowance for a metered network. */
  refreshTrash(): Promise<boolean>;
  /** Whether the last pull that ended stopped at the allowance for a metered network. */
  waitsForWifi(): boolean;
}

const A_MOMENT_MS = 2 * MINUTE;
/** A few changes show in no summary, such as two tags of equal count swapping names. */
const DOWNLOAD_EVERY_MS = 14 * DAY;

/** By the phone's clock. */
const lastCheck = storedValue('pull.lastCheck', { at: 0, thoroughAt: 0 });

/** What a pull had downloaded when it stopped at the allowance. Null once one has finished. */
const stoppedAtBytes = storedValue<number | null>('pull.stoppedAtBytes', null);

/** A pull, from top to bottom. */
async function bringUpToDate(run: Run, depth: Depth): Promise<MassDeletion | null> {
  const { db } = run;
  const asked = depth === 'thorough';
  const last = await db.read(lastCheck.get);
  const interrupted = (await db.read(downloadProgress.get)) !== null;

  if (interrupted || !(await db.read(isComplete.get))) {
    const tree = await pullFolders(run);
    await downloadNewest(run, new Findings());
    await together([downloadAll(run), refreshShares(run, tree, asked), learnAbilities(run)]);
    const inDoubt = interrupted || (await db.read(missingBookmarks)).length > 0;
    return finish(run, inDoubt ? await check(run, 'afterDownload', asked) : { kind: 'agreed' }, true);
  }

  if (depth === 'afterSave' && !isOlderThan(run, last.at, A_MOMENT_MS)) return null;
  const thorough = asked || isOlderThan(run, last.thoroughAt, HOUR);
  const hash = await askHash(run, asked);
  if (hash.isUnchanged && !thorough) return null;

  let outcome = await check(run, thorough ? 'thorough' : 'quick', asked);
  if (await needsDownload(run, outcome, asked)) {
    await downloadAll(run);
    outcome = await check(run, 'afterDownload', false);
  }
  await hash.settle(outcome.kind === 'agreed' && !outcome.hashIsBlind);
  return finish(run, outcome, thorough);
}

/** An edit between two requests is far more common than a fault, so anything doubtful gets a second look. */
async function check(run: Run, comparison: Comparison, asked: boolean): Promise<Outcome> {
  // Alone, so that a revoked password costs one failed login and not four.
  const tree = await pullFolders(run);
  const [outcome] = await together([compare(run, tree, comparison), refreshShares(run, tree, asked)]);
  if (outcome.kind === 'mismatch' && outcome.of === 'total') await uncacheShares(run.server, tree.folders, run.userId);
  const doubtful = outcome.kind === 'mismatch' || outcome.kind === 'raced' || outcome.kind === 'noSummary';
  return doubtful ? compare(run, await pullFolders(run), comparison) : outcome;
}

async function needsDownload(run: Run, { kind }: Outcome, asked: boolean): Promise<boolean> {
  if (kind === 'mismatch' || kind === 'beyondRepair' || (kind === 'noSummary' && asked)) return true;
  if (kind === 'raced' || kind === 'massDeletion' || (await run.network.current()).metered) return false;
  return (await run.db.read(downloadAge)) > (kind === 'noSummary' ? DAY : DOWNLOAD_EVERY_MS);
}

async function finish({ db, clock }: Run, outcome: Outcome, thorough: boolean): Promise<MassDeletion | null> {
  // While the question stands, no pull is skipped.
  const at = outcome.kind === 'massDeletion' ? 0 : clock.now();
  await db.write(async (tx) => {
    const { thoroughAt } = await lastCheck.get(tx);
    await lastCheck.set(tx, { at, thoroughAt: thorough && outcome.kind !== 'raced' ? at : thoroughAt });
  });
  await dropGone(db);
  return outcome.kind === 'massDeletion' ? outcome : null;
}

async function learnAbilities(run: Run): Promise<void> {
  if (!isOlderThan(run, (await run.db.read(abilities.get)).learnedAt, DAY)) return;
  const found = await optional(findAbilities(run.server));
  if (found) await run.db.write((tx) => abilities.set(tx, { ...found, learnedAt: run.clock.now() }));
}

export function createPuller(context: PullContext): Puller {
  const { db } = context;
  /** Holds until the download is done or the network changes. */
  let meteredAnswer: boolean | undefined;
  let waitsForWifi = false;
  let massDeletion: MassDeletion | null = null;

  return {
    async pull(depth) {
      if (!(await context.network.current()).metered) meteredAnswer = undefined;
      const stoppedAt = await db.read(stoppedAtBytes.get);
      const allowance = stoppedAt === null ? ALLOWANCE.usual : ALLOWANCE.afterStop;
      const run = startRun(context, meteredAnswer ? Infinity : allowance);
      // The check of a moment ago is known to be out of date.
      if (stoppedAt !== null && depth === 'afterSave') depth = 'quick';
      try {
        massDeletion = await untilNotOvertaken(() => bringUpToDate(run, depth));
        await learnAbilities(run);
        if (stoppedAt !== null) await db.write((tx) => stoppedAtBytes.set(tx, null));
        meteredAnswer = undefined;
        waitsForWifi = false;
        return massDeletion?.question ?? null;
      } catch (error) {
        if (!(error instanceof AllowanceReached)) throw error;
        waitsForWifi = true;
        if (stoppedAt === null) await db.write((tx) => stoppedAtBytes.set(tx, run.meteredBytes));
        const downloadedBytes = stoppedAt ?? run.meteredBytes;
        return meteredAnswer === false ? null : { kind: 'meteredDownload', downloadedBytes };
      }
    },
    async answer(question, yes) {
      if (question.kind === 'meteredDownload') meteredAnswer = yes;
      else await answerMassDeletion(context, massDeletion?.ids ?? [], yes);
    },
    async refreshTrash() {
      const run = startRun(context, ALLOWANCE.usual);
      await learnAbilities(run);
      return untilNotOvertaken(() => pullTrash(run)).then(
        () => true,
        (error: unknown) => (error instanceof AllowanceReached ? false : Promise.reject(error)),
      );
    },
    waitsForWifi: () => waitsForWifi,
  };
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
