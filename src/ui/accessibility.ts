import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Props that take a view away from screen readers and, in a browser, from the Tab key. */
export function unreachableIf(hidden: boolean): object {
  return Platform.OS === 'web' ? { 'aria-hidden': hidden, inert: hidden } : { 'aria-hidden': hidden };
}

/** Props for a button that is on or off. Browsers call that pressed, phones selected. */
export function toggled(on: boolean | undefined): object {
  return Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
}

export function heading(level: 1 | 2): object {
  return { role: 'heading', 'aria-level': level };
}

let muted = false;

/** The screens stay mounted under the lock, and must not speak there. */
export function setAnnouncementsMuted(value: boolean): void {
  muted = value;
}

/** Speaks a text when it appears or changes. Android and browsers do so by `aria-live`, which iOS lacks. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && !muted && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
