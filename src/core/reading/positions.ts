import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';

// A position is stored for its bookmark, which it follows, and again for its link, which is what other phones know.

/** How far down the user got in each, from 0 to 1. Those never read are left out. */
export async function readPositions(db: Reader, ids: readonly BookmarkId[]): Promise<Map<BookmarkId, number>> {
  const rows = await db.all<{ id: BookmarkId; position: number }>(
    `SELECT bookmark_id AS id, position FROM reading_positions WHERE bookmark_id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row.position]));
}

/** It is dated after every position known for the link, so it wins over them even on a phone whose clock is behind. */
export async function writePosition(tx: Transaction, id: BookmarkId, position: number, now: number): Promise<void> {
  await tx.run(
    `INSERT OR REPLACE INTO reading_positions VALUES (?1, ?2, max(
       ?3,
       coalesce((SELECT updated + 1 FROM reading_positions WHERE bookmark_id = ?1), 0),
       coalesce((SELECT updated + 1 FROM bookmarks JOIN shared_positions USING (link) WHERE id = ?1), 0)))`,
    [id, position, now],
  );
  await share(tx, id);
}

async function share(tx: Transaction, id?: BookmarkId): Promise<void> {
  const { changes } = await tx.run(
    `INSERT INTO shared_positions (link, position, updated)
     SELECT link, round(position, 6), updated FROM reading_positions CROSS JOIN bookmarks ON id = bookmark_id
     WHERE ${id === undefined ? 'true' : 'bookmark_id = ?'}
     ON CONFLICT DO UPDATE SET (position, updated, file) = (excluded.position, excluded.updated, NULL)
     WHERE excluded.updated > updated`,
    id === undefined ? [] : [id],
  );
  if (changes > 0) tx.touch('positions');
}

/** Gives each bookmark and its link the later of their two positions. */
export async function alignPositions(tx: Transaction): Promise<void> {
  await share(tx);
  const { changes } = await tx.run(
    `INSERT INTO reading_positions SELECT id, position, updated FROM shared_positions CROSS JOIN bookmarks USING (link)
     WHERE true
     ON CONFLICT DO UPDATE SET (position, updated) = (excluded.position, excluded.updated)
     WHERE (excluded.updated, excluded.position) > (updated, round(position, 6))`,
  );
  if (changes > 0) tx.touch('articles');
}
