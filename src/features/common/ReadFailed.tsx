import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui';

/** Its button repeats every query that has failed. `onRetry` is for a read that is not a query. */
export function ReadFailed({ onRetry }: { onRetry?(): unknown }): ReactNode {
  const { t } = useLingui();
  const client = useQueryClient();
  function retry(): void {
    void client.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
    onRetry?.();
  }
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t`Couldn't read the library on this phone`}
      action={{ label: t`Try again`, onPress: retry }}
    />
  );
}
