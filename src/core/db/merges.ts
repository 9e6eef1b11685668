import type { Transaction } from './database';

/**
 * Gives the bookmark that stays what was stored beside the one that goes, such as its reading position.
 * The triggers on `merged_bookmarks` copy rather than move, so that undoing a merge finds everything in place.
 */
export async function followMerges(
  tx: Transaction,
  pairs: readonly (readonly [goneId: number, keptId: number])[],
): Promise<void> {
  if (pairs.length === 0) return;
  await tx.run('INSERT INTO merged_bookmarks SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(pairs),
  ]);
  tx.touch('articles');
}
