import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { BookmarkId, PendingChange } from '@/core';
import { Loaded } from '@/features/common/Loaded';
import { runEdit } from '@/features/common/runEdit';
import { syncTrouble } from './syncTrouble';
import { useFolders } from '@/features/folders/useFolders';
import { ReadingSyncNotice } from '@/features/highlights/ReadingSyncNotice';
import type { ScreenProps } from '@/features/common/routes';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useReadingStatus, useSyncStatus, useWorkspace } from '@/features/account/workspace';
import { Banner, Button, EmptyState, Screen, SectionLabel } from '@/ui';
import { ChangeCard } from './ChangeCard';
import { NoticeCard } from './NoticeCard';

const PAGE = 30;

export function PendingScreen({ navigation }: ScreenProps<'Pending'>): ReactNode {
  const { t } = useLingui();
  const { library, sync } = useWorkspace();
  const status = useSyncStatus();
  const folders = useFolders();
  const [limit, setLimit] = useState(PAGE);
  const read = useLibraryQuery(
    ['outbox', 'notices'],
    ['pending', limit],
    async () => ({ changes: await library.pending.list(limit), notices: await library.notices.list(limit) }),
    { keepPrevious: true },
  );
  const { changes = [], notices = [] } = read.data ?? {};
  const failed = changes.filter(({ needsAttention }) => needsAttention);
  const waiting = changes.filter(({ needsAttention }) => !needsAttention);
  const trouble = syncTrouble(status);
  const edit = (bookmarkId: BookmarkId): void => navigation.navigate('Save', { bookmarkId });
  const card = (change: PendingChange): ReactNode => (
    <ChangeCard key={change.seq} change={change} folders={folders} onEdit={edit} />
  );
  const retryAll = (): Promise<boolean> =>
    runEdit(() => Promise.all(failed.map(({ seq }) => library.pending.retry(seq))));
  const dismissAll = (): Promise<boolean> => runEdit(() => library.notices.dismiss(notices.map(({ id }) => id)));
  const highlights = useReadingStatus()?.unsentHighlights ?? 0;
  const unsent = status.pending + highlights;

  return (
    <Screen scroll title={t`Pending changes`} onBack={navigation.goBack}>
      {trouble && (
        <Banner
          icon="cloud-off-outline"
          text={
            unsent > 0
              ? plural(unsent, { one: '# change is safe on this phone', other: '# changes are safe on this phone' })
              : t`Sync is paused`
          }
          detail={t(trouble)}
          actions={[
            status.activity === 'revoked'
              ? { label: t`Reconnect`, onPress: () => navigation.navigate('Connect') }
              : { label: t`Sync now`, onPress: sync.syncNow },
          ]}
        />
      )}
      {highlights > 0 && (
        <Banner
          icon="marker"
          text={plural(highlights, {
            one: '# change to highlights is not synced',
            other: '# changes to highlights are not synced',
          })}
        />
      )}
      <ReadingSyncNotice />
      {failed.length > 0 && <SectionLabel>{t`Needs your attention`}</SectionLabel>}
      {failed.map(card)}
      {failed.length > 1 && <Button mode="tonal" label={t`Retry these`} onPress={retryAll} />}
      {notices.length > 0 && <SectionLabel>{t`Conflicts`}</SectionLabel>}
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} onEdit={edit} />
      ))}
      {notices.length > 1 && <Button mode="tonal" label={t`Dismiss these`} onPress={dismissAll} />}
      {waiting.length > 0 && <SectionLabel>{t`Waiting to be sent`}</SectionLabel>}
      {waiting.map(card)}
      {Math.max(changes.length, notices.length) === limit && (
        <Button mode="text" label={t`Show more`} onPress={() => setLimit(limit + PAGE)} />
      )}
      <Loaded read={read} label={t`Loading`}>
        {() =>
          changes.length + notices.length + highlights === 0 && (
            <EmptyState
              icon="cloud-check-outline"
              title={t`Nothing is waiting`}
              message={t`Every change made on this phone has reached your server.`}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
