import { plural, t } from '@lingui/core/macro';
import type { BookmarkId, FolderId } from '@/core';
import { runEdit } from '@/features/common/runEdit';
import { useWorkspace } from '@/features/account/workspace';
import { confirm, showToast } from '@/ui';

export interface TrashActions {
  restore(id: BookmarkId): void;
  restoreFolder(id: FolderId): void;
  purge(id: BookmarkId, name: string): void;
  empty(): void;
}

export function useTrashActions(): TrashActions {
  const { edit, trash } = useWorkspace().library;

  async function purge(ids: BookmarkId[], title: string, foldersStay = false): Promise<void> {
    const final = t`This can't be undone, here or on your server.`;
    const folders = t`Folders stay in the trash. Delete those in Nextcloud on the web.`;
    const message = foldersStay ? `${final}\n\n${folders}` : final;
    if (!(await confirm({ title, message, confirmLabel: t`Delete for ever`, destructive: true }))) return;
    await edit.purge(ids);
    showToast(t`Deleted for ever`);
  }

  async function empty(): Promise<void> {
    const ids = (await trash.bookmarks(Number.MAX_SAFE_INTEGER)).map(({ id }) => id);
    const count = ids.length;
    const title = plural(count, { one: 'Delete # bookmark for ever?', other: 'Delete # bookmarks for ever?' });
    await purge(ids, title, (await trash.folders()).length > 0);
  }

  const restoring = (work: () => Promise<void>): void =>
    void runEdit(work).then((done) => done && showToast(t`Restored`));
  return {
    restore: (id) => restoring(() => edit.restore([id])),
    restoreFolder: (id) => restoring(() => edit.restoreFolder(id)),
    purge: (id, name) => void runEdit(() => purge([id], t`Delete “${name}” for ever?`)),
    empty: () => void runEdit(empty),
  };
}
