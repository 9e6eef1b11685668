import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROOT_FOLDER, type Folder } from '@/core';
import { Column } from '@/features/common/Column';
import { FindField } from '@/features/common/FindField';
import { GroupedRow } from '@/features/common/GroupedRow';
import { Loaded } from '@/features/common/Loaded';
import { PlaceRow } from '@/features/common/PlaceRow';
import type { BrowseScreenProps } from '@/features/common/routes';
import { useTabPressedAgain } from '@/features/common/tabs';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { FolderActions, type FolderTask } from '@/features/folders/FolderActions';
import { NewFolderSheet } from '@/features/folders/NewFolderSheet';
import { useFoldersRead, type Folders } from '@/features/folders/useFolders';
import { useFolderSearch } from '@/features/folders/useFolderSearch';
import { describeQuery } from '@/features/list/filter/choices';
import { SavedSearchActions, type SearchTask } from '@/features/shortcuts/SavedSearchActions';
import { isSaved, useShortcuts, type SavedSearch } from '@/features/shortcuts/useShortcuts';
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
  const [searchTask, setSearchTask] = useState<SearchTask>();
  const { navigate } = useNavigation<BrowseScreenProps<'Overview'>['navigation']>();
  const saved = useShortcuts().shortcuts.filter(isSaved);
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
  function searchRow(search: SavedSearch): ReactNode {
    const { name, ...query } = search;
    const description = describeQuery(query, folders);
    return (
      <PlaceRow
        name={name}
        icon="magnify"
        detail={description === name ? undefined : description}
        onPress={() => navigate('Filtered', { title: name, query })}
        onMenu={() => setSearchTask({ search, step: 'menu' })}
      />
    );
  }
  const firstFolder = <ListRow title={t`Create your first folder`} icon="folder-plus-outline" onPress={onNewFolder} />;
  const top = folders.children.get(ROOT_FOLDER);
  const entries = foundFolders
    ? [
        ...group(t`Folders`, foundFolders, folderRow),
        ...group(t`Tags`, found?.tags ?? [], (tag) => <TagRow tag={tag} onTask={setTagTask} />),
        ...group(t`Sites`, found?.sites ?? [], (site) => <SiteRow site={site} />),
      ]
    : [
        ...group(t`Saved searches`, saved, searchRow),
        ...(top ? group(t`Folders`, top, folderRow) : group(t`Folders`, [firstFolder], (row) => row)),
      ];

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
        contentContainerStyle={styles.rows}
        ListHeaderComponent={foundFolders ? null : <Tiles />}
        ListEmptyComponent={found && <EmptyState icon="magnify" title={t`Nothing matches`} />}
      />
      {folderTask && <FolderActions {...folderTask} onChange={setFolderTask} />}
      {searchTask && <SavedSearchActions {...searchTask} onChange={setSearchTask} />}
      {tagTask && <TagActions {...tagTask} onChange={setTagTask} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { paddingBottom: GUTTER } });
