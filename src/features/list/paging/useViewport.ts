import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { BookmarkId } from '@/core';
import type { Pager } from './pager';

interface Viewport {
  list: RefObject<FlashListRef<BookmarkId> | null>;
  /** Changes when the list has to start again. */
  key: string;
  /** The row that it starts on. */
  startIndex: number;
  firstSeen: StoreApi<number>;
  /** Differs between queries, so that the list follows no row from one's results into the next's. */
  rowKey(id: BookmarkId): string;
  report(): void;
  /** False if it was there already. */
  toTop(): boolean;
}

const AT_TOP_DP = 8;

/** Tells the pager what is on screen, and decides whether the list holds its place when its rows change. */
export function useViewport(pager: Pager<{ id: BookmarkId }>): Viewport {
  const list = useRef<FlashListRef<BookmarkId>>(null);
  const [key, setKey] = useState(0);
  const [firstSeen] = useState(() => createStore(() => 0));
  const jump = useStore(pager.results, (results) => results.jump);

  useEffect(
    () =>
      pager.results.subscribe((now, before) => {
        if (now.ids === before.ids || !list.current) return;
        const atTop = list.current.getAbsoluteLastScrollOffset() <= AT_TOP_DP;
        if (now.query !== before.query) {
          if (!atTop || !before.fromTop) setKey((last) => last + 1);
        } else if (atTop && before.fromTop && now.ids[0] !== before.ids[0]) {
          // The list follows its first visible row, which at the top would hide a new bookmark above it.
          // This call turns that off for a single update, at the price of not reusing cards in it.
          list.current.prepareForLayoutAnimationRender();
        }
      }),
    [pager],
  );

  const report = useCallback(() => {
    const visible = list.current?.computeVisibleIndices();
    if (!visible || visible.startIndex < 0) return;
    void pager.lookAt(visible.startIndex, visible.endIndex);
    firstSeen.setState(visible.startIndex, true);
  }, [firstSeen, pager]);

  const shown = useStore(pager.results, ({ query }) => query);
  const rowKey = useMemo(() => {
    const results = JSON.stringify(shown);
    return (id: BookmarkId) => `${id} ${results}`;
  }, [shown]);

  const toTop = useCallback(() => {
    if (!pager.results.getState().fromTop) {
      void pager.jumpTo();
      return true;
    }
    if ((list.current?.getAbsoluteLastScrollOffset() ?? 0) <= AT_TOP_DP) return false;
    list.current?.scrollToOffset({ offset: 0, animated: false });
    return true;
  }, [pager]);

  return { list, key: `${key} ${jump.count}`, startIndex: jump.index, firstSeen, rowKey, report, toTop };
}
