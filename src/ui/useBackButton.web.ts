import { use, useEffect, useEffectEvent, useId } from 'react';
import { ActiveScreen } from './activeScreen';

let listeners: string[] = [];

/** In a browser, Escape plays the back button. */
export function useBackButton(onBack: () => void, enabled = true): void {
  const id = useId();
  const listening = use(ActiveScreen) && enabled;
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!listening) return;
    const onKey = (event: KeyboardEvent): void => {
      if (event.key !== 'Escape' || listeners.at(-1) !== id || document.querySelector('dialog[open]')) return;
      event.preventDefault();
      event.stopImmediatePropagation();
      goBack();
    };
    listeners.push(id);
    // Captured, because text fields stop key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => {
      listeners = listeners.filter((other) => other !== id);
      document.removeEventListener('keydown', onKey, true);
    };
  }, [id, listening]);
}
