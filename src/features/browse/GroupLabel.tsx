import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SectionLabel } from '@/ui';

export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <View style={styles.label}>
      <SectionLabel>{children}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 8 } });
