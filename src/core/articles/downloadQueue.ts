import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import type { CopyProblem, DownloadStatus, FailedDownload } from './api';

/** A copy from the server's archive is fetched again although it is kept, since it has no pictures. */
export async function enqueue(tx: Transaction, ids: readonly BookmarkId[]): Promise<BookmarkId[]> {
  await tx.run(
    "DELETE FROM article_downloads WHERE NOT EXISTS (SELECT 1 FROM article_downloads WHERE state = 'queued')",
  );
  const queued = await tx.all<{ id: BookmarkId }>(
    `INSERT OR REPLACE INTO article_downloads (bookmark_id, bulk)
     SELECT bookmarks.id, ?2 FROM json_each(?1) JOIN bookmarks ON bookmarks.id = value
     WHERE (url LIKE 'http://%' OR url LIKE 'https://%')
       AND NOT EXISTS (SELECT 1 FROM articles WHERE bookmark_id = value AND kept AND source = 'page')
     RETURNING bookmark_id AS id`,
    [JSON.stringify(ids), Number(ids.length > 1)],
  );
  // What is already here is safe from eviction at once, however long the queue waits.
  await tx.run(`UPDATE articles SET kept = 1 WHERE bookmark_id ${IN_LIST}`, [JSON.stringify(ids)]);
  tx.touch('articles');
  return idsOf(queued);
}

/** Single pages come before bulk ones. */
export function nextInQueue(db: Reader, limit: number): Promise<{ id: BookmarkId; bulk: number }[]> {
  return db.all("SELECT bookmark_id AS id, bulk FROM article_downloads WHERE state = 'queued' ORDER BY bulk LIMIT ?", [
    limit,
  ]);
}

/** A page that cannot be fetched still counts as saved when an earlier copy is there to keep. */
export async function finish(tx: Transaction, id: BookmarkId, problem: CopyProblem | null): Promise<void> {
  await tx.run(
    'UPDATE articles SET kept = 1 WHERE bookmark_id = (SELECT bookmark_id FROM article_downloads WHERE bookmark_id = ?)',
    [id],
  );
  await tx.run(
    `UPDATE article_downloads SET problem = coalesce(?2, 'notStored'),
       state = iif(EXISTS (SELECT 1 FROM articles WHERE bookmark_id = ?1), 'saved', 'failed')
     WHERE bookmark_id = ?1`,
    [id, problem],
  );
  await tx.run('DELETE FROM article_downloads WHERE bookmark_id = ?1 AND ?1 NOT IN (SELECT id FROM bookmarks)', [id]);
  tx.touch('articles');
}

export async function readOutcome(db: Reader, id: BookmarkId): Promise<'queued' | 'saved' | CopyProblem | null> {
  const [row] = await db.all<{ outcome: 'queued' | 'saved' | CopyProblem }>(
    "SELECT iif(state = 'failed', problem, state) AS outcome FROM article_downloads WHERE bookmark_id = ?",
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
