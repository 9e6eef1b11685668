import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui';

export function ReadFailed({ onRetry }: { onRetry(): unknown }): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t`Couldn't read the library on this phone`}
      action={{ label: t`Try again`, onPress: () => void onRetry() }}
    />
  );
}
