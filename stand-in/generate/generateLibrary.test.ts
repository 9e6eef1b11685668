import { expect, test } from 'vitest';
import { createNextcloud, generateLibrary } from '..';

test('a seed always gives the same library, and another seed another', () => {
  expect(generateLibrary(50, 7)).toEqual(generateLibrary(50, 7));
  expect(generateLibrary(50, 7)).not.toEqual(generateLibrary(50, 8));
});

test.for([0, 1, 2, 999])('gives exactly %i bookmarks', (size) => {
  expect(createNextcloud({ library: generateLibrary(size, 1) }).web.bookmarks()).toHaveLength(size);
});

test('the largest library is like a real one, and holds nothing that the server would alter', () => {
  const library = generateLibrary(100_000, 3);
  const { bookmarks, folders } = library;
  const tags = createNextcloud({ library }).web.tags();
  const depth = (index) => (index === null ? 0 : 1 + depth(folders[index].parent));

  expect([tags.length, folders.length, new Set(bookmarks.map(({ url }) => url)).size]).toEqual([5000, 2000, 100_000]);
  expect(tags[0].count).toBeGreaterThan(500 * tags[2500].count);
  expect(Math.max(...folders.map((_, index) => depth(index)))).toBe(8);
  expect(bookmarks.filter(({ url }) => new URL(url).href !== url)).toEqual([]);
  expect(bookmarks.filter(({ description }) => Buffer.byteLength(description) > 1024)).toEqual([]);
  for (const script of [/\p{sc=Han}/u, /\p{sc=Hiragana}/u, /\p{sc=Cyrillic}/u, /\p{sc=Arabic}/u, /ü/]) {
    expect(bookmarks.some(({ title }) => script.test(title))).toBe(true);
  }
});

test('archived pages have about the size asked for, and are the same each time', () => {
  const { web } = createNextcloud({ library: generateLibrary(20, 1, { articleBytes: 8500 }) });
  for (const { htmlContent } of web.bookmarks()) expect(Buffer.byteLength(htmlContent) / 9000).toBeCloseTo(1, 0.8);
  expect(web.bookmarks()).toEqual(web.bookmarks());
});
