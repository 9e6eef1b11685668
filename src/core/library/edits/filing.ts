import type { BookmarkId, FolderId } from '@/core/bookmark/model';
import { addTags } from '@/core/bookmark/tags';
import { readList } from '@/core/db/lists';
import { EditRefused, type Filing } from '../api';
import { readBookmarks, SELECTED } from '../queries/bookmarkRows';
import { difference } from './difference';
import { destination, queueForEach, spelledAsKnown, type Change, type Editing } from './editing';
import { addBookmark } from './single';

/** One op for both tags and folder, so that Undo takes back all of it. */
export async function file(editing: Editing, id: BookmarkId, { tags, folderId }: Filing): Promise<Change> {
  const { tx } = editing;
  const [before] = await readBookmarks(tx, [id]);
  if (!before) return { changed: 0, skipped: 0 };
  if (before.readOnly) throw new EditRefused('readOnly');
  const after = { ...before, tags: addTags(before.tags, await spelledAsKnown(tx, tags)) };
  if (folderId !== undefined) {
    const { folderIds, owner } = await destination(tx, [folderId]);
    if ((await unmovable(editing, [id], owner)).length > 0) throw new EditRefused('crossesShare');
    after.folderIds = folderIds;
  }
  const op = difference(before, after);
  const row = [id, JSON.stringify(op), JSON.stringify(difference(after, before))];
  return { changed: op ? await queueForEach(editing, 'SELECT ?, ?, ?', row) : 0, skipped: 0 };
}

const unmovable = ({ tx }: Editing, ids: readonly BookmarkId[], owner: string): Promise<BookmarkId[]> =>
  readList(tx, 'b.id', `${SELECTED} WHERE read_only OR owner <> ?2`, [JSON.stringify(ids), owner]);

/** No text counts as typed, so a bookmark that already has the link keeps its own. */
export async function copy(editing: Editing, ids: readonly BookmarkId[], folderId: FolderId): Promise<number> {
  const { folderIds, owner } = await destination(editing.tx, [folderId]);
  const originals = await readBookmarks(editing.tx, await unmovable(editing, ids, owner));
  for (const original of originals) await addBookmark(editing, { ...original, folderIds }, []);
  return originals.length;
}
