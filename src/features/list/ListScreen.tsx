import { useLingui } from '@lingui/react/macro';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BookmarkQuery } from '@/core';
import { usePreferences } from '@/features/common/preferences';
import { useFolders } from '@/features/folders/useFolders';
import { DownloadProgress } from '@/features/offline/DownloadProgress';
import { GUTTER, heading, Screen, Text } from '@/ui';
import { AddButton } from './AddButton';
import { FilterChips } from './filter/FilterChips';
import { useFilter } from './filter/useFilter';
import { ListPane } from './ListPane';
import { NothingToShow } from './NothingToShow';
import { SearchBar } from './search/SearchBar';
import { SearchHints } from './search/SearchHints';
import { useSearch } from './search/useSearch';
import { StatusRow } from './status/StatusRow';
import { SyncBanners } from './status/SyncBanners';
import { SyncIndicator } from './status/SyncIndicator';

const INDICATOR = <SyncIndicator />;

/** The home screen. */
export function ListScreen(): ReactNode {
  const { t } = useLingui();
  const search = useSearch();
  const { field, input, settled, clear } = search;
  const folders = useFolders();
  const filter = useFilter(folders);
  const sort = usePreferences((preferences) => preferences.sort);
  const query = useMemo(() => ({ search: settled, filter, sort }), [filter, settled, sort]);
  const empty = useCallback((shown: BookmarkQuery) => <NothingToShow query={shown} onClearSearch={clear} />, [clear]);
  const focusSearch = useCallback(() => input.current?.focus(), [input]);

  return (
    <Screen>
      <Text {...heading(1)} style={styles.unseen}>{t`Bookmarks`}</Text>
      <ListPane
        query={query}
        bar={<SearchBar field={field} input={input} clear={clear} />}
        header={(list) => (
          <>
            <FilterChips filter={filter} folders={folders} pager={list.pager} />
            <StatusRow {...list} indicator={INDICATOR} />
            <SyncBanners />
            <DownloadProgress style={styles.downloads} />
          </>
        )}
        empty={empty}
        onSeek={focusSearch}
        floating={
          <>
            <AddButton folderId={filter.folderId} />
            <SearchHints search={search} folders={folders} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
  downloads: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
