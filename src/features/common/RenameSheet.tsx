import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Sheet } from '@/ui';
import { NameForm, type NameFormProps } from './NameForm';
import { useSheetText } from './useSheetText';

interface RenameSheetProps<Problem extends string> extends Omit<NameFormProps<Problem>, 'submitLabel'> {
  name: string;
  onDismiss(): void;
}

export function RenameSheet<Problem extends string>({
  name,
  onDismiss,
  ...form
}: RenameSheetProps<Problem>): ReactNode {
  const { t } = useLingui();
  const text = useSheetText(name, onDismiss);
  return (
    <Sheet title={t`Rename “${name}”`} padded onDismiss={text.dismiss}>
      <NameForm {...form} text={text} submitLabel={t`Rename`} />
    </Sheet>
  );
}
