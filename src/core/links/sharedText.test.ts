import { expect, test } from 'vitest';
import { byteLength } from '@/core/text/text';
import { MAX_SHARED_TEXT, readShare } from './sharedText';

const linksOf = (text, subject) => {
  const share = readShare({ text, subject });
  return share.ok ? [share.first, ...share.others].map(({ url, title }) => ({ url, title })) : share.problem;
};

test.each([
  ['https://example.org/wiki/Mercury_(planet)', 'https://example.org/wiki/Mercury_(planet)', ''],
  ['See https://example.org/wiki/Mercury_(planet).', 'https://example.org/wiki/Mercury_(planet)', 'See'],
  ['Worth a look (https://example.org/a).', 'https://example.org/a', 'Worth a look'],
  ['[Rye bread](https://example.org/rye)', 'https://example.org/rye', 'Rye bread'],
  ['<https://example.org/a?x=1&y=2>', 'https://example.org/a?x=1&y=2', ''],
  ['"https://example.org/a"', 'https://example.org/a', ''],
  ['*https://example.org/a*', 'https://example.org/a', ''],
  ['Read:https://example.org/a', 'https://example.org/a', 'Read'],
  ['看这个https://example.org/mian。很好', 'https://example.org/mian', '看这个 很好'],
  ['https://example.org/mian，很好', 'https://example.org/mian', '很好'],
  ['看https://example.org很好', 'https://example.org/', '看 很好'],
  ['HTTPS://Example.org/Path', 'https://example.org/Path', ''],
  ['http://192.0.2.5:8080/a', 'http://192.0.2.5:8080/a', ''],
  ['Photos http://nas:5000/photos', 'http://nas:5000/photos', 'Photos'],
  ['http://nas:5000/photos', 'http://nas:5000/photos', ''],
  ['Home http://[2001:db8::5]:8080/a', 'http://[2001:db8::5]:8080/a', 'Home'],
  ['Blog https://my_blog.example.org/a.', 'https://my_blog.example.org/a', 'Blog'],
  ['https://shop.example.technology/a', 'https://shop.example.technology/a', ''],
  ['https://example.org/#!/inbox', 'https://example.org/#!/inbox', ''],
  [' https://example.org/a# \r\n', 'https://example.org/a', ''],
  ['ftp://example.org/a or https://example.org/b', 'https://example.org/b', 'ftp://example.org/a or'],
  ['Winter pruning guide https://example.org/pruning', 'https://example.org/pruning', 'Winter pruning guide'],
  ['Winter pruning – https://example.org/pruning', 'https://example.org/pruning', 'Winter pruning'],
  ['“Cut in January”\r\n https://example.org/pruning', 'https://example.org/pruning', 'Cut in January'],
  ['https://example.org/item,101.html', 'https://example.org/item,101.html', ''],
  ['Item https://example.org/item,102.html;v=2!x', 'https://example.org/item,102.html;v=2!x', 'Item'],
  ['Company\nhttps://example.org/wiki/Acme_Inc.', 'https://example.org/wiki/Acme_Inc.', 'Company'],
  ['https://example.org/wiki/Help!', 'https://example.org/wiki/Help!', ''],
  ['Käse https://bücher.example/käse!', 'https://xn--bcher-kva.example/k%C3%A4se', 'Käse'],
  ['Old https://example.org/2020/https://example.com/b', 'https://example.org/2020/https://example.com/b', 'Old'],
  ['Voir « https://example.org/a » ici', 'https://example.org/a', 'Voir ici'],
  ['Voir «\u00a0https://example.org/a\u00a0» ici', 'https://example.org/a', 'Voir ici'],
  ['Lies „https://example.org/a“ mal', 'https://example.org/a', 'Lies mal'],
  ['Look ( https://example.org/a )', 'https://example.org/a', 'Look'],
  ['«Rye» https://example.org/a', 'https://example.org/a', '«Rye»'],
  ['1984 https://example.org/a', 'https://example.org/a', '1984'],
])('%j gives %s titled %j', (text, url, title) => {
  expect(linksOf(text)).toEqual([{ url, title }]);
});

test.each(['buy flour', '', 'example.org', 'https://', 'ftp://example.org/a', 'javascript:alert(1)'])(
  '%j holds no link',
  (text) => expect(linksOf(text)).toBe('noLink'),
);

test('the subject is the title, unless it is only the link again', () => {
  const url = 'https://example.org/kettle';
  expect(linksOf(`Look ${url}`, ' Descaling\na kettle ')).toEqual([{ url, title: 'Descaling a kettle' }]);
  expect(linksOf(`Look ${url}`, url)).toEqual([{ url, title: 'Look' }]);
});

test.each([
  [{ text: 'Check this out https://example.org/a' }, true],
  [{ text: 'Check this out https://example.org/a', subject: 'Rye' }, false],
  [{ text: '[Rye](https://example.org/a)' }, false],
])('the title of %j is a guess: %s', (shared, guessed) => {
  expect(readShare(shared).first.guessed).toBe(guessed);
});

test('a link that is only in the subject is found', () => {
  expect(linksOf('', 'Kettle https://example.org/k')).toEqual([{ url: 'https://example.org/k', title: 'Kettle' }]);
});

test.each([
  ['https://example.org/a\nhttps://example.org/b\nhttps://example.org/c', ['', '', '']],
  ['1. https://example.org/a,\r\n2. https://example.org/b,\r\n3. https://example.org/c', ['', '', '']],
  ['To read\nRye\nhttps://example.org/a\n\nSpelt: https://example.org/b\nhttps://example.org/c', ['Rye', 'Spelt', '']],
  ['- [Rye](https://example.org/a)\n- [Spelt](https://example.org/b) https://example.org/c', ['Rye', 'Spelt', '']],
  ['https://example.org/a https://example.org/b https://example.org/a/ https://example.org/c', ['', '', '']],
])('%j gives each link once, with its own title', (text, titles) => {
  expect(linksOf(text)).toEqual(titles.map((title, at) => ({ url: `https://example.org/${'abc'[at]}`, title })));
});

test('a long title is shortened, and one cut inside an emoji is mended', () => {
  expect(byteLength(linksOf(`${'🍞'.repeat(400)} https://example.org/`)[0].title)).toBe(1023);
  expect(linksOf('https://example.org/', 'Loaf\ud83c')[0].title).toBe('Loaf');
});

test('a link that is too long is handed on, never cut to fit', () => {
  const url = 'https://example.org/'.padEnd(5000, 'a');
  expect(linksOf(url)).toEqual([{ url, title: '' }]);
  expect(linksOf(`See ${url} now`)).toEqual([{ url, title: 'See now' }]);
});

test('text past the limit is refused', () => {
  const text = 'https://example.org/ '.padEnd(MAX_SHARED_TEXT, 'a');
  expect(linksOf(text)).toHaveLength(1);
  expect(linksOf(`${text}a`)).toBe('tooLong');
});
