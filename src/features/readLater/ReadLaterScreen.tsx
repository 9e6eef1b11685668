import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { setPreferences, usePreferences } from '@/features/common/preferences';
import { Shelf } from '@/features/list/Shelf';
import { SortMenu } from '@/features/list/status/SortButton';
import { EmptyState, IconButton, Screen } from '@/ui';
import { AddFolderPicker } from './AddFolderPicker';
import { OfflineNotice } from './OfflineNotice';
import { useQueueTag } from './useReadLater';

export function ReadLaterScreen(): ReactNode {
  const { t } = useLingui();
  const tag = useQueueTag();
  return tag === undefined ? <Screen title={t`Read later`}>{null}</Screen> : <Queue tag={tag} />;
}

function Queue({ tag }: { tag: string }): ReactNode {
  const { t } = useLingui();
  const sort = usePreferences((preferences) => preferences.queueSort);
  const query = useMemo(() => ({ filter: { tags: [tag] }, sort }), [sort, tag]);
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Shelf
        title={t`Read later`}
        query={query}
        actions={<IconButton icon="folder-plus-outline" label={t`Add a folder`} onPress={() => setAdding(true)} />}
        sortButton={
          <SortMenu
            sorts={[
              { sort: 'added', title: t`Newest first`, value: t`By date saved` },
              { sort: 'oldest', title: t`Oldest first`, value: t`By date saved` },
              { sort: 'shortest', title: t`Shortest first`, value: t`By reading time` },
            ]}
            current={sort}
            usual="added"
            onChoose={(queueSort) => setPreferences({ queueSort })}
          />
        }
        leading={<OfflineNotice />}
        empty={
          <EmptyState
            icon="book-open-page-variant-outline"
            title={t`Nothing to read yet`}
            message={t`Turn on Read later when you save a link, or give a bookmark the tag “${tag}”. It waits for you here.`}
          />
        }
      />
      {adding && <AddFolderPicker onDismiss={() => setAdding(false)} />}
    </>
  );
}
