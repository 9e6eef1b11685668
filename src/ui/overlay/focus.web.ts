export function releaseFocus(): () => void {
  const opener = document.activeElement;
  // A frame later, when the opener is no longer inert.
  return () =>
    requestAnimationFrame(() => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    });
}

export function focusPanel(panel: HTMLElement): void {
  if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true });
}
