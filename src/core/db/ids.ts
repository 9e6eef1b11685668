import type { Transaction } from './database';
import { storedValue } from './values';

const nextId = storedValue('nextLocalId', 1);

/** Takes `count` consecutive local ids, for bookmarks or folders, and returns the first. */
export async function reserveIds(tx: Transaction, count: number): Promise<number> {
  const first = await nextId.get(tx);
  if (count > 0) await nextId.set(tx, first + count);
  return first;
}
