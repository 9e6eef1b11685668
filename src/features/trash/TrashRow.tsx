import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Folder, TrashedBookmark } from '@/core';
import { folderTitle } from '@/features/folders/folderNames';
import { Button, Card, GUTTER, Icon, Text } from '@/ui';
import type { TrashActions } from './useTrashActions';

export type TrashItem = TrashedBookmark | Pick<Folder, 'id' | 'title'>;

export function TrashRow({ item, actions }: { item: TrashItem; actions: TrashActions }): ReactNode {
  const { t } = useLingui();
  const bookmark = 'url' in item ? item : null;
  const name = bookmark ? bookmark.title || bookmark.url : folderTitle(item);
  return (
    <View style={styles.item}>
      <Card testID="trash-item">
        <View style={styles.about}>
          <Icon name={bookmark ? 'bookmark-outline' : 'folder-outline'} />
          <View style={styles.words}>
            <Text variant="title" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="detail" numberOfLines={bookmark ? 1 : undefined}>
              {bookmark?.url ?? t`Folder, with all that was in it`}
            </Text>
          </View>
        </View>
        <View style={styles.actions}>
          <Button
            label={t`Delete for ever`}
            accessibleName={t`Delete for ever: ${name}`}
            mode="text"
            destructive
            onPress={() => (bookmark ? actions.purge : actions.purgeFolder)(item.id, name)}
          />
          <Button
            label={t`Restore`}
            accessibleName={t`Restore ${name}`}
            mode="text"
            onPress={() => (bookmark ? actions.restore(item.id) : actions.restoreFolder(item.id))}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  about: { flexDirection: 'row', alignItems: 'center', gap: GUTTER, padding: GUTTER, paddingBottom: 0 },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingHorizontal: 4 },
});
