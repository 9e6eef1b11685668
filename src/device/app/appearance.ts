import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws for the app, such as the keyboard and the window behind the screens, match its theme. */
export function matchSystemTo(theme: 'system' | 'light' | 'dark', background: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
  // It rejects while the app has no window.
  setBackgroundColorAsync(background).catch(() => undefined);
}
