import type { Transaction } from '@/core/db/database';
import { IN_LIST, readList } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';
import type { SqlValue } from '@/core/ports';
import type { NewOp, QueuedOp } from './ops';
import { ON_TAG } from './reads';
import { appendOps } from './writes';

// The table `undo` holds the inverse of the last change that can be undone, with the op that each row reverses.

/** Up to this many ops are sent as promptly as a single edit. */
const MAX_PROMPT_OPS = 25;

/** In the place of the op that a row reverses, for one that reverses none. */
const REQUEUED = 0;

const undoToken = storedValue('undoToken', 0);

/** A query of the caller's own tables. SQLite does the looping, so 10,000 rows cost JavaScript no more than one. */
export interface Select {
  sql: string;
  params: SqlValue[];
}

/** It stays the same through an edit that queues nothing. */
export const lastSeq = async (tx: Transaction): Promise<number | null> =>
  (await tx.all<{ seq: number | null }>('SELECT max(seq) AS seq FROM outbox'))[0]!.seq;

/** Forgets the change before, and returns the token that undoes this one. */
export async function beginUndoable(tx: Transaction): Promise<number> {
  const token = (await undoToken.get(tx)) + 1;
  await undoToken.set(tx, token);
  await tx.run('DELETE FROM undo');
  return token;
}

/** Queues an op for each row, whose columns are a target, the op, and its inverse or NULL. Returns the targets. */
export async function appendSelected(tx: Transaction, { sql, params }: Select, now: number): Promise<number[]> {
  await tx.run(
    `CREATE TEMP TABLE IF NOT EXISTS planned (n INTEGER PRIMARY KEY, target INTEGER, op TEXT, inverse TEXT)`,
  );
  const { changes } = await tx.run(`INSERT INTO planned (target, op, inverse) ${sql}`, params);
  if (changes === 0) return [];
  await tx.run(
    `INSERT INTO outbox (kind, target, op, created, bulk) SELECT op ->> 'kind', target, op, ?, ? FROM planned ORDER BY n`,
    [now, Number(changes > MAX_PROMPT_OPS)],
  );
  await tx.run(
    `INSERT INTO undo SELECT (SELECT max(seq) FROM outbox) - ? + n, target, inverse FROM planned WHERE inverse NOTNULL`,
    [changes],
  );
  const targets = await readList<number>(tx, 'target', 'planned');
  await tx.run('DELETE FROM planned');
  tx.touch('outbox');
  return targets;
}

/** Queues one op whose inverse is many: the rows are targets and ops. Returns those targets. */
export async function appendWithInverse(
  tx: Transaction,
  entry: NewOp,
  inverse: Select,
  now: number,
): Promise<number[]> {
  await appendOps(tx, [entry], { now });
  await tx.run(`INSERT INTO undo SELECT (SELECT max(seq) FROM outbox), * FROM (${inverse.sql})`, inverse.params);
  return readList(tx, 'target', 'undo WHERE reverses = (SELECT max(seq) FROM outbox)');
}

/** For edits that a deletion made moot. If that deletion is undone, they are queued again. */
export async function requeueOnUndo(tx: Transaction, deletion: QueuedOp, edits: readonly NewOp[]): Promise<void> {
  await tx.run(
    `INSERT INTO undo SELECT ${REQUEUED}, value ->> 'target', value -> 'op' FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM undo WHERE reverses = ?)`,
    [JSON.stringify(edits), deletion.seq],
  );
}

/** The targets of the change that this token undoes, or null if a later one has taken its place. */
export const undoTargets = async (tx: Transaction, token: number): Promise<number[] | null> =>
  (await undoToken.get(tx)) === token ? readList(tx, 'target', 'undo') : null;

/**
 * An op that was never sent is taken back. One that was, or that later ops may build on, is answered by its inverse,
 * though not by an edit that would bring back a `deleted` bookmark, nor by deleting one that has come back since.
 */
export async function undoLast(
  tx: Transaction,
  deleted: readonly number[],
  now: number,
): Promise<{ tookBackTagOp: boolean }> {
  const retractable = JSON.stringify(
    await readList(
      tx,
      'seq',
      `outbox o WHERE seq IN (SELECT reverses FROM undo) AND NOT attempted
       AND NOT EXISTS (SELECT 1 FROM outbox later WHERE later.target = o.target AND later.seq > o.seq)`,
    ),
  );
  await tx.run(
    `INSERT INTO outbox (kind, target, op, created, bulk)
     SELECT op ->> 'kind', target, op, ?2, (SELECT count(*) FROM undo) > ${MAX_PROMPT_OPS} FROM undo
     WHERE reverses = ${REQUEUED} OR reverses NOT IN (SELECT value FROM json_each(?3))
       AND op ->> 'kind' <> iif(target ${IN_LIST}, 'updateBookmark', 'deleteBookmark')
     ORDER BY rowid`,
    [JSON.stringify(deleted), now, retractable],
  );
  const tagOps = await tx.all(`SELECT 1 FROM outbox WHERE ${ON_TAG} AND seq ${IN_LIST}`, [retractable]);
  await tx.run(`DELETE FROM outbox WHERE seq ${IN_LIST}`, [retractable]);
  await beginUndoable(tx);
  tx.touch('outbox');
  return { tookBackTagOp: tagOps.length > 0 };
}
