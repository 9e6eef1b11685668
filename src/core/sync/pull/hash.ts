import { storedValue } from '@/core/db/values';
import { takeMark } from '@/core/mirror';
import { libraryHash, optional } from '@/core/nextcloud/reads';
import { HOUR } from '@/core/support/time';
import { isOlderThan, type Run } from './run';

// From the server's cache, the hash of the library takes a tenth of a second. Without it, longer than any check.

const SLOW_MS = 1500;
const TIMEOUT_MS = 5000;
/** By how often in a row it was slow or failed. The first time is free, since asking is what fills the cache. */
const REST_HOURS = [0, 0, 1, 24, 14 * 24];

/** `vouched` is the hash, with this phone's own writes, from just before the last check that found all in order. */
const memory = storedValue('pull.hash', { vouched: null as string | null, misses: 0, askedAt: 0 });

export interface Hash {
  isUnchanged: boolean;
  /** After the check: whether the phone now has all that this hash stands for. */
  settle(upToDate: boolean): Promise<void>;
}

/** A user who is waiting is not made to wait for a hash that may be cold. */
export async function askHash(run: Run, userWaits: boolean): Promise<Hash> {
  const { db, clock, server } = run;
  const last = await db.read(memory.get);
  const restMs = REST_HOURS[Math.min(last.misses, REST_HOURS.length - 1)]! * HOUR;
  if (!last.vouched && (userWaits || (restMs > 0 && !isOlderThan(run, last.askedAt, restMs)))) {
    return { isUnchanged: false, settle: async () => undefined };
  }

  const [mark, askedAt] = [await db.read(takeMark), clock.now()];
  const hash = await optional(libraryHash(server, TIMEOUT_MS), { evenIfDropped: true });
  const misses = hash === null || clock.now() - askedAt > SLOW_MS ? last.misses + 1 : 0;
  const current = hash === null || REST_HOURS[misses] !== 0 ? null : `${hash} ${mark}`;
  const isUnchanged = current !== null && current === last.vouched;
  // A failure counts against the hash only once a check has shown that the server is there.
  const now = { vouched: isUnchanged ? current : null, misses: hash === null ? last.misses : misses, askedAt };
  if (now.vouched !== last.vouched || now.misses !== last.misses) await db.write((tx) => memory.set(tx, now));
  return {
    isUnchanged,
    settle: (upToDate) => db.write((tx) => memory.set(tx, { vouched: upToDate ? current : null, misses, askedAt })),
  };
}
