import { describe, expect, it, vi } from 'vitest';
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

describe('reconnecting as someone else', () => {
  it('asks first, and changes nothing when the user declines', async () => {
    const { nextcloud, app } = await revokedWithUnsentChange();
    const bob = nextcloud.addUser('bob');
    const confirmSwitch = vi.fn(async () => false);
    expect(await app.connect(nextcloud, { user: 'bob', confirmSwitch })).toEqual({ kind: 'cancelled' });
    expect(confirmSwitch.mock.calls).toMatchObject([[{ from: { userId: 'demo' }, to: { userId: 'bob' }, unsent: 1 }]]);
    expect([urlsOf(bob), livePasswords(nextcloud)]).toEqual([[], []]);
    expect(await app.urls()).toEqual([OLD, UNSENT]);
  });

  it.each(['another user', 'the same name on another server'])(
    'sends nothing of the old account to %s',
    async (who) => {
      const { nextcloud, app } = await revokedWithUnsentChange();
      const [server, user] = who === 'another user' ? [nextcloud, 'bob'] : [await standIn(), 'demo'];
      const theirs = server.addUser(user);
      theirs.add({ url: 'https://example.org/theirs', title: 'Theirs' });
      expect(await app.connect(server, { user, confirmSwitch: async () => true })).toEqual({ kind: 'connected' });
      await app.workspace.sync.syncNow();
      expect([await app.urls(), urlsOf(theirs)]).toEqual([
        ['https://example.org/theirs'],
        ['https://example.org/theirs'],
      ]);
      expect(app.eraseDevice).toHaveBeenCalledOnce();
    },
  );

  it('is noticed by the database itself when the login was lost', async () => {
    const { nextcloud, app } = await revokedWithUnsentChange();
    await app.quit();
    app.ports.secrets.values.delete('login');
    nextcloud.addUser('bob');
    expect(await app.connect(nextcloud, { user: 'bob', confirmSwitch: async () => false })).toEqual({
      kind: 'cancelled',
    });
    await app.connect(nextcloud);
    await vi.waitFor(() => expect(urlsOf(nextcloud.web)).toEqual([OLD, UNSENT]), 20_000);
  });
});
