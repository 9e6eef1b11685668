const PLAIN_ASCII = /^[\n -~]*$/;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and the hamza on a letter.
// Marks that spell a word, as in Hindi or kana, stay.
const ACCENTS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0655]|\u0670/g;
// Soft hyphens, joiners, direction marks, variation selectors and the Arabic stroke that only stretches a word.
const UNSEEN = /[\u00ad\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|[\ufe00-\ufe0f]/g;

/** Each text, and the characters that people cannot tell from it or that their keyboard lacks. */
const STANDS_FOR: Record<string, string> = {
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  o: 'ø',
  l: 'ł',
  d: 'đ',
  i: 'ı',
  σ: 'ς',
  ' ': '\0',
  "'": '‘’‚‛ʼʻ′׳',
  '"': '“”„‟״',
  '-': '‐‒–—―−',
  // Alef, and the Persian and Egyptian ways to write yeh, kaf and a final heh.
  '\u0627': '\u0671',
  '\u064a': '\u06cc\u0649',
  '\u0643': '\u06a9',
  '\u0647': '\u0629\u06d5',
  ...Object.fromEntries([...'0123456789'].map((digit, n) => [digit, String.fromCharCode(0x660 + n, 0x6f0 + n)])),
};
const PLAIN_FORMS = new Map(
  Object.entries(STANDS_FOR).flatMap(([plain, others]) => [...others].map((other) => [other, plain] as const)),
);
const HAS_PLAIN_FORM = new RegExp(`[${[...PLAIN_FORMS.keys()].join('')}]`, 'g');

/** Text as search compares it: without case or accents, and with one form for characters that look alike. */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return (
    text
      // Typed for an apostrophe. Decomposed, it would be a space and an accent.
      .replace(/´/g, "'")
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENTS, '')
      .replace(UNSEEN, '')
      .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS.get(character) ?? character)
      .normalize('NFC')
  );
}
