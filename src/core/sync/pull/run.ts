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

/** A clock that was set back must not stretch the wait. */
export const isOlderThan = ({ clock }: PullContext, time: number, ms: number): boolean =>
  Math.abs(clock.now() - time) > ms;

/** For a pull on a metered network, in bytes. Once one has stopped, the next would only fetch the same rows again. */
export const ALLOWANCE = { usual: 20_000_000, afterStop: 1_000_000 };
const SMALLEST_PAGE_BYTES = 1_000_000;

export class AllowanceReached extends Error {}

/** Its pager throws `AllowanceReached` rather than pass the allowance on a metered network. */
export function startRun(context: PullContext, allowance: number): Run {
  let metered = false;
  const pager = new Pager(context.server, {
    mark: () => context.db.read(takeMark),
    async allow(bytes) {
      ({ metered } = await context.network.current());
      const left = metered ? allowance - run.meteredBytes : Infinity;
      if (left < Math.min(bytes, SMALLEST_PAGE_BYTES)) throw new AllowanceReached();
      return Math.min(bytes, left);
    },
    count: (bytes) => void (run.meteredBytes += metered ? bytes : 0),
  });
  const run: Run = { ...context, pager, meteredBytes: 0 };
  return run;
}
