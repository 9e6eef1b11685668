import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigation,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Routes } from '@/features/common/routes';
import { ActiveScreen, CrashGuard, Screen, useColors, useIsDark } from '@/ui';
import { useShareIntake } from './share/useShareIntake';
import { useBrowserBack } from './useBrowserBack';

const Stack = createNativeStackNavigator<Routes>();

/* eslint-disable @typescript-eslint/no-require-imports -- A screen's code is evaluated when it is first opened. */
const CONNECT = () => require('@/features/connect/ConnectScreen').ConnectScreen;
const CONNECTED: Record<keyof Routes, () => () => ReactNode> = {
  List: () => require('@/features/list/ListScreen').ListScreen,
  Save: () => require('@/features/save/SaveScreen').SaveScreen,
  Reader: () => require('@/features/reader/ReaderScreen').ReaderScreen,
  Settings: () => require('@/features/settings/SettingsScreen').SettingsScreen,
  Pending: () => require('@/features/pending/PendingScreen').PendingScreen,
  Licences: () => require('@/features/licences/LicencesScreen').LicencesScreen,
  Folders: () => require('@/features/folders/FoldersScreen').FoldersScreen,
  Tags: () => require('@/features/tags/TagsScreen').TagsScreen,
  Duplicates: () => require('@/features/duplicates/DuplicatesScreen').DuplicatesScreen,
  Trash: () => require('@/features/trash/TrashScreen').TrashScreen,
  Import: () => require('@/features/transfer/ImportScreen').ImportScreen,
  Export: () => require('@/features/transfer/ExportScreen').ExportScreen,
  Connect: CONNECT,
};

// In a browser the stack takes covered screens out of the layout, where a list loses its measurements and its place.
// So there they stay laid out, and are made invisible instead.
const IN_BROWSER = Platform.OS === 'web';
const SCREEN_OPTIONS = { headerShown: false, presentation: IN_BROWSER ? 'transparentModal' : 'card' } as const;
const INVISIBLE: object = { visibility: 'hidden' };

function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const navigation = useNavigation();
  return (
    <ActiveScreen value={focused}>
      <View style={[styles.fill, IN_BROWSER && !focused && INVISIBLE]}>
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

export function Navigation({ connected }: { connected: boolean }): ReactNode {
  const navigation = useNavigationContainerRef<Routes>();
  useShareIntake(navigation, connected);
  useBrowserBack(navigation);
  const dark = useIsDark();
  const { background } = useColors();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [background, dark]);
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        {Object.entries(connected ? CONNECTED : { Connect: CONNECT }).map(([name, load]) => (
          <Stack.Screen key={name} name={name as keyof Routes} getComponent={load} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
