import { EditRefused } from '../api';
import { applyCreate } from '../applyOps';
import type { BookmarkContent, BookmarkId } from '../model';
import { readBookmarks } from '../queries/bookmarkRows';
import { remove } from './bulk';
import { difference } from './difference';
import type { Editing } from './editing';
import { queueForEach, type Change } from './undo';

export async function mergeDuplicates(
  editing: Editing,
  keepId: BookmarkId,
  otherIds: readonly BookmarkId[],
  text: { title: string; description: string },
): Promise<Change> {
  const [keep] = await readBookmarks(editing.tx, [keepId]);
  if (!keep) return { changed: 0, skipped: otherIds.length };
  if (keep.readOnly) throw new EditRefused('readOnly');
  const others = (await readBookmarks(editing.tx, otherIds)).filter((other) => other.id !== keepId);
  const joined = others.reduce<BookmarkContent>(
    (content, other) => applyCreate({ content, state: 'alive' }, { kind: 'createBookmark', content: other, typed: [] }),
    keep,
  );
  const merged = { ...joined, ...text };
  const op = difference(keep, merged);
  if (op) {
    await queueForEach(editing, 'SELECT ?, ?, ?', [
      keepId,
      JSON.stringify(op),
      JSON.stringify(difference(merged, keep)),
    ]);
  }
  return remove(
    editing,
    others.map((other) => other.id),
  );
}
