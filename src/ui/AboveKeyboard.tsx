import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/**
 * Pads itself by as much as the keyboard covers. Its parent must start at the top of the window. React Native's own
 * view for this misses a keyboard that was up before it was drawn.
 */
export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView {...props} behavior="padding" />;
}
