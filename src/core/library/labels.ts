import type { FolderId } from '@/core/bookmark/model';
import { tagKey } from '@/core/bookmark/tags';

/**
 * A label names a set of bookmarks that the list can be narrowed to. The `labels` index holds each set and
 * `label_counts` its size, so that no filter has to look at a bookmark outside it.
 */
export const TAG_LABELS = 't:';
export const tagLabel = (name: string): string => TAG_LABELS + tagKey(name);
/** A condition on `label_counts`. */
export const IS_TAG = `label > '${TAG_LABELS}' AND label < 't;'`;

/** A bookmark also carries the labels of its folders' ancestors. */
export const FOLDER_LABELS = 'f:';
export const folderLabel = (id: FolderId): string => FOLDER_LABELS + id;
export const directlyInLabel = (id: FolderId): string => `d:${id}`;

export const UNFILED = 'unfiled';
export const UNTAGGED = 'untagged';
export const BROKEN = 'broken';

/** Counted, but not in the index. */
export const EVERYTHING = 'all';

/** SQL for a JSON list of labels as the index's words. In hexadecimal, no character of a tag can split one. */
export const labelWords = (list: string, separator: string): string =>
  `coalesce((SELECT group_concat(hex(label.value), '${separator}') FROM json_each(${list}) label), 'none')`;

/** Selects the `id` of each bookmark that has any label of this JSON list. */
export const withAnyLabel = (list: string): string =>
  `SELECT rowid AS id FROM labels WHERE labels MATCH ${labelWords(list, ' OR ')}`;
