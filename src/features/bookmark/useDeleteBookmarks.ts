import { plural, t } from '@lingui/core/macro';
import { useCallback } from 'react';
import type { Selection } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { confirm } from '@/ui';
import { runEdit, runUndoable } from '@/features/common/runEdit';

/** Asks, deletes and offers Undo. Resolves to whether the user agreed and it worked. */
export function useDeleteBookmarks(): (selection: Selection) => Promise<boolean> {
  const { library, sync } = useWorkspace();
  return useCallback(
    async (selection) => {
      // Fixed before asking, so that a sync behind the dialog cannot add to what the user agreed to.
      let ids: number[] = [];
      if (!(await runEdit(async () => (ids = await library.bookmarks.ids(selection))))) return false;
      const count = ids.length;
      if (count === 0) return false;
      const agreed = await confirm({
        title: plural(count, { one: 'Delete this bookmark?', other: 'Delete # bookmarks?' }),
        message: sync.status().hasTrash
          ? plural(count, { one: 'You can restore it from the trash.', other: 'You can restore them from the trash.' })
          : t`Your server has no trash, so this is permanent.`,
        confirmLabel: t`Delete`,
        destructive: true,
      });
      if (!agreed) return false;
      return runUndoable(
        () => library.edit.remove({ ids }),
        (changed) => plural(changed, { one: 'Bookmark deleted', other: '# bookmarks deleted' }),
      );
    },
    [library, sync],
  );
}
