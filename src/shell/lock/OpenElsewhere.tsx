import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/ui';

export function OpenElsewhere(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Tassel`}>
      <EmptyState
        icon="tab"
        title={t`Tassel is open in another tab`}
        message={t`Only one tab at a time can use your bookmarks, and shared links go to that one. Close it to carry on here.`}
      />
    </Screen>
  );
}
