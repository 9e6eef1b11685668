import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ActiveScreen, CrashGuard, Screen } from '@/ui';

// In a browser the stack takes covered screens out of the layout, where a list loses its measurements and its place.
// So there they stay laid out, and are made invisible instead.
const IN_BROWSER = Platform.OS === 'web';
export const STACK_OPTIONS = { headerShown: false, presentation: IN_BROWSER ? 'transparentModal' : 'card' } as const;
const INVISIBLE: object = { visibility: 'hidden' };

function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const active = use(ActiveScreen) && focused;
  const navigation = useNavigation();
  return (
    <ActiveScreen value={active}>
      <View style={[styles.fill, IN_BROWSER && !active && INVISIBLE]}>
        <CrashGuard
          onClose={navigation.canGoBack() ? navigation.goBack : undefined}
          frame={(message) => <Screen scroll>{message}</Screen>}
        >
          {children}
        </CrashGuard>
      </View>
    </ActiveScreen>
  );
}

/** What every navigator puts around each of its screens. */
export const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenLayout>{children}</ScreenLayout>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
