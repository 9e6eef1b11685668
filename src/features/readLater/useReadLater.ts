import { plural, t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { type ReadLaterSettings, type Selection } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { runUndoable } from '@/features/common/runEdit';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';

export const useReadLaterSettings = (): ReadLaterSettings | undefined =>
  useLibraryQuery(['articles'], ['readLaterSettings'], ({ articles }) => articles.readLater.settings()).data;

/** Undefined until it has been read. */
export const useQueueTag = (): string | undefined => useReadLaterSettings()?.tag;

/** Each says what it did, with Undo, and resolves to whether it was saved. */
interface ReadLaterActions {
  add(selection: Selection): Promise<boolean>;
  remove(selection: Selection): Promise<boolean>;
}

function addedText(count: number): string {
  if (count === 0) return t`Nothing new for Read later`;
  return count === 1
    ? t`Added to Read later`
    : plural(count, { one: '# added to Read later', other: '# added to Read later' });
}

function removedText(count: number): string {
  if (count === 0) return t`Nothing to take off Read later`;
  return count === 1
    ? t`Taken off Read later`
    : plural(count, { one: '# taken off Read later', other: '# taken off Read later' });
}

export function useReadLater(): ReadLaterActions {
  const { library, articles } = useWorkspace();
  return useMemo(() => {
    const change = (selection: Selection, how: 'add' | 'remove') => async () =>
      library.edit.changeTags(selection, { [how]: [(await articles.readLater.settings()).tag] });
    return {
      add: (selection) => runUndoable(change(selection, 'add'), addedText),
      remove: (selection) => runUndoable(change(selection, 'remove'), removedText),
    };
  }, [articles, library]);
}
