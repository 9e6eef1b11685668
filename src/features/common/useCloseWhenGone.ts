import { use, useEffect, useEffectEvent } from 'react';
import { ActiveScreen } from '@/ui';

/** For a screen whose subject was deleted. It waits to be in front, since going back would close the one above it. */
export function useCloseWhenGone(isGone: boolean, onClose: () => void): void {
  const closes = use(ActiveScreen) && isGone;
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (closes) close();
  }, [closes]);
}
