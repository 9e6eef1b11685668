import type { QueuedOp } from '@/core/outbox/ops';
import { readOps } from '@/core/outbox/outbox';
import { findBlockers } from './dependencies';
import type { Desk } from './desk';
import { isDue, opsAfter } from './queue';
import { isSweeping } from './sweeping';

const PAGE = 50;

/**
 * Sends single edits one at a time, oldest first.
 * `waitingFor` remembers, from pass to pass, which op each sweeping op was found to wait for.
 */
export async function sendSingles(desk: Desk, waitingFor: Map<number, number>, skipBackoff: boolean): Promise<void> {
  const { db, clock } = desk;
  const tried = new Set<number>();
  const read = async (seq: number): Promise<QueuedOp | undefined> =>
    (await db.read((reader) => readOps(reader, 'seq = ?', [seq])))[0];

  async function blockerOf(queued: QueuedOp): Promise<number | undefined> {
    const remembered = waitingFor.get(queued.seq);
    if (remembered !== undefined && (await read(remembered))) return remembered;
    waitingFor.delete(queued.seq);
    const blocker = (await findBlockers(db, [queued])).get(queued.seq);
    if (blocker !== undefined && isSweeping(queued.op)) waitingFor.set(queued.seq, blocker);
    return blocker;
  }

  /** Sends what the op waits for first, even from the middle of a bulk change. Resolves to whether the op has left. */
  async function push(seq: number): Promise<boolean> {
    if (tried.has(seq)) return false;
    tried.add(seq);
    for (;;) {
      const queued = await read(seq);
      if (!queued) return true;
      if (queued.parked || !(skipBackoff || isDue(queued, clock.now()))) return false;
      let blocker = await blockerOf(queued);
      // It could be waiting for thousands, and the bulk lane sends those faster.
      if (blocker !== undefined && isSweeping(queued.op) && (await read(blocker))?.bulk) return false;
      if (blocker === undefined) {
        const outcome = await desk.send('single', queued, desk.newSurvey('single'));
        if (typeof outcome === 'object') blocker = outcome.waitsFor;
        else if (outcome !== 'superseded') return outcome === 'sent';
      }
      if (blocker !== undefined && !(await push(blocker))) return false;
    }
  }

  for (let last = 0; ;) {
    const page = await db.read((reader) => opsAfter(reader, false, last, PAGE));
    if (page.length === 0) return;
    for (const { seq } of page) await push((last = seq));
  }
}
