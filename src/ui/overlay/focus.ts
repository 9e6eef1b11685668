import type { ComponentRef } from 'react';
import { AccessibilityInfo, Keyboard, type View } from 'react-native';

/** Called just before an overlay is drawn. May return what to do once it has closed. */
export function releaseFocus(): (() => void) | undefined {
  Keyboard.dismiss();
  return undefined;
}

export function focusPanel(panel: ComponentRef<typeof View>): void {
  AccessibilityInfo.sendAccessibilityEvent(panel, 'focus');
}
