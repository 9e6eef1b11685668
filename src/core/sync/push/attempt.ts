import type { BookmarkId, Notice } from '@/core/bookmark/model';
import type { Database, Transaction } from '@/core/db/database';
import type { Server } from '@/core/nextcloud/server';
import { isShelved, opsOn, type Op, type OpProblem, type QueuedOp } from '@/core/outbox';
import type { Clock } from '@/core/ports';
import type { ServerView } from './serverView';

export interface PushContext {
  db: Database;
  server: Server;
  clock: Clock;
  userId: string;
  view: ServerView;
}

/** One try at one op: read, `claim`, write, and return what to record. It must be safe to repeat from any point. */
export interface Attempt<O extends Op = Op> extends PushContext {
  queued: QueuedOp<O>;
  /** The local id of the op's bookmark or folder. */
  target: number;
  /** Many like it follow, so a read of the whole account pays. */
  inBulk: boolean;
  /** Call before each write, with what the user must be told once it has happened. Throws `Superseded`. */
  claim(notices?: readonly Notice[]): Promise<void>;
}

/** Records an op's result, in the transaction that takes it out of the outbox. */
export type Result = (tx: Transaction) => Promise<void>;

/** An edit has changed the op since it was read. */
export class Superseded extends Error {}

/** Going on now could get the route throttled. It costs no attempt. */
export class Postponed extends Error {}

/** Trying again cannot help, so the op is parked at once. */
export class Hopeless extends Error {
  constructor(readonly problem: OpProblem) {
    super(problem.kind);
  }
}

export const notFound = (): Hopeless => new Hopeless({ kind: 'refused', status: 404, detail: 'Not found' });
export const noPermission = (): Hopeless => new Hopeless({ kind: 'noPermission' });

export class MustWait extends Error {
  constructor(readonly seq: number) {
    super(`Waits for op ${seq}`);
  }
}

/** Throws `MustWait` if any of these other cards, which stand for the same link, has an earlier op. */
export async function waitForCards({ db, queued }: Attempt, cards: readonly BookmarkId[]): Promise<void> {
  const ops = await db.read((reader) => opsOn(reader, cards));
  const earlier = ops.find(({ seq, target, op }) => seq < queued.seq && target !== queued.target && !isShelved(op));
  if (earlier) throw new MustWait(earlier.seq);
}
