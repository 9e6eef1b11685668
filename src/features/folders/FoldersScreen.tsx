import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Column } from '@/features/common/Column';
import { folderTitle } from './folderNames';
import { FolderTree } from './FolderTree';
import { NewFolderSheet } from './NewFolderSheet';
import { Loaded } from '@/features/common/Loaded';
import { useShowFiltered } from '@/features/list/filter/useShowFiltered';
import { useFoldersRead } from './useFolders';
import type { ScreenProps } from '@/features/common/routes';
import { Button, EmptyState, IconButton, Screen } from '@/ui';
import { FolderActions, type FolderTask } from './FolderActions';

export function FoldersScreen({ navigation }: ScreenProps<'Folders'>): ReactNode {
  const { t, i18n } = useLingui();
  const read = useFoldersRead();
  const showFiltered = useShowFiltered();
  const [creating, setCreating] = useState(false);
  const [task, setTask] = useState<FolderTask>();
  const stopCreating = (): void => setCreating(false);

  return (
    <Screen
      title={t`Folders`}
      onBack={navigation.goBack}
      footer={
        <Button label={t`New folder`} icon="folder-plus-outline" mode="tonal" onPress={() => setCreating(true)} />
      }
    >
      <Column>
        <Loaded read={read} label={t`Loading folders`}>
          {(folders) =>
            folders.tree.length === 0 ? (
              <EmptyState
                icon="folder-outline"
                title={t`No folders yet`}
                message={t`Create one here, or while you save a link.`}
              />
            ) : (
              <FolderTree
                folders={folders}
                row={(folder) => {
                  const name = folderTitle(folder);
                  return {
                    value: i18n.number(folder.count),
                    testID: 'folder-row',
                    onPress: () => showFiltered({ folderId: folder.id }),
                    trailing: (
                      <IconButton
                        icon="dots-vertical"
                        label={t`Actions for ${name}`}
                        onPress={() => setTask({ folder, step: 'menu' })}
                      />
                    ),
                  };
                }}
              />
            )
          }
        </Loaded>
      </Column>
      {creating && <NewFolderSheet onCreated={stopCreating} onDismiss={stopCreating} />}
      {task && <FolderActions {...task} onChange={setTask} />}
    </Screen>
  );
}
