import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { BookmarkId, CopyProblem, Fault, PageSnapshot, ReaderView } from '@/core';
import { network } from '@/device/network/network';
import type { PageFailure, PageHistory } from '@/device/webView/types';
import { useWorkspace } from '@/features/account/workspace';
import { log } from '@/features/log/log';

/** One attempt to show a live page. */
interface Visit {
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
  /** The user pressed for the article view, and so is told when there is no article. */
  const asked = useRef(false);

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
        if (problem && !asked.current) setChosen('page');
      });
  }

  function showArticle(): void {
    asked.current = true;
    setChosen('article');
    if (!hasCopy) copyPage();
  }

  useEffect(() => {
    let current = true;
    void network.current().then(({ online }) => current && updateVisit({ status: online ? 'live' : 'offline' }));
    return () => void (current = false);
  }, [visit.number]);

  const connected = useEffectEvent(() => chosen === 'article' && !hasCopy && copyPage());
  useEffect(() => {
    if (visit.status === 'live') connected();
  }, [visit.status]);

  // A followed link is not the bookmark. A lost choice is not worth interrupting the reader for.
  const readIn = hasCopy && (view === 'article' || (visit.status === 'live' && visit.link === null)) ? view : null;
  useEffect(() => {
    if (readIn) articles.rememberView(id, readIn).catch(() => undefined);
  }, [articles, id, readIn]);

  // A copy that is removed while it is on show leaves nothing to wait for.
  const [hadCopy, setHadCopy] = useState(hasCopy);
  if (hadCopy !== hasCopy) {
    setHadCopy(hasCopy);
    if (!hasCopy && chosen === 'article') setCopyProblem('removed');
  }

  // Somebody who is reading the copy is left to read it.
  const cameOnline = useEffectEvent(() => {
    if (visit.status !== 'offline') return;
    if (view === 'page') showPage(visit.link);
    else if (!hasCopy) updateVisit({ status: 'live' });
  });
  useEffect(() => network.subscribe(({ online }) => online && cameOnline()), []);

  return { view, visit, copyProblem, showPage, showArticle, updateVisit, copyPage };
}
