import { plural } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Folder, FolderId } from '@/core';
import { PlaceRow } from '@/features/common/PlaceRow';
import type { FolderTask } from '@/features/folders/FolderActions';
import { accessText, folderIcon, folderPath, folderTitle } from '@/features/folders/folderNames';
import type { Folders } from '@/features/folders/useFolders';

export interface FolderRowProps {
  folder: Folder;
  folders: Folders;
  /** Says where it is, for a row that is not shown inside its parent. */
  withPath?: boolean;
  onOpen(id: FolderId): void;
  onTask(task: FolderTask): void;
}

export function FolderRow({ folder, folders, withPath, onOpen, onTask }: FolderRowProps): ReactNode {
  const inside = folders.children.get(folder.id)?.length ?? 0;
  const about = withPath
    ? folder.depth > 0 && folderPath(folders, folder.parentId)
    : inside > 0 && plural(inside, { one: '# folder', other: '# folders' });
  return (
    <PlaceRow
      name={folderTitle(folder)}
      icon={folder.access === 'own' ? 'folder' : folderIcon(folder)}
      detail={[about, accessText(folder)].filter(Boolean).join(' · ')}
      count={folder.count}
      onPress={() => onOpen(folder.id)}
      onMenu={() => onTask({ folder, step: 'menu' })}
      testID="browse-folder"
    />
  );
}
