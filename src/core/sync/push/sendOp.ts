import type { Transaction } from '@/core/db/database';
import { applyCorrections } from '@/core/library/edits/corrections';
import { addNotices } from '@/core/library/notices';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { Outage, type OutageKind } from '@/core/nextcloud/server';
import { WriteRefused } from '@/core/nextcloud/writes';
import {
  claimOps,
  deferOp,
  heldNotices,
  isRefusal,
  noteWait,
  opsNumbered,
  removeOps,
  traitsOf,
  unchangedOps,
  unclaimOp,
} from '@/core/outbox';
import type { Op, OpOf, OpProblem, QueuedOp } from '@/core/outbox';
import { backoffMs, isDue, LONGEST_DELAY_MS } from '../backoff';
import { Hopeless, MustWait, Postponed, Superseded, type Attempt, type PushContext, type Result } from './attempt';
import { deleteBookmark, purgeBookmark } from './deleteBookmark';
import { createFolder, deleteFolder, purgeFolder, restoreFolder, updateFolder } from './folders';
import { createBookmark, restoreBookmark } from './saveBookmark';
import { changeTag } from './tags';
import { updateBookmark } from './updateBookmark';

const MAX_ATTEMPTS = 10;

const SENDERS: { [Kind in Op['kind']]: (attempt: Attempt<OpOf<Kind>>) => Promise<Result> } = {
  ...{ createBookmark, updateBookmark, deleteBookmark, restoreBookmark, purgeBookmark },
  ...{ createFolder, updateFolder, deleteFolder, restoreFolder, purgeFolder },
  ...{ renameTag: changeTag, deleteTag: changeTag },
  unreadable: () => Promise.reject(new Hopeless({ kind: 'unreadable' })),
};

export type Outcome = 'sent' | 'superseded' | 'waits' | 'postponed' | OpProblem['kind'];

/** Rejects when the fault is not this op's: an outage, or the phone's own. That costs no attempt. */
export async function sendOp(context: PushContext, queued: QueuedOp, inBulk: boolean): Promise<Outcome> {
  const { db, clock } = context;
  const { seq, op } = queued;
  const { subject, deletes } = traitsOf(op);
  let writes = 0;
  const claim: Attempt['claim'] = async (notices) => {
    if ((await db.write((tx) => claimOps(tx, [queued], notices))).length === 0) throw new Superseded();
    writes++;
  };

  try {
    const send = SENDERS[op.kind] as (attempt: Attempt) => Promise<Result>;
    const record = await send({ ...context, queued, target: queued.target ?? 0, inBulk, claim });
    const isDone = await db.write(async (tx) => {
      const isUnchanged = (await unchangedOps(tx, [queued])).length > 0;
      // Neither discarding nor correcting an op can call back a write that was on its way.
      if (!isUnchanged && writes === 0) return false;
      if (isUnchanged) {
        await addNotices(tx, subject === 'bookmark' ? queued.target : null, await heldNotices(tx, [queued]));
        await removeOps(tx, [queued]);
      }
      await record(tx);
      return isUnchanged || (await opsNumbered(tx, [seq])).length === 0;
    });
    return isDone ? 'sent' : 'superseded';
  } catch (error) {
    if (error instanceof Superseded) return 'superseded';
    if (error instanceof MustWait) {
      await db.write((tx) => noteWait(tx, seq, error.seq));
      return 'waits';
    }
    if (error instanceof Postponed) {
      await db.write((tx) => deferOp(tx, seq, { ...queued, retryAt: clock.now() + LONGEST_DELAY_MS }));
      return 'postponed';
    }
    const problem = await problemOf(context, error);
    const isHopeless = error instanceof Hopeless || problem.kind === 'noPermission';
    const didNothing = (isHopeless || isRefusal(problem)) && !queued.attempted && writes === 1;
    await db.write(async (tx) => {
      // Ops on tags, and deletions, can take several writes under one claim.
      if (didNothing && subject !== 'tag' && !deletes) await unclaimOp(tx, seq);
      await fail(tx, [queued], problem, isHopeless ? null : clock.now());
      await applyCorrections(tx);
    });
    return problem.kind;
  }
}

/** Outages that a firewall or a broken proxy can also show for one request alone. */
const MAYBE_ONE_REQUEST: OutageKind[] = [
  'unreachable',
  'timeout',
  'gatewayDown',
  'notNextcloud',
  'addonMissing',
  'tooLarge',
];

/** A failure is the op's own only if other requests get through. Otherwise this rejects. */
export async function problemOf({ view }: PushContext, error: unknown): Promise<OpProblem> {
  if (error instanceof Hopeless) return error.problem;
  if (error instanceof WriteRefused && error.status >= 400 && error.status < 500) {
    const { status, detail } = error;
    return status === 403 ? { kind: 'noPermission' } : { kind: 'refused', status, detail };
  }
  if (!(error instanceof UnexpectedReply || (error instanceof Outage && MAYBE_ONE_REQUEST.includes(error.kind))))
    throw error;
  view.forgetTree();
  await view.tree();
  if (error instanceof UnexpectedReply) return { kind: 'serverError', status: error.status };
  return error.kind === 'timeout' ? { kind: 'timeout' } : { kind: 'blocked', status: error.status };
}

/** Without `now`, the ops are parked. A try before an op was due is free, so that pulling to refresh cannot park it. */
export async function fail(
  tx: Transaction,
  ops: QueuedOp[],
  problem: OpProblem | null,
  now: number | null,
): Promise<void> {
  for (const queued of await unchangedOps(tx, ops)) {
    const isEarly = now !== null && !isDue(queued, now);
    const attempts = queued.attempts + Number(!isEarly);
    const retryAt = now === null || attempts >= MAX_ATTEMPTS ? null : now + backoffMs(attempts);
    await deferOp(tx, queued.seq, { attempts, problem, retryAt: isEarly ? queued.retryAt : retryAt });
  }
}
