import type { BookmarkId } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { readServerFolder, writeFolders } from '@/core/mirror';
import { heldNotices, opsNumbered, opsOn, removeOps, traitsOf, type QueuedOp } from '@/core/outbox';
import { addNotices } from '../notices';
import { markAllStale, refreshBookmarks, refreshFolders } from '../projection';
import { readLineage } from '../projection/placement';

/** Call before giving ops up. A write may have happened unheard, and its notice holds the only copy of the old text. */
export async function keepReplacedTexts(tx: Transaction, id: BookmarkId | null, ops: QueuedOp[]): Promise<void> {
  const replaced = (await heldNotices(tx, ops)).filter((notice) => notice.kind === 'textReplaced');
  await addNotices(
    tx,
    id,
    replaced.map((notice) => ({ ...notice, unsure: true })),
  );
}

export async function discard(tx: Transaction, seq: number): Promise<void> {
  const [queued] = await opsNumbered(tx, [seq]);
  if (!queued) return;
  const { target, op } = queued;
  const { creates, subject } = traitsOf(op);
  const ops = creates ? await opsOn(tx, [target!]) : [queued];
  await keepReplacedTexts(tx, target, ops);
  await removeOps(tx, ops);
  if (target === null) return markAllStale(tx);

  const folder = creates && (await readLineage(tx, [target])).get(target);
  // Leaves the trace by which whatever was bound for this folder finds its parent.
  if (folder && !(await readServerFolder(tx, target)))
    await writeFolders(tx, [{ ...folder, remoteId: null, state: 'gone' }]);
  if (subject !== 'bookmark') await refreshFolders(tx);
  if (subject !== 'folder') await refreshBookmarks(tx, [target]);
}
