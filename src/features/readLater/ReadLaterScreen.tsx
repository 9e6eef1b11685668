import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { READ_LATER_TAG as TAG, type BookmarkQuery } from '@/core';
import { Shelf } from '@/features/list/Shelf';
import { EmptyState } from '@/ui';

const QUEUE: BookmarkQuery = { filter: { tags: [TAG] } };

export function ReadLaterScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Shelf
      title={t`Read later`}
      query={QUEUE}
      empty={
        <EmptyState
          icon="book-open-page-variant-outline"
          title={t`Nothing to read yet`}
          message={t`Swipe a bookmark far to the right, or give it the tag “${TAG}”, and it waits for you here.`}
        />
      }
    />
  );
}
