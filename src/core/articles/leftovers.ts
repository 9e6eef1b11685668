import type { Transaction } from '@/core/db/database';
import { forgetDeleted, removeDeletedForEver } from '@/core/reading';
import { removeOfOldLinks } from './links';

/** Longer than any offer of Undo. */
export const CLEAN_UP_AFTER_MS = 60_000;

/** Removes what belongs to bookmarks that were deleted for ever, and the copies of links that were edited. */
export async function removeLeftovers(tx: Transaction): Promise<void> {
  for (const table of [
    'articles',
    'seen_archives',
    'rival_archives',
    'slow_pages',
    'article_downloads',
    'images',
    'chosen_links',
  ]) {
    await removeDeletedForEver(tx, table);
  }
  await removeOfOldLinks(tx);
  await forgetDeleted(tx);
}
