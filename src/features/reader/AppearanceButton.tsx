import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setPreferences, usePreferences, type Preferences } from '@/features/common/preferences';
import { Chip, IconButton, Sheet, Text } from '@/ui';
import { TEXT_SIZES } from './articleStyle';

export function AppearanceButton(): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="format-font" label={t`Appearance`} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t`Appearance`} onDismiss={() => setOpen(false)}>
          <TextSize />
          <Choice
            label={t`Typeface`}
            name="readerTypeface"
            options={[
              ['serif', t`Serif`],
              ['sans', t`Sans`],
              ['mono', t`Mono`],
            ]}
          />
          <Choice
            label={t`Spacing`}
            name="readerSpacing"
            options={[
              ['tight', t`Tight`],
              ['normal', t`Normal`],
              ['loose', t`Loose`],
            ]}
          />
          <Choice
            label={t`Paper`}
            name="readerSepia"
            options={[
              [false, t`Plain`],
              [true, t`Sepia`],
            ]}
          />
        </Sheet>
      )}
    </>
  );
}

function Line({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.line}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

function TextSize(): ReactNode {
  const { t, i18n } = useLingui();
  const size = usePreferences((preferences) => preferences.readerTextSize);
  const stepTo = (next: number | undefined) => ({
    disabled: next === undefined,
    onPress: () => setPreferences({ readerTextSize: next ?? size }),
  });
  const smaller = TEXT_SIZES.filter((step) => step < size).pop();
  const larger = TEXT_SIZES.find((step) => step > size);
  return (
    <Line label={t`Text size`}>
      <IconButton icon="format-font-size-decrease" label={t`Smaller text`} tone="primary" {...stepTo(smaller)} />
      <Text variant="label">{i18n.number(size)}</Text>
      <IconButton icon="format-font-size-increase" label={t`Larger text`} tone="primary" {...stepTo(larger)} />
    </Line>
  );
}

interface ChoiceProps<Name extends keyof Preferences> {
  label: string;
  name: Name;
  options: [value: Preferences[Name], label: string][];
}

function Choice<Name extends keyof Preferences>({ label, name, options }: ChoiceProps<Name>): ReactNode {
  const chosen = usePreferences((preferences) => preferences[name]);
  return (
    <Line label={label}>
      {options.map(([value, text]) => (
        <Chip key={text} label={text} selected={value === chosen} onPress={() => setPreferences({ [name]: value })} />
      ))}
    </Line>
  );
}

const ROW = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 } as const;

const styles = StyleSheet.create({
  line: { ...ROW, justifyContent: 'space-between', paddingHorizontal: 16 },
  label: { paddingVertical: 8 },
  controls: { ...ROW, flexShrink: 1 },
});
