import { ROOT_FOLDER, type FolderId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { storedValue } from '@/core/db/values';

const REMEMBERED = 20;
const LATEST_BOOKMARKS = '(SELECT folders FROM bookmarks ORDER BY added DESC LIMIT 200) b, json_each(b.folders)';

/** The folders that the user has put something in on this phone, the last first. */
const chosen = storedValue<FolderId[]>('chosenFolders', []);

export async function noteChosen(tx: Transaction, folderIds: readonly FolderId[]): Promise<void> {
  const ids = new Set([...folderIds.filter((id) => id !== ROOT_FOLDER), ...(await chosen.get(tx))]);
  await chosen.set(tx, [...ids].slice(0, REMEMBERED));
}

/** Those of the latest bookmarks follow, so that a new installation has some too. */
export async function recentFolders(db: Reader, limit: number): Promise<FolderId[]> {
  const ids = new Set([...(await chosen.get(db)), ...(await readList<FolderId>(db, 'value', LATEST_BOOKMARKS))]);
  return (await writableFolders(db, [...ids])).slice(0, limit);
}

/** Those of the folders that can be saved in, in the same order. */
export const writableFolders = (db: Reader, ids: readonly FolderId[]): Promise<FolderId[]> =>
  readList(
    db,
    'f.id',
    `json_each(?) CROSS JOIN folders f ON f.id = value WHERE state = 'alive' AND access <> 'sharedReadOnly'`,
    [JSON.stringify(ids)],
  );
