import type { ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLargeText } from './accessibility';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { makeStyles, RADIUS, useColors } from './theme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

export interface ButtonProps extends Action {
  mode?: 'filled' | 'tonal' | 'outlined' | 'text';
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

export function Button(props: ButtonProps): ReactNode {
  const { label, mode = 'filled', icon, destructive, disabled, busy } = props;
  const styles = useStyles();
  const colors = useColors();
  const large = useLargeText();
  const filled = mode === 'filled';
  const tone: Tone = filled ? 'onPrimary' : destructive ? 'error' : 'primary';
  return (
    <Touchable
      label={props.accessibleName ?? label}
      onPress={props.onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      testID={props.testID}
      style={[
        styles.button,
        styles[mode],
        filled && destructive && styles.danger,
        disabled && styles.disabled,
        props.style,
      ]}
    >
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
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: { borderRadius: RADIUS.button, paddingHorizontal: 20, paddingVertical: 6, maxWidth: '100%' },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.tonal },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: 12 },
  danger: { backgroundColor: colors.error },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1, fontSize: 15, textAlign: 'center' },
}));
