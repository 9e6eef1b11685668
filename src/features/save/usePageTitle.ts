import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { draftLink, linksAmongWords, siteOf, type BookmarkContent, type Draft } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import type { Opening } from './opening';

interface Lookup {
  url: string;
  title: Promise<string | null>;
  request: AbortController;
}

export interface PageTitle {
  fetching: boolean;
  /** Takes the link out of any words around it, and fetches its title unless the user or the share has given one. */
  lookUp(): void;
  /** For a link that was saved before its title came. The fetch then outlives the form. */
  handOver(): Promise<string | null>;
}

export function usePageTitle(
  form: UseFormReturn<Draft, unknown, BookmarkContent>,
  { stored, draft, titleGuessed }: Opening,
): PageTitle {
  const { fetchTitle } = useWorkspace();
  const lookup = useRef<Lookup>(null);
  const [fetching, setFetching] = useState(false);

  const typed = (): boolean => form.getFieldState('title').isDirty;
  // As the field's default, an offered title doesn't count as typed.
  const offer = (defaultValue: string): void => form.resetField('title', { defaultValue });

  function currentLink(): string | null {
    const link = draftLink({ url: form.getValues('url'), keepTracking: false });
    return link.ok ? link.value : null;
  }

  function lookUp(): void {
    const [found, another] = linksAmongWords(form.getValues('url'));
    const pasted = another || form.getValues('url') === stored?.url ? undefined : found;
    if (pasted) form.setValue('url', pasted.url, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    const url = currentLink();
    if (stored || !url || typed() || url === lookup.current?.url) return;
    // Tidying a shared link keeps the title that came with it.
    const cameWith = !lookup.current && siteOf(url) === siteOf(draft.url) ? draft.title : '';
    if (cameWith && !titleGuessed) return;

    lookup.current?.request.abort();
    const request = new AbortController();
    const started = { url, request, title: fetchTitle(url, request.signal).catch(() => null) };
    lookup.current = started;
    offer(pasted?.title || cameWith);
    setFetching(true);
    void started.title.then((title) => {
      if (lookup.current !== started) return;
      setFetching(false);
      if (title && !typed() && url === currentLink()) offer(title);
    });
  }

  useEffect(() => {
    lookUp();
    return () => lookup.current?.request.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only for the link that the form opens with
  }, []);

  return {
    fetching,
    lookUp,
    handOver() {
      const running = typed() ? null : lookup.current;
      if (running) lookup.current = null;
      return running?.title ?? Promise.resolve(null);
    },
  };
}
