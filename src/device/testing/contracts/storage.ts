const KEY = '5a'.repeat(32);

const fails = (promise) =>
  promise.then(
    () => false,
    () => true,
  );

const withConnection =
  (job) =>
  async ({ databases }) => {
    const storage = databases.file('tassel.db');
    const db = await storage.open(KEY);
    try {
      return await job(db);
    } finally {
      await db.close();
      await storage.destroy();
    }
  };

export const STORAGE = {
  'keeps rows from one opening to the next, until it is destroyed': [
    { before: false, mode: 'wal', kept: [{ a: 1 }], stored: true, destroyed: false, tablesLeft: [] },
    async ({ databases }) => {
      const storage = databases.file('tassel.db');
      await storage.destroy();
      const before = await storage.exists();
      let db = await storage.open(KEY);
      const [{ journal_mode: mode }] = await db.all('PRAGMA journal_mode = WAL');
      await db.exec('CREATE TABLE t (a); INSERT INTO t VALUES (1)');
      await db.close();
      const stored = await storage.exists();
      db = await storage.open(KEY);
      const kept = await db.all('SELECT a FROM t');
      await db.close();
      await storage.destroy();
      const destroyed = await storage.exists();
      const tablesLeft = await withConnection((again) => again.all('SELECT name FROM sqlite_schema'))({ databases });
      return { before, mode, kept, stored, destroyed, tablesLeft };
    },
  ],
  'keeps several files open and apart, and destroys one alone': [
    { read: [0, 1, 2, 3, 4], left: ['1.db', '2.db', '3.db', '4.db'], stillOpen: [{ a: 4 }] },
    async ({ databases }) => {
      const files = [0, 1, 2, 3, 4].map((number) => databases.file(`${number}.db`));
      const open = await Promise.all(files.map((file) => file.open(KEY)));
      for (const [number, db] of open.entries()) {
        await db.exec(`PRAGMA journal_mode = WAL; CREATE TABLE t (a); INSERT INTO t VALUES (${number})`);
      }
      const read = await Promise.all(open.map(async (db) => (await db.all('SELECT a FROM t'))[0].a));
      await open[0].close();
      await files[0].destroy();
      const left = (await databases.names()).filter((name) => /^0|^\d\.db$/.test(name)).sort();
      const stillOpen = await open[4].all('SELECT a FROM t');
      for (const db of open.slice(1)) await db.close();
      for (const file of files) await file.destroy();
      return { read, left, stillOpen };
    },
  ],
  'binds each value with its own type, and reads it back': [
    [
      ['integer', 7],
      ['integer', -1],
      ['integer', 1_767_225_600_000_123],
      ['real', 1.5],
      ['text', 'Grüße 日本 🔖'],
      ['text', ''],
      ['null', null],
      ['blob', [0, 255, 7]],
    ],
    withConnection(async (db) => {
      const read = [];
      for (const sent of [7, -1, 1_767_225_600_000_123, 1.5, 'Grüße 日本 🔖', '', null, Uint8Array.of(0, 255, 7)]) {
        const [{ type, value }] = await db.all('SELECT typeof(?1) AS type, ?1 AS value', [sent]);
        read.push([type, value instanceof Uint8Array ? [...value] : value]);
      }
      return read;
    }),
  ],
  'counts changed rows, and returns rows from a write once': [
    { changes: 2, returned: [{ a: 3 }, { a: 4 }], rows: [{ n: 4 }] },
    withConnection(async (db) => {
      await db.exec('CREATE TABLE t (a)');
      const { changes } = await db.run('INSERT INTO t VALUES (?), (?)', [1, 2]);
      const returned = await db.all('INSERT INTO t VALUES (3), (4) RETURNING a');
      return { changes, returned, rows: await db.all('SELECT count(*) AS n FROM t') };
    }),
  ],
  'runs each statement of a script to its end, so that all free pages are given back': [
    [{ freelist_count: 0 }],
    withConnection(async (db) => {
      await db.exec(`PRAGMA auto_vacuum = INCREMENTAL; CREATE TABLE t AS SELECT zeroblob(100000); DELETE FROM t;
        PRAGMA incremental_vacuum`);
      return db.all('PRAGMA freelist_count');
    }),
  ],
  'rejects a failing statement and can run it again': [
    { failed: true, misspelt: true, changes: 1 },
    withConnection(async (db) => {
      await db.exec('CREATE TABLE t (a UNIQUE); INSERT INTO t VALUES (1)');
      const insert = (value) => db.run('INSERT INTO t VALUES (?)', [value]);
      return { failed: await fails(insert(1)), misspelt: await fails(db.all('SELEC')), ...(await insert(2)) };
    }),
  ],
  'has a full-text index that keeps no text': [
    [{ rowid: 1 }],
    withConnection(async (db) => {
      await db.exec(
        `CREATE VIRTUAL TABLE t USING fts5 (a, content = '', contentless_delete = 1); INSERT INTO t VALUES ('sourdough')`,
      );
      return db.all('SELECT rowid FROM t WHERE t MATCH ?', ['sourdough']);
    }),
  ],
};
