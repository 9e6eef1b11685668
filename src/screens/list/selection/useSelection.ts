import { useCallback, useState } from 'react';
import type { BookmarkId, BookmarkQuery, Selection } from '../../../core';

export interface Picks {
  query: BookmarkQuery;
  /** All that match are picked, and `ids` are the exceptions. */
  all: boolean;
  ids: ReadonlySet<BookmarkId>;
}

export const isPicked = ({ all, ids }: Picks, id: BookmarkId): boolean => all !== ids.has(id);

export function selectionOf({ query, all, ids }: Picks): Selection {
  return all ? { query, except: [...ids] } : { ids: [...ids] };
}

interface Picking {
  /** Null while nothing is being selected. */
  picks: Picks | null;
  toggle(id: BookmarkId): void;
  pickAll(): void;
  clear(): void;
}

/** Another query ends the selection, so that nothing out of sight is changed. */
export function useSelection(query: BookmarkQuery): Picking {
  const [picks, setPicks] = useState<Picks | null>(null);
  if (picks && picks.query !== query) setPicks(null);
  const toggle = useCallback(
    (id: BookmarkId) =>
      setPicks((before) => {
        const all = before?.all ?? false;
        const ids = new Set(before?.ids);
        if (!ids.delete(id)) ids.add(id);
        return all || ids.size > 0 ? { query, all, ids } : null;
      }),
    [query],
  );
  const pickAll = useCallback(() => setPicks({ query, all: true, ids: new Set() }), [query]);
  const clear = useCallback(() => setPicks(null), []);
  return { picks, toggle, pickAll, clear };
}
