import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { parseLink, siteOf } from '@/core';
import { TagInput } from '@/features/tags/TagInput';
import { useWorkspace } from '@/features/account/workspace';
import { preferencesOf } from '@/features/common/preferences';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { FolderField } from './FolderField';
import type { DraftControl } from './useBookmarkForm';
import type { Raising } from './useRaiseAboveKeyboard';

/** Tags and folders, with those that the link's site already has on offer. */
export function FilingFields({ control, raising }: { control: DraftControl; raising: Raising }): ReactNode {
  const { field: tags } = useController({ control, name: 'tags' });
  const { field: folderIds } = useController({ control, name: 'folderIds' });
  const { lastFolderId } = preferencesOf(useWorkspace().accountId);
  const link = parseLink(useWatch({ control, name: 'url' }));
  const url = link.ok ? link.value : '';
  const { data: usual } = useLibraryQuery(
    [],
    ['usedForSite', siteOf(url)],
    ({ library }) => library.bookmarks.usedForSite(url),
    {
      enabled: link.ok,
    },
  );

  return (
    <>
      <View onLayout={raising.onLayout}>
        <TagInput
          ref={tags.ref}
          value={tags.value}
          onChange={tags.onChange}
          preferred={usual?.tags}
          onFocus={raising.onFocus}
          onBlur={raising.onBlur}
        />
      </View>
      <FolderField value={folderIds.value} onChange={folderIds.onChange} offered={[usual?.folderId, lastFolderId]} />
    </>
  );
}
