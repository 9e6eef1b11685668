import { useLingui } from '@lingui/react/macro';
import { use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isWebLink, type Bookmark } from '@/core';
import { linkActions } from '@/features/bookmark/linkActions';
import { usePreferences } from '@/features/common/preferences';
import type { Routes, ScreenProps } from '@/features/common/routes';
import { ActiveScreen, EmptyState, heading, makeStyles, Screen, Text, useBackButton } from '@/ui';
import { ListPane } from './ListPane';

type Reading = Routes['Reader'];

function readerPane(): typeof import('@/features/reader/ReaderPane') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the web view out of start-up.
  return require('@/features/reader/ReaderPane');
}

export function ListScreen({ navigation }: ScreenProps<'List'>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const active = use(ActiveScreen);
  const { width, height } = useWindowDimensions();
  const openExternally = usePreferences((preferences) => preferences.openExternally);
  const sideBySide = width >= (width > height ? 640 : 740);
  const [reading, setReading] = useState<Reading | null>(null);
  useBackButton(() => setReading(null), reading !== null);

  const open = useCallback(
    (bookmark: Bookmark, view?: Reading['view']) => {
      const target = { bookmarkId: bookmark.id, view };
      // The Reader never loads another kind of link, but shows its details.
      if (openExternally && !view && isWebLink(bookmark.url)) linkActions.openInBrowser(bookmark);
      else if (sideBySide) setReading(target);
      else navigation.navigate('Reader', target);
    },
    [navigation, openExternally, sideBySide],
  );

  // Turning the phone upright keeps what was being read.
  useEffect(() => {
    if (sideBySide || !reading || !active) return;
    navigation.navigate('Reader', reading);
    setReading(null);
  }, [active, navigation, reading, sideBySide]);

  const Reader = reading && readerPane().ReaderPane;
  return (
    <Screen>
      <Text {...heading(1)} style={styles.unseen}>{t`Bookmarks`}</Text>
      <View style={styles.panes}>
        <View style={sideBySide ? [styles.list, { width: Math.min(Math.max(0.4 * width, 320), 440) }] : styles.fill}>
          <ListPane onOpen={open} openId={reading?.bookmarkId} />
        </View>
        {sideBySide && (
          <View style={styles.fill}>
            {Reader ? (
              <Reader key={`${reading.bookmarkId} ${reading.view}`} {...reading} onClose={() => setReading(null)} />
            ) : (
              <EmptyState
                icon="book-open-page-variant-outline"
                title={openExternally ? t`Links open in your browser` : t`Choose a bookmark to read it here`}
                message={openExternally ? t`To read them here, change that in Settings.` : undefined}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
  panes: { flex: 1, flexDirection: 'row' },
  list: { borderEndWidth: 1, borderColor: colors.hairline },
  fill: { flex: 1 },
}));
