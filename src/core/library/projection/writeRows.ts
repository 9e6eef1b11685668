import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { recount } from './counts';
import { entryOf, isIndexed, type Entry } from './entry';
import { reindex } from './indexing';
import { noteRemoved } from './reclaim';
import { titleKey } from './titleKey';
import { VISIBLE_COLUMNS, type VisibleRow } from './visibleRow';

const COLUMNS = [...VISIBLE_COLUMNS, 'site', 'link', 'variant', 'title_key'];
const WRITE_ROWS = `INSERT OR REPLACE INTO bookmarks (${COLUMNS})
  SELECT ${COLUMNS.map((_, index) => `value ->> ${index}`)} FROM jsonb_each(?)`;

const columnValues = ({ row, site, link, variant }: Entry): (string | number)[] => [
  ...VISIBLE_COLUMNS.map((column) => row[column]),
  site,
  link,
  variant,
  titleKey(row.title || site),
];

/** Replaces `before` with `after` in the table of bookmarks and in all that is derived from it. */
export async function writeRows(tx: Transaction, before: VisibleRow[], after: VisibleRow[]): Promise<void> {
  const old = before.filter(isIndexed).map(entryOf);
  // FTS5 starts a new segment whenever an id is lower than the last.
  const fresh = [...after].sort((a, b) => a.id - b.id).map(entryOf);
  const staying = new Set(idsOf(after));
  const removed = idsOf(before).filter((id) => !staying.has(id));

  if (removed.length > 0) {
    await tx.run(`DELETE FROM bookmarks WHERE id ${IN_LIST}`, [JSON.stringify(removed)]);
    await noteRemoved(tx, removed.length);
  }
  if (fresh.length > 0) await tx.run(WRITE_ROWS, [JSON.stringify(fresh.map(columnValues))]);
  await reindex(tx, old, fresh);
  await recount(tx, old, fresh);
  tx.touch('bookmarks');
}
