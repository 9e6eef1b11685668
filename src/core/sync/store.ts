import { storeArchivedPages } from '@/core/articles/archive';
import type { BookmarkId } from '@/core/bookmark/model';
import type { Transaction } from '@/core/db/database';
import { refreshBookmarks, refreshFolders } from '@/core/library/projection';
import { forgetBookmarks, toLocalFolders, writeBookmarks, type IdentifiedBookmark } from '@/core/mirror';

/** Stores rows from the server, with their archives. Returns those that changed, whose visible rows the caller refreshes. */
export async function storeBookmarks(
  tx: Transaction,
  rows: readonly IdentifiedBookmark[],
  state: 'alive' | 'trashed',
): Promise<BookmarkId[]> {
  const remoteFolders = rows.map(({ remote }) => remote.folders);
  const { folderIds, addedFolders } = await toLocalFolders(tx, remoteFolders);
  if (addedFolders) await refreshFolders(tx);
  const changed = await writeBookmarks(tx, rows, folderIds, state);
  const archived = rows.filter(({ remote }) => state === 'alive' && remote.html !== '');
  await storeArchivedPages(
    tx,
    archived.map(({ id, remote }) => ({ bookmarkId: id, url: remote.url, html: remote.html })),
  );
  return changed;
}

/** For bookmarks that the server no longer has. */
export async function removeBookmarks(tx: Transaction, ids: readonly BookmarkId[]): Promise<void> {
  await forgetBookmarks(tx, ids);
  await refreshBookmarks(tx, ids);
}
