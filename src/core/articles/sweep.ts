import type { Transaction } from '@/core/db/database';

/** Longer than any delete's offer of Undo. */
export const SWEEP_AFTER_MS = 60_000;

/** Removes what belongs to deleted bookmarks. One that is waiting for its visible row is not deleted. */
export async function sweep(tx: Transaction): Promise<void> {
  for (const table of ['articles', 'seen_archives', 'article_downloads']) {
    await tx.run(
      `DELETE FROM ${table}
       WHERE bookmark_id NOT IN (SELECT id FROM bookmarks) AND bookmark_id NOT IN (SELECT id FROM stale_bookmarks)`,
    );
  }
}
