import { readFileSync, writeFileSync } from 'node:fs';
import { expect, it, vi } from 'vitest';
import { faults } from '../../../stand-in';
import { quote } from '@/core/sync/reading/testing/reader';
import { connected } from './testing/installation';

async function highlighted() {
  const { app, nextcloud } = await connected();
  const { id } = await app.workspace.library.bookmarks.findByUrl('https://example.org/old');
  const mark = (text) => app.workspace.highlights.add(id, quote(text), '');
  const texts = async () => (await app.workspace.highlights.list({})).flatMap((a) => a.highlights.map((h) => h.text));
  return { app, nextcloud, mark, texts };
}

it('an account’s highlights are its own, count as pending, and are sent in the background while it is off show', async () => {
  const { app, nextcloud, mark, texts } = await highlighted();
  nextcloud.addUser('partner');
  const recover = nextcloud.intercept(faults.status(502), { when: ({ method }) => method === 'PUT' });
  await mark('One');
  await expect.poll(() => app.session.overview().accounts[0].pending).toBe(1);
  await app.connect(nextcloud, { user: 'partner', accountId: null });
  expect(await texts()).toEqual([]);

  await app.quit();
  recover();
  await app.session.sendPending();
  expect(['demo', 'partner'].map((user) => nextcloud.files(user).list('.tassel').length)).toEqual([1, 0]);
  expect(app.session.overview().accounts[0].pending).toBe(0);
});

it.each([
  ['highlights_by_link', { lostReading: false }, ['Sent', 'Unsent']],
  ['highlights', { lostReading: true }, ['Sent']],
])('after damage to %s, a repair keeps what can be read and fetches what was sent', async (table, report, left) => {
  const { app, mark, texts } = await highlighted();
  await mark('Sent');
  await app.workspace.sync.syncNow();
  app.ports.network.set({ online: false });
  await mark('Unsent');
  await app.quit();
  const db = await app.storage.open(app.ports.secrets.values.get('databaseKey'));
  const [{ rootpage }] = await db.all('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table]);
  await app.quit();
  writeFileSync(app.databasePath, readFileSync(app.databasePath).fill(7, rootpage * 4096 - 300, rootpage * 4096 - 200));
  await app.session.start();
  await Promise.allSettled([texts(), (async () => app.workspace.highlights.count({}))()]);
  await vi.waitFor(() => expect(app.session.state()).toEqual({ kind: 'blocked', reason: 'damaged' }), 20_000);

  expect(await app.session.repair()).toMatchObject(report);
  app.ports.network.set({ online: true });
  await app.workspace.sync.syncNow();
  expect((await texts()).sort()).toEqual(left);
});
