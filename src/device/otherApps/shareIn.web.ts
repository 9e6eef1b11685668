import type { Unsubscribe } from '@/core/ports';
import { isOpenElsewhere } from '../app/otherInstance';
import type { SharedText } from '../types';

const TAKEN = 'taken';

function shareInAddress(): SharedText | null {
  if (location.pathname !== '/share') return null;
  const query = new URLSearchParams(location.search);
  return { text: query.get('text') ?? '', subject: query.get('subject') || undefined };
}

const clearAddress = () => history.replaceState(null, '', '/');

/** `/share?text=…&subject=…` plays the share sheet. A second tab passes it to the one that is running. */
export function onShare(listener: (share: SharedText) => void): Unsubscribe {
  const tabs = new BroadcastChannel('shares');
  void isOpenElsewhere().then((isSecondTab) => {
    const share = shareInAddress();
    tabs.onmessage = ({ data }: MessageEvent<SharedText | typeof TAKEN>) => {
      // Until it is taken, the share stays in the address for this tab's own turn.
      if (data === TAKEN) return clearAddress();
      if (isSecondTab) return;
      listener(data);
      tabs.postMessage(TAKEN);
    };
    if (!share) return;
    if (isSecondTab) return tabs.postMessage(share);
    listener(share);
    clearAddress();
  });
  return () => tabs.close();
}

export function returnToSharingApp(_message: string): void {}

export function onClosedByUser(listener: () => void): Unsubscribe {
  addEventListener('pagehide', listener);
  return () => removeEventListener('pagehide', listener);
}
