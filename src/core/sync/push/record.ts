import type { BookmarkId } from '@/core/bookmark/model';
import { refreshBookmarks } from '@/core/library/projection';
import type { RemoteBookmark } from '@/core/nextcloud/replies';
import type { Transaction } from '@/core/db/database';
import { dropBookmark, noteWritten, setBookmarkState } from '@/core/mirror';
import type { IdentifiedBookmark } from '@/core/mirror';
import { removeBookmarks, storeBookmarks } from '../store';
import type { Result } from './attempt';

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
  const twins = await absorbTwins(tx, rows);
  await storeBookmarks(tx, rows, 'alive');
  await noteWritten(
    tx,
    'bookmark',
    rows.map(({ remote }) => remote.id),
  );
  await refreshBookmarks(tx, [...twins, ...rows.map(({ id }) => id)]);
}

/** A pull may already have given a remote id to another local row. Returns those rows. */
async function absorbTwins(tx: Transaction, rows: readonly IdentifiedBookmark[]): Promise<BookmarkId[]> {
  const twins = await tx.all<{ twin: BookmarkId; id: BookmarkId; same: number }>(
    `SELECT b.id AS twin, value ->> 0 AS id, b.added = value ->> 2 OR b.url = value ->> 3 AS same
     FROM json_each(?) CROSS JOIN server_bookmarks b ON b.remote_id = value ->> 1 WHERE b.id <> value ->> 0`,
    [JSON.stringify(rows.map(({ id, remote }) => [id, remote.id, remote.added, remote.url]))],
  );
  for (const { twin, id, same } of twins) {
    if (!same) {
      // A restored server has reused the id.
      await tx.run('UPDATE server_bookmarks SET remote_id = NULL WHERE id = ?', [twin]);
      continue;
    }
    // Whoever deleted the twin saw two cards, and meant to keep one.
    await tx.run(`DELETE FROM outbox WHERE target = ? AND kind IN ('deleteBookmark', 'purgeBookmark')`, [twin]);
    await tx.run('UPDATE outbox SET target = ? WHERE target = ?', [id, twin]);
    await tx.run('UPDATE notices SET bookmark_id = ? WHERE bookmark_id = ?', [id, twin]);
    await dropBookmark(tx, twin);
  }
  return twins.map(({ twin }) => twin);
}
