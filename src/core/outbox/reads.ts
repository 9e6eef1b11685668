import * as v from 'valibot';
import type { FolderId, Notice } from '@/core/bookmark/model';
import { tagKey } from '@/core/bookmark/tags';
import type { Reader } from '@/core/db/database';
import { IN_LIST, readList } from '@/core/db/lists';
import type { SqlValue } from '@/core/ports';
import {
  StoredOp,
  StoredProblem,
  type FolderOp,
  type Op,
  type OpOf,
  type OpProblem,
  type QueuedOp,
  type TagOp,
} from './ops';
import { kindsThat } from './traits';

/** The values of the column `parked`. A shelved op is neither sent, counted nor listed. */
export const [WAITING, PARKED, SHELVED] = [0, 1, 2];

const ON_FOLDER = `kind IN ${kindsThat(({ subject }) => subject === 'folder')}`;
export const ON_TAG = `kind IN ${kindsThat(({ subject }) => subject === 'tag')}`;

interface Row {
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
  waits_for: number | null;
}

function parsed<T>(schema: v.GenericSchema<unknown, T>, json: string): T | null {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return null;
  }
}

function queuedOf(row: Row): QueuedOp {
  return {
    seq: row.seq,
    target: row.target,
    op: parsed(StoredOp, row.op) ?? { kind: 'unreadable', text: row.op },
    createdAt: row.created,
    bulk: row.bulk === 1,
    attempted: row.attempted === 1,
    attempts: row.attempts,
    retryAt: row.retry_at,
    parked: row.parked === PARKED,
    problem: row.problem === null ? null : parsed(StoredProblem, row.problem),
    waitsFor: row.waits_for,
  };
}

/** Oldest first, whatever order the query chose them in. */
async function read(db: Reader, clauses: string, params: readonly SqlValue[] = []): Promise<QueuedOp[]> {
  if (params[0] === '[]') return [];
  const rows = await db.all<Row>(`SELECT * FROM outbox ${clauses}`, params);
  return rows.map(queuedOf).sort((a, b) => a.seq - b.seq);
}

const readable = <O extends Op>(ops: QueuedOp[]): QueuedOp<O>[] =>
  ops.filter(({ op }) => op.kind !== 'unreadable') as QueuedOp<O>[];

const list = (values: Iterable<unknown>): string[] => [JSON.stringify([...new Set(values)])];

export const opsNumbered = (db: Reader, seqs: readonly number[]): Promise<QueuedOp[]> =>
  read(db, `WHERE seq ${IN_LIST} AND +parked <> ${SHELVED}`, list(seqs));

export const opsOn = (db: Reader, targets: readonly number[]): Promise<QueuedOp[]> =>
  read(db, `WHERE target ${IN_LIST}`, list(targets));

/** What the user must be told once the writes of these ops have happened. */
export const heldNotices = (db: Reader, ops: readonly QueuedOp[]): Promise<Notice[]> =>
  readList(db, 'json(value)', `outbox, json_each(notices) WHERE seq ${IN_LIST}`, list(ops.map(({ seq }) => seq)));

export const folderOps = async (db: Reader): Promise<QueuedOp<FolderOp>[]> =>
  readable(await read(db, `WHERE ${ON_FOLDER}`));

export const tagOps = async (db: Reader): Promise<QueuedOp<TagOp>[]> => readable(await read(db, `WHERE ${ON_TAG}`));

/** The ops that change more than their target. */
export const reachingOps = (db: Reader): Promise<QueuedOp[]> =>
  read(db, `WHERE kind IN ${kindsThat(({ reach }) => reach)}`);

/** The ops that make or restore a bookmark with one of these URLs. */
export const opsSaving = async (
  db: Reader,
  urls: readonly string[],
): Promise<QueuedOp<OpOf<'createBookmark' | 'restoreBookmark'>>[]> =>
  readable(
    await read(
      db,
      `INDEXED BY outbox_by_url WHERE kind IN ('createBookmark', 'restoreBookmark') AND op ->> '$.content.url' ${IN_LIST}`,
      list(urls),
    ),
  );

/** In the order of sending. */
export type Priority = 'single' | 'bulk' | 'newLinks';

const OF_PRIORITY: Record<Priority, string> = {
  single: 'bulk = 0',
  bulk: `bulk = 1 AND +kind <> 'createBookmark'`,
  newLinks: `bulk = 1 AND +kind = 'createBookmark'`,
};

/** With a bare `LIMIT ?`, SQLite would plan the query anew on every call. */
export const opsAfter = (db: Reader, priority: Priority, seq: number, limit: number): Promise<QueuedOp[]> =>
  read(db, `WHERE parked = ${WAITING} AND ${OF_PRIORITY[priority]} AND seq > ? ORDER BY seq LIMIT +?`, [seq, limit]);

const BACKLOG_OPS = 500;

/** So many single edits wait that one more would take minutes to get its turn. */
export const hasBacklog = async (db: Reader): Promise<boolean> =>
  (await read(db, `WHERE parked = ${WAITING} AND ${OF_PRIORITY.single} LIMIT 1 OFFSET ${BACKLOG_OPS - 1}`)).length > 0;

