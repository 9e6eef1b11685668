import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { Tag } from '@/core';
import { FindField } from '@/features/common/FindField';
import { Loaded } from '@/features/common/Loaded';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { EmptyState, ListRow, VirtualList, type ListRowProps } from '@/ui';

const FIRST_PAGE = 200;

/** Every tag, most used first, under a search field. */
export function TagList({ row }: { row(tag: Tag): Partial<ListRowProps> }): ReactNode {
  const { t, i18n } = useLingui();
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(FIRST_PAGE);
  const containing = typed.trim();
  const read = useLibraryQuery(
    ['tags'],
    ['tagList', containing, limit],
    async ({ library }) => ({ containing, tags: await library.tags.list({ containing, limit }) }),
    { keepPrevious: true },
  );

  function list(data: { containing: string; tags: Tag[] }): ReactNode {
    if (data.tags.length === 0 && !data.containing) {
      return <EmptyState icon="pound" title={t`No tags yet`} message={t`Add tags when you save or edit a bookmark.`} />;
    }
    return (
      <>
        <FindField label={t`Find a tag`} value={typed} onChange={setTyped} />
        <VirtualList
          key={data.containing}
          data={data.tags}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => (
            <ListRow title={item.name} icon="pound" value={i18n.number(item.count)} testID="tag-row" {...row(item)} />
          )}
          onEndReached={() => data.tags.length === limit && setLimit(limit * 2)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<EmptyState icon="tag-search-outline" title={t`Nothing matches`} />}
        />
      </>
    );
  }

  return (
    <Loaded read={read} label={t`Loading tags`}>
      {list}
    </Loaded>
  );
}
