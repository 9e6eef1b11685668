import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { STARRED_TAG, type Filter } from '@/core';
import type { IconName } from '@/ui';

interface Collection {
  title: MessageDescriptor;
  icon: IconName;
  filter: Filter;
  empty: { title: MessageDescriptor; message: MessageDescriptor };
}

/** The lists that every library has. Their names are those of their counts in `Totals`. */
export const COLLECTIONS = {
  starred: {
    title: msg`Starred`,
    icon: 'star-outline',
    filter: { tags: [STARRED_TAG] },
    empty: {
      title: msg`Nothing is starred yet`,
      message: msg`Star a bookmark from its card, and it is always two taps away.`,
    },
  },
  unfiled: {
    title: msg`Unfiled`,
    icon: 'inbox-outline',
    filter: { flags: ['unfiled'] },
    empty: { title: msg`Everything is filed`, message: msg`Bookmarks that are in no folder appear here.` },
  },
  untagged: {
    title: msg`Untagged`,
    icon: 'tag-off-outline',
    filter: { flags: ['untagged'] },
    empty: { title: msg`Everything has a tag`, message: msg`Bookmarks with no tag appear here.` },
  },
  broken: {
    title: msg`Broken`,
    icon: 'link-variant-off',
    filter: { flags: ['broken'] },
    empty: {
      title: msg`No broken links`,
      message: msg`If your server checks links, those that it finds dead appear here.`,
    },
  },
} satisfies Record<string, Collection>;
