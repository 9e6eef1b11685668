import { beginUndoable } from '@/core/outbox';
import type { Clock } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { chunks } from '@/core/support/chunks';
import type { Edits, ImportOutcome, Undoable } from '../api';
import type { BookmarkId, Selection } from '@/core/bookmark/model';
import { selectedIds } from '../queries/matches';
import * as bulk from './bulk';
import { applyCorrections } from './corrections';
import { beginEditing, type Change, type Editing } from './editing';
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
      const change = await run(editing);
      // One that was refused whole offers no Undo, so the Undo on offer must still work.
      if (change.changed === 0 && change.skipped > 0) await editing.tx.run('ROLLBACK TO undoable');
      return { ...change, undo: () => edit((later) => undo(later, token)) };
    });

  const onSelection = (selection: Selection, run: (editing: Editing, ids: BookmarkId[]) => Promise<Change>) =>
    undoable(async (editing) => run(editing, await selectedIds(editing.tx, selection)));

  return {
    add: (content, { titleTyped }) => edit((editing) => addBookmark(editing, content, titleTyped)),
    update: (id, opened, edited) => edit((editing) => updateBookmark(editing, id, opened, edited)),
    updateTrashed: (opened, edited) => edit((editing) => updateTrashed(editing, opened, edited)),
    supplyTitle: (id, title, guess) => edit((editing) => supplyTitle(editing, id, title, guess)),
    changeTags: (selection, change) => onSelection(selection, (editing, ids) => bulk.changeTags(editing, ids, change)),
    move: (selection, folderId) => onSelection(selection, (editing, ids) => bulk.move(editing, ids, folderId)),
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
    async importLinks(links, into) {
      await catchUp();
      return db.batch(async (write) => {
        const outcomes: ImportOutcome[] = [];
        for (const turn of chunks(links, LINKS_PER_TURN)) {
          outcomes.push(...(await edit((editing) => importLinks(editing, turn, into), write)));
        }
        return outcomes;
      });
    },
  };
}
