import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fold } from '@/core/text/fold';
import { matchRanges } from '../highlight';
import { parseSearch, renameTagInSearch } from '../searchQuery';
import { testLibrary } from '../testing/testLibrary';

const at = (year, month, day) => new Date(year, month - 1, day).getTime() / 1000;

describe('text as people type it', () => {
  test.each([
    ['SOURDOUGH', { description: 'sourdough' }],
    ['OURDOU', { description: 'sourdough' }],
    ['КНИГ', { title: 'Моя книга' }],
    ['cafe', { title: 'Café list' }],
    ['café', { title: 'Cafe\u0301 list' }],
    ['strasse', { title: 'Hauptstraße' }],
    ['ΟΔΟΣ', { title: 'οδοσήμανση' }],
    ['料理', { title: '日本の料理' }],
    ['理', { tags: ['料理'] }],
    ['🍞', { title: 'Fresh 🍞' }, { title: 'Fresh 🍕' }],
    ['が', { title: 'がっこう' }, { title: 'かっこう' }],
    ['käse', { url: 'https://example.org/k%C3%A4se' }],
    ['k%c3%a4', { url: 'https://example.org/k%C3%A4se' }],
    ['100%', { url: 'https://example.org/100%' }],
    ['c++', { tags: ['c++'] }, { tags: ['css'] }],
    ['50%', { title: '50% rye' }, { title: '500 loaves' }],
    ['a_b', { title: 'a_b' }, { title: 'a-b' }],
    ['12" pan', { title: 'A 12" pan' }],
    ['bread rye', { title: 'Rye', tags: ['bread'] }],
    ['"rye bread"', { description: 'dark rye\n bread' }, { title: 'Rye', description: 'bread' }],
    ['“rye bread”', { title: 'Rye bread' }, { title: 'Bread, rye' }],
    ['bread -rye', { title: 'Wheat bread' }, { title: 'Rye bread' }],
    ['push --force', { title: 'git push --force' }, { title: 'git push' }],
    ['AND OR NOT*', { title: 'and or not*' }],
    ['is:that', { title: 'what is:that' }],
    ['Tag:"Slow Food"', { tags: ['slow food'] }, { title: 'slow food' }],
    ['site:python.org', { url: 'https://docs.python.org/3' }, { url: 'https://notpython.org/python.org' }],
    ['site:https://www.lwn.net/', { url: 'https://lwn.net/a' }],
    ['site:shop.com', { url: 'https://www.shop.com/a' }, { url: 'https://www.shop.com.au/b' }],
    ['site:shop.com', { url: 'https://eu.shop.com/a' }, { url: 'https://myshop.com/b' }],
    ['site:github', { url: 'https://gist.github.com/a' }, { url: 'https://githubs.com/b' }],
    ['bücher', { url: 'https://www.xn--bcher-kva.example/angebot' }],
    ['site:bücher.example', { url: 'https://www.bücher.example/angebot' }],
    ['site:xn--bcher-kva.example', { url: 'https://www.bücher.example/angebot' }],
    ["don't", { title: 'Don’t overwater' }],
    ['let’s', { title: "Let's mulch" }],
    ['tag:let’s', { tags: ["Let's"] }],
    ['2019-2020', { title: 'Winter 2019–2020' }],
    ['bookmark', { title: 'book\u00admark' }],
    ['احمد', { title: 'أحمد في الحديقة' }],
    ['میخواهم', { title: 'می‌خواهم' }],
    ['tag:cafe', { tags: ['café'] }, { title: 'café' }],
    ['#linux', { tags: ['Linux'] }, { title: 'linux' }],
    ['#42', { title: 'Issue #42' }],
    ['-#linux', { title: 'linux' }, { tags: ['linux'] }],
    ['q', { title: 'Iraq' }],
    ['aq', { title: 'Iraq' }, { title: 'a q', description: 'q' }],
    ['abc', { title: 'abc' }, { title: 'ab bc', description: 'xab', tags: ['bc'] }],
    ['aht', { title: 'Naht' }, { title: 'ah', url: 'https://example.org/' }],
    ['aaa', { title: 'baaad' }, { title: 'baad' }],
    ['🍞🍕', { title: '🍞🍕' }, { title: '🍞 🍕' }],
    ['before:2020', { added: at(2019, 12, 31) }, { added: at(2020, 1, 1) }],
    ['after:2020-03', { added: at(2020, 3, 1) }, { added: at(2020, 3, 1) - 1 }],
    ['after:2020/3/5 before:2020-03-06', { added: at(2020, 3, 5) }, { added: at(2020, 3, 6) }],
    ['-before:2020', { added: at(2020, 1, 1) }, { added: 5 }],
    ['before:2020-02-31', { title: 'before:2020-02-31' }],
    ['is:broken', { broken: 1 }],
    ['is:untagged', {}, { tags: ['a'] }],
  ])('%s', async (search, finds, misses = { title: 'zzz' }) => {
    const library = await testLibrary();
    const [found] = await library.pulled([finds, misses]);
    expect(await library.bookmarks.ids({ query: { search } })).toEqual([found]);
  });

  test('no sign or control character is taken for another, alone or in a word', async () => {
    const library = await testLibrary();
    const signs = Array.from({ length: 160 }, (_, code) => String.fromCharCode(code)).filter((c) =>
      /[^\sa-z\0]/i.test(c),
    );
    const ids = await library.pulled(signs.map((sign) => ({ url: 'z', title: `x${sign}y` })));
    for (const [n, sign] of signs.entries()) {
      for (const search of [sign, `x${sign}y`])
        expect(await library.bookmarks.ids({ query: { search } })).toEqual([ids[n]]);
    }
  });

  test('an operator without its value yet filters nothing', () => {
    expect(parseSearch('tag: -site: before:20').terms).toEqual([]);
  });

  test('highlights cover the letters as they are written', () => {
    const text = 'Große Cafe\u0301s';
    expect(matchRanges(text, 'oss cafe -gr').map(({ start, end }) => text.slice(start, end))).toEqual([
      'oß',
      'Cafe\u0301',
    ]);
  });

  test('no query fails', async () => {
    const library = await testLibrary();
    await library.pulled([{ title: 'nul\0 "quoted" \ud83d' }]);
    const piece = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom(
        '"',
        '-',
        ' ',
        '*',
        '\0',
        '\ud83d',
        'tag:',
        'site:',
        'folder:',
        'is:',
        'after:',
        '#',
        '^',
        '\u0301',
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 12 }), async (pieces) => {
        expect((await library.titles({ search: pieces.join('') })).length).toBeLessThan(2);
      }),
      { seed: 1, numRuns: 1500 },
    );
    expect(await library.titles({ search: 'quoted '.repeat(100_000) })).toHaveLength(1);
  });
});

