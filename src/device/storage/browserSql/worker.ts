import initSqlite, { type Database, type PreparedStatement, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '@/core/ports';
import type { Call, Reply, TurnCalls, WorkerCalls } from './protocol';

const FILE = '/tassel.db';
const MAX_STATEMENTS = 300;
/** After a reload, the old page's worker takes a moment to end. */
const RELOAD_GRACE_MS = 1500;

/** The lock is held for the worker's life: starting the pool beside another one fails. */
const turn = new Promise<void>((resolve) => {
  void navigator.locks.request(FILE, () => {
    resolve();
    return new Promise(() => undefined);
  });
});

const turnCalls: TurnCalls = {
  isOpenElsewhere: () =>
    Promise.race([
      turn.then(() => false),
      new Promise<boolean>((resolve) => setTimeout(resolve, RELOAD_GRACE_MS, true)),
    ]),
  awaitTurn: () => turn,
};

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

const ready = Promise.all([initSqlite(), turn]).then(async ([sqlite]) => {
  // By default a failed start deletes the database.
  return callsOn(await sqlite.installOpfsSAHPoolVfs({ name: 'tassel', preserveOnInitFailure: true }));
});

const tell = (reply: Reply) => postMessage(reply);

addEventListener('message', async ({ data: { id, method, args } }: MessageEvent<Call>) => {
  try {
    const calls = method in turnCalls ? turnCalls : await ready;
    tell({ id, result: await Reflect.apply(Reflect.get(calls, method), undefined, args) });
  } catch (error) {
    tell({ id, error: String(error) });
  }
});
