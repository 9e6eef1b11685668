import pLimit from 'p-limit';
import { faultOf } from '@/core/log';
import type { SqlConnection, Unsubscribe } from '@/core/ports';

/** What a transaction changed, so that screens know which queries to repeat. */
export type Topic =
  | 'bookmarks'
  | 'folders'
  | 'tags'
  | 'trash'
  | 'outbox'
  | 'notices'
  | 'articles'
  | 'highlights'
  | 'positions'
  | 'readingFiles'
  | 'images'
  | 'stale';

export type Reader = Pick<SqlConnection, 'all'>;

export type Writer = Pick<SqlConnection, 'all' | 'run' | 'exec'>;

export interface Transaction extends Writer {
  /** Listeners hear of these topics once the job has finished. */
  touch(...topics: Topic[]): void;
}

export type Write = <T>(job: (tx: Transaction) => Promise<T>) => Promise<T>;

/**
 * One connection behind a queue, so that no query runs in the middle of somebody else's job.
 * A job must use the handle that it is given: calling the `Database` from inside one waits for ever.
 */
export interface Database {
  read<T>(job: (db: Reader) => Promise<T>): Promise<T>;
  /** One transaction, on disk by the time it resolves. */
  write: Write;
  /**
   * For storing thousands of rows. A commit encrypts every index page that was touched, so the steps share one,
   * while other jobs still get their turn between them. Steps are on disk once the batch resolves; if it rejects,
   * its latest steps may have been undone, each of them whole.
   */
  batch<T>(steps: (write: Write) => Promise<T>): Promise<T>;
  subscribe(listener: (topics: ReadonlySet<Topic>) => void): Unsubscribe;
  /** Lets queued jobs finish. Later jobs reject with `DatabaseClosed`. */
  close(): Promise<void>;
}

export class DatabaseClosed extends Error {}

export const USUAL_SETTINGS = 'PRAGMA cache_size = -5000; PRAGMA wal_autocheckpoint = 1000';
// Room for all of a batch's changed pages, which would otherwise be written out and read back many times.
const BATCH_SETTINGS = 'PRAGMA cache_size = -64000; PRAGMA wal_autocheckpoint = 0';

interface Batch {
  steps: number;
  undoneBy?: { error: unknown };
}

/** `onDamage` hears of each job that meets damage, whoever goes on to catch its error. */
export function createDatabase(connection: SqlConnection, onDamage?: (error: unknown) => void): Database {
  const listeners = new Set<(topics: ReadonlySet<Topic>) => void>();
  const inTurn = pLimit(1);
  let closing: Promise<void> | undefined;
  /** The transaction in progress, and the batch that is holding it open. */
  let open: { batch?: Batch; shown: Set<Topic> } | undefined;

  function reportDamage(error: unknown): never {
    if (faultOf(error) === 'damaged') onDamage?.(error);
    throw error;
  }

  const enqueue = <T>(job: () => Promise<T>): Promise<T> =>
    closing ? Promise.reject(new DatabaseClosed()) : inTurn(job).catch(reportDamage);

  function announce(topics: Set<Topic>): void {
    if (topics.size > 0) listeners.forEach((listener) => listener(topics));
  }

  async function commit(): Promise<void> {
    await connection.exec(open?.batch ? `COMMIT; ${USUAL_SETTINGS}` : 'COMMIT');
    open = undefined;
  }

  async function orRollBack<T>(work: () => Promise<T>): Promise<T> {
    try {
      return await work();
    } catch (error) {
      const { batch, shown = new Set<Topic>() } = open ?? {};
      if (batch) batch.undoneBy = { error };
      // After a full disk SQLite has already rolled back, and refuses to do it again.
      await connection.exec('ROLLBACK').catch(() => undefined);
      if (batch) await connection.exec(USUAL_SETTINGS).catch(() => undefined);
      open = undefined;
      announce(shown);
      throw error;
    }
  }

  /** A failure is reported to the batch whose steps it undoes, not to whoever needs the connection next. */
  async function commitBatch(): Promise<void> {
    if (open) await orRollBack(commit).catch(() => undefined);
  }

  /** Each part can take a while, so queries get a turn between them. */
  async function finishBatch(batch: Batch): Promise<void> {
    await enqueue(commitBatch);
    // What one step wrote can wait in the log for an ordinary commit, and so can what this fails to copy.
    if (batch.steps > 1) await enqueue(() => connection.exec('PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => undefined);
  }

  async function transact<T>(job: (tx: Transaction) => Promise<T>, batch?: Batch): Promise<T> {
    if (batch?.undoneBy) throw batch.undoneBy.error;
    if (open?.batch !== batch) await commitBatch();
    if (batch) batch.steps++;
    const touched = new Set<Topic>();
    const result = await orRollBack(async () => {
      if (!open) {
        open = { batch, shown: new Set() };
        await connection.exec(batch ? `${BATCH_SETTINGS}; BEGIN IMMEDIATE` : 'BEGIN IMMEDIATE');
      }
      const value = await job({
        all: (sql, params) => connection.all(sql, params),
        run: (sql, params) => connection.run(sql, params),
        exec: (script) => connection.exec(script),
        touch: (...topics) => topics.forEach((topic) => touched.add(topic)),
      });
      if (!batch) await commit();
      return value;
    });
    touched.forEach((topic) => open?.shown.add(topic));
    announce(touched);
    return result;
  }

  return {
    read: (job) => enqueue(() => job(connection)),
    write: (job) => enqueue(() => transact(job)),
    async batch(steps) {
      const batch: Batch = { steps: 0 };
      const result = await steps((job) => enqueue(() => transact(job, batch))).finally(() => finishBatch(batch));
      if (batch.undoneBy) throw batch.undoneBy.error;
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => (closing ??= enqueue(() => commitBatch().then(() => connection.close()))),
  };
}
