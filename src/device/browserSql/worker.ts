import initSqlite, { type Database, type PreparedStatement, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../core/ports';
import type { Call, WorkerCalls, WorkerMessage } from './protocol';

const FILE = '/tassel.db';
const MAX_STATEMENTS = 300;
/** After a reload, the old page's worker takes a moment to end. */
const RELOAD_GRACE_MS = 1500;

const tell = (message: WorkerMessage) => postMessage(message);

/** The lock is held for the worker's life: starting the pool beside another one fails. */
function takeTurn(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => tell({ turn: 'anotherTab' }), RELOAD_GRACE_MS);
    void navigator.locks.request(FILE, () => {
      clearTimeout(timer);
      tell({ turn: 'ours' });
      resolve();
      return new Promise(() => undefined);
    });
  });
}

function callsOn(pool: SAHPoolUtil): WorkerCalls {
  const statements = new Map<string, PreparedStatement>();
  let db: Database;

  function forgetStatements() {
    statements.forEach((statement) => statement.finalize());
    statements.clear();
  }

  function query<Row>(sql: string, params: readonly SqlValue[] = []): Row[] {
    if (statements.size > MAX_STATEMENTS) forgetStatements();
    const statement = statements.get(sql) ?? db.prepare(sql);
    statements.set(sql, statement);
    try {
      if (params.length > 0) statement.bind(params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.get({}) as Row);
      statement.reset(true);
      return rows;
    } catch (error) {
      statements.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    exists: async () => pool.getFileNames().includes(FILE),
    async open() {
      db = new pool.OpfsSAHPoolDb(FILE);
      // Without shared memory, SQLite allows a write-ahead log only under an exclusive lock.
      db.exec('PRAGMA locking_mode = EXCLUSIVE');
    },
    exec: async (script) => void db.exec(script),
    async run(sql, params) {
      query(sql, params);
      return { changes: db.changes() };
    },
    all: async (sql, params) => query(sql, params),
    async close() {
      forgetStatements();
      db.close();
    },
    destroy: () => pool.wipeFiles(),
  };
}

const ready = Promise.all([initSqlite(), takeTurn()]).then(async ([sqlite]) => {
  // By default a failed start deletes the database.
  return callsOn(await sqlite.installOpfsSAHPoolVfs({ name: 'tassel', preserveOnInitFailure: true }));
});

addEventListener('message', async ({ data: { id, method, args } }: MessageEvent<Call>) => {
  try {
    tell({ id, result: await Reflect.apply((await ready)[method], undefined, args) });
  } catch (error) {
    tell({ id, error: String(error) });
  }
});
