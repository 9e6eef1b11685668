import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { isFiltered, type BookmarkQuery } from '@/core';
import { useSyncStatus, useWorkspace } from '@/features/account/workspace';
import { EmptyState } from '@/ui';
import { clearFilter } from './filter/useFilter';

interface Props {
  query: BookmarkQuery;
  onClearSearch(): void;
}

export function NothingToShow({ query, onClearSearch }: Props): ReactNode {
  const { t } = useLingui();
  const { sync } = useWorkspace();
  const { activity, trouble, lastSyncAt } = useSyncStatus();
  const filtered = isFiltered(query.filter);

  if (query.search || filtered) {
    const widen = query.search ? t`Look everywhere` : t`Show everything`;
    return (
      <EmptyState
        icon="magnify"
        title={t`Nothing matches`}
        message={
          filtered
            ? t`Only what fits every chosen tag and folder is shown.`
            : t`Check the spelling, or try fewer words.`
        }
        action={
          filtered ? { label: widen, onPress: clearFilter } : { label: t`Show everything`, onPress: onClearSearch }
        }
      />
    );
  }
  if (lastSyncAt !== null)
    return <EmptyState icon="bookmark-outline" title={t`No bookmarks yet — share a link here or tap +`} />;
  if (activity === 'syncing' || (activity === 'idle' && !trouble)) {
    return <EmptyState icon="cloud-download-outline" title={t`Fetching your bookmarks…`} />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t`Your bookmarks haven't arrived yet`}
      message={t`They will appear once your server answers. You can already add new ones.`}
      action={{ label: t`Try again`, onPress: () => void sync.syncNow() }}
    />
  );
}
