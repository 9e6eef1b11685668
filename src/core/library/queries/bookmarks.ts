import { siteOf } from '@/core/links/duplicateKey';
import type { Database, Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import type { BookmarkQueries, Totals } from '../api';
import {
  ROOT_FOLDER,
  STARRED_TAG,
  type Filter,
  type Bookmark,
  type BookmarkQuery,
  type Copies,
  type Cursor,
  type Page,
  type PageRequest,
} from '@/core/bookmark/model';
import { criteriaOf } from '../search/criteria';
import { planQuery } from '../search/plan';
import { librarySize, sourcesOf } from '../search/sources';
import { BOOKMARK_JSON, readBookmarks, readByUrl, selectedIds } from './bookmarkRows';
import { readMonths } from './months';

export function bookmarkQueries(db: Database): BookmarkQueries {
  return {
    get: (id) => db.read(async (reader) => (await readBookmarks(reader, [id]))[0] ?? null),
    getMany: (ids) => db.read((reader) => readBookmarks(reader, ids)),
    findByUrl: (url) => db.read(async (reader) => (await readByUrl(reader, url))[0] ?? null),
    page: (query, request) => db.read((reader) => readPage(reader, query, request)),
    count: (query) => db.read((reader) => countMatches(reader, query)),
    totals: () => db.read(totals),
    months: (query) => db.read((reader) => readMonths(reader, query)),
    ids: (selection) => db.read((reader) => selectedIds(reader, selection)),
    usedForSite: (url) => db.read((reader) => usedForSite(reader, siteOf(url))),
    duplicateGroups: (limit) => db.read((reader) => duplicateGroups(reader, limit)),
  };
}

async function readPage(db: Reader, query: BookmarkQuery, request: PageRequest): Promise<Page> {
  const { select, params, keys } = await planQuery(db, query, { ...request, limit: request.limit + 1 });
  const rows = await readList<[Bookmark, Cursor]>(
    db,
    `json_array(${BOOKMARK_JSON}, json_array(${keys}))`,
    `(${select}) CROSS JOIN bookmarks b USING (id)`,
    params,
  );
  const shown = rows.slice(0, request.limit);
  if (request.backwards) shown.reverse();
  return {
    bookmarks: shown.map(([bookmark]) => bookmark),
    end: shown.at(-1)?.[1] ?? null,
    before: request.backwards ? rows[request.limit]?.[1] : undefined,
    more: rows.length > shown.length,
  };
}

async function countMatches(db: Reader, { search, filter }: BookmarkQuery): Promise<number> {
  const criteria = await criteriaOf(db, [], filter);
  if (!search?.trim() && criteria.length < 2 && criteria.every(({ kind }) => kind === 'labels')) {
    const [label] = await sourcesOf(db, criteria, false);
    return label?.size ?? librarySize(db);
  }
  const { select, params } = await planQuery(db, { search, filter });
  const [row] = await db.all<{ count: number }>(`SELECT count(*) AS count FROM (${select})`, params);
  return row?.count ?? 0;
}

async function totals(db: Reader): Promise<Totals> {
  const count = (filter: Filter): Promise<number> => countMatches(db, { filter });
  const [trash] = await db.all<{ count: number }>('SELECT count(*) AS count FROM trash');
  return {
    all: await count({}),
    starred: await count({ tags: [STARRED_TAG] }),
    unfiled: await count({ flags: ['unfiled'] }),
    untagged: await count({ flags: ['untagged'] }),
    broken: await count({ flags: ['broken'] }),
    duplicates: (await duplicateGroups(db, -1)).length,
    trash: trash?.count ?? 0,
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

/** The user's copy of a link and a colleague's in a shared folder are not duplicates: neither can take the other's place. */
export async function duplicateGroups(db: Reader, limit: number): Promise<Copies[]> {
  const groups = await db.all<{ ids: string }>(
    `SELECT json_group_array(id ORDER BY added, id) AS ids FROM duplicated_keys CROSS JOIN bookmarks USING (duplicate_key)
     WHERE NOT read_only GROUP BY duplicated_keys.duplicate_key, owner HAVING count(*) > 1 LIMIT ?`,
    [limit],
  );
  const idGroups = groups.map((group) => JSON.parse(group.ids) as number[]);
  const bookmarks = await readBookmarks(db, idGroups.flat());
  let end = 0;
  return idGroups.map((ids) => bookmarks.slice(end, (end += ids.length)) as Copies);
}
