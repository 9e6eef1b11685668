import { fold } from '@/core/text/fold';
import { splitWords } from '@/core/text/words';
import { decodeEscapes } from './searchText';

const MAX_WORD_LENGTH = 24;
/** What follows in a longer address or title is seldom words. */
const MAX_TEXT_LENGTH = 300;

/** The vocabulary's rows for a JSON list of words. */
export const KNOWN_WORDS = 'json_each(?) CROSS JOIN vocabulary ON length = length(value) AND word = value';

const wordsIn = (text: string): string[] =>
  splitWords(fold(text.slice(0, MAX_TEXT_LENGTH))).filter((word) => word.length <= MAX_WORD_LENGTH);

/** What a bookmark is about, each word once. Spelling is corrected to these, and similar bookmarks share them. */
export function keywords(url: string, title: string, tags: readonly string[]): string[] {
  // In an address, a word with a digit is mostly a date or an id.
  const inAddress = wordsIn(decodeEscapes(url.replace(/^https?:\/\/(www\.)?/, ''))).filter((word) => !/\d/.test(word));
  return [...new Set([...(title === url ? [] : wordsIn(title)), ...inAddress, ...tags.flatMap(wordsIn)])];
}

/** One bit for each letter that the word has. One edit sets at most one bit and clears at most one. */
export function letterBits(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) % 31);
  return bits;
}
