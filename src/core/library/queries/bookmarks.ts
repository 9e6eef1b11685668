import { ROOT_FOLDER, type BookmarkId, type Copies } from '@/core/bookmark/model';
import type { Database, Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { siteOf } from '@/core/links/duplicateKey';
import type { BookmarkQueries } from '../api';
import { similar } from '../filing/similar';
import { suggest } from '../filing/suggest';
import { DUPLICATES } from '../search/idSets';
import { nearMatches } from '../search/nearMatches';
import { readBookmarks, readByUrl } from './bookmarkRows';
import { countMatches, readPage, selectedIds } from './matches';
import { readMonths } from './months';
import { readTotals } from './totals';

export function bookmarkQueries(db: Database): BookmarkQueries {
  return {
    get: (id) => db.read(async (reader) => (await readBookmarks(reader, [id]))[0] ?? null),
    getMany: (ids) => db.read((reader) => readBookmarks(reader, ids)),
    findByUrl: (url) => db.read(async (reader) => (await readByUrl(reader, url))[0] ?? null),
    page: (query, request) => db.read((reader) => readPage(reader, query, request)),
    count: (query) => db.read((reader) => countMatches(reader, query)),
    totals: () => db.read(readTotals),
    months: (query) => db.read((reader) => readMonths(reader, query)),
    nearMatches: (query, limit, signal) => nearMatches(db, query, limit, signal),
    ids: (selection) => db.read((reader) => selectedIds(reader, selection)),
    suggest: (link) => db.read((reader) => suggest(reader, link)),
    similar: (id, limit) => db.read((reader) => similar(reader, id, limit)),
    usedForSite: (url) => db.read((reader) => usedForSite(reader, siteOf(url))),
    duplicateGroups: (limit) => db.read((reader) => duplicateGroups(reader, limit)),
  };
}

const RECENT_OF_SITE = '(SELECT tags, folders FROM bookmarks WHERE site = ? AND NOT read_only ORDER BY age LIMIT 50) b';

async function usedForSite(db: Reader, site: string): ReturnType<BookmarkQueries['usedForSite']> {
  const mostUsed = async <T>(column: string, limit: number): Promise<T[]> => {
    const rows = await db.all<{ value: T }>(
      `SELECT value FROM ${RECENT_OF_SITE}, json_each(b.${column}) WHERE value IS NOT ${ROOT_FOLDER}
       GROUP BY value COLLATE NOCASE ORDER BY count(*) DESC, value LIMIT ${limit}`,
      [site],
    );
    return rows.map((row) => row.value);
  };
  if (site === '') return { tags: [], folderId: null };
  return { tags: await mostUsed('tags', 5), folderId: (await mostUsed<number>('folders', 1))[0] ?? null };
}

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
