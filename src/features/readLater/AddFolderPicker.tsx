import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ROOT_FOLDER } from '@/core';
import { FolderPicker } from '@/features/folders/FolderPicker';
import { useReadLater } from './useReadLater';

/** Puts all of a folder's bookmarks in the queue. Render it while it is open. */
export function AddFolderPicker({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  const readLater = useReadLater();
  return (
    <FolderPicker
      title={t`Add a folder to Read later`}
      onChoose={(folderId) =>
        void readLater.add({ query: { filter: { folderId, withoutSubfolders: folderId === ROOT_FOLDER } } })
      }
      onDismiss={onDismiss}
    />
  );
}
