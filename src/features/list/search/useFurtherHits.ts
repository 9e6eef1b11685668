import { useState } from 'react';
import type { BookmarkQuery, Topic, Workspace } from '@/core';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import type { BookmarkCardProps } from '../card/BookmarkCard';

/** They are all drawn at once, so few at first. */
const FIRST_HITS = 6;
const FURTHER_HITS = 20;

export type HitCard = Pick<BookmarkCardProps, 'bookmark' | 'search' | 'hit'>;

export interface Section {
  cards: HitCard[];
  searching: boolean;
  showMore: (() => void) | undefined;
}

export interface Hits {
  inArticles: Section;
  near: Section;
  any: boolean;
  searching: boolean;
}

/** What a search finds beyond its ordinary matches. Give it the query only once all of those have been read. */
export function useFurtherHits(query: BookmarkQuery | null): Hits {
  const inArticles = useSection('article hits', ['articles', 'bookmarks', 'folders'], query, inArticleText);
  const near = useSection('near matches', ['bookmarks', 'folders'], query, nearMatches);
  const listed = new Set(inArticles.cards.map(({ bookmark }) => bookmark.id));
  // They come last, so they wait for what would push them down.
  const cards = inArticles.searching ? [] : near.cards.filter(({ bookmark }) => !listed.has(bookmark.id));
  return {
    inArticles,
    near: { ...near, cards },
    any: listed.size + cards.length > 0,
    searching: inArticles.searching || near.searching,
  };
}

type Find = (
  workspace: Workspace,
  query: BookmarkQuery,
  limit: number,
  signal: AbortSignal,
) => Promise<{ cards: HitCard[]; more: boolean }>;

const inArticleText: Find = async ({ articles }, query, limit) => {
  const { hits, more } = await articles.search(query, limit);
  const search = query.search ?? '';
  return { cards: hits.map(({ bookmark, ...hit }) => ({ bookmark, search, hit: { kind: 'article', ...hit } })), more };
};

const nearMatches: Find = async ({ library }, query, limit, signal) => {
  const { matches, more } = await library.bookmarks.nearMatches(query, limit, signal);
  return { cards: matches.map((match) => ({ ...match, hit: { kind: 'near' } })), more };
};

function useSection(name: string, topics: Topic[], query: BookmarkQuery | null, find: Find): Section {
  const [raised, setRaised] = useState({ query, limit: FIRST_HITS });
  const limit = raised.query === query ? raised.limit : FIRST_HITS;
  const enabled = !!query?.search;
  const { data, isPending } = useLibraryQuery(
    topics,
    [name, query, limit],
    (workspace, signal) => find(workspace, query ?? {}, limit, signal),
    { enabled, keepPrevious: limit > FIRST_HITS },
  );
  return {
    cards: data?.cards ?? [],
    searching: enabled && isPending,
    showMore: data?.more ? () => setRaised({ query, limit: limit + FURTHER_HITS }) : undefined,
  };
}
