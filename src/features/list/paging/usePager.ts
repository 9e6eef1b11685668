import { useEffect, useLayoutEffect, useMemo } from 'react';
import type { Bookmark, BookmarkId, BookmarkQuery, CopyState, Topic } from '@/core';
import { watchLibrary } from '@/features/common/watchLibrary';
import { useWorkspace } from '@/features/account/workspace';
import { createPager, type Pager } from './pager';

export interface Row {
  id: BookmarkId;
  bookmark: Bookmark;
  copy?: CopyState;
}

const SHOWN_ON_CARDS: Topic[] = ['bookmarks', 'folders', 'outbox', 'notices', 'articles'];

export function usePager(query: BookmarkQuery): Pager<Row> {
  const { library, articles, sync } = useWorkspace();
  const pager = useMemo(
    () =>
      createPager<Row>(async (asked, request) => {
        const { bookmarks, ...page } = await library.bookmarks.page(asked, request);
        const copies = await articles.states(bookmarks.map(({ id }) => id));
        return {
          ...page,
          rows: bookmarks.map((bookmark) => ({ id: bookmark.id, bookmark, copy: copies[bookmark.id] })),
        };
      }),
    [articles, library],
  );
  // A layout effect, to be first in the database's queue.
  useLayoutEffect(() => void pager.show(query), [pager, query]);
  useEffect(
    () =>
      watchLibrary({ library, sync }, async (topics) => {
        if (SHOWN_ON_CARDS.some((topic) => topics.has(topic))) await pager.refresh();
      }),
    [library, pager, sync],
  );
  return pager;
}
