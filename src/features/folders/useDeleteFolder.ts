import { plural, t } from '@lingui/core/macro';
import type { Folder } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { runEdit, runUndoable } from '@/features/common/runEdit';
import { confirm, showToast } from '@/ui';
import { folderTitle } from './folderNames';

function consequences({ count, access, owner }: Folder, hasTrash: boolean): string {
  const inside = plural(count, {
    0: 'It holds no bookmarks.',
    one: 'The bookmark in it goes too, unless it is also in another folder.',
    other: 'The # bookmarks in it go too, except those that are also in another folder.',
  });
  const others = access !== 'own' && t`Its owner, ${owner}, and everyone else it is shared with will lose it too.`;
  const after = !hasTrash
    ? t`Your server has no trash, so this is permanent.`
    : others
      ? t`It goes to the owner's trash, not to yours.`
      : t`You can restore it from the trash.`;
  return [inside, others, after].filter(Boolean).join(' ');
}

/** Deleting a folder that someone shared with the user only takes the user out of it. Null where neither is allowed. */
export function useDeleteFolder(folder: Folder): { label: string; run(): Promise<void> } | null {
  const { library, sync } = useWorkspace();
  const isShare = folder.isShareRoot;
  if (folder.access === 'sharedReadOnly' && !isShare) return null;
  const label = isShare ? t`Leave` : t`Delete`;

  async function run(): Promise<void> {
    const name = folderTitle(folder);
    const { hasTrash } = sync.status();
    const agreed = await confirm({
      title: isShare ? t`Leave “${name}”?` : t`Delete “${name}”?`,
      message: isShare
        ? t`You will no longer see this shared folder or its bookmarks. Its owner and everyone else keep it. To get it back later, the owner must share it anew.`
        : consequences(folder, hasTrash),
      confirmLabel: label,
      destructive: true,
    });
    if (!agreed) return;
    const remove = () => library.edit.deleteFolder(folder.id);
    const done = isShare ? t`You left the shared folder` : t`Folder deleted`;
    if (hasTrash) await runUndoable(remove, () => done);
    else if (await runEdit(remove)) showToast(done);
  }
  return { label, run };
}
