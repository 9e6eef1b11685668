import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform, type ViewProps } from 'react-native';
import type { Unsubscribe } from '@/core/ports';
import { onPresenceChange } from '../app/appState';

/** Hides a view from eyes, fingers and screen readers. `display: none` would destroy its native views. */
export const CONCEALED: ViewProps = {
  style: { opacity: 0, pointerEvents: 'none' },
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
};

const FULL_BLUR = 1;

/** Blanks the app in screenshots and the app switcher. iOS does the latter by a blur, which needs no JavaScript. */
export function hideFromAppSwitcher(): Unsubscribe {
  // It rejects while the app has no window, so it is asked again at each return.
  const hide = () => void preventScreenCaptureAsync().catch(() => undefined);
  const unsubscribe = onPresenceChange((presence) => presence === 'active' && hide());
  hide();
  if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(FULL_BLUR);
  return () => {
    unsubscribe();
    if (Platform.OS === 'ios') void disableAppSwitcherProtectionAsync();
    allowScreenCaptureAsync().catch(() => undefined);
  };
}
