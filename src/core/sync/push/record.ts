import type { BookmarkId } from '@/core/bookmark/model';
import { refreshBookmarks } from '@/core/library/projection';
import { readBookmarks } from '@/core/library/queries/bookmarkRows';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import type { Transaction } from '@/core/db/database';
import { followMerges } from '@/core/db/merges';
import { moveNotices } from '@/core/library/notices';
import { dropBookmark, noteWritten, releaseRemoteId, serverBookmarksByRemoteId, setBookmarkState } from '@/core/mirror';
import { opsOn, removeOps, retargetOps, traitsOf } from '@/core/outbox';
import type { IdentifiedBookmark, ServerBookmark } from '@/core/mirror';
import { removeBookmarks, storeBookmarks } from '../store';
import type { Result } from './attempt';
import { isSame } from './locate';

export const aliveAs =
  (id: BookmarkId, remote: RemoteBookmark): Result =>
  (tx) =>
    recordAlive(tx, [{ id, remote }]);

export const trashedAs =
  (id: BookmarkId, remote: RemoteBookmark): Result =>
  async (tx) => {
    await storeBookmarks(tx, [{ id, remote }], 'trashed');
    await noteWritten(tx, 'bookmark', [remote.id]);
    await refreshBookmarks(tx, [id]);
  };

export const gone =
  (id: BookmarkId): Result =>
  async (tx) => {
    await setBookmarkState(tx, [id], 'gone');
    await removeBookmarks(tx, [id]);
  };

export async function recordAlive(tx: Transaction, rows: readonly IdentifiedBookmark[]): Promise<void> {
  const remoteIds = rows.map(({ remote }) => remote.id);
  const twins = await absorbTwins(tx, rows, await serverBookmarksByRemoteId(tx, remoteIds));
  await storeBookmarks(tx, rows, 'alive');
  await noteWritten(tx, 'bookmark', remoteIds);
  await refreshBookmarks(tx, [...twins, ...rows.map(({ id }) => id)]);
}

/** A pull may already have given a remote id to another local row. Returns those rows. */
async function absorbTwins(
  tx: Transaction,
  rows: readonly IdentifiedBookmark[],
  holders: ServerBookmark[],
): Promise<BookmarkId[]> {
  const byRemoteId = new Map<number | null, IdentifiedBookmark>(rows.map((row) => [row.remote.id, row]));
  const twins = holders.filter(({ id, remoteId }) => id !== byRemoteId.get(remoteId)!.id);
  for (const twin of twins) {
    const { id, remote } = byRemoteId.get(twin.remoteId)!;
    if (!isSame(twin, remote)) {
      await releaseRemoteId(tx, twin.id);
      continue;
    }
    // Whoever deleted one of two cards meant to keep the other.
    const twinShows = (await readBookmarks(tx, [twin.id])).length > 0;
    const deletions = (await opsOn(tx, twinShows ? [twin.id, id] : [twin.id])).filter(({ op }) => traitsOf(op).deletes);
    await removeOps(tx, deletions);
    await retargetOps(tx, twin.id, id);
    await moveNotices(tx, twin.id, id);
    await followMerges(tx, [[twin.id, id]]);
    await dropBookmark(tx, twin.id);
  }
  return twins.map(({ id }) => id);
}
