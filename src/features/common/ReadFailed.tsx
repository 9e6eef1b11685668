import { useLingui } from '@lingui/react/macro';
import { useQueryClient, type QueryFilters } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { faultOf } from '@/core';
import { FAULT_TEXT } from '@/features/log/faultText';
import { EmptyState } from '@/ui';

const FAILED: QueryFilters = { predicate: ({ state }) => state.status === 'error' };

/** Its button repeats every query that has failed. `onRetry` is for a read that is not a query. */
export function ReadFailed({ onRetry }: { onRetry?(): unknown }): ReactNode {
  const { t } = useLingui();
  const client = useQueryClient();
  const error = client.getQueryCache().findAll(FAILED)[0]?.state.error;
  function retry(): void {
    void client.refetchQueries(FAILED);
    onRetry?.();
  }
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t`Couldn't read the library on this phone`}
      message={error ? t(FAULT_TEXT[faultOf(error)]) : undefined}
      action={{ label: t`Try again`, onPress: retry }}
    />
  );
}
