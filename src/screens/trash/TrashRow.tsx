import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder, TrashedBookmark } from '../../core';
import { folderTitle } from '../../parts/folders/folderNames';
import { Card, GUTTER, Icon, IconButton, Text } from '../../ui';
import type { TrashActions } from './useTrashActions';

export type TrashItem = TrashedBookmark | Pick<Folder, 'id' | 'title'>;

export function TrashRow({ item, actions }: { item: TrashItem; actions: TrashActions }): ReactNode {
  const { t } = useLingui();
  const bookmark = 'url' in item ? item : null;
  const name = bookmark ? bookmark.title || bookmark.url : folderTitle(item);
  return (
    <View style={styles.column}>
      <Card style={styles.row} testID="trash-item">
        <Icon name={bookmark ? 'bookmark-outline' : 'folder-outline'} />
        <View style={styles.words}>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {bookmark?.url ?? t`Folder, with all that was in it`}
          </Text>
        </View>
        <IconButton
          icon="restore"
          tone="primary"
          label={t`Restore ${name}`}
          onPress={() => (bookmark ? actions.restore(item.id) : actions.restoreFolder(item.id))}
        />
        {bookmark && (
          <IconButton
            icon="delete-forever-outline"
            label={t`Delete for ever: ${name}`}
            onPress={() => actions.purge(item.id, name)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: GUTTER, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: GUTTER, paddingEnd: 4 },
  words: { flex: 1, paddingStart: GUTTER, paddingVertical: 10, gap: 2 },
});
