import { STARRED_TAG } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { countRows } from '@/core/db/lists';
import type { Totals } from '../api';
import { BROKEN, EVERYTHING, tagLabel, UNFILED, UNTAGGED } from '../labels';
import { trashedFolders } from './trash';

export async function labelCount(db: Reader, label: string): Promise<number> {
  const [row] = await db.all<{ count: number }>('SELECT count FROM label_counts WHERE label = ?', [label]);
  return row?.count ?? 0;
}

export const librarySize = (db: Reader): Promise<number> => labelCount(db, EVERYTHING);

export const readTotals = async (db: Reader): Promise<Totals> => ({
  all: await librarySize(db),
  starred: await labelCount(db, tagLabel(STARRED_TAG)),
  unfiled: await labelCount(db, UNFILED),
  untagged: await labelCount(db, UNTAGGED),
  broken: await labelCount(db, BROKEN),
  duplicates: await countRows(db, 'duplicated_links'),
  trash: (await countRows(db, 'trash')) + (await trashedFolders(db)).length,
});
