import { expect, it, onTestFinished } from 'vitest';
import { createNextcloud } from '../../../stand-in';
import { asReader, quote } from '@/core/sync/reading/testing/reader';
import { openPhone } from '@/core/testing/phone';
import { virtualClock } from '@/core/testing/virtualClock';
import { readImportFile, runImport } from '@/core/transfer';
import { highlightsAsMarkdown } from './markdown';

const [RYE, SPELT] = ['https://example.org/rye', 'https://example.org/spelt'];

async function reader(urls = [RYE, SPELT]) {
  const [nextcloud, clock] = [createNextcloud(), virtualClock()];
  for (const url of urls) nextcloud.web.add({ url, title: url.slice(20) });
  const phone = asReader(await openPhone(nextcloud, { clock }), { clock });
  onTestFinished(phone.close);
  await phone.sync.syncNow();
  const outline = async (query = {}, limit?) =>
    (await phone.highlights.list(query, limit)).map(({ title, highlights }) => [
      title,
      ...highlights.map((h) => h.text),
    ]);
  return { ...phone, clock, outline };
}

it('lists the article last highlighted first, its passages in reading order, and finds words in any order', async () => {
  const { highlights, at, outline, clock } = await reader();
  const [rye, spelt] = [(await at(RYE)).id, (await at(SPELT)).id];
  for (const [id, text, place, note] of [
    [rye, 'Late', 0.9, ''],
    [spelt, 'Crème\nbrûlée', 0.5, '100% worth it'],
    [rye, 'Early', 0.1, ''],
    [rye, 'Early', 0.1, 'Twice'],
  ]) {
    clock.jump(1000);
    await highlights.add(id, quote(text, place), note);
  }
  expect(await outline()).toEqual([
    ['rye', 'Early', 'Late'],
    ['spelt', 'Crème\nbrûlée'],
  ]);
  expect(await outline({}, 1)).toEqual([['rye', 'Early']]);
  for (const search of ['WORTH creme', '"creme brulee"', '%']) {
    expect(await outline({ search })).toEqual([['spelt', 'Crème\nbrûlée']]);
  }
  expect(await highlights.count({ bookmarkId: rye, search: 'twice' })).toBe(1);
});

it('restores a deleted highlight with its note', async () => {
  const { highlights, mark, lines } = await reader();
  const removed = await highlights.remove(await mark(RYE, 'One', 'Note'));
  expect(await lines()).toEqual([]);
  await highlights.setNote(removed, removed.note);
  expect(await lines()).toEqual(['One: Note']);
});

it('follows a URL edit at once, and outlives the trash and a deletion for ever', async () => {
  const { highlights, mark, at, change, edit, sync, add } = await reader();
  const [{ id }, moved] = [await at(RYE), 'https://example.net/moved'];
  await mark(RYE, 'One');
  await change(id, { url: moved });
  expect(await highlights.list({})).toMatchObject([{ bookmarkId: id, url: moved }]);
  await sync.syncNow();
  expect(await highlights.count({ bookmarkId: await add(RYE) })).toBe(0);

  await edit.remove({ ids: [id] });
  expect(await highlights.list({})).toMatchObject([{ bookmarkId: null, isInTrash: true, title: 'rye' }]);
  await edit.restore([id]);
  expect(await highlights.count({ bookmarkId: id })).toBe(1);

  await edit.remove({ ids: [id] });
  await edit.purge([id]);
  await sync.syncNow();
  expect(await highlights.list({})).toMatchObject([{ bookmarkId: null, isInTrash: false, url: moved }]);
  expect(await highlights.count({ bookmarkId: await add(moved) })).toBe(1);
});

it('goes to the bookmark that a merge keeps, and is back with the other after Undo', async () => {
  const copy = `${RYE}?utm_source=feed`;
  const { highlights, mark, at, edit, sync } = await reader([RYE, copy]);
  const [kept, gone] = [(await at(RYE)).id, (await at(copy)).id];
  await mark(copy, 'One');
  const merge = await edit.mergeDuplicates(kept, [gone], { title: 'Rye', description: '' });
  await sync.syncNow();
  expect(await highlights.list({})).toMatchObject([{ bookmarkId: kept }]);
  await merge.undo();
  expect(await highlights.count({ bookmarkId: gone })).toBe(1);
});

it('comes along with an import, once however often that is run, and not beside the same passage made here', async () => {
  const phone = await reader();
  await phone.mark(RYE, 'Made here');
  const annotations = (...quotes) => quotes.map((text) => ({ quote: text, text: `On ${text}` }));
  const entries = [
    { url: RYE, title: 'Rye', annotations: annotations('Made  here', 'First') },
    { url: 'https://example.org/new', title: 'New', annotations: annotations('Z', 'A', 'Z') },
  ];
  const file = await readImportFile(Buffer.from(JSON.stringify(entries)), async () => {});
  const run = () =>
    runImport(phone, file, { readLaterTag: 'later', signal: new AbortController().signal, onProgress() {} });
  expect([(await run()).highlights, (await run()).highlights]).toEqual([3, 0]);
  expect(await phone.lines()).toEqual(['A: On A', 'First: On First', 'Made here', 'Z: On Z']);
  expect(await phone.outline()).toContainEqual(['New', 'Z', 'A']);
});

it('shortens an imported highlight that would not fit a file, and says so', async () => {
  const entries = [{ url: RYE, title: 'Rye', annotations: [{ quote: 'a'.repeat(2_000_000) }] }];
  const { links, remarks } = await readImportFile(Buffer.from(JSON.stringify(entries)), async () => {});
  expect(links[0].highlights[0].text).toHaveLength(19_998);
  expect(remarks).toEqual([{ kind: 'highlightShortened', subject: 'Rye' }]);
});

it('exports as Markdown in which the user’s text stays text', () => {
  const highlights = [
    { text: '# Not *bold*\n\n1. <img src=x> &amp;\n    code', note: '- [a](javascript:b) ==x==\n===' },
    { text: 'Plain, at 50% (or so).', note: '' },
  ];
  const articles = [
    { title: 'A [b]\nc', url: 'https://example.org/a b>?x&copy;', highlights },
    { title: 'Script', url: 'javascript:alert(1)', highlights: [] },
  ];
  expect(highlightsAsMarkdown(articles).split('\n')).toEqual([
    '## [A \\[b\\] c](<https://example.org/a%20b%3E?x\\&copy;>)',
    '',
    '> \\# Not \\*bold\\*',
    '>',
    '> 1\\. \\<img src=x\\> \\&amp;  ',
    '> \u00a0\u00a0\u00a0\u00a0code',
    '',
    '\\- \\[a\\](javascript:b) \\==x\\==  ',
    '\\=\\==',
    '',
    '> Plain, at 50% (or so).',
    '',
    '## Script',
    '',
  ]);
});
