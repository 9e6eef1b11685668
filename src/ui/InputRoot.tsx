import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** The native views that recognise gestures and follow the keyboard for everything inside them. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      {/* Preloading would start iOS's keyboard while the app is starting. */}
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
