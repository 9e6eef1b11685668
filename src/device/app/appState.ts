import { AppState } from 'react-native';
import type { Unsubscribe } from '@/core/ports';

/** Only iOS has `inactive`: on screen but not in use, as in the app switcher or under Face ID. */
export type Presence = 'active' | 'inactive' | 'background';

const presenceOf = (state: unknown): Presence => (state === 'active' || state === 'inactive' ? state : 'background');

export const currentPresence = (): Presence => presenceOf(AppState.currentState);

/** In the browser, a hidden tab is in the background. */
export function onPresenceChange(listener: (presence: Presence) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => listener(presenceOf(state)));
  return () => subscription.remove();
}
