import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Bookmark } from '@/core';
import { BookmarkSummary } from '@/features/bookmark/BookmarkSummary';
import { Card, EmptyState, GUTTER, READABLE_WIDTH, type EmptyStateProps } from '@/ui';

/** Says why there is nothing to read, above what the bookmark itself holds. */
export function Unavailable({ bookmark, ...state }: EmptyStateProps & { bookmark: Bookmark }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.column} tabIndex={0}>
      <EmptyState {...state} />
      <Card>
        <BookmarkSummary bookmark={bookmark} whole />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, ...READABLE_WIDTH, padding: GUTTER } });
