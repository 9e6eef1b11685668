import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from '@/features/common/routes';
import { Icon, makeStyles, RADIUS, Text, Touchable, useLargeText, type IconName } from '@/ui';

export const BAR_HEIGHT = 58;
export const RAIL_WIDTH = 84;

const TABS: Record<keyof TabRoutes, { label: MessageDescriptor; icons: [IconName, IconName]; testID: string }> = {
  Bookmarks: { label: msg`Bookmarks`, icons: ['bookmark-outline', 'bookmark'], testID: 'tab-bookmarks' },
  ReadLater: {
    label: msg`Read later`,
    icons: ['book-open-page-variant-outline', 'book-open-page-variant'],
    testID: 'tab-read-later',
  },
  Browse: { label: msg`Browse`, icons: ['view-grid-outline', 'view-grid'], testID: 'tab-browse' },
};

/** iOS has no trait for a tab, and would not announce it as something to press. */
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface Props extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  insets: EdgeInsets;
  rail: boolean;
  /** Returns true where it has dealt with the press on the tab in front. */
  onPress(): boolean;
  /** At the foot of the rail. */
  children?: ReactNode;
}

export const TabBar = memo(function TabBar({ state, navigation, insets, rail, onPress, children }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const large = useLargeText();
  const { top, bottom, left, right } = insets;
  const clear = rail ? { paddingTop: top, width: left + RAIL_WIDTH } : { paddingRight: right };
  return (
    <View
      role="navigation"
      style={[rail ? styles.rail : styles.bar, clear, { paddingBottom: bottom, paddingLeft: left }]}
    >
      <View role="tablist" style={rail ? styles.column : styles.row}>
        {state.routes.map(({ key, name }, index) => {
          const { label, icons, testID } = TABS[name as keyof TabRoutes];
          const selected = index === state.index;
          const tone = selected ? 'primary' : 'secondaryText';
          function press(): void {
            if (onPress() && selected) return;
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          }
          return (
            <Touchable
              key={key}
              role={ROLE}
              label={t(label)}
              {...{ 'aria-selected': selected }}
              onPress={press}
              testID={testID}
              style={rail ? styles.inRail : styles.inBar}
            >
              <View style={styles.tab}>
                <View style={[styles.plate, selected && styles.selected]}>
                  <Icon name={icons[selected ? 1 : 0]} size={large ? 28 : 22} tone={tone} />
                </View>
                {!large && (
                  <Text tone={tone} style={styles.label}>
                    {t(label)}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
      {children}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  rail: { alignItems: 'center', borderEndWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  row: { flexDirection: 'row', minHeight: BAR_HEIGHT - 1 },
  column: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 8 },
  inBar: { flex: 1 },
  inRail: { paddingVertical: 8 },
  tab: { alignItems: 'center', gap: 2 },
  plate: { width: 56, alignItems: 'center', paddingVertical: 3, borderRadius: RADIUS.button },
  selected: { backgroundColor: colors.tonal },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600', textAlign: 'center' },
}));
