import type { UseQueryResult } from '@tanstack/react-query';
import {
  draftOf,
  ROOT_FOLDER,
  type BookmarkId,
  type Draft,
  type FolderId,
  type SharedLink,
  type Workspace,
} from '@/core';
import { canSaveIn } from '@/features/folders/folderNames';
import { useFoldersRead } from '@/features/folders/useFolders';
import { useWorkspace } from '@/features/account/workspace';
import { preferencesOf } from '@/features/common/preferences';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { findStored, type Stored } from './stored';

/** What the form starts from. It is read once, so that a pull never changes a form that is open. */
export interface Opening {
  /** Null for a new bookmark. */
  stored: Stored | null;
  draft: Draft;
  /** `known`: the user meant to add this link. `carriedOver`: and had already entered something for it. */
  reason?: 'known' | 'carriedOver';
  /** The title is only the words that came with the link. */
  titleGuessed?: boolean;
}

/** Null when the bookmark to edit is gone. */
export function useOpening(
  visit: string,
  bookmarkId?: BookmarkId,
  link?: SharedLink,
  folderId?: FolderId,
): UseQueryResult<Opening | null> {
  const { data: folders, isError: noFolders } = useFoldersRead();
  const { lastFolderId, saveToReadLater } = preferencesOf(useWorkspace().accountId);
  const offered = (link ? lastFolderId : folderId) ?? ROOT_FOLDER;

  async function read({ library, articles }: Workspace): Promise<Opening | null> {
    if (bookmarkId !== undefined) {
      const stored = await library.bookmarks.get(bookmarkId);
      return stored && { stored, draft: draftOf(stored) };
    }
    const stored = link && (await findStored(library, link.url));
    if (stored) return { stored, draft: draftOf(stored), reason: 'known' };

    const folderIds = [folders && canSaveIn(folders, offered) ? offered : ROOT_FOLDER];
    const tags = saveToReadLater ? [(await articles.readLater.settings()).tag] : [];
    const draft = draftOf({ url: '', title: '', ...link, description: '', tags, folderIds });
    return { stored: null, draft, titleGuessed: link?.guessed };
  }
  return useLibraryQuery([], ['opening', visit, bookmarkId, link], read, {
    enabled: offered === ROOT_FOLDER || !!folders || noFolders,
  });
}
