import { useLingui } from '@lingui/react/macro';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BookmarkQuery } from '@/core';
import { ShownAccount } from '@/features/account/ShownAccount';
import { DownloadProgress } from '@/features/offline/DownloadProgress';
import { SearchNameSheet } from '@/features/shortcuts/SearchNameSheet';
import { GUTTER, heading, Screen, Text } from '@/ui';
import { AddButton } from './AddButton';
import { FilterChips } from './filter/FilterChips';
import { partsOf } from './filter/parts';
import { addToFilter, useFilter } from './filter/useFilter';
import { ListPane } from './ListPane';
import { NothingToShow } from './NothingToShow';
import { SearchBar } from './search/SearchBar';
import { SearchHints } from './search/SearchHints';
import { useSearch } from './search/useSearch';
import { useSort } from './search/useSort';
import { StatusRow } from './status/StatusRow';
import { SyncBanners } from './status/SyncBanners';
import { SyncIndicator } from './status/SyncIndicator';

const INDICATOR = <SyncIndicator />;
const filterByTag = (tag: string): void => addToFilter({ tags: [tag] });

/** The home screen. */
export function ListScreen(): ReactNode {
  const { t } = useLingui();
  const search = useSearch();
  const { field, input, settled, clear } = search;
  const filter = useFilter();
  const sort = useSort(settled);
  const query = useMemo(() => ({ search: settled, filter, sort }), [filter, settled, sort]);
  const empty = useCallback((shown: BookmarkQuery) => <NothingToShow query={shown} onClearSearch={clear} />, [clear]);
  const focusSearch = useCallback(() => input.current?.focus(), [input]);
  const setSearch = useCallback((text: string) => field.setState({ text }), [field]);
  const [naming, setNaming] = useState(false);
  const startNaming = useCallback(() => setNaming(true), []);
  // A single tag or folder is pinned instead.
  const worthSaving = settled !== '' || partsOf(filter).length > 1;

  return (
    <Screen>
      <Text {...heading(1)} style={styles.unseen}>{t`Bookmarks`}</Text>
      <ShownAccount />
      <ListPane
        query={query}
        bar={<SearchBar field={field} input={input} clear={clear} />}
        header={(list) => (
          <>
            <FilterChips filter={filter} search={settled} onSearch={setSearch} />
            <StatusRow {...list} indicator={INDICATOR} onSaveSearch={worthSaving ? startNaming : undefined} />
            <SyncBanners />
            <DownloadProgress style={styles.downloads} />
          </>
        )}
        onTag={filterByTag}
        empty={empty}
        onSeek={focusSearch}
        floating={
          <>
            <AddButton folderId={filter.folderId} />
            <SearchHints search={search} />
          </>
        }
      />
      {naming && <SearchNameSheet search={{ filter, search: settled }} onDismiss={() => setNaming(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
  downloads: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
