import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { countRows, NO_LIMIT, readList } from '@/core/db/lists';
import { parseSearch } from '@/core/library/searchQuery';
import { siteOf } from '@/core/links/duplicateKey';
import type { SqlValue } from '@/core/ports';
import type { Highlight, HighlightedArticle, HighlightQuery } from './api';
import { noteOf, type HighlightEntry } from './entry';
import { BOOKMARK_WITH_LINK } from './highlightRows';

export function highlightOf(seen: HighlightEntry): Highlight {
  const { text, before, after, at } = seen.passage!;
  return { id: seen.id, text, before, after, at, note: noteOf(seen), seen };
}

/** A bookmark has the highlights that follow it, and those of its link. */
function matching({ search = '', bookmarkId }: HighlightQuery): { where: string; params: SqlValue[] } {
  const conditions = ['h.link IS NOT NULL'];
  const params: SqlValue[] = [];
  if (bookmarkId !== undefined) {
    conditions.push('(h.bookmark_id = ? OR h.link = (SELECT link FROM bookmarks WHERE id = ?))');
    params.push(bookmarkId, bookmarkId);
  }
  for (const word of parseSearch(search).words) {
    conditions.push('instr(search_text, ?)');
    params.push(word);
  }
  return { where: conditions.join(' AND '), params };
}

export async function countHighlights(db: Reader, query: HighlightQuery): Promise<number> {
  const { where, params } = matching(query);
  return countRows(db, `highlights h WHERE ${where}`, params);
}

type Row = [article: number, entry: HighlightEntry, url: string | null, title: string | null, isInTrash: number];

export async function listHighlights(
  db: Reader,
  query: HighlightQuery,
  limit = NO_LIMIT,
): Promise<HighlightedArticle[]> {
  const { where, params } = matching(query);
  // An article is its bookmark's id or, without one, its link made negative.
  const rows = await readList<Row>(
    db,
    `json_array(article, json(entry), b.url, coalesce(b.title, trash.content ->> 'title'), trash.id IS NOT NULL)`,
    `(SELECT article, highlight, max(created) OVER (PARTITION BY article) AS latest, at FROM (
        SELECT h.id AS highlight, created, at,
          coalesce(?, (SELECT id FROM bookmarks WHERE id = h.bookmark_id), ${BOOKMARK_WITH_LINK}, -h.link) AS article
        FROM highlights h WHERE ${where}
      ) ORDER BY latest DESC, article, at, highlight LIMIT ?) page
     CROSS JOIN highlights h ON h.id = highlight
     LEFT JOIN bookmarks b ON b.id = article LEFT JOIN trash ON trash.id = h.bookmark_id AND b.id IS NULL`,
    [query.bookmarkId ?? null, ...params, limit],
  );

  const articles = new Map<number, HighlightedArticle>();
  for (const [key, entry, savedUrl, title, isInTrash] of rows) {
    if (!articles.has(key)) {
      const bookmarkId: BookmarkId | null = savedUrl === null ? null : key;
      const url = savedUrl ?? entry.passage!.url;
      const site = siteOf(url);
      articles.set(key, { bookmarkId, isInTrash: isInTrash === 1, url, site, title: title || url, highlights: [] });
    }
    articles.get(key)!.highlights.push(highlightOf(entry));
  }
  return [...articles.values()];
}
