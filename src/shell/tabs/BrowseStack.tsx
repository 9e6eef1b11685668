import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { BrowseRoutes } from '@/features/common/routes';
import { screenLayout, STACK_OPTIONS } from '../ScreenLayout';

const Stack = createNativeStackNavigator<BrowseRoutes>();

/* eslint-disable @typescript-eslint/no-require-imports -- A screen's code is evaluated when it is first opened. */
const SCREENS: Record<keyof BrowseRoutes, () => () => ReactNode> = {
  Overview: () => require('@/features/browse/OverviewScreen').OverviewScreen,
  Folder: () => require('@/features/browse/FolderScreen').FolderScreen,
  Filtered: () => require('@/features/browse/FilteredScreen').FilteredScreen,
  Sites: () => require('@/features/browse/SitesScreen').SitesScreen,
  Tags: () => require('@/features/tags/TagsScreen').TagsScreen,
  Duplicates: () => require('@/features/duplicates/DuplicatesScreen').DuplicatesScreen,
  Trash: () => require('@/features/trash/TrashScreen').TrashScreen,
  Tidy: () => require('@/features/tidy/TidyScreen').TidyScreen,
  Highlights: () => require('@/features/highlights/HighlightsScreen').HighlightsScreen,
};

/** Browse has a stack of its own, so that the tabs stay within reach however deep it goes. */
export function BrowseStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={screenLayout}>
      {Object.entries(SCREENS).map(([name, load]) => (
        <Stack.Screen key={name} name={name as keyof BrowseRoutes} getComponent={load} />
      ))}
    </Stack.Navigator>
  );
}
