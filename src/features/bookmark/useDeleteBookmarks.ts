import { plural, t } from '@lingui/core/macro';
import { useCallback } from 'react';
import type { Library, Selection } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { confirm } from '@/ui';
import { runEdit, runUndoable } from '@/features/common/runEdit';

/** Whether a larger selection reaches into a share is judged by this many. */
const SAMPLE = 1000;

async function reachesShare({ bookmarks, folders }: Library, ids: number[]): Promise<boolean> {
  const shared = new Set((await folders.tree()).flatMap(({ id, access }) => (access === 'own' ? [] : [id])));
  if (shared.size === 0) return false;
  const some = await bookmarks.getMany(ids.slice(0, SAMPLE));
  return some.some(({ readOnly, folderIds }) => !readOnly && folderIds.some((id) => shared.has(id)));
}

function warningOf(count: number, permanent: boolean, shared: boolean): string {
  if (permanent && shared)
    return t`Your server has no trash, so this is permanent, also for those who share the folder.`;
  if (permanent) return t`Your server has no trash, so this is permanent.`;
  if (shared) return t`What is in a shared folder is deleted for its owner too.`;
  return plural(count, { one: 'You can restore it from the trash.', other: 'You can restore them from the trash.' });
}

/**
 * Asks, deletes and offers Undo. `ifGrave` asks only when it is permanent, or someone else loses it too.
 * Resolves to whether the user agreed and it worked.
 */
export function useDeleteBookmarks(): (selection: Selection, options?: { ask: 'ifGrave' }) => Promise<boolean> {
  const { library, sync } = useWorkspace();
  return useCallback(
    async (selection, options) => {
      // Fixed before asking, so that a sync behind the dialog cannot add to what the user agreed to.
      let ids: number[] = [];
      let shared = false;
      await runEdit(async () => {
        const selected = await library.bookmarks.ids(selection);
        shared = await reachesShare(library, selected);
        ids = selected;
      });
      const count = ids.length;
      if (count === 0) return false;
      const permanent = !sync.status().hasTrash;
      const agreed =
        (options?.ask === 'ifGrave' && !permanent && !shared) ||
        (await confirm({
          title: plural(count, { one: 'Delete this bookmark?', other: 'Delete # bookmarks?' }),
          message: warningOf(count, permanent, shared),
          confirmLabel: t`Delete`,
          destructive: true,
        }));
      if (!agreed) return false;
      return runUndoable(
        () => library.edit.remove({ ids }),
        (changed) => plural(changed, { one: 'Bookmark deleted', other: '# bookmarks deleted' }),
      );
    },
    [library, sync],
  );
}
