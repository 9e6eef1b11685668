import type { BookmarkId, Copies } from '@/core/bookmark/model';
import type { Database, Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import type { BookmarkQueries } from '../api';
import { similar } from '../filing/similar';
import { suggest } from '../filing/suggest';
import { untidy } from '../filing/untidy';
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
    untidy: () => db.read(untidy),
    duplicateGroups: (limit) => db.read((reader) => duplicateGroups(reader, limit)),
  };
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
