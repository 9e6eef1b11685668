import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseText, proposeMerge, type Copies } from '@/core';
import { Column } from '@/features/common/Column';
import { BookmarkSummary } from '@/features/bookmark/BookmarkSummary';
import { Loaded } from '@/features/common/Loaded';
import type { BrowseScreenProps } from '@/features/common/routes';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { Button, Card, Divider, EmptyState, GUTTER, Screen, Text, VirtualList } from '@/ui';
import { MergeAllButton } from './MergeAllButton';
import { MergeSheet } from './MergeSheet';

const FIRST_PAGE = 40;
const COPIES_SHOWN = 4;

interface Duplicate {
  copies: Copies;
  notesFit: boolean;
}

export function DuplicatesScreen({ navigation }: BrowseScreenProps<'Duplicates'>): ReactNode {
  const { t } = useLingui();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const [merging, setMerging] = useState<Copies>();
  const read = useLibraryQuery(
    ['bookmarks'],
    ['duplicates', limit],
    async ({ library }): Promise<Duplicate[]> =>
      (await library.bookmarks.duplicateGroups(limit)).map((copies) => ({
        copies,
        notesFit: parseText(proposeMerge(copies).description).ok,
      })),
    { keepPrevious: true },
  );

  const several = (read.data ?? []).filter(({ notesFit }) => notesFit).length > 1;

  return (
    <Screen title={t`Duplicates`} onBack={navigation.goBack} footer={several && <MergeAllButton />}>
      <Column>
        <Loaded read={read} label={t`Looking for duplicates`}>
          {(groups) =>
            groups.length === 0 ? (
              <EmptyState
                icon="check-all"
                title={t`No duplicates`}
                message={t`Links that differ only by www, http, a final slash or tracking parameters appear here.`}
              />
            ) : (
              <VirtualList
                data={groups}
                keyExtractor={({ copies: [first] }) => String(first.id)}
                renderItem={({ item }) => <Group {...item} onReview={() => setMerging(item.copies)} />}
                onEndReached={() => groups.length === limit && setLimit(limit * 2)}
              />
            )
          }
        </Loaded>
      </Column>
      {merging && <MergeSheet copies={merging} onDismiss={() => setMerging(undefined)} />}
    </Screen>
  );
}

function Group({ copies, notesFit, onReview }: Duplicate & { onReview(): void }): ReactNode {
  const { t } = useLingui();
  const count = copies.length;
  const name = copies[0].title || copies[0].url;
  return (
    <View style={styles.group}>
      <Card testID="duplicate-group">
        {copies.slice(0, COPIES_SHOWN).map((copy) => (
          <Fragment key={copy.id}>
            <BookmarkSummary bookmark={copy} />
            <Divider />
          </Fragment>
        ))}
        <View style={styles.footer}>
          <Text variant="label" tone="secondaryText">
            {notesFit ? plural(count, { one: '# copy', other: '# copies' }) : t`The descriptions won't fit`}
          </Text>
          <Button
            label={t`Review`}
            accessibleName={t`Review ${name}`}
            icon="call-merge"
            mode="text"
            onPress={onReview}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: GUTTER,
  },
});
