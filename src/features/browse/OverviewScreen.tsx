import { useLingui } from '@lingui/react/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROOT_FOLDER, type Folder } from '@/core';
import { Column } from '@/features/common/Column';
import { FindField } from '@/features/common/FindField';
import { GroupedRow } from '@/features/common/GroupedRow';
import { Loaded } from '@/features/common/Loaded';
import { useTabPressedAgain } from '@/features/common/tabs';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { FolderActions, type FolderTask } from '@/features/folders/FolderActions';
import { NewFolderSheet } from '@/features/folders/NewFolderSheet';
import { useFoldersRead, type Folders } from '@/features/folders/useFolders';
import { useFolderSearch } from '@/features/folders/useFolderSearch';
import { TagActions, type TagTask } from '@/features/tags/TagActions';
import { TagRow } from '@/features/tags/TagRow';
import {
  EmptyState,
  GUTTER,
  IconButton,
  ListRow,
  Screen,
  useBackButton,
  VirtualList,
  type TextFieldHandle,
} from '@/ui';
import { FolderRow } from './FolderRow';
import { GroupLabel } from './GroupLabel';
import { SiteRow } from './SiteRow';
import { Tiles } from './Tiles';
import { useOpenFolder } from './useOpenFolder';

/** Of each kind, while finding. Tags and Sites have the rest. */
const FOUND_SHOWN = 20;

/** A row that is drawn only when the list comes near it. */
interface Entry {
  key: string;
  draw(): ReactNode;
}

function group<Item>(label: string, items: readonly Item[], row: (item: Item) => ReactNode): Entry[] {
  if (items.length === 0) return [];
  return [
    { key: label, draw: () => <GroupLabel>{label}</GroupLabel> },
    ...items.map((item, at) => ({
      key: `${label} ${at}`,
      draw: () => (
        <GroupedRow first={at === 0} last={at === items.length - 1}>
          {row(item)}
        </GroupedRow>
      ),
    })),
  ];
}

export function OverviewScreen(): ReactNode {
  const { t } = useLingui();
  const read = useFoldersRead();
  const [creating, setCreating] = useState(false);
  const create = (): void => setCreating(true);
  const stopCreating = (): void => setCreating(false);
  return (
    <Screen
      title={t`Browse`}
      actions={<IconButton icon="folder-plus-outline" label={t`New folder`} onPress={create} />}
    >
      <Column>
        <Loaded read={read} label={t`Loading folders`}>
          {(folders) => <Overview folders={folders} onNewFolder={create} />}
        </Loaded>
      </Column>
      {creating && <NewFolderSheet onCreated={stopCreating} onDismiss={stopCreating} />}
    </Screen>
  );
}

function Overview({ folders, onNewFolder }: { folders: Folders; onNewFolder(): void }): ReactNode {
  const { t } = useLingui();
  const list = useRef<FlashListRef<Entry>>(null);
  const field = useRef<TextFieldHandle>(null);
  const open = useOpenFolder(folders);
  const [typed, setTyped] = useState('');
  const [folderTask, setFolderTask] = useState<FolderTask>();
  const [tagTask, setTagTask] = useState<TagTask>();
  const containing = typed.trim();
  const foundFolders = useFolderSearch(folders, containing);
  const { data: found } = useLibraryQuery(
    ['tags', 'bookmarks'],
    ['tags and sites', containing],
    async ({ library }) => ({
      tags: await library.tags.list({ containing, limit: FOUND_SHOWN }),
      sites: await library.sites.list({ containing, limit: FOUND_SHOWN }),
    }),
    { enabled: containing !== '', keepPrevious: containing !== '' },
  );
  useBackButton(() => setTyped(''), typed !== '');
  useTabPressedAgain(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToOffset({ offset: 0, animated: false });
    else field.current?.focus();
  });

  const folderRow = (folder: Folder): ReactNode => (
    <FolderRow folder={folder} folders={folders} withPath={!!foundFolders} onOpen={open} onTask={setFolderTask} />
  );
  const firstFolder = <ListRow title={t`Create your first folder`} icon="folder-plus-outline" onPress={onNewFolder} />;
  const top = folders.children.get(ROOT_FOLDER);
  const entries = foundFolders
    ? [
        ...group(t`Folders`, foundFolders, folderRow),
        ...group(t`Tags`, found?.tags ?? [], (tag) => <TagRow tag={tag} onTask={setTagTask} />),
        ...group(t`Sites`, found?.sites ?? [], (site) => <SiteRow site={site} />),
      ]
    : top
      ? group(t`Folders`, top, folderRow)
      : group(t`Folders`, [firstFolder], (row) => row);

  return (
    <>
      <FindField ref={field} label={t`Find a folder, tag or site`} value={typed} onChange={setTyped} />
      <VirtualList
        key={containing}
        ref={list}
        data={entries}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <>{item.draw()}</>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={foundFolders ? null : <Tiles />}
        ListEmptyComponent={found && <EmptyState icon="magnify" title={t`Nothing matches`} />}
      />
      {folderTask && <FolderActions {...folderTask} onChange={setFolderTask} />}
      {tagTask && <TagActions {...tagTask} onChange={setTagTask} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { paddingBottom: GUTTER } });
