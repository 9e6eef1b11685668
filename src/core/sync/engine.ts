import type { Server } from '@/core/nextcloud/server';
import type { Clock, Network, Unsubscribe } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import type { Sync } from './api';
import { createLane, type Lane } from './lane';
import { createPuller, hasTrash, isComplete } from './pull/puller';
import { createPusher, type Turn } from './push/pusher';
import { createStatusBoard } from './status';
import { createSupervisor } from './supervisor';
import { createTally, LONG_UPLOAD } from './tally';

export interface SyncParts {
  db: Database;
  server: Server;
  clock: Clock;
  network: Network;
  userId: string;
}

const lastSyncAt = storedValue<number | null>('sync.lastSyncAt', null);

/** Three lanes run side by side, so that a single edit waits for neither a bulk change nor a pull. */
export function createSync(parts: SyncParts): Sync {
  const { clock, network } = parts;
  const board = createStatusBoard();
  const supervisor = createSupervisor({ ...parts, board, load, resume });
  const { db, connection, run, during } = supervisor;
  const puller = createPuller({
    ...parts,
    db,
    server: connection,
    onProgress: (download) => board.update({ download }),
  });
  const pusher = createPusher({ ...parts, db, server: connection, catchUp });
  const tally = createTally(db, clock, board, () => pusher.sent.bulk);
  const subscriptions: Unsubscribe[] = [db.subscribe((topics) => topics.has('outbox') && outboxChanged())];
  let started = false;
  let pullOwed = false;

  const pushLanes: Record<Turn, Lane> = {
    single: createLane(() => run(() => push('single'))),
    bulk: createLane(() => run(() => tally.follow(() => push('bulk')))),
  };
  const pullLane = createLane(() => run(pull));

  async function load(): Promise<void> {
    // First, since a time of last sync with nothing pending reads as "synced".
    if (!(await tally.recount())) throw new Error('The outbox cannot be counted');
    board.update(
      await db.read(async (reader) => ({
        lastSyncAt: await lastSyncAt.get(reader),
        hasTrash: await hasTrash.get(reader),
      })),
    );
  }

  async function push(turn: Turn): Promise<void> {
    const [before, startedAt] = [pusher.sent[turn], clock.now()];
    try {
      await pusher.send(turn);
    } finally {
      if (pusher.sent[turn] > before) {
        pullOwed = true;
        await tally.recount();
      }
    }
    supervisor.resumeAfter(turn, await pusher.nextRetryIn(startedAt));
    if (started && pusher.sent[turn] > before) void pullLane();
  }

  async function pull(): Promise<void> {
    if (!pullOwed) return;
    pullOwed = false;
    try {
      const question = await puller.pull();
      const waitsForWifi = puller.waitsForWifi();
      board.update({ question, waitsForWifi });
      if (!question && !waitsForWifi && (await db.read(isComplete.get)))
        await db.write((tx) => lastSyncAt.set(tx, clock.now()));
      await load();
    } catch (error) {
      pullOwed = true;
      throw error;
    } finally {
      board.update({ download: null });
    }
  }

  async function catchUp(): Promise<boolean> {
    if (board.facts().question) return false;
    pullOwed = true;
    await pullLane();
    const { question, waitsForWifi } = board.facts();
    return !pullOwed && !question && !waitsForWifi && (await db.read(isComplete.get));
  }

  /** What one lane sends can free ops in the other, so they go round until a round changes nothing. */
  async function drain(turns: Turn[]): Promise<boolean> {
    for (;;) {
      const before = turns.map((turn) => pusher.moves[turn]);
      const results = await Promise.all(turns.map((turn) => pushLanes[turn]()));
      if (results.includes(false)) return false;
      if (turns.every((turn, index) => pusher.moves[turn] === before[index])) return true;
    }
  }

  /** A long upload carries on behind the pull, and behind the caller. */
  const sync = (): Promise<void> =>
    during(async () => {
      await tally.recount();
      const long = tally.bulkWaiting() >= LONG_UPLOAD;
      if (long) void during(() => drain(['single', 'bulk']));
      if (await drain(long ? ['single'] : ['single', 'bulk'])) await pullLane();
      await tally.recount();
    });

  function resume(): void {
    // Only a reply ends the trouble, and the job that failed may have left nothing to send.
    if (board.facts().trouble) pullOwed = true;
    if (started) void sync();
  }

  function outboxChanged(): void {
    tally.outboxChanged();
    if (started) Object.values(pushLanes).forEach((lane) => void lane());
  }

  function syncNow(): Promise<void> {
    return during(async () => {
      board.update({ talking: true });
      pullOwed = true;
      pusher.skipBackoffOnce();
      await connection.lift('maintenance');
      await sync();
    });
  }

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
          supervisor.forgetFailures();
          void syncNow();
        }),
      );
      void syncNow();
    },
    syncNow,
    sendPending: () =>
      during(async () => {
        await drain(['single', 'bulk']);
        await tally.recount();
      }),
    async refreshTrash() {
      let refreshed = false;
      await run(async () => {
        await puller.refreshTrash();
        await load();
        refreshed = true;
      });
      return refreshed;
    },
    async answer(yes) {
      const { question } = board.facts();
      if (!question) return;
      board.update({ question: null });
      if (await supervisor.guard(() => puller.answer(question, yes))) await syncNow();
      else board.update({ question });
    },
    async reconnected() {
      await supervisor.guard(() => connection.lift('revoked'));
      supervisor.forgetFailures();
      if (started) void syncNow();
    },
    async stop() {
      started = false;
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      tally.stop();
      await supervisor.stop();
    },
  };
}
