import { useId, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement, useLargeText } from './accessibility';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { GUTTER, makeStyles, RADIUS, TOUCH_TARGET, useColors } from './theme';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Drawn above the field, and its accessible name. */
  label: string;
  /** For a search field: the label becomes the placeholder. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({ label, hideLabel, error, hint, icon, trailing, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const large = useLargeText();
  const noteId = useId();
  const note = error || hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone={error ? 'error' : 'secondaryText'} aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, hideLabel && styles.quiet, focused && styles.focused, !!error && styles.invalid]}>
        {icon && !large && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          {...{ 'aria-invalid': !!error, 'aria-describedby': note ? noteId : undefined }}
          accessibilityHint={note}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {!!note && (
        <Text
          key={error ? 'error' : 'hint'}
          id={noteId}
          variant="detail"
          {...(error && { tone: 'error', role: 'alert' })}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  quiet: { borderColor: colors.hairline },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  icon: { marginStart: GUTTER, marginEnd: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: GUTTER, textAlignVertical: 'top' },
}));
