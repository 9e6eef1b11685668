import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/features/common/Column';
import { GroupedRow } from '@/features/common/GroupedRow';
import { ReadFailed } from '@/features/common/ReadFailed';
import type { BrowseScreenProps } from '@/features/common/routes';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useSyncStatus } from '@/features/account/workspace';
import { Banner, EmptyState, GUTTER, IconButton, Screen, Spinner, VirtualList } from '@/ui';
import { TrashRow, type TrashItem } from './TrashRow';
import { useTrashActions } from './useTrashActions';

const FIRST_PAGE = 200;

export function TrashScreen({ navigation }: BrowseScreenProps<'Trash'>): ReactNode {
  const { t } = useLingui();
  const { hasTrash } = useSyncStatus();
  const actions = useTrashActions();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const refresh = useLibraryQuery([], ['trashRefresh'], ({ sync }) => sync.refreshTrash());
  const { data: items, isError } = useLibraryQuery(
    ['trash', 'folders'],
    ['trash', limit],
    async ({ library }): Promise<TrashItem[]> => [
      ...(await library.trash.folders()),
      ...(await library.trash.bookmarks(limit)),
    ],
    { keepPrevious: true },
  );
  const outOfDate = hasTrash && refresh.data === false && !refresh.isFetching;

  function content(): ReactNode {
    if (!hasTrash) {
      return (
        <EmptyState
          icon="delete-off-outline"
          title={t`Your server has no trash`}
          message={t`The trash needs Bookmarks 14.1 or later. Without it, deleting is permanent.`}
        />
      );
    }
    if (isError) return <ReadFailed />;
    if (!items || (items.length === 0 && refresh.isFetching)) return <Spinner label={t`Loading the trash`} />;
    if (items.length === 0) {
      return (
        !outOfDate && (
          <EmptyState
            icon="trash-can-outline"
            title={t`The trash is empty`}
            message={t`What you delete waits here, so that you can restore it.`}
          />
        )
      );
    }
    return (
      <VirtualList
        data={items}
        keyExtractor={(item) => `${'url' in item ? 'bookmark' : 'folder'} ${item.id}`}
        renderItem={({ item, index }) => (
          <GroupedRow first={index === 0} last={index === items.length - 1}>
            <TrashRow item={item} actions={actions} />
          </GroupedRow>
        )}
        contentContainerStyle={styles.rows}
        onEndReached={() => items.length >= limit && setLimit(limit * 2)}
      />
    );
  }

  return (
    <Screen
      title={t`Trash`}
      onBack={navigation.goBack}
      actions={
        hasTrash &&
        !!items?.length && <IconButton icon="delete-sweep-outline" label={t`Empty the trash`} onPress={actions.empty} />
      }
    >
      <Column>
        {outOfDate && (
          <View style={styles.notice}>
            <Banner
              icon="cloud-off-outline"
              text={t`Can't reach server`}
              detail={t`Its trash may hold more than this phone knows of.`}
              actions={[{ label: t`Try again`, onPress: () => void refresh.refetch() }]}
            />
          </View>
        )}
        {content()}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: GUTTER },
  notice: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
