import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookmarkId, Highlight } from '@/core';
import { Divider, EmptyState, GUTTER, Sheet, VirtualList } from '@/ui';
import { ExportButton } from './ExportButton';
import { HighlightRow } from './HighlightRow';
import { ReadingSyncNotice } from './ReadingSyncNotice';

interface Props {
  bookmarkId: BookmarkId;
  highlights: Highlight[];
  /** The ids of those that the copy on show does not have. */
  missing: string[];
  onShow(highlight: Highlight): void;
  onEdit(highlight: Highlight): void;
  onClose(): void;
}

export function ArticleHighlightsSheet({ bookmarkId, highlights, missing, onShow, onEdit, onClose }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet
      tall
      title={t`Highlights`}
      onDismiss={onClose}
      footer={highlights.length > 0 && <ExportButton labelled query={{ bookmarkId }} count={highlights.length} />}
    >
      <VirtualList
        data={highlights}
        extraData={missing}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View>
            <HighlightRow
              highlight={item}
              remark={missing.includes(item.id) ? t`Not in this copy of the article` : undefined}
              onPress={() => (missing.includes(item.id) ? onEdit : onShow)(item)}
              onEdit={() => onEdit(item)}
            />
            <Divider />
          </View>
        )}
        ListHeaderComponent={<ReadingSyncNotice style={styles.notice} />}
        ListEmptyComponent={
          <EmptyState icon="marker" title={t`No highlights yet`} message={t`Select text to highlight it.`} />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: GUTTER } });
