import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { readPositions } from '@/core/reading';
import type { Article, CopyState, StorageUse } from './api';
import { sanitise } from './sanitise';
import { articleSettings, roomLeft, SPACE_PER_TEXT_BYTE } from './settings';
import { directionOf, readingMinutes, textOf } from './text';

export interface Body {
  url: string;
  title: string;
  byline: string;
  language: string;
  html: string;
}

/** Data URLs by the picture's address. */
export type Pictures = Map<string, string>;

/** A deleted bookmark's copy is out of sight at once, and on disk only while the delete can be undone. */
const OF_LIVE_BOOKMARKS = 'articles JOIN bookmarks ON bookmarks.id = articles.bookmark_id';

export async function readCopy(db: Reader, id: BookmarkId): Promise<(Body & { pictures: Pictures }) | null> {
  const [body] = await db.all<Body>(
    `SELECT body.url, body.title, byline, language, html
     FROM ${OF_LIVE_BOOKMARKS} JOIN article_bodies body USING (bookmark_id) WHERE bookmark_id = ?`,
    [id],
  );
  if (!body) return null;
  const pictures = await db.all<{ url: string; data_url: string }>(
    'SELECT url, data_url FROM article_pictures WHERE bookmark_id = ?',
    [id],
  );
  return { ...body, pictures: new Map(pictures.map((picture) => [picture.url, picture.data_url])) };
}

export async function readArticle(db: Reader, id: BookmarkId): Promise<Article | null> {
  const copy = await readCopy(db, id);
  if (!copy) return null;
  const { url, html, pictures, ...details } = copy;
  const text = textOf(html);
  return {
    ...details,
    position: (await readPositions(db, [id])).get(id) ?? 0,
    html: sanitise(html, url, (picture) => pictures.get(picture)),
    direction: directionOf(text),
    minutes: readingMinutes(text),
  };
}

export async function writeBody(tx: Transaction, id: BookmarkId, body: Body): Promise<void> {
  const { url, title, byline, language, html } = body;
  const values = [id, url, title, byline, language, html];
  await tx.run('INSERT OR REPLACE INTO article_bodies VALUES (?, ?, ?, ?, ?, ?)', values);
  await tx.run(
    `INSERT INTO articles (bookmark_id, source, bytes) VALUES (?, 'page', 0)
     ON CONFLICT DO UPDATE SET source = 'page', indexed = 0`,
    [id],
  );
  await measure(tx, id);
}

/** A copy can be removed or replaced while its pictures are on their way. */
export async function hasBody(db: Reader, id: BookmarkId, html: string): Promise<boolean> {
  return (await db.all('SELECT 1 FROM article_bodies WHERE bookmark_id = ? AND html = ?', [id, html])).length > 0;
}

export async function writePictures(tx: Transaction, id: BookmarkId, pictures: Pictures): Promise<void> {
  await tx.run('DELETE FROM article_pictures WHERE bookmark_id = ?', [id]);
  for (const picture of pictures) await tx.run('INSERT INTO article_pictures VALUES (?, ?, ?)', [id, ...picture]);
  await measure(tx, id);
}

async function measure(tx: Transaction, id: BookmarkId): Promise<void> {
  await tx.run(
    `UPDATE articles SET bytes =
       (SELECT round(octet_length(html) * ${SPACE_PER_TEXT_BYTE}) FROM article_bodies WHERE bookmark_id = ?1) +
       (SELECT total(octet_length(data_url)) FROM article_pictures WHERE bookmark_id = ?1)
     WHERE bookmark_id = ?1`,
    [id],
  );
  tx.touch('articles');
}

export async function markUsed(tx: Transaction, id: BookmarkId, now: number): Promise<void> {
  await tx.run('UPDATE articles SET used = ? WHERE bookmark_id = ?', [now, id]);
}

export async function readSize(db: Reader, id: BookmarkId): Promise<number | null> {
  const [row] = await db.all<{ bytes: number }>(`SELECT bytes FROM ${OF_LIVE_BOOKMARKS} WHERE bookmark_id = ?`, [id]);
  return row?.bytes ?? null;
}

/** Removes the copies that nobody asked for, least recently used first, until the limit holds. */
export async function evict(tx: Transaction): Promise<void> {
  const excess = -(await roomLeft(tx, 'all'));
  if (excess <= 0) return;
  await tx.run(
    `DELETE FROM articles WHERE bookmark_id IN (
       SELECT bookmark_id FROM (
         SELECT bookmark_id, sum(bytes) OVER (ORDER BY used, bookmark_id) - bytes AS freed_before
         FROM articles WHERE NOT kept
       ) WHERE freed_before < ?)`,
    [excess],
  );
  tx.touch('articles');
}

export async function readStates(db: Reader, ids: readonly BookmarkId[]): Promise<Record<BookmarkId, CopyState>> {
  const rows = await db.all<{ id: BookmarkId; state: CopyState }>(
    `SELECT value AS id, CASE kept WHEN 1 THEN 'kept' WHEN 0 THEN 'cached' ELSE 'queued' END AS state
     FROM json_each(?)
     LEFT JOIN articles ON articles.bookmark_id = value
     LEFT JOIN article_downloads download ON download.bookmark_id = value
     WHERE kept IS NOT NULL OR download.state = 'queued'`,
    [JSON.stringify(ids)],
  );
  return Object.fromEntries(rows.map((row) => [row.id, row.state]));
}

export async function readStorageUse(db: Reader): Promise<StorageUse> {
  const [totals] = await db.all<Pick<StorageUse, 'bytes' | 'copies' | 'kept'>>(
    `SELECT total(bytes) AS bytes, count(*) AS copies, total(kept) AS kept FROM ${OF_LIVE_BOOKMARKS}`,
  );
  return { bytes: 0, copies: 0, kept: 0, ...totals, ...(await articleSettings.get(db)) };
}
