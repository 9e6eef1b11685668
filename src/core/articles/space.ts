import type { Reader, Transaction } from '@/core/db/database';
import { imageBytes, trimImages } from '@/core/images/store';
import type { StorageUse } from './api';
import { articleSettings } from './settings';

// The storage limit, which copies and cards' pictures share.

/** With its words in the index and its part-filled pages, a text takes about half as much again. */
export const SPACE_PER_TEXT_BYTE = 1.5;

/** A condition on `articles`: the user asked for it, by itself or by a rule. */
export const IS_KEPT = '(kept OR bookmark_id IN (SELECT bookmark_id FROM standing_copies WHERE by_rule))';
const IS_IN_QUEUE = 'bookmark_id IN (SELECT bookmark_id FROM standing_copies WHERE in_queue)';

const COUNTED = { all: 'true', kept: IS_KEPT, wanted: `${IS_KEPT} OR ${IS_IN_QUEUE}` };
export type Counting = keyof typeof COUNTED;

/** Bytes left under the limit, counting copies and cards' pictures, only what is kept, or that and the queue. */
export async function roomLeft(db: Reader, counting: Counting): Promise<number> {
  const { limitBytes } = await articleSettings.get(db);
  const [row] = await db.all<{ bytes: number }>(
    `SELECT total(bytes) AS bytes FROM articles WHERE ${COUNTED[counting]}`,
  );
  return limitBytes - (row?.bytes ?? 0) - (counting === 'all' ? await imageBytes(db) : 0);
}

/** Copies of bookmarks in the trash count too, since they take up the room. */
export async function readStorageUse(db: Reader): Promise<StorageUse> {
  const [totals] = await db.all<Pick<StorageUse, 'bytes' | 'copies' | 'kept'>>(
    `SELECT total(bytes) AS bytes, count(*) AS copies, total(${IS_KEPT}) AS kept FROM articles`,
  );
  const bytes = (totals?.bytes ?? 0) + (await imageBytes(db));
  return { copies: 0, kept: 0, ...totals, bytes, ...(await articleSettings.get(db)) };
}

const SHARE_FOR_IMAGES = 0.1;

/** Removes the copies that nobody asked for, least recently used first and the queue's last, until the limit holds. */
export async function evict(tx: Transaction): Promise<void> {
  const { limitBytes } = await articleSettings.get(tx);
  await trimImages(tx, Math.min(limitBytes * SHARE_FOR_IMAGES, await roomLeft(tx, 'kept')));
  const excess = -(await roomLeft(tx, 'all'));
  if (excess <= 0) return;
  await tx.run(
    `DELETE FROM articles WHERE bookmark_id IN (
       SELECT bookmark_id FROM (
         SELECT bookmark_id, sum(bytes) OVER (ORDER BY ${IS_IN_QUEUE}, used, bookmark_id) - bytes AS freed_before
         FROM articles WHERE NOT ${IS_KEPT}
       ) WHERE freed_before < ?)`,
    [excess],
  );
  tx.touch('articles');
}
