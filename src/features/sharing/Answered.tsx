import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Outcome } from '@/core';
import { Loaded } from '@/features/common/Loaded';
import { Banner } from '@/ui';
import { sharingProblemText } from './problemText';

/** What the server answered, or why it did not. */
export function Answered<T>({
  read,
  children,
}: {
  read: UseQueryResult<Outcome<T>>;
  children(value: T): ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const waits = read.data?.ok === false && ['offline', 'notOnServer'].includes(read.data.problem);
  const asksAgain = read.data?.ok === false && read.isFetching && !waits;
  return (
    <Loaded read={{ data: asksAgain ? undefined : read.data, isError: read.isError }} label={t`Loading`}>
      {(outcome) =>
        outcome.ok ? (
          children(outcome.value)
        ) : (
          <Banner
            tone={waits ? 'info' : 'error'}
            text={sharingProblemText(outcome.problem)}
            actions={[{ label: t`Try again`, onPress: () => void read.refetch() }]}
          />
        )
      }
    </Loaded>
  );
}
