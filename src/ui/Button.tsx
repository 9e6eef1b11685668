import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useLargeText } from './accessibility';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { RADIUS, TOUCH_TARGET, useColors } from './theme';

export interface Action {
  label: string;
  onPress(): void;
}

export interface ButtonProps extends Action {
  mode?: keyof typeof PAPER_MODES;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  /** Where the label alone would be ambiguous. It should contain the label. */
  accessibleName?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

const PAPER_MODES = { filled: 'contained', tonal: 'contained-tonal', outlined: 'outlined', text: 'text' } as const;

export function Button(props: ButtonProps): ReactNode {
  const { label, mode = 'filled', icon, destructive, disabled, busy } = props;
  const colors = useColors();
  const large = useLargeText();
  const filled = mode === 'filled';
  const tone: Tone = disabled ? 'outline' : filled ? 'onPrimary' : destructive ? 'error' : 'primary';
  const content = (
    <View style={styles.content}>
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        icon && !large && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  return (
    <PaperButton
      compact
      mode={PAPER_MODES[mode]}
      buttonColor={filled && destructive ? colors.error : undefined}
      rippleColor={colors.ripple}
      accessibilityLabel={props.accessibleName ?? label}
      aria-busy={busy}
      onPress={busy ? undefined : () => void props.onPress()}
      disabled={disabled}
      testID={props.testID}
      style={[styles.button, props.style]}
      contentStyle={[styles.target, mode === 'text' && styles.narrow]}
      // Paper cuts its label to one line, which large text and long languages outgrow. What is in the icon's place wraps.
      icon={() => content}
      labelStyle={styles.unused}
    >
      {null}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.button, maxWidth: '100%' },
  // Paper adds 8 dp before the icon, and 6 in a text button.
  target: {
    flexDirection: 'column',
    alignItems: 'stretch',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 20,
  },
  narrow: { paddingLeft: 6, paddingRight: 12 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1, fontSize: 15, textAlign: 'center' },
  unused: { display: 'none' },
});