test('indexed search returns exactly what a plain scan does, in every order and page size', async () => {
  const library = await testLibrary();
  const top = await library.pulledFolder('Top');
  const folderIds = [0, top, await library.pulledFolder('Sub', top), await library.pulledFolder('Sub')];
  const inside = { [top]: [top, folderIds[2]] };
  // Repeats make some words and tags common and others rare, so that every kind of plan is used.
  const word = fc.constantFrom(...'the the the the the the ab ab abc Éa 料理 理 ß x q7 bread rye 🍞 ing'.split(' '));
  const rare = fc.string({ unit: fc.constantFrom(...'abcxé料理'), minLength: 1, maxLength: 4 });
  const text = fc
    .array(fc.oneof({ arbitrary: word, weight: 4 }, rare), { maxLength: 4 })
    .map((words) => words.join(' '));
  const tag = fc.constantFrom(...'news news news News news work work work c++ ci/cd'.split(' '));
  const days = (n) => at(2020, 1, 1 + n);
  const host = fc.constantFrom('a.org', 'a.org', 'docs.a.org', 'b.net');
  const row = fc.record({
    url: fc.tuple(host, fc.nat(3000)).map(([site, n]) => `https://${site}/${n}`),
    title: text,
    description: text,
    tags: fc.uniqueArray(tag, { maxLength: 2 }),
    folderIds: fc.uniqueArray(fc.constantFrom(...folderIds), { minLength: 1, maxLength: 2 }),
    added: fc.nat(500).map(days),
    modified: fc.nat(500).map(days),
    broken: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 0, 0, 1),
  });
  const ids = await library.pulled(fc.sample(row, { seed: 2, numRuns: 1800 }));
  await library.edit.changeTags({ ids: ids.slice(0, 250) }, { add: ['bread'], remove: ['work'] });
  await library.edit.remove({ ids: ids.slice(200, 330) });
  await library.caughtUp();
  const late = fc.sample(row, { seed: 4, numRuns: 30 });
  ids.push(...(await library.pulled(late.slice(20))));
  for (const [n, { title, tags, folderIds, modified }] of late.slice(0, 20).entries()) {
    await library.behindItsBack(
      `UPDATE server_bookmarks SET title = '${title}', tags = '${JSON.stringify(tags)}', folders = '[${folderIds}]',
       modified = ${n % 2 ? modified : 'modified'} WHERE id = ${ids[400 + n]}`,
      [ids[400 + n]],
    );
  }
  await library.edit.remove({ ids: ids.slice(415, 425) });
  const all = await library.bookmarks.getMany(ids);
  const copies = new Map();
  for (const { url } of all) copies.set(url, (copies.get(url) ?? 0) + 1);
  const fields = new Map(all.map((b) => [b, [b.title, b.url, b.description, ...b.tags].map(fold)]));

  const hasTag = (name) => (b) => b.tags.some((own) => own.toLowerCase() === name.toLowerCase());
  const isIn = (wanted) => (b) => b.folderIds.some((id) => wanted.includes(id));
  const unfiled = (b) => b.folderIds.join() === '0';
  const contains = (part) => (b) => fields.get(b).some((field) => field.includes(fold(part)));
  const term = fc.oneof(
    { weight: 5, arbitrary: fc.oneof(word, rare).map((part) => [part, contains(part)]) },
    fc.tuple(word, word).map((pair) => [`"${pair.join(' ')}"`, contains(pair.join(' '))]),
    tag.map((name) => [`tag:${name}`, hasTag(name)]),
    host.map((site) => [`site:${site}`, (b) => b.site.endsWith(site)]),
    fc.constantFrom(
      ['folder:sub', isIn(folderIds.slice(2))],
      ['is:untagged', (b) => b.tags.length === 0],
      ['is:broken', (b) => b.broken],
      ['is:unfiled', unfiled],
      ['before:2020-06', (b) => b.addedAt < at(2020, 6, 1)],
      ['after:2021', (b) => b.addedAt >= at(2021, 1, 1)],
      ['is:duplicate', (b) => copies.get(b.url) > 1],
    ),
  );
  const signed = fc.oneof(
    { weight: 4, arbitrary: term },
    term.map(([typed, holds]) => [`-${typed}`, (b) => !holds(b)]),
  );
  const filter = fc.oneof(
    fc.constant([{}, () => true]),
    fc.constant([{ folderId: 0, withoutSubfolders: true }, unfiled]),
    fc.constant([{ folderId: top, withoutSubfolders: true }, isIn([top])]),
    fc.constant([{ site: 'a.org', flags: ['untagged'] }, (b) => b.site === 'a.org' && b.tags.length === 0]),
    fc.constant([
      { folderId: top, tags: ['news', 'work'] },
      (b) => isIn(inside[top])(b) && hasTag('news')(b) && hasTag('work')(b),
    ]),
    tag.map((name) => [{ tags: [name] }, hasTag(name)]),
    fc.constantFrom(...folderIds.slice(1)).map((id) => [{ folderId: id }, isIn(inside[id] ?? [id])]),
  );
  const newer = (a, b) => b.modifiedAt - a.modifiedAt || b.id - a.id;
  const byText = (a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b));
  const orders = {
    modified: newer,
    added: (a, b) => b.addedAt - a.addedAt || b.id - a.id,
    oldest: (a, b) => a.addedAt - b.addedAt || a.id - b.id,
    best: newer,
    title: (a, b) => byText(fold(a.title || a.site), fold(b.title || b.site)) || a.id - b.id,
    site: (a, b) => byText(a.site, b.site) || b.addedAt - a.addedAt || a.id - b.id,
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(signed, { maxLength: 3 }),
      filter,
      fc.constantFrom(...Object.keys(orders)),
      fc.integer({ min: 100, max: 900 }),
      async (terms, [filter, passes], sort, limit) => {
        const query = { search: terms.map(([typed]) => typed).join(' '), filter, sort };
        const expected = all.filter((b) => passes(b) && terms.every(([, holds]) => holds(b))).sort(orders[sort]);
        const found = [];
        for (let after, more = true; more;) {
          const page = await library.bookmarks.page(query, { after, limit });
          const again = await library.bookmarks.page(query, { after, through: page.end ?? undefined, limit: 5000 });
          expect(again.bookmarks.length).toBe(page.bookmarks.length);
          found.push(...page.bookmarks.map((b) => b.id));
          ({ end: after, more } = page);
        }
        const inOrder = (ids) => (sort === 'best' ? [...ids].sort() : ids).join();
        expect(inOrder(found)).toBe(inOrder(expected.map((b) => b.id)));

        const upwards = [];
        for (let through, more = true; more;) {
          const page = await library.bookmarks.page(query, { through, limit, backwards: true });
          upwards.unshift(...page.bookmarks.map((b) => b.id));
          ({ before: through, more } = page);
        }
        expect(upwards.join()).toBe(found.join());

        const months = await library.bookmarks.months(query);
        const monthOf = (b) => new Date(1000 * (sort === 'modified' ? b.modifiedAt : b.addedAt));
        const names = expected.map(monthOf).map((date) => `${date.getFullYear()}-${date.getMonth() + 1}`);
        const dated = ['modified', 'added', 'oldest'].includes(sort);
        expect(months.flatMap(({ year, month, count }) => Array(count).fill(`${year}-${month}`)).join()).toBe(
          dated ? names.join() : '',
        );
        if (months[1]) {
          const { bookmarks } = await library.bookmarks.page(query, { ...months[1], limit: 5000 });
          expect(bookmarks.map((b) => b.id)).toEqual(found.slice(months[0].count, months[0].count + months[1].count));
        }
        expect(await library.bookmarks.count(query)).toBe(expected.length);
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test('tags are one whatever their case, and are suggested by use, at most 8', async () => {
  const library = await testLibrary();
  const others = Array.from({ length: 9 }, (_, n) => `rest${n}`);
  await library.pulled([
    { tags: ['Recipes', 'reading', ...others] },
    { tags: ['recipes', 'reading'] },
    { tags: ['recipes', 'bread'] },
  ]);
  const suggested = await library.tags.suggest('RE');
  expect(suggested.slice(0, 2)).toEqual([
    { name: 'recipes', count: 3 },
    { name: 'reading', count: 2 },
  ]);
  expect(suggested).toHaveLength(8);
  expect((await library.tags.suggest('re', ['RECIPES']))[0].name).toBe('reading');
  expect((await library.tags.list({ containing: 'EAD', limit: 9 })).map((tag) => tag.name)).toEqual([
    'reading',
    'bread',
  ]);
  expect(await library.tags.find('READING')).toEqual({ name: 'reading', count: 2 });
});

test.each([
  ['rye tag:Rye -#rye tag:"rye" #ryebread folder:rye', 'spelt', 'rye tag:spelt -#spelt tag:spelt #ryebread folder:rye'],
  ['#rye -tag:rye', 'dark $& rye', 'tag:"dark $& rye" -tag:"dark $& rye"'],
])('the search %s follows its tag to the name %s', (search, to, renamed) => {
  expect(renameTagInSearch(search, 'rye', to)).toBe(renamed);
});
