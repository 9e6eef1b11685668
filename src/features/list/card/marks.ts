import { t } from '@lingui/core/macro';
import { hasTag, STARRED_TAG, type Bookmark, type CopyState } from '@/core';
import type { IconName, Tone } from '@/ui';

export interface Mark {
  icon: IconName;
  tone: Tone;
  meaning: string;
  testID: string;
}

/** The small icons on a card, with what a screen reader says for each. */
export function marksOf(bookmark: Bookmark, copy: CopyState | undefined, queueTag: string): Mark[] {
  const { syncState, broken, readOnly } = bookmark;
  const marks: Mark[] = [];
  const add = (testID: string, icon: IconName, tone: Tone, meaning: string) =>
    marks.push({ testID, icon, tone, meaning });
  if (syncState === 'conflict') add('mark-conflict', 'source-merge', 'accent', t`Edited in two places`);
  else if (syncState !== 'synced') add('mark-pending', 'cloud-upload-outline', 'accent', t`Waiting to be sent`);
  if (broken) add('mark-broken', 'link-variant-off', 'error', t`Broken link`);
  if (readOnly) add('mark-read-only', 'lock-outline', 'secondaryText', t`Read-only`);
  if (copy === 'queued') add('mark-queued', 'progress-download', 'secondaryText', t`Waiting to be downloaded`);
  else if (copy)
    add(
      'mark-offline',
      copy === 'kept' ? 'arrow-down-circle' : 'arrow-down-circle-outline',
      'primary',
      t`Can be read offline`,
    );
  if (hasTag(bookmark.tags, queueTag)) add('mark-read-later', 'book-clock-outline', 'primary', t`Read later`);
  if (hasTag(bookmark.tags, STARRED_TAG)) add('mark-starred', 'star', 'star', t`Starred`);
  return marks;
}
