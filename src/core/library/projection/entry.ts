import { siteOf } from '@/core/links/duplicateKey';
import { linkKey, type LinkKey } from '../linkKey';
import { keywords } from '../vocabulary';
import type { VisibleRow } from './visibleRow';

/** A visible row, with what the indexes and the counts both need to know of it. */
export interface Entry extends LinkKey {
  row: VisibleRow;
  site: string;
  tags: string[];
  labels: string[];
  words: string[];
}

export function entryOf(row: VisibleRow): Entry {
  const tags = JSON.parse(row.tags) as string[];
  const labels = JSON.parse(row.labels) as string[];
  return { row, site: siteOf(row.url), tags, labels, words: keywords(row.url, row.title, tags), ...linkKey(row.url) };
}

/** Every bookmark has a label, except one that a migration has left to be indexed. */
export const isIndexed = (row: VisibleRow): boolean => row.labels !== '[]';
