import { preferences } from '@/device/storage/preferences';
import { log } from '@/features/log/log';

/** For the next start. This run goes on without it, so a full disk is only noted in the log. */
export function storeJson(name: string, value: unknown): void {
  try {
    preferences.set(name, JSON.stringify(value));
  } catch (error) {
    log.failure('storing the settings', error);
  }
}
