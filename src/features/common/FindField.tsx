import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, TextField, useLargeText } from '@/ui';

/** Narrows the list under it. */
export function FindField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(text: string): void;
}): ReactNode {
  // Enlarged, the label would not fit into the field.
  const hideLabel = !useLargeText();
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        hideLabel={hideLabel}
        icon="magnify"
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 8 } });
