import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { idsOf, IN_LIST, readList } from '@/core/db/lists';
import { DAY, HOUR, MINUTE } from '@/core/support/time';
import type { CopyProblem, FailedDownload, PageSnapshot, QueueStatus } from '../api';
import { IS_WEB_LINK } from '../links';

// The table `standing_copies`: which copies are wanted, and how fetching each has gone.

/** The waits before each further try. What is not here would only fail the same way again. */
const RETRIES: Partial<Record<CopyProblem, number[]>> = {
  unreachable: [MINUTE, HOUR, DAY],
  sharingUnknown: [MINUTE, HOUR, DAY],
  errorPage: [DAY],
  notStored: [HOUR],
};
/** A try that is further off was planned by a clock that has since been set back. */
const LONGEST_WAIT = 2 * DAY;

/** More at once than this is an import or a whole folder, and waits for Wi-Fi. */
export const MAX_JUST_SAVED = 10;
/** Wide, since the server stamps a bookmark by its own clock. */
const JUST_SAVED_MS = HOUR;

const IS_OWN = "(b.owner = '' OR b.id IN (SELECT bookmark_id FROM chosen_links))";
const FETCHABLE = `json_each(?1) listed CROSS JOIN bookmarks b ON b.id = value WHERE ${IS_OWN} AND ${IS_WEB_LINK}`;
const LACKS_A_COPY = 'bookmark_id NOT IN (SELECT bookmark_id FROM articles)';

export interface Wanted {
  /** The whole of Read later, the newest first. */
  queue: BookmarkId[];
  newest: number;
  covered: BookmarkId[];
}

/** An old bookmark that was put in the queue just now is wanted like a new one. */
async function fromQueue(
  db: Reader,
  { queue, newest }: Wanted,
  now: number,
): Promise<Record<'ids' | 'urgent', BookmarkId[]>> {
  if (newest === 0) return { ids: [], urgent: [] };
  const list = JSON.stringify(queue);
  const first = await db.all<{ id: BookmarkId }>(`SELECT b.id FROM ${FETCHABLE} LIMIT ?2`, [list, newest]);
  const recent = await db.all<{ id: BookmarkId; modified: number }>(
    `SELECT b.id, modified FROM ${FETCHABLE} AND modified > ?2 ORDER BY modified DESC LIMIT ${MAX_JUST_SAVED + 1}`,
    [list, (now - JUST_SAVED_MS) / 1000],
  );
  // A bulk change gives all its bookmarks one time, which sets them apart from a link that is saved after it.
  const crowd = recent[MAX_JUST_SAVED]?.modified;
  const urgent = idsOf(recent.filter(({ modified }) => modified !== crowd));
  return { ids: [...idsOf(first), ...urgent], urgent };
}

/** Brings the table into line. A row that stays remembers its failures, unless its link was edited. */
export async function want(tx: Transaction, wanted: Wanted, now: number): Promise<void> {
  const { ids, urgent } = await fromQueue(tx, wanted, now);
  const lists = [ids, wanted.covered].map((list) => JSON.stringify(list));
  const [QUEUED, COVERED, URGENT] = [1, 2, 3].map((at) => `SELECT value FROM json_each(?${at})`);
  const gone = await tx.run(
    `DELETE FROM standing_copies WHERE bookmark_id NOT IN (${QUEUED} UNION ${COVERED})
       OR url <> (SELECT url FROM bookmarks WHERE id = bookmark_id)`,
    lists,
  );
  const come = await tx.run(
    `INSERT INTO standing_copies (bookmark_id, url, in_queue, by_rule, urgent, due)
     SELECT b.id, b.url, b.id IN (${QUEUED}), b.id IN (${COVERED}), b.id IN (${URGENT}), iif(${IS_OWN}, 0, NULL)
     FROM bookmarks b WHERE b.id IN (${QUEUED} UNION ${COVERED}) AND ${IS_WEB_LINK}
     ON CONFLICT DO UPDATE SET in_queue = excluded.in_queue, by_rule = excluded.by_rule, urgent = urgent OR excluded.urgent
     WHERE (in_queue, by_rule) <> (excluded.in_queue, excluded.by_rule) OR excluded.urgent > urgent`,
    [...lists, JSON.stringify(urgent)],
  );
  if (gone.changes + come.changes === 0) return;
  await tx.run(
    'DELETE FROM article_downloads WHERE NOT keeps AND bookmark_id NOT IN (SELECT bookmark_id FROM standing_copies WHERE by_rule)',
  );
  tx.touch('articles');
}

