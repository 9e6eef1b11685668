import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fold, type Folder, type FolderId } from '../../core';
import type { Folders } from '../../state/folders';
import { EmptyState, IconButton, ListRow, VirtualList, type ListRowProps } from '../../ui';
import { FindField } from '../FindField';
import { accessText, ancestry, folderIcon, folderPath, folderTitle } from './folderNames';

const SEARCHABLE_FROM = 8;
const COLLAPSED_FROM = 60;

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

function useFolderSearch({ tree }: Folders, search: string): Folder[] | null {
  const searching = search !== '';
  const names = useMemo(() => (searching ? tree.map(({ title }) => fold(title)) : null), [tree, searching]);
  const wanted = fold(search);
  return useMemo(() => names && tree.filter((_, at) => names[at]?.includes(wanted)), [names, tree, wanted]);
}

interface Branches {
  shown: Folder[];
  /** Null for a tree that is small enough to show whole. */
  hasChildren: ReadonlySet<FolderId> | null;
  isOpen(id: FolderId): boolean;
  toggle(id: FolderId): void;
}

function useBranches(folders: Folders, reveal: readonly FolderId[]): Branches {
  const { tree } = folders;
  const large = tree.length >= COLLAPSED_FROM;
  const [opened, setOpened] = useState(
    () => new Set(reveal.flatMap((id) => ancestry(folders, id).map(({ parentId }) => parentId))),
  );
  const hasChildren = useMemo(() => (large ? new Set(tree.map(({ parentId }) => parentId)) : null), [tree, large]);
  const shown = useMemo(() => {
    if (!large) return tree;
    const visible = new Set<FolderId>();
    return tree.filter(
      ({ id, parentId, depth }) => (depth === 0 || (opened.has(parentId) && visible.has(parentId))) && visible.add(id),
    );
  }, [tree, large, opened]);
  return {
    shown,
    hasChildren,
    isOpen: (id) => opened.has(id),
    toggle(id) {
      const next = new Set(opened);
      if (!next.delete(id)) next.add(id);
      setOpened(next);
    },
  };
}

const styles = StyleSheet.create({
  branch: { width: 48 },
});
