import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { READABLE_WIDTH } from '@/ui';

/** Keeps a list to a readable width on a tablet. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({ column: { flex: 1, ...READABLE_WIDTH } });
