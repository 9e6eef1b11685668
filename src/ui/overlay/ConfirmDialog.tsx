import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant={large ? 'title' : 'heading'} numberOfLines={5} {...heading(2)}>
          {title}
        </Text>
        {!!message && <Text tone="secondaryText">{message}</Text>}
        {children}
        <View style={styles.actions}>
          <Button mode="text" label={cancelLabel ?? t`Cancel`} onPress={onDismiss} />
          <Button label={confirmLabel} destructive={destructive} onPress={onConfirm} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, paddingBottom: 16, gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, marginTop: 8 },
});
