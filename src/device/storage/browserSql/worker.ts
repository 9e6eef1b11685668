import initSqlite, {
  type Database,
  type PreparedStatement,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '@/core/ports';
import type { Call, Reply, TurnCalls, WorkerCalls } from './protocol';

const LOCK = '/tassel.db';
const FILE_SUFFIXES = ['', '-journal', '-wal'];
const MAX_STATEMENTS = 300;
/** After a reload, the old page's worker takes a moment to end. */
const RELOAD_GRACE_MS = 1500;

/** The lock is held for the worker's life: starting the pool beside another one fails. */
const turn = new Promise<void>((resolve) => {
  void navigator.locks.request(LOCK, () => {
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

interface Connection {
  db: Database;
  statements: Map<string, PreparedStatement>;
}

function forgetStatements({ statements }: Connection): void {
  statements.forEach((statement) => statement.finalize());
  statements.clear();
}

function query(connection: Connection, sql: string, params: readonly SqlValue[] = []): unknown[] {
  const { db, statements } = connection;
  if (statements.size > MAX_STATEMENTS) forgetStatements(connection);
  const statement = statements.get(sql) ?? db.prepare(sql);
  statements.set(sql, statement);
  try {
    if (params.length > 0) statement.bind(params);
    const rows: unknown[] = [];
    while (statement.step()) rows.push(statement.get({}));
    statement.reset(true);
    return rows;
  } catch (error) {
    statements.delete(sql);
    statement.finalize();
    throw error;
  }
}

function callsOn({ capi }: Sqlite3Static, pool: SAHPoolUtil): WorkerCalls {
  const connections = new Map<string, Connection>();
  const to = (name: string): Connection => connections.get(name)!;
  const opening = new Set<string>();

  return {
    names: async () => pool.getFileNames().map((path) => path.slice(1)),
    async open(name) {
      // The pool has a fixed number of files, and an open database may take one more at any time.
      const mayGrow = opening.add(name).size + connections.size;
      await pool.reserveMinimumCapacity(pool.getFileCount() + mayGrow * FILE_SUFFIXES.length);
      opening.delete(name);
      const db = new pool.OpfsSAHPoolDb(`/${name}`);
      // Without shared memory, SQLite allows a write-ahead log only under an exclusive lock.
      db.exec('PRAGMA locking_mode = EXCLUSIVE');
      connections.set(name, { db, statements: new Map() });
    },
    async exec(name, script) {
      const { db } = to(name);
      // As on phones. `db.exec` stops each statement at its first row, and so would free only one page of a vacuum.
      db.checkRc(capi.sqlite3_exec(db, script, 0, 0, 0));
    },
    async run(name, sql, params) {
      query(to(name), sql, params);
      return { changes: to(name).db.changes() };
    },
    all: async (name, sql, params) => query(to(name), sql, params),
    async close(name) {
      forgetStatements(to(name));
      to(name).db.close();
      connections.delete(name);
    },
    destroy: async (name) => FILE_SUFFIXES.forEach((suffix) => pool.unlink(`/${name}${suffix}`)),
  };
}

const ready = Promise.all([initSqlite(), turn]).then(async ([sqlite]) => {
  // By default a failed start deletes the database.
  return callsOn(sqlite, await sqlite.installOpfsSAHPoolVfs({ name: 'tassel', preserveOnInitFailure: true }));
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
