import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { FolderId, Selection } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { FolderPicker } from '@/features/folders/FolderPicker';
import { copyBookmarks, moveOrCopy } from '@/features/sharing/copyTo';
import { TagSelectionSheet } from './TagSelectionSheet';

/** The first two are done to tags. */
export type FilingChange = 'add' | 'remove' | 'move' | 'copy';

interface Props {
  change: FilingChange;
  selection: Selection;
  describeMove(moved: number): string;
  onDone?(): void;
  onDismiss(): void;
}

/** Asks for the tags or the folder, and makes the change. */
export function FilingSheet({ change, selection, describeMove, onDone, onDismiss }: Props): ReactNode {
  const { t } = useLingui();
  const { library } = useWorkspace();
  if (change === 'add' || change === 'remove')
    return (
      <TagSelectionSheet change={change} selection={selection} onDone={onDone ?? onDismiss} onDismiss={onDismiss} />
    );

  const moving = change === 'move';
  async function file(folderId: FolderId): Promise<void> {
    const work = moving
      ? moveOrCopy(library, selection, folderId, describeMove)
      : copyBookmarks(library, selection, folderId);
    if (await work) onDone?.();
  }
  return (
    <FolderPicker title={moving ? t`Move to` : t`Copy to`} onChoose={(id) => void file(id)} onDismiss={onDismiss} />
  );
}
