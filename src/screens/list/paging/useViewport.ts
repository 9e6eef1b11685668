import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { BookmarkId } from '../../../core';
import type { Pager } from './pager';

interface Viewport {
  list: RefObject<FlashListRef<BookmarkId> | null>;
  /** Changes when the list has to start again from the top. */
  key: number;
  report(): void;
}

const AT_TOP_DP = 8;

/** Tells the pager what is on screen, and decides whether the list holds its place when its rows change. */
export function useViewport(pager: Pager<{ id: BookmarkId }>): Viewport {
  const list = useRef<FlashListRef<BookmarkId>>(null);
  const [key, setKey] = useState(0);

  useEffect(
    () =>
      pager.results.subscribe((now, before) => {
        if (now.ids === before.ids || !list.current) return;
        // The list follows its first visible row, which at the top would hide a new bookmark above it.
        // This call is the one way to turn that off for a single update.
        if (list.current.getAbsoluteLastScrollOffset() <= AT_TOP_DP) list.current.prepareForLayoutAnimationRender();
        else if (now.query !== before.query) setKey((last) => last + 1);
      }),
    [pager],
  );

  const report = useCallback(() => {
    const visible = list.current?.computeVisibleIndices();
    if (visible && visible.startIndex >= 0) void pager.lookAt(visible.startIndex, visible.endIndex);
  }, [pager]);

  return { list, key, report };
}
