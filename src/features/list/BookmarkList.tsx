import { memo, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { BookmarkId, BookmarkQuery } from '@/core';
import { ReadFailed } from '@/features/common/ReadFailed';
import { useTabPressedAgain } from '@/features/common/tabs';
import { useWorkspace } from '@/features/account/workspace';
import { GUTTER, useColors, VirtualList } from '@/ui';
import { ADD_BUTTON_SPACE } from './AddButton';
import { PagedCell } from './paging/PagedCell';
import type { Pager } from './paging/pager';
import type { Row } from './paging/usePager';
import { useViewport } from './paging/useViewport';
import { FurtherHits } from './search/FurtherHits';
import { useFurtherHits } from './search/useFurtherHits';
import { isByDate } from './time/dates';
import { FastScroller } from './time/FastScroller';
import { useJustSaved } from './useJustSaved';

/** New results wait for what is drawn ahead of them, while a fling soon uses it up. */
const DRAW_AHEAD_DP = { atTop: 250, scrolled: 500 };
/** A screenful. The default of two cards at a time lays the list out five times before it shows. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };
/** A jump leaves many more behind, and each is measured whenever a row comes into view. */
const SPARE_CELLS = 6;
const HOLDS_ITS_PLACE = { disabled: false };

export interface BookmarkListProps {
  pager: Pager<Row>;
  /** Scrolls with the cards, above the first. */
  leading?: ReactElement;
  /** What to say when the query has no results. */
  empty(query: BookmarkQuery): ReactNode;
  /** The tab was pressed with the list already at its top. */
  onSeek?(): void;
}

export const BookmarkList = memo(function BookmarkList({
  pager,
  leading,
  empty,
  onSeek,
}: BookmarkListProps): ReactNode {
  const { sync } = useWorkspace();
  const colors = useColors();
  const { query, ids, complete, failed } = useStore(
    pager.results,
    useShallow(({ query, ids, complete, failed }) => ({ query, ids, complete, failed })),
  );
  const { list, key, startIndex, firstSeen, rowKey, report, toTop } = useViewport(pager);
  const drawAhead = useStore(firstSeen, (index) => DRAW_AHEAD_DP[index > startIndex ? 'scrolled' : 'atTop']);
  useTabPressedAgain(() => toTop() || onSeek?.());
  const justSaved = useJustSaved(query, toTop);
  const above = (
    <>
      {justSaved}
      {leading}
    </>
  );
  const further = useFurtherHits(complete ? query : null);
  const [refreshing, setRefreshing] = useState(false);
  const renderItem = useCallback(
    ({ item, index }: { item: BookmarkId; index: number }) => <PagedCell pager={pager} id={item} index={index} />,
    [pager],
  );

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

  if (failed || (query && ids.length === 0 && !further.any)) {
    return (
      <ScrollView {...shared} contentContainerStyle={styles.empty}>
        {above}
        {failed ? <ReadFailed onRetry={pager.refresh} /> : query && !further.searching && empty(query)}
      </ScrollView>
    );
  }
  return (
    <>
      <VirtualList
        {...shared}
        key={key}
        ref={list}
        testID="bookmark-list"
        data={ids}
        initialScrollIndex={startIndex || undefined}
        drawDistance={drawAhead}
        overrideProps={FIRST_DRAW}
        maxItemsInRecyclePool={SPARE_CELLS}
        maintainVisibleContentPosition={HOLDS_ITS_PLACE}
        keyExtractor={rowKey}
        renderItem={renderItem}
        onScroll={report}
        onCommitLayoutEffect={report}
        ListHeaderComponent={above}
        ListFooterComponent={<View style={styles.footer}>{further.any && <FurtherHits {...further} />}</View>}
      />
      {query && isByDate(query.sort) && <FastScroller query={query} pager={pager} firstSeen={firstSeen} />}
    </>
  );
});

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingBottom: ADD_BUTTON_SPACE },
  // Room for the add button, also when the search hints have lifted it.
  footer: { paddingBottom: ADD_BUTTON_SPACE + 48 + GUTTER },
});
