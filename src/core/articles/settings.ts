import { READ_LATER_TAG } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import type { ArticleSettings, ReadLaterSettings } from './api';
import { imageBytes } from '@/core/images/store';

export const articleSettings = storedValue<ArticleSettings>('articleSettings', { limitBytes: 500e6, wifiOnly: true });

export const readLaterSettings = storedValue<ReadLaterSettings>('readLater', { tag: READ_LATER_TAG, offline: 100 });

/** With its words in the index and its part-filled pages, a text takes about half as much again. */
export const SPACE_PER_TEXT_BYTE = 1.5;

/** Bytes left under the limit, counting all copies and the cards' pictures, or only those that eviction cannot free. */
export async function roomLeft(db: Reader, counting: 'all' | 'kept'): Promise<number> {
  const { limitBytes } = await articleSettings.get(db);
  const [row] = await db.all<{ bytes: number }>(
    `SELECT total(bytes) AS bytes FROM articles ${counting === 'kept' ? 'WHERE kept' : ''}`,
  );
  return limitBytes - (row?.bytes ?? 0) - (counting === 'all' ? await imageBytes(db) : 0);
}
