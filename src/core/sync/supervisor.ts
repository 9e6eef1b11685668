import { Outage, type Server } from '@/core/nextcloud/server';
import type { Clock, Network, Unsubscribe } from '@/core/ports';
import { backoffMs } from './backoff';
import { createConnection, type Connection } from './connection';
import type { Database, Write } from '@/core/db/database';
import { isOutOfReach, troubleOf, type StatusBoard } from './status';

/** Runs the engine's jobs: decides whether they may talk to the server, and what follows when one fails. */
export interface Supervisor {
  connection: Connection;
  /** Refuses writes once stopped: a job can fail while others that it started are still running. */
  db: Database;
  /** Resolves to false if the job failed, which then shows in the status. */
  guard(job: () => Promise<void>): Promise<boolean>;
  /** The same for a job that needs the server: it is left out while offline or on hold. */
  run(job: () => Promise<void>): Promise<boolean>;
  /** Keeps the status at "syncing" between the jobs of one task, and makes `stop` wait for it. */
  during<T>(task: () => Promise<T>): Promise<T>;
  /** Calls `resume` after this long. Each name has one timer, and null cancels it. */
  resumeAfter(name: string, ms: number | null): void;
  /** After a change of network or credentials, earlier failures say nothing about the next try. */
  forgetFailures(): void;
  stop(): Promise<void>;
}

interface Parts {
  db: Database;
  server: Server;
  clock: Clock;
  network: Network;
  board: StatusBoard;
  /** Reads the stored part of the status. */
  load(): Promise<void>;
  resume(): void;
}

export function createSupervisor({ db: database, server, clock, network, board, load, resume }: Parts): Supervisor {
  const tasks = new Set<Promise<unknown>>();
  const timers = new Map<string, Unsubscribe>();
  let loading: Promise<unknown> | undefined;
  let stopped = false;
  // A spell lasts from the start of a task until none is left.
  let spell = { replied: false, failed: false };
  let failedSpells = 0;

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
      spell.replied = true;
      if (!spell.failed && isOutOfReach(board.facts().trouble)) board.update({ trouble: null });
    },
  });

  function resumeAfter(name: string, ms: number | null): void {
    timers.get(name)?.();
    if (ms !== null && !stopped) timers.set(name, clock.after(ms, resume));
  }

  function report(error: unknown): void {
    const trouble = troubleOf(error);
    board.update({ trouble, revoked: connection.held()?.kind === 'revoked' });
    if (trouble === 'revoked') return;
    const wait = error instanceof Outage ? error.retryAfterMs : null;
    resumeAfter('outage', wait ?? backoffMs(Math.max(failedSpells, 1)));
  }

  async function during<T>(task: () => Promise<T>): Promise<T> {
    const running = task();
    tasks.add(running);
    try {
      return await running;
    } finally {
      tasks.delete(running);
      if (tasks.size === 0) {
        const healed = spell.replied && !spell.failed;
        if (healed) failedSpells = 0;
        spell = { replied: false, failed: false };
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
      if (!spell.failed) failedSpells++;
      spell.failed = true;
      report(error);
      return false;
    }
  }

  const guard: Supervisor['guard'] = async (job) => !stopped && during(() => attempt(job));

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
    resumeAfter,
    forgetFailures() {
      failedSpells = 0;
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
