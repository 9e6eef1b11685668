import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { BookmarkQuery, Sort } from '@/core';
import { setPreferences } from '@/features/common/preferences';
import { IconButton, ListRow, Sheet } from '@/ui';
import { canRank } from '../search/useSort';

export interface SortChoice<Name extends Sort> {
  sort: Name;
  title: string;
  value: string;
}

export function SortButton({ query: { search, sort: current = 'modified' } }: { query: BookmarkQuery }): ReactNode {
  const { t } = useLingui();
  const searching = canRank(search);
  const sorts: SortChoice<Exclude<Sort, 'shortest'>>[] = [
    ...(searching ? [{ sort: 'best' as const, title: t`Best match`, value: t`While searching` }] : []),
    { sort: 'modified', title: t`Modified`, value: t`Newest first` },
    { sort: 'added', title: t`Added`, value: t`Newest first` },
    { sort: 'oldest', title: t`Oldest first`, value: t`By date saved` },
    { sort: 'title', title: t`Title`, value: t`A to Z` },
    { sort: 'site', title: t`Site`, value: t`A to Z` },
  ];
  return (
    <SortMenu
      sorts={sorts}
      current={current}
      usual="modified"
      onChoose={(sort) =>
        setPreferences(sort === 'best' ? { bestMatch: true } : { sort, ...(searching && { bestMatch: false }) })
      }
    />
  );
}

interface SortMenuProps<Name extends Sort> {
  sorts: SortChoice<Name>[];
  current: Sort;
  /** Any other order lights the button. */
  usual: Sort;
  onChoose(sort: Name): void;
}

export function SortMenu<Name extends Sort>({ sorts, current, usual, onChoose }: SortMenuProps<Name>): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="swap-vertical"
        label={t`Sort`}
        tone={current === usual ? undefined : 'primary'}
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
                  onChoose(sort);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
