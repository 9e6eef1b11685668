import { collapseSpaces } from '@/core/text/text';
import { textOf, wordsOf } from './text';
import { isWall, relevance, type Subject } from './walls';

/** Fewer words than this may be a notice or a teaser, which a much longer text may replace. */
const STUB_WORDS = 80;
const SHARE_TO_CARRY_OVER = 0.7;

const pairsOf = (words: string[]): string[] => words.slice(1).map((word, index) => `${words[index]} ${word}`);

export const hasText = (html: string): boolean => collapseSpaces(textOf(html)) !== '';

/** Whether the old copy is a wall, and the new one the article that stood behind it. */
export function getsPastWall(oldHtml: string, newHtml: string, subject: Subject): boolean {
  const oldText = textOf(oldHtml);
  if (!isWall(oldText, subject)) return false;
  const newText = textOf(newHtml);
  return (
    wordsOf(newText).length >= STUB_WORDS &&
    !isWall(newText, subject) &&
    relevance(newText, subject) >= relevance(oldText, subject)
  );
}

/**
 * Error pages, login walls and paywalls come in every language and often with status 200.
 * What they have in common is that the article is missing, so a new copy must hold most of the old one.
 */
export function mayReplace(oldHtml: string, newHtml: string, subject: Subject): boolean {
  const newText = textOf(newHtml);
  const [oldWords, newWords] = [wordsOf(textOf(oldHtml)), wordsOf(newText)];
  if (oldWords.length < STUB_WORDS && newWords.length > 3 * STUB_WORDS && !isWall(newText, subject)) return true;
  const newPairs = new Set(pairsOf(newWords));
  const oldPairs = pairsOf(oldWords);
  const carriedOver = oldPairs.filter((pair) => newPairs.has(pair)).length;
  return carriedOver >= SHARE_TO_CARRY_OVER * oldPairs.length || getsPastWall(oldHtml, newHtml, subject);
}
