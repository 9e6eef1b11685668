import { proposeMerge } from '@/core/bookmark/merge';
import { parseText } from '@/core/text/text';
import { followMerges } from '@/core/db/merges';
import { NO_LIMIT, idsOf } from '@/core/db/lists';
import { EditRefused } from '../api';
import { applyCreate } from '../applyOps';
import type { Bookmark, BookmarkId } from '@/core/bookmark/model';
import { readBookmarks } from '../queries/bookmarkRows';
import { duplicateGroups } from '../queries/duplicates';
import { remove } from './bulk';
import { difference } from './difference';
import { queueForEach, type Change, type Editing } from './editing';

interface Merge {
  keep: Bookmark;
  /** With or without `keep`. */
  copies: readonly Bookmark[];
  text: { title: string; description: string };
}

export async function mergeDuplicates(
  editing: Editing,
  keepId: BookmarkId,
  otherIds: readonly BookmarkId[],
  text: Merge['text'],
): Promise<Change> {
  const [keep] = await readBookmarks(editing.tx, [keepId]);
  if (!keep) return { changed: 0, skipped: otherIds.length };
  if (keep.readOnly) throw new EditRefused('readOnly');
  return merge(editing, [{ keep, copies: await readBookmarks(editing.tx, otherIds), text }]);
}

export async function mergeAllDuplicates(editing: Editing): Promise<Change> {
  const merges = (await duplicateGroups(editing.tx, NO_LIMIT)).map((copies) => {
    const { keep, ...text } = proposeMerge(copies);
    return { keep, copies, text };
  });
  return merge(
    editing,
    merges.filter(({ text }) => parseText(text.description).ok),
  );
}

const othersOf = ({ keep, copies }: Merge): Bookmark[] => copies.filter(({ id }) => id !== keep.id);

async function merge(editing: Editing, merges: readonly Merge[]): Promise<Change> {
  const updates = merges.flatMap((each) => {
    const { keep, text } = each;
    const others = othersOf(each);
    const content = {
      ...keep,
      tags: others.flatMap(({ tags }) => tags),
      folderIds: others.flatMap(({ folderIds }) => folderIds),
    };
    const joined = applyCreate({ content: keep, state: 'alive' }, { kind: 'createBookmark', content, typed: [] });
    const merged = { ...joined, ...text };
    const op = difference(keep, merged);
    return op ? [[keep.id, op, difference(merged, keep)]] : [];
  });
  await queueForEach(editing, 'SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)', [
    JSON.stringify(updates),
  ]);
  await followMerges(
    editing.tx,
    merges.flatMap((each) => othersOf(each).map(({ id }) => [id, each.keep.id] as const)),
  );
  return remove(editing, idsOf(merges.flatMap(othersOf)), true);
}
