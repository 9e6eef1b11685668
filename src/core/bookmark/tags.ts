import { accepted, refused, type Checked } from '@/core/text/checked';
import { hasBrokenCharacter, trimBlanks } from '@/core/text/text';

/** In characters. The server refuses the whole bookmark for a longer tag. */
export const MAX_TAG_LENGTH = 255;

export type TagProblem = 'empty' | 'comma' | 'zero' | 'tooLong' | 'brokenCharacter';

/** Equal for names that are one tag. Greek has two small sigmas for one capital. */
export const tagKey = (name: string): string => name.trim().toLowerCase().normalize('NFC').replace(/ς/g, 'σ');

export const hasTag = (tags: readonly string[], name: string): boolean => tags.map(tagKey).includes(tagKey(name));

export function parseTag(typed: string): Checked<TagProblem> {
  const name = trimBlanks(typed);
  if (name === '') return refused('empty');
  if (name.includes(',')) return refused('comma');
  // PHP takes "0" for empty, so the server drops it without a word.
  if (name === '0') return refused('zero');
  if (hasBrokenCharacter(name)) return refused('brokenCharacter');
  if (name.length > MAX_TAG_LENGTH * 2 || [...name].length > MAX_TAG_LENGTH) return refused('tooLong');
  return accepted(name);
}

/** The names in a comma-separated text, not yet checked. */
export const splitTags = (typed: string): string[] => typed.split(',').map(trimBlanks).filter(Boolean);

/** Keeps the first spelling of each tag. */
export function uniqueTags(names: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const name of names) {
    const key = tagKey(name);
    if (!byKey.has(key)) byKey.set(key, name);
  }
  return [...byKey.values()];
}

/** Adds the names that are new. Case variants that another client stored stay as they are. */
export function addTags(tags: readonly string[], names: readonly string[]): string[] {
  const known = uniqueTags(tags);
  return [...tags, ...uniqueTags([...known, ...names]).slice(known.length)];
}
