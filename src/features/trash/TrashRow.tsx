import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder, TrashedBookmark } from '@/core';
import { folderTitle } from '@/features/folders/folderNames';
import { GUTTER, Icon, IconButton, Text, useLargeText } from '@/ui';
import type { TrashActions } from './useTrashActions';

export type TrashItem = TrashedBookmark | Pick<Folder, 'id' | 'title'>;

export function TrashRow({ item, actions }: { item: TrashItem; actions: TrashActions }): ReactNode {
  const { t } = useLingui();
  const large = useLargeText();
  const bookmark = 'url' in item ? item : null;
  const name = bookmark ? bookmark.title || bookmark.url : folderTitle(item);
  return (
    <View style={styles.row} testID="trash-item">
      {!large && <Icon name={bookmark ? 'bookmark-outline' : 'folder-outline'} />}
      <View style={styles.words}>
        <Text variant="title" numberOfLines={large ? 4 : 2}>
          {name}
        </Text>
        <Text variant="detail" numberOfLines={bookmark ? 1 : undefined}>
          {bookmark?.url ?? t`Folder, with all that was in it`}
        </Text>
      </View>
      <View style={!large && styles.sideBySide}>
        <IconButton
          icon="restore"
          tone="primary"
          label={t`Restore ${name}`}
          onPress={() => (bookmark ? actions.restore : actions.restoreFolder)(item.id)}
        />
        <IconButton
          icon="delete-forever-outline"
          tone="error"
          label={t`Delete for ever: ${name}`}
          onPress={() => (bookmark ? actions.purge : actions.purgeFolder)(item.id, name)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingStart: GUTTER },
  words: { flex: 1, gap: 2, paddingVertical: 10 },
  sideBySide: { flexDirection: 'row' },
});
