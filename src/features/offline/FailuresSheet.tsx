import { useLingui } from '@lingui/react/macro';
import { useId, type ReactNode } from 'react';
import { useWorkspace } from '@/features/account/workspace';
import { runEdit } from '@/features/common/runEdit';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { Button, ListRow, Sheet } from '@/ui';
import { COPY_PROBLEMS } from './copyProblems';

const FAILURES_LISTED = 100;

interface FailuresSheetProps {
  title: string;
  of: 'downloads' | 'readLater';
  onRetry(): Promise<void>;
  onDismiss(): void;
}

/** The pages that gave no copy, each with the reason. */
export function FailuresSheet({ title, of, onRetry, onDismiss }: FailuresSheetProps): ReactNode {
  const { t } = useLingui();
  const { articles } = useWorkspace();
  const { data } = useLibraryQuery(['articles'], ['failures', of, useId()], () =>
    articles[of].failures(FAILURES_LISTED),
  );

  function retry(): void {
    onDismiss();
    void runEdit(onRetry);
  }
  return (
    <Sheet title={title} onDismiss={onDismiss} footer={<Button label={t`Try again`} onPress={retry} />}>
      {data?.map((failure) => (
        <ListRow key={failure.bookmarkId} title={failure.title} detail={t(COPY_PROBLEMS[failure.problem])} />
      ))}
    </Sheet>
  );
}
