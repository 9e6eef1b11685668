import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { ArticleEvent } from './article/messages';
import { articlePage } from './articlePage';
import program from './articleScript';
import { LOCKED_DOWN } from './lockedDown';
import { commandScript, startScript, variablesScript } from './scripts';
import type { ArticleViewProps } from './types';

export function ArticleView({ ref, ...props }: ArticleViewProps): ReactNode {
  const view = useRef<WebView<object>>(null);
  const place = useRef(props.start);
  useImperativeHandle(ref, () => ({ send: (command) => view.current?.injectJavaScript(commandScript(command)) }), []);
  // A new source reloads the view, so new colours and sizes go in by script.
  const [shown, setShown] = useState(() => ({ of: props.html, source: { html: articlePage(props) }, crashes: 0 }));
  if (shown.of !== props.html) setShown({ ...shown, of: props.html, source: { html: articlePage(props) } });
  const restart = (): void => setShown({ ...shown, crashes: shown.crashes + 1 });

  const applyVariables = variablesScript(props.variables);
  useEffect(() => view.current?.injectJavaScript(applyVariables), [applyVariables]);

  function received({ nativeEvent }: WebViewMessageEvent): void {
    const event = JSON.parse(nativeEvent.data) as ArticleEvent;
    if (event.type === 'position' && event.moved) place.current = { position: event.position, target: '' };
    props.onEvent(event);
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
      onLoad={() => view.current?.injectJavaScript(applyVariables + startScript(program, place.current))}
      onMessage={received}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
    />
  );
}
