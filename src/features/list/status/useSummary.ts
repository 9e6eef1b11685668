import { plural } from '@lingui/core/macro';
import { useStore } from 'zustand';
import type { BookmarkQuery } from '@/core';
import type { Pager } from '../paging/pager';
import type { Row } from '../paging/usePager';
import { useMatchCount } from '../useMatchCount';

/** How many the list holds. A search is counted only once its first cards are in, and only if there are more. */
export function useSummary(query: BookmarkQuery, pager: Pager<Row>): string {
  const shown = useStore(pager.results, (results) => results.query === query);
  const whole = useStore(pager.results, ({ complete, fromTop, ids }) => (complete && fromTop ? ids.length : undefined));
  const counted = useMatchCount(query, shown && (!query.search || whole === undefined));
  const count = counted ?? (shown ? whole : undefined);
  if (!count) return '';
  return query.search
    ? plural(count, { one: '# match', other: '# matches' })
    : plural(count, { one: '# bookmark', other: '# bookmarks' });
}
