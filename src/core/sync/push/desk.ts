import type { QueuedOp } from '@/core/outbox/ops';
import { readOps } from '@/core/outbox/outbox';
import type { PushContext } from './attempt';
import { createGate } from './concurrency';
import { needsOf } from './needs';
import { sendOp, type Outcome } from './sendOp';
import { createStrikes } from './strikes';
import { createSurvey, type Survey } from './survey';

export type Turn = 'single' | 'bulk';

/** What the two push lanes share, so that they never send one op twice or get in each other's way. */
export interface Desk extends Omit<PushContext, 'survey'> {
  /** Ops that have reached the server. */
  sent: Record<Turn, number>;
  /** Grows whenever another pass could find something new to do. */
  moves: Record<Turn, number>;
  newSurvey(turn: Turn): Survey;
  /** Runs `job` with those of the ops that the other lane is not sending. */
  hold<Q extends QueuedOp, T>(ops: readonly Q[], job: (ops: Q[]) => Promise<T>): Promise<T>;
  send(turn: Turn, queued: QueuedOp, survey: Survey): Promise<Outcome | 'taken'>;
  count(turn: Turn, sent: number): void;
}

export function createDesk(parts: Omit<PushContext, 'survey' | 'strikes'>): Desk {
  const { db, server, clock, userId } = parts;
  const busy = new Set<number>();
  const gate = createGate();
  let bulkSurvey: Survey | undefined;

  const desk: Desk = {
    ...parts,
    strikes: createStrikes(db, clock),
    sent: { single: 0, bulk: 0 },
    moves: { single: 0, bulk: 0 },
    newSurvey(turn) {
      const survey = createSurvey(db, server, userId, { shared: turn === 'bulk' });
      return turn === 'bulk' ? (bulkSurvey = survey) : survey;
    },
    async hold(ops, job) {
      const free = ops.filter(({ seq }) => !busy.has(seq));
      free.forEach(({ seq }) => busy.add(seq));
      try {
        const needs = await needsOf(db, free);
        return await gate(needs, () => job(free).finally(() => needs === 'everything' && bulkSurvey?.forgetTree()));
      } finally {
        free.forEach(({ seq }) => busy.delete(seq));
      }
    },
    send: (turn, queued, survey) =>
      desk.hold([queued], async (free) => {
        if (free.length === 0) return 'taken';
        // It may have waited long for its turn, and an edit or the other lane may have got to it first.
        const [current] = await db.read((reader) => readOps(reader, 'seq = ?', [queued.seq]));
        const isAsRead = JSON.stringify(current) === JSON.stringify(queued);
        const outcome = isAsRead ? await sendOp({ ...desk, survey }, queued) : 'superseded';
        if (outcome === 'sent') desk.count(turn, 1);
        if (outcome === 'superseded') desk.moves[turn]++;
        return outcome;
      }),
    count(turn, sent) {
      desk.sent[turn] += sent;
      desk.moves[turn] += sent;
    },
  };
  return desk;
}
