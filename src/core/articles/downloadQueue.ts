import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import type { CopyProblem, DownloadStatus, FailedDownload } from './api';
import { IS_WEB_LINK } from './links';

const forgetFinished = (tx: Transaction): Promise<unknown> =>
  tx.run("DELETE FROM article_downloads WHERE NOT EXISTS (SELECT 1 FROM article_downloads WHERE state = 'queued')");

/** A kept copy is fetched again if it may be a wall, or is the server's archive, which has no pictures. */
export async function enqueue(tx: Transaction, ids: readonly BookmarkId[]): Promise<BookmarkId[]> {
  await forgetFinished(tx);
  const wanted = await tx.all<{ id: BookmarkId }>(
    `SELECT value AS id FROM json_each(?) WHERE NOT EXISTS
       (SELECT 1 FROM articles WHERE bookmark_id = value AND kept AND source = 'page' AND NOT doubtful)`,
    [JSON.stringify(ids)],
  );
  // What is already here is safe from eviction at once, however long the queue waits.
  await tx.run(`UPDATE articles SET kept = 1 WHERE bookmark_id ${IN_LIST}`, [JSON.stringify(ids)]);
  return addToQueue(tx, idsOf(wanted), ids.length > 1);
}

/** Those that have no copy of the page itself, and are not on their way. */
export async function enqueueForRule(tx: Transaction, ids: readonly BookmarkId[]): Promise<BookmarkId[]> {
  if (ids.length === 0) return [];
  await forgetFinished(tx);
  const wanted = await tx.all<{ id: BookmarkId }>(
    `SELECT value AS id FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM articles WHERE bookmark_id = value AND source = 'page')
       AND NOT EXISTS (SELECT 1 FROM article_downloads WHERE bookmark_id = value AND state = 'queued')`,
    [JSON.stringify(ids)],
  );
  return addToQueue(tx, idsOf(wanted), wanted.length > 1, false);
}

/** Takes the web links among these. Earlier failures stay on show. */
export async function addToQueue(
  tx: Transaction,
  ids: readonly BookmarkId[],
  bulk: boolean,
  keeps = true,
): Promise<BookmarkId[]> {
  const queued = await tx.all<{ id: BookmarkId }>(
    `INSERT OR REPLACE INTO article_downloads (bookmark_id, bulk, keeps)
     SELECT b.id, ?2, ?3 FROM json_each(?1) JOIN bookmarks b ON b.id = value WHERE ${IS_WEB_LINK}
     RETURNING bookmark_id AS id`,
    [JSON.stringify(ids), Number(bulk), Number(keeps)],
  );
  tx.touch('articles');
  return idsOf(queued);
}

/** Single pages come before bulk ones. */
export function nextInQueue(db: Reader, limit: number): Promise<{ id: BookmarkId; bulk: number; keeps: number }[]> {
  return db.all(
    "SELECT bookmark_id AS id, bulk, keeps FROM article_downloads WHERE state = 'queued' ORDER BY bulk LIMIT ?",
    [limit],
  );
}

/** A page that cannot be fetched still counts as saved when an earlier copy is there to keep. */
export async function finish(
  tx: Transaction,
  id: BookmarkId,
  problem: CopyProblem | null,
  hasCopy: boolean,
): Promise<void> {
  const [asked] = await tx.all<{ keeps: number }>(
    'UPDATE article_downloads SET state = ?, problem = ? WHERE bookmark_id = ? RETURNING keeps',
    [hasCopy ? 'saved' : 'failed', problem ?? 'notStored', id],
  );
  // A copy that is left of an old link is kept no longer. One that is in the trash stays as it is.
  if (asked?.keeps) {
    await tx.run('UPDATE articles SET kept = ?2 WHERE bookmark_id = ?1 AND ?1 IN (SELECT id FROM bookmarks)', [
      id,
      Number(hasCopy),
    ]);
  }
  await tx.run('DELETE FROM article_downloads WHERE bookmark_id = ?1 AND ?1 NOT IN (SELECT id FROM bookmarks)', [id]);
  tx.touch('articles');
}

type Outcome = 'queued' | 'saved' | 'doubtful' | CopyProblem;

export async function readOutcome(db: Reader, id: BookmarkId): Promise<Outcome | null> {
  const [row] = await db.all<{ outcome: Outcome }>(
    `SELECT CASE WHEN d.state = 'failed' THEN problem WHEN d.state = 'saved' AND doubtful THEN 'doubtful' ELSE d.state END
       AS outcome
     FROM article_downloads d LEFT JOIN articles USING (bookmark_id) WHERE bookmark_id = ?`,
    [id],
  );
  return row?.outcome ?? null;
}

export async function countQueue(db: Reader): Promise<Omit<DownloadStatus, 'waitingFor'>> {
  const [counts] = await db.all<Omit<DownloadStatus, 'waitingFor'>>(
    "SELECT count(*) AS total, total(state = 'saved') AS saved, total(state = 'failed') AS failed FROM article_downloads",
  );
  return counts ?? { total: 0, saved: 0, failed: 0 };
}

export function readFailures(db: Reader, limit: number): Promise<FailedDownload[]> {
  return db.all(
    `SELECT bookmark_id AS bookmarkId, iif(title = '', url, title) AS title, problem
     FROM article_downloads JOIN bookmarks ON id = bookmark_id WHERE state = 'failed' LIMIT ?`,
    [limit],
  );
}
