import { decodeHTML } from 'entities/decode';
import { collapseSpaces } from '@/core/text/text';
import { spaceOutLetters, UNSPACED_LETTER } from '@/core/text/words';

// Regular expressions rather than a parser, because Hermes runs them natively and a library has 10,000 articles.
// What comes out is only ever indexed, counted or shown as plain text.
const BLOCK_TAG = /<\/?(?:p|div|h[1-6]|li|d[dt]|t[rdh]|br|pre|blockquote|figcaption|section)(?:[\s/][^<>]*)?>/i;
const TAG = /<[^<>]*>/g;

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;

const WORDS_A_MINUTE = 230;
const UNSPACED_LETTERS_A_MINUTE = 500;

export const blocksOf = (html: string): string[] => html.split(BLOCK_TAG);

export const textOfBlock = (html: string): string => decodeHTML(html.replace(TAG, ''));

export const textOf = (html: string): string => textOfBlock(blocksOf(html).join('\n'));

export const wordsOf = (text: string): string[] => spaceOutLetters(text).match(/\S+/g) ?? [];

export function readingMinutes(text: string): number {
  const letters = text.match(UNSPACED_LETTER)?.length ?? 0;
  const words = wordsOf(text).length - letters;
  return Math.max(1, Math.round(words / WORDS_A_MINUTE + letters / UNSPACED_LETTERS_A_MINUTE));
}

/** Taken from the text, since the server's archive drops the page's own `dir`. */
export function directionOf(text: string): 'ltr' | 'rtl' {
  const opening = collapseSpaces(text.slice(0, 4000));
  return (opening.match(RIGHT_TO_LEFT_LETTER)?.length ?? 0) > opening.length / 3 ? 'rtl' : 'ltr';
}
