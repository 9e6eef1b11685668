import { useEffect, useLayoutEffect, useMemo } from 'react';
import type { Bookmark, BookmarkId, BookmarkQuery, CopyState, Topic, Wanted } from '@/core';
import { watchLibrary } from '@/features/common/watchLibrary';
import { useWorkspace } from '@/features/account/workspace';
import { createPager, type Pager } from './pager';

export interface Row {
  id: BookmarkId;
  bookmark: Bookmark;
  copy?: CopyState;
  minutes?: number | null;
  position?: number;
}

const SHOWN_ON_CARDS: Topic[] = ['bookmarks', 'folders', 'outbox', 'notices', 'articles', 'positions'];

export function usePager(query: BookmarkQuery): Pager<Row> {
  const { library, articles, images, sync } = useWorkspace();
  const pager = useMemo(
    () =>
      createPager<Row>(async (asked, request) => {
        const { bookmarks, ...page } = await library.bookmarks.page(asked, request);
        const ids = bookmarks.map(({ id }) => id);
        // With the rows, so that a card does not change its shape as it comes into view.
        const wanted = bookmarks.flatMap(({ id, url, site }): Wanted[] => [
          { kind: 'picture', id, url },
          { kind: 'icon', site },
        ]);
        const [details] = await Promise.all([articles.details(ids), images.preload(wanted)]);
        return {
          ...page,
          rows: bookmarks.map((bookmark) => ({
            id: bookmark.id,
            bookmark,
            copy: details[bookmark.id]?.copy,
            minutes: details[bookmark.id]?.minutes,
            position: details[bookmark.id]?.position,
          })),
        };
      }),
    [articles, images, library],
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
