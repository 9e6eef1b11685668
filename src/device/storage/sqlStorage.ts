import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { SqlStorage, SqlValue } from '@/core/ports';

const NAME = 'tassel.db';

const exists = async (): Promise<boolean> => new File(Paths.document, 'SQLite', NAME).exists;

/** iOS binds every number as a float, which SQL would print as `1.0`. Only a bigint binds as an integer there. */
const bindable = (params: readonly SqlValue[]) =>
  params.map((value) =>
    Platform.OS === 'ios' && Number.isInteger(value) ? BigInt(value as number) : value,
  ) as SQLiteBindValue[];

export const sqlStorage: SqlStorage = {
  exists,
  async open(key) {
    // A shared connection would already have a key, and would ignore this one.
    const db = await openDatabaseAsync(NAME, { useNewConnection: true });
    await db.execAsync(`PRAGMA key = "x'${key}'"`);
    return {
      exec: (script) => db.execAsync(script),
      run: async (sql, params = []) => ({ changes: (await db.runAsync(sql, bindable(params))).changes }),
      all: (sql, params = []) => db.getAllAsync(sql, bindable(params)),
      close: () => db.closeAsync(),
    };
  },
  async destroy() {
    if (await exists()) await deleteDatabaseAsync(NAME);
  },
};
