import type { Span } from './text';

/** A passage, with what tells it from others that read the same. */
export interface Quote {
  text: string;
  before: string;
  after: string;
  /** How far into the article it begins, from 0 to 1. */
  at: number;
}

const CONTEXT = 48;
/** The letters at each end by which a passage is found once its middle has been edited. */
const END = 20;
/** A text that occurs more often than this is not told apart any further. */
const MAX_PLACES = 5000;

const VISIBLE = /[^\s\u00ad\u200b]+/g;
const LETTERS = /[\p{L}\p{N}]+/gu;

/** Lower case of the same length, so that places in it are places in the text. */
const lower = (text: string): string => text.replace(/İ/g, 'i').toLowerCase().replace(/ς/g, 'σ');

const only = (kept: RegExp, text: string): string => (lower(text).match(kept) ?? []).join('');

/** A text with only the `kept` characters, and where each of them stood. */
interface View {
  kept: RegExp;
  text: string;
  sources: Uint32Array;
}

function viewOf(whole: string, kept: RegExp): View {
  const sources = new Uint32Array(whole.length);
  let length = 0;
  lower(whole).replace(kept, (run, index: number) => {
    for (let offset = 0; offset < run.length; offset++) sources[length++] = index + offset;
    return '';
  });
  return { kept, text: only(kept, whole), sources };
}

function placesOf(text: string, wanted: string): number[] {
  const places: number[] = [];
  let at = wanted === '' ? -1 : text.indexOf(wanted);
  for (; at >= 0 && places.length < MAX_PLACES; at = text.indexOf(wanted, at + 1)) places.push(at);
  return places;
}

function exactly({ text }: View, wanted: string): Span[] {
  return placesOf(text, wanted).map((start) => ({ start, end: start + wanted.length }));
}

function byItsEnds({ text }: View, wanted: string): Span[] {
  if (wanted.length < 3 * END) return [];
  return placesOf(text, wanted.slice(0, END)).flatMap((start): Span[] => {
    const nearby = text.slice(start, start + wanted.length * 1.5);
    const tail = nearby.indexOf(wanted.slice(-END), wanted.length / 2);
    return tail < 0 ? [] : [{ start, end: start + tail + END }];
  });
}

/** The one with most of the quote's surroundings, and of those the nearest to where it was. */
function likeliest({ text, kept }: View, spans: Span[], quote: Quote): Span | undefined {
  const [before, after] = [only(kept, quote.before), only(kept, quote.after)];
  function score({ start, end }: Span): number {
    let [back, on] = [0, 0];
    while (back < before.length && text[start - 1 - back] === before[before.length - 1 - back]) back++;
    while (on < after.length && text[end + on] === after[on]) on++;
    return back + on - Math.abs(start / text.length - quote.at);
  }
  return spans.map((span) => ({ span, score: score(span) })).sort((a, b) => b.score - a.score)[0]?.span;
}

/** Finds quotes in a text that may since have changed: in its spacing, its punctuation, or the middle of the passage. */
export function quoteFinder(whole: string): (quote: Quote) => Span | null {
  const views = new Map<RegExp, View>();
  return (quote) => {
    for (const [kept, search] of [
      [VISIBLE, exactly],
      [LETTERS, exactly],
      [LETTERS, byItsEnds],
    ] as const) {
      const view = views.get(kept) ?? viewOf(whole, kept);
      views.set(kept, view);
      const span = likeliest(view, search(view, only(kept, quote.text)), quote);
      if (span) return { start: view.sources[span.start]!, end: view.sources[span.end - 1]! + 1 };
    }
    return null;
  };
}

export function surroundings(whole: string, { start, end }: Span): Omit<Quote, 'text'> {
  return {
    before: whole.slice(0, start).trimEnd().slice(-CONTEXT),
    after: whole.slice(end).trimStart().slice(0, CONTEXT),
    at: start / whole.length,
  };
}
