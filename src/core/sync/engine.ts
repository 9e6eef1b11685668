import type { Database } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import type { Log } from '@/core/log';
import { abilities, countUnreadable } from '@/core/mirror';
import type { Server } from '@/core/nextcloud/server';
import { countOps, nextRetryAfter } from '@/core/outbox';
import type { Clock, Network, Unsubscribe } from '@/core/ports';
import { oneAtATime } from '@/core/support/oneAtATime';
import type { Sync } from './api';
import { LONGEST_DELAY_MS } from './backoff';
import { createPuller, isComplete, type Depth } from './pull/puller';
import { createScheduler } from './push/scheduler';
import { createRunner } from './runner';
import { createStatusBoard, LONG_UPLOAD } from './status';

export interface SyncParts {
  db: Database;
  server: Server;
  clock: Clock;
  network: Network;
  userId: string;
  log?: Log;
}

const lastSyncAt = storedValue<number | null>('sync.lastSyncAt', null);

/** From the least effort to the most. */
const DEPTHS: Depth[] = ['afterSave', 'quick', 'thorough'];

/** How long a pull lets a push go first. */
const HEAD_START_MS = 3000;
/** Counting visits the whole outbox, so a long one is counted only this often. */
const RECOUNT_MS = 250;

/** Decides when to push and when to pull. At most one of each runs, and they may overlap. */
export function createSync(parts: SyncParts): Sync {
  const { clock, network } = parts;
  const board = createStatusBoard(clock);
  const runner = createRunner({ ...parts, board, load, resume });
  const { db, connection: server, run, during, after } = runner;
  const puller = createPuller({ ...parts, db, server, onProgress: (download) => board.update({ download }) });
  const scheduler = createScheduler({ ...parts, db, server, catchUp, onSent });
  const subscriptions: Unsubscribe[] = [db.subscribe((topics) => topics.has('outbox') && outboxChanged())];
  let [started, sentSome, recountPlanned] = [false, false, false];
  let bulkSent = 0;
  let owed: Depth | null = null;

  function owe(depth: Depth): void {
    if (owed === null || DEPTHS.indexOf(depth) > DEPTHS.indexOf(owed)) owed = depth;
  }

  const count = async (): Promise<void> => board.update({ counts: await db.read(countOps), bulkSent });
  const recount = oneAtATime(() =>
    count().then(
      () => true,
      () => false,
    ),
  );

  async function load(): Promise<void> {
    // First, since a time of last sync with nothing pending reads as "synced".
    await count();
    board.update(
      await db.read(async (reader) => ({
        lastSyncAt: await lastSyncAt.get(reader),
        hasTrash: (await abilities.get(reader)).trash,
        unreadable: await countUnreadable(reader),
      })),
    );
  }

  function onSent({ count: sent, bulk }: { count: number; bulk: boolean }): void {
    if (sent === 0) return;
    sentSome = true;
    owe('afterSave');
    if (bulk) bulkSent += sent;
  }

  const push = oneAtATime(() =>
    run(async () => {
      const startedAt = clock.now();
      [sentSome, bulkSent] = [false, 0];
      board.update({ pushingSince: startedAt, bulkSent });
      await scheduler.sendAll().finally(async () => {
        board.update({ pushingSince: null });
        if (sentSome) await recount();
      });
      const due = await db.read((reader) => nextRetryAfter(reader, startedAt));
      after('retry', due === null ? null : Math.min(Math.max(due - clock.now(), 0), LONGEST_DELAY_MS), resume);
      if (started && sentSome) void pull();
    }),
  );

  const pull = oneAtATime(() =>
    run(async () => {
      const depth = owed;
      if (!depth) return;
      owed = null;
      try {
        const question = await puller.pull(depth);
        board.update({ question, waitsForWifi: puller.waitsForWifi() });
        if (await isUpToDate()) await db.write((tx) => lastSyncAt.set(tx, clock.now()));
        await load();
      } catch (error) {
        owe(depth);
        throw error;
      } finally {
        board.update({ download: null });
      }
    }),
  );

  const isUpToDate = async (): Promise<boolean> =>
    !board.facts().question && !board.facts().waitsForWifi && db.read(isComplete.get);

  async function catchUp(): Promise<boolean> {
    if (board.facts().question) return false;
    owe('thorough');
    return (await pull()) && owed !== 'thorough' && isUpToDate();
  }

  /** Sends, then fetches. The pull waits for no push that is slow or fails, and a long upload goes on behind the caller. */
  const sync = (): Promise<void> =>
    during(async () => {
      await recount();
      const isLong = board.facts().counts.bulk >= LONG_UPLOAD;
      const pushed = push();
      let stopWaiting: Unsubscribe | undefined;
      const late = new Promise<boolean>((resolve) => (stopWaiting = clock.after(HEAD_START_MS, () => resolve(true))));
      const mayPull = isLong || (await Promise.race([pushed, late])) || !runner.metOutage();
      stopWaiting?.();
      if (mayPull) await pull();
      if (!isLong) await pushed;
      await recount();
    });

  function resume(): void {
    // Only a reply ends the trouble, and the job that failed may have left nothing to send.
    if (board.facts().trouble) owe('quick');
    if (started) void sync();
  }

  function outboxChanged(): void {
    scheduler.outboxChanged();
    if (started) void push();
    if (board.facts().counts.total < LONG_UPLOAD) return void recount();
    if (!recountPlanned) after('recount', RECOUNT_MS, () => ((recountPlanned = false), void recount()));
    recountPlanned = true;
  }

  const syncWith = (depth: Depth): Promise<void> =>
    during(async () => {
      board.update({ talking: true });
      owe(depth);
      scheduler.retryEarly();
      await server.lift('maintenance');
      await sync();
    });

  // A run with nothing to do fills in the status before the first sync.
  void run(async () => undefined);

  return {
    status: board.status,
    subscribe: board.subscribe,
    start() {
      if (started) return;
      started = true;
      subscriptions.push(
        network.subscribe(({ online }) => {
          board.update({ online });
          if (!online) return;
          runner.forgetFailures();
          void syncWith('quick');
        }),
      );
      void syncWith('quick');
    },
    syncNow: () => syncWith('thorough'),
    syncLightly: () => syncWith('quick'),
    sendPending: () => during(async () => void (await push().then(recount))),
    async refreshTrash() {
      let refreshed = false;
      await run(async () => {
        refreshed = await puller.refreshTrash();
        await load();
      });
      return refreshed;
    },
    async answer(yes) {
      const { question } = board.facts();
      if (!question) return;
      board.update({ question: null, talking: true });
      if (await runner.guard(() => puller.answer(question, yes))) await syncWith('thorough');
      else board.update({ question });
    },
    async reconnected() {
      await runner.guard(() => server.lift('revoked'));
      runner.forgetFailures();
      if (started) void syncWith('quick');
    },
    async stop() {
      started = false;
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      await runner.stop();
    },
  };
}
