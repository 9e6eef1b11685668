import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';
import { ActiveScreen } from './activeScreen';

/** Props that take a view away from screen readers and, in a browser, from the Tab key. */
export function unreachableIf(hidden: boolean): object {
  return Platform.OS === 'web' ? { 'aria-hidden': hidden, inert: hidden } : { 'aria-hidden': hidden };
}

/** Props for a button that is on or off. Browsers call that pressed, phones selected. */
export function toggled(on: boolean | undefined): object {
  return Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
}

/** Props for a view on which, in a browser too, a press leaves the focus where it is. */
export const LEAVES_FOCUS: object = { onMouseDown: (event: Event) => event.preventDefault() };

export function heading(level: 1 | 2): object {
  return { role: 'heading', 'aria-level': level };
}

/** Whether the system's text size is so large that a layout should make room for it. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > 1.3;

let muted = false;

/** The screens stay mounted under the lock, and must not speak there. */
export function setAnnouncementsMuted(value: boolean): void {
  muted = value;
}

/** Speaks a text on a phone when it appears or changes. A browser needs `aria-live` or a status role instead. */
export function useAnnouncement(text: string | null | undefined): void {
  const active = use(ActiveScreen);
  const speak = useEffectEvent((words: string) => {
    if (active && !muted && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  });
  useEffect(() => {
    if (text) speak(text);
  }, [text]);
}
