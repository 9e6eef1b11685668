import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { heading } from './accessibility';
import { Text } from './Text';

export function SectionLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="section" {...heading(2)} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: 4, paddingTop: 12 } });
