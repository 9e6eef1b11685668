import type { Notice } from '@/core/bookmark/model';
import type { Op, OpProblem, QueuedOp } from '@/core/outbox/ops';
import type { Server } from '@/core/nextcloud/server';
import type { Clock } from '@/core/ports';
import type { Database, Transaction } from '@/core/db/database';
import type { Strikes } from './strikes';
import type { Survey } from './survey';

export interface PushContext {
  db: Database;
  server: Server;
  clock: Clock;
  userId: string;
  strikes: Strikes;
  survey: Survey;
}

/** One try at one op: read, `claim`, write, and return what to record. It must be safe to repeat from any point. */
export interface Attempt<O extends Op = Op> extends PushContext {
  queued: QueuedOp<O>;
  /** The local id of the op's bookmark or folder. */
  target: number;
  /**
   * Call before each write. Throws `Superseded` if an edit has changed the op since it was read.
   * Notices are stored now, since after a lost reply the text that was replaced can no longer be read.
   */
  claim(notices?: readonly Notice[]): Promise<void>;
}

/** Records an op's result, in the transaction that takes it out of the outbox. */
export type Result = (tx: Transaction) => Promise<void>;

export class Superseded extends Error {}

/** Trying again cannot help, so the op is parked at once. */
export class Hopeless extends Error {
  constructor(readonly problem: OpProblem) {
    super(problem.kind);
  }
}

/** Only the server could tell that the op depends on an earlier one. */
export class MustWait extends Error {
  constructor(readonly seq: number) {
    super(`Waits for op ${seq}`);
  }
}

/** Going on now could get the route throttled. It costs no attempt. */
export class Postponed extends Error {}

export const notFound = (): Hopeless => new Hopeless({ kind: 'refused', status: 404, detail: 'Not found' });
export const noPermission = (): Hopeless => new Hopeless({ kind: 'noPermission' });
