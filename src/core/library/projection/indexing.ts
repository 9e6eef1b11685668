import type { Transaction, Writer } from '@/core/db/database';
import type { BookmarkId } from '@/core/bookmark/model';

/** Queries read each waiting row, so no more than this outlast a commit. */
const MAX_WAITING = 50;

/** Each waiting bookmark that is in the index (`old`) or is to be (`new`), beside its other version. */
const HAVING = {
  old: 'unindexed old LEFT JOIN bookmarks new USING (id)',
  new: 'unindexed old CROSS JOIN bookmarks new USING (id)',
};
const textsOf = (version: keyof typeof HAVING): string =>
  `${version}.rank, ${version}.search_text FROM ${HAVING[version]}
   WHERE ${version}.rank NOTNULL AND (old.rank, old.search_text) IS NOT (new.rank, new.search_text)`;
const labelsOf = (version: keyof typeof HAVING): string =>
  `SELECT label.value, ${version}.rank FROM ${HAVING[version]}, json_each(${version}.labels) label`;

/**
 * Call it before these rows change. Indexing one bookmark writes dozens of pages, most of which the next would
 * write again, so changes wait to be indexed together.
 */
export async function indexLater(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  await tx.run(
    `INSERT INTO unindexed SELECT value, rank, labels, search_text FROM json_each(?) LEFT JOIN bookmarks b ON b.id = value
     WHERE value NOT IN (SELECT id FROM unindexed)`,
    [JSON.stringify(ids)],
  );
  tx.beforeCommit(leaveFewWaiting);
}

const leaveFewWaiting = (tx: Writer): Promise<void> => indexIfMoreThan(tx, MAX_WAITING);

/** For statements that must find every bookmark of a label in `labels` alone. */
export const indexNow = (tx: Writer): Promise<void> => indexIfMoreThan(tx, 0);

async function indexIfMoreThan(tx: Writer, waiting: number): Promise<void> {
  if ((await tx.all('SELECT 1 FROM unindexed LIMIT 1 OFFSET ?', [waiting])).length === 0) return;
  // FTS5 starts a new segment with each statement, and whenever a rowid is lower than the last.
  await tx.run(
    `INSERT INTO search (search, rowid, search_text)
     SELECT 'delete', ${textsOf('old')} UNION ALL SELECT NULL, ${textsOf('new')} ORDER BY 2, 1 DESC`,
  );
  await tx.run(
    `DELETE FROM labels WHERE (label, rank) IN (${labelsOf('old')}
     WHERE old.rank IS NOT new.rank OR label.value NOT IN (SELECT value FROM json_each(new.labels)))`,
  );
  await tx.run(`INSERT OR IGNORE INTO labels ${labelsOf('new')} ORDER BY 1, 2`);
  await tx.run('DELETE FROM unindexed');
}
