import { useLingui } from '@lingui/react/macro';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { use, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps, TabRoutes } from '@/features/common/routes';
import { TabFrameContext, TABS_ID } from '@/features/common/tabs';
import { useShares } from '@/features/save/shares';
import { ActiveScreen, IconButton, makeStyles, ToastFloor } from '@/ui';
import { screenLayout } from '../ScreenLayout';
import { ReaderBeside } from './ReaderBeside';
import { BAR_HEIGHT, RAIL_WIDTH, TabBar } from './TabBar';
import { useReadingBeside } from './useReadingBeside';

const RAIL_FROM = 600;
const READER_BESIDE_FROM = 730;

const Tabs = createBottomTabNavigator<TabRoutes, typeof TABS_ID>();

/* eslint-disable @typescript-eslint/no-require-imports -- A tab's code is evaluated when it is first opened. */
const SCREENS: Record<keyof TabRoutes, () => () => ReactNode> = {
  Bookmarks: () => require('@/features/list/ListScreen').ListScreen,
  ReadLater: () => require('@/features/readLater/ReadLaterScreen').ReadLaterScreen,
  Browse: () => require('./BrowseStack').BrowseStack,
};

/** When a share starts the app, its form is about to cover the tabs, so they are drawn only once that is done with. */
export function TabsScreen({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const [wanted, setWanted] = useState(false);
  const due = useShares(({ shares }) => wanted || shares.length === 0);
  if (due && !wanted) setWanted(true);
  return due && <TabsAndReader navigation={navigation} />;
}

/** The three tabs over a bottom bar, or on a wide screen between a rail and the Reader. */
function TabsAndReader({ navigation }: Pick<ScreenProps<'Tabs'>, 'navigation'>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const active = use(ActiveScreen);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const room = width - insets.left - insets.right;
  const rail = room >= RAIL_FROM;
  const sideBySide = room >= READER_BESIDE_FROM;
  const { reading, open, openReader, close } = useReadingBeside(navigation, sideBySide);
  const [barHidden, setBarHidden] = useState(false);
  const [listHidden, setListHidden] = useState(false);
  if (listHidden && !reading) setListHidden(false);

  const openId = reading?.bookmarkId;
  const frame = useMemo(() => ({ open, openReader, openId, setBarHidden }), [open, openReader, openId]);
  const bar = !rail && !barHidden;
  const { top, bottom, left, right } = insets;
  const inside = useMemo(
    () => ({ top, bottom: bar ? 0 : bottom, left: rail ? 0 : left, right: sideBySide ? 0 : right }),
    [bar, bottom, left, rail, right, sideBySide, top],
  );
  const railWidth = left + RAIL_WIDTH;
  const fullWidth = railWidth + Math.min(Math.max(0.36 * room, 320), 440);

  function showList(): boolean {
    setListHidden(false);
    return listHidden;
  }

  const navigator = (
    <Tabs.Navigator
      id={TABS_ID}
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
      screenLayout={(screen) => (
        <View style={styles.fill} aria-hidden={listHidden}>
          {screenLayout(screen)}
        </View>
      )}
      tabBar={(tabs) =>
        (rail || bar) && (
          <TabBar state={tabs.state} navigation={tabs.navigation} insets={insets} rail={rail} onPress={showList}>
            {reading && (
              <IconButton
                icon={listHidden ? 'arrow-expand-right' : 'arrow-collapse-left'}
                label={listHidden ? t`Show the list` : t`Hide the list`}
                onPress={() => setListHidden(!listHidden)}
              />
            )}
          </TabBar>
        )
      }
    >
      {Object.entries(SCREENS).map(([name, load]) => (
        <Tabs.Screen key={name} name={name as keyof TabRoutes} getComponent={load} />
      ))}
    </Tabs.Navigator>
  );

  return (
    <View style={styles.panes}>
      {/* A hidden list is cut off and not resized, so that it keeps its measurements and its place. */}
      <View style={sideBySide ? [styles.clipped, { width: listHidden ? railWidth : fullWidth }] : styles.fill}>
        <View style={[styles.fill, sideBySide && { width: fullWidth }]}>
          <TabFrameContext value={frame}>
            <SafeAreaInsetsContext value={inside}>
              <ToastFloor value={bar ? BAR_HEIGHT : 0}>
                <ActiveScreen value={active && !listHidden}>{navigator}</ActiveScreen>
              </ToastFloor>
            </SafeAreaInsetsContext>
          </TabFrameContext>
        </View>
      </View>
      {sideBySide && (
        <View
          role={listHidden ? 'main' : 'region'}
          aria-label={t`Reader`}
          style={[
            styles.fill,
            !listHidden && styles.beside,
            { paddingTop: top, paddingBottom: bottom, paddingRight: right },
          ]}
        >
          <ReaderBeside reading={reading} onOpen={open} onClose={close} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  clipped: { overflow: 'hidden' },
  beside: { borderStartWidth: 1, borderColor: colors.hairline },
}));
