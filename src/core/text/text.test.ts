import { describe, expect, test } from 'vitest';
import { parseTag, splitTags, uniqueTags } from '@/core/bookmark/tags';
import { excessCharacters, parseFolderName, parseText, shortenToBytes } from './text';

describe('typed text', () => {
  test.each([
    ['a', 1024],
    ['é', 512],
    ['漢', 341],
    ['🍞', 256],
  ])('holds %s %i times and no more', (character, times) => {
    const value = character.repeat(times);
    expect(parseText(` ${value}\n`)).toEqual({ ok: true, value });
    expect(parseText(value + character)).toEqual({ ok: false, problem: 'tooLong' });
    expect(excessCharacters(value + character.repeat(3))).toBe(3);
  });

  test.each(['nul\0byte', 'cut \ud83d', '\ude00 cut'])('%j is refused, since the server would lose it', (text) => {
    expect(parseText(text)).toEqual({ ok: false, problem: 'brokenCharacter' });
  });

  test('a folder needs a name', () => {
    expect(parseFolderName(' \u200b')).toEqual({ ok: false, problem: 'empty' });
    expect(parseFolderName(' Later / 0 ')).toEqual({ ok: true, value: 'Later / 0' });
  });
});

test.each([
  ['Fresh loaf 🍞', 15, 'Fresh loaf 🍞'],
  ['Fresh loaf 🍞', 14, 'Fresh loaf…'],
  ['a🍞🍞🍞', 11, 'a🍞…'],
  ['a\0b\ud83d', 10, 'ab'],
  ['abc', 2, ''],
])('%j shortened to %i bytes is %j', (text, bytes, short) => expect(shortenToBytes(text, bytes)).toBe(short));

describe('tags', () => {
  test.each(['slow food', 'ci/cd', 'c++', '50%', '007', '👩‍🍳', '🍞'.repeat(255)])('%s is a tag', (value) => {
    expect(parseTag(` ${value} `)).toEqual({ ok: true, value });
  });

  test.each([
    [' ', 'empty'],
    ['a,b', 'comma'],
    [' 0', 'zero'],
    ['t'.repeat(256), 'tooLong'],
    ['a\0', 'brokenCharacter'],
  ])('%j is refused as %s', (typed, problem) => expect(parseTag(typed)).toEqual({ ok: false, problem }));

  test('commas part names', () => expect(splitTags(' a,,slow food , ')).toEqual(['a', 'slow food']));

  test('case and Unicode form make no new tag, but accents do', () => {
    const names = ['recipes', 'Recipes', 'café', 'cafe\u0301', 'cafe', 'οδοσ', 'ΟΔΟΣ'];
    expect(uniqueTags(names)).toEqual(['recipes', 'café', 'cafe', 'οδοσ']);
  });
});
