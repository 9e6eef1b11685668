import { Directory, File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Databases, SqlStorage, SqlValue } from '@/core/ports';

/** expo-sqlite makes it with the first database, and only removing the app removes it. */
const folder = (): Directory => new Directory(Paths.document, 'SQLite');

const exists = async (name: string): Promise<boolean> => new File(folder(), name).exists;

/** iOS binds every number as a float, which SQL would print as `1.0`. Only a bigint binds as an integer there. */
const bindable = (params: readonly SqlValue[]) =>
  params.map((value) =>
    Platform.OS === 'ios' && Number.isInteger(value) ? BigInt(value as number) : value,
  ) as SQLiteBindValue[];

const file = (name: string): SqlStorage => ({
  exists: () => exists(name),
  async open(key) {
    // A shared connection would already have a key, and would ignore this one.
    const db = await openDatabaseAsync(name, { useNewConnection: true });
    await db.execAsync(`PRAGMA key = "x'${key}'"`);
    return {
      exec: (script) => db.execAsync(script),
      run: async (sql, params = []) => ({ changes: (await db.runAsync(sql, bindable(params))).changes }),
      all: (sql, params = []) => db.getAllAsync(sql, bindable(params)),
      close: () => db.closeAsync(),
    };
  },
  async destroy() {
    if (await exists(name)) await deleteDatabaseAsync(name);
  },
});

export const databases: Databases = {
  file,
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : null,
};
