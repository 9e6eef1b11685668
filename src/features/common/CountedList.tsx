import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Library, Tag } from '@/core';
import { EmptyState, GUTTER, VirtualList, type EmptyStateProps } from '@/ui';
import { FindField } from './FindField';
import { GroupedRow } from './GroupedRow';
import { Loaded } from './Loaded';
import { useLibraryQuery } from './useLibraryQuery';

const FIRST_PAGE = 200;

interface Props {
  of: keyof Pick<Library, 'tags' | 'sites'>;
  findLabel: string;
  /** For a library that has none. */
  none: EmptyStateProps;
  row(entry: Tag): ReactElement;
}

/** Every tag or every site, most used first, under a field that narrows them. */
export function CountedList({ of, findLabel, none, row }: Props): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(FIRST_PAGE);
  const containing = typed.trim();
  const read = useLibraryQuery(
    [of === 'tags' ? 'tags' : 'bookmarks'],
    ['counted', of, containing, limit],
    async ({ library }) => ({ containing, entries: await library[of].list({ containing, limit }) }),
    { keepPrevious: true },
  );
  return (
    <Loaded read={read} label={t`Loading`}>
      {({ entries, containing: shownFor }) =>
        entries.length === 0 && !shownFor ? (
          <EmptyState {...none} />
        ) : (
          <>
            <FindField label={findLabel} value={typed} onChange={setTyped} />
            <VirtualList
              key={shownFor}
              data={entries}
              keyExtractor={({ name }) => name}
              renderItem={({ item, index }) => (
                <GroupedRow first={index === 0} last={index === entries.length - 1}>
                  {row(item)}
                </GroupedRow>
              )}
              onEndReached={() => entries.length === limit && setLimit(limit * 2)}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.rows}
              ListEmptyComponent={<EmptyState icon="magnify" title={t`Nothing matches`} />}
            />
          </>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ rows: { paddingBottom: GUTTER } });
