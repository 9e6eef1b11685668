import type { BookmarkId } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { knownToServer } from '@/core/mirror';
import { targetsWithOps } from '@/core/outbox';

/**
 * Removes a table's rows for bookmarks that are beyond return. One that is in the trash, in a deleted folder or in an
 * unsent change is not.
 */
export async function removeDeletedForEver(tx: Transaction, table: string): Promise<void> {
  const unseen: BookmarkId[] = idsOf(
    await tx.all(
      `SELECT DISTINCT bookmark_id AS id FROM ${table}
       WHERE bookmark_id NOT IN (SELECT id FROM bookmarks) AND bookmark_id NOT IN (SELECT id FROM trash)`,
    ),
  );
  if (unseen.length === 0) return;
  const known = new Set([...(await knownToServer(tx, unseen)), ...(await targetsWithOps(tx, unseen))]);
  const deleted = unseen.filter((id) => !known.has(id));
  await tx.run(`DELETE FROM ${table} WHERE bookmark_id ${IN_LIST}`, [JSON.stringify(deleted)]);
}

/** The only way in which reading data is ever removed unasked. */
export const forgetDeleted = (tx: Transaction): Promise<void> => removeDeletedForEver(tx, 'reading_positions');
