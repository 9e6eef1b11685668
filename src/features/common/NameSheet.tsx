import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Sheet } from '@/ui';
import { NameForm, type NameFormProps } from './NameForm';
import { useSheetText } from './useSheetText';

interface NameSheetProps<Problem extends string> extends NameFormProps<Problem> {
  title: string;
  subtitle?: string;
  /** What the field starts with. */
  name: string;
  onDismiss(): void;
}

export function NameSheet<Problem extends string>(props: NameSheetProps<Problem>): ReactNode {
  const { title, subtitle, name, onDismiss, ...form } = props;
  const text = useSheetText(name, onDismiss);
  return (
    <Sheet title={title} subtitle={subtitle} padded onDismiss={text.dismiss}>
      <NameForm {...form} text={text} />
    </Sheet>
  );
}

export function RenameSheet<Problem extends string>(
  props: Omit<NameSheetProps<Problem>, 'title' | 'submitLabel'>,
): ReactNode {
  const { t } = useLingui();
  const { name } = props;
  return <NameSheet {...props} title={t`Rename “${name}”`} submitLabel={t`Rename`} />;
}
