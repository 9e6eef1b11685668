import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { unreachableIf } from '../accessibility';
import { ConfirmHost } from './confirm';
import { useOverlayStack } from './stack';
import { ToastHost } from './ToastHost';

/** Where sheets, dialogs and toasts are drawn. It belongs inside the lock gate. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const covered = useOverlayStack(({ ids }) => ids.length > 0);
  return (
    <View style={styles.fill}>
      <Portal.Host>
        <View style={styles.fill} collapsable={false} {...unreachableIf(covered)}>
          {children}
        </View>
        <ConfirmHost />
      </Portal.Host>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