/**
 * The latest ops before `seq`. No index serves this, so `about` lets SQLite pass over most of those that name none of
 * some tags, or that are not on a folder.
 */
export function opsBefore(
  db: Reader,
  seq: number,
  limit: number,
  about: 'anything' | 'folders' | { tags: string[] },
): Promise<QueuedOp[]> {
  // LIKE knows the case of ASCII letters only.
  const patterns =
    typeof about === 'object' ? about.tags.map((t) => `%"${tagKey(t).replace(/[^a-z\d]+/g, '%')}"%`) : [];
  const narrowed = about === 'folders' ? ON_FOLDER : patterns.map(() => 'op LIKE ?').join(' OR ') || 'true';
  const clauses = `WHERE (${narrowed}) AND +parked <> ${SHELVED} AND seq < ? ORDER BY seq DESC LIMIT ?`;
  return read(db, clauses, [...patterns, seq, limit]);
}

/** An op that is refused, or has failed twice, is the user's business even while it is still retried. */
const FAILING = `retry_at NOTNULL AND problem NOTNULL AND (attempts > 1 OR problem ->> 'status' BETWEEN 400 AND 499)`;

export const isRefusal = (problem: OpProblem | null): boolean =>
  !!problem && 'status' in problem && problem.status !== null && problem.status >= 400 && problem.status < 500;

export const needsAttention = ({ parked, problem, attempts }: QueuedOp): boolean =>
  parked || isRefusal(problem) || (problem !== null && attempts > 1);

/** The parked and the failing ops. */
export async function troubledOps(db: Reader, limit: number): Promise<QueuedOp[]> {
  const parked = await read(db, `WHERE parked = ${PARKED} LIMIT ?`, [limit]);
  return [...parked, ...(await read(db, `WHERE ${FAILING} LIMIT ?`, [limit - parked.length]))];
}

export const oldestOps = (db: Reader, limit: number): Promise<QueuedOp[]> =>
  read(db, `WHERE +parked = ${WAITING} ORDER BY seq LIMIT ?`, [limit]);

/** The targets that have a later op behind one that has failed or is shelved. */
export const targetsToCorrect = (db: Reader): Promise<number[]> =>
  readList(
    db,
    'DISTINCT target',
    `outbox o INDEXED BY outbox_stuck WHERE (problem NOTNULL OR parked)
     AND EXISTS (SELECT 1 FROM outbox WHERE target = o.target AND seq > o.seq)`,
  );

const targetsWhere = async (db: Reader, targets: readonly number[], condition: string): Promise<Set<number>> =>
  new Set(await readList<number>(db, 'target', `outbox WHERE target ${IN_LIST} AND ${condition}`, list(targets)));

export const targetsWithOps = (db: Reader, targets: readonly number[]): Promise<Set<number>> =>
  targetsWhere(db, targets, 'true');

export const targetsBeingDeleted = (db: Reader, targets: readonly number[]): Promise<Set<number>> =>
  targetsWhere(db, targets, `+kind IN ${kindsThat(({ deletes }) => deletes)}`);

/** The bookmarks that some op puts in one of these folders. */
export const targetsBoundFor = (db: Reader, folderIds: readonly FolderId[]): Promise<number[]> =>
  readList(
    db,
    'DISTINCT target',
    `outbox, json_each(coalesce(op -> '$.content.folderIds', op -> 'addFolders'))
     WHERE json_valid(op) AND value ${IN_LIST}`,
    list(folderIds),
  );

/** An SQL expression for queries of bookmarks: the kind of the first op on the id in `column`, or NULL. */
export const firstOpKind = (column: string): string =>
  `(SELECT kind FROM outbox WHERE target = ${column} ORDER BY seq LIMIT 1)`;

export interface OpCounts {
  total: number;
  parked: number;
  failing: number;
  /** Bulk ops that are not parked. */
  bulk: number;
}

export async function countOps(db: Reader): Promise<OpCounts> {
  const count = (condition: string): string => `(SELECT count(*) FROM outbox WHERE ${condition})`;
  const [counts] = await db.all<OpCounts>(
    `SELECT parked + bulk + single AS total, parked, failing, bulk FROM (SELECT
       ${count(`parked = ${PARKED}`)} AS parked, ${count(FAILING)} AS failing,
       ${count(`parked = ${WAITING} AND bulk = 1`)} AS bulk, ${count(`parked = ${WAITING} AND bulk = 0`)} AS single
     LIMIT -1 OFFSET 0)`,
  );
  return counts!;
}

/** The first time after this one at which an op is to be retried. */
export async function nextRetryAfter(db: Reader, time: number): Promise<number | null> {
  const sql = 'SELECT retry_at AS at FROM outbox WHERE retry_at > ? ORDER BY retry_at LIMIT 1';
  return (await db.all<{ at: number }>(sql, [time]))[0]?.at ?? null;
}
