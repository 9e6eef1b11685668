import { use, useCallback, useEffect, useState } from 'react';
import { isWebLink, type Bookmark } from '@/core';
import { linkActions } from '@/features/bookmark/linkActions';
import { usePreferences } from '@/features/common/preferences';
import type { Routes, ScreenProps } from '@/features/common/routes';
import type { TabFrame } from '@/features/common/tabs';
import { ActiveScreen, useBackButton } from '@/ui';

export type Reading = Routes['Reader'];

/** Opens bookmarks. `reading` is the one to show beside the tabs, where there is room for that. */
export function useReadingBeside(
  navigation: ScreenProps<'Tabs'>['navigation'],
  sideBySide: boolean,
): Pick<TabFrame, 'open' | 'openReader'> & { reading: Reading | null; close(): void } {
  const active = use(ActiveScreen);
  const openExternally = usePreferences((preferences) => preferences.openExternally);
  const [reading, setReading] = useState<Reading | null>(null);
  const close = (): void => setReading(null);
  useBackButton(close, reading !== null);

  const openReader = useCallback(
    (target: Reading) => (sideBySide ? setReading(target) : navigation.navigate('Reader', target)),
    [navigation, sideBySide],
  );
  const open = useCallback(
    (bookmark: Bookmark, match?: string) => {
      const target: Reading = { bookmarkId: bookmark.id, view: match ? 'article' : undefined, match };
      // The Reader never loads another kind of link, but shows its details.
      if (openExternally && !match && isWebLink(bookmark.url)) linkActions.openInBrowser(bookmark);
      else openReader(target);
    },
    [openExternally, openReader],
  );

  // Turning the phone upright keeps what was being read.
  useEffect(() => {
    if (sideBySide || !reading || !active) return;
    navigation.navigate('Reader', reading);
    setReading(null);
  }, [active, navigation, reading, sideBySide]);

  return { reading: sideBySide ? reading : null, open, openReader, close };
}
