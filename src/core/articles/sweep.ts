import type { Transaction } from '@/core/db/database';
import { DELETED_FOR_EVER, forgetDeleted } from '@/core/reading';

/** Longer than any offer of Undo. */
export const SWEEP_AFTER_MS = 60_000;

/** Removes what belongs to bookmarks that were deleted for ever. */
export async function sweep(tx: Transaction): Promise<void> {
  for (const table of ['articles', 'seen_archives', 'article_downloads']) {
    await tx.run(`DELETE FROM ${table} WHERE ${DELETED_FOR_EVER}`);
  }
  await forgetDeleted(tx);
}
