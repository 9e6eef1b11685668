import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { isWebLink } from '@/core/links/webAddress';
import type { WebPageProps } from './types';

/** Without `allow-same-origin` a page has an origin of its own, even one that the preview itself serves. */
const SANDBOX = 'allow-scripts allow-forms';
const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0, background: 'white' };
const NOTE = {
  margin: 0,
  padding: 8,
  font: '12px sans-serif',
  color: 'black',
  background: 'white',
  borderBottom: '1px dashed',
};

/** A browser hides a frame's address and history, so steps are counted by its loads, and taken on the tab's history. */
export function WebPage({ ref, url, label, ...on }: WebPageProps): ReactNode {
  const steps = useRef({ at: -1, last: -1, moving: 0 }).current;

  function move(by: number): void {
    if (steps.moving) return;
    steps.moving = by;
    history.go(by);
  }
  useImperativeHandle(ref, () => ({ goBack: () => move(-1), goForward: () => move(1) }));

  const opened = useEffectEvent(() => on.onReadable());
  useEffect(() => void opened(), []);

  function loaded(): void {
    steps.at += steps.moving || 1;
    if (!steps.moving) steps.last = steps.at;
    steps.moving = 0;
    on.onProgress(1);
    on.onHistory({ elsewhere: null, canGoBack: steps.at > 0, canGoForward: steps.at < steps.last });
  }

  return (
    <>
      {isWebLink(url) && !url.startsWith(`${location.origin}/`) && (
        <p style={NOTE}>Preview: this page is in a frame, which many sites refuse. A phone shows it in a web view.</p>
      )}
      <iframe
        title={label}
        data-testid="web-page"
        src={isWebLink(url) ? url : 'about:blank'}
        sandbox={SANDBOX}
        referrerPolicy="no-referrer"
        onLoad={loaded}
        style={FILL}
      />
    </>
  );
}
