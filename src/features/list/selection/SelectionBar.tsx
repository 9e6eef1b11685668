import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text, useAnnouncement, useBackButton, useLargeText } from '@/ui';
import { useMatchCount } from '../useMatchCount';
import type { Picks } from './useSelection';

interface Props {
  picks: Picks;
  onPickAll(): void;
  onClose(): void;
}

export function SelectionBar({ picks: { query, all, ids }, onPickAll, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const large = useLargeText();
  const matches = useMatchCount(query, all);
  const count = Math.max(0, all ? (matches ?? 0) - ids.size : ids.size);
  const summary =
    all && matches === undefined ? t`Counting…` : plural(count, { one: '# selected', other: '# selected' });
  const pickAll = { label: t`Select all`, onPress: onPickAll };
  useAnnouncement(summary);
  useBackButton(onClose);
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t`Cancel selection`} tone="text" onPress={onClose} />
      <Text variant="title" aria-live="polite" style={styles.summary}>
        {summary}
      </Text>
      {(!all || ids.size > 0) &&
        (large ? (
          <IconButton icon="checkbox-multiple-marked-outline" tone="primary" {...pickAll} />
        ) : (
          <Button mode="text" {...pickAll} style={styles.all} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, paddingTop: 8 },
  summary: { flex: 1, paddingHorizontal: 4 },
  all: { maxWidth: '45%' },
});
