import editDistance from 'damerau-levenshtein';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { KNOWN_WORDS, letterBits } from '../vocabulary';

const MAX_CORRECTIONS = 12;

/** A search finds "recipes" by "recipe" anyway, so only the endings that take something away are here. */
const OTHER_ENDINGS: [RegExp, string][] = [
  [/([^s])s$/, '$1'],
  [/([sxzo]|[cs]h)es$/, '$1'],
  [/ies$/, 'y'],
  [/([^aeiou])y$/, '$1ies'],
  [/ves$/, 'f'],
  [/ves$/, 'fe'],
  [/fe?$/, 'ves'],
];

/** The word's singular or plural, where the library has it. */
export function otherForms(db: Reader, word: string): Promise<string[]> {
  const forms = OTHER_ENDINGS.filter(([ending]) => ending.test(word)).map(([ending, other]) =>
    word.replace(ending, other),
  );
  return readList(db, 'word', KNOWN_WORDS, [JSON.stringify(forms)]);
}

/** The library's words that are exactly this many edits away, most used first. Two edits must spare the first letter. */
export async function corrections(db: Reader, word: string, edits: 1 | 2): Promise<string[]> {
  const lengths = Array.from({ length: 2 * edits + 1 }, (_, index) => word.length - edits + index);
  // `x & (x - 1)` clears the lowest bit.
  const withoutOne = (bits: string): string => `(${bits} & (${bits} - 1))`;
  const fewBits = (bits: string): string => `${edits === 1 ? withoutOne(bits) : withoutOne(withoutOne(bits))} = 0`;
  const likely = await readList<string>(
    db,
    'word ORDER BY count DESC',
    `vocabulary WHERE length IN (${lengths}) AND word >= ?2 AND word < ?2 || char(0x10ffff)
       AND ${fewBits('(letters & ~?1)')} AND ${fewBits('(?1 & ~letters)')}`,
    [letterBits(word), edits === 1 ? '' : word.charAt(0)],
  );
  return likely.filter((other) => editDistance(word, other).steps === edits).slice(0, MAX_CORRECTIONS);
}
