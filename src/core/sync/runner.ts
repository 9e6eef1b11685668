import { Outage, type Server } from '@/core/nextcloud/server';
import type { Clock, Network, Unsubscribe } from '@/core/ports';
import { faultOf, type Log } from '@/core/log';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { backoffMs } from './backoff';
import { createConnection, type Connection } from './connection';
import type { Database, Write } from '@/core/db/database';
import { isOutOfReach, type StatusBoard } from './status';

/** Runs the engine's jobs: decides whether they may talk to the server, and what follows when one fails. */
export interface Runner {
  connection: Connection;
  /** Refuses writes once stopped: a job can fail while others that it started are still running. */
  db: Database;
  /** Resolves to false if the job failed, which then shows in the status. */
  guard(job: () => Promise<void>): Promise<boolean>;
  /** The same for a job that needs the server: it is left out while offline or on hold. */
  run(job: () => Promise<void>): Promise<boolean>;
  /** Keeps the status at "syncing" between the jobs of one task, and makes `stop` wait for it. */
  during<T>(task: () => Promise<T>): Promise<T>;
  /** Each name has one timer, and null cancels it. */
  after(name: string, ms: number | null, run: () => void): void;
  /** Whether the latest failure was of a kind that any other request would meet too. */
  metOutage(): boolean;
  /** After a change of network or credentials, earlier failures say nothing about the next try. */
  forgetFailures(): void;
  stop(): Promise<void>;
}

interface Parts {
  db: Database;
  server: Server;
  clock: Clock;
  network: Network;
  log?: Log;
  board: StatusBoard;
  /** Reads the stored part of the status. */
  load(): Promise<void>;
  resume(): void;
}

export function createRunner({ db: database, server, clock, network, log, board, load, resume }: Parts): Runner {
  const tasks = new Set<Promise<unknown>>();
  const timers = new Map<string, Unsubscribe>();
  let loading: Promise<unknown> | undefined;
  let stopped = false;
  let metOutage = false;
  // A run lasts from the start of a task until none is left.
  let thisRun = { replied: false, failed: false };
  let failedRuns = 0;

  const untilStopped =
    (write: Write): Write =>
    (job) =>
      stopped ? Promise.reject(new Outage('aborted')) : write(job);
  const db: Database = {
    ...database,
    write: untilStopped(database.write),
    batch: (steps) => database.batch((write) => steps(untilStopped(write))),
  };
  const connection = createConnection({
    db,
    server,
    clock,
    onRequest: () => board.update({ talking: true }),
    onReply() {
      thisRun.replied = true;
      if (!thisRun.failed && isOutOfReach(board.facts().trouble)) board.update({ trouble: null });
    },
  });

  function after(name: string, ms: number | null, run: () => void): void {
    timers.get(name)?.();
    if (ms !== null && !stopped) timers.set(name, clock.after(ms, run));
  }

  function report(error: unknown): void {
    metOutage = error instanceof Outage;
    const trouble =
      error instanceof Outage
        ? error.kind
        : error instanceof UnexpectedReply
          ? 'serverError'
          : (log?.failure('sync', error) ?? faultOf(error));
    board.update({ trouble, revoked: connection.held()?.kind === 'revoked' });
    if (trouble === 'revoked') return;
    const wait = error instanceof Outage ? error.retryAfterMs : null;
    after('outage', wait ?? backoffMs(Math.max(failedRuns, 1)), resume);
  }

  async function during<T>(task: () => Promise<T>): Promise<T> {
    const running = task();
    tasks.add(running);
    try {
      return await running;
    } finally {
      tasks.delete(running);
      if (tasks.size === 0) {
        const healed = thisRun.replied && !thisRun.failed;
        if (healed) failedRuns = 0;
        thisRun = { replied: false, failed: false };
        board.update({ talking: false, ...(healed && { trouble: null }) });
      }
    }
  }

  async function attempt(job: () => Promise<void>): Promise<boolean> {
    try {
      await (loading ??= Promise.all([connection.load(), load()]).catch((error: unknown) => {
        loading = undefined;
        throw error;
      }));
      await job();
      return true;
    } catch (error) {
      if (stopped) return false;
      if (!thisRun.failed) failedRuns++;
      thisRun.failed = true;
      report(error);
      return false;
    }
  }

  const guard: Runner['guard'] = async (job) => !stopped && during(() => attempt(job));

  async function whenReachable(job: () => Promise<void>): Promise<void> {
    const { online } = await network.current();
    if (stopped) return;
    board.update({ online });
    const hold = connection.held();
    if (hold) report(hold);
    else if (online) await job();
  }

  return {
    connection,
    db,
    guard,
    run: (job) => guard(() => whenReachable(job)),
    during,
    after,
    metOutage: () => metOutage,
    forgetFailures() {
      failedRuns = 0;
      board.update({ trouble: null, revoked: connection.held()?.kind === 'revoked' });
    },
    async stop() {
      stopped = true;
      connection.close();
      timers.forEach((cancel) => cancel());
      while (tasks.size > 0) await Promise.allSettled([...tasks]);
      // Takes its turn behind any write that was already queued.
      await database.read(async () => undefined).catch(() => undefined);
    },
  };
}
