import { surroundings, quoteFinder, type Quote } from './anchor';
import { screenTopOf, type ArticleDocument } from './document';
import type { ArticleEvent, ShownHighlight } from './messages';
import { mark, textNodes, unwrap, type Span } from './text';

const BLOCK = 'p, div, li, dt, dd, h1, h2, h3, h4, h5, h6, pre, blockquote, figcaption, tr, section, article, summary';
/** A selection changes with every move of its handles. */
const SETTLE_MS = 120;
/** The part of the screen's foot that the app's buttons may cover, in pixels. */
const FOOT = 130;

/** A stretch of the text as it reads: a line for each block, and the source's own spacing only in code. */
function readable(content: HTMLElement, { start, end }: Span): string {
  const lines: { block: Element | null; text: string }[] = [];
  let offset = 0;
  for (const node of textNodes(content)) {
    const piece = offset < end ? node.data.slice(Math.max(0, start - offset), end - offset) : '';
    offset += node.length;
    if (piece === '') continue;
    const block = node.parentElement?.closest(BLOCK) ?? null;
    const line = lines[lines.length - 1];
    const startsCell = !node.previousSibling && node.parentElement?.matches('td, th');
    if (line?.block !== block || node.previousSibling?.nodeName === 'BR') lines.push({ block, text: piece });
    else line.text += startsCell ? ` ${piece}` : piece;
  }
  return lines
    .map(({ block, text }) => (block?.closest('pre') ? text : text.replace(/\s+/g, ' ').trim()))
    .filter(Boolean)
    .join('\n')
    .trim();
}

function selectedQuote(content: HTMLElement): Quote | null {
  const selection = getSelection();
  const range = selection?.rangeCount ? selection.getRangeAt(0) : null;
  if (!range || range.collapsed || !range.intersectsNode(content)) return null;
  const whole = content.textContent ?? '';
  function offsetOf(node: Node, offset: number, outside: number): number {
    if (!content.contains(node)) return outside;
    const before = document.createRange();
    before.selectNodeContents(content);
    before.setEnd(node, offset);
    return before.toString().length;
  }
  const span = {
    start: offsetOf(range.startContainer, range.startOffset, 0),
    end: offsetOf(range.endContainer, range.endOffset, whole.length),
  };
  const text = readable(content, span);
  return text === '' ? null : { ...surroundings(whole, span), text };
}

function reachesFoot(scroller: HTMLElement): boolean {
  const bottom = screenTopOf(scroller) + scroller.clientHeight;
  return getSelection()!.getRangeAt(0).getBoundingClientRect().bottom > bottom - FOOT;
}

function reportSelection({ content, scroller, signal, post }: ArticleDocument): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let [isPressed, reported] = [false, ''];
  function report(): void {
    const quote = selectedQuote(content);
    // In a browser, a press on the app's own "Highlight" button can end the selection before it has become a click.
    if (isPressed && !quote) return;
    const isLow = !!quote && reachesFoot(scroller);
    const state = quote ? JSON.stringify([quote, isLow]) : '';
    if (state !== reported) post({ type: 'selection', quote, isLow });
    reported = state;
  }
  for (const type of ['selectionchange', 'scroll', 'pointerdown', 'pointerup', 'pointercancel']) {
    const changed = (): void => {
      if (type.startsWith('pointer')) isPressed = type === 'pointerdown';
      clearTimeout(timer);
      timer = setTimeout(report, SETTLE_MS);
    };
    document.addEventListener(type, changed, { signal, capture: true });
  }
  signal.addEventListener('abort', () => clearTimeout(timer));
}

/** Into groups that are each in order and free of overlaps. */
function layered<T extends Span>(spans: T[]): T[][] {
  const layers: T[][] = [];
  // Of two that overlap, the later one's marks go inside the other's, and so take the taps.
  for (const span of spans.sort((a, b) => a.start - b.start || b.end - a.end)) {
    const layer = layers.find((each) => each[each.length - 1]!.end <= span.start);
    if (layer) layer.push(span);
    else layers.push([span]);
  }
  return layers;
}

/**
 * Reports selections and taps on highlights, and returns the way to paint them. A highlight's text is only ever
 * searched for: nothing of it is put into the document.
 */
export function highlighter(page: ArticleDocument): (highlights: ShownHighlight[]) => ArticleEvent {
  const { content, signal, post } = page;
  /** Null for one that this text does not have. */
  const painted = new Map<string, HTMLElement[] | null>();
  let find: ReturnType<typeof quoteFinder> | undefined;

  function tapped({ target }: MouseEvent): void {
    const id = (target as Element).closest('mark.highlight')?.getAttribute('data-id');
    const isTaken = (target as Element).closest('a[href]') || getSelection()?.isCollapsed === false;
    if (id && !isTaken) post({ type: 'highlightTapped', id });
  }
  content.addEventListener('click', tapped, { signal });
  reportSelection(page);

  // Only what changed is touched, so that a sync disturbs no selection.
  return (highlights) => {
    const wanted = new Set(highlights.map(({ id }) => id));
    painted.forEach((marks, id) => {
      if (wanted.has(id)) return;
      marks?.forEach(unwrap);
      painted.delete(id);
    });
    const fresh = highlights.flatMap(({ id, quote }) => {
      if (painted.has(id)) return [];
      painted.set(id, null);
      const span = (find ??= quoteFinder(content.textContent ?? ''))(quote);
      return span ? [{ ...span, id }] : [];
    });
    for (const layer of layered(fresh)) {
      mark(content, layer, 'highlight').forEach((marks, index) => {
        const { id } = layer[index]!;
        marks.forEach((each) => each.setAttribute('data-id', id));
        marks[0]?.setAttribute('id', `highlight-${id}`);
        painted.set(id, marks);
      });
    }
    for (const { id, hasNote } of highlights)
      painted.get(id)?.forEach((each) => each.classList.toggle('noted', hasNote));
    return { type: 'highlighted', missing: highlights.map(({ id }) => id).filter((id) => !painted.get(id)) };
  };
}
