import { expect, it } from 'vitest';
import { html } from '@/core/testing/loopback';
import { eventually, page, PICTURE, prose, shelf, statesOf } from './testing/shelf';

async function withPages(count) {
  const all = await shelf();
  const ids = [];
  for (let at = 0; at < count; at++) ids.push(await all.saved(`/${at}`, prose('rye'), { tags: ['train'] }));
  return { ...all, ids, downloads: all.articles.downloads };
}
const reaches = (downloads, status) => eventually(() => expect(downloads.status()).toMatchObject(status));
const TRAIN = { query: { filter: { tags: ['train'] } } };

it('keeps the web links of a tag, each once, and nothing else', async () => {
  const { articles, downloads, ids, saved, library, site } = await withPages(5);
  await saved('/other', prose('other'));
  await library.pulled([{ url: 'javascript:void(0)', tags: ['train'] }]);

  expect(await downloads.keep(TRAIN)).toHaveLength(5);
  await reaches(downloads, { total: 5, saved: 5, failed: 0, waitingFor: null });
  expect(Object.values(await statesOf(articles, ids))).toEqual(Array(5).fill('kept'));
  expect(await downloads.keep(TRAIN)).toEqual([]);
  expect(site.heard).toHaveLength(5);
});

it('waits for Wi-Fi with several pages, but not with one', async () => {
  const { articles, downloads, ids, network, saved, site } = await withPages(2);
  network.set({ metered: true });
  await downloads.keep(TRAIN);
  await reaches(downloads, { waitingFor: 'wifi' });
  const single = await saved('/single', prose('single'));
  await downloads.keep({ ids: [single] });
  expect(await downloads.outcomeOf(single)).toBe('saved');
  expect(site.heard.map((request) => request.path)).toEqual(['/single']);
  expect(Object.values(await statesOf(articles, ids))).toEqual(['queued', 'queued']);

  network.set({ metered: false });
  await reaches(downloads, { total: 3, saved: 3 });
});

it.each([
  ['this once', (articles) => articles.downloads.allowMetered()],
  ['in Settings', (articles) => articles.configure({ wifiOnly: false })],
])('uses mobile data when allowed %s', async (_, allow) => {
  const { articles, downloads, network } = await withPages(2);
  network.set({ metered: true });
  await downloads.keep(TRAIN);
  await reaches(downloads, { waitingFor: 'wifi' });
  await allow(articles);
  await reaches(downloads, { saved: 2 });
});

it('counts no failure when the network drops, and goes on when it is back', async () => {
  const { downloads, ids, network, routes } = await withPages(1);
  routes['/0'] = () => (network.set({ online: false }), null);
  await downloads.keep({ ids });
  expect(await downloads.outcomeOf(ids[0])).toBe('network');
  routes['/0'] = html(200, page('Rye', prose('rye')));
  network.set({ online: true });
  await reaches(downloads, { saved: 1, failed: 0 });
});

it('resumes after a restart, without fetching finished pages again', async () => {
  const { articles, downloads, routes, site, started } = await withPages(4);
  const last = routes['/3'];
  routes['/3'] = () => new Promise(() => {});
  await downloads.keep(TRAIN);
  await eventually(() => expect(site.heard).toHaveLength(4));
  await articles.stop();

  routes['/3'] = last;
  await reaches(started().downloads, { total: 4, saved: 4 });
  expect(site.heard).toHaveLength(5);
});

it('lists what failed and why, and tries again when asked', async () => {
  const { downloads, ids, routes } = await withPages(3);
  const good = routes['/1'];
  routes['/0'] = { status: 200, headers: { 'content-type': 'application/pdf' }, body: '%PDF' };
  routes['/1'] = html(503);
  await downloads.keep(TRAIN);
  await reaches(downloads, { saved: 1, failed: 2 });
  expect(await downloads.failures(10)).toMatchObject([
    { bookmarkId: ids[0], problem: 'pdf' },
    { bookmarkId: ids[1], problem: 'errorPage' },
  ]);
  routes['/1'] = good;
  await downloads.retryFailed();
  await reaches(downloads, { saved: 2, failed: 1 });
});

it("adds pictures to the server's archive, and keeps the archive of a page that has gone", async () => {
  const { articles, downloads, ids, routes, archive } = await withPages(2);
  for (const id of ids) await archive(id, prose('rye'));
  routes['/0'] = html(200, page('Rye', `${prose('rye')}<p><img src="/loaf.png"></p>`));
  routes['/loaf.png'] = PICTURE;
  routes['/1'] = html(404);
  await downloads.keep(TRAIN);
  await reaches(downloads, { saved: 2 });
  expect(Object.keys((await articles.open(ids[0])).pictures)).toHaveLength(1);
  expect(Object.values(await statesOf(articles, ids))).toEqual(['kept', 'kept']);
});

it('waits for space rather than pass the limit further', async () => {
  const { articles, downloads } = await withPages(5);
  await articles.configure({ limitBytes: 100 });
  await downloads.keep(TRAIN);
  await reaches(downloads, { saved: 3, waitingFor: 'space' });
  await articles.configure({ limitBytes: 1e6 });
  await reaches(downloads, { saved: 5 });
});

it('stops when told to, and skips a bookmark that was deleted meanwhile', async () => {
  const { articles, downloads, ids, network, library, site } = await withPages(2);
  network.set({ online: false });
  await downloads.keep(TRAIN);
  await downloads.cancel();
  expect(await statesOf(articles, ids)).toEqual({});

  await downloads.keep(TRAIN);
  await library.edit.remove({ ids: [ids[0]] });
  network.set({ online: true });
  await reaches(downloads, { total: 1, saved: 1, failed: 0 });
  expect(site.heard.map((request) => request.path)).toEqual(['/1']);
});

it('keeps a copy that arrived while its download waited, also when the download then fails', async () => {
  const { articles, archive, network, saved } = await shelf();
  const id = await saved('/gone');
  network.set({ online: false });
  await articles.downloads.keep({ ids: [id] });
  await archive(id, prose('rye'));
  network.set({ online: true });
  await reaches(articles.downloads, { saved: 1 });
  await articles.clear('cached');
  expect(await statesOf(articles, [id])).toEqual({ [id]: 'kept' });
});
