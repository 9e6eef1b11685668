import { useRef, useState } from 'react';
import {
  ROOT_FOLDER,
  type Bookmark,
  type BookmarkId,
  type FolderId,
  tagKey,
  type Undoable,
  type Workspace,
} from '@/core';
import { alsoOnUndo, runUndoable } from '@/features/common/runEdit';
import { useLibraryQuery, type Read } from '@/features/common/useLibraryQuery';

/** A bookmark, with suggestions for what it lacks. What it has is null. */
export interface Turn {
  /** Its place in the round. */
  at: number;
  bookmark: Bookmark;
  tags: string[] | null;
  folderIds: FolderId[] | null;
}

/** The first from here on that still lacks something, since a sync may have filed or deleted some. */
async function nextTurn(
  { library, articles }: Workspace,
  ids: readonly BookmarkId[],
  from: number,
): Promise<Turn | null> {
  const { bookmarks, folders } = library;
  await library.caughtUp();
  for (let at = from; at < ids.length; at++) {
    const bookmark = await bookmarks.get(ids[at]!);
    if (!bookmark) continue;
    const [untagged, unfiled] = [bookmark.tags.length === 0, bookmark.folderIds.every((id) => id === ROOT_FOLDER)];
    if (!untagged && !unfiled) continue;
    const { tags: suggested, folderIds } = await bookmarks.suggest(bookmark);
    // Accepting must not put old links in the queue.
    const queueTag = tagKey((await articles.readLater.settings()).tag);
    const tags = suggested.filter((tag) => tagKey(tag) !== queueTag);
    // A bookmark cannot move into somebody else's folder.
    const own = new Set(
      unfiled ? (await folders.tree()).flatMap(({ id, access }) => (access === 'own' ? id : [])) : [],
    );
    return {
      at,
      bookmark,
      tags: untagged ? tags : null,
      folderIds: unfiled ? folderIds.filter((id) => own.has(id)) : null,
    };
  }
  return null;
}

export interface Round {
  /** Null once every bookmark has had its turn. */
  turn: Read<Turn | null>;
  /** Makes the change and goes on. Its Undo also comes back to this bookmark. */
  finish(turn: Turn, change: () => Promise<Undoable>, done: (changed: number) => string): Promise<void>;
}

export function useRound(ids: readonly BookmarkId[]): Round {
  const [from, setFrom] = useState(0);
  const busy = useRef(false);
  const turn = useLibraryQuery([], ['tidy turn', from], (workspace) => nextTurn(workspace, ids, from), {
    keepPrevious: true,
  });

  async function finish(
    { at }: Turn,
    change: () => Promise<Undoable>,
    done: (changed: number) => string,
  ): Promise<void> {
    // The last turn stays on show until the next has been read.
    if (busy.current || turn.isPlaceholderData) return;
    busy.current = true;
    const changeAndReturn = async (): Promise<Undoable> => alsoOnUndo(await change(), () => setFrom(at));
    if (await runUndoable(changeAndReturn, done)) setFrom(at + 1);
    busy.current = false;
  }
  return { turn, finish };
}
