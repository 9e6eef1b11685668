import {
  addTags,
  draftOf,
  joinNotes,
  ROOT_FOLDER,
  type BookmarkContent,
  type BookmarkId,
  type Draft,
  type Library,
} from '@/core';

/** A bookmark that the form changes. Saving one that is in the trash brings it back. */
export type Stored = BookmarkContent & { id: BookmarkId; readOnly?: boolean; inTrash?: boolean };

/** The user's own bookmark of this link. A copy in somebody else's read-only folder is not, and is saved anew. */
export async function findStored({ bookmarks, trash }: Library, url: string): Promise<Stored | null> {
  const alive = await bookmarks.findByUrl(url);
  if (alive && !alive.readOnly) return alive;
  const trashed = await trash.findByUrl(url);
  return trashed && { ...trashed, inTrash: true };
}

/** A stored bookmark with what the user entered for the same link added to it. Only a typed title replaces anything. */
export function carryOver(stored: Stored, draft: Draft, entered: { title: boolean; folders: boolean }): Draft {
  const chosen = entered.folders ? draft.folderIds.filter((id) => id !== ROOT_FOLDER) : [];
  const kept = chosen.length > 0 ? stored.folderIds.filter((id) => id !== ROOT_FOLDER) : stored.folderIds;
  return {
    ...draftOf(stored),
    title: (entered.title && draft.title.trim()) || stored.title,
    description: draft.description.trim() ? joinNotes([stored.description, draft.description]) : stored.description,
    tags: { ...draft.tags, tags: addTags(stored.tags, draft.tags.tags) },
    folderIds: [...new Set([...kept, ...chosen])],
  };
}
