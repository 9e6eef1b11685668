import fc from 'fast-check';
import { parseHTML } from 'linkedom';
import { expect, it } from 'vitest';
import { sanitise } from '@/sandbox/sanitise';

const clean = (html) => sanitise(html, 'https://example.org/dir/page').html;

it.each([
  ['<p>a</p><script>alert(1)</script>', '<p>a</p>'],
  ['<style>p { color: red }</style><p style="color: red" class="x" onclick="x()">a</p>', '<p>a</p>'],
  ['<a href="javascript:alert(1)">a</a>', '<a>a</a>'],
  ['<a href=" jav&#x61;script:alert(1)" target="_top" ping="https://t.example">a</a>', '<a>a</a>'],
  ['<a href="../b?x=1&amp;y=2">a</a>', '<a href="https://example.org/b?x=1&amp;y=2">a</a>'],
  ['<a href="#n1">1</a><p id="n1">a</p>', '<a href="#in-article-n1">1</a><p id="in-article-n1">a</p>'],
  [
    '<img src="https://t.example/pixel.gif" srcset="https://t.example/2.gif 2x" alt="A">',
    '<img data-src="https://t.example/pixel.gif" alt="A">',
  ],
  ['<img src="kept.png?a=1&amp;b=2">', '<img data-src="https://example.org/dir/kept.png?a=1&amp;b=2">'],
  [
    '<math display="block" href="https://t.example"><mi onclick="x()" style="color: red">x</mi></math>',
    '<math display="block"><mi>x</mi></math>',
  ],
  [
    '<math><annotation-xml encoding="text/html"><img src="/x"></annotation-xml><mglyph src="/x"></math>',
    '<math></math>',
  ],
  ['<math><mtext><table><mglyph><style><img src=x onerror=x()></style>', '<math><mtext><table>'],
  ['<img src="data:text/html,x" alt=\'"><b>\'>', '<img alt="&quot;&gt;&lt;b&gt;">'],
  ['<iframe src="https://t.example"></iframe><form action="/x"><input name="q">a</form>', 'a'],
  ['<meta http-equiv="refresh" content="0;https://t.example"><link rel="preload" href="/x"><base href="/">a', 'a'],
  ['<pre><code>if (a &lt; b) {}</code></pre>', '<pre><code>if (a &lt; b) {}</code></pre>'],
  ['<table background="/x"><tr><td colspan=2 dir=rtl>a', '<table><tr><td colspan="2" dir="rtl">a'],
])('%s', (html, expected) => expect([clean(html), clean(expected)]).toEqual([expected, expected]));

it('leaves nothing that could run or fetch, however markup is jumbled', () => {
  const pieces = '<img <a <p <svg <script </script> </svg> <!-- --> > " \' = / src= href= onerror= style= javascript:x';
  const piece = fc.constantFrom(...pieces.split(' '), ' ', 'https://t.example/x', '&#34;', '\0');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 25, size: 'max' }), (parts) => {
      const { body } = parseHTML(`<html><body>${clean(parts.join(''))}</body></html>`).document;
      for (const element of body.querySelectorAll('*')) {
        expect(['IMG', 'A', 'P']).toContain(element.tagName);
        for (const { name, value } of element.attributes)
          expect(`${name}=${value}`).toMatch(/^(href|data-src)=(https?:|#)/);
      }
    }),
    { seed: 7, numRuns: 3000 },
  );
});
