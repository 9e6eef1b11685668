import { t } from '@lingui/core/macro';
import useLatestCallback from 'use-latest-callback';
import { hasTag, STARRED_TAG, type Bookmark } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { useDeleteBookmarks } from '@/features/bookmark/useDeleteBookmarks';
import { runUndoable } from '@/features/common/runEdit';
import { useReadLater } from '@/features/readLater/useReadLater';
import type { IconName } from '@/ui';

/** What a swipe, the card's menu and a screen reader's actions all offer. */
export const TRIAGE = ['star', 'readLater', 'delete'] as const;
export type Triage = (typeof TRIAGE)[number];

export function describeTriage(kind: Triage, bookmark: Bookmark, queueTag: string): { label: string; icon: IconName } {
  switch (kind) {
    case 'star':
      return hasTag(bookmark.tags, STARRED_TAG)
        ? { label: t`Unstar`, icon: 'star-off-outline' }
        : { label: t`Star`, icon: 'star-outline' };
    case 'readLater':
      return hasTag(bookmark.tags, queueTag)
        ? { label: t`Mark as read`, icon: 'book-check-outline' }
        : { label: t`Read later`, icon: 'book-clock-outline' };
    case 'delete':
      return { label: t`Delete`, icon: 'trash-can-outline' };
  }
}

export function useTriage(queueTag: string): (kind: Triage, bookmark: Bookmark) => Promise<unknown> {
  const { library } = useWorkspace();
  const deleteBookmarks = useDeleteBookmarks();
  const readLater = useReadLater();
  return useLatestCallback((kind: Triage, bookmark: Bookmark) => {
    const selection = { ids: [bookmark.id] };
    if (kind === 'delete') return deleteBookmarks(selection, { ask: 'ifGrave' });
    if (kind === 'readLater') return readLater[hasTag(bookmark.tags, queueTag) ? 'remove' : 'add'](selection);
    const starred = hasTag(bookmark.tags, STARRED_TAG);
    return runUndoable(
      () => library.edit.changeTags(selection, { [starred ? 'remove' : 'add']: [STARRED_TAG] }),
      () => (starred ? t`Star removed` : t`Starred`),
    );
  });
}
