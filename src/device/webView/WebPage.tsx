import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { WebView, type WebViewMessageEvent, type WebViewNavigation } from 'react-native-webview';
import { useDebouncedCallback } from 'use-debounce';
import { isWebLink } from '@/core/links/webAddress';
import { devicePorts } from '../ports';
import { LOCKED_DOWN } from './lockedDown';
import { snapshotScript } from './scripts';
import type { WebPageProps } from './types';

/** Time for a page's scripts to fill in its text. */
export const SETTLE_MS = 1000;
/** A page loads again once its cookie notice or sign-in is answered. One that never stops is left alone. */
const MAX_SNAPSHOTS = 3;

const withoutFragment = (url: string): string => url.replace(/#.*/s, '');
/** iOS asks about the frames in a page too, and those start out blank. */
const mayLoad = (url: string): boolean => isWebLink(url) || url === 'about:blank' || url === 'about:srcdoc';

export function WebPage({ ref, url, label, ...on }: WebPageProps): ReactNode {
  const view = useRef<WebView<object>>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const visit = useRef({
    first: url,
    shown: '',
    atFirst: true,
    token: '',
    snapshots: 0,
    failed: new Set<string>(),
  }).current;

  useImperativeHandle(ref, () => ({
    goBack: () => view.current?.goBack(),
    goForward: () => view.current?.goForward(),
  }));

  const askForSnapshot = useDebouncedCallback(() => {
    if (!visit.atFirst || visit.failed.has(visit.shown) || ++visit.snapshots > MAX_SNAPSHOTS) return;
    visit.token = devicePorts.random.hex(16);
    view.current?.injectJavaScript(snapshotScript(visit.token));
  }, SETTLE_MS);

  function navigated(to: WebViewNavigation): void {
    visit.shown = withoutFragment(to.url);
    // A consent page that the link was redirected to leads back to the link itself.
    visit.atFirst = !to.canGoBack || [visit.first, url].map(withoutFragment).includes(visit.shown);
    setCanGoBack(to.canGoBack);
    on.onHistory({
      elsewhere: visit.atFirst || !isWebLink(to.url) ? null : { url: to.url, title: to.title },
      canGoBack: to.canGoBack,
      canGoForward: to.canGoForward,
    });
  }

  /** Android reports a failed load as finished just before it reports the failure, which the wait also covers. */
  function loaded(page: WebViewNavigation): void {
    // iOS reports a tapped link before history has grown, so only a finished load tells where a redirect led.
    if (!page.canGoBack) visit.first = page.url;
    askForSnapshot();
  }

  /** The one thing that a page can say to the app: its own text, once, when asked. */
  function received({ nativeEvent: { data } }: WebViewMessageEvent): void {
    const [token, address = ''] = data.split('\n', 2);
    if (!visit.token || token !== visit.token) return;
    visit.token = '';
    const html = data.slice(token.length + address.length + 2);
    // Android stays on a blank page when the link is a file.
    if (!isWebLink(address)) on.onFailure('file');
    else if (html) on.onReadable({ url: address, html });
  }

  function failed(): void {
    askForSnapshot.cancel();
    on.onFailure('unreachable');
  }

  return (
    <WebView<object>
      {...LOCKED_DOWN}
      ref={view}
      source={{ uri: isWebLink(url) ? url : 'about:blank' }}
      aria-label={label}
      testID="web-page"
      // iOS then keeps nothing on disk. Android clears its cookies and cache each time that a page is opened.
      incognito
      cacheEnabled={false}
      allowsBackForwardNavigationGestures={canGoBack}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      onShouldStartLoadWithRequest={(request) => mayLoad(request.url)}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isWebLink(targetUrl))
          view.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
      }}
      onLoadProgress={({ nativeEvent }) => on.onProgress(nativeEvent.progress)}
      onNavigationStateChange={navigated}
      onLoad={({ nativeEvent }) => loaded(nativeEvent)}
      onMessage={received}
      onHttpError={({ nativeEvent }) => visit.failed.add(withoutFragment(nativeEvent.url))}
      onError={failed}
      onFileDownload={() => on.onFailure('file')}
      onRenderProcessGone={failed}
      onContentProcessDidTerminate={() => view.current?.reload()}
    />
  );
}
