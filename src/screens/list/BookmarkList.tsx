import { memo, useCallback, useState, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { BookmarkId } from '../../core';
import { ReadFailed } from '../../parts/ReadFailed';
import { useWorkspace } from '../../state/workspace';
import { GUTTER, useColors, VirtualList } from '../../ui';
import { ADD_BUTTON_SPACE } from './AddButton';
import { BookmarkCell, PlaceholderCard } from './card/BookmarkCell';
import { NothingToShow } from './NothingToShow';
import type { Pager } from './paging/pager';
import type { Row } from './paging/usePager';
import { useViewport } from './paging/useViewport';
import { ArticleHits, useArticleHits } from './search/ArticleHits';

/** The list's default on a phone. In a browser it is double, which makes new results one long task. */
const DRAW_AHEAD_DP = 250;

interface Props {
  pager: Pager<Row>;
  onClearSearch(): void;
}

export const BookmarkList = memo(function BookmarkList({ pager, onClearSearch }: Props): ReactNode {
  const { sync } = useWorkspace();
  const colors = useColors();
  const { query, ids, complete, failed } = useStore(pager.results);
  const { list, key, report } = useViewport(pager);
  const inArticles = useArticleHits(complete ? query : null);
  const [refreshing, setRefreshing] = useState(false);
  const renderItem = useCallback(({ item }: { item: BookmarkId }) => <PagedCell pager={pager} id={item} />, [pager]);

  const shared = {
    keyboardShouldPersistTaps: 'handled',
    // A browser counts any scrolling as a drag, also that caused by new results.
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
    refreshControl: (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={() => {
          setRefreshing(true);
          void sync.syncNow().then(() => setRefreshing(false));
        }}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.surface}
      />
    ),
  } as const;

  if (failed || (query && ids.length === 0 && !inArticles.hits.length)) {
    return (
      <ScrollView {...shared} contentContainerStyle={styles.empty}>
        {failed ? (
          <ReadFailed onRetry={pager.refresh} />
        ) : (
          !inArticles.searching && <NothingToShow query={query} onClearSearch={onClearSearch} />
        )}
      </ScrollView>
    );
  }
  return (
    <VirtualList
      {...shared}
      key={key}
      ref={list}
      testID="bookmark-list"
      data={ids}
      drawDistance={DRAW_AHEAD_DP}
      keyExtractor={String}
      renderItem={renderItem}
      onScroll={report}
      onCommitLayoutEffect={report}
      ListFooterComponent={
        <View style={styles.footer}>
          <ArticleHits {...inArticles} />
        </View>
      }
    />
  );
});

function PagedCell({ pager, id }: { pager: Pager<Row>; id: BookmarkId }): ReactNode {
  const row = useStore(pager.results, ({ rows }) => rows.get(id));
  const search = useStore(pager.results, ({ query }) => query?.search ?? '');
  return row ? <BookmarkCell bookmark={row.bookmark} copy={row.copy} search={search} /> : <PlaceholderCard />;
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingBottom: ADD_BUTTON_SPACE },
  // Room for the add button, also when the search hints have lifted it.
  footer: { paddingBottom: ADD_BUTTON_SPACE + 48 + GUTTER },
});
