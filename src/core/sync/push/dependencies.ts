import type { FolderId } from '@/core/bookmark/model';
import type { Op, QueuedOp } from '@/core/outbox/ops';
import { readOps } from '@/core/outbox/outbox';
import type { Database, Reader } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import { foldersNamedBy, isSweeping, maybeSweptBy, SWEEPING, sweptBy } from './sweeping';

const SCAN_PAGE = 500;

export const urlNeededBy = (op: Op): string | undefined =>
  'content' in op ? op.content.url : op.kind === 'updateBookmark' ? op.url?.to : undefined;

/**
 * For each of these ops that cannot go yet, the seq of one that it waits for. Except for a sweeping op,
 * the cost does not grow with the outbox.
 */
export async function findBlockers(database: Database, ops: readonly QueuedOp[]): Promise<Map<number, number>> {
  // Screens get their turn between the queries. Meanwhile an earlier op can only leave, never arrive.
  const db: Reader = { all: (sql, params) => database.read((reader) => reader.all(sql, params)) };
  const firstBy = async <Key>(sql: string, keys: (Key | null | undefined)[]): Promise<Map<Key, number>> => {
    const list = [...new Set(keys)].filter((key) => key != null);
    const rows = list.length > 0 ? await db.all<{ key: Key; seq: number }>(sql, [JSON.stringify(list)]) : [];
    return new Map(rows.map(({ key, seq }) => [key, seq]));
  };
  const onTarget = await firstBy<number>(
    `SELECT target AS key, min(seq) AS seq FROM outbox WHERE target ${IN_LIST} GROUP BY 1`,
    ops.map(({ target }) => target),
  );
  const makingFolder = await firstBy<FolderId>(
    `SELECT target AS key, min(seq) AS seq FROM outbox WHERE target ${IN_LIST} AND +kind = 'createFolder' GROUP BY 1`,
    ops.flatMap(({ op }) => foldersNamedBy(op)),
  );
  const savingUrl = await firstBy<string>(
    `SELECT op ->> '$.content.url' AS key, min(seq) AS seq FROM outbox INDEXED BY outbox_by_url
     WHERE kind IN ('createBookmark', 'restoreBookmark') AND op ->> '$.content.url' ${IN_LIST} GROUP BY 1`,
    ops.map(({ op }) => urlNeededBy(op)),
  );

  const blockers = new Map<number, number>();
  for (const { seq, target, op } of ops) {
    const earlier = [onTarget.get(target ?? 0), savingUrl.get(urlNeededBy(op) ?? '')].find(
      (other) => other !== undefined && other < seq,
    );
    // An edit can be merged into an op that is older than the folder it names.
    const folder = foldersNamedBy(op).find((id) => makingFolder.has(id));
    const blocker = earlier ?? (folder === undefined ? undefined : makingFolder.get(folder));
    if (blocker !== undefined) blockers.set(seq, blocker);
  }

  for (const sweep of await readOps(db, `${SWEEPING} AND +seq < ?`, [ops[ops.length - 1]?.seq ?? 0])) {
    const later = ops.filter(({ seq }) => seq > sweep.seq && !blockers.has(seq));
    for (const { seq } of await sweptBy(db, sweep, later)) blockers.set(seq, sweep.seq);
  }
  for (const queued of ops) {
    const blocker = isSweeping(queued.op) && !blockers.has(queued.seq) ? await lastSwept(db, queued) : undefined;
    if (blocker !== undefined) blockers.set(queued.seq, blocker);
  }
  return blockers;
}

/** The one search that no index serves. Newest first, so that it need not be repeated while those ops go out. */
async function lastSwept(db: Reader, sweep: QueuedOp): Promise<number | undefined> {
  const { condition, params } = maybeSweptBy(sweep.op);
  for (let before = sweep.seq; ;) {
    const page = await readOps(db, `${condition} AND seq < ? ORDER BY seq DESC LIMIT ?`, [
      ...params,
      before,
      SCAN_PAGE,
    ]);
    const [swept] = await sweptBy(db, sweep, page);
    if (swept || page.length < SCAN_PAGE) return swept?.seq;
    before = page[page.length - 1]!.seq;
  }
}
