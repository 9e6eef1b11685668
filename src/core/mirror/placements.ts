import { reserveIds } from '@/core/library/ids';
import { ROOT_FOLDER, type FolderId } from '@/core/bookmark/model';
import { refreshFolders } from '@/core/library/projection';
import { REMOTE_ROOT } from '@/core/nextcloud/replies';
import type { Transaction } from '@/core/db/database';
import { IN_LIST } from '@/core/db/lists';

/**
 * Gives the local form of each list of remote folders. A row can name folders that the tree lacks: the private ones of
 * whoever shared it, or new ones. These count only where it has no other, and are then known as `gone` until seen.
 */
export async function toLocalFolders(tx: Transaction, lists: readonly (readonly number[])[]): Promise<FolderId[][]> {
  const rows = await tx.all<{ remote_id: number; id: FolderId; gone: number }>(
    `SELECT remote_id, id, state = 'gone' AS gone FROM server_folders WHERE remote_id ${IN_LIST}`,
    [JSON.stringify([...new Set(lists.flat())])],
  );
  const known = new Map(rows.map((row) => [row.remote_id, row]));
  known.set(REMOTE_ROOT, { remote_id: REMOTE_ROOT, id: ROOT_FOLDER, gone: 0 });

  const kept = lists.map((list) => {
    const existing = list.filter((remoteId) => known.get(remoteId)?.gone === 0);
    return existing.length > 0 ? existing : list.length > 0 ? list : [REMOTE_ROOT];
  });
  const unknown = [...new Set(kept.flat())].filter((remoteId) => !known.has(remoteId));
  for (const remoteId of unknown) {
    const id = await reserveIds(tx, 1);
    await tx.run(`INSERT INTO server_folders VALUES (?, ?, 'gone', '', '', ?, 'own')`, [id, remoteId, ROOT_FOLDER]);
    known.set(remoteId, { remote_id: remoteId, id, gone: 1 });
  }
  if (unknown.length > 0) await refreshFolders(tx);
  return kept.map((list) => [...new Set(list.map((remoteId) => known.get(remoteId)!.id))].sort((a, b) => a - b));
}
