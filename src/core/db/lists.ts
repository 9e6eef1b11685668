import type { SqlValue } from '@/core/ports';
import type { Reader } from './database';

/** Matches a column against the JSON array in the first parameter. Any other parameter must be numbered too. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?1))';

/** For a LIMIT that lets every row through. */
export const NO_LIMIT = -1;

export const idsOf = (rows: readonly { id: number }[]): number[] => rows.map((row) => row.id);

/** The value of `item` for each row, in the rows' order. One JSON value crosses from SQLite far more cheaply than many rows. */
export async function readList<T>(
  db: Reader,
  item: string,
  from: string,
  params: readonly SqlValue[] = [],
): Promise<T[]> {
  const [row] = await db.all<{ list: string }>(`SELECT json_group_array(${item}) AS list FROM ${from}`, params);
  return JSON.parse(row?.list ?? '[]') as T[];
}

export async function countRows(db: Reader, from: string, params: readonly SqlValue[] = []): Promise<number> {
  const [row] = await db.all<{ count: number }>(`SELECT count(*) AS count FROM ${from}`, params);
  return row?.count ?? 0;
}
