import { expect, it } from 'vitest';
import { PICTURE, prose, shelf, statesOf } from './testing/shelf';

it('counts the bytes of a text, its share of the index, and its pictures', async () => {
  const { articles, archived, saved, routes } = await shelf();
  await archived('<p>猫</p>');
  expect(await articles.storage()).toEqual({ bytes: 15, copies: 1, kept: 0, limitBytes: 500e6, wifiOnly: true });
  routes['/big.png'] = { ...PICTURE, body: new Uint8Array(300_000) };
  await articles.capture(await saved('/rye', `${prose('rye')}<p><img src="/big.png"></p>`));
  expect((await articles.storage()).bytes).toBeGreaterThan(400_000);
});

it('evicts what was used longest ago, and never what the user kept', async () => {
  const { articles, archived, saved } = await shelf();
  const kept = await saved('/kept', prose('kep'));
  await articles.downloads.keep({ ids: [kept] });
  await articles.downloads.outcomeOf(kept);
  const [read, unread] = [await archived(prose('one')), await archived(prose('two'))];
  await articles.rememberPosition(read, 0.5);

  await articles.configure({ limitBytes: (await articles.storage()).bytes - 1 });
  expect(await statesOf(articles, [kept, read, unread])).toEqual({ [kept]: 'kept', [read]: 'cached' });
  await articles.configure({ limitBytes: 1 });
  expect(await statesOf(articles, [kept, read, unread])).toEqual({ [kept]: 'kept' });
});

it('clears with or without the kept copies, and a pull does not bring them back', async () => {
  const { articles, archived, archive, saved, count, indexed, library } = await shelf();
  const kept = await saved('/kept', prose('kept'));
  await articles.downloads.keep({ ids: [kept] });
  await articles.downloads.outcomeOf(kept);
  const cached = await archived(prose('rye', 2000));
  await indexed();
  const pages = async () => (await library.db.read((db) => db.all('PRAGMA page_count')))[0].page_count;
  const pagesBefore = await pages();

  await articles.clear('cached');
  await archive(cached, prose('rye', 2000));
  expect(await statesOf(articles, [kept, cached])).toEqual({ [kept]: 'kept' });
  expect(await pages()).toBeLessThan(pagesBefore / 2);
  await articles.clear('all');
  expect([await count('articles'), await count('article_bodies'), await count('article_words')]).toEqual([0, 0, 0]);
});
