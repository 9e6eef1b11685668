import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROOT_FOLDER, type BookmarkContent } from '@/core';
import { useFolders } from '@/features/folders/useFolders';
import { GUTTER, Icon, Text, type IconName } from '@/ui';
import { folderPath } from '@/features/folders/folderNames';

interface BookmarkSummaryProps {
  bookmark: BookmarkContent;
  /** Nothing is cut short, and the text can be selected. */
  whole?: boolean;
}

/** All that a bookmark holds, for reading. */
export function BookmarkSummary({ bookmark, whole }: BookmarkSummaryProps): ReactNode {
  const { url, title, description } = bookmark;
  return (
    <View style={styles.summary}>
      {!!title && title !== url && (
        <Text variant="title" selectable={whole} numberOfLines={whole ? undefined : 2}>
          {title}
        </Text>
      )}
      <Text variant="detail" tone="primary" selectable={whole} numberOfLines={whole ? undefined : 3}>
        {url}
      </Text>
      {!!description && (
        <Text variant="detail" tone="text" selectable={whole}>
          {description}
        </Text>
      )}
      <Filing {...bookmark} />
    </View>
  );
}

export function Filing({ tags, folderIds }: Pick<BookmarkContent, 'tags' | 'folderIds'>): ReactNode {
  const folders = useFolders();
  const paths = folders ? folderIds.filter((id) => id !== ROOT_FOLDER).map((id) => folderPath(folders, id)) : [];
  return (
    <View style={styles.filing}>
      <Names icon="folder-outline" names={paths} />
      <Names icon="pound" names={tags} />
    </View>
  );
}

function Names({ icon, names }: { icon: IconName; names: readonly string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <View style={styles.names}>
      <Icon name={icon} size={15} />
      <Text variant="detail" style={styles.shrink}>
        {names.join(', ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { padding: GUTTER, gap: 3 },
  filing: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GUTTER },
  names: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});
