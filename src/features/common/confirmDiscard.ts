import { t } from '@lingui/core/macro';
import { confirm } from '@/ui';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t`Discard your changes?`,
    message: t`What you entered here will be lost.`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
    destructive: true,
  });
}
