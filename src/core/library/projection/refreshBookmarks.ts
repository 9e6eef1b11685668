import type { Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import type { BookmarkId } from '@/core/bookmark/model';
import { projectBookmarks, type Projected } from './projectBookmarks';
import { unchanged, VISIBLE_COLUMNS, type VisibleRow } from './visibleRow';
import { writeRows } from './writeRows';

const WITH_ID = `id ${IN_LIST}`;

/** Brings these bookmarks' visible rows up to date. Call it in the transaction that changed their ops or server state. */
export async function refreshBookmarks(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  if (ids.length === 0) return;
  const idList = JSON.stringify(ids);
  const { alive, trashed } = await projectBookmarks(tx, [...new Set(ids)]);
  const stored = await tx.all<VisibleRow>(`SELECT ${VISIBLE_COLUMNS.join()} FROM bookmarks WHERE ${WITH_ID}`, [idList]);

  const same = unchanged(stored, alive, VISIBLE_COLUMNS);
  const isChanged = ({ id }: VisibleRow): boolean => !same.has(id);
  const [outdated, fresh] = [stored.filter(isChanged), alive.filter(isChanged)];
  if (outdated.length > 0 || fresh.length > 0) await writeRows(tx, outdated, fresh);
  await writeTrash(tx, idList, trashed);
  await tx.run(`DELETE FROM stale_bookmarks WHERE ${WITH_ID}`, [idList]);
  // A row's sync state is read from the outbox, so its card can change where the row has not.
  if (stored.length > 0) tx.touch('bookmarks');
}

async function writeTrash(tx: Transaction, idList: string, trashed: Projected['trashed']): Promise<void> {
  const { changes } = await tx.run(`DELETE FROM trash WHERE ${WITH_ID}`, [idList]);
  if (trashed.length > 0) {
    await tx.run(
      `INSERT INTO trash SELECT value ->> 'id', value ->> 'modified', value -> 'content' FROM json_each(?)`,
      [JSON.stringify(trashed)],
    );
  }
  if (changes > 0 || trashed.length > 0) tx.touch('trash');
}
