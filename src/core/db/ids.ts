import type { Transaction } from './database';
import { storedValue } from './values';

const nextId = storedValue('nextLocalId', 1);

/** Takes `count` consecutive local ids, for bookmarks or folders, and returns the first. */
export async function reserveIds(tx: Transaction, count: number): Promise<number> {
  const first = await nextId.get(tx);
  if (count > 0) await nextId.set(tx, first + count);
  return first;
}

/** For when the next id was lost. Giving out one that is in use would attach one bookmark's things to another. */
export async function reserveUsedIds(tx: Transaction, tables: readonly { name: string }[]): Promise<void> {
  let last = 0;
  for (const { name } of tables) {
    const columns = await tx.all<{ name: string }>(
      `SELECT name FROM pragma_table_info(?) WHERE type = 'INTEGER' AND name IN ('id', 'target', 'bookmark_id')`,
      [name],
    );
    for (const column of columns) {
      const [row] = await tx.all<{ id: number | null }>(`SELECT max(${column.name}) AS id FROM ${name}`);
      last = Math.max(last, row?.id ?? 0);
    }
  }
  await reserveIds(tx, last);
}
