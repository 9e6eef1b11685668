import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { parseFolderName, type Folder, type FolderId } from '@/core';
import { accessText, folderTitle } from './folderNames';
import { FolderPicker } from './FolderPicker';
import { NewFolderSheet } from './NewFolderSheet';
import { useDeleteFolder } from './useDeleteFolder';
import { folderNameProblemText } from '@/features/bookmark/problemText';
import { RenameSheet } from '@/features/common/NameSheet';
import type { ScreenProps } from '@/features/common/routes';
import { runEdit } from '@/features/common/runEdit';
import { useOfflineRules } from '@/features/offline/useOfflineRules';
import { useReadLater } from '@/features/readLater/useReadLater';
import { useWorkspace } from '@/features/account/workspace';
import { useShortcuts } from '@/features/shortcuts/useShortcuts';
import { ActionMenu, showToast } from '@/ui';

export interface FolderTask {
  folder: Folder;
  step: 'menu' | 'create' | 'rename' | 'move';
}

/** A folder's menu, and the sheets that it leads to. */
export function FolderActions({
  folder,
  step,
  onChange,
}: FolderTask & { onChange(task?: FolderTask): void }): ReactNode {
  const { t } = useLingui();
  const { library } = useWorkspace();
  const offlineRules = useOfflineRules();
  const readLater = useReadLater();
  const { pinMenuItem } = useShortcuts();
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const { id } = folder;
  const deletion = useDeleteFolder(folder);
  const name = folderTitle(folder);
  const close = (): void => onChange(undefined);
  const goTo = (next: FolderTask['step']) => () => onChange({ folder, step: next });

  async function change(to: { title?: string; parentId?: FolderId }, done: string): Promise<void> {
    if (!(await runEdit(() => library.edit.updateFolder(id, to)))) return;
    close();
    const undo = (): Promise<void> =>
      library.edit.updateFolder(id, to.title ? { title: folder.title } : { parentId: folder.parentId });
    showToast(done, { label: t`Undo`, onPress: () => void runEdit(undo) });
  }

  switch (step) {
    case 'create':
      return <NewFolderSheet parentId={id} onCreated={close} onDismiss={close} />;
    case 'rename':
      return (
        <RenameSheet
          name={folder.title}
          label={t`Folder name`}
          parse={parseFolderName}
          problemText={folderNameProblemText}
          onSubmit={(title) => change({ title }, t`Folder renamed`)}
          onDismiss={close}
        />
      );
    case 'move':
      return (
        <FolderPicker
          title={t`Move “${name}” to`}
          chosen={[folder.parentId]}
          moving={id}
          onChoose={(parentId) => parentId !== folder.parentId && void change({ parentId }, t`Folder moved`)}
          onDismiss={close}
        />
      );
    case 'menu': {
      const editable = folder.access !== 'sharedReadOnly';
      return (
        <ActionMenu
          title={name}
          subtitle={accessText(folder)}
          onDismiss={close}
          items={[
            editable && { label: t`New folder inside`, icon: 'folder-plus-outline', onPress: goTo('create') },
            editable && { label: t`Rename`, icon: 'pencil-outline', onPress: goTo('rename') },
            editable && { label: t`Move`, icon: 'folder-move-outline', onPress: goTo('move') },
            {
              label: folder.access === 'own' ? t`Share` : t`Sharing`,
              icon: 'account-multiple-outline',
              onPress: () => navigation.navigate('Sharing', { folderId: id }),
            },
            pinMenuItem({ folderId: id }),
            editable && {
              label: t`Add to Read later`,
              icon: 'book-plus-outline',
              onPress: () => void readLater.add({ query: { filter: { folderId: id } } }),
            },
            offlineRules.menuItem({ folderId: id }),
            !!deletion && {
              label: deletion.label,
              icon: 'trash-can-outline',
              destructive: true,
              onPress: () => void deletion.run(),
            },
          ]}
        />
      );
    }
  }
}
