import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parseHTML } from 'linkedom';
import { describe, expect, it } from 'vitest';
import { html } from '@/core/testing/loopback';
import { page, prose, type shelf } from './shelf';

const INPUTS = new URL('../../../../../shared/inputs/', import.meta.url);
const read = (path) => readFileSync(new URL(path, INPUTS), 'utf8');
const bodyOf = (html) => parseHTML(`<html><body>${html}</body></html>`).document.body;

/** Read with a DOM, not with the code under test. Chinese and Japanese count by the character. */
function wordCounts(html) {
  const counts = new Map();
  const text = bodyOf(html.replace(/</g, ' <')).textContent;
  for (const [word] of text.matchAll(/[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}]|[\p{sc=Latin}\p{N}]+/gu)) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}
const total = (counts) => [...counts.values()].reduce((sum, count) => sum + count, 0);
const beyond = (these, those) => total(new Map([...these].map(([w, n]) => [w, Math.max(0, n - (those.get(w) ?? 0))])));

const around = (part) => page('Rye', prose('rye', 3) + part + prose('oat', 3));
const PNG = {
  status: 200,
  headers: { 'content-type': 'application/octet-stream' },
  body: Buffer.from('\x89PNG\r\n', 'latin1'),
};
const PLACEHOLDER = "data:image/svg+xml,%3Csvg%20xmlns='http://www.w3.org/2000/svg'%3E%3C/svg%3E";
const HALF = '<mfrac><mn>1</mn><mn>2</mn></mfrac><msup><mi>x</mi><mn>2</mn></msup>';
const WITH_SOURCE = `<math><semantics><mrow>${HALF}</mrow><annotation encoding="application/x-tex">\\frac12x^2</annotation></semantics></math>`;

