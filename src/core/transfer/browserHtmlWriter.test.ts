import { expect, test } from 'vitest';
import { writeBrowserHtml, type HtmlEntry } from './browserHtmlWriter';

const link = { url: 'https://example.org/?a=1&b="2"', title: '<b>', description: '', tags: [] };

test('nests folders, and keeps text from becoming markup', () => {
  const noted = { ...link, description: 'a\r\n</DL>', tags: ['x"', 'y'], addedAt: 0, modifiedAt: 2 };
  const lines = writeBrowserHtml([{ title: 'A & B', children: [noted] }, link]).split('\n');
  expect(lines[1]).toContain('charset=UTF-8');
  expect(lines.slice(4)).toEqual([
    '<DL><p>',
    '<DT><H3>A &amp; B</H3>',
    '<DL><p>',
    '<DT><A HREF="https://example.org/?a=1&amp;b=&quot;2&quot;" ADD_DATE="0" LAST_MODIFIED="2" TAGS="x&quot;,y">&lt;b&gt;</A>',
    '<DD>a&#13;',
    '&lt;/DL&gt;</DD>',
    '</DL><p>',
    '<DT><A HREF="https://example.org/?a=1&amp;b=&quot;2&quot;">&lt;b&gt;</A>',
    '</DL><p>',
    '',
  ]);
});

test('no depth of folders overflows the stack', () => {
  let entry: HtmlEntry = link;
  for (let depth = 0; depth < 50_000; depth++) entry = { title: 'F', children: [entry] };
  expect(writeBrowserHtml([entry]).split('</DL>')).toHaveLength(50_002);
});
