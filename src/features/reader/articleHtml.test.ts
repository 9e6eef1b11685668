import { articleHtml } from './articleHtml';

const page = (html, title = 'Rye & spelt', language = '') =>
  articleHtml(
    { html, language, direction: 'rtl', pictures: { 'https://b.example/?a&b': 'data:image/gif,' } },
    { site: 'bakery.example', title, details: '1 minute read' },
  );
const body = (html) => page(html).split('\n')[2];

it('keeps a title and a language as text', () => {
  const html = page('', '<img src=x>', '"><b>');
  expect(html).toContain('<article dir="rtl" lang="&quot;&gt;&lt;b&gt;">');
  expect(html).toContain('<h1>&lt;img src=x&gt;</h1>');
});

it.each([
  ['Introduction', 'Introduction to rye', true],
  ['1', '10 loaves', true],
  ['Rye', 'Rye | The Bakery', false],
  ['Rye', 'Rye – The Bakery', false],
])('an opening heading %j under the title %j stays: %s', (heading, title, stays) => {
  expect(page(`<h2>${heading}</h2>`, title).includes('<h2>')).toBe(stays);
});

it.each([
  ['<div><h2>Rye &amp; spelt</h2><p>a</p></div>', '<div><p>a</p></div>'],
  ['<h2>Flour</h2>', '<h2>Flour</h2>'],
  ['<img alt="A &lt;b&gt; loaf"><img>', '<span class="absent-picture">A &lt;b&gt; loaf</span>'],
  ['<img src="data:image/png;base64,AA==">', '<img alt="" src="data:image/png;base64,AA==">'],
  ['<img data-src="https://b.example/?a&amp;b" alt="B">', '<img alt="B" src="data:image/gif,">'],
  [
    '<img data-src="https://b.example/gone"> data-src="https://b.example/?a&amp;b"',
    ' data-src="https://b.example/?a&amp;b"',
  ],
  ['<pre>a</pre>', '<pre tabindex="0">a</pre>'],
])('shows %s as %s', (html, expected) => expect(body(html)).toBe(expected));
