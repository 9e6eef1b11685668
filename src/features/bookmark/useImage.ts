import { useMemo, useSyncExternalStore } from 'react';
import type { Bookmark, Wanted } from '@/core';
import { useWorkspace } from '@/features/account/workspace';

function useImage(wanted: Wanted): string | null {
  const { images } = useWorkspace();
  const [watch, get] = useMemo(
    () => [(listener: () => void) => images.watch(wanted, listener), () => images.get(wanted)] as const,
    [images, wanted],
  );
  return useSyncExternalStore(watch, get);
}

export const usePicture = ({ id, url }: Pick<Bookmark, 'id' | 'url'>): string | null =>
  useImage(useMemo(() => ({ kind: 'picture', id, url }), [id, url]));

export const useSiteIcon = (site: string): string | null => useImage(useMemo(() => ({ kind: 'icon', site }), [site]));
