import { describe, expect, it, vi } from 'vitest';
import { HttpFailure } from '@/core/ports';
import { connected, livePasswords, standIn } from './testing/installation';

const OLD = 'https://example.org/old';
const UNSENT = 'https://example.org/unsent';
const urlsOf = (user) =>
  user
    .bookmarks()
    .map(({ url }) => url)
    .sort();

async function revokedWithUnsentChange() {
  const { nextcloud, app } = await connected();
  nextcloud.revoke();
  await app.save(UNSENT);
  await app.workspace.sync.syncNow();
  expect(app.workspace.sync.status()).toMatchObject({ activity: 'revoked', pending: 1 });
  return { nextcloud, app };
}

describe('after a 401', () => {
  it('nothing uses the password again: not a restart, the background task or sign-out', async () => {
    const { nextcloud, app } = await revokedWithUnsentChange();
    nextcloud.log.length = 0;
    await app.restart();
    await app.workspace.sync.syncNow();
    expect(app.workspace.sync.status().activity).toBe('revoked');
    await app.quit();
    await app.session.sendPending();
    await app.session.signOut();
    expect(nextcloud.log).toEqual([]);
    expect(app.session.state()).toEqual({ kind: 'signedOut' });
  });

  it('reconnecting sends what was pending, whichever login name the same user takes', async () => {
    const { nextcloud, app } = await revokedWithUnsentChange();
    const { library } = app.workspace;
    expect(await app.connect(nextcloud, { loginName: 'demo@example.org' })).toEqual({ kind: 'connected' });
    await vi.waitFor(() => expect(urlsOf(nextcloud.web)).toEqual([OLD, UNSENT]), 20_000);
    expect(app.workspace.library).toBe(library);
    expect(app.workspace.account.loginName).toBe('demo@example.org');

    await app.restart();
    await app.workspace.sync.syncNow();
    expect(app.workspace.sync.status()).toMatchObject({ activity: 'idle', pending: 0 });
  });
});

it('signing in again revokes the password that it replaces', async () => {
  const { nextcloud, app } = await connected();
  const [old] = livePasswords(nextcloud);
  await app.connect(nextcloud);
  await vi.waitFor(() => expect(livePasswords(nextcloud)).toHaveLength(1), 20_000);
  expect(livePasswords(nextcloud)).not.toContain(old);
});

it('a server that issues the same password again is reconnected, and the password stays', async () => {
  const { nextcloud, app } = await connected();
  const [password] = livePasswords(nextcloud);
  const { issue } = nextcloud.accounts;
  nextcloud.accounts.issue = (user, options) => issue.call(nextcloud.accounts, user, { ...options, password });
  await app.connect(nextcloud);
  nextcloud.revoke();
  await app.save(UNSENT);
  await app.workspace.sync.syncNow();

  await app.connect(nextcloud);
  await vi.waitFor(() => expect(urlsOf(nextcloud.web)).toEqual([OLD, UNSENT]), 20_000);
  expect(nextcloud.log.filter(({ method }) => method === 'DELETE')).toEqual([]);
});

it('a library whose login was lost stays, as if revoked, until its user signs in again', async () => {
  const { nextcloud, app } = await revokedWithUnsentChange();
  await app.quit();
  app.ports.secrets.values.delete('login');
  await app.session.start();
  expect(await app.urls()).toEqual([OLD, UNSENT]);
  await app.connect(nextcloud);
  await vi.waitFor(() => expect(urlsOf(nextcloud.web)).toEqual([OLD, UNSENT]), 20_000);
});

describe('reconnecting as someone else', () => {
  it('asks even with nothing unsent, and changes nothing when the user declines', async () => {
    const { nextcloud, app } = await connected();
    const before = livePasswords(nextcloud);
    nextcloud.addUser('bob');
    const choose = vi.fn(async () => 'cancel');
    expect(await app.connect(nextcloud, { user: 'bob', choose })).toEqual({ kind: 'cancelled' });
    expect(choose.mock.calls).toMatchObject([
      [{ from: { userId: 'demo' }, to: { userId: 'bob' }, unsent: 0, mayHaveMoved: false }],
    ]);
    expect([await app.urls(), livePasswords(nextcloud)]).toEqual([[OLD], before]);
  });

  it.each([
    ['another user', 'replace', 1],
    ['another user', 'keepBoth', 2],
    ['the same name on another server', 'replace', 1],
  ])('sends nothing of the old account to %s after "%s", and keeps the settings', async (who, choice, accounts) => {
    const { nextcloud, app } = await revokedWithUnsentChange();
    const [server, user] = who === 'another user' ? [nextcloud, 'bob'] : [await standIn(), 'demo'];
    const theirs = server.addUser(user);
    const { url } = theirs.add({ url: 'https://example.org/theirs', title: 'Theirs' });
    expect(await app.connect(server, { user, choose: async () => choice })).toEqual({ kind: 'connected' });
    await app.workspace.sync.syncNow();
    expect([await app.urls(), urlsOf(theirs)]).toEqual([[url], [url]]);
    expect(app.session.overview().accounts).toHaveLength(accounts);
    expect(app.device.erase).not.toHaveBeenCalled();
  });
});

describe('a server that has moved', () => {
  it('gets the unsent changes once the user says that it is the same', async () => {
    const { nextcloud, app } = await connected();
    const [oldPassword] = livePasswords(nextcloud);
    const { send } = app.ports.http;
    const serverUrl = 'https://new.example.org';
    app.ports.http.send = (request) =>
      request.url.startsWith(serverUrl)
        ? send({ ...request, url: request.url.replace(serverUrl, nextcloud.url) })
        : Promise.reject(new HttpFailure('unknownHost'));
    await app.save(UNSENT);

    const choose = vi.fn(async () => 'moved');
    expect(await app.connect(nextcloud, { serverUrl, choose })).toEqual({ kind: 'connected' });
    expect(choose.mock.calls).toMatchObject([[{ unsent: 1, mayHaveMoved: true }]]);
    await vi.waitFor(() => expect(urlsOf(nextcloud.web)).toEqual([OLD, UNSENT]), 20_000);
    await vi.waitFor(() => expect(livePasswords(nextcloud)).not.toContain(oldPassword), 20_000);
    const folderId = await app.workspace.library.edit.createFolder('Public', 0);
    await app.workspace.sync.syncNow();
    expect((await app.workspace.sharing.makePublicLink(folderId)).value.url).toContain(`${serverUrl}/`);
    await app.restart();
    expect(app.session.overview().accounts).toMatchObject([{ account: { serverUrl }, trouble: null }]);
  });

  it.each([
    ['other links', (web) => web.add({ url: 'https://example.org/other' })],
    ['the same link under another id', (web) => ['https://example.org/other', OLD].map((url) => web.add({ url }))],
    ['the same link and id from another day', (web) => web.patch(web.add({ url: OLD }).id, { added: 1e9 })],
  ])('is not believed where the new address has %s', async (_, fill) => {
    const { app } = await revokedWithUnsentChange();
    const other = await standIn();
    fill(other.web);
    const choose = vi.fn(async () => 'moved');
    expect(await app.connect(other, { choose })).toEqual({ kind: 'cancelled' });
    expect(choose.mock.calls).toMatchObject([[{ mayHaveMoved: false }]]);
    expect(urlsOf(other.web)).not.toContain(UNSENT);
  });
});
