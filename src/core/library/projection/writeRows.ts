import { duplicateKey, siteOf } from '../../links/duplicateKey';
import type { Transaction } from '../../storage/database';
import { IN_LIST } from '../../storage/lists';
import { EVERYTHING, FOLDER_LABELS, TAG_LABELS, tagLabel } from '../labels';
import { searchText, titleKey } from './searchText';
import { VISIBLE_COLUMNS, type VisibleRow } from './visibleRow';

const COLUMNS = [...VISIBLE_COLUMNS, 'site', 'duplicate_key', 'title_key', 'search_text'];
const INSERT_ROWS = `INSERT INTO bookmarks (${COLUMNS.join()})
  SELECT ${COLUMNS.map((_, index) => `value ->> ${index}`).join()} FROM jsonb_each(?)`;
const WITH_RANK = `b.rank ${IN_LIST}`;
const LABELS_OF_ROWS = `SELECT l.value, b.rank FROM bookmarks b, json_each(b.labels) l WHERE ${WITH_RANK}`;

const ranks = (rows: VisibleRow[]): string => JSON.stringify(rows.map((row) => row.rank));

/** Replaces `before` with `after` in the table of bookmarks and in all that is derived from it. */
export async function writeRows(tx: Transaction, before: VisibleRow[], after: VisibleRow[]): Promise<void> {
  const sameText = unchangedTexts(before, after);
  // FTS5 writes a new segment whenever a rowid is lower than the last, so both statements go in rank order.
  const retexted = (rows: VisibleRow[]): string => ranks(rows.filter((row) => !sameText.has(row.rank)));
  if (before.length > 0) {
    await tx.run(
      `INSERT INTO search (search, rowid, search_text)
       SELECT 'delete', b.rank, search_text FROM bookmarks b WHERE ${WITH_RANK} ORDER BY b.rank`,
      [retexted(before)],
    );
    await tx.run(`DELETE FROM labels WHERE (label, rank) IN (${LABELS_OF_ROWS})`, [ranks(before)]);
    await tx.run(`DELETE FROM bookmarks AS b WHERE ${WITH_RANK}`, [ranks(before)]);
    await forgetDuplicates(tx, before);
  }
  if (after.length > 0) {
    await tx.run(INSERT_ROWS, [JSON.stringify(after.sort((a, b) => a.rank - b.rank).map(columnValues))]);
    await tx.run(
      `INSERT INTO search (rowid, search_text)
       SELECT b.rank, search_text FROM bookmarks b WHERE ${WITH_RANK} ORDER BY b.rank`,
      [retexted(after)],
    );
    await tx.run(`INSERT INTO labels ${LABELS_OF_ROWS} ORDER BY 1, 2`, [ranks(after)]);
    await tx.run(
      `INSERT OR IGNORE INTO duplicated_keys SELECT duplicate_key FROM bookmarks b WHERE ${WITH_RANK}
       AND (SELECT 1 FROM bookmarks other WHERE other.duplicate_key = b.duplicate_key AND other.rank <> b.rank)`,
      [ranks(after)],
    );
  }
  await recount(tx, before, after);
  tx.touch('bookmarks');
}

function columnValues(row: VisibleRow): (string | number)[] {
  const site = siteOf(row.url);
  const text = searchText(row.url, site, row.title, row.description, JSON.parse(row.tags) as string[]);
  const values = VISIBLE_COLUMNS.map((column) => row[column]);
  values.push(site, duplicateKey(row.url), titleKey(row.title || site), text);
  return values;
}

function unchangedTexts(before: VisibleRow[], after: VisibleRow[]): Set<number> {
  const old = new Map(before.map((row) => [row.rank, row]));
  const same = (a: VisibleRow, b?: VisibleRow): boolean =>
    a.url === b?.url && a.title === b.title && a.description === b.description && a.tags === b.tags;
  return new Set(after.filter((row) => same(row, old.get(row.rank))).map((row) => row.rank));
}

async function forgetDuplicates(tx: Transaction, removed: VisibleRow[]): Promise<void> {
  await tx.run(
    `DELETE FROM duplicated_keys AS d WHERE duplicate_key ${IN_LIST}
     AND (SELECT count(*) FROM bookmarks b WHERE b.duplicate_key = d.duplicate_key) < 2`,
    [JSON.stringify(removed.map((row) => duplicateKey(row.url)))],
  );
}

async function recount(tx: Transaction, before: VisibleRow[], after: VisibleRow[]): Promise<void> {
  const change = new Map([[EVERYTHING, after.length - before.length]]);
  const spellings = new Map<string, string>();
  const count = (row: VisibleRow, step: number): void => {
    for (const label of JSON.parse(row.labels) as string[]) change.set(label, (change.get(label) ?? 0) + step);
  };
  before.forEach((row) => count(row, -1));
  after.forEach((row) => count(row, 1));
  for (const row of after) for (const tag of JSON.parse(row.tags) as string[]) spellings.set(tagLabel(tag), tag);

  const changed = await tx.all<{ label: string; count: number }>(
    `INSERT INTO label_counts SELECT value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(?) WHERE true
     ON CONFLICT DO UPDATE SET count = count + excluded.count, name = coalesce(excluded.name, name)
       WHERE excluded.count <> 0 OR excluded.name <> name
     RETURNING label, count`,
    [JSON.stringify([...change].map(([label, step]) => [label, spellings.get(label) ?? null, step]))],
  );
  const unused = changed.filter((row) => row.count === 0).map((row) => row.label);
  if (unused.length > 0) {
    await tx.run(`DELETE FROM label_counts WHERE label ${IN_LIST}`, [JSON.stringify(unused)]);
  }
  if (changed.some((row) => row.label.startsWith(TAG_LABELS))) tx.touch('tags');
  if (changed.some((row) => row.label.startsWith(FOLDER_LABELS))) tx.touch('folders');
}
