import type { SqlValue } from '@/core/ports';
import type { Reader } from '@/core/db/database';
import type { Op, OpProblem, QueuedOp } from './ops';

interface OutboxRow {
  seq: number;
  target: number | null;
  op: string;
  created: number;
  bulk: number;
  attempted: number;
  attempts: number;
  retry_at: number | null;
  parked: number;
  problem: string | null;
}

export const IS_FOLDER_OP = `kind IN ('createFolder', 'updateFolder', 'deleteFolder', 'restoreFolder')`;

/** `where` is all that follows WHERE. Without an ORDER BY of its own, ops come in the order in which they were made. */
export async function readOps<O extends Op = Op>(
  db: Reader,
  where: string,
  params: readonly SqlValue[] = [],
): Promise<QueuedOp<O>[]> {
  const rows = await db.all<OutboxRow>(`SELECT * FROM (SELECT * FROM outbox WHERE +parked < 2) WHERE ${where}`, params);
  if (!/\bORDER BY\b/i.test(where)) rows.sort((a, b) => a.seq - b.seq);
  return rows.map((row) => ({
    seq: row.seq,
    target: row.target,
    op: JSON.parse(row.op) as O,
    createdAt: row.created,
    bulk: row.bulk === 1,
    attempted: row.attempted === 1,
    attempts: row.attempts,
    retryAt: row.retry_at,
    parked: row.parked === 1,
    problem: row.problem === null ? null : (JSON.parse(row.problem) as OpProblem),
  }));
}
