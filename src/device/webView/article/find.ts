import { fold } from '@/core/text/fold';
import { screenTopOf, type ArticleDocument } from './document';
import type { ArticleEvent } from './messages';
import type { Place } from './place';
import { mark, unmark, type Span } from './text';

const FOUND = 'found';
/** A single letter matches a long article tens of thousands of times. */
const MAX_MATCHES = 500;

/** Text as search compares it, with where in the original each of its characters starts and ends. */
function folded(original: string): { text: string; spans: Span[] } {
  let text = '';
  const spans: Span[] = [];
  original.replace(/\s+|[^]\p{M}*/gu, (letter, start: number) => {
    const plain = letter.trim() === '' ? ' ' : fold(letter);
    text += plain;
    while (spans.length < text.length) spans.push({ start, end: start + letter.length });
    return '';
  });
  return { text, spans };
}

/** Find in page, without regard to case, accents or the tags that a phrase crosses. */
export function finder({ content, scroller }: ArticleDocument, place: Place) {
  let article: ReturnType<typeof folded> | undefined;
  let [sought, current, more] = ['', 0, false];
  let matches: HTMLElement[][] = [];

  function seek(): void {
    unmark(content, FOUND);
    const { text, spans } = (article ??= folded(content.textContent ?? ''));
    const found: Span[] = [];
    let at = sought.trim() ? text.indexOf(sought) : -1;
    for (; at >= 0 && found.length < MAX_MATCHES; at = text.indexOf(sought, at + sought.length)) {
      const [first, last] = [spans[at], spans[at + sought.length - 1]];
      // One letter can fold into two matches, as "ß" does for "s".
      if (first && last && first.start >= (found[found.length - 1]?.end ?? 0)) {
        found.push({ start: first.start, end: last.end });
      }
    }
    more = at >= 0;
    matches = mark(content, found, FOUND).filter((marks) => marks.length > 0);
    const screenTop = screenTopOf(scroller);
    const ahead = matches.findIndex(([first]) => first && first.getBoundingClientRect().top >= screenTop);
    current = Math.max(0, ahead);
  }

  return (text: string, step: number): ArticleEvent => {
    const wanted = folded(text).text;
    if (wanted !== sought) {
      sought = wanted;
      seek();
    } else if (matches.length > 0) current = (current + step + matches.length) % matches.length;
    matches.forEach((marks, at) => marks.forEach((each) => each.classList.toggle('current', at === current)));
    const shown = matches[current]?.[0];
    if (shown) place.show(shown);
    return { type: 'found', count: matches.length, current: shown ? current + 1 : 0, more };
  };
}
