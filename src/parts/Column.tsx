import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps a list to a readable width on a tablet. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({ column: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' } });
