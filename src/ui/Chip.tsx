import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { toggled } from './accessibility';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles, RADIUS, TOUCH_TARGET } from './theme';

export interface ChipProps extends Action {
  icon?: IconName;
  trailingIcon?: IconName;
  /** Only for a chip that is on or off. */
  selected?: boolean;
  /** Where a press does something else than the label says, such as "Remove news". */
  accessibleName?: string;
  testID?: string;
}

/**
 * Drawn 32 dp high inside a 48 dp target, so rows of chips need no gap between them. Paper's chip is pressed only where
 * it is drawn, and does not tell a browser that it is on.
 */
export function Chip(props: ChipProps): ReactNode {
  return <Drawn {...props} onPress={useLatestCallback(props.onPress)} />;
}

const Drawn = memo(function Drawn(props: ChipProps): ReactNode {
  const { label, icon, trailingIcon, selected, accessibleName, onPress, testID } = props;
  const styles = useStyles();
  const iconTone = selected ? 'onPrimary' : 'primary';
  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? label}
      {...toggled(selected)}
      onPress={() => void onPress()}
      testID={testID}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.chip, selected && styles.selected, pressed && styles.pressed]}>
          {icon && <Icon name={icon} size={16} tone={iconTone} />}
          <Text variant="label" tone={selected ? 'onPrimary' : 'text'} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} size={16} tone={iconTone} />}
        </View>
      )}
    </Pressable>
  );
});

const useStyles = makeStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 280,
    justifyContent: 'center',
    paddingVertical: 4,
  },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, fontWeight: '500' },
}));
