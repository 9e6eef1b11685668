import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { FolderId } from '@/core';
import { Sheet } from '@/ui';
import { FolderChoices, type FolderChoicesProps } from './FolderChoices';
import { NewFolderSheet } from './NewFolderSheet';

interface FolderPickerProps extends Omit<FolderChoicesProps, 'onNewFolder'> {
  title?: string;
  /** Also called after a choice. */
  onDismiss(): void;
}

/** Render it while it is open. */
export function FolderPicker({ title, onChoose, onDismiss, ...choices }: FolderPickerProps): ReactNode {
  const { t } = useLingui();
  const [newName, setNewName] = useState<string | null>(null);

  function choose(id: FolderId): void {
    onChoose(id);
    onDismiss();
  }

  if (newName !== null) {
    return (
      <NewFolderSheet
        name={newName}
        moving={choices.moving}
        ownOnly={choices.ownOnly}
        onCreated={choose}
        onDismiss={() => setNewName(null)}
      />
    );
  }
  return (
    <Sheet title={title ?? t`Choose a folder`} tall onDismiss={onDismiss}>
      <FolderChoices {...choices} onChoose={choose} onNewFolder={setNewName} />
    </Sheet>
  );
}
