import type { BookmarkId } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { getsPastWall, hasText, mayReplace } from './quality';
import { roomLeft, SPACE_PER_TEXT_BYTE } from './settings';
import type { Subject } from './walls';

export interface ArchivedPage {
  bookmarkId: BookmarkId;
  html: string;
}

const MAX_ARCHIVE_CHARACTERS = 5e6;
const FINGERPRINT_SAMPLES = 200;
/** Past this length, an archive is taken to have text without looking. */
const SHORT_ARCHIVE_CHARACTERS = 1000;

/**
 * Stores what the server archived, after the bookmarks' rows in `server_bookmarks`.
 * It runs inside a pull, so it parses no new copy: copies are indexed later, and sanitised when shown.
 */
export async function storeArchivedPages(tx: Transaction, pages: readonly ArchivedPage[]): Promise<void> {
  if (pages.length === 0) return;
  const known = await tx.all<{ fingerprint: number | null; source: string | null }>(
    `SELECT fingerprint, source FROM json_each(?)
     LEFT JOIN seen_archives ON seen_archives.bookmark_id = value
     LEFT JOIN articles ON articles.bookmark_id = value ORDER BY key`,
    [JSON.stringify(pages.map((page) => page.bookmarkId))],
  );
  const seen: [BookmarkId, number][] = [];
  const sizes: [BookmarkId, number][] = [];
  let room: number | undefined;

  for (const [index, page] of pages.entries()) {
    const fingerprint = fingerprintOf(page.html);
    if (known[index]?.fingerprint === fingerprint) continue;
    room ??= await roomLeft(tx, 'all');
    // Left unseen, so that a later pull stores it if there is room by then.
    if (page.html.length * SPACE_PER_TEXT_BYTE > room) continue;
    seen.push([page.bookmarkId, fingerprint]);
    const source = known[index]?.source ?? null;
    if (!(await isWanted(tx, page, source))) continue;
    if (source === 'page') await tx.run('DELETE FROM article_pictures WHERE bookmark_id = ?', [page.bookmarkId]);
    const bytes = await storeBody(tx, page);
    sizes.push([page.bookmarkId, bytes]);
    room -= bytes;
  }

  if (seen.length === 0) return;
  await tx.run('INSERT OR REPLACE INTO seen_archives SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(seen),
  ]);
  await tx.run(
    `INSERT INTO articles (bookmark_id, source, bytes)
     SELECT value ->> 0, 'server', value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET source = 'server', bytes = excluded.bytes, indexed = 0`,
    [JSON.stringify(sizes)],
  );
  if (sizes.length > 0) tx.touch('articles');
}

async function isWanted(tx: Transaction, { bookmarkId, html }: ArchivedPage, source: string | null): Promise<boolean> {
  if (html.length > MAX_ARCHIVE_CHARACTERS) return false;
  if (html.length < SHORT_ARCHIVE_CHARACTERS && !hasText(html)) return false;
  if (source === null) return true;
  const [old] = await tx.all<Subject & { html: string }>(
    `SELECT body.html, body.url, coalesce(bookmarks.title, '') AS title
     FROM article_bodies body LEFT JOIN bookmarks ON bookmarks.id = bookmark_id WHERE bookmark_id = ?`,
    [bookmarkId],
  );
  // A copy of the page itself has pictures, so it gives way only if it is no article.
  return !old || (source === 'page' ? getsPastWall : mayReplace)(old.html, html, old);
}

async function storeBody(tx: Transaction, { bookmarkId, html }: ArchivedPage): Promise<number> {
  const [row] = await tx.all<{ bytes: number }>(
    `INSERT OR REPLACE INTO article_bodies (bookmark_id, url, html)
     VALUES (?1, coalesce((SELECT url FROM server_bookmarks WHERE id = ?1), ''), ?2)
     RETURNING round(octet_length(html) * ${SPACE_PER_TEXT_BYTE}) AS bytes`,
    [bookmarkId, html],
  );
  return row?.bytes ?? 0;
}

/** The server writes an archive once, so its length and a sample tell a new one at a fraction of a hash's cost. */
function fingerprintOf(html: string): number {
  const step = Math.ceil(html.length / FINGERPRINT_SAMPLES);
  let fingerprint = html.length;
  for (let at = 0; at < html.length; at += step) fingerprint = (Math.imul(fingerprint, 31) + html.charCodeAt(at)) | 0;
  return fingerprint;
}
