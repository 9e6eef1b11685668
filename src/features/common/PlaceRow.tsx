import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, Icon, IconButton, RADIUS, Text, Touchable, useColors, useLargeText, type IconName } from '@/ui';

export interface PlaceRowProps {
  name: string;
  /** An icon's name, or a picture of the same size. */
  icon: IconName | { picture: ReactNode };
  detail?: string;
  count?: number;
  onPress(): void;
  onMenu?(): void;
  testID?: string;
}

/** A folder, tag, site or saved search to go into. */
export function PlaceRow({ name, icon, detail, count, onPress, onMenu, testID }: PlaceRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const { monograms } = useColors();
  const large = useLargeText();
  const number = count === undefined ? '' : i18n.number(count);
  const below = large ? [number, detail].filter(Boolean).join(' · ') : detail;
  return (
    <View style={styles.row}>
      <Touchable
        label={name}
        accessibilityHint={[number, detail].filter(Boolean).join(', ') || undefined}
        onPress={onPress}
        testID={testID}
        style={styles.grow}
      >
        <View style={[styles.content, !onMenu && styles.alone]}>
          {typeof icon === 'object'
            ? icon.picture
            : !large && (
                <View
                  style={[styles.plate, { backgroundColor: monograms[(name.codePointAt(0) ?? 0) % monograms.length] }]}
                >
                  <Icon name={icon} size={20} tone="primary" />
                </View>
              )}
          <View style={styles.grow}>
            <Text numberOfLines={large ? 5 : 2} style={styles.name}>
              {name}
            </Text>
            {!!below && <Text variant="detail">{below}</Text>}
          </View>
          {!large && (
            <Text variant="detail" style={styles.count}>
              {number}
            </Text>
          )}
        </View>
      </Touchable>
      {onMenu && <IconButton icon="dots-vertical" label={t`Actions for ${name}`} onPress={onMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingStart: GUTTER,
    paddingEnd: 4,
    paddingVertical: 6,
  },
  alone: { paddingEnd: 16 },
  plate: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  // As wide as its text, so that a right-to-left name stays beside its icon.
  name: { alignSelf: 'flex-start', maxWidth: '100%', fontWeight: '500' },
  count: { fontVariant: ['tabular-nums'] },
});
