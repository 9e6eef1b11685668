import type { Database } from '@/core/db/database';
import { takeMark } from '@/core/mirror';
import { Pager } from '@/core/nextcloud/pager';
import type { Server } from '@/core/nextcloud/server';
import type { Clock, Network } from '@/core/ports';
import type { SyncProgress } from '../api';

export interface PullContext {
  db: Database;
  server: Server;
  clock: Clock;
  network: Network;
  userId: string;
  onProgress(progress: SyncProgress): void;
}

/** One pull, from its first request to its last. */
export interface Run extends PullContext {
  pager: Pager;
  /** Downloaded over a metered network. */
  meteredBytes: number;
}

/** Few enough rows that checking and storing them holds up neither the screen nor its queries. */
export const CHUNK_ROWS = 200;

export const HOUR_MS = 3_600_000;

/** A clock that was set back must not stretch the wait. */
export const isOlderThan = ({ clock }: PullContext, time: number, ms: number): boolean =>
  Math.abs(clock.now() - time) > ms;

const METERED = { allowance: 20_000_000, smallestPage: 1_000_000 };

export class AllowanceReached extends Error {}

/** Its pager throws `AllowanceReached` rather than pass the allowance for a metered network, unless it is `unlimited`. */
export function startRun(context: PullContext, unlimited: boolean): Run {
  let metered = false;
  const pager = new Pager(context.server, {
    mark: () => context.db.read(takeMark),
    async allow(bytes) {
      ({ metered } = await context.network.current());
      const left = metered && !unlimited ? METERED.allowance - run.meteredBytes : Infinity;
      if (left < Math.min(bytes, METERED.smallestPage)) throw new AllowanceReached();
      return Math.min(bytes, left);
    },
    count: (bytes) => void (run.meteredBytes += metered ? bytes : 0),
  });
  const run: Run = { ...context, pager, meteredBytes: 0 };
  return run;
}
