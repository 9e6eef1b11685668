import type { SqlValue } from '@/core/ports';
import type { Transaction } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import { IS_TAG_OP } from '@/core/outbox/outbox';
import { markAllStale, markStale, refreshFolders } from '../projection';
import { appendOps, type Editing, type NewOp } from './editing';

/** Up to this many ops are sent as promptly as a single edit. */
const MAX_PROMPT_OPS = 25;

const undoToken = storedValue('undoToken', 0);

export interface Change {
  changed: number;
  skipped: number;
}

/** Forgets the change before, and returns the token that undoes this one. */
export async function beginUndoable(tx: Transaction): Promise<number> {
  const token = (await undoToken.get(tx)) + 1;
  await undoToken.set(tx, token);
  await tx.run('DELETE FROM undo');
  return token;
}

/**
 * Queues an op for each row of `select`, whose columns are a bookmark's id, the op and its inverse, both as JSON.
 * SQLite does the looping, so 10,000 bookmarks cost the JavaScript thread no more than one.
 */
export async function queueForEach({ tx, now }: Editing, select: string, params: SqlValue[]): Promise<number> {
  await tx.run(
    `CREATE TEMP TABLE IF NOT EXISTS planned (n INTEGER PRIMARY KEY, target INTEGER, op TEXT, inverse TEXT)`,
  );
  const { changes } = await tx.run(`INSERT INTO planned (target, op, inverse) ${select}`, params);
  if (changes === 0) return 0;
  await tx.run(
    `INSERT INTO outbox (kind, target, op, created, bulk) SELECT op ->> 'kind', target, op, ?, ? FROM planned ORDER BY n`,
    [now, Number(changes > MAX_PROMPT_OPS)],
  );
  await tx.run(
    `INSERT INTO undo SELECT (SELECT max(seq) FROM outbox) - ? + n, target, inverse FROM planned WHERE inverse NOTNULL`,
    [changes],
  );
  await markStale(tx, 'SELECT target FROM planned');
  await tx.run('DELETE FROM planned');
  tx.touch('outbox');
  return changes;
}

/** Queues one op whose inverse is the rows of `selectInverse`: targets and ops. */
export async function queueWithInverse(
  editing: Editing,
  entry: NewOp,
  selectInverse: string,
  params: SqlValue[],
): Promise<number> {
  await appendOps(editing, [entry]);
  const { changes } = await editing.tx.run(
    `INSERT INTO undo SELECT (SELECT max(seq) FROM outbox), * FROM (${selectInverse})`,
    params,
  );
  return changes;
}

/** An op that was never sent is taken back. One that was, or that later ops may build on, is answered by its inverse. */
export async function undo({ tx, now }: Editing, token: number): Promise<boolean> {
  if ((await undoToken.get(tx)) !== token) return false;
  const retractable = `SELECT seq FROM outbox o WHERE seq IN (SELECT reverses FROM undo) AND NOT attempted
    AND NOT EXISTS (SELECT 1 FROM outbox later WHERE later.target = o.target AND later.seq > o.seq)`;
  // An edit would bring back a bookmark that has since been deleted elsewhere.
  const isMoot = `op ->> 'kind' = 'updateBookmark'
    AND target NOT IN (SELECT id FROM bookmarks) AND target NOT IN (SELECT id FROM stale_bookmarks)`;
  await tx.run(
    `INSERT INTO outbox (kind, target, op, created, bulk)
     SELECT op ->> 'kind', target, op, ?, (SELECT count(*) FROM undo) > ${MAX_PROMPT_OPS} FROM undo
     WHERE (reverses ISNULL OR reverses NOT IN (${retractable})) AND NOT (${isMoot}) ORDER BY rowid`,
    [now],
  );
  const tagOps = await tx.all(`SELECT 1 FROM outbox WHERE ${IS_TAG_OP} AND seq IN (${retractable})`);
  await tx.run(`DELETE FROM outbox WHERE seq IN (${retractable})`);
  await refreshFolders(tx);
  if (tagOps.length > 0) await markAllStale(tx);
  await markStale(tx, `SELECT target FROM undo WHERE op ->> 'kind' <> 'restoreFolder'`);
  await beginUndoable(tx);
  tx.touch('outbox');
  return true;
}
