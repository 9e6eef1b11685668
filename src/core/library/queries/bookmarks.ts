import type { Database } from '@/core/db/database';
import type { BookmarkQueries } from '../api';
import { similar } from '../filing/similar';
import { suggest } from '../filing/suggest';
import { untidy } from '../filing/untidy';
import { nearMatches } from '../search/nearMatches';
import { readBookmarks, readByUrl } from './bookmarkRows';
import { duplicateGroups } from './duplicates';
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
