/** Thai, Lao, Myanmar, Khmer, kana, Chinese characters and Hangul: a word there cannot be found by its spaces. */
export const UNSPACED_LETTER =
  /[\u0e00-\u0eff\u1000-\u11ff\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff]/g;

/** Makes each letter of a script without spaces a word, so that any run of them can be found as a phrase. */
export const spaceOutLetters = (text: string): string => text.replace(UNSPACED_LETTER, ' $& ');

// All but the blocks of punctuation, symbols and emoji: a class as large as `\p{L}` is slow on a phone.
const WORD = /[^\0-/:-@[-`{-\xbf\u060c\u061b\u061f\u2000-\u2bff\u3000-\u3004\u3008-\u303f\ud800-\udfff]+/g;

/** The runs of letters and digits. */
export const splitWords = (text: string): string[] => spaceOutLetters(text).match(WORD) ?? [];