export interface Due {
  id: BookmarkId;
  url: string;
  urgent: number;
  failures: number;
  problem: CopyProblem | null;
  hasPage: number;
}

/** Links that were just saved, then the queue, the newest first. */
export const readDue = (db: Reader, now: number, limit: number): Promise<Due[]> =>
  db.all(
    `SELECT bookmark_id AS id, s.url, urgent, failures, problem, page_url NOTNULL AS hasPage
     FROM standing_copies s CROSS JOIN bookmarks b ON b.id = bookmark_id
     WHERE due <= ? OR due > ? ORDER BY hasPage DESC, urgent DESC, in_queue DESC, added DESC LIMIT ?`,
    [now, now + LONGEST_WAIT, limit],
  );

export async function holdPage(tx: Transaction, { id, url }: Due, page: PageSnapshot): Promise<void> {
  await tx.run(
    'UPDATE standing_copies SET page_url = ?, page_html = ? WHERE (bookmark_id, url) = (?, ?) AND due NOTNULL',
    [page.url, page.html, id, url],
  );
}

export async function heldPage(db: Reader, id: BookmarkId): Promise<PageSnapshot | undefined> {
  const [page] = await db.all<PageSnapshot>(
    'SELECT page_url AS url, page_html AS html FROM standing_copies WHERE bookmark_id = ? AND page_url NOTNULL',
    [id],
  );
  return page && { ...page, unrendered: true };
}

/** Losing the network costs no try. A copy that it cut short of its pictures is marked to be fetched again. */
export async function interrupt(tx: Transaction, { id }: Due): Promise<void> {
  await tx.run(
    `UPDATE standing_copies SET page_url = NULL, page_html = NULL, problem = iif(${LACKS_A_COPY}, problem, 'unreachable')
     WHERE bookmark_id = ?`,
    [id],
  );
}

export const nextRetry = async (db: Reader, now: number): Promise<number | undefined> =>
  (await readList<number>(db, 'due', '(SELECT due FROM standing_copies WHERE due > ? ORDER BY due LIMIT 1)', [now]))[0];

export async function settle(tx: Transaction, tried: Due, problem: CopyProblem | null, now: number): Promise<void> {
  const wait = problem ? RETRIES[problem]?.[tried.failures] : undefined;
  await tx.run(
    `UPDATE standing_copies SET (due, problem, failures, page_url, page_html) = (?, ?, ?, NULL, NULL)
     WHERE (bookmark_id, url) = (?, ?)`,
    [wait === undefined ? null : now + wait, problem, problem ? tried.failures + 1 : 0, tried.id, tried.url],
  );
}

/** These are fetched where their progress shows. */
export async function leaveToDownloads(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  await tx.run(`UPDATE standing_copies SET due = NULL WHERE bookmark_id ${IN_LIST}`, [JSON.stringify(ids)]);
}

export async function askAgainForQueue(tx: Transaction): Promise<void> {
  await tx.run(`INSERT OR REPLACE INTO chosen_links SELECT bookmark_id, url FROM standing_copies
     WHERE in_queue AND problem IN ('sharedFolder', 'sharingUnknown')`);
  await tx.run(`UPDATE standing_copies SET due = 0, urgent = 1, problem = NULL WHERE in_queue AND ${LACKS_A_COPY}`);
}

export async function countMissing(db: Reader): Promise<Omit<QueueStatus, 'waitingFor'>> {
  const [counts] = await db.all<Omit<QueueStatus, 'waitingFor'>>(
    `SELECT count(*) AS missing, total(due = 0) AS coming, total(problem NOTNULL) AS failed
     FROM standing_copies WHERE in_queue AND ${LACKS_A_COPY}`,
  );
  return counts ?? { missing: 0, coming: 0, failed: 0 };
}

export const readQueueFailures = (db: Reader, limit: number): Promise<FailedDownload[]> =>
  db.all(
    `SELECT bookmark_id AS bookmarkId, iif(title = '', b.url, title) AS title, problem
     FROM standing_copies CROSS JOIN bookmarks b ON b.id = bookmark_id
     WHERE in_queue AND problem NOTNULL AND ${LACKS_A_COPY} LIMIT ?`,
    [limit],
  );
