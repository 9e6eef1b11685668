import type { Database } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import { Outage, type Server } from '@/core/nextcloud/server';
import { publicPath } from '@/core/nextcloud/sharing';
import type { Clock } from '@/core/ports';
import { areWithin, MINUTE } from '@/core/support/time';
import { mayHaveActed, SharingFailed } from './problems';

/**
 * Nothing lists public links, and the eleventh look in half an hour that finds none shuts the route for the user's
 * whole address. This leaves room for the web app, which asks in the same way.
 */
const MAX_EMPTY_LOOKS = 6;
const WINDOW_MS = 30 * MINUTE;

const emptyLooks = storedValue<number[]>('sharing.emptyLooks', []);

export async function lookForLink(
  { db, server, clock }: { db: Database; server: Server; clock: Clock },
  remoteId: number,
): Promise<{ path: string } | null | 'unknown'> {
  const recent = (times: number[]): number[] => times.filter((time) => areWithin(WINDOW_MS, time, clock.now()));
  if (recent(await db.read(emptyLooks.get)).length >= MAX_EMPTY_LOOKS) return 'unknown';
  try {
    const path = await publicPath(server, remoteId);
    if (path !== null) return { path };
  } catch (error) {
    if (error instanceof Outage && error.kind === 'throttled') return 'unknown';
    throw error;
  }
  await db.write(async (tx) => emptyLooks.set(tx, [...recent(await emptyLooks.get(tx)), clock.now()]));
  return null;
}

/** For a write that is safe to repeat. After a lost reply, the second one's tells how things stand. */
export async function repeatIfLost<T>(write: () => Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (error) {
    if (!mayHaveActed(error)) throw error;
    return write().catch(() => Promise.reject(new SharingFailed('unconfirmed')));
  }
}
