import { t } from '@lingui/core/macro';
import { useCallback } from 'react';
import { READ_LATER_TAG, STARRED_TAG, type Bookmark } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { useDeleteBookmarks } from '@/features/bookmark/useDeleteBookmarks';
import { runUndoable } from '@/features/common/runEdit';
import type { IconName } from '@/ui';

/** What a swipe, the card's menu and a screen reader's actions all offer. */
export const TRIAGE = ['star', 'readLater', 'delete'] as const;
export type Triage = (typeof TRIAGE)[number];

export const TRIAGE_TAGS = { star: STARRED_TAG, readLater: READ_LATER_TAG };

/** The tag in the bookmark's own spelling, if it has it. */
export const triageTag = ({ tags }: Bookmark, kind: keyof typeof TRIAGE_TAGS): string | undefined =>
  tags.find((tag) => tag.toLowerCase() === TRIAGE_TAGS[kind]);

export function describeTriage(kind: Triage, bookmark: Bookmark): { label: string; icon: IconName } {
  if (kind === 'delete') return { label: t`Delete`, icon: 'trash-can-outline' };
  const on = triageTag(bookmark, kind);
  if (kind === 'star')
    return on ? { label: t`Unstar`, icon: 'star-off-outline' } : { label: t`Star`, icon: 'star-outline' };
  return on
    ? { label: t`Mark as read`, icon: 'book-check-outline' }
    : { label: t`Read later`, icon: 'book-clock-outline' };
}

function doneText(kind: keyof typeof TRIAGE_TAGS, removed: boolean): string {
  if (kind === 'star') return removed ? t`Star removed` : t`Starred`;
  return removed ? t`Taken off Read later` : t`Added to Read later`;
}

export function useTriage(): (kind: Triage, bookmark: Bookmark) => Promise<unknown> {
  const { library } = useWorkspace();
  const deleteBookmarks = useDeleteBookmarks();
  return useCallback(
    (kind, bookmark) => {
      const selection = { ids: [bookmark.id] };
      if (kind === 'delete') return deleteBookmarks(selection, { ask: 'ifGrave' });
      const tag = triageTag(bookmark, kind);
      return runUndoable(
        () => library.edit.changeTags(selection, tag ? { remove: [tag] } : { add: [TRIAGE_TAGS[kind]] }),
        () => doneText(kind, !!tag),
      );
    },
    [deleteBookmarks, library],
  );
}