/** What a copy must hold, whichever DOM the sandbox has. */
export function testFaithfulCopies(openShelf: typeof shelf) {
  /** Downloads the first of these pages. */
  async function copy(routes) {
    const kit = await openShelf();
    const pages = typeof routes === 'string' ? { '/news/rye': routes } : routes;
    for (const [path, page] of Object.entries(pages))
      kit.routes[path] = typeof page === 'string' ? html(200, page) : page;
    const id = await kit.saved(Object.keys(pages)[0]);
    const problem = await kit.articles.capture(id);
    const details = (await kit.articles.details([id]))[id];
    const heard = kit.site.heard.map(({ path }) => path);
    return { ...(await kit.articles.open(id)), problem, details, heard, site: kit.site.url, images: kit.imagesNamed };
  }

  describe('public pages', () => {
    if (!existsSync(INPUTS)) return void it.skip('need ../shared/inputs, which is absent');
    const names = readdirSync(new URL('articles', INPUTS)).filter((name) => !name.includes('.'));

    it.each([...names.map((name) => `articles/${name}`), 'awkward/public/mathjax', 'awkward/public/rtl-1'])(
      '%s gives its title, nearly all of its words and few others',
      async (folder) => {
        const article = await copy(read(`${folder}/source.html`));
        const [expected, shown] = [read(`${folder}/expected.html`), article.html].map(wordCounts);
        const { title, dir } = JSON.parse(read(`${folder}/expected-metadata.json`));
        expect(article).toMatchObject({ title: title.replace(/\s+/g, ' '), direction: dir ?? 'ltr', doubtful: false });
        expect(beyond(expected, shown) / total(expected)).toBeLessThanOrEqual(0.05);
        expect(beyond(shown, expected) / total(expected)).toBeLessThanOrEqual(0.1);
        if (folder.endsWith('mathjax')) expect(article.html.match(/<math\b/g)).toHaveLength(13);
      },
    );
  });

  it.each([
    ['no html, head or body tag', `<!doctype html><title>Rye bread</title><h1>Rye</h1>${prose('rye')}`],
    ['no body tag', `<html><head><title>Rye bread</title></head>${prose('rye')}</html>`],
    ['upper-case tags', `<HTML><HEAD><TITLE>Rye bread</TITLE></HEAD><BODY>${prose('rye')}</BODY></HTML>`],
    ['paragraphs left open', page('Rye bread', prose('rye').replaceAll('</p>', ''))],
  ])('reads a page with %s', async (_, html) => {
    expect(await copy(html)).toMatchObject({ title: 'Rye bread', html: expect.stringContaining('rye5x24') });
  });

  it("resolves addresses against the page's base, leaves out hidden text, and reports its picture and icon", async () => {
    const head =
      '<head><base href="/other/"><meta property="og:image" content="top.jpg"><link rel="icon" href="/i.png">';
    const part = '<p><a href="b.html">next</a><img src="c.png"></p><p style="display: none">Hidden words</p>';
    const { html, heard, site, details, images } = await copy(around(part).replace('<head>', head));
    expect(html).toContain(`href="${site}/other/b.html"`);
    expect(html).not.toContain('Hidden');
    expect(heard).toEqual(['/news/rye', '/other/c.png']);
    expect(details).toMatchObject({ minutes: 1 });
    expect(images).toEqual([{ picture: `${site}/other/top.jpg`, icon: `${site}/i.png` }]);
  });

  it.each([
    '<img src="/right">',
    `<img src="${PLACEHOLDER}" data-lazy-src="/right">`,
    '<img src="/blank.gif" width="1" height="1" data-original="/right">',
    `<img src="${PLACEHOLDER}" data-srcset="/small 300w, /right 1200w, /huge 4000w">`,
    '<img src="/tiny.jpg" srcset="/w_1,h_1/small.jpg 1x,/right 2x" class="lazyloaded" data-thumb="/thumb.jpg">',
    '<picture><source type="image/avif" srcset="/a"><source srcset="/small 640w, /right 1400w"><img alt="A"></picture>',
    `<img src="${PLACEHOLDER}"><noscript><img src="/right"></noscript>`,
    '<span class="lazy"></span><noscript><img src="/right"></noscript>',
    '<img src="/right"><img src="/pixel" width="1" height="1">',
  ])('finds the picture of %s, though its server calls it a stream', async (picture) => {
    const { html, pictures, heard, site } = await copy({
      '/rye': around(`<figure>${picture}</figure>`),
      '/right': PNG,
    });
    expect(heard).toEqual(['/rye', '/right']);
    expect(html.match(/src="[^"]*/g)).toEqual([`src="${site}/right`]);
    expect(pictures[`${site}/right`]).toMatch(/^data:image\/png;/);
  });

  it.each([
    `<math>${HALF}</math>`,
    `<span class="katex"><span class="katex-mathml">${WITH_SOURCE}</span><span class="katex-html">21x2</span></span>`,
    `<span class="mwe-math-element"><span style="display: none">${WITH_SOURCE}</span><img src="/f.svg" aria-hidden="true"></span>`,
    `<span class="MathJax"><nobr>12x2</nobr><span><math>${HALF}</math></span></span><script type="math/tex">\\frac12x^2</script>`,
  ])('draws a formula once, in its sentence: %s', async (formula) => {
    const { html } = await copy(around(`<div>It is ${formula} in all.</div>`));
    const sentence = bodyOf(html).querySelector('mfrac').closest('p');
    expect(sentence.textContent.replace(/\s+/g, ' ')).toBe('It is 1 2 x 2 in all.');
  });

  it.each([
    '<pre><span>a = 1<br><br><span class="hljs-comment"># never &lt; 20</span><br>b()</span></pre>',
    '<pre><code><div class="line">a = 1</div><div></div><div><span class="lineno">3</span><i class="comment"># never &lt; 20</i></div>b()</code></pre>',
  ])('keeps the comments and lines of %s', async (code) => {
    const { html } = await copy(around(code));
    expect(bodyOf(html).querySelector('pre').textContent).toBe('a = 1\n\n# never < 20\nb()');
  });

  it.each([
    ['/rye', '/rye?page=2', '/rye?page=3'],
    ['/rye/', '/rye/2/', '/rye/3/'],
    ['/rye.html', '/rye-2.html', '/rye-3.html'],
    ['/a?id=7&page=1', '/a?id=7&page=2', '/a?id=7&page=3'],
  ])('joins the pages of %s, and ends in a link to one that cannot be had', async (first, second, third) => {
    const linking = (topic, next) =>
      page('Rye', `${prose(topic)}<nav class="pagination"><a rel="next" href="${next}">Next</a></nav>`);
    const { html, site } = await copy({ [first]: linking('one', second), [second]: linking('two', third) });
    expect(html).toMatch(/one5x24.*two5x24/s);
    expect(bodyOf(html).lastElementChild.querySelector('a').getAttribute('href')).toBe(site + third);
  });

  it('takes neither the next post nor the same text again for a later page', async () => {
    const post = around('<a rel="next" href="/post-2">Next post</a><a href="/post-1/2">Related</a>');
    expect((await copy({ '/post-1': post })).heard).toEqual(['/post-1']);
    const same = around('<a href="?page=2">More replies</a>');
    expect((await copy({ '/rye': same, '/rye?page=2': same })).html.match(/rye0x0/g)).toHaveLength(1);
  });

  it('follows a refresh, but not away from an article, nor for ever', async () => {
    const to = (path) => `<noscript><meta http-equiv="refresh" content="0;URL='${path}'"></noscript>`;
    expect((await copy({ '/url?q=1': to('/rye'), '/rye': around('') })).title).toBe('Rye');
    expect((await copy({ '/rye': around(to('/no-scripts')) })).heard).toEqual(['/rye']);
    expect((await copy({ '/a': to('/b'), '/b': to('/a') })).problem).toBe('errorPage');
  });

  it.each([
    ['noArticle', ''],
    ['noArticle', '<html><body><div id="app"></div><script>render()</script></body></html>'],
    ['loginWall', page('Welcome', `${prose('signin', 1)}<form><input type="password"></form>`)],
    ['errorPage', page('404 Not Found', prose('sorry', 1))],
    ['tooLarge', page('Deep', '<div>'.repeat(5000) + prose('a'))],
    ['tooLarge', page('Wide', '<br>'.repeat(70_000))],
    ['tooLarge', around(`<p ${Array.from({ length: 20_000 }, (_, at) => `a${at}="1"`).join(' ')}>`)],
  ])('refuses a page as %s', async (problem, html) => {
    expect((await copy(html)).problem).toBe(problem);
  });

  it.each([
    [false, page('On the 404', `${prose('a', 8)}<input type="password">`)],
    [false, page('Rye', `${prose('a', 3)}</article><aside><input type="password"></aside>`)],
    [true, page('Rye', `${prose('a', 3)}<form><input type="password"></form>`)],
    [true, page('Are you a robot?', prose('a', 2))],
  ])('stores a page that might be a wall, with its mark %s', async (doubtful, html) => {
    expect(await copy(html)).toMatchObject({ problem: null, doubtful });
  });
}
