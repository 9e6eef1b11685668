import { useMemo, useState } from 'react';
import type { BookmarkId, BookmarkQuery, Selection } from '@/core';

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
  // The query is kept in the state so that `toggle` never changes, which would draw every card again.
  const [state, setState] = useState<{ query: BookmarkQuery; picks: Picks | null }>({ query, picks: null });
  if (state.query !== query) setState({ query, picks: null });
  const actions = useMemo(() => {
    const change = (next: (before: Picks | null) => Omit<Picks, 'query'> | null): void =>
      setState((before) => {
        const picks = next(before.picks);
        return { ...before, picks: picks && { ...picks, query: before.query } };
      });
    return {
      toggle: (id: BookmarkId) =>
        change((before) => {
          const all = before?.all ?? false;
          const ids = new Set(before?.ids);
          if (!ids.delete(id)) ids.add(id);
          return all || ids.size > 0 ? { all, ids } : null;
        }),
      pickAll: () => change(() => ({ all: true, ids: new Set() })),
      clear: () => change(() => null),
    };
  }, []);
  return { picks: state.picks, ...actions };
}
