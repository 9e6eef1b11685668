import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

export interface IconButtonProps extends Action {
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
}

/** Drawn again only when it looks different, and not for each new `onPress`. */
export function IconButton(props: IconButtonProps): ReactNode {
  return <Drawn {...props} onPress={useLatestCallback(props.onPress)} />;
}

const Drawn = memo(function Drawn({ icon, tone, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} style={[styles.button, props.disabled && styles.disabled]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, alignItems: 'center' },
  disabled: { opacity: 0.38 },
});
