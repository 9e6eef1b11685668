import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Folder, FolderId } from '@/core';
import type { Folders } from './useFolders';
import { EmptyState, ListRow, VirtualList, type ListRowProps } from '@/ui';
import { FindField } from '@/features/common/FindField';
import { BranchButton } from './BranchButton';
import { accessText, folderIcon, folderPath, folderTitle } from './folderNames';
import { useBranches } from './useBranches';
import { useFolderSearch } from './useFolderSearch';

export const SEARCHABLE_FROM = 8;

interface FolderTreeProps {
  folders: Folders;
  /** What a folder's row does. */
  row(folder: Folder): Partial<ListRowProps>;
  /** Rows above the tree. They are given the search text. */
  header?(search: string): ReactElement;
  /** Folders that a collapsed tree opens far enough to show. */
  reveal?: readonly FolderId[];
}

export function FolderTree({ folders, row, header, reveal = [] }: FolderTreeProps): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const branches = useBranches(folders, reveal);
  const found = useFolderSearch(folders, search);

  function renderFolder({ item: folder }: { item: Folder }): ReactElement {
    const place = found && folder.depth > 0 && folderPath(folders, folder.parentId);
    return (
      <ListRow
        title={folderTitle(folder)}
        detail={[place, accessText(folder)].filter(Boolean).join(' · ')}
        icon={folderIcon(folder)}
        indent={found ? 0 : folder.depth}
        {...row(folder)}
        trailing={!found && <BranchButton folder={folder} branches={branches} />}
      />
    );
  }

  return (
    <>
      {(folders.tree.length >= SEARCHABLE_FROM || !!typed) && (
        <FindField label={t`Find a folder`} value={typed} onChange={setTyped} />
      )}
      <VirtualList
        key={search}
        data={found ?? branches.shown}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderFolder}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header?.(search)}
        ListEmptyComponent={found && <EmptyState icon="folder-search-outline" title={t`Nothing matches`} />}
      />
    </>
  );
}
