import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { BookmarkQuery, Sort } from '@/core';
import { setPreferences } from '@/features/common/preferences';
import { IconButton, ListRow, Sheet } from '@/ui';
import { canRank } from '../search/useSort';

export function SortButton({ query: { search, sort: current = 'modified' } }: { query: BookmarkQuery }): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const searching = canRank(search);
  const sorts: { sort: Sort; title: string; value: string }[] = [
    ...(searching ? [{ sort: 'best' as const, title: t`Best match`, value: t`While searching` }] : []),
    { sort: 'modified', title: t`Modified`, value: t`Newest first` },
    { sort: 'added', title: t`Added`, value: t`Newest first` },
    { sort: 'oldest', title: t`Oldest first`, value: t`By date saved` },
    { sort: 'title', title: t`Title`, value: t`A to Z` },
    { sort: 'site', title: t`Site`, value: t`A to Z` },
  ];
  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={t`Sort`}
        tone={current === 'modified' ? undefined : 'primary'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t`Sort by`} onDismiss={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t`Sort by`}>
            {sorts.map(({ sort, ...row }) => (
              <ListRow
                key={sort}
                {...row}
                kind="radio"
                checked={sort === current}
                onPress={() => {
                  setOpen(false);
                  setPreferences(
                    sort === 'best' ? { bestMatch: true } : { sort, ...(searching && { bestMatch: false }) },
                  );
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
