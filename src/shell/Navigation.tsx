import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import type { Routes } from '@/features/common/routes';
import { useColors, useIsDark } from '@/ui';
import { screenLayout, STACK_OPTIONS } from './ScreenLayout';
import { useShareIntake } from './share/useShareIntake';
import { useBrowserBack } from './useBrowserBack';

const Stack = createNativeStackNavigator<Routes>();

/* eslint-disable @typescript-eslint/no-require-imports -- A screen's code is evaluated when it is first opened. */
const CONNECT = () => require('@/features/connect/ConnectScreen').ConnectScreen;
const CONNECTED: Record<keyof Routes, () => () => ReactNode> = {
  Tabs: () => require('./tabs/TabsScreen').TabsScreen,
  Save: () => require('@/features/save/SaveScreen').SaveScreen,
  Reader: () => require('@/features/reader/ReaderScreen').ReaderScreen,
  Sharing: () => require('@/features/sharing/SharingScreen').SharingScreen,
  Settings: () => require('@/features/settings/SettingsScreen').SettingsScreen,
  Pending: () => require('@/features/pending/PendingScreen').PendingScreen,
  Licences: () => require('@/features/licences/LicencesScreen').LicencesScreen,
  Import: () => require('@/features/transfer/ImportScreen').ImportScreen,
  Export: () => require('@/features/transfer/ExportScreen').ExportScreen,
  Connect: CONNECT,
};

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
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={screenLayout}>
        {Object.entries(connected ? CONNECTED : { Connect: CONNECT }).map(([name, load]) => (
          <Stack.Screen key={name} name={name as keyof Routes} getComponent={load} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
