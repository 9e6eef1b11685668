import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { faults } from '../../../stand-in';
import { html, serve } from '@/core/testing/loopback';
import { connected, livePasswords, standIn } from './testing/installation';
import { releasedInstallation } from './testing/released';

const [HOME, WORK] = [1, 2];
const OLD = 'https://example.org/old';
const REPORT = 'https://work.example/report';
const urlsOf = ({ web }) =>
  web
    .bookmarks()
    .map(({ url }) => url)
    .sort();
const eventually = (check) => vi.waitFor(check, 20_000);

/** Work is on show. */
async function homeAndWork() {
  const { nextcloud: home, app } = await connected();
  const work = await standIn();
  work.web.add({ url: REPORT, title: 'Report' });
  expect(await app.connect(work, { accountId: null, headers: { 'X-Token': 'work' } })).toEqual({ kind: 'connected' });
  await app.workspace.sync.syncNow();
  return { app, home, work };
}

/** Each has one change unsent, and the process has ended with home on show. */
async function bothWithUnsent() {
  const { app, home, work } = await homeAndWork();
  app.ports.network.set({ online: false });
  await app.save('https://work.example/new');
  await app.session.show(HOME);
  await app.save('https://example.org/new');
  await app.quit();
  app.ports.network.set({ online: true });
  return { app, home, work };
}

it('each account has its own library, key and headers', async () => {
  const { app, home, work } = await homeAndWork();
  expect(await app.urls()).toEqual([REPORT]);
  await app.session.show(HOME);
  await app.workspace.sync.syncNow();
  expect([await app.urls(), app.session.headers()]).toEqual([[OLD], {}]);
  const { values } = app.ports.secrets;
  expect(new Set([values.get('databaseKey'), values.get('databaseKey.2'), undefined]).size).toBe(3);
  expect(home.log.filter(({ headers }) => headers['x-token'])).toEqual([]);
  expect(work.log.filter(({ headers }) => !headers['x-token'])).toEqual([]);
});

it('a start opens only the account on show, and still names the others', async () => {
  const { app, home, work } = await homeAndWork();
  await app.restart();
  await app.session.sendPending();
  expect(app.opened()).toEqual(['tassel.2.db']);
  expect(app.session.overview()).toMatchObject({
    shownId: WORK,
    accounts: [{ account: { serverUrl: home.url }, pending: 0 }, { account: { serverUrl: work.url } }],
  });
});

it('adding an account that is already there shows it, and makes no second one', async () => {
  const { app, home } = await homeAndWork();
  await app.restart();
  await app.connect(home, { accountId: null });
  expect(app.session.overview()).toMatchObject({ shownId: HOME, accounts: [{}, {}] });
  await eventually(() => expect(livePasswords(home)).toHaveLength(1));
});

describe('unsent changes', () => {
  it.each(['sendPending', 'start'])('each reach their own server on %s', async (run) => {
    const { app, home, work } = await bothWithUnsent();
    await app.session[run]();
    await eventually(() => {
      expect(urlsOf(home)).toEqual(['https://example.org/new', OLD]);
      expect(urlsOf(work)).toEqual(['https://work.example/new', REPORT]);
      expect(JSON.parse(app.ports.secrets.values.get('accounts')).busy).toEqual([]);
    });
    await app.restart();
    expect(app.opened()).toEqual(['tassel.db']);
  });

  it.each([
    ['revoked', (home) => home.revoke()],
    ['silent', (home) => home.intercept(faults.hang)],
  ])('are not held up by an account whose server is %s', async (_, spoil) => {
    const { app, home, work } = await bothWithUnsent();
    spoil(home);
    void app.session.sendPending();
    await eventually(() => expect(urlsOf(work)).toHaveLength(2));
  });

  it('are not held up by an account that cannot be opened', async () => {
    const { app, work } = await bothWithUnsent();
    app.ports.secrets.values.delete('databaseKey');
    await app.session.sendPending();
    expect([app.session.state(), urlsOf(work).length]).toEqual([{ kind: 'blocked', reason: 'keyLost' }, 2]);
    await app.session.show(WORK);
    expect(await app.urls()).toHaveLength(2);
  });

  it('are found again when the list of accounts is lost', async () => {
    const { app, work } = await bothWithUnsent();
    app.ports.secrets.values.delete('accounts');
    await app.session.sendPending();
    expect(urlsOf(work)).toHaveLength(2);
  });

  it('that were saved into an account not on show outlive the process', async () => {
    const { app, home } = await homeAndWork();
    await app.restart();
    app.ports.network.set({ online: false });
    await app.save('https://example.org/shared', await app.session.workspaceOf(HOME));
    expect([app.workspace.accountId, await app.urls()]).toEqual([WORK, [REPORT]]);
    await eventually(() => expect(app.session.overview().accounts[0].pending).toBe(1));
    await app.quit();
    app.ports.network.set({ online: true });
    await app.session.sendPending();
    expect(urlsOf(home)).toEqual([OLD, 'https://example.org/shared']);
  });
});

it('signing out of one leaves the other whole, and only the last erases the device', async () => {
  const { app, home, work } = await bothWithUnsent();
  app.ports.network.set({ online: false });
  await app.session.start();
  await app.session.signOut();
  expect([livePasswords(home).length, livePasswords(work).length]).toEqual([0, 1]);
  expect([app.device.forgetAccount.mock.calls, app.device.erase.mock.calls]).toEqual([[[HOME]], []]);
  await app.restart();
  expect(await app.urls()).toEqual(['https://work.example/new', REPORT]);
  expect([...app.ports.secrets.values.keys()].sort()).toEqual(['accounts', 'databaseKey.2', 'login.2']);

  await app.session.signOut();
  expect(app.device.erase).toHaveBeenCalledOnce();
  expect([readdirSync(dirname(app.databasePath)), app.ports.secrets.values.size]).toEqual([[], 0]);
});

it.each([1, 2, 3, 4, 5, 6, 7])(
  'a released installation stays whole when the app ends at write %i of adding an account',
  async (last) => {
    const { app } = await releasedInstallation();
    const work = await standIn();
    app.ports.network.set({ online: false });
    const { set } = app.ports.secrets;
    await new Promise((end) => {
      let writes = 0;
      app.ports.secrets.set = (name, value) => (++writes < last ? set(name, value) : new Promise(() => end(null)));
      void app.connect(work, { accountId: null }).then(end);
    });
    app.ports.secrets.set = set;
    await app.restart();
    await app.session.show(HOME);
    expect(await app.workspace.library.pending.count()).toMatchObject({ total: 13 });
    expect(app.session.overview().accounts.map(({ account }) => account?.userId)).not.toContain(undefined);
  },
);

it.each(['stays on screen', 'is left'])(
  'a link for Read later is fetched in an account that is not on show, when the app %s',
  async (how) => {
    const site = await serve(() => html(200, '<p>Rye</p>'));
    const { app } = await homeAndWork();
    await app.quit();
    await (how === 'is left' ? app.session.open() : app.session.start());
    const { library, articles } = await app.session.workspaceOf(HOME);
    onTestFinished(articles.stop);
    const content = { url: `${site.url}/rye`, title: 'Rye', description: '', tags: ['read-later'], folderIds: [0] };
    await library.edit.add(content, { titleTyped: true });
    if (how === 'is left') await app.session.fetchJustSaved();
    await eventually(() => expect(site.heard).toMatchObject([{ path: '/rye' }]));
  },
);
