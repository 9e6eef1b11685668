import { t } from '@lingui/core/macro';
import { ROOT_FOLDER, type Folder, type FolderId } from '@/core';
import type { Folders } from './useFolders';
import type { IconName } from '@/ui';

/** The folder and those around it, outermost first. */
export function ancestry({ byId }: Folders, id: FolderId): Folder[] {
  const line: Folder[] = [];
  for (let folder = byId.get(id); folder; folder = byId.get(folder.parentId)) line.push(folder);
  return line.reverse();
}

export const folderTitle = ({ title }: Pick<Folder, 'title'>): string => title || t`Untitled`;

export function folderPath(folders: Folders, id: FolderId): string {
  if (id === ROOT_FOLDER) return t`Top level`;
  return ancestry(folders, id).map(folderTitle).join(' › ') || t`Unknown folder`;
}

export const isReadOnly = ({ byId }: Folders, id: FolderId): boolean => byId.get(id)?.access === 'sharedReadOnly';

export const canSaveIn = (folders: Folders, id: FolderId): boolean =>
  (id === ROOT_FOLDER || folders.byId.has(id)) && !isReadOnly(folders, id);

export function folderIcon(folder: Folder | undefined): IconName {
  if (folder?.access === 'sharedReadOnly') return 'folder-lock-outline';
  return folder?.access === 'sharedWritable' ? 'folder-account-outline' : 'folder-outline';
}

export function accessText({ access }: Folder): string | undefined {
  if (access === 'own') return undefined;
  return access === 'sharedReadOnly' ? t`Shared, read-only` : t`Shared`;
}
