import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAnnouncement, useLargeText } from './accessibility';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, RADIUS } from './theme';

export interface EmptyStateProps {
  /** An outline icon. */
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

/** Scrolls where it has too little room, as with large text. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const large = useLargeText();
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.state} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      {!large && (
        <View style={styles.drawing}>
          <View style={[styles.sheet, styles.sheetBehind]} />
          <View style={styles.sheet}>
            <Icon name={icon} size={36} tone="primary" />
          </View>
        </View>
      )}
      <Text variant="title" aria-live="polite" style={styles.centred}>
        {title}
      </Text>
      {!!message && (
        <Text variant="detail" style={[styles.centred, styles.message]}>
          {message}
        </Text>
      )}
      {action && <Button {...action} mode="tonal" style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 32,
  },
  drawing: { marginBottom: 16 },
  sheet: {
    width: 72,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  sheetBehind: {
    position: 'absolute',
    backgroundColor: colors.tonal,
    transform: [{ translateX: -10 }, { rotate: '-10deg' }],
  },
  centred: { textAlign: 'center', maxWidth: 300 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { marginTop: 12 },
}));
