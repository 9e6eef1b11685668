import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlStorage, SqlValue } from '../core/ports';

const NAME = 'tassel.db';

const exists = async () => new File(Paths.document, 'SQLite', NAME).exists;

export const sqlStorage: SqlStorage = {
  exists,
  async open(key) {
    // A shared connection would already have a key, and would ignore this one.
    const db = await openDatabaseAsync(NAME, { useNewConnection: true });
    await db.execAsync(`PRAGMA key = "x'${key}'"`);
    return {
      exec: (script) => db.execAsync(script),
      run: async (sql, params = []) => ({ changes: (await db.runAsync(sql, params as SqlValue[])).changes }),
      all: (sql, params = []) => db.getAllAsync(sql, params as SqlValue[]),
      close: () => db.closeAsync(),
    };
  },
  async destroy() {
    if (await exists()) await deleteDatabaseAsync(NAME);
  },
};
