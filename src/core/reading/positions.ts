import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';

/** How far down the user got in each, from 0 to 1. Those never read are left out. */
export async function readPositions(db: Reader, ids: readonly BookmarkId[]): Promise<Map<BookmarkId, number>> {
  const rows = await db.all<{ id: BookmarkId; position: number }>(
    `SELECT bookmark_id AS id, position FROM reading_positions WHERE bookmark_id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row.position]));
}

export async function writePosition(tx: Transaction, id: BookmarkId, position: number, now: number): Promise<void> {
  await tx.run('INSERT OR REPLACE INTO reading_positions VALUES (?, ?, ?)', [id, position, now]);
}
