import type { Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import { fold } from '@/core/text/fold';
import { EVERYTHING, FOLDER_LABELS, TAG_LABELS, tagLabel } from '../labels';
import { letterBits } from '../vocabulary';
import type { Entry } from './entry';

type Steps = [key: string, step: number][];

/** Keeps the counts of labels, sites and words, and the list of duplicates, in step with rows that have been written. */
export async function recount(tx: Transaction, before: Entry[], after: Entry[]): Promise<void> {
  const stepsIn = (keysOf: (entry: Entry) => string[]): Steps => {
    const steps = new Map<string, number>();
    for (const entry of before) for (const key of keysOf(entry)) steps.set(key, (steps.get(key) ?? 0) - 1);
    for (const entry of after) for (const key of keysOf(entry)) steps.set(key, (steps.get(key) ?? 0) + 1);
    return [...steps];
  };
  await countLabels(
    tx,
    stepsIn(({ labels }) => [EVERYTHING, ...labels]),
    after,
  );
  await countSites(tx, stepsIn(({ site }) => (site ? [site] : [])).filter(isChange));
  await countWords(tx, stepsIn(({ words }) => words).filter(isChange));
  await noteDuplicates(tx, [...before, ...after]);
}

const isChange = ([, step]: Steps[number]): boolean => step !== 0;

async function forgetUnused(tx: Transaction, tableAndKeys: string, steps: Steps): Promise<void> {
  const lessUsed = steps.filter(([, step]) => step < 0).map(([key]) => key);
  if (lessUsed.length > 0) await tx.run(`DELETE FROM ${tableAndKeys} AND count <= 0`, [JSON.stringify(lessUsed)]);
}

/** A tag is shown as the last bookmark to be written spells it. */
async function countLabels(tx: Transaction, steps: Steps, after: Entry[]): Promise<void> {
  const names = new Map(after.flatMap(({ tags }) => tags).map((tag) => [tagLabel(tag), tag]));
  const rows = steps.map(([label, step]) => {
    const name = names.get(label);
    return [label, step, name ?? null, name === undefined ? null : fold(name.trim())];
  });
  const changed = await tx.all<{ label: string }>(
    `INSERT INTO label_counts SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM jsonb_each(?) WHERE true
     ON CONFLICT DO UPDATE SET count = count + excluded.count, name = coalesce(excluded.name, name)
       WHERE excluded.count <> 0 OR excluded.name <> name
     RETURNING label`,
    [JSON.stringify(rows)],
  );
  await forgetUnused(tx, `label_counts WHERE label ${IN_LIST}`, steps);
  if (changed.some(({ label }) => label.startsWith(TAG_LABELS))) tx.touch('tags');
  if (changed.some(({ label }) => label.startsWith(FOLDER_LABELS))) tx.touch('folders');
}

async function countSites(tx: Transaction, steps: Steps): Promise<void> {
  if (steps.length === 0) return;
  await tx.run(
    `INSERT INTO sites SELECT value ->> 0, value ->> 1 FROM jsonb_each(?) WHERE true
     ON CONFLICT DO UPDATE SET count = count + excluded.count`,
    [JSON.stringify(steps)],
  );
  await forgetUnused(tx, `sites WHERE name ${IN_LIST}`, steps);
}

async function countWords(tx: Transaction, steps: Steps): Promise<void> {
  if (steps.length === 0) return;
  await tx.run(
    `INSERT INTO vocabulary SELECT length(value ->> 0), value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(?) WHERE true
     ON CONFLICT DO UPDATE SET count = count + excluded.count`,
    [JSON.stringify(steps.map(([word, step]) => [word, step, letterBits(word)]))],
  );
  await forgetUnused(tx, 'vocabulary WHERE (length, word) IN (SELECT length(value), value FROM json_each(?))', steps);
}

/** The user's copy of a link and a colleague's in a shared folder are not duplicates: neither can take the other's place. */
async function noteDuplicates(tx: Transaction, entries: Entry[]): Promise<void> {
  const touched = 'SELECT value ->> 0 AS link, value ->> 1 AS owner FROM jsonb_each(?)';
  const params = [JSON.stringify(entries.map(({ link, row }) => [link, row.owner]))];
  await tx.run(`DELETE FROM duplicated_links WHERE (link, owner) IN (${touched})`, params);
  await tx.run(
    `INSERT OR IGNORE INTO duplicated_links SELECT link, owner FROM (${touched}) touched WHERE (
       SELECT 1 FROM bookmarks b WHERE b.link = touched.link AND b.owner = touched.owner AND b.read_only = 0 LIMIT 1 OFFSET 1
     )`,
    params,
  );
}
