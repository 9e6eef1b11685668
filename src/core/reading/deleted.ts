import type { Transaction } from '@/core/db/database';

/** Whether a row's `bookmark_id` is beyond return. One in the trash, in a deleted folder or in an unsent change is not. */
export const DELETED_FOR_EVER = `bookmark_id NOT IN (SELECT id FROM bookmarks)
  AND bookmark_id NOT IN (SELECT id FROM trash)
  AND bookmark_id NOT IN (SELECT id FROM stale_bookmarks)
  AND bookmark_id NOT IN (SELECT id FROM server_bookmarks)
  AND NOT EXISTS (SELECT 1 FROM outbox WHERE target = bookmark_id)`;

/** The only way in which reading data is ever removed unasked. */
export async function forgetDeleted(tx: Transaction): Promise<void> {
  await tx.run(`DELETE FROM reading_positions WHERE ${DELETED_FOR_EVER}`);
}
