import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toggled } from './accessibility';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

export interface IconButtonProps extends Action {
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  /** Only for a button that is on or off. */
  selected?: boolean;
  testID?: string;
}

export function IconButton({ icon, tone, selected, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} {...toggled(selected)} style={[styles.button, props.disabled && styles.disabled]}>
      <Icon name={icon} tone={tone ?? (selected ? 'primary' : 'secondaryText')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, alignItems: 'center' },
  disabled: { opacity: 0.38 },
});
