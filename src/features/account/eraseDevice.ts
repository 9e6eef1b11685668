import { preferences } from '@/device/storage/preferences';
import { clearTraces } from '@/device/storage/traces';
import { disableLock } from '@/features/lock/lock';
import { resetPreferences } from '@/features/common/preferences';

/** The part of a sign-out that lies outside the core. */
export async function eraseDevice(): Promise<void> {
  resetPreferences();
  await preferences.clear();
  await clearTraces();
  await disableLock();
}
