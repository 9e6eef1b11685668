import { beginUndoable, lastSeq } from '@/core/outbox';
import type { Clock } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { chunks } from '@/core/support/chunks';
import type { Edits, Undoable } from '../api';
import type { BookmarkId, Selection } from '@/core/bookmark/model';
import { selectedIds } from '../queries/matches';
import * as bulk from './bulk';
import { applyCorrections } from './corrections';
import { beginEditing, type Change, type Editing } from './editing';
import { copy, file } from './filing';
import * as folders from './folders';
import { importFolders, importLinks } from './importLinks';
import { mergeAllDuplicates, mergeDuplicates } from './mergeDuplicates';
import { addBookmark, supplyTitle, updateBookmark, updateTrashed } from './single';
import { changeTag } from './tags';
import { undo } from './undo';

type Edit<T> = (editing: Editing) => Promise<T>;

const LINKS_PER_TURN = 250;

export function createEdits(db: Database, clock: Clock, catchUp: () => Promise<void>): Edits {
  const edit = <T>(run: Edit<T>, write = db.write): Promise<T> =>
    write(async (tx) => {
      const result = await run(await beginEditing(tx, clock.now()));
      await applyCorrections(tx);
      return result;
    });

  /** For edits that choose their bookmarks by the visible rows, which an earlier bulk change may still be updating. */
  async function editCaughtUp<T>(run: Edit<T>): Promise<T> {
    await catchUp();
    return edit(run);
  }

  const undoable = (run: Edit<Change>): Promise<Undoable> =>
    editCaughtUp(async (editing) => {
      await editing.tx.run('SAVEPOINT undoable');
      const token = await beginUndoable(editing.tx);
      const before = await lastSeq(editing.tx);
      const change = await run(editing);
      const didNothing = change.changed === 0 && (change.skipped > 0 || before === (await lastSeq(editing.tx)));
      if (!didNothing) return { ...change, undo: () => edit((later) => undo(later, token)) };
      await editing.tx.run('ROLLBACK TO undoable');
      return { ...change, didNothing, undo: () => Promise.resolve(true) };
    });

  /** For an edit of so many links that reads must get a turn in between. */
  async function inTurns<Item, T>(
    items: readonly Item[],
    run: (editing: Editing, turn: Item[]) => Promise<T>,
  ): Promise<T[]> {
    await catchUp();
    return db.batch(async (write) => {
      const results: T[] = [];
      for (const turn of chunks(items, LINKS_PER_TURN))
        results.push(await edit((editing) => run(editing, turn), write));
      return results;
    });
  }

  const onSelection = (selection: Selection, run: (editing: Editing, ids: BookmarkId[]) => Promise<Change>) =>
    undoable(async (editing) => run(editing, await selectedIds(editing.tx, selection)));

  return {
    add: (content, { titleTyped }) =>
      edit((editing) => addBookmark(editing, content, titleTyped ? ['title', 'description'] : ['description'])),
    update: (id, opened, edited) => edit((editing) => updateBookmark(editing, id, opened, edited)),
    updateTrashed: (opened, edited) => edit((editing) => updateTrashed(editing, opened, edited)),
    supplyTitle: (id, title, guess) => edit((editing) => supplyTitle(editing, id, title, guess)),
    changeTags: (selection, change) => onSelection(selection, (editing, ids) => bulk.changeTags(editing, ids, change)),
    move: (selection, folderId) => onSelection(selection, (editing, ids) => bulk.move(editing, ids, folderId)),
    file: (id, filing) => undoable((editing) => file(editing, id, filing)),
    async copy(ids, folderId) {
      const bulk = ids.length > LINKS_PER_TURN;
      const counts = await inTurns(ids, (editing, turn) => copy({ ...editing, bulk }, turn, folderId));
      return counts.reduce((sum, count) => sum + count, 0);
    },
    remove: (selection) => onSelection(selection, bulk.remove),
    restore: (ids) => editCaughtUp((editing) => bulk.restore(editing, ids)),
    purge: (ids) => editCaughtUp((editing) => bulk.purge(editing, ids)),
    mergeDuplicates: (keep, others, text) => undoable((editing) => mergeDuplicates(editing, keep, others, text)),
    mergeAllDuplicates: () => undoable(mergeAllDuplicates),
    createFolder: (title, parentId) => edit((editing) => folders.createFolder(editing, title, parentId)),
    updateFolder: (id, change) => edit((editing) => folders.updateFolder(editing, id, change)),
    deleteFolder: (id) => undoable((editing) => folders.deleteFolder(editing, id)),
    restoreFolder: (id) => edit((editing) => folders.restoreFolder(editing, id)),
    purgeFolder: (id) => edit((editing) => folders.purgeFolder(editing, id)),
    renameTag: (from, to) => undoable((editing) => changeTag(editing, { kind: 'renameTag', from, to })),
    deleteTag: (name) => undoable((editing) => changeTag(editing, { kind: 'deleteTag', name })),
    importFolders: (paths, into) => edit(async (editing) => void (await importFolders(editing, paths, into))),
    importLinks: async (links, into) =>
      (await inTurns(links, (editing, turn) => importLinks(editing, turn, into))).flat(),
  };
}
