import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Bookmark } from '@/core';
import { StoredImage } from '@/features/bookmark/StoredImage';
import { usePicture } from '@/features/bookmark/useImage';
import { RADIUS, useLargeText } from '@/ui';
import type { DraftControl } from './useBookmarkForm';

interface Props {
  control: DraftControl;
  stored: Pick<Bookmark, 'id' | 'url'> | null;
  fetched: string | null;
  children: ReactNode;
}

/** The page's picture goes beside a field, so that nothing moves from under a finger when it arrives. */
export function WithPicture({ control, stored, fetched, children }: Props): ReactNode {
  const url = useWatch({ control, name: 'url' });
  const large = useLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.field}>{children}</View>
      {!large && (stored?.url === url ? <StoredPicture {...stored} /> : <Picture uri={fetched} />)}
    </View>
  );
}

function StoredPicture(bookmark: Pick<Bookmark, 'id' | 'url'>): ReactNode {
  return <Picture uri={usePicture(bookmark)} />;
}

function Picture({ uri }: { uri: string | null }): ReactNode {
  return uri && <StoredImage uri={uri} style={styles.picture} testID="page-picture" />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
  picture: { width: 88, height: 66, marginTop: 8, borderRadius: RADIUS.card },
});
