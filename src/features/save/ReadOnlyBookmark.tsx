import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Bookmark } from '@/core';
import { BookmarkSummary } from '@/features/bookmark/BookmarkSummary';
import { Banner, Card, Screen } from '@/ui';

export function ReadOnlyBookmark({ bookmark, onClose }: { bookmark: Bookmark; onClose(): void }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Shared bookmark`} closes onBack={onClose} scroll>
      <Banner
        icon="lock-outline"
        text={t`Read-only`}
        detail={t`It is in a folder that was shared with you for reading only.`}
      />
      <Card>
        <BookmarkSummary bookmark={bookmark} whole />
      </Card>
    </Screen>
  );
}
