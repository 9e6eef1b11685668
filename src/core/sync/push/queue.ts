import type { Notice } from '@/core/bookmark/model';
import { addNotice } from '@/core/library/notices';
import type { OpProblem, QueuedOp } from '@/core/outbox/ops';
import { readOps } from '@/core/outbox/outbox';
import type { Reader, Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import { backoffMs, LONGEST_DELAY_MS } from '../backoff';

const MAX_ATTEMPTS = 10;

const seqList = (ops: readonly QueuedOp[]): string[] => [JSON.stringify(ops.map(({ seq }) => seq))];

/** A deadline further off than any backoff was set by a clock that has since been put back. */
export const isDue = ({ retryAt }: QueuedOp, now: number): boolean =>
  retryAt === null || retryAt <= now || retryAt > now + LONGEST_DELAY_MS;

export const opsAfter = (db: Reader, bulk: boolean, seq: number, limit: number): Promise<QueuedOp[]> =>
  readOps(db, `parked = 0 AND bulk = ? AND seq > ? ORDER BY seq LIMIT ${limit}`, [Number(bulk), seq]);

/** The first deadline after `time`. */
export async function nextDeadline(db: Reader, time: number): Promise<number | null> {
  const [row] = await db.all<{ at: number }>(
    'SELECT retry_at AS at FROM outbox WHERE retry_at > ? ORDER BY retry_at LIMIT 1',
    [time],
  );
  return row?.at ?? null;
}

/** Those that no edit has rewritten or removed since they were read. */
export async function unchanged<Q extends QueuedOp>(db: Reader, ops: readonly Q[]): Promise<Q[]> {
  const identity = ({ seq, target, op }: QueuedOp): string => JSON.stringify([seq, target, op]);
  const current = new Set((await readOps(db, `seq ${IN_LIST}`, seqList(ops))).map(identity));
  return ops.filter((queued) => current.has(identity(queued)));
}

/** Freezes the ops that are unchanged, and returns them. */
export async function claim<Q extends QueuedOp>(tx: Transaction, ops: readonly Q[]): Promise<Q[]> {
  const claimed = await unchanged(tx, ops);
  await tx.run(`UPDATE outbox SET attempted = 1 WHERE seq ${IN_LIST} AND attempted = 0`, seqList(claimed));
  return claimed;
}

/** A repeated attempt meets the same conflict again. */
export async function addNoticeOnce(tx: Transaction, bookmarkId: number | null, notice: Notice): Promise<void> {
  const sql = 'SELECT 1 FROM notices WHERE bookmark_id IS ? AND notice = ?';
  if ((await tx.all(sql, [bookmarkId, JSON.stringify(notice)])).length === 0) await addNotice(tx, bookmarkId, notice);
}

export async function remove(tx: Transaction, ops: readonly QueuedOp[]): Promise<void> {
  await tx.run(`DELETE FROM outbox WHERE seq ${IN_LIST}`, seqList(ops));
  tx.touch('outbox');
}

export interface Failure {
  problem: OpProblem;
  hopeless: boolean;
}

/** A try that the user asked for before the op was due is free, so that pulling to refresh cannot park it. */
export async function fail(tx: Transaction, ops: readonly QueuedOp[], failure: Failure, now: number): Promise<void> {
  for (const queued of await unchanged(tx, ops)) {
    const due = isDue(queued, now);
    const attempts = queued.attempts + Number(due);
    const parked = failure.hopeless || attempts >= MAX_ATTEMPTS;
    const retryAt = parked ? null : due ? now + backoffMs(attempts) : queued.retryAt;
    await tx.run('UPDATE outbox SET attempts = ?, retry_at = ?, parked = ?, problem = ? WHERE seq = ?', [
      attempts,
      retryAt,
      Number(parked),
      JSON.stringify(failure.problem),
      queued.seq,
    ]);
  }
  tx.touch('outbox', 'bookmarks');
}

export async function rewrite(tx: Transaction, { seq, op }: QueuedOp): Promise<void> {
  await tx.run('UPDATE outbox SET op = ? WHERE seq = ?', [JSON.stringify(op), seq]);
  tx.touch('outbox');
}

export async function postpone(tx: Transaction, { seq }: QueuedOp, now: number): Promise<void> {
  await tx.run('UPDATE outbox SET retry_at = ? WHERE seq = ?', [now + LONGEST_DELAY_MS, seq]);
}
