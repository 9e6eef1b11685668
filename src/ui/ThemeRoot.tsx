import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { loadIconFont } from './Icon';
import { InputRoot } from './InputRoot';
import { PAPER_THEMES } from './theme';

export function ThemeRoot({ scheme, children }: { scheme: 'light' | 'dark'; children: ReactNode }): ReactNode {
  const theme = PAPER_THEMES[scheme];
  useEffect(() => void loadIconFont(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: theme.colors.background }}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <InputRoot>
        <PaperProvider theme={theme}>{children}</PaperProvider>
      </InputRoot>
    </SafeAreaProvider>
  );
}
