import type { Notice } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import type { NewOp, Op, OpProblem, QueuedOp } from './ops';
import { opsNumbered, PARKED, SHELVED, WAITING } from './reads';
import { isShelved } from './traits';

// The caller refreshes the visible rows of whatever it changes here.

type Numbered = readonly { seq: number }[];

const seqsOf = (ops: Numbered): number[] => ops.map(({ seq }) => seq);
const listOf = (ops: Numbered): string => JSON.stringify(seqsOf(ops));

export async function appendOps(
  tx: Transaction,
  ops: readonly NewOp[],
  { now, bulk = false }: { now: number; bulk?: boolean },
): Promise<void> {
  if (ops.length === 0) return;
  await tx.run(
    `INSERT INTO outbox (kind, target, op, created, bulk)
     SELECT value ->> '$.op.kind', value ->> 'target', value -> 'op', ?, ? FROM jsonb_each(?)`,
    [now, Number(bulk), JSON.stringify(ops)],
  );
  tx.touch('outbox');
}

export async function removeOps(tx: Transaction, ops: Numbered): Promise<void> {
  await tx.run(`DELETE FROM outbox WHERE seq ${IN_LIST}`, [listOf(ops)]);
  tx.touch('outbox');
}

/** The op starts afresh, in its old place in the queue. */
export async function rewriteOp(tx: Transaction, seq: number, op: Op): Promise<void> {
  await tx.run(
    `UPDATE outbox SET kind = ?, op = ?, attempts = 0, retry_at = NULL, problem = NULL, parked = ? WHERE seq = ?`,
    [op.kind, JSON.stringify(op), isShelved(op) ? SHELVED : WAITING, seq],
  );
  tx.touch('outbox');
}

/** Gives the op the last place in the queue, as a single edit made now. */
export async function moveOpToEnd(tx: Transaction, seq: number, now: number): Promise<void> {
  await tx.run(
    `INSERT INTO outbox (kind, target, op, created, bulk, attempted, notices)
     SELECT kind, target, op, ?, 0, attempted, notices FROM outbox WHERE seq = ?`,
    [now, seq],
  );
  await removeOps(tx, [{ seq }]);
}

export async function retargetOps(tx: Transaction, from: number, to: number): Promise<void> {
  await tx.run('UPDATE outbox SET target = ? WHERE target = ?', [to, from]);
}

/** Those that no edit has rewritten or removed since they were read. */
export async function unchangedOps<Q extends QueuedOp>(db: Reader, ops: readonly Q[]): Promise<Q[]> {
  const identity = ({ seq, target, op }: QueuedOp): string => JSON.stringify([seq, target, op]);
  const current = new Set((await opsNumbered(db, seqsOf(ops))).map(identity));
  return ops.filter((queued) => current.has(identity(queued)));
}

/**
 * Call before a write is sent. Marks the ops that are unchanged as attempted, and returns them. The ops hold `notices`
 * until those are true: after a lost reply, the text that a write replaced can no longer be read.
 */
export async function claimOps<Q extends QueuedOp>(
  tx: Transaction,
  ops: readonly Q[],
  notices: readonly Notice[] = [],
): Promise<Q[]> {
  const claimed = await unchangedOps(tx, ops);
  await tx.run(
    `UPDATE outbox SET attempted = 1, notices = (SELECT json_group_array(json(value))
       FROM (SELECT value FROM json_each(notices) UNION SELECT value FROM json_each(?2)))
     WHERE seq ${IN_LIST}`,
    [listOf(claimed), JSON.stringify(notices)],
  );
  return claimed;
}

/** The server is known to have done nothing of this op. */
export async function unclaimOp(tx: Transaction, seq: number): Promise<void> {
  await tx.run(`UPDATE outbox SET attempted = 0, notices = '[]' WHERE seq = ?`, [seq]);
}

/** With no time to retry at, the op is parked. */
export async function deferOp(
  tx: Transaction,
  seq: number,
  { attempts, retryAt, problem }: { attempts: number; retryAt: number | null; problem: OpProblem | null },
): Promise<void> {
  await tx.run('UPDATE outbox SET attempts = ?, retry_at = ?, parked = ?, problem = ? WHERE seq = ?', [
    attempts,
    retryAt,
    retryAt === null ? PARKED : WAITING,
    problem && JSON.stringify(problem),
    seq,
  ]);
  tx.touch('outbox', 'bookmarks');
}

export async function noteWait(tx: Transaction, seq: number, waitsFor: number): Promise<void> {
  await tx.run('UPDATE outbox SET waits_for = ? WHERE seq = ?', [waitsFor, seq]);
  tx.touch('outbox');
}

export async function retryOp(tx: Transaction, seq: number): Promise<void> {
  await tx.run(`UPDATE outbox SET attempts = 0, retry_at = NULL, parked = ${WAITING} WHERE seq = ?`, [seq]);
  tx.touch('outbox');
}
