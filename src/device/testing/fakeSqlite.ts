import Sqlite from 'better-sqlite3-multiple-ciphers';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { device, inProcess, isAndroid } from './device';
import { kotlinOf, nativeError, swiftOf } from './librarySource';

const EXCEPTIONS = isAndroid ? kotlinOf('expo-sqlite', 'SQLExceptions') : swiftOf('expo-sqlite', 'Exceptions');
const CORE_EXCEPTIONS = kotlinOf('expo-modules-core', 'exception/CodedException');

/** Android binds whole numbers as integers. iOS binds all numbers as floats, and cuts text at a NUL. */
function bound(value) {
  if (isAndroid && typeof value === 'bigint')
    throw nativeError(CORE_EXCEPTIONS, 'ArgumentCastException', 'Cannot convert a bigint');
  if (isAndroid) return Number.isInteger(value) ? BigInt(value) : value;
  return typeof value === 'string' ? value.split('\0')[0] : value;
}

const column = (value) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value);

/** expo-sqlite's native module, over real SQLite in SQLCipher's format. */
export function fakeSqlite(process) {
  const open = new Set();
  const closeAll = () => open.forEach((database) => database.close());
  process.events.on('exit', closeAll).on('reset', closeAll);

  class NativeDatabase {
    constructor(path) {
      this.path = path;
    }
    initAsync = inProcess(process, () => {
      this.sqlite = new Sqlite(this.path).exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4`);
      open.add(this);
    });
    execAsync = inProcess(process, (script) => void this.sqlite.exec(script));
    prepareAsync = inProcess(process, (native, sql) => void (native.statement = this.sqlite.prepare(sql)));
    closeAsync = inProcess(process, () => this.close());
    close() {
      open.delete(this);
      this.sqlite.close();
    }
  }

  class NativeStatement {
    runAsync = inProcess(process, (_database, primitives, blobs) => {
      const values = Object.entries({ ...primitives, ...blobs }).map(([index, value]) => [+index + 1, bound(value)]);
      const isNumbered = /\?\d/.test(this.statement.source);
      const params = isNumbered ? [Object.fromEntries(values)] : values.map(([, value]) => value);
      if (!this.statement.reader) return { changes: this.statement.run(...params).changes, firstRowValues: [] };
      const rows = this.statement.raw().all(...params);
      const [firstRowValues = [], ...rest] = rows.map((row) => row.map(column));
      this.rest = rest;
      return { changes: rows.length, firstRowValues };
    });
    getAllAsync = async () => this.rest;
    getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
    finalizeAsync = async () => undefined;
  }

  return {
    NativeDatabase,
    NativeStatement,
    get defaultDatabaseDirectory() {
      return join(device.disk, 'documents/SQLite');
    },
    ensureDatabasePathExistsAsync: inProcess(process, (path) => void mkdirSync(dirname(path), { recursive: true })),
    deleteDatabaseAsync: inProcess(process, (path) => {
      if ([...open].some((database) => database.path === path))
        throw nativeError(EXCEPTIONS, 'DeleteDatabaseException', 'It is open');
      if (!existsSync(path)) throw nativeError(EXCEPTIONS, 'DatabaseNotFoundException', `Database '${path}' not found`);
      for (const suffix of ['', '-journal', '-wal', '-shm']) rmSync(path + suffix, { force: true });
    }),
  };
}
