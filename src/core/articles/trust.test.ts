import { expect, it, onTestFinished } from 'vitest';
import { memoryLog } from '@/core/log/testing/memoryLog';
import { createNextcloud } from '../../../stand-in';
import { html, serve } from '@/core/testing/loopback';
import { nodeClock, nodeHttp } from '@/core/testing/nodePorts';
import { startNodeSandbox } from '@/core/testing/nodeSandbox';
import { openPhone } from '@/core/testing/phone';
import { createArticles } from './articles';
import { eventually, page, prose, statesOf } from './testing/shelf';
import { createTrust } from './trust';

function startArticles(phone) {
  const { db, library, server, network } = phone;
  const ports = { http: nodeHttp(), clock: nodeClock, network, startSandbox: startNodeSandbox };
  const articles = createArticles({ ...ports, db, library, server, log: memoryLog() });
  onTestFinished(() => articles.stop().then(phone.close));
  articles.start();
  return articles;
}

it('fetches nothing unasked that someone else may have put in a share, whoever owns the folder', async () => {
  const site = await serve(() => html(200, page('Rye', prose('rye'))));
  const nextcloud = createNextcloud();
  const [{ web }, bob] = [nextcloud, nextcloud.addUser('bob')];
  const [open, shown, received] = [web.addFolder('Open'), web.addFolder('Shown'), bob.addFolder('Received')];
  web.share(open, 'bob', { canWrite: true });
  web.share(shown, 'bob', { canWrite: false });
  bob.share(received, 'demo', { canWrite: true });
  const tags = ['read-later'];
  web.add({ url: `${site.url}/in-open`, tags, folders: [web.addFolder('Inside', open)] });
  web.add({ url: `${site.url}/in-shown`, tags, folders: [shown] });
  bob.add({ url: `${site.url}/in-received`, tags, folders: [received] });

  const phone = await openPhone(nextcloud);
  await phone.sync.syncNow();
  for (const title of ['Open', 'Received']) {
    await phone.add(`${site.url}/saved-in-${title}`, { tags, folderIds: [await phone.folderId(title)] });
  }
  const articles = startArticles(phone);

  const fetched = () => site.heard.map(({ path }) => path).sort();
  await eventually(() => expect(articles.readLater.status()).toMatchObject({ missing: 1, failed: 1 }));
  expect(fetched()).toEqual(['/in-shown', '/saved-in-Open', '/saved-in-Received']);
  expect(await articles.readLater.failures(5)).toMatchObject([{ problem: 'sharedFolder' }]);
  await articles.readLater.fetchMissing();
  await eventually(() => expect(articles.readLater.status().missing).toBe(0));
  expect(fetched()).toEqual(['/in-open', '/in-shown', '/saved-in-Open', '/saved-in-Received']);
});

it('follows a kept link in a share to where the user points it, and not to where its owner does', async () => {
  const site = await serve(() => html(200, page('Rye', prose('rye'))));
  const nextcloud = createNextcloud();
  const bob = nextcloud.addUser('bob');
  const folder = bob.addFolder('Received');
  bob.share(folder, 'demo', { canWrite: true });
  const theirs = bob.add({ url: `${site.url}/kept`, folders: [folder] });
  const phone = await openPhone(nextcloud);
  await phone.sync.syncNow();
  const articles = startArticles(phone);
  const { id } = await phone.library.bookmarks.findByUrl(theirs.url);
  const isKept = () => eventually(async () => expect(await statesOf(articles, [id])).toEqual({ [id]: 'kept' }));
  await articles.downloads.keep({ ids: [id] });
  await isKept();
  await phone.change(id, { url: `${site.url}/typed-here` });
  await isKept();
  await phone.sync.syncNow();

  bob.edit(theirs.id, { url: `${site.url}/chosen-by-bob` });
  await phone.sync.syncNow();
  await eventually(async () =>
    expect(await articles.downloads.failures(1)).toMatchObject([{ problem: 'sharedFolder' }]),
  );
  expect(site.heard.map(({ path }) => path)).toEqual(['/kept', '/typed-here']);
  await articles.downloads.retryFailed();
  await isKept();
});

it('asks anew who can write to a folder after the clock was set back', async () => {
  const nextcloud = createNextcloud();
  nextcloud.addUser('bob');
  const folder = nextcloud.web.addFolder('Mine');
  const { url } = nextcloud.web.add({ url: 'https://example.org/rye', folders: [folder] });
  const phone = await openPhone(nextcloud);
  onTestFinished(phone.close);
  await phone.sync.syncNow();
  const bookmark = await phone.library.bookmarks.findByUrl(url);
  let now = 1_900_000_000_000;
  const doubtAbout = createTrust({ db: phone.db, server: phone.server, clock: { now: () => now } });
  expect(await doubtAbout(bookmark)).toBeNull();

  nextcloud.web.share(folder, 'bob', { canWrite: true });
  now -= 86_400_000;
  expect(await doubtAbout(bookmark)).toBe('sharedFolder');
});
