import { useLingui } from '@lingui/react/macro';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookmarkQuery, Filter } from '@/core';
import { EmptyState, GUTTER, IconButton, Screen, TopBar, useBackButton } from '@/ui';
import { AppliedChips } from './filter/AppliedChips';
import { hasPart, withoutPart, withPart } from './filter/parts';
import { ListPane } from './ListPane';
import { SearchField } from './search/SearchField';
import { SearchHints } from './search/SearchHints';
import { useSearch } from './search/useSearch';
import { useSort } from './search/useSort';
import { StatusRow } from './status/StatusRow';

interface ShelfProps {
  title: string;
  subtitle?: string;
  /** What is on the shelf. Memoised. */
  query: BookmarkQuery;
  onBack?(): void;
  /** Icon buttons after the one that searches. */
  actions?: ReactNode;
  /** Under the title, in place of the count, until the shelf is narrowed. */
  path?: ReactNode;
  /** Above the cards, until the shelf is narrowed. */
  leading?: ReactElement;
  /** In place of the usual one, for a query that has its own order. */
  sortButton?: ReactNode;
  empty: ReactNode;
  floating?: ReactNode;
}

/** A whole screen for a named part of the library, such as a folder, with a search inside it. */
export function Shelf({
  query: whole,
  path,
  leading,
  empty,
  floating,
  actions,
  sortButton,
  ...bar
}: ShelfProps): ReactNode {
  const { t } = useLingui();
  const search = useSearch();
  const { input, settled, clear } = search;
  const sort = useSort(settled);
  const [searching, setSearching] = useState(false);
  const [chosen, setChosen] = useState<Filter>({});
  const narrowed = settled !== '' || !!chosen.tags;
  const query = useMemo(
    () => ({
      sort,
      ...whole,
      filter: chosen.tags ? { ...whole.filter, tags: [...(whole.filter?.tags ?? []), ...chosen.tags] } : whole.filter,
      search: [whole.search, settled].filter(Boolean).join(' '),
    }),
    [chosen, settled, sort, whole],
  );
  const filterByTag = useCallback(
    (tag: string) => {
      const part = { tags: [tag] };
      if (!hasPart(whole.filter ?? {}, part)) setChosen((before) => withPart(before, part));
    },
    [whole],
  );
  const seek = useCallback(() => {
    setSearching(true);
    input.current?.focus();
  }, [input]);
  function stopSearching(): void {
    setSearching(false);
    clear();
  }
  useBackButton(stopSearching, searching);

  const searchButton = searching ? (
    <IconButton icon="magnify-close" label={t`Stop searching`} tone="primary" onPress={stopSearching} />
  ) : (
    <IconButton icon="magnify" label={t`Search here`} onPress={seek} />
  );
  return (
    <Screen>
      <ListPane
        query={query}
        bar={
          <TopBar
            {...bar}
            actions={
              <>
                {searchButton}
                {actions}
              </>
            }
          />
        }
        header={(list) => (
          <>
            {searching && (
              <View style={styles.field}>
                <SearchField {...search} autoFocus />
              </View>
            )}
            <AppliedChips filter={chosen} onRemove={(part) => setChosen(withoutPart(chosen, part))} />
            <StatusRow {...list} sortButton={sortButton}>
              {!narrowed && path}
            </StatusRow>
          </>
        )}
        onTag={filterByTag}
        leading={narrowed ? undefined : leading}
        empty={() => (narrowed ? <EmptyState icon="magnify" title={t`Nothing matches`} /> : empty)}
        onSeek={seek}
        floating={
          <>
            {floating}
            {searching && <SearchHints search={search} />}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: GUTTER } });
