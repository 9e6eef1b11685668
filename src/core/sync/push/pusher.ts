import type { Server } from '@/core/nextcloud/server';
import type { Clock } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { LONGEST_DELAY_MS } from '../backoff';
import { sendBulk, type CatchUp } from './bulk';
import { createDesk, type Desk, type Turn } from './desk';
import { nextDeadline } from './queue';
import { sendSingles } from './singles';

export type { Turn };

export interface Pusher extends Pick<Desk, 'sent' | 'moves'> {
  /** One pass over the ops that are due and wait for no other. Rejects at an outage. */
  send(turn: Turn): Promise<void>;
  /** The next pass also tries the single edits that are waiting to be retried. */
  skipBackoffOnce(): void;
  /** Null when no op has come due, or will, since a pass that began at this time. */
  nextRetryIn(passStartedAt: number): Promise<number | null>;
}

interface Parts {
  db: Database;
  server: Server;
  clock: Clock;
  userId: string;
  catchUp: CatchUp;
}

export function createPusher({ db, server, clock, userId, catchUp }: Parts): Pusher {
  const desk = createDesk({ db, server, clock, userId });
  const waitingFor = new Map<number, number>();
  let eager = false;
  return {
    sent: desk.sent,
    moves: desk.moves,
    send(turn) {
      if (turn === 'bulk') return sendBulk(desk, catchUp);
      const skipBackoff = eager;
      eager = false;
      return sendSingles(desk, waitingFor, skipBackoff);
    },
    skipBackoffOnce: () => void (eager = true),
    async nextRetryIn(passStartedAt) {
      const deadline = await db.read((reader) => nextDeadline(reader, passStartedAt));
      return deadline === null ? null : Math.min(Math.max(deadline - clock.now(), 0), LONGEST_DELAY_MS);
    },
  };
}
