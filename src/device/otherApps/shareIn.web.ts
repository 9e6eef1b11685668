import type { Unsubscribe } from '@/core/ports';
import { isOpenElsewhere } from '../app/otherInstance';
import type { Share, SharedText } from '../types';

const TAKEN = 'taken';

function shareInAddress(): SharedText | null {
  if (location.pathname !== '/share') return null;
  const query = new URLSearchParams(location.search);
  return { text: query.get('text') ?? '', subject: query.get('subject') || undefined };
}

const clearAddress = () => history.replaceState(null, '', '/');

/** `/share?text=…&subject=…` plays the share sheet. A second tab passes it to the one that is running. */
function onSharedText(listener: (share: SharedText) => void): Unsubscribe {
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

/** Dropping a file on the page plays sharing it. */
function onDroppedFile(listener: (share: Share) => void): Unsubscribe {
  function take(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    const [file] = event.type === 'drop' ? event.dataTransfer.files : [];
    if (file) listener({ uri: URL.createObjectURL(file), name: file.name });
  }
  const events = ['dragover', 'drop'] as const;
  events.forEach((name) => addEventListener(name, take));
  return () => events.forEach((name) => removeEventListener(name, take));
}

export function onShare(listener: (share: Share) => void): Unsubscribe {
  const subscriptions = [onSharedText(listener), onDroppedFile(listener)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function returnToSharingApp(_message: string): void {}

export function onClosedByUser(listener: () => void): Unsubscribe {
  addEventListener('pagehide', listener);
  return () => removeEventListener('pagehide', listener);
}
