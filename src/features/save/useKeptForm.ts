import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { BookmarkContent, Draft } from '@/core';
import { forgetShare } from './shares';
import { forgetForm, keepForm, type UnfinishedForm } from './unfinished';

/** Stores a changed form at every keystroke, since the system ends an app without warning. Returns how to stop. */
export function useKeptForm(
  form: UseFormReturn<Draft, unknown, BookmarkContent>,
  changed: boolean,
  { id, accountId, opening, shared, alsoSave }: Omit<UnfinishedForm, 'entered'>,
): () => void {
  const finished = useRef(false);
  useEffect(() => {
    if (!changed) return forgetForm(id);
    function keep(): void {
      if (finished.current) return;
      // With the title that was fetched meanwhile, so that it still doesn't count as typed.
      const draft = form.formState.defaultValues as Draft;
      keepForm({ id, accountId, opening: { ...opening, draft }, entered: form.getValues(), shared, alsoSave });
    }
    keep();
    // From here on the form carries the share, which must not open a second time.
    if (shared) forgetShare(shared);
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [form, changed, id, accountId, opening, shared, alsoSave]);

  return () => {
    finished.current = true;
    forgetForm(id);
  };
}
