import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchRanges, type Highlight } from '@/core';
import { GUTTER, IconButton, Text, Touchable, withMatches } from '@/ui';
import { Passage } from './Passage';

interface HighlightRowProps {
  highlight: Highlight;
  search?: string;
  /** Under the note. */
  remark?: string;
  onPress(): void;
  onEdit(): void;
}

export function HighlightRow({ highlight, search = '', remark, onPress, onEdit }: HighlightRowProps): ReactNode {
  const { t } = useLingui();
  const { text, note } = highlight;
  return (
    <View style={styles.row} testID="highlight-row">
      <Touchable label={text} accessibilityHint={note} onPress={onPress} style={styles.main}>
        <View style={styles.words}>
          <Passage text={text} lines={6} search={search} />
          {!!note && (
            <Text variant="detail" numberOfLines={4}>
              {withMatches(note, matchRanges(note, search))}
            </Text>
          )}
          {!!remark && <Text variant="detail">{remark}</Text>}
        </View>
      </Touchable>
      <IconButton icon="pencil-outline" label={t`Edit highlight`} onPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 1 },
  words: { padding: GUTTER, paddingEnd: 0, gap: 6 },
});
