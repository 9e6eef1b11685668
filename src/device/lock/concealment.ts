import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import type { ViewProps } from 'react-native';
import type { Unsubscribe } from '@/core/ports';
import { onPresenceChange } from '../app/appState';

/** Hides a view from eyes, fingers and screen readers. `display: none` would destroy its native views. */
export const CONCEALED: ViewProps = {
  style: { opacity: 0, pointerEvents: 'none' },
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
};

/** Blanks the app in the app switcher, and with that in screenshots. */
export function hideFromAppSwitcher(): Unsubscribe {
  // It rejects while the app has no window, so it is asked again at each return.
  const hide = () => void preventScreenCaptureAsync().catch(() => undefined);
  const unsubscribe = onPresenceChange((presence) => presence === 'active' && hide());
  hide();
  return () => {
    unsubscribe();
    allowScreenCaptureAsync().catch(() => undefined);
  };
}
