import { fold } from '@/core/text/fold';
import { parseSearch } from './searchQuery';

export interface MatchRange {
  start: number;
  end: number;
}

export const matchRanges = (text: string, search: string): MatchRange[] => wordRanges(text, parseSearch(search).words);

/** Where these folded words stand in the text, in order and without overlaps. */
export function wordRanges(text: string, words: readonly string[]): MatchRange[] {
  if (words.length === 0) return [];
  const { folded, sources } = foldWithSources(text);
  const found: MatchRange[] = [];
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      const last = at + word.length - 1;
      found.push({ start: sources?.[at]?.start ?? at, end: sources?.[last]?.end ?? last + 1 });
    }
  }
  return joinOverlaps(found);
}

/** Folding can change a text's length, so each folded unit remembers the letter that it came from. */
function foldWithSources(text: string): { folded: string; sources?: MatchRange[] } {
  if (!/[^\n -~]/.test(text)) return { folded: fold(text).replace(/\n/g, ' ') };
  let folded = '';
  const sources: MatchRange[] = [];
  for (const { 0: letter, index: start } of text.matchAll(/[^][\p{M}\uff9e\uff9f]*/gu)) {
    folded += fold(letter).replace(/\s/g, ' ');
    while (sources.length < folded.length) sources.push({ start, end: start + letter.length });
  }
  return { folded, sources };
}

function joinOverlaps(ranges: MatchRange[]): MatchRange[] {
  const joined: MatchRange[] = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const previous = joined.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else joined.push(range);
  }
  return joined;
}
