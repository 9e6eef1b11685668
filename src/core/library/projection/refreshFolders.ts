import type { Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';
import { fold } from '@/core/text/fold';
import { folderLabel, withAnyLabel } from '../labels';
import type { FolderId } from '@/core/bookmark/model';
import { bookmarksInFolders, readServerFolders } from '@/core/mirror';
import { folderOps, targetsBoundFor } from '@/core/outbox';
import { FOLDER_COLUMNS, type FolderRow } from './placement';
import { projectFolders } from './projectFolders';
import { markChanged, markStale } from './stale';

/** Brings the visible tree up to date. Call it in the transaction that changed a folder's ops or server state. */
export async function refreshFolders(tx: Transaction): Promise<void> {
  const server = await readServerFolders(tx);
  const projected = projectFolders(server, await folderOps(tx));
  const stored = await tx.all<FolderRow>(`SELECT ${FOLDER_COLUMNS} FROM folders`);
  const remaining = new Map(stored.map((row) => [row.id, row]));

  const changed: FolderRow[] = [];
  const rearranged: FolderId[] = [];
  const wasDead: FolderId[] = [];
  for (const row of projected) {
    const old = remaining.get(row.id);
    remaining.delete(row.id);
    if (old && !samePlace(old, row)) (old.state === 'alive' ? rearranged : wasDead).push(row.id);
    if (!old || !samePlace(old, row) || old.title !== row.title) changed.push(row);
  }
  if (changed.length === 0 && remaining.size === 0) return;

  await tx.run(`DELETE FROM folders WHERE id ${IN_LIST}`, [JSON.stringify([...remaining.keys()])]);
  await tx.run(
    `INSERT OR REPLACE INTO folders (id, title, title_key, parent_id, access, owner, state)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6 FROM jsonb_each(?)`,
    [JSON.stringify(changed.map((f) => [f.id, f.title, fold(f.title), f.parentId, f.access, f.owner, f.state]))],
  );
  tx.touch('folders', 'trash');
  await refreshContents(tx, [...rearranged, ...remaining.keys()], wasDead);
}

const samePlace = (a: FolderRow, b: FolderRow): boolean =>
  a.parentId === b.parentId && a.state === b.state && a.access === b.access && a.owner === b.owner;

async function refreshContents(tx: Transaction, wasAlive: FolderId[], wasDead: FolderId[]): Promise<void> {
  if (wasAlive.length > 0) await markStale(tx, withAnyLabel('?'), [JSON.stringify(wasAlive.map(folderLabel))]);
  // Nothing carries the label of a folder that was not showing, so its bookmarks have to be looked for.
  if (wasDead.length > 0) {
    const ids = [...(await bookmarksInFolders(tx, wasDead)), ...(await targetsBoundFor(tx, wasDead))];
    await markChanged(tx, ids);
  }
}
