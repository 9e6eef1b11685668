import type { BookmarkId } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { collapseSpaces } from '@/core/text/text';
import { roomLeft, SPACE_PER_TEXT_BYTE } from './space';
import { textOf } from './text';

export interface ArchivedPage {
  bookmarkId: BookmarkId;
  /** The bookmark's link on the server. */
  url: string;
  html: string;
}

const MAX_ARCHIVE_CHARACTERS = 5e6;
const FINGERPRINT_SAMPLES = 200;
/** Past this length, an archive is taken to have text without looking. */
const SHORT_ARCHIVE_CHARACTERS = 1000;

/** Stores what the server archived. It runs inside a pull, so it parses nothing: see `preparing.ts`. */
export async function storeArchivedPages(tx: Transaction, pages: readonly ArchivedPage[]): Promise<void> {
  if (pages.length === 0) return;
  const known = await tx.all<{ fingerprint: number | null; source: string | null }>(
    `SELECT fingerprint, source FROM json_each(?)
     LEFT JOIN seen_archives ON seen_archives.bookmark_id = value
     LEFT JOIN articles ON articles.bookmark_id = value ORDER BY key`,
    [JSON.stringify(pages.map((page) => page.bookmarkId))],
  );
  const seen: [BookmarkId, number][] = [];
  const added: [BookmarkId, string, number][] = [];
  let room: number | undefined;

  for (const [index, { bookmarkId, url, html }] of pages.entries()) {
    const fingerprint = fingerprintOf(html);
    if (known[index]?.fingerprint === fingerprint) continue;
    room ??= await roomLeft(tx, 'all');
    // Left unseen, so that a later pull stores it if there is room by then.
    if (html.length * SPACE_PER_TEXT_BYTE > room) continue;
    seen.push([bookmarkId, fingerprint]);
    if (!isUsable(html)) continue;
    tx.touch('articles');
    if (known[index]?.source) {
      await tx.run('INSERT OR REPLACE INTO rival_archives VALUES (?, ?, ?)', [bookmarkId, url, html]);
    } else {
      const bytes = await storeBody(tx, bookmarkId, html);
      added.push([bookmarkId, url, bytes]);
      room -= bytes;
    }
  }

  if (seen.length === 0) return;
  await tx.run('INSERT OR REPLACE INTO seen_archives SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(seen),
  ]);
  await tx.run(
    `INSERT OR IGNORE INTO articles (bookmark_id, source, url, bytes)
     SELECT value ->> 0, 'server', value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(added)],
  );
}

const isUsable = (html: string): boolean =>
  html.length < SHORT_ARCHIVE_CHARACTERS ? collapseSpaces(textOf(html)) !== '' : html.length <= MAX_ARCHIVE_CHARACTERS;

async function storeBody(tx: Transaction, id: BookmarkId, html: string): Promise<number> {
  const [row] = await tx.all<{ bytes: number }>(
    `INSERT OR REPLACE INTO article_bodies (bookmark_id, html) VALUES (?, ?)
     RETURNING round(octet_length(html) * ${SPACE_PER_TEXT_BYTE}) AS bytes`,
    [id, html],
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
