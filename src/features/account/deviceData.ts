import type { DeviceData } from '@/core';
import { preferences } from '@/device/storage/preferences';
import { clearTraces } from '@/device/storage/traces';
import { forgetPreferencesOf, resetPreferences } from '@/features/common/preferences';
import { removeLock } from '@/features/lock/lock';
import { forgetSharesAfterSignOut } from '@/features/save/shares';
import { forgetFormsOf } from '@/features/save/unfinished';

/** The part of a sign-out that lies outside the core. */
export const deviceData: DeviceData = {
  async forgetAccount(id) {
    forgetPreferencesOf(id);
    forgetSharesAfterSignOut(id);
    forgetFormsOf(id);
    await clearTraces();
  },
  async erase() {
    resetPreferences();
    await preferences.clear();
    await removeLock();
  },
};
