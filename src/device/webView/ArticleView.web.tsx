import { useLayoutEffect, useMemo, useRef, type CSSProperties, type MouseEvent, type ReactNode } from 'react';
import { isWebLink } from '@/core/links/webAddress';
import type { ArticleViewProps } from './types';

const SCROLLER: CSSProperties = { flex: '1 1 0', minHeight: 0, overflowY: 'auto', overflowAnchor: 'none' };

const rangeOf = (scroller: HTMLElement): number => scroller.scrollHeight - scroller.clientHeight;

/** Part of the app's own document, so that the browser's find, zoom and screen readers treat it as text. */
export function ArticleView(props: ArticleViewProps): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const content = useRef<HTMLDivElement>(null);
  const place = useRef({ position: props.initialPosition, target: props.initialTarget, range: -1 }).current;
  const html = useMemo(() => ({ __html: props.html }), [props.html]);

  useLayoutEffect(() => {
    const [outer, inner] = [scroller.current, content.current];
    if (!outer || !inner) return;
    const layout = new ResizeObserver(() => {
      place.range = rangeOf(outer);
      const target = document.getElementById(place.target);
      if (target && place.range > 0) {
        const top = target.getBoundingClientRect().top - inner.getBoundingClientRect().top;
        place.position = Math.min(1, Math.max(0, (top - outer.clientHeight / 3) / place.range));
      }
      outer.scrollTop = place.position * place.range;
    });
    [outer, inner].forEach((element) => layout.observe(element));
    return () => layout.disconnect();
  }, [place]);

  function scrolled(element: HTMLElement): void {
    if (place.range <= 0 || place.range !== rangeOf(element)) return;
    if (Math.abs(element.scrollTop - place.position * place.range) < 2) return;
    place.target = '';
    place.position = Math.min(1, element.scrollTop / place.range);
    props.onPosition(place.position);
  }

  function clicked(event: MouseEvent): void {
    const href = (event.target as Element).closest('a[href]')?.getAttribute('href');
    if (!href) return;
    event.preventDefault();
    if (isWebLink(href)) props.onLink(href);
    else document.getElementById(href.slice(1))?.scrollIntoView();
  }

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
        onScroll={(event) => scrolled(event.currentTarget)}
        onClick={clicked}
      >
        <div ref={content} className="tassel-article" dangerouslySetInnerHTML={html} />
      </div>
    </>
  );
}
