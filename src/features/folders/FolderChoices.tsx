import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ROOT_FOLDER, type FolderId } from '@/core';
import { useFoldersRead, type Folders } from './useFolders';
import { ListRow, type ListRowProps } from '@/ui';
import { Loaded } from '@/features/common/Loaded';
import { ancestry, isReadOnly } from './folderNames';
import { FolderTree } from './FolderTree';

export interface FolderChoicesProps {
  /** Marked as the present choice. */
  chosen?: readonly FolderId[];
  /** A folder that is being moved: neither it nor what is inside it can be chosen. */
  moving?: FolderId;
  onChoose(id: FolderId): void;
  /** Is given the search text, as a name to start from. */
  onNewFolder?(name: string): void;
}

export function FolderChoices(props: FolderChoicesProps): ReactNode {
  const { t } = useLingui();
  return (
    <Loaded read={useFoldersRead()} label={t`Loading folders`}>
      {(folders) => <Choices {...props} folders={folders} />}
    </Loaded>
  );
}

function Choices({
  folders,
  chosen = [],
  moving,
  onChoose,
  onNewFolder,
}: FolderChoicesProps & { folders: Folders }): ReactNode {
  const { t } = useLingui();
  const option = (id: FolderId): Partial<ListRowProps> => ({
    testID: 'folder-option',
    disabled: isReadOnly(folders, id) || ancestry(folders, id).some((folder) => folder.id === moving),
    onPress: () => onChoose(id),
    ...(chosen.includes(id) && { icon: 'check', value: t`Chosen` }),
  });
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
          {!search && <ListRow title={t`Top level`} icon="home-outline" {...option(ROOT_FOLDER)} />}
        </>
      )}
    />
  );
}
