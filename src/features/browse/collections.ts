import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { STARRED_TAG, type Filter } from '@/core';
import type { IconName } from '@/ui';

interface Collection {
  title: MessageDescriptor;
  icon: IconName;
  filter: Filter;
  /** A title and a message for when it holds nothing. */
  empty: [MessageDescriptor, MessageDescriptor];
}

/** The lists that every library has. Their names are those of their counts in `Totals`. */
export const COLLECTIONS = {
  starred: {
    title: msg`Starred`,
    icon: 'star-outline',
    filter: { tags: [STARRED_TAG] },
    empty: [msg`Nothing is starred yet`, msg`Star a bookmark from its card, and it is always two taps away.`],
  },
  unfiled: {
    title: msg`Unfiled`,
    icon: 'inbox-outline',
    filter: { flags: ['unfiled'] },
    empty: [msg`Everything is filed`, msg`Bookmarks that are in no folder appear here.`],
  },
  untagged: {
    title: msg`Untagged`,
    icon: 'tag-off-outline',
    filter: { flags: ['untagged'] },
    empty: [msg`Everything has a tag`, msg`Bookmarks with no tag appear here.`],
  },
  broken: {
    title: msg`Broken`,
    icon: 'link-variant-off',
    filter: { flags: ['broken'] },
    empty: [msg`No broken links`, msg`If your server checks links, those that it finds dead appear here.`],
  },
} satisfies Record<string, Collection>;
