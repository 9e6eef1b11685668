import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { unreachableIf, useLargeText } from './accessibility';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  /** Also the accessible name. */
  title: string;
  detail?: string;
  icon?: IconName;
  /** Short text at the end, such as a count. */
  value?: string;
  /** Without it the row is plain text. */
  onPress?(): void;
  /** A switch, radio or checkbox draws its mark from `checked`. A link draws a chevron. */
  kind?: 'button' | 'link' | 'menuitem' | 'switch' | 'radio' | 'checkbox';
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Levels of a tree. */
  indent?: number;
  /** A control of its own, beside the row. */
  trailing?: ReactNode;
  accessibleName?: string;
  testID?: string;
}

const MAX_INDENT = 6;
const SHORT_VALUE = 3;
const MAX_LINES = 5;

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, icon, value, onPress, kind = 'button', checked = false, destructive, disabled } = props;
  const large = useLargeText();
  const valueBelow = large && (value?.length ?? 0) > SHORT_VALUE;
  const valueText = !!value && <Text variant="detail">{value}</Text>;
  const content = (
    <View style={[styles.content, { paddingStart: 16 + 16 * Math.min(props.indent ?? 0, MAX_INDENT) }]}>
      {icon && !large && <Icon name={icon} tone={destructive ? 'error' : 'secondaryText'} />}
      <View style={styles.grow}>
        <Text
          tone={destructive ? 'error' : disabled ? 'secondaryText' : 'text'}
          numberOfLines={MAX_LINES}
          style={styles.title}
        >
          {title}
        </Text>
        {!!detail && <Text variant="detail">{detail}</Text>}
        {valueBelow && valueText}
      </View>
      {!valueBelow && valueText}
      <View style={disabled && styles.disabled}>
        <Mark kind={kind} checked={checked} />
      </View>
    </View>
  );
  const checkable = kind === 'switch' || kind === 'radio' || kind === 'checkbox';
  return (
    <View style={styles.row} testID={onPress ? undefined : props.testID}>
      {onPress ? (
        <Touchable
          label={props.accessibleName ?? title}
          accessibilityHint={[detail, value].filter(Boolean).join(', ') || undefined}
          role={kind === 'link' ? 'button' : kind}
          aria-checked={checkable ? checked : undefined}
          onPress={onPress}
          disabled={disabled}
          testID={props.testID}
          style={styles.grow}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.grow}>{content}</View>
      )}
      {props.trailing}
    </View>
  );
}

function Mark({ kind, checked }: Required<Pick<ListRowProps, 'kind' | 'checked'>>): ReactNode {
  const { outline } = useColors();
  const tone = checked ? 'primary' : 'secondaryText';
  switch (kind) {
    case 'link':
      return <Icon name="chevron-right" />;
    case 'radio':
      return <Icon name={checked ? 'radiobox-marked' : 'radiobox-blank'} tone={tone} />;
    case 'checkbox':
      return <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} tone={tone} />;
    case 'switch':
      // Only a drawing: the whole row is the switch, and must be the only control.
      return (
        <View {...unreachableIf(true)} style={styles.untouchable}>
          <Switch value={checked} {...(!checked && { trackColor: { false: outline } })} />
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  // As wide as its text, so that a right-to-left name stays beside its icon.
  title: { alignSelf: 'flex-start', maxWidth: '100%' },
  content: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 14, paddingEnd: 16, paddingVertical: 10 },
  disabled: { opacity: 0.38 },
  untouchable: { pointerEvents: 'none' },
});
