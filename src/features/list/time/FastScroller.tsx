import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useStore, type StoreApi } from 'zustand';
import type { BookmarkQuery, Month } from '@/core';
import { FLOATING_SHADOW, GUTTER, Icon, makeStyles, RADIUS, Text, TOUCH_TARGET } from '@/ui';
import { ADD_BUTTON_SPACE } from '../AddButton';
import type { Pager } from '../paging/pager';
import type { Row } from '../paging/usePager';
import { Pan } from '../Pan';
import { monthText, sortedDate } from './dates';
import { monthAt, placeOf, totalOf, useMonths } from './timeline';

/** A shorter list is crossed in a few flings. */
const FROM_BOOKMARKS = 100;
const STAYS_MS = 1800;
/** The list follows the handle when that has rested this long. */
const FOLLOW_MS = 140;

interface Props {
  query: BookmarkQuery;
  pager: Pager<Row>;
  /** The index of the first row on screen. */
  firstSeen: StoreApi<number>;
}

/** A handle that shows while the list moves, and drags it from month to month. "Jump to month" does the same without a drag. */
export function FastScroller({ query, pager, firstSeen }: Props): ReactNode {
  const styles = useStyles();
  const [awake, setAwake] = useState(false);
  const [track, setTrack] = useState(0);
  const [drag, setDrag] = useState<{ from: number; top: number } | null>(null);
  const shownMonth = useRef<Month>(null);
  const months = useMonths(query, awake);
  const sleep = useDebouncedCallback(() => setAwake(false), STAYS_MS);
  const follow = useDebouncedCallback((month: Month) => {
    if (month !== shownMonth.current) void pager.jumpTo(month.after);
    shownMonth.current = month;
  }, FOLLOW_MS);

  useEffect(
    () =>
      firstSeen.subscribe(() => {
        if (!sleep.isPending()) setAwake(true);
        sleep();
      }),
    [firstSeen, sleep],
  );
  const resting = useStore(firstSeen, (index) => {
    const { ids, rows } = pager.results.getState();
    const row = rows.get(ids[index]!);
    if (!months || !row) return 0;
    return Math.round(track * placeOf(months, sortedDate(row.bookmark, query.sort)!, query.sort === 'oldest'));
  });

  function move(distance: number): void {
    const from = drag?.from ?? resting;
    const top = Math.max(0, Math.min(track, from + distance));
    setDrag({ from, top });
    follow(monthAt(months!, top / track));
  }

  function release(): void {
    follow.flush();
    setDrag(null);
    setAwake(true);
    sleep();
  }

  const shown = (awake || drag) && months && months.length > 1 && track > 0 && totalOf(months) >= FROM_BOOKMARKS;
  return (
    <View
      aria-hidden
      style={styles.track}
      onLayout={({ nativeEvent }) => setTrack(nativeEvent.layout.height - TOUCH_TARGET)}
    >
      {shown && (
        <View style={[styles.slider, { top: drag?.top ?? resting }]}>
          {drag && (
            <Text variant="title" tone="onInverse" style={styles.month} testID="scroller-month">
              {monthText(monthAt(months, drag.top / track))}
            </Text>
          )}
          <Pan axis="y" onStart={() => (shownMonth.current = null)} onMove={move} onEnd={release} style={styles.target}>
            <View style={styles.handle} testID="fast-scroller">
              <Icon name="unfold-more-horizontal" size={20} tone="onPrimary" />
            </View>
          </Pan>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { position: 'absolute', top: 4, bottom: ADD_BUTTON_SPACE + 4, start: 0, end: 0, pointerEvents: 'box-none' },
  slider: {
    position: 'absolute',
    start: GUTTER,
    end: 0,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    gap: 24,
    pointerEvents: 'box-none',
  },
  month: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverse,
    boxShadow: FLOATING_SHADOW,
  },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'flex-end' },
  handle: {
    width: 28,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopStartRadius: RADIUS.sheet,
    borderBottomStartRadius: RADIUS.sheet,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
}));
