import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import type { Tag } from '@/core';
import { CountedList } from '@/features/common/CountedList';

export function TagList({ row }: { row(tag: Tag): ReactElement }): ReactNode {
  const { t } = useLingui();
  return (
    <CountedList
      of="tags"
      findLabel={t`Find a tag`}
      none={{ icon: 'pound', title: t`No tags yet`, message: t`Add tags when you save or edit a bookmark.` }}
      row={row}
    />
  );
}
