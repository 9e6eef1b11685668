import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { heading } from '../accessibility';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { Overlay } from './Overlay';

export interface DialogProps {
  visible?: boolean;
  title: string;
  message?: string;
  onDismiss(): void;
  /** The main one last. */
  actions: ButtonProps[];
  children?: ReactNode;
}

export function Dialog({ visible = true, title, message, onDismiss, actions, children }: DialogProps): ReactNode {
  if (!visible) return null;
  return (
    <Overlay label={title} shape="dialog" onDismiss={onDismiss}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="heading" numberOfLines={5} {...heading(2)}>
          {title}
        </Text>
        {!!message && <Text tone="secondaryText">{message}</Text>}
        {children}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} mode="text" {...action} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

export interface Question extends Pick<DialogProps, 'title' | 'message'> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ConfirmDialogProps extends Question, Pick<DialogProps, 'visible' | 'onDismiss' | 'children'> {
  onConfirm(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  ...dialog
}: ConfirmDialogProps): ReactNode {
  const { t } = useLingui();
  return (
    <Dialog
      {...dialog}
      actions={[
        { label: cancelLabel ?? t`Cancel`, onPress: dialog.onDismiss },
        { label: confirmLabel, onPress: onConfirm, mode: 'filled', destructive },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, paddingBottom: 16, gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, marginTop: 8 },
});
