import type { Unsubscribe } from '../core/ports';
import { isOpenElsewhere } from './otherInstance';
import type { SharedText } from './types';

/** `/share?text=…&subject=…` plays the share sheet. A second tab passes it to the one that is running. */
export function onShare(listener: (share: SharedText) => void): Unsubscribe {
  const tabs = new BroadcastChannel('shares');
  void isOpenElsewhere().then((elsewhere) => {
    if (!elsewhere) tabs.onmessage = ({ data }: MessageEvent<SharedText>) => listener(data);
    if (location.pathname !== '/share') return;
    const query = new URLSearchParams(location.search);
    const share = { text: query.get('text') ?? '', subject: query.get('subject') || undefined };
    if (elsewhere) tabs.postMessage(share);
    else listener(share);
    history.replaceState(null, '', '/');
  });
  return () => tabs.close();
}

export function returnToSharingApp(_message: string): void {}

export function onClosedByUser(listener: () => void): Unsubscribe {
  addEventListener('pagehide', listener);
  return () => removeEventListener('pagehide', listener);
}
