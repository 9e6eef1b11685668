import Sqlite from 'better-sqlite3-multiple-ciphers';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Databases, SqlConnection, SqlStorage, SqlValue } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { openDatabase } from '@/core/db/openDatabase';

export const TEST_KEY = '5a'.repeat(32);

/** Real SQLite: in SQLCipher's format at `path`, or in memory without one. */
export function nodeStorage(path?: string): SqlStorage {
  return {
    exists: async () => path !== undefined && existsSync(path),
    async open(key) {
      const sqlite = new Sqlite(path ?? ':memory:');
      if (path) sqlite.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${key}'"`);
      return connectionTo(sqlite);
    },
    async destroy() {
      if (path) for (const suffix of ['', '-wal', '-shm']) rmSync(path + suffix, { force: true });
    },
  };
}

export const nodeDatabases = (folder?: string): Databases => ({
  file: (name) => nodeStorage(folder && join(folder, name)),
  names: async () => (folder ? readdirSync(folder) : []),
});

export const openTestDatabase = (path?: string): Promise<Database> => openDatabase(nodeStorage(path), TEST_KEY);

function connectionTo(sqlite: Sqlite.Database): SqlConnection {
  const statements = new Map<string, Sqlite.Statement>();
  const prepared = (sql: string) => statements.get(sql) ?? statements.set(sql, sqlite.prepare(sql)).get(sql)!;
  // This driver binds every number as a float, and takes `?1` for a named parameter.
  const bound = (sql: string, params: readonly SqlValue[]): unknown[] => {
    const values = params.map((value) => (Number.isInteger(value) ? BigInt(value as number) : value));
    return /\?\d/.test(sql) ? [Object.fromEntries(values.map((value, index) => [index + 1, value]))] : values;
  };
  return {
    exec: async (script) => void sqlite.exec(script),
    run: async (sql, params = []) => ({ changes: prepared(sql).run(...bound(sql, params)).changes }),
    all: async <Row>(sql: string, params: readonly SqlValue[] = []) =>
      prepared(sql).all(...bound(sql, params)) as Row[],
    close: async () => void sqlite.close(),
  };
}
