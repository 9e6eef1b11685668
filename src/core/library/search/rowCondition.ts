import type { SqlValue } from '@/core/ports';
import type { Reader } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import type { BookmarkId, Filter } from '@/core/bookmark/model';
import type { SearchTerm } from '../searchQuery';
import { condition, statementParams, type Bind } from './conditions';
import { criteriaOf } from './criteria';
import { sourcesOf } from './sources';

/** A test of one row `b` of `bookmarks`, for queries that find their rows another way. Placeholders are plain `?`. */
export async function rowCondition(
  db: Reader,
  terms: readonly SearchTerm[],
  filter?: Filter,
): Promise<{ sql: string; params: SqlValue[] }> {
  const params: SqlValue[] = [];
  const bind: Bind = (value) => {
    params.push(value);
    return '?';
  };
  const conditions = (await criteriaOf(db, terms, filter)).map((criterion) => condition(criterion, bind));
  return { sql: `(${conditions.join(' AND ') || 'true'})`, params };
}

const FEW = 500;

/** Where a rare tag or folder leaves only a few bookmarks that can match, their ids, so that no other row is read. */
export async function fewCandidates(
  db: Reader,
  terms: readonly SearchTerm[],
  filter?: Filter,
): Promise<BookmarkId[] | null> {
  const source = (await sourcesOf(db, await criteriaOf(db, terms, filter), false)).find(({ size }) => size <= FEW);
  if (!source) return null;
  const { params, bind } = statementParams();
  const indexed = `SELECT id FROM bookmarks WHERE rank IN (${source.select(bind)})`;
  return idsOf(await db.all(`${indexed} UNION SELECT id FROM unindexed`, params));
}
