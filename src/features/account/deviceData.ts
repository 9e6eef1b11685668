import type { DeviceData } from '@/core';
import { preferences } from '@/device/storage/preferences';
import { clearTraces } from '@/device/storage/traces';
import { forgetPreferencesOf, resetPreferences } from '@/features/common/preferences';
import { removeLock } from '@/features/lock/lock';
import { forgetAllShares } from '@/features/save/shares';

/** The part of a sign-out that lies outside the core. */
export const deviceData: DeviceData = {
  async forgetAccount(id) {
    forgetPreferencesOf(id);
    // A waiting share was meant for no account in particular, so the next one must not get it.
    forgetAllShares();
    await clearTraces();
  },
  async erase() {
    resetPreferences();
    await preferences.clear();
    await removeLock();
  },
};
