import { useEffect, useEffectEvent, type RefObject } from 'react';

/** The top overlay takes the focus, and Escape dismisses it. */
export function useModalBehaviour(panel: RefObject<HTMLElement | null>, onTop: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!onTop) return;
    if (!panel.current?.contains(document.activeElement)) panel.current?.focus({ preventScroll: true });
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !panel.current?.closest('[aria-hidden=true]')) dismiss();
    };
    // Captured, because text fields stop key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onTop, panel]);
}

export function releaseFocus(): () => void {
  const opener = document.activeElement;
  // A frame later, when the opener is no longer inert.
  return () =>
    requestAnimationFrame(() => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    });
}
