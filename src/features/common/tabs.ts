import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { Bookmark, BookmarkId } from '@/core';
import type { Routes } from './routes';

export const TABS_ID = 'tabs';

/** What the frame around the tabs does for the screens inside it. */
export interface TabFrame {
  /** In the Reader, which is beside the tabs on a wide screen, or in the browser. `match` is a word of its article to open at. */
  open(bookmark: Bookmark, match?: string): void;
  /** In the Reader, even where links open in the browser. */
  openReader(target: Routes['Reader']): void;
  /** The bookmark that is shown beside the tabs. */
  openId: BookmarkId | undefined;
  /** Gives the bottom bar's place to the screen. */
  setBarHidden(hidden: boolean): void;
}

export const TabFrameContext = createContext<TabFrame | null>(null);

export const useTabFrame = (): TabFrame => use(TabFrameContext)!;

/** Hears a press on the tab that this screen is in front of. */
export function useTabPressedAgain(listener: () => unknown): void {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase, string, typeof TABS_ID>>();
  const hear = useEffectEvent(listener);
  useEffect(
    () =>
      navigation.getParent<typeof navigation>(TABS_ID).addListener('tabPress', () => {
        const { type, index } = navigation.getState() as { type: string; index: number };
        // A stack answers by going back to its first screen.
        if (navigation.isFocused() && (type === 'tab' || index === 0)) hear();
      }),
    [navigation],
  );
}
