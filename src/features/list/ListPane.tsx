import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Bookmark, BookmarkId } from '@/core';
import { DownloadProgress } from '@/features/offline/DownloadProgress';
import { useFolders } from '@/features/folders/useFolders';
import { usePreferences } from '@/features/common/preferences';
import { GUTTER } from '@/ui';
import { ADD_BUTTON_SPACE, AddButton } from './AddButton';
import { BookmarkList } from './BookmarkList';
import { CardContext, type CardActions } from './card/CardContext';
import { CardMenu } from './card/CardMenu';
import { FilterChips } from './filter/FilterChips';
import { useFilter } from './filter/useFilter';
import { usePager } from './paging/usePager';
import { SearchBar } from './search/SearchBar';
import { SearchHints } from './search/SearchHints';
import { useSearch } from './search/useSearch';
import { SelectionActions } from './selection/SelectionActions';
import { SelectionBar } from './selection/SelectionBar';
import { useSelection } from './selection/useSelection';
import { StatusRow } from './status/StatusRow';
import { SyncBanners } from './status/SyncBanners';

interface Props {
  onOpen: CardActions['open'];
  /** The bookmark that is shown beside the list. */
  openId?: BookmarkId;
}

export function ListPane({ onOpen, openId }: Props): ReactNode {
  const search = useSearch();
  const folders = useFolders();
  const filter = useFilter(folders);
  const sort = usePreferences((preferences) => preferences.sort);
  const query = useMemo(() => ({ search: search.settled, filter, sort }), [filter, search.settled, sort]);
  const pager = usePager(query);
  const listShown = useStore(pager.results, (results) => results.query !== null || results.failed);
  const { picks, toggle, pickAll, clear } = useSelection(query);
  const [menuFor, setMenuFor] = useState<Bookmark | null>(null);

  const actions = useMemo(() => ({ open: onOpen, toggle, showMenu: setMenuFor }), [onOpen, toggle]);
  const cards = useMemo(() => ({ actions, folders, picks, openId }), [actions, folders, openId, picks]);

  return (
    <View style={styles.pane}>
      {picks ? (
        <SelectionBar picks={picks} onPickAll={pickAll} onClose={clear} />
      ) : (
        <SearchBar field={search.field} clear={search.clear} />
      )}
      <FilterChips filter={filter} folders={folders} listShown={listShown} />
      <StatusRow query={query} pager={pager} onPickAll={pickAll} />
      <SyncBanners />
      <DownloadProgress style={styles.downloads} />
      <CardContext value={cards}>
        <View style={styles.list}>
          <BookmarkList pager={pager} onClearSearch={search.clear} />
        </View>
      </CardContext>
      {picks ? (
        <SelectionActions picks={picks} onDone={clear} />
      ) : (
        // In a browser a press would blur the search field, and what is here would move before the click.
        <View style={styles.floating} {...{ onMouseDown: (event: Event) => event.preventDefault() }}>
          <AddButton />
          <SearchHints search={search} folders={folders} />
        </View>
      )}
      {menuFor && <CardMenu bookmark={menuFor} onSelect={toggle} onDismiss={() => setMenuFor(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  downloads: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  pane: { flex: 1 },
  // In a low window the banners give way, so that the add button covers none of theirs.
  list: { flex: 1, minHeight: ADD_BUTTON_SPACE },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
