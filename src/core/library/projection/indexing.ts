import type { Transaction } from '@/core/db/database';
import { idsOf, IN_LIST } from '@/core/db/lists';
import { labelWords } from '../labels';
import { letterPairs, letters, searchText } from '../searchText';
import type { Entry } from './entry';
import { unchanged, type VisibleRow } from './visibleRow';

/**
 * Full-text tables whose rowid is the bookmark's id. `letter_pairs` finds any two or more characters of a bookmark's
 * text, and `letters` any one. `words` finds its keywords, and `labels` its labels.
 */
export const INDEXES = ['letter_pairs', 'letters', 'words', 'labels'] as const;

/** Entries are in the order of their ids. */
export async function reindex(tx: Transaction, before: Entry[], after: Entry[]): Promise<void> {
  const text = changesIn(['url', 'title', 'description', 'tags'], before, after);
  const texts = text.fresh.map(
    ({ row, tags }) => [row.id, searchText(row.url, row.title, row.description, tags)] as const,
  );
  const tokens = (split: (text: string) => string) => texts.map(([id, folded]) => [id, split(folded)] as const);
  await replace(tx, 'letter_pairs', text.outdated, tokens(letterPairs));
  await replace(tx, 'letters', text.outdated, tokens(letters));
  await replace(
    tx,
    'words',
    text.outdated,
    text.fresh.map(({ row, words }) => [row.id, words.join(' ')]),
  );

  const { outdated, fresh } = changesIn(['labels'], before, after);
  await replace(
    tx,
    'labels',
    outdated,
    fresh.map(({ row }) => [row.id, row.labels]),
    labelWords('entry.value ->> 1', ' '),
  );
}

function changesIn(
  columns: (keyof VisibleRow)[],
  before: Entry[],
  after: Entry[],
): { outdated: number[]; fresh: Entry[] } {
  const rowsOf = (entries: Entry[]): VisibleRow[] => entries.map(({ row }) => row);
  const same = unchanged(rowsOf(before), rowsOf(after), columns);
  return {
    outdated: idsOf(rowsOf(before)).filter((id) => !same.has(id)),
    fresh: after.filter(({ row }) => !same.has(row.id)),
  };
}

async function replace(
  tx: Transaction,
  index: (typeof INDEXES)[number],
  outdated: number[],
  fresh: (readonly [id: number, text: string])[],
  text = 'entry.value ->> 1',
): Promise<void> {
  if (outdated.length > 0) await tx.run(`DELETE FROM ${index} WHERE rowid ${IN_LIST}`, [JSON.stringify(outdated)]);
  if (fresh.length === 0) return;
  await tx.run(`INSERT INTO ${index} (rowid, text) SELECT entry.value ->> 0, ${text} FROM jsonb_each(?) entry`, [
    JSON.stringify(fresh),
  ]);
}
