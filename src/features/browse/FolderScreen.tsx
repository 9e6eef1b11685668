import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder } from '@/core';
import { GroupedRow } from '@/features/common/GroupedRow';
import type { BrowseScreenProps } from '@/features/common/routes';
import { useCloseWhenGone } from '@/features/common/useCloseWhenGone';
import { FolderActions, type FolderTask } from '@/features/folders/FolderActions';
import { accessText, ancestry, folderIcon, folderTitle } from '@/features/folders/folderNames';
import { useFolders } from '@/features/folders/useFolders';
import { AddButton } from '@/features/list/AddButton';
import { Shelf } from '@/features/list/Shelf';
import { EmptyState, IconButton, ListRow } from '@/ui';
import { FolderPath } from './FolderPath';
import { FolderRow, type FolderRowProps } from './FolderRow';
import { useOpenFolder } from './useOpenFolder';

const FIRST_SUBFOLDERS = 12;

/** A folder's subfolders, above the bookmarks in it and in them. */
export function FolderScreen({ route, navigation }: BrowseScreenProps<'Folder'>): ReactNode {
  const { t } = useLingui();
  const { folderId } = route.params;
  const folders = useFolders();
  const open = useOpenFolder(folders);
  const [task, setTask] = useState<FolderTask>();
  const query = useMemo(() => ({ filter: { folderId } }), [folderId]);
  const folder = folders?.byId.get(folderId);

  useCloseWhenGone(!!folders && !folder, navigation.goBack);
  if (!folders || !folder) return null;

  const name = folderTitle(folder);
  const size = plural(folder.count, { one: '# bookmark', other: '# bookmarks' });
  const inside = folders.children.get(folderId);
  const writable = folder.access !== 'sharedReadOnly';
  return (
    <>
      <Shelf
        title={name}
        subtitle={[size, accessText(folder)].filter(Boolean).join(' · ')}
        query={query}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="folder-cog-outline"
            label={t`Actions for ${name}`}
            onPress={() => setTask({ folder, step: 'menu' })}
          />
        }
        path={<FolderPath parents={ancestry(folders, folder.parentId)} onOpen={open} />}
        leading={inside && <Subfolders inside={inside} folders={folders} onOpen={open} onTask={setTask} />}
        empty={
          <EmptyState
            icon={folderIcon(folder)}
            title={t`No bookmarks in this folder`}
            message={writable ? t`Tap + to add one, or move some here from a card's menu.` : undefined}
          />
        }
        floating={writable && <AddButton folderId={folderId} />}
      />
      {task && <FolderActions {...task} onChange={setTask} />}
    </>
  );
}

/** The list draws all of its header at once, so a great many come in steps. */
function Subfolders({ inside, ...row }: { inside: Folder[] } & Omit<FolderRowProps, 'folder'>): ReactNode {
  const { t } = useLingui();
  const [limit, setLimit] = useState(FIRST_SUBFOLDERS);
  const shown = inside.length > limit + 1 ? inside.slice(0, limit) : inside;
  return (
    <View style={styles.subfolders}>
      {shown.map((folder, at) => (
        <GroupedRow key={folder.id} first={at === 0} last={at === inside.length - 1}>
          <FolderRow folder={folder} {...row} />
        </GroupedRow>
      ))}
      {shown !== inside && (
        <GroupedRow first={false} last>
          <ListRow title={t`Show more`} icon="chevron-down" onPress={() => setLimit(limit + 50)} />
        </GroupedRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ subfolders: { paddingTop: 2, paddingBottom: 8 } });
