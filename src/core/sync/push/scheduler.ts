import { findBlockers } from '@/core/library/waiting';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { opsAfter, opsNumbered, traitsOf, type Priority, type QueuedOp } from '@/core/outbox';
import { isDue } from '../backoff';
import { locksClash, locksOf, type Locks } from './locks';
import type { PushContext } from './attempt';
import { planImport, sendFile } from './importLinks';
import { sendOp } from './sendOp';
import { createServerView } from './serverView';

/** One more slot is kept for single edits, which go in the order in which they were made. */
const BULK_SLOTS = 4;
const OPS_PER_READ = 250;
/** Links that are checked against one pull, and grouped into files by folder. */
const LINKS_PER_PLAN = 10_000;
/** So many first failures with no success between them are the server's fault, and going on would only load it. */
const FAILURES_IN_A_ROW = 20;

interface Job {
  single: boolean;
  ops: QueuedOp[];
  run(): Promise<void>;
}

export interface Scheduler {
  /** Sends all that can be sent now. One call at a time. Rejects at a fault that is no op's own, such as an outage. */
  sendAll(): Promise<void>;
  outboxChanged(): void;
  /** Ops that wait to be retried get one try before they are due. */
  retryEarly(): void;
}

interface Parts extends Omit<PushContext, 'view'> {
  /** Pulls, and resolves to whether the phone now knows all of the server's bookmarks. */
  catchUp(): Promise<boolean>;
  onSent(ops: { count: number; bulk: boolean }): void;
}

