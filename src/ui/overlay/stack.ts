import { useLayoutEffect } from 'react';
import { create } from 'zustand';

/** The ids of the open overlays, lowest first. */
export const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useStackEntry(id: string): void {
  useLayoutEffect(() => {
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
}
