import { plural, t } from '@lingui/core/macro';
import {
  EditRefused,
  type BookmarkContent,
  type BookmarkId,
  type FolderId,
  type Library,
  type Selection,
} from '@/core';
import { runEdit, runUndoable } from '@/features/common/runEdit';
import { folderTitle } from '@/features/folders/folderNames';
import { confirm, showToast } from '@/ui';

// The server cannot move a bookmark between two people's folders, so a copy is made instead.

/** `refused` is how many could not be moved, when that is the reason for asking. */
async function agreesToCopy({ folders }: Library, folderId: FolderId, refused?: number): Promise<boolean> {
  const folder = (await folders.tree()).find(({ id }) => id === folderId);
  const name = folder ? folderTitle(folder) : t`Top level`;
  const why =
    refused &&
    plural(refused, {
      one: "# bookmark can't be moved into or out of a folder that someone else shares.",
      other: "# bookmarks can't be moved into or out of a folder that someone else shares.",
    });
  const owner = folder?.owner;
  const what = owner
    ? t`A copy belongs to ${owner}, and everyone who has the folder sees its notes and tags. If ${owner} has the link already, that bookmark is put there with your tags added, and keeps its text.`
    : t`A copy is your own. If you have the link already, that bookmark is put there with the tags added, and keeps its text.`;
  return confirm({
    title: refused ? t`Copy instead?` : t`Make a copy?`,
    message: [why, what].filter(Boolean).join('\n\n'),
    confirmLabel: t`Copy to ${name}`,
  });
}

async function copy(library: Library, ids: BookmarkId[], folderId: FolderId, refused?: number): Promise<boolean> {
  if (!(await agreesToCopy(library, folderId, refused))) return false;
  const count = await library.edit.copy(ids, folderId);
  showToast(plural(count, { one: '# bookmark copied', other: '# bookmarks copied' }));
  return true;
}

/** For read-only bookmarks. Resolves to whether the user agreed and it worked. */
export async function copyBookmarks(library: Library, selection: Selection, folderId: FolderId): Promise<boolean> {
  let copied = false;
  await runEdit(async () => (copied = await copy(library, await library.bookmarks.ids(selection), folderId)));
  return copied;
}

/** Moves what can be moved, with Undo, and offers to copy the rest. Resolves to whether either happened. */
export async function moveOrCopy(
  library: Library,
  selection: Selection,
  folderId: FolderId,
  describe: (moved: number) => string,
): Promise<boolean> {
  let done = false;
  await runEdit(async () => {
    const ids = await library.bookmarks.ids(selection);
    const { skipped, ...moved } = await library.edit.move({ ids }, folderId);
    if (moved.changed > 0 || skipped === 0) done = await runUndoable(async () => ({ ...moved, skipped: 0 }), describe);
    if (skipped > 0 && (await copy(library, ids, folderId, skipped))) done = true;
  });
  return done;
}

/** Saves a form. Where its new folder is refused, the rest is saved and a copy goes there, if the user agrees. */
export async function updateOrCopy(
  library: Library,
  opened: BookmarkContent & { id: BookmarkId },
  edited: BookmarkContent,
): Promise<void> {
  try {
    await library.edit.update(opened.id, opened, edited);
  } catch (error) {
    const [folderId, ...others] = edited.folderIds.filter((id) => !opened.folderIds.includes(id));
    const crosses = error instanceof EditRefused && error.reason === 'crossesShare';
    if (!crosses || folderId === undefined || others.length > 0) throw error;
    if (!(await agreesToCopy(library, folderId, 1))) throw error;
    await library.edit.update(opened.id, opened, { ...edited, folderIds: opened.folderIds });
    await library.edit.copy([opened.id], folderId);
  }
}