/** Single edits go first, then bulk changes, then imported links. `library/waiting.ts` says what must wait. */
export function createScheduler({ catchUp, onSent, ...parts }: Parts): Scheduler {
  const { db, clock } = parts;
  /** Waits that were costly to find out about. Each holds until its op has left, or until the next sync. */
  const waitsFor = new Map<number, number>();
  let triedEarly: Set<number> | null = null;
  let changed = false;
  let wake = (): void => {};

  const read = async (seq: number): Promise<QueuedOp | undefined> =>
    (await db.read((reader) => opsNumbered(reader, [seq])))[0];
  const mayTry = (queued: QueuedOp): boolean =>
    !queued.parked && (isDue(queued, clock.now()) || triedEarly?.has(queued.seq) === false);

  /** The op itself or else what it waits for, even from the middle of a bulk change. Undefined if that cannot go. */
  async function firstNeeded(queued: QueuedOp | undefined, visited = new Set<number>()): Promise<QueuedOp | undefined> {
    if (!queued || !mayTry(queued) || visited.has(queued.seq)) return undefined;
    const { seq, op } = queued;
    let blocker = waitsFor.has(seq) ? await read(waitsFor.get(seq)!) : undefined;
    if (!blocker) {
      waitsFor.delete(seq);
      const found = (await findBlockers(db, [queued])).get(seq);
      if (found === undefined) return queued;
      if (traitsOf(op).reach) waitsFor.set(seq, found);
      blocker = await read(found);
      if (!blocker) return firstNeeded(queued, visited);
    }
    // It could be waiting for thousands, which the other slots send faster.
    return traitsOf(op).reach && blocker.bulk ? undefined : firstNeeded(blocker, visited.add(seq));
  }

  async function sendAll(): Promise<void> {
    const context: PushContext = { ...parts, view: createServerView(parts) };
    const running = new Map<Job, Locks>();
    const errors: unknown[] = [];
    /** How far the outbox has been read for each priority. */
    const after: Record<Priority, number> = { single: 0, bulk: 0, newLinks: 0 };
    let bulkJobs: Job[] = [];
    let [moreBulk, sentBulk, canImport, failures] = [true, false, true, 0];

    const opJob = (queued: QueuedOp, single: boolean): Job => ({
      single,
      ops: [queued],
      async run() {
        // It may have waited long for its turn.
        if (JSON.stringify(await read(queued.seq)) !== JSON.stringify(queued)) return;
        const outcome = await sendOp(context, queued, !single);
        if (outcome === 'sent') noteSent(1, !single);
        else if (outcome !== 'superseded' && outcome !== 'waits') triedEarly?.add(queued.seq);
        if (outcome === 'serverError' && !single && queued.attempts === 0 && ++failures >= FAILURES_IN_A_ROW) {
          throw new UnexpectedReply(500);
        }
      },
    });

    function noteSent(count: number, bulk: boolean): void {
      if (count > 0) failures = 0;
      sentBulk ||= bulk && count > 0;
      onSent({ count, bulk });
    }

    async function nextSingle(): Promise<Job | undefined> {
      for (;;) {
        const [queued] = await db.read((reader) => opsAfter(reader, 'single', after.single, 1));
        const first = await firstNeeded(queued);
        if (first || !queued) return first && opJob(first, true);
        after.single = queued.seq;
      }
    }

    async function nextReady(priority: Priority, enough: number): Promise<QueuedOp[]> {
      const ready: QueuedOp[] = [];
      while (ready.length < enough) {
        const page = await db.read((reader) => opsAfter(reader, priority, after[priority], OPS_PER_READ));
        if (page.length === 0) break;
        after[priority] = page.at(-1)!.seq;
        const due = page.filter(mayTry);
        const blockers = await findBlockers(db, due);
        ready.push(...due.filter(({ seq }) => !blockers.has(seq)));
      }
      return ready;
    }

    /** A job itself, since it can take a pull. Links wait until nothing more can be freed, to fill the largest files. */
    async function findBulkJobs(): Promise<void> {
      after.single = 0;
      let ops = await nextReady('bulk', 1);
      if (ops.length === 0 && sentBulk) {
        [after.bulk, sentBulk] = [0, false];
        ops = await nextReady('bulk', 1);
      }
      const links = ops.length === 0 ? await nextReady('newLinks', LINKS_PER_PLAN) : [];
      moreBulk = ops.length + links.length > 0;
      const plan = await planImport(context, links, async () => (canImport &&= await catchUp()));
      noteSent(plan.arrived, true);
      const fileJobs = plan.files.map((file): Job => ({
        single: false,
        ops: file.links,
        async run() {
          noteSent(await sendFile(context, file), true);
          file.links.forEach(({ seq }) => triedEarly?.add(seq));
        },
      }));
      bulkJobs = [...fileJobs, ...[...ops, ...plan.oneByOne].map((queued) => opJob(queued, false))].reverse();
    }

    /** Starts the most urgent job that has a slot, unless it must wait for one that is running. */
    async function startNext(): Promise<boolean> {
      const bulkRunning = [...running.keys()].filter(({ single }) => !single).length;
      const single = running.size === bulkRunning ? await nextSingle() : undefined;
      const finder = moreBulk && bulkRunning === 0 ? { single: false, ops: [], run: findBulkJobs } : undefined;
      const job = single ?? (bulkRunning < BULK_SLOTS ? (bulkJobs.at(-1) ?? finder) : undefined);
      if (!job) return false;
      const locks = await db.read((reader) => locksOf(reader, job.ops));
      const clashes = ([other, held]: [Job, Locks]): boolean => other.ops.length > 0 && locksClash(locks, held);
      if (errors.length > 0 || (job.ops.length > 0 && [...running].some(clashes))) return false;

      if (job === bulkJobs.at(-1)) bulkJobs.pop();
      if (locks === 'everything') context.view.forgetTree();
      running.set(job, locks);
      void job
        .run()
        .catch((error: unknown) => errors.push(error))
        .then(() => {
          if (locks === 'everything') context.view.forgetTree();
          running.delete(job);
          wake();
        });
      return true;
    }

    for (changed = false; ;) {
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const wasIdle = running.size === 0;
      if (errors.length === 0 && (await startNext().catch((error: unknown) => void errors.push(error)))) continue;
      if (!wasIdle) await woken;
      else if (errors.length > 0 || !changed) break;
      // What was sent or changed may have freed ops that were passed over.
      else [after.single, after.bulk, after.newLinks, moreBulk, changed] = [0, 0, 0, true, false];
    }
    if (errors.length > 0) throw errors[0];
  }

  return {
    async sendAll() {
      const asked = triedEarly;
      await sendAll().finally(() => triedEarly === asked && (triedEarly = null));
    },
    outboxChanged() {
      changed = true;
      wake();
    },
    retryEarly() {
      triedEarly = new Set();
      waitsFor.clear();
      changed = true;
    },
  };
}
