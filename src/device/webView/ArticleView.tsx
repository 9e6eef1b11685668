import { useEffect, useRef, useState, type ReactNode } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { isWebLink } from '@/core/links/webAddress';
import { articlePage } from './articlePage';
import { LOCKED_DOWN } from './lockedDown';
import { articleScript, variablesScript } from './scripts';
import type { ArticleViewProps } from './types';

export function ArticleView(props: ArticleViewProps): ReactNode {
  const view = useRef<WebView<object>>(null);
  const place = useRef({ position: props.initialPosition, target: props.initialTarget });
  // A new source reloads the view, so new colours and sizes go in by script.
  const [shown, setShown] = useState(() => ({ of: props.html, source: { html: articlePage(props) }, crashes: 0 }));
  if (shown.of !== props.html) setShown({ ...shown, of: props.html, source: { html: articlePage(props) } });
  const restart = (): void => setShown({ ...shown, crashes: shown.crashes + 1 });

  const applyVariables = variablesScript(props.variables);
  useEffect(() => view.current?.injectJavaScript(applyVariables), [applyVariables]);

  function received({ nativeEvent }: WebViewMessageEvent): void {
    const message = JSON.parse(nativeEvent.data) as { position: number } | { link: string };
    if ('position' in message) {
      place.current = { position: message.position, target: '' };
      props.onPosition(message.position);
    } else if (isWebLink(message.link)) props.onLink(message.link);
  }

  return (
    <WebView<object>
      {...LOCKED_DOWN}
      key={shown.crashes}
      ref={view}
      source={shown.source}
      aria-label={props.label}
      testID="article"
      style={{ backgroundColor: props.background }}
      // The system's font scale is already in the variables; Android would apply it again.
      textZoom={100}
      decelerationRate={0.998}
      dataDetectorTypes={['none']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onLoad={() =>
        view.current?.injectJavaScript(applyVariables + articleScript(place.current.position, place.current.target))
      }
      onMessage={received}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
    />
  );
}
