import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { usePreferences } from '@/features/common/preferences';
import type { ReaderPaneProps } from '@/features/reader/ReaderPane';
import { EmptyState } from '@/ui';
import type { Reading } from './useReadingBeside';

function readerPane(): typeof import('@/features/reader/ReaderPane') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the web view out of start-up.
  return require('@/features/reader/ReaderPane');
}

type Props = Pick<ReaderPaneProps, 'onOpen' | 'onClose'> & { reading: Reading | null };

export function ReaderBeside({ reading, ...pane }: Props): ReactNode {
  const { t } = useLingui();
  const openExternally = usePreferences((preferences) => preferences.openExternally);
  if (reading) {
    const { ReaderPane } = readerPane();
    return <ReaderPane key={`${reading.bookmarkId} ${reading.view}`} {...reading} {...pane} />;
  }
  return (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={openExternally ? t`Links open in your browser` : t`Choose a bookmark to read it here`}
      message={openExternally ? t`To read them here, change that in Settings.` : undefined}
    />
  );
}
