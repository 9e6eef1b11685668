import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { Routes } from '@/features/common/routes';

/** On a phone the navigator has the back button already. */
export function useBrowserBack(_navigation: NavigationContainerRefWithCurrent<Routes>): void {}
