import type { Op, QueuedOp } from '@/core/outbox/ops';
import { readOps } from '@/core/outbox/outbox';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { Outage } from '@/core/nextcloud/server';
import { WriteRefused } from '@/core/nextcloud/writes';
import { Hopeless, MustWait, Postponed, Superseded, type Attempt, type PushContext, type Result } from './attempt';
import { deleteBookmark, purgeBookmark } from './deleteBookmark';
import { createFolder, deleteFolder, purgeFolder, restoreFolder, updateFolder } from './folders';
import { addNoticeOnce, claim, fail, postpone, remove, unchanged, type Failure } from './queue';
import { createBookmark, restoreBookmark } from './saveBookmark';
import { changeTag } from './tags';
import { updateBookmark } from './updateBookmark';

const SENDERS: { [Kind in Op['kind']]: (attempt: Attempt<Extract<Op, { kind: Kind }>>) => Promise<Result> } = {
  createBookmark,
  updateBookmark,
  deleteBookmark,
  restoreBookmark,
  purgeBookmark,
  createFolder,
  updateFolder,
  deleteFolder,
  restoreFolder,
  purgeFolder,
  unreadable: () => Promise.reject(new Hopeless({ kind: 'unreadable' })),
  renameTag: changeTag,
  deleteTag: changeTag,
};

export type Outcome = 'sent' | 'failed' | 'parked' | 'superseded' | 'postponed' | { waitsFor: number };

/** Rejects when the fault is not this op's: an outage, or the phone's storage. That costs no attempt. */
export async function sendOp(context: PushContext, queued: QueuedOp): Promise<Outcome> {
  const { db, clock } = context;
  let claimed = false;
  const attempt: Attempt = {
    ...context,
    queued,
    target: queued.target ?? 0,
    claim: (notices = []) =>
      db.write(async (tx) => {
        if ((await claim(tx, [queued])).length === 0) throw new Superseded();
        const bookmarkId = queued.op.kind.endsWith('Bookmark') ? queued.target : null;
        for (const notice of notices) await addNoticeOnce(tx, bookmarkId, notice);
        claimed = true;
      }),
  };

  try {
    const record = await (SENDERS[queued.op.kind] as (attempt: Attempt) => Promise<Result>)(attempt);
    await db.write(async (tx) => {
      // Discarding an op cannot call back a write that was on its way.
      const discardedTooLate = claimed && (await readOps(tx, 'seq = ?', [queued.seq])).length === 0;
      if (!discardedTooLate && (await unchanged(tx, [queued])).length === 0) throw new Superseded();
      await remove(tx, [queued]);
      await record(tx);
    });
    return 'sent';
  } catch (error) {
    if (error instanceof Superseded) return 'superseded';
    if (error instanceof MustWait) return { waitsFor: error.seq };
    if (error instanceof Postponed) {
      await db.write((tx) => postpone(tx, queued, clock.now()));
      return 'postponed';
    }
    const failure = failureOf(error, claimed);
    if (!failure) throw error;
    await db.write((tx) => fail(tx, [queued], failure, clock.now()));
    return failure.hopeless ? 'parked' : 'failed';
  }
}

/** A server that is out of reach times out too, so a timeout counts only once it has answered this op's reads. */
export function failureOf(error: unknown, writing: boolean): Failure | null {
  if (error instanceof Hopeless) return { problem: error.problem, hopeless: true };
  if (error instanceof Outage) {
    return writing && error.kind === 'timeout' ? { problem: { kind: 'timeout' }, hopeless: false } : null;
  }
  if (!(error instanceof UnexpectedReply)) return null;
  const { status } = error;
  if (!(error instanceof WriteRefused) || status < 400 || status >= 500) {
    return { problem: { kind: 'serverError', status }, hopeless: false };
  }
  return status === 403
    ? { problem: { kind: 'noPermission' }, hopeless: true }
    : { problem: { kind: 'refused', status, detail: error.detail }, hopeless: false };
}
