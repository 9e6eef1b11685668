import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROOT_FOLDER, type FolderId } from '@/core';
import { useFoldersRead, type Folders } from './useFolders';
import { GUTTER, ListRow, SectionLabel, type ListRowProps } from '@/ui';
import { Loaded } from '@/features/common/Loaded';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { ancestry, folderPath, folderTitle, isReadOnly } from './folderNames';
import { FolderTree, SEARCHABLE_FROM } from './FolderTree';

const RECENT_SHOWN = 4;

export interface FolderChoicesProps {
  /** Marked as the present choice. */
  chosen?: readonly FolderId[];
  /** A folder that is being moved: neither it nor what is inside it can be chosen. */
  moving?: FolderId;
  /** No folder that somebody else shares can be chosen. */
  ownOnly?: boolean;
  onChoose(id: FolderId): void;
  /** Is given the search text, as a name to start from. */
  onNewFolder?(name: string): void;
}

export function FolderChoices(props: FolderChoicesProps): ReactNode {
  const { t } = useLingui();
  const { data: folders, isError } = useFoldersRead();
  // Read once and waited for, so that no row moves from under a finger.
  const recent = useLibraryQuery([], ['recent folders to choose'], ({ library }) =>
    library.folders.recent(RECENT_SHOWN),
  );
  return (
    <Loaded read={{ data: recent.isPending ? undefined : folders, isError }} label={t`Loading folders`}>
      {(read) => <Choices {...props} folders={read} recentIds={recent.data ?? []} />}
    </Loaded>
  );
}

function Choices({
  folders,
  recentIds,
  chosen = [],
  moving,
  ownOnly,
  onChoose,
  onNewFolder,
}: FolderChoicesProps & { folders: Folders; recentIds: FolderId[] }): ReactNode {
  const { t } = useLingui();
  const option = (id: FolderId): Partial<ListRowProps> => ({
    testID: 'folder-option',
    disabled:
      isReadOnly(folders, id) ||
      ancestry(folders, id).some((folder) => folder.id === moving || (ownOnly && folder.access !== 'own')),
    onPress: () => onChoose(id),
    ...(chosen.includes(id) && { icon: 'check', value: t`Chosen` }),
  });
  const recent = folders.tree.length < SEARCHABLE_FROM ? [] : recentIds.flatMap((id) => folders.byId.get(id) ?? []);
  const label = (text: string): ReactNode => (
    <View style={styles.label}>
      <SectionLabel>{text}</SectionLabel>
    </View>
  );
  return (
    <FolderTree
      folders={folders}
      reveal={chosen}
      row={({ id }) => option(id)}
      header={(search) => (
        <>
          {onNewFolder && (
            <ListRow title={t`New folder`} icon="folder-plus-outline" onPress={() => onNewFolder(search)} />
          )}
          {!search && recent.length > 0 && (
            <>
              {label(t`Recent`)}
              {recent.map((folder) => {
                const name = folderTitle(folder);
                return (
                  <ListRow
                    key={folder.id}
                    title={name}
                    accessibleName={t`Recent: ${name}`}
                    detail={folder.depth > 0 ? folderPath(folders, folder.parentId) : undefined}
                    icon="history"
                    {...option(folder.id)}
                    testID="recent-folder"
                  />
                );
              })}
              {label(t`All folders`)}
            </>
          )}
          {!search && <ListRow title={t`Top level`} icon="home-outline" {...option(ROOT_FOLDER)} />}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: GUTTER, paddingBottom: 4 } });
