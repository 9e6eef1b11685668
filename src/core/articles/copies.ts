import type { BookmarkId } from '@/core/bookmark/model';
import type { Database, Reader, Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import type { ReaderView } from './api';
import type { Draft, Extracted, Prepared } from './jobs';
import { isSamePage } from './links';
import { SPACE_PER_TEXT_BYTE } from './space';

export type Heading = Pick<Extracted, 'title' | 'byline' | 'language'>;

/** All that is known of a copy without reading its text. */
export interface CopyRow extends Pick<Extracted, 'direction'> {
  id: BookmarkId;
  url: string;
  source: 'server' | 'page';
  state: 'raw' | 'ready' | 'givenUp';
  doubtful: number;
  minutes: number | null;
}

/** Data URLs by the picture's address. */
export type Pictures = Map<string, string>;

const COLUMNS = 'bookmark_id AS id, articles.url, source, state, doubtful, minutes, direction';

/** The copies that these bookmarks have. One in the trash has none, nor has one whose link was edited. */
export async function currentCopies(db: Reader, ids: readonly BookmarkId[]): Promise<CopyRow[]> {
  const rows = await db.all<CopyRow & { link: string }>(
    `SELECT ${COLUMNS}, b.url AS link FROM articles CROSS JOIN bookmarks b ON b.id = bookmark_id
     WHERE bookmark_id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return rows.filter((row) => isSamePage(row.url, row.link));
}

/** What is on disk, whether or not it is in sight. */
export async function storedCopy(
  db: Reader,
  id: BookmarkId,
): Promise<(CopyRow & Heading & { html: string }) | undefined> {
  const [copy] = await db.all<CopyRow & Heading & { html: string }>(
    `SELECT ${COLUMNS}, title, byline, language, html FROM articles JOIN article_bodies USING (bookmark_id)
     WHERE bookmark_id = ?`,
    [id],
  );
  return copy;
}

export const draftOf = (copy: CopyRow & { html: string }): Draft => ({
  html: copy.html,
  direction: copy.direction,
  doubtful: copy.doubtful === 1,
});

/** Work on a copy takes time, in which it can be removed or replaced. */
export async function hasBody(db: Reader, id: BookmarkId, html: string): Promise<boolean> {
  return (await db.all('SELECT 1 FROM article_bodies WHERE bookmark_id = ? AND html = ?', [id, html])).length > 0;
}

export type NewCopy = Pick<CopyRow, 'id' | 'url' | 'source'> & Heading & Prepared;

/** Stores a text and indexes it. The pictures that it still shows stay. */
export async function writeCopy(tx: Transaction, copy: NewCopy): Promise<void> {
  const { id, url, source, minutes, direction, doubtful, title, byline, language, html } = copy;
  await tx.run(
    `INSERT INTO articles (bookmark_id, bytes, state, url, source, minutes, direction, doubtful)
     VALUES (?1, 0, 'ready', ?2, ?3, ?4, ?5, ?6)
     ON CONFLICT DO UPDATE SET (state, url, source, minutes, direction, doubtful) =
       ('ready', ?2, ?3, ?4, ?5, ?6)`,
    [id, url, source, minutes, direction, Number(doubtful)],
  );
  await tx.run('INSERT OR REPLACE INTO article_bodies VALUES (?, ?, ?, ?, ?)', [id, title, byline, language, html]);
  await tx.run('INSERT OR REPLACE INTO article_words (rowid, words) VALUES (?, ?)', [id, copy.words]);
  await tx.run(`DELETE FROM article_pictures WHERE bookmark_id = ?2 AND url NOT ${IN_LIST}`, [
    JSON.stringify(copy.pictures),
    id,
  ]);
  await measure(tx, id);
}

export async function readPictures(db: Reader, id: BookmarkId): Promise<Pictures> {
  const rows = await db.all<{ url: string; data_url: string }>(
    'SELECT url, data_url FROM article_pictures WHERE bookmark_id = ?',
    [id],
  );
  return new Map(rows.map((row) => [row.url, row.data_url]));
}

export async function addPictures(tx: Transaction, id: BookmarkId, pictures: Pictures): Promise<void> {
  for (const picture of pictures) {
    await tx.run('INSERT OR REPLACE INTO article_pictures VALUES (?, ?, ?)', [id, ...picture]);
  }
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
}

export async function markUsed(tx: Transaction, id: BookmarkId, now: number): Promise<void> {
  await tx.run('UPDATE articles SET used = ? WHERE bookmark_id = ?', [now, id]);
}

export async function writeLastView(tx: Transaction, id: BookmarkId, view: ReaderView): Promise<void> {
  await tx.run('UPDATE articles SET last_view = ? WHERE bookmark_id = ?', [view, id]);
}

/** A transaction of which the screens and the background jobs hear. */
export const changeArticles = <T>(db: Database, job: (tx: Transaction) => Promise<T>): Promise<T> =>
  db.write((tx) => {
    tx.touch('articles');
    return job(tx);
  });
