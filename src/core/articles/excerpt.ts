import { fold } from '@/core/text/fold';
import { collapseSpaces } from '@/core/text/text';
import { spaceOutLetters } from '@/core/text/words';
import { blocksOf, textOfBlock } from './text';

const CHARACTERS_BEFORE = 36;
const CHARACTERS_AFTER = 130;
const LETTER = /[\p{L}\p{N}]/u;

/** The text around the first place where a word of the article starts with `word`, which is folded. */
export function excerptOf(html: string, word: string): string | null {
  for (const block of blocksOf(html)) {
    if (block.length < word.length / 2) continue;
    const text = collapseSpaces(textOfBlock(block));
    const folded = fold(text);
    const at = wordStart(folded, word);
    // Folding changes the length of very few letters, so the same share of the way is near enough.
    if (at >= 0) return around(text, Math.round((at * text.length) / folded.length), word.length);
  }
  return null;
}

function wordStart(folded: string, word: string): number {
  for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
    const seam = folded.slice(Math.max(0, at - 1), at + 1);
    if (at === 0 || spaceOutLetters(seam) !== seam || !seam.split('').every((unit) => LETTER.test(unit))) return at;
  }
  return -1;
}

function around(text: string, at: number, length: number): string {
  // Letters of scripts without spaces are twice as wide, and the match must show in the first line.
  const wide = spaceOutLetters(text.charAt(at)).length > 1;
  const start = Math.max(0, at - (wide ? CHARACTERS_BEFORE / 3 : CHARACTERS_BEFORE));
  const end = at + length + CHARACTERS_AFTER;
  const before = text.slice(start, at);
  const rest = text.slice(at, end);
  return (
    (start > 0 ? `…${before.replace(/^\S{0,20} |^[\udc00-\udfff]/, '')}` : before) +
    (end < text.length ? `${rest.replace(/ \S{0,20}$|[\ud800-\udbff]$/, '')}…` : rest)
  );
}
