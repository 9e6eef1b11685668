import { accepted, refused, type Checked } from './checked';

/** The server silently cuts a title or description that is longer than this in UTF-8. */
export const MAX_TEXT_BYTES = 1024;

export type TextProblem = 'tooLong' | 'brokenCharacter';
export type FolderNameProblem = TextProblem | 'empty';

const ELLIPSIS = '…';

// PostgreSQL ends text at a NUL, and half a surrogate pair makes the server ignore the whole request.
const PAIR_OR_BROKEN = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

// Zero-width spaces and direction marks come along when text is copied, and cannot be seen to be removed.
const BLANK = /[\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/;

const utf8 = new TextEncoder();

export const byteLength = (text: string): number => utf8.encode(text).length;

export const withoutBrokenCharacters = (text: string): string => text.replace(PAIR_OR_BROKEN, '$1');

export const hasBrokenCharacter = (text: string): boolean => withoutBrokenCharacters(text) !== text;

/** Drops matching characters from the end. A pattern anchored there would take quadratic time. */
export function trimEnd(text: string, character: RegExp): string {
  let end = text.length;
  while (end > 0 && character.test(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

export function trimEnds(text: string, character: RegExp): string {
  let start = 0;
  while (start < text.length && character.test(text.charAt(start))) start++;
  return trimEnd(text.slice(start), character);
}

export const trimBlanks = (text: string): string => trimEnds(text, BLANK);

export const collapseSpaces = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const oneLine = (text: string): string => trimBlanks(collapseSpaces(text));

/** For text that nobody typed: makes it storable, and ends it with an ellipsis where it had to be cut. */
export function shortenToBytes(text: string, bytes: number): string {
  const whole = withoutBrokenCharacters(text);
  // No UTF-16 unit takes more than three bytes, or less than one.
  if (whole.length * 3 <= bytes || (whole.length <= bytes && byteLength(whole) <= bytes)) return whole;

  let room = bytes - byteLength(ELLIPSIS);
  let end = 0;
  for (const character of whole) {
    room -= byteLength(character);
    if (room < 0) break;
    end += character.length;
  }
  return end === 0 ? '' : whole.slice(0, end).trimEnd() + ELLIPSIS;
}

/** A typed title or description. It is refused, never shortened. */
export function parseText(typed: string): Checked<TextProblem> {
  const text = typed.trim();
  if (hasBrokenCharacter(text)) return refused('brokenCharacter');
  return byteLength(text) > MAX_TEXT_BYTES ? refused('tooLong') : accepted(text);
}

/** How many characters must go from the end of typed text for it to fit. */
export function excessCharacters(typed: string): number {
  let room = MAX_TEXT_BYTES;
  let excess = 0;
  for (const character of typed.trim()) {
    if (room >= 0) room -= byteLength(character);
    if (room < 0) excess++;
  }
  return excess;
}

export function parseFolderName(typed: string): Checked<FolderNameProblem> {
  const name = trimBlanks(typed);
  return name === '' ? refused('empty') : parseText(name);
}
