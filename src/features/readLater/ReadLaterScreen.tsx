import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { BookmarkQuery } from '@/core';
import { Shelf } from '@/features/list/Shelf';
import { EmptyState } from '@/ui';

const TAG = 'read-later';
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
          message={t`Give a bookmark the tag “${TAG}”, and it waits for you here.`}
        />
      }
    />
  );
}
