import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Titles } from '../Titles';
import { Overlay } from './Overlay';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onDismiss(): void;
  /** A fixed height and no scrolling of its own, for a child that is a virtualised list. */
  tall?: boolean;
  /** For a form. Rows bring their own padding. */
  padded?: boolean;
  /** Stays below the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Render it while it is open. */
export function Sheet({ title, subtitle, onDismiss, tall, padded, footer, children }: SheetProps): ReactNode {
  const { t } = useLingui();
  const header = (
    <View style={styles.header}>
      <Titles title={title} subtitle={subtitle} level={2} lines={2} style={styles.titles} />
      <IconButton icon="close" label={t`Close`} onPress={onDismiss} />
    </View>
  );
  return (
    <Overlay label={title} shape={tall ? 'tallSheet' : 'sheet'} onDismiss={onDismiss} header={header}>
      {tall ? (
        <View style={[styles.fill, padded && styles.padded]}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padded && styles.padded}>
          {children}
        </ScrollView>
      )}
      {!!footer && <View style={styles.padded}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    paddingEnd: 4,
    paddingTop: 12,
    paddingBottom: 4,
  },
  titles: { flex: 1, paddingVertical: 6 },
  fill: { flex: 1 },
  padded: { paddingHorizontal: 16, paddingVertical: 8, gap: 12 },
});
