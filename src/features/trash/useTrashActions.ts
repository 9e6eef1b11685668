import { plural, t } from '@lingui/core/macro';
import type { BookmarkId, FolderId } from '@/core';
import { runEdit } from '@/features/common/runEdit';
import { useWorkspace } from '@/features/account/workspace';
import { confirm, showToast } from '@/ui';

export interface TrashActions {
  restore(id: BookmarkId): void;
  restoreFolder(id: FolderId): void;
  purge(id: BookmarkId, name: string): void;
  purgeFolder(id: FolderId, name: string): void;
  empty(): void;
}

export function useTrashActions(): TrashActions {
  const { edit, trash } = useWorkspace().library;

  async function purge(title: string, ids: BookmarkId[], folderIds: FolderId[] = []): Promise<void> {
    const inside = plural(folderIds.length, {
      one: 'What is in the folder goes too, unless it is also in another folder.',
      other: 'What is in the # folders goes too, unless it is also in another folder.',
    });
    const final = t`This can't be undone, here or on your server.`;
    const message = folderIds.length > 0 ? `${inside} ${final}` : final;
    if (!(await confirm({ title, message, confirmLabel: t`Delete for ever`, destructive: true }))) return;
    await edit.purge(ids);
    for (const id of folderIds) await edit.purgeFolder(id);
    showToast(t`Deleted for ever`);
  }

  // Only what was listed before the question: more may reach the trash while the dialog is open.
  async function empty(): Promise<void> {
    const ids = (await trash.bookmarks(Number.MAX_SAFE_INTEGER)).map(({ id }) => id);
    const folderIds = (await trash.folders()).map(({ id }) => id);
    const count = ids.length + folderIds.length;
    await purge(plural(count, { one: 'Delete # item for ever?', other: 'Delete # items for ever?' }), ids, folderIds);
  }

  const restoring = (work: () => Promise<void>): void =>
    void runEdit(work).then((done) => done && showToast(t`Restored`));
  return {
    restore: (id) => restoring(() => edit.restore([id])),
    restoreFolder: (id) => restoring(() => edit.restoreFolder(id)),
    purge: (id, name) => void runEdit(() => purge(t`Delete “${name}” for ever?`, [id])),
    purgeFolder: (id, name) => void runEdit(() => purge(t`Delete “${name}” for ever?`, [], [id])),
    empty: () => void runEdit(empty),
  };
}
