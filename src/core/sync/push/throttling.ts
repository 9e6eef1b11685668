import { storedValue } from '@/core/db/values';
import { MINUTE } from '@/core/support/time';
import type { PushContext } from './attempt';

/**
 * Nextcloud counts each missing id and each refused write, and answers the eleventh in half an hour with 429.
 * This leaves room for requests that are already under way, and for the user's other devices.
 */
export const MAX_MISSES = 4;
const WINDOW_MS = 30 * MINUTE;

const times = storedValue<number[]>('sync.strikes', []);
const recent = (all: number[], now: number): number[] => all.filter((time) => Math.abs(now - time) < WINDOW_MS);

export const recentMisses = async ({ db, clock }: PushContext): Promise<number> =>
  recent(await db.read(times.get), clock.now()).length;

export const noteMiss = ({ db, clock }: PushContext): Promise<void> =>
  db.write(async (tx) => times.set(tx, [...recent(await times.get(tx), clock.now()), clock.now()]));
