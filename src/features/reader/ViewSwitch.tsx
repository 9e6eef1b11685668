import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ReaderView } from '@/core';
import { Icon, makeStyles, RADIUS, toggled, TOUCH_TARGET } from '@/ui';

/** Both views side by side, with the one on show filled in. */
export function ViewSwitch({ view, onChoose }: { view: ReaderView; onChoose(view: ReaderView): void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const halves = [
    { name: 'page', icon: 'web', label: t`Live page` },
    { name: 'article', icon: 'text-box-outline', label: t`Article view` },
  ] as const;
  return (
    <View style={styles.row}>
      {halves.map(({ name, icon, label }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={label}
          {...toggled(name === view)}
          onPress={() => name !== view && onChoose(name)}
          style={styles.target}
        >
          {({ pressed }) => (
            <View style={[styles.half, styles[name], name === view && styles.on, pressed && styles.pressed]}>
              <Icon name={icon} size={20} tone={name === view ? 'onPrimary' : 'secondaryText'} />
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row' },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  half: { height: 32, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderColor: colors.outline },
  page: {
    marginStart: 8,
    borderEndWidth: 0,
    borderTopStartRadius: RADIUS.button,
    borderBottomStartRadius: RADIUS.button,
  },
  article: {
    marginEnd: 8,
    borderStartWidth: 0,
    borderTopEndRadius: RADIUS.button,
    borderBottomEndRadius: RADIUS.button,
  },
  on: { backgroundColor: colors.primary, borderColor: colors.primary },
  pressed: { opacity: 0.6 },
}));
