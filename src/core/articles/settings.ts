import { READ_LATER_TAG } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import type { ArticleSettings, ReadLaterSettings } from './api';
import { imageBytes } from '@/core/images/store';

export const articleSettings = storedValue<ArticleSettings>('articleSettings', { limitBytes: 500e6, wifiOnly: true });

export const readLaterSettings = storedValue<ReadLaterSettings>('readLater', { tag: READ_LATER_TAG, offline: 100 });

/** With its words in the index and its part-filled pages, a text takes about half as much again. */
export const SPACE_PER_TEXT_BYTE = 1.5;

/** A condition on `articles`: the user asked for it, by itself or by a rule. */
export const IS_KEPT = '(kept OR bookmark_id IN (SELECT bookmark_id FROM standing_copies WHERE by_rule))';
export const IS_IN_QUEUE = 'bookmark_id IN (SELECT bookmark_id FROM standing_copies WHERE in_queue)';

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
