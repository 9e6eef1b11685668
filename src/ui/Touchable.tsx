import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TOUCH_TARGET, useColors } from './theme';

export interface TouchableProps extends Pick<
  PressableProps,
  'role' | 'testID' | 'aria-checked' | 'aria-busy' | 'accessibilityHint'
> {
  /** The accessible name. */
  label: string;
  onPress(): void;
  onLongPress?(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactElement;
}

/** What every control is built on, so that each has a name, a thumb-sized target and a ripple. */
export function Touchable({ label, role = 'button', onPress, style, ...props }: TouchableProps): ReactNode {
  const { ripple } = useColors();
  return (
    <TouchableRipple
      {...props}
      borderless
      rippleColor={ripple}
      role={role}
      aria-label={label}
      onPress={() => void onPress()}
      style={[styles.target, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
