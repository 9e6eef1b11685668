import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Bookmark } from '@/core';
import { useFolders } from '@/features/folders/useFolders';
import { Card, EmptyState, GUTTER, Icon, READABLE_WIDTH, Text, type EmptyStateProps, type IconName } from '@/ui';

/** Says why there is nothing to read, above what the bookmark itself holds. */
export function Unavailable({ bookmark, ...state }: EmptyStateProps & { bookmark: Bookmark }): ReactNode {
  const folders = useFolders();
  const folderNames = bookmark.folderIds.flatMap((id) => folders?.byId.get(id)?.title ?? []);
  return (
    <ScrollView contentContainerStyle={styles.column} tabIndex={0}>
      <EmptyState {...state} />
      <Card>
        <View style={styles.details}>
          {!!bookmark.title && bookmark.title !== bookmark.url && (
            <Text variant="title" selectable>
              {bookmark.title}
            </Text>
          )}
          {!!bookmark.description && <Text selectable>{bookmark.description}</Text>}
          <Detail icon="link-variant" text={bookmark.url} />
          <Detail icon="pound" text={bookmark.tags.join(', ')} />
          <Detail icon="folder-outline" text={folderNames.join(', ')} />
        </View>
      </Card>
    </ScrollView>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string }): ReactNode {
  if (!text) return null;
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={18} />
      <Text variant="detail" selectable style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, ...READABLE_WIDTH, padding: GUTTER },
  details: { gap: 10, padding: 16 },
  detail: { flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
});
