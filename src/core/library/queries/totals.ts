import { STARRED_TAG } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import type { Totals } from '../api';
import { BROKEN, EVERYTHING, tagLabel, UNFILED, UNTAGGED } from '../labels';
import { trashedFolders } from './trash';

async function countOf(db: Reader, select: string, ...params: string[]): Promise<number> {
  return (await db.all<{ count: number }>(select, params))[0]?.count ?? 0;
}

const labelCount = (db: Reader, label: string): Promise<number> =>
  countOf(db, 'SELECT count FROM label_counts WHERE label = ?', label);

const rowCount = (db: Reader, from: string): Promise<number> => countOf(db, `SELECT count(*) AS count FROM ${from}`);

export const librarySize = (db: Reader): Promise<number> => labelCount(db, EVERYTHING);

export const readTotals = async (db: Reader): Promise<Totals> => ({
  all: await librarySize(db),
  starred: await labelCount(db, tagLabel(STARRED_TAG)),
  unfiled: await labelCount(db, UNFILED),
  untagged: await labelCount(db, UNTAGGED),
  broken: await labelCount(db, BROKEN),
  duplicates: await rowCount(db, 'duplicated_links'),
  trash: (await rowCount(db, 'trash')) + (await trashedFolders(db)).length,
});
