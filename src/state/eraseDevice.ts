import { preferences } from '../device/preferences';
import { clearTraces } from '../device/traces';
import { disableLock } from './lock';
import { resetPreferences } from './preferences';

/** The part of a sign-out that lies outside the core. */
export async function eraseDevice(): Promise<void> {
  resetPreferences();
  await preferences.clear();
  await clearTraces();
  await disableLock();
}
