import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder, FolderId } from '@/core';
import type { Folders } from './useFolders';
import { EmptyState, IconButton, ListRow, VirtualList, type ListRowProps } from '@/ui';
import { FindField } from '@/features/common/FindField';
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
  const { shown, isOpen, hasChildren, toggle } = useBranches(folders, reveal);
  const found = useFolderSearch(folders, search);

  function renderFolder({ item: folder }: { item: Folder }): ReactElement {
    const name = folderTitle(folder);
    const open = isOpen(folder.id);
    const place = found && folder.depth > 0 && folderPath(folders, folder.parentId);
    const { trailing, ...rest } = row(folder);
    return (
      <ListRow
        title={name}
        detail={[place, accessText(folder)].filter(Boolean).join(' · ')}
        icon={folderIcon(folder)}
        indent={found ? 0 : folder.depth}
        {...rest}
        trailing={
          <>
            {hasChildren && (
              <View style={styles.branch}>
                {!found && hasChildren.has(folder.id) && (
                  <IconButton
                    icon={open ? 'chevron-up' : 'chevron-down'}
                    label={open ? t`Collapse ${name}` : t`Expand ${name}`}
                    onPress={() => toggle(folder.id)}
                  />
                )}
              </View>
            )}
            {trailing}
          </>
        }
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
        data={found ?? shown}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderFolder}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header?.(search)}
        ListEmptyComponent={found && <EmptyState icon="folder-search-outline" title={t`Nothing matches`} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  branch: { width: 48 },
});
