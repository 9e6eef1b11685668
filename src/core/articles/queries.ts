import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readPositions } from '@/core/reading';
import type { CopyDetails, ReaderView } from './api';
import { isSamePage } from './links';

interface DetailsRow extends Required<Omit<CopyDetails, 'copy'>> {
  id: BookmarkId;
  /** Null without a copy. */
  copiedUrl: string | null;
  url: string;
  kept: number;
  queued: number;
}

/** One statement, since every page of every list asks. */
export async function readDetails(db: Reader, ids: readonly BookmarkId[]): Promise<Record<BookmarkId, CopyDetails>> {
  const rows = await db.all<DetailsRow>(
    `SELECT b.id, b.url, a.url AS copiedUrl, a.minutes, a.bytes, coalesce(p.position, 0) AS position,
       a.kept OR s.by_rule AS kept, d.state = 'queued' AS queued
     FROM json_each(?) listed CROSS JOIN bookmarks b ON b.id = listed.value
     LEFT JOIN articles a ON a.bookmark_id = b.id
     LEFT JOIN article_downloads d ON d.bookmark_id = b.id
     LEFT JOIN standing_copies s ON s.bookmark_id = b.id
     LEFT JOIN reading_positions p ON p.bookmark_id = b.id
     WHERE copiedUrl IS NOT NULL OR queued`,
    [JSON.stringify(ids)],
  );
  const details: Record<BookmarkId, CopyDetails> = {};
  for (const { id, url, copiedUrl, kept, queued, ...rest } of rows) {
    if (copiedUrl !== null && isSamePage(copiedUrl, url)) details[id] = { ...rest, copy: kept ? 'kept' : 'cached' };
    else if (queued) details[id] = { copy: 'queued' };
  }
  return details;
}

export async function readLastView(db: Reader, id: BookmarkId): Promise<ReaderView> {
  const [copy] = await db.all<{ view: ReaderView | null }>(
    'SELECT last_view AS view FROM articles WHERE bookmark_id = ?',
    [id],
  );
  return copy?.view ?? ((await readPositions(db, [id])).has(id) ? 'article' : 'page');
}
