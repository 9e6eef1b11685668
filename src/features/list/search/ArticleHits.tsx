import { useLingui } from '@lingui/react/macro';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArticleHit, BookmarkQuery } from '@/core';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { Button, GUTTER, SectionLabel } from '@/ui';
import { BookmarkCell } from '../card/BookmarkCell';
import { CardContext } from '../card/CardContext';

const FIRST_HITS = 10;
const FURTHER_HITS = 20;

interface Hits {
  search: string;
  hits: ArticleHit[];
  searching: boolean;
  showMore: (() => void) | undefined;
}

/** Give it the query only once all ordinary matches have been read, as these come below them. */
export function useArticleHits(query: BookmarkQuery | null): Hits {
  const [raised, setRaised] = useState({ query, limit: FIRST_HITS });
  const limit = raised.query === query ? raised.limit : FIRST_HITS;
  const search = query?.search ?? '';
  const { data, isPending } = useLibraryQuery(
    ['articles', 'bookmarks'],
    ['article hits', query, limit],
    ({ articles }) => articles.search(query ?? {}, limit),
    { enabled: search !== '', keepPrevious: limit > FIRST_HITS },
  );
  return {
    search,
    hits: data?.hits ?? [],
    searching: search !== '' && isPending,
    showMore: data?.more ? () => setRaised({ query, limit: limit + FURTHER_HITS }) : undefined,
  };
}

export function ArticleHits({ search, hits, showMore }: Hits): ReactNode {
  const { t } = useLingui();
  // "Select all" takes the ordinary matches only.
  const allPicked = use(CardContext)?.picks?.all;
  if (hits.length === 0 || allPicked) return null;
  return (
    <>
      <View style={styles.label}>
        <SectionLabel>{t`In article text`}</SectionLabel>
      </View>
      {hits.map(({ bookmark, excerpt }) => (
        <BookmarkCell key={bookmark.id} bookmark={bookmark} search={search} articleExcerpt={excerpt} />
      ))}
      {showMore && <Button mode="text" label={t`Show more`} onPress={showMore} style={styles.more} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  more: { alignSelf: 'center' },
});
