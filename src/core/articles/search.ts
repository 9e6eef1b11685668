import type { Bookmark, BookmarkId, BookmarkQuery } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { searchText } from '@/core/library/searchText';
import { readBookmarks } from '@/core/library/queries/bookmarkRows';
import { criteriaOf } from '@/core/library/search/criteria';
import { containing, matching, meets, statement, type IdSet } from '@/core/library/search/idSets';
import { parseSearch, type SearchTerm } from '@/core/library/searchQuery';
import { spaceOutLetters } from '@/core/text/words';
import type { ArticleHit } from './api';
import type { Context } from './context';
import { currentCopies } from './copies';
import { excerptOf } from './excerpt';

const HAS_LETTERS = /[\p{L}\p{N}]/u;
/** A shorter beginning is that of so many words that merging their entries would hold up typing. */
const LONG_ENOUGH_FOR_A_PREFIX = /[\p{L}\p{N}\p{M}]{4}$/u;
/** The index knows no punctuation, so "c++" has candidates that turn out not to hold it. */
const CANDIDATES_PER_HIT = 3;
/** A word that is in more articles than this tells little about any of them. */
const MAX_RANKED = 1000;

/** `#linux` names a tag, and only narrows the search. */
const isWord = ({ kind, negated, value }: SearchTerm): boolean =>
  kind === 'text' && !negated && HAS_LETTERS.test(value) && !value.startsWith('#');

/** Bookmarks that match only with their article's help: each word is in its text or in the bookmark. Best first. */
export async function searchArticles(
  { db }: Context,
  query: BookmarkQuery,
  limit: number,
): Promise<{ hits: ArticleHit[]; more: boolean }> {
  const { terms } = parseSearch(query.search ?? '');
  const words = terms.filter(isWord).map(({ value }) => value);
  if (words.length === 0) return { hits: [], more: false };

  const most = limit * CANDIDATES_PER_HIT;
  const found = await db.read(async (reader) => readBookmarks(reader, await candidates(reader, query, terms, most)));
  const hits: ArticleHit[] = [];
  for (const bookmark of found) {
    if (hits.length === limit) return { hits, more: true };
    // A job for each article, so that a newer search gets its turn.
    const hit = await db.read((reader) => hitIn(reader, bookmark, words));
    if (hit) hits.push(hit);
  }
  return { hits, more: found.length === most };
}

/** At the longest of the words that the bookmark itself lacks. */
async function hitIn(db: Reader, bookmark: Bookmark, words: string[]): Promise<ArticleHit | null> {
  const own = searchText(bookmark.url, bookmark.title, bookmark.description, bookmark.tags);
  const [match] = words.filter((word) => !own.includes(word)).sort((a, b) => b.length - a.length);
  const [body] = await db.all<{ html: string }>('SELECT html FROM article_bodies WHERE bookmark_id = ?', [bookmark.id]);
  if (!body || !match || (await currentCopies(db, [bookmark.id])).length === 0) return null;
  const excerpt = excerptOf(body.html, match);
  return excerpt ? { bookmark, excerpt, match } : null;
}

function phrase(word: string): string {
  const spaced = spaceOutLetters(word);
  return `"${spaced.replace(/["\0]/g, ' ')}"${LONG_ENOUGH_FOR_A_PREFIX.test(spaced) ? '*' : ''}`;
}

const inArticle =
  (word: string): IdSet =>
  (bind) =>
    `SELECT rowid AS id FROM article_words WHERE article_words MATCH ${bind(phrase(word))}`;

async function candidates(
  db: Reader,
  { filter }: BookmarkQuery,
  terms: SearchTerm[],
  limit: number,
): Promise<BookmarkId[]> {
  const words = terms.filter(isWord).map(({ value }) => value);
  const inBookmark = (texts: string[]): IdSet => matching({ required: containing(texts), excluded: [] });
  const { required, excluded } = await criteriaOf(
    db,
    terms.filter((term) => !isWord(term)),
    filter,
  );
  if (words.length > 1) {
    for (const word of words) required.push((bind) => `${inArticle(word)(bind)} UNION ${inBookmark([word])(bind)}`);
  }
  const unwanted = terms.filter(({ kind, negated, value }) => kind === 'text' && negated && HAS_LETTERS.test(value));
  excluded.push(inBookmark(words), ...unwanted.map(({ value }) => inArticle(value)));

  const select = statement(
    (bind) => `(SELECT id FROM (
      SELECT rowid AS id, bm25(article_words) AS score FROM article_words
      WHERE article_words MATCH ${bind(words.map(phrase).join(' OR '))}
        AND ${meets('article_words.rowid', { required, excluded }, bind)}
      LIMIT ${MAX_RANKED}
    ) WHERE id IN (SELECT id FROM bookmarks) ORDER BY score, id LIMIT ${bind(limit)})`,
  );
  return readList(db, 'id', ...select);
}
