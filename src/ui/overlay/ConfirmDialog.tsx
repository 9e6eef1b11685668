import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { heading, useLargeText } from '../accessibility';
import { Button } from '../Button';
import { Text } from '../Text';
import { Overlay } from './Overlay';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ConfirmDialogProps extends Question {
  onConfirm(): void;
  onDismiss(): void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, destructive, onConfirm, onDismiss, children } = props;
  const { t } = useLingui();
  const large = useLargeText();
  return (
    <Overlay label={title} shape="dialog" onDismiss={onDismiss}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Dialog.Title numberOfLines={5} {...heading(2)} style={[styles.title, large && styles.smallTitle]}>
          {title}
        </Dialog.Title>
        <Dialog.Content style={styles.content}>
          {!!message && <Text tone="secondaryText">{message}</Text>}
          {children}
        </Dialog.Content>
        <Dialog.Actions style={styles.actions}>
          <Button mode="text" label={cancelLabel ?? t`Cancel`} onPress={onDismiss} />
          <Button label={confirmLabel} destructive={destructive} onPress={onConfirm} />
        </Dialog.Actions>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 20, marginBottom: 12, marginHorizontal: 20, fontSize: 20, lineHeight: 26, fontWeight: '600' },
  smallTitle: { fontSize: 16, lineHeight: 21 },
  content: { paddingHorizontal: 20, paddingBottom: 20, gap: 12 },
  actions: { flexWrap: 'wrap', rowGap: 8, paddingHorizontal: 20, paddingBottom: 16 },
});
