import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type { ArticleEvent } from './article/messages';
import { startArticle } from './article/program';
import type { ArticleViewHandle, ArticleViewProps } from './types';

const SCROLLER: CSSProperties = { flex: '1 1 0', minHeight: 0, overflowY: 'auto', overflowAnchor: 'none' };

/** Part of the app's own document, so that the browser's find, zoom and screen readers treat it as text. */
export function ArticleView({ ref, ...props }: ArticleViewProps): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const content = useRef<HTMLDivElement>(null);
  const place = useRef(props.start);
  const program = useRef<ArticleViewHandle['send']>(null);
  const html = useMemo(() => ({ __html: props.html }), [props.html]);
  useImperativeHandle(ref, () => ({ send: (command) => program.current?.(command) }), []);

  const received = useEffectEvent((event: ArticleEvent) => {
    if (event.type === 'position' && event.moved) place.current = { position: event.position, target: '' };
    props.onEvent(event);
  });
  useLayoutEffect(() => {
    if (!scroller.current || !content.current) return;
    const running = new AbortController();
    const page = { scroller: scroller.current, content: content.current, signal: running.signal };
    program.current = startArticle({ ...page, post: (event) => received(event) }, place.current);
    received({ type: 'ready' });
    return () => running.abort();
  }, [html]);

  return (
    <>
      <style>{props.css}</style>
      <div
        ref={scroller}
        role="region"
        aria-label={props.label}
        tabIndex={0}
        data-testid="article"
        style={{ ...SCROLLER, ...props.variables, background: props.background }}
      >
        <div ref={content} className="tassel-article" dangerouslySetInnerHTML={html} />
      </div>
    </>
  );
}
