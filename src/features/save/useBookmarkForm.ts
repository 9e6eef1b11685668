import { t } from '@lingui/core/macro';
import { useLayoutEffect, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import {
  checkDraft,
  EditRefused,
  enterTags,
  type AccountId,
  type BookmarkContent,
  type Draft,
  type SharedLink,
} from '@/core';
import { useLastSaved } from '@/features/bookmark/lastSaved';
import { confirmDiscard } from '@/features/common/confirmDiscard';
import { editFailureText } from '@/features/common/runEdit';
import { setPreferencesOf } from '@/features/common/preferences';
import type { SharedText } from '@/device/types';
import { finishShare } from './shares';
import { useWorkspace } from '@/features/account/workspace';
import { updateOrCopy } from '@/features/sharing/copyTo';
import { mayReplaceTitle } from '@/features/sharing/mayReplaceTitle';
import { showToast } from '@/ui';
import type { Brought } from './accountMove';
import { draftResolver } from './draftResolver';
import type { Opening } from './opening';
import { saveOtherLinks } from './saveOtherLinks';
import { carryOver, findStored, type Stored } from './stored';
import type { Entered } from './unfinished';
import { useKeptForm } from './useKeptForm';
import { useLeaving } from './useLeaving';
import { usePagePreview, type PagePreview } from './usePagePreview';

export type DraftControl = Control<Draft, unknown, BookmarkContent>;

export interface FormOptions {
  opening: Opening;
  formId: string;
  /** What had been entered when the last process ended, or in another account. */
  resumed?: Entered;
  shared?: SharedText;
  /** Starts the form again on a bookmark that turned out to be saved already. */
  onReopen(opening: Opening): void;
  /** Starts it again in another account. */
  onMove(to: AccountId, brought?: Brought): void;
}

export interface BookmarkFormState {
  control: DraftControl;
  failure: string | null;
  page: PagePreview;
  editKnown(bookmark: Stored): void;
  moveTo(accountId: AccountId): Promise<void>;
  save(): void;
  leave(): void;
}

export function useBookmarkForm(
  { opening, formId, resumed, shared, onReopen, onMove }: FormOptions,
  alsoSave: readonly SharedLink[],
): BookmarkFormState {
  const { stored } = opening;
  const workspace = useWorkspace();
  const { accountId } = workspace;
  const { edit } = workspace.library;
  const form = useForm({ defaultValues: opening.draft, resolver: draftResolver(stored) });
  useLayoutEffect(() => resumed && form.reset(resumed.entered, { keepDefaultValues: true }), [form, resumed]);
  const { isDirty } = form.formState;
  const changed = isDirty || !!resumed || opening.reason === 'carriedOver' || alsoSave.length > 0;
  const leave = useLeaving(changed, useKeptForm(form, changed, { id: formId, accountId, opening, shared, alsoSave }));
  const [failure, setFailure] = useState<string | null>(null);
  const page = usePagePreview(form, opening);
  const saving = useRef(false);

  const entered = (field: keyof Draft): boolean => form.getFieldState(field).isDirty;
  const carriedOver = (known: Stored): Draft =>
    carryOver(known, form.getValues(), { title: entered('title'), folders: entered('folderIds') });

  function editKnown(known: Stored): void {
    const anything = (['title', 'description', 'tags', 'folderIds'] as const).some(entered);
    onReopen({ stored: known, draft: carriedOver(known), reason: anything ? 'carriedOver' : 'known' });
  }

  async function moveTo(to: AccountId): Promise<void> {
    if (changed && !stored) {
      return onMove(to, { draft: form.getValues(), titleTyped: entered('title'), urlTyped: entered('url'), alsoSave });
    }
    // A bookmark's own note and tags belong to its account, so changes to them cannot come along.
    if (!changed || (await confirmDiscard())) onMove(to);
  }

  async function update(opened: Stored, content: BookmarkContent): Promise<void> {
    await (opened.inTrash ? edit.updateTrashed(opened, content) : updateOrCopy(workspace.library, opened, content));
    page.handOver(opened.id);
  }

  /** Resolves to false when the user has to look at the form again. */
  async function write(content: BookmarkContent): Promise<boolean> {
    if (stored) return update(stored, content).then(() => true);

    const known = await findStored(workspace.library, content.url);
    if (known) {
      const draft = carriedOver(known);
      if (!(await mayReplaceTitle(workspace.library, known, draft.title))) draft.title = known.title;
      const merged = checkDraft(draft, known);
      if (!merged.ok) {
        editKnown(known);
        return false;
      }
      await update(known, merged.content);
      useLastSaved.setState({ id: known.id, accountId });
      return true;
    }
    const id = await edit.add(content, { titleTyped: entered('title') && content.title !== '' });
    useLastSaved.setState({ id, accountId });
    setPreferencesOf(accountId, { lastFolderId: content.folderIds[0] });
    page.handOver(id, entered('title') && content.title ? undefined : content.title);
    return true;
  }

  async function submit(content: BookmarkContent): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    try {
      saving.current = await write(content);
      if (!saving.current) return;
      await saveOtherLinks(workspace, alsoSave, { ...content, keepTracking: form.getValues('keepTracking') });
    } catch (error) {
      saving.current = false;
      const aboutUrl = error instanceof EditRefused && ['urlTaken', 'urlInTrash'].includes(error.reason);
      if (aboutUrl) form.setError('url', { message: editFailureText(error) }, { shouldFocus: true });
      else setFailure(editFailureText(error));
      return;
    }
    const { activity } = workspace.sync.status();
    const message = activity === 'offline' || activity === 'revoked' ? t`Saved offline` : t`Saved`;
    showToast(message);
    leave();
    if (shared) finishShare(shared, message);
  }

  function save(): void {
    setFailure(null);
    page.lookUp();
    form.setValue('tags', enterTags(form.getValues('tags')), { shouldDirty: true });
    void form.handleSubmit(submit)();
  }

  return { control: form.control, failure, page, editKnown, moveTo, save, leave };
}
