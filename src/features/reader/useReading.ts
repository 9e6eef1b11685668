import { useEffect, useEffectEvent, useState } from 'react';
import type { BookmarkId, CopyProblem, Fault, PageSnapshot } from '@/core';
import { network } from '@/device/network/network';
import type { PageFailure, PageHistory } from '@/device/webView/types';
import { useWorkspace } from '@/features/account/workspace';
import { log } from '@/features/log/log';

export type ReaderView = 'page' | 'article';

/** One attempt to show a live page. */
export interface Visit {
  number: number;
  /** A link followed from the article. Null for the bookmark's own page. */
  link: string | null;
  status: 'starting' | 'live' | 'offline' | PageFailure;
  history: PageHistory;
}

export interface Reading {
  view: ReaderView;
  visit: Visit;
  /** Why there is no copy, unless one is being made. */
  copyProblem: CopyProblem | Fault | 'removed' | null;
  showPage(link?: string | null): void;
  showArticle(): void;
  updateVisit(change: Partial<Visit>): void;
  copyPage(snapshot?: PageSnapshot): void;
}

const FRESH = {
  link: null,
  status: 'starting',
  history: { elsewhere: null, canGoBack: false, canGoForward: false },
} as const;

/** Decides between the live page and the copy: what the user chose, or the copy when the page cannot be had. */
export function useReading(id: BookmarkId, hasCopy: boolean, initialView: ReaderView): Reading {
  const { articles } = useWorkspace();
  const [chosen, setChosen] = useState(initialView);
  const [visit, setVisit] = useState<Visit>({ ...FRESH, number: 0 });
  const [copyProblem, setCopyProblem] = useState<Reading['copyProblem']>(null);
  const [copying, setCopying] = useState(false);

  const failed = visit.status !== 'starting' && visit.status !== 'live';
  const view = failed && hasCopy && visit.link === null ? 'article' : chosen;
  const updateVisit = (change: Partial<Visit>): void => setVisit((current) => ({ ...current, ...change }));

  function showPage(link: string | null = null): void {
    setChosen('page');
    setVisit(({ number }) => ({ ...FRESH, number: number + 1, link }));
  }

  function copyPage(snapshot?: PageSnapshot): void {
    if (copying && !snapshot) return;
    setCopying(true);
    setCopyProblem(null);
    void articles
      .capture(id, snapshot)
      .catch((error: unknown) => log.failure('copying a page', error))
      .then((problem) => {
        setCopying(false);
        setCopyProblem(problem);
      });
  }

  function showArticle(): void {
    setChosen('article');
    if (!hasCopy) copyPage();
  }

  useEffect(() => {
    let current = true;
    void network.current().then(({ online }) => current && updateVisit({ status: online ? 'live' : 'offline' }));
    return () => void (current = false);
  }, [visit.number]);

  // A copy that is removed while it is on show leaves nothing to wait for.
  const [hadCopy, setHadCopy] = useState(hasCopy);
  if (hadCopy !== hasCopy) {
    setHadCopy(hasCopy);
    if (!hasCopy && chosen === 'article') setCopyProblem('removed');
  }

  // Somebody who is reading the copy is left to read it.
  const cameOnline = useEffectEvent(() => view === 'page' && visit.status === 'offline' && showPage(visit.link));
  useEffect(() => network.subscribe(({ online }) => online && cameOnline()), []);

  return { view, visit, copyProblem, showPage, showArticle, updateVisit, copyPage };
}
