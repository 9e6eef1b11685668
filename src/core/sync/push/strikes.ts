import type { Clock } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { storedValue } from '@/core/db/values';

/**
 * Nextcloud counts each missing id and each refused write, and answers the eleventh in half an hour with 429.
 * The budget leaves room for requests that are already under way, and for the user's other devices.
 */
export const STRIKE_BUDGET = 4;
const WINDOW_MS = 30 * 60_000;

const times = storedValue<number[]>('sync.strikes', []);

export interface Strikes {
  recent(): Promise<number>;
  add(): Promise<void>;
}

export function createStrikes(db: Database, clock: Clock): Strikes {
  const isRecent = (time: number): boolean => Math.abs(clock.now() - time) < WINDOW_MS;
  return {
    recent: async () => (await db.read(times.get)).filter(isRecent).length,
    add: () => db.write(async (tx) => times.set(tx, [...(await times.get(tx)).filter(isRecent), clock.now()])),
  };
}
