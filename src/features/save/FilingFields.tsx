import { memo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { draftLink, ROOT_FOLDER, type BookmarkId } from '@/core';
import { TagInput } from '@/features/tags/TagInput';
import { useWorkspace } from '@/features/account/workspace';
import { preferencesOf } from '@/features/common/preferences';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { FolderField } from './FolderField';
import type { DraftControl } from './useBookmarkForm';
import type { Raising } from './useRaiseAboveKeyboard';

const TYPING_PAUSE_MS = 250;
const FOLDERS_OFFERED = 3;

interface Props {
  control: DraftControl;
  raising: Raising;
  /** Of the bookmark that is being edited. */
  id?: BookmarkId;
}

/** Tags and folders, with those on offer that the library suggests for the link and its title. */
export const FilingFields = memo(function FilingFields({ control, raising, id }: Props): ReactNode {
  const { field: tags } = useController({ control, name: 'tags' });
  const { field: folderIds } = useController({ control, name: 'folderIds' });
  const { lastFolderId } = preferencesOf(useWorkspace().accountId);
  const link = draftLink({ url: useWatch({ control, name: 'url' }), keepTracking: false });
  const [url] = useDebounce(link.ok ? link.value : '', TYPING_PAUSE_MS);
  const [title] = useDebounce(useWatch({ control, name: 'title' }), TYPING_PAUSE_MS);
  const { data: suggested } = useLibraryQuery(
    [],
    ['suggestions', url, title, id],
    ({ library }) => library.bookmarks.suggest({ url, title, id }),
    { keepPrevious: true },
  );
  const offered = new Set([lastFolderId ?? ROOT_FOLDER, ...(suggested?.folderIds ?? [])]);
  offered.delete(ROOT_FOLDER);

  return (
    <>
      <View onLayout={raising.onLayout}>
        <TagInput
          ref={tags.ref}
          value={tags.value}
          onChange={tags.onChange}
          preferred={suggested?.tags}
          onFocus={raising.onFocus}
          onBlur={raising.onBlur}
        />
      </View>
      <FolderField
        value={folderIds.value}
        onChange={folderIds.onChange}
        offered={[...offered].slice(0, FOLDERS_OFFERED)}
      />
    </>
  );
});
