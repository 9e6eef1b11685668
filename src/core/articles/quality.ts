import { collapseSpaces } from '../links/text';
import { textOf, wordsOf } from './text';

/** Fewer words than this may be a cookie notice or a teaser, which a much longer text may replace. */
const STUB_WORDS = 80;
const SHARE_TO_CARRY_OVER = 0.7;

const pairsOf = (words: string[]): string[] => words.slice(1).map((word, index) => `${words[index]} ${word}`);

export const hasText = (html: string): boolean => collapseSpaces(textOf(html)) !== '';

/**
 * Error pages, login walls and paywalls come in every language and often with status 200.
 * What they have in common is that the article is missing, so a new copy must hold most of the old one.
 */
export function mayReplace(oldHtml: string, newHtml: string): boolean {
  const oldWords = wordsOf(textOf(oldHtml));
  const newWords = wordsOf(textOf(newHtml));
  if (oldWords.length < STUB_WORDS && newWords.length > 3 * STUB_WORDS) return true;
  const newPairs = new Set(pairsOf(newWords));
  const oldPairs = pairsOf(oldWords);
  return oldPairs.filter((pair) => newPairs.has(pair)).length >= SHARE_TO_CARRY_OVER * oldPairs.length;
}
