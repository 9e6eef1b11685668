import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { EditRefused, type EditRefusal, type Undoable } from '@/core';
import { FAULT_TEXT } from '@/features/log/faultText';
import { log } from '@/features/log/log';
import { showToast } from '@/ui';

function refusalText(reason: EditRefusal): string {
  switch (reason) {
    case 'readOnly':
      return t`That is in a read-only shared folder`;
    case 'crossesShare':
      return t`That can't be moved into or out of a shared folder`;
    case 'folderInsideItself':
      return t`A folder can't be moved into itself`;
    case 'urlTaken':
      return t`Another bookmark already has this URL`;
    case 'urlInTrash':
      return t`A bookmark in the trash has this URL. Restore it, or delete it for ever first`;
  }
}

/** Call it once for each failure: it also logs what is not a refusal. */
export function editFailureText(error: unknown): string {
  if (error instanceof EditRefused) return refusalText(error.reason);
  const cause = i18n._(FAULT_TEXT[log.failure('edit', error)]);
  return t`Couldn't save the change. ${cause}`;
}

/** Resolves to whether the edit was saved. A failure has been shown to the user. */
export async function runEdit(edit: () => Promise<unknown>): Promise<boolean> {
  try {
    await edit();
    return true;
  } catch (error) {
    showToast(editFailureText(error));
    return false;
  }
}

/** Like `runEdit`, and then says what was done, with Undo. `describe` is told how many bookmarks changed. */
export function runUndoable(edit: () => Promise<Undoable>, describe: (changed: number) => string): Promise<boolean> {
  return runEdit(async () => {
    const done = await edit();
    const { changed, skipped } = done;
    const skippedText = plural(skipped, {
      one: '# skipped: it is read-only or shared',
      other: '# skipped: they are read-only or shared',
    });
    if (done.didNothing) return showToast(skipped > 0 ? skippedText : describe(0));
    const undo = async (): Promise<void> =>
      showToast((await done.undo()) ? t`Undone` : t`That can no longer be undone`);
    showToast(skipped > 0 ? `${describe(changed)}\n${skippedText}` : describe(changed), {
      label: t`Undo`,
      onPress: () => void runEdit(undo),
    });
  });
}

/** The same edit, whose Undo also takes back what went with it. */
export const alsoOnUndo = (done: Undoable, takeBack: () => unknown): Undoable => ({
  ...done,
  async undo() {
    const undone = await done.undo();
    if (undone) await takeBack();
    return undone;
  },
});
