import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, TextField, useLargeText, type TextFieldHandle } from '@/ui';

/** Narrows the list under it. */
export function FindField({
  label,
  value,
  onChange,
  ref,
}: {
  label: string;
  value: string;
  onChange(text: string): void;
  ref?: Ref<TextFieldHandle>;
}): ReactNode {
  // Enlarged, the label would not fit into the field.
  const hideLabel = !useLargeText();
  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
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
