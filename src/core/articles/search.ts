import type { BookmarkId, BookmarkQuery } from '@/core/bookmark/model';
import { fewCandidates, rowCondition } from '@/core/library/search/rowCondition';
import { parseSearch, type SearchTerm } from '@/core/library/searchQuery';
import type { Reader } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import type { ArticleHit } from './api';
import type { Context } from './context';
import { excerptOf } from './excerpt';
import { spaceOutLetters } from './text';

const HAS_LETTERS = /[\p{L}\p{N}]/u;
/** A shorter beginning is that of so many words that merging their entries would hold up typing. */
const LONG_ENOUGH_FOR_A_PREFIX = /[\p{L}\p{N}\p{M}]{4}$/u;
/** The index knows no punctuation, so "c++" has candidates that turn out not to hold it. */
const CANDIDATES_PER_HIT = 3;

export async function searchArticles(
  { db, library }: Context,
  query: BookmarkQuery,
  limit: number,
): Promise<{ hits: ArticleHit[]; more: boolean }> {
  const words = parseSearch(query.search ?? '').words.filter((word) => HAS_LETTERS.test(word));
  const [longest] = [...words].sort((a, b) => b.length - a.length);
  if (longest === undefined) return { hits: [], more: false };

  const excerpts = new Map<BookmarkId, string>();
  const more = await db.read(async (reader) => {
    const most = limit * CANDIDATES_PER_HIT;
    const ids = await candidates(reader, query, words, most);
    for (const id of ids) {
      if (excerpts.size === limit) return true;
      const [body] = await reader.all<{ html: string }>('SELECT html FROM article_bodies WHERE bookmark_id = ?', [id]);
      const excerpt = body && excerptOf(body.html, longest);
      if (excerpt) excerpts.set(id, excerpt);
    }
    return ids.length === most;
  });
  const bookmarks = await library.bookmarks.getMany([...excerpts.keys()]);
  return { hits: bookmarks.map((bookmark) => ({ bookmark, excerpt: excerpts.get(bookmark.id) ?? '' })), more };
}

function phrase(word: string): string {
  const spaced = spaceOutLetters(word);
  return `"${spaced.replace(/["\0]/g, ' ')}"${LONG_ENOUGH_FOR_A_PREFIX.test(spaced) ? '*' : ''}`;
}

async function candidates(db: Reader, query: BookmarkQuery, words: string[], limit: number): Promise<BookmarkId[]> {
  const { terms } = parseSearch(query.search ?? '');
  const isWord = (term: SearchTerm): boolean => term.kind === 'text' && !term.negated;
  const narrowing = terms.filter((term) => !isWord(term));
  const narrowed = await rowCondition(db, narrowing, query.filter);
  const few = await fewCandidates(db, narrowing, query.filter);
  const ordinary = await rowCondition(db, terms.filter(isWord));
  const unwanted = terms.filter((term) => term.kind === 'text' && term.negated && HAS_LETTERS.test(term.value));
  const match = [`(${words.map(phrase).join(' ')})`, ...unwanted.map((term) => phrase(term.value))].join(' NOT ');

  // In the index's own order, so that it can stop at the limit.
  const rows = await db.all<{ id: BookmarkId }>(
    `SELECT b.id FROM article_words CROSS JOIN bookmarks b ON b.id = article_words.rowid
     WHERE article_words MATCH ? AND (? OR +article_words.rowid IN (SELECT value FROM json_each(?)))
       AND ${narrowed.sql} AND NOT ${ordinary.sql}
     ORDER BY article_words.rowid LIMIT ?`,
    [match, Number(!few), JSON.stringify(few ?? []), ...narrowed.params, ...ordinary.params, limit],
  );
  return idsOf(rows);
}
