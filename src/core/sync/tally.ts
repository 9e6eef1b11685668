import type { Clock } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { createLane } from './lane';
import type { StatusBoard } from './status';

/** Below this many bulk ops, an upload is over before anyone could read its progress. */
export const LONG_UPLOAD = 100;

const RECOUNT_MS = 250;

/** Keeps the outbox's counts and an upload's progress in the status. */
export interface Tally {
  /** Resolves to whether the outbox could be read. */
  recount(): Promise<boolean>;
  /** Counting visits the whole outbox, so a long one is counted only now and then. */
  outboxChanged(): void;
  bulkWaiting(): number;
  /** Shows progress while `upload` runs. */
  follow(upload: () => Promise<void>): Promise<void>;
  stop(): void;
}

const COUNTS = `SELECT
  (SELECT count(*) FROM outbox) AS pending,
  (SELECT count(*) FROM outbox WHERE parked = 1) AS parked,
  (SELECT count(*) FROM outbox WHERE parked = 0 AND bulk = 0) AS single`;

export function createTally(db: Database, clock: Clock, board: StatusBoard, bulkSent: () => number): Tally {
  let waiting = 0;
  let upload: { since: number; sentBefore: number } | null = null;
  let cancelTimer: (() => void) | undefined;

  function showProgress(): void {
    const done = upload ? bulkSent() - upload.sentBefore : 0;
    if (!upload || done + waiting < LONG_UPLOAD) return board.update({ upload: null });
    const elapsedMs = clock.now() - upload.since;
    const secondsLeft = done >= LONG_UPLOAD && elapsedMs > 0 ? Math.ceil((waiting * elapsedMs) / done / 1000) : null;
    board.update({ upload: { kind: 'upload', done, total: done + waiting, secondsLeft } });
  }

  const recount = createLane(async () => {
    const [counts] = await db
      .read((reader) => reader.all<{ pending: number; parked: number; single: number }>(COUNTS))
      .catch(() => []);
    if (!counts) return false;
    waiting = counts.pending - counts.parked - counts.single;
    board.update({ pending: counts.pending, parked: counts.parked });
    showProgress();
    return true;
  });

  return {
    recount,
    outboxChanged() {
      if (waiting < LONG_UPLOAD) return void recount();
      cancelTimer ??= clock.after(RECOUNT_MS, () => {
        cancelTimer = undefined;
        void recount();
      });
    },
    bulkWaiting: () => waiting,
    async follow(send) {
      upload = { since: clock.now(), sentBefore: bulkSent() };
      try {
        await send();
      } finally {
        upload = null;
        showProgress();
      }
    },
    stop: () => cancelTimer?.(),
  };
}
