import type { SqlConnection, Unsubscribe } from '../ports';

/** What a transaction changed, so that screens know which queries to repeat. */
export type Topic = 'bookmarks' | 'folders' | 'tags' | 'trash' | 'outbox' | 'notices' | 'articles' | 'icons' | 'stale';

export type Reader = Pick<SqlConnection, 'all'>;

export interface Transaction extends Pick<SqlConnection, 'all' | 'run' | 'exec'> {
  /** Listeners hear of these topics once the transaction has committed. */
  touch(...topics: Topic[]): void;
}

/**
 * One connection behind a queue, so that no query runs inside somebody else's transaction.
 * A job must use the handle that it is given: calling the `Database` from inside one waits for ever.
 */
export interface Database {
  read<T>(job: (db: Reader) => Promise<T>): Promise<T>;
  write<T>(job: (tx: Transaction) => Promise<T>): Promise<T>;
  subscribe(listener: (topics: ReadonlySet<Topic>) => void): Unsubscribe;
  /** Lets queued jobs finish. Later jobs reject with `DatabaseClosed`. */
  close(): Promise<void>;
}

export class DatabaseClosed extends Error {}

export function createDatabase(connection: SqlConnection): Database {
  const listeners = new Set<(topics: ReadonlySet<Topic>) => void>();
  let tail: Promise<unknown> = Promise.resolve();
  let closing: Promise<void> | undefined;

  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    if (closing) return Promise.reject(new DatabaseClosed());
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  }

  async function transact<T>(job: (tx: Transaction) => Promise<T>): Promise<T> {
    const touched = new Set<Topic>();
    let result: T;
    await connection.exec('BEGIN IMMEDIATE');
    try {
      result = await job({
        all: (sql, params) => connection.all(sql, params),
        run: (sql, params) => connection.run(sql, params),
        exec: (script) => connection.exec(script),
        touch: (...topics) => topics.forEach((topic) => touched.add(topic)),
      });
      await connection.exec('COMMIT');
    } catch (error) {
      // After a full disk SQLite has already rolled back, and refuses to do it again.
      await connection.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
    if (touched.size > 0) listeners.forEach((listener) => listener(touched));
    return result;
  }

  return {
    read: (job) => enqueue(() => job(connection)),
    write: (job) => enqueue(() => transact(job)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => (closing ??= enqueue(() => connection.close())),
  };
}
