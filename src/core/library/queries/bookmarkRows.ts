import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import type { Bookmark, BookmarkId } from '@/core/bookmark/model';
import { firstOpKind } from '@/core/outbox';
import { linkKey } from '../linkKey';

const flag = (column: string): string => `json(iif(${column}, 'true', 'false'))`;

const SYNC_STATE = `CASE WHEN EXISTS (SELECT 1 FROM notices WHERE bookmark_id = b.id) THEN 'conflict' ELSE 
  CASE coalesce(${firstOpKind('b.id')}, '') WHEN '' THEN 'synced' WHEN 'createBookmark' THEN 'pendingCreate'
  ELSE 'pendingUpdate' END END`;

/** The rows `b` whose ids are in the first parameter's JSON list, in its order. */
export const SELECTED = 'json_each(?1) picked CROSS JOIN bookmarks b ON b.id = picked.value';

/** What `json_object` needs to make a `BookmarkContent` of the row `b`. */
export const CONTENT_FIELDS = `'url', b.url, 'title', b.title, 'description', b.description,
  'tags', json(b.tags), 'folderIds', json(b.folders)`;

const FOLDER_TITLES = `json((SELECT json_group_array(f.title) FROM json_each(b.folders) filed
  CROSS JOIN folders f ON f.id = filed.value WHERE f.state = 'alive'))`;

const BOOKMARK_JSON = `json_object('id', b.id, ${CONTENT_FIELDS}, 'site', b.site, 'addedAt', b.added, 'modifiedAt', b.modified,
  'broken', ${flag('b.broken')}, 'readOnly', ${flag('b.read_only')}, 'syncState', ${SYNC_STATE},
  'folderTitles', ${FOLDER_TITLES})`;

export const readBookmarks = (db: Reader, ids: readonly BookmarkId[]): Promise<Bookmark[]> =>
  readList(db, BOOKMARK_JSON, SELECTED, [JSON.stringify(ids)]);

/** The bookmarks that are this link by the duplicate rule, the best match first. */
export const readByUrl = (db: Reader, url: string): Promise<(Bookmark & { owner: string })[]> =>
  readList(
    db,
    `json_set(${BOOKMARK_JSON}, '$.owner', b.owner)`,
    `(SELECT * FROM bookmarks WHERE link = ?1 ->> 'link' AND variant = ?1 ->> 'variant'
      ORDER BY owner <> '', read_only, url <> ?2, id LIMIT 50) b`,
    [JSON.stringify(linkKey(url)), url],
  );

/** For each link that the user has saved, their own bookmark with that very URL, or else the oldest that is that link. */
export const readOwnByUrls = (db: Reader, urls: readonly string[]): Promise<Bookmark[]> =>
  readList(
    db,
    BOOKMARK_JSON,
    `jsonb_each(?) wanted CROSS JOIN bookmarks b ON b.id = (
       SELECT coalesce(min(id) FILTER (WHERE url = wanted.value ->> 'url'), min(id)) FROM bookmarks
       WHERE link = wanted.value ->> 'link' AND owner = '' AND variant = wanted.value ->> 'variant'
     )`,
    [JSON.stringify([...new Set(urls)].map((url) => ({ ...linkKey(url), url })))],
  );
