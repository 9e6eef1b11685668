import fc from 'fast-check';
import { expect, it } from 'vitest';
import { matchRanges } from '@/core/library/highlight';
import { prose, shelf } from './testing/shelf';

async function holding(bodies, fields = {}) {
  const all = await shelf();
  for (const [title, html] of Object.entries(bodies)) await all.archived(html, { title, ...fields[title] });
  await all.indexed();
  const find = async (search, filter?) =>
    (await all.articles.search({ search, filter }, 10)).hits.map((hit) => hit.bookmark.title);
  return { ...all, find };
}

it.each([
  ['SOURDOUGH', '<p>A sourdough loaf</p>'],
  ['sourd', '<p>A sourdough loaf</p>'],
  ['loaf rye', '<p>Rye</p><p>loaf</p>'],
  ['"rye loaf"', '<p>A <b>rye</b>\n loaf</p>'],
  ['creme brulee', '<p>Cr&egrave;me br&#251;l&eacute;e</p>'],
  ['strasse', '<p>Die Straße</p>'],
  ['sourdough', '<p><span class="drop">S</span>ourdough</p>'],
  ['two', '<table><tr><td>one</td><td>two</td></tr></table>'],
  ['хлеб', '<p>Свежий ХЛЕБ</p>'],
  ['猫', '<p>吾輩は猫である。</p>'],
  ['面包', '<p>我喜欢吃全麦面包和奶酪。</p>'],
  ['レシピ', '<p>パンのレシピです</p>'],
  ['linux', '<p>这是Linux系统</p>'],
  ['서울', '<p>나는 서울에서 산다</p>'],
  ['रोटी', '<p>ताज़ी रोटी खाओ</p>'],
  ["don't", '<p>Don’t overwater</p>'],
  ['let’s', "<p>Let's mulch</p>"],
  ['احمد', '<p>أحمد في الحديقة</p>'],
  ['میخواهم', '<p>می‌خواهم</p>'],
  ['c++', '<p>Written in C++ long ago</p>'],
])('finds %s, with an excerpt that shows it', async (search, html) => {
  const { articles } = await holding({ hit: prose('before') + html + prose('after'), miss: '<p>Plan C: 包面</p>' });
  const { hits } = await articles.search({ search }, 10);
  expect(hits.map((hit) => hit.bookmark.title)).toEqual(['hit']);
  expect(matchRanges(hits[0].excerpt, search)).not.toEqual([]);
});

it('cuts the excerpt between words, close before the match', async () => {
  const { articles } = await holding({ A: `<p>${'flour '.repeat(500)}levain ${'water '.repeat(500)}</p>` });
  expect((await articles.search({ search: 'levain' }, 1)).hits[0].excerpt).toMatch(/^…(flour ){4,6}levain( water)+…$/);
});

it('finds neither markup nor what the ordinary search already lists', async () => {
  const { find } = await holding({ 'On levain': '<p>levain</p>', Bread: '<p class="intro">levain</p>' });
  expect(await find('levain')).toEqual(['Bread']);
  expect(await find('intro')).toEqual([]);
});

it('spans title, tags and article text, and shows the word that only the article has', async () => {
  const bodies = { Bread: '<p>Use a banneton</p>', Basket: '<p>A banneton</p>', Rye: '<p>Dark</p>' };
  const { articles, find } = await holding(bodies, { Bread: { tags: ['sourdoughs'] }, Rye: { tags: ['sourdoughs'] } });
  expect((await articles.search({ search: 'bread sourdoughs banneton' }, 5)).hits).toMatchObject([
    { bookmark: { title: 'Bread' }, match: 'banneton', excerpt: 'Use a banneton' },
  ]);
  expect(await find('#sourdoughs banneton')).toEqual(['Bread']);
});

it('ranks an article about the word above one that mentions it', async () => {
  const { find } = await holding({
    Passing: `${prose('rye')}<p>levain</p>`,
    About: '<p>Levain is levain</p>',
    Other: prose('rye'),
  });
  expect(await find('levain')).toEqual(['About', 'Passing']);
});

it('obeys the filter, operators and excluded words', async () => {
  const bodies = { A: '<p>levain rye</p>', B: '<p>levain spelt</p>' };
  const { find } = await holding(bodies, { B: { tags: ['baking'] } });
  expect(await find('levain', { tags: ['Baking'] })).toEqual(['B']);
  expect(await find('levain is:untagged')).toEqual(['A']);
  expect(await find('levain -rye')).toEqual(['B']);
  expect(await find('tag:baking')).toEqual([]);
  expect(await find('"rye levain"')).toEqual([]);
});

it('says when there are more', async () => {
  const { articles } = await holding({ A: '<p>rye</p>', B: '<p>rye</p>', C: '<p>rye</p>' });
  expect(await articles.search({ search: 'rye' }, 2)).toMatchObject({ hits: { length: 2 }, more: true });
  expect(await articles.search({ search: 'rye' }, 3)).toMatchObject({ hits: { length: 3 }, more: false });
});

it('forgets the words of a copy that was replaced', async () => {
  const { find, archived, archive, indexed } = await holding({});
  const id = await archived(`${prose('rye')}<p>tpyo</p>`);
  await indexed();
  await archive(id, `${prose('rye')}<p>typo, mended</p>`);
  await indexed();
  expect([await find('tpyo'), await find('mended')]).toEqual([[], ['A']]);
});

it("takes whatever is typed as text, never as the index's own syntax", async () => {
  const { find } = await holding({ A: '<p>rye</p>' });
  const piece = fc.constantFrom(...'" * ( ) - ^ : + AND OR NOT NEAR words spelt 猫 \0 \ud83d \\ \''.split(' '), ' ');
  await fc.assert(
    fc.asyncProperty(fc.array(piece), async (pieces) => void expect(await find(pieces.join(''))).toEqual([])),
    { seed: 7, numRuns: 500 },
  );
});
