import type { Reader, Transaction } from './database';

export interface StoredValue<T> {
  get(db: Reader): Promise<T>;
  set(tx: Transaction, value: T): Promise<void>;
}

/** A small JSON value that must change in the same transaction as the library. */
export function storedValue<T>(name: string, initial: T): StoredValue<T> {
  return {
    async get(db) {
      const [row] = await db.all<{ json: string }>('SELECT json FROM named_values WHERE name = ?', [name]);
      return row ? (JSON.parse(row.json) as T) : initial;
    },
    async set(tx, value) {
      await tx.run('INSERT OR REPLACE INTO named_values VALUES (?, ?)', [name, JSON.stringify(value)]);
    },
  };
}

/** Those whose names begin so read as their initial value again. */
export async function forgetValues(tx: Transaction, prefixes: readonly string[]): Promise<void> {
  for (const prefix of prefixes) await tx.run('DELETE FROM named_values WHERE instr(name, ?) = 1', [prefix]);
}
