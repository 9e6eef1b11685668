import { tagKey } from '@/core/bookmark/tags';
import type { FolderId } from '@/core/bookmark/model';

/**
 * A label names a set of bookmarks that the list can be narrowed to. The `labels` table holds each set in list
 * order and `label_counts` its size, so that no filter has to look at a bookmark outside it.
 */
export const TAG_LABELS = 't:';
export const tagLabel = (name: string): string => TAG_LABELS + tagKey(name);

/** A bookmark also carries the labels of its folders' ancestors. */
export const FOLDER_LABELS = 'f:';
export const folderLabel = (id: FolderId): string => FOLDER_LABELS + id;

export const UNTAGGED = 'untagged';
export const BROKEN = 'broken';

/** Counted, but has no rows in `labels`. */
export const EVERYTHING = 'all';

/** Sorts after every text that starts with what comes before it. */
export const END_OF_PREFIX = '\u{10ffff}';
