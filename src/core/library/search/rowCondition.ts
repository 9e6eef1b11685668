import type { SqlValue } from '../../ports';
import type { Reader } from '../../storage/database';
import type { Filter } from '../model';
import type { SearchTerm } from '../searchQuery';
import { condition, type Bind } from './conditions';
import { criteriaOf } from './criteria';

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
