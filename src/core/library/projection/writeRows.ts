import { duplicateKey, siteOf } from '@/core/links/duplicateKey';
import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { EVERYTHING, FOLDER_LABELS, TAG_LABELS, tagLabel } from '../labels';
import { indexLater } from './indexing';
import { searchText, titleKey } from './searchText';
import { VISIBLE_COLUMNS, type VisibleRow } from './visibleRow';

const COLUMNS = [...VISIBLE_COLUMNS, 'site', 'duplicate_key', 'title_key', 'search_text'];
const valueOf = (column: string): string => `value ->> ${COLUMNS.indexOf(column)}`;
const INSERT_ROWS = `INSERT INTO bookmarks (${COLUMNS}) SELECT ${COLUMNS.map(valueOf)} FROM jsonb_each(?)`;

/** Indexed columns, and what each follows from. Setting one rewrites its index entry, even to the same value. */
const INDEXED: Partial<Record<string, (keyof VisibleRow)[]>> = {
  id: [],
  rank: ['rank'],
  added: ['added'],
  site: ['url'],
  duplicate_key: ['url'],
  title_key: ['url', 'title'],
};

/** Replaces `before` with `after` in the table of bookmarks and in all that is derived from it. */
export async function writeRows(tx: Transaction, before: VisibleRow[], after: VisibleRow[]): Promise<void> {
  const old = new Map(before.map((row) => [row.id, row]));
  const staying = new Set(idsOf(after));
  const removed = idsOf(before).filter((id) => !staying.has(id));
  const added = after.filter(({ id }) => !old.has(id)).sort((a, b) => a.id - b.id);
  const changed = after.filter(({ id }) => old.has(id));

  await indexLater(tx, [...removed, ...staying]);
  if (removed.length > 0) await tx.run(`DELETE FROM bookmarks WHERE id ${IN_LIST}`, [JSON.stringify(removed)]);
  if (changed.length > 0) await updateRows(tx, old, changed);
  if (added.length > 0) await tx.run(INSERT_ROWS, [JSON.stringify(added.map(columnValues))]);
  if (before.length > 0) await forgetDuplicates(tx, before);
  if (after.length > 0) await noteDuplicates(tx, after);
  await recount(tx, before, after);
  tx.touch('bookmarks');
}

async function updateRows(tx: Transaction, old: Map<number, VisibleRow>, rows: VisibleRow[]): Promise<void> {
  const differs = (field: keyof VisibleRow): boolean => rows.some((row) => row[field] !== old.get(row.id)?.[field]);
  const columns = COLUMNS.filter((column) => INDEXED[column]?.some(differs) ?? true);
  await tx.run(
    `UPDATE bookmarks AS b SET (${columns}) = (${columns.map(valueOf)}) FROM jsonb_each(?) WHERE b.id = ${valueOf('id')}`,
    [JSON.stringify(rows.map(columnValues))],
  );
}

function columnValues(row: VisibleRow): (string | number)[] {
  const site = siteOf(row.url);
  const text = searchText(row.url, site, row.title, row.description, JSON.parse(row.tags) as string[]);
  const values = VISIBLE_COLUMNS.map((column) => row[column]);
  values.push(site, duplicateKey(row.url), titleKey(row.title || site), text);
  return values;
}

async function noteDuplicates(tx: Transaction, rows: VisibleRow[]): Promise<void> {
  await tx.run(
    `INSERT OR IGNORE INTO duplicated_keys SELECT duplicate_key FROM bookmarks b WHERE id ${IN_LIST}
     AND (SELECT 1 FROM bookmarks other WHERE other.duplicate_key = b.duplicate_key AND other.id <> b.id)`,
    [JSON.stringify(idsOf(rows))],
  );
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
