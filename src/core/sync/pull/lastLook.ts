import type { Reader } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import { DAY_SECONDS } from '@/core/support/time';
import type { Run } from './run';

/** The last look at the newest rows. Its times are in seconds, by the server's clock. */
interface LastLook {
  /** Every edit from before this has been stored. */
  since: number;
  bytesPerRow: number;
  at?: number;
  /** The list begins with this many rows that are dated past the `horizon`. */
  postdated?: number;
  /** The time of the newest other row, and of the first look that saw it. */
  top?: { time: number; seenAt: number };
}

export const lastLook = storedValue<LastLook | null>('pull.lastLook', null);

/** No edit was really made after this. Imports have dated rows 2100, which stay at the top of the list. */
export async function horizon({ db, clock }: Run): Promise<number> {
  return Math.max(Math.floor(clock.now() / 1000), (await db.read(lastLook.get))?.at ?? 0) + 365 * DAY_SECONDS;
}

export const lastDownload = storedValue('pull.lastSweep', { at: 0 });

/** In milliseconds. */
export async function downloadAge(db: Reader): Promise<number> {
  return Math.abs(((await lastLook.get(db))?.at ?? 0) - (await lastDownload.get(db)).at) * 1000;
}
