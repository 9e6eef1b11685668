import { READ_LATER_TAG } from '@/core/bookmark/model';
import { storedValue } from '@/core/db/values';
import type { ArticleSettings, ReadLaterSettings } from './api';

export const articleSettings = storedValue<ArticleSettings>('articleSettings', { limitBytes: 500e6, wifiOnly: true });

export const readLaterSettings = storedValue<ReadLaterSettings>('readLater', { tag: READ_LATER_TAG, offline: 100 });
