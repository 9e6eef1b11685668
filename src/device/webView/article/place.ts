import type { ArticleDocument } from './document';
import type { Start } from './messages';
import { textNodes } from './text';

// A position is a share of the text, not of the height, so that it names the same words on any screen, in any type
// and with or without pictures. It is read off a line that slides from the top of the screen to its foot as the
// article goes by, which makes the start 0 and the end 1.

type Point = { y: number; characters: number };

export interface Place {
  /** Shows an element a third of the way down, and keeps it there until the reader scrolls. */
  show(element: Element): void;
  /** Scrolls as the reader would, to have an element at the top. */
  goTo(element: Element): void;
}

const within = (value: number, most: number): number => Math.max(0, Math.min(most, value));

function interpolate(points: Point[], from: keyof Point, to: keyof Point, value: number): number {
  const at = points.findIndex((point) => point[from] > value);
  const [before, after] = [points[at - 1], points[at]];
  if (!before || !after) return points[at === 0 ? 0 : points.length - 1]?.[to] ?? 0;
  return before[to] + ((value - before[from]) / (after[from] - before[from])) * (after[to] - before[to]);
}

/** Holds the reader's place while the layout changes, and reports it. */
export function holdPlace(
  { content, scroller, signal }: ArticleDocument,
  start: Start,
  report: (position: number, moved: boolean) => void,
): Place {
  let { position } = start;
  let target: Element | null = document.getElementById(start.target);
  let points: Point[] = [];
  let [height, range, characters, top] = [0, -1, 0, 0];

  const currentRange = (): number => scroller.scrollHeight - scroller.clientHeight;
  const yOf = (thing: Element | Range): number =>
    thing.getBoundingClientRect().top - content.getBoundingClientRect().top;
  const positionAt = (scrolled: number): number =>
    range > 0 && characters > 0
      ? interpolate(points, 'y', 'characters', (scrolled >= range - 1 ? 1 : scrolled / range) * height) / characters
      : 0;

  function measure(): void {
    [height, range, characters] = [scroller.scrollHeight, currentRange(), 0];
    let last: Point = { y: 0, characters };
    points = [last];
    const run = document.createRange();
    for (const node of textNodes(content)) {
      const { length } = node.data.trim();
      if (length === 0) continue;
      run.selectNode(node);
      const y = yOf(run);
      if (y > last.y && y < height && characters > 0) points.push((last = { y, characters }));
      characters += length;
    }
    points.push({ y: height, characters });
  }

  function restore(): void {
    if (range <= 0) return;
    scroller.scrollTop = target
      ? within(yOf(target) - scroller.clientHeight / 3, range)
      : (interpolate(points, 'characters', 'y', position * characters) / height) * range;
    top = scroller.scrollTop;
    if (target) position = positionAt(top);
    report(position, false);
  }

  function laidOut(): void {
    if (target && !target.isConnected) target = null;
    measure();
    restore();
  }

  function scrolled(): void {
    if (range <= 0 || range !== currentRange() || Math.abs(scroller.scrollTop - top) < 1) return;
    target = null;
    top = scroller.scrollTop;
    position = positionAt(top);
    report(position, true);
  }

  const layout = new ResizeObserver(laidOut);
  [content, scroller].forEach((element) => layout.observe(element));
  signal.addEventListener('abort', () => layout.disconnect());
  // A whole document scrolls and resizes with its window, not with its element.
  const frame = scroller === document.documentElement ? window : scroller;
  frame.addEventListener('scroll', scrolled, { signal });
  frame.addEventListener('resize', laidOut, { signal });

  return {
    show(element) {
      target = element;
      element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      restore();
    },
    goTo: (element) => void (scroller.scrollTop = yOf(element) - 12),
  };
}
