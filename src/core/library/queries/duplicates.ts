import type { BookmarkId, Copies } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { DUPLICATES } from '../search/idSets';
import { readBookmarks } from './bookmarkRows';

export async function duplicateGroups(db: Reader, limit: number): Promise<Copies[]> {
  const groups = await readList<BookmarkId[]>(
    db,
    'json(ids)',
    `(SELECT json_group_array(id ORDER BY added, id) AS ids FROM ${DUPLICATES}
      GROUP BY duplicated_links.link, duplicated_links.owner LIMIT ?)`,
    [limit],
  );
  const bookmarks = await readBookmarks(db, groups.flat());
  let end = 0;
  return groups.map((ids) => bookmarks.slice(end, (end += ids.length)) as Copies);
}
