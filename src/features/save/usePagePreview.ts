import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { draftLink, linkAmongWords, siteOf, type BookmarkContent, type BookmarkId, type Draft } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import type { Opening } from './opening';
import { completeLater, lookUpPage, type PageLookup } from './pageLookup';

interface Lookup extends PageLookup {
  url: string;
  request: AbortController;
  /** Neither the user nor the share had given a title. */
  forTitle: boolean;
}

export interface PagePreview {
  fetching: boolean;
  picture: string | null;
  /** Takes the link out of any words around it, and fetches its picture, and its title unless one has been given. */
  lookUp(): void;
  /** For when the link has been saved. The fetch then outlives the form. */
  handOver(id: BookmarkId, guess?: string): void;
}

export function usePagePreview(
  form: UseFormReturn<Draft, unknown, BookmarkContent>,
  { stored, draft, titleGuessed }: Opening,
): PagePreview {
  const workspace = useWorkspace();
  const lookup = useRef<Lookup>(null);
  const [fetching, setFetching] = useState(false);
  const [picture, setPicture] = useState<string | null>(null);

  const typed = (): boolean => form.getFieldState('title').isDirty;
  // As the field's default, an offered title doesn't count as typed.
  const offer = (defaultValue: string): void => form.resetField('title', { defaultValue });

  function currentLink(): string | null {
    const link = draftLink({ url: form.getValues('url'), keepTracking: false });
    return link.ok ? link.value : null;
  }

  function lookUp(): void {
    const entered = form.getValues('url');
    const pasted = entered === stored?.url ? undefined : linkAmongWords(entered);
    if (pasted) form.setValue('url', pasted.url, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    const url = currentLink();
    if (!url || url === lookup.current?.url || (!lookup.current && form.getValues('url') === stored?.url)) return;
    // Tidying a shared link keeps the title that came with it.
    const cameWith = (!lookup.current || !titleGuessed) && siteOf(url) === siteOf(draft.url) ? draft.title : '';
    const forTitle = !stored && !typed() && (!cameWith || !!titleGuessed);

    lookup.current?.request.abort();
    const request = new AbortController();
    const started = { url, request, forTitle, ...lookUpPage(workspace, url, request.signal) };
    lookup.current = started;
    if (forTitle) offer(pasted?.title || cameWith);
    else if (!stored && !typed()) offer(cameWith);
    setFetching(forTitle);
    setPicture(null);
    void started.title.then((title) => {
      if (lookup.current !== started) return;
      setFetching(false);
      if (forTitle && title && !typed() && url === currentLink()) offer(title);
    });
    void started.images.then((found) => {
      if (lookup.current === started) setPicture(found.find(({ kind }) => kind === 'picture')?.dataUri ?? null);
    });
  }

  useEffect(() => {
    lookUp();
    return () => lookup.current?.request.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only for the link that the form opens with
  }, []);

  return {
    fetching,
    picture,
    lookUp,
    handOver(id, guess) {
      const running = lookup.current;
      lookup.current = null;
      void completeLater(workspace, id, running, running?.forTitle ? guess : undefined);
    },
  };
}
