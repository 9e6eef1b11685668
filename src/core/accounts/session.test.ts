import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { faults } from '../../../stand-in';
import { connected, install, livePasswords } from './testing/installation';

const OLD = 'https://example.org/old';

function expectErased(app) {
  expect(readdirSync(dirname(app.databasePath))).toEqual([]);
  expect([...app.ports.secrets.values.keys()]).toEqual([]);
}

describe('at start', () => {
  it('a fresh install is signed out, and has stored nothing', async () => {
    const app = install();
    await app.session.start();
    expect(app.session.state()).toEqual({ kind: 'signedOut' });
    expectErased(app);
    expect(app.device.forgetAccount).not.toHaveBeenCalled();
  });

  it('the library opens while the server stays silent', async () => {
    const { nextcloud, app } = await connected();
    nextcloud.intercept(faults.hang);
    await app.restart();
    expect(await app.urls()).toEqual([OLD]);
  });

  it('a lost cache is pulled again, and nothing is deleted', async () => {
    const { nextcloud, app } = await connected();
    await app.quit();
    await app.storage.destroy();
    nextcloud.log.length = 0;
    await app.session.start();
    await vi.waitFor(async () => expect(await app.urls()).toEqual([OLD]), 20_000);
    expect(nextcloud.log.filter(({ method }) => !['GET', 'PROPFIND'].includes(method))).toEqual([]);
  });

  it('a reinstall that finds the old secrets is signed out, and revokes their password', async () => {
    const { nextcloud, app } = await connected();
    await app.quit();
    await app.storage.destroy();
    app.ports.databases.names = async () => null;
    await app.session.start();
    expect(app.session.state()).toEqual({ kind: 'signedOut' });
    expect(app.device.erase).toHaveBeenCalledOnce();
    await vi.waitFor(() => expectErased(app), 20_000);
    expect(livePasswords(nextcloud)).toEqual([]);
  });

  it('the background task sends what waits and pulls nothing', async () => {
    const { nextcloud, app } = await connected();
    await app.workspace.sync.stop();
    await app.save('https://example.org/new');
    await app.quit();
    nextcloud.web.add({ url: 'https://example.org/web', title: 'Web' });
    await app.session.sendPending();
    expect(nextcloud.web.bookmarks()).toHaveLength(3);
    expect(await app.urls()).toEqual(['https://example.org/new', OLD]);

    await app.session.start();
    await vi.waitFor(async () => expect(await app.urls()).toHaveLength(3), 20_000);
  });
});

describe('what cannot be opened is left alone', () => {
  const secretsOf = (app) => app.ports.secrets;
  const troubles = {
    secretsUnreadable: (app) => vi.spyOn(secretsOf(app), 'get').mockRejectedValue(new Error('keystore')),
    keyLost: (app) => secretsOf(app).values.clear(),
    damaged: (app) => writeFileSync(app.databasePath, readFileSync(app.databasePath).fill(0, 50, 500)),
    async newerFormat(app) {
      const db = await app.storage.open(secretsOf(app).values.get('databaseKey'));
      await db.exec('PRAGMA user_version = 999').then(db.close);
    },
  };

  it.each(Object.keys(troubles))('%s blocks the app until the user starts over', async (reason) => {
    const { nextcloud, app } = await connected();
    await app.quit();
    await troubles[reason](app);
    const [file, secrets] = [readFileSync(app.databasePath), new Map(secretsOf(app).values)];
    await app.session.start();
    await app.session.start();
    expect(app.session.state()).toEqual({ kind: 'blocked', reason });
    expect(readFileSync(app.databasePath).equals(file)).toBe(true);
    expect(secretsOf(app).values).toEqual(secrets);

    await app.session.signOut();
    expectErased(app);
    vi.restoreAllMocks();
    expect(await app.connect(nextcloud)).toEqual({ kind: 'connected' });
  });

  it('trying again opens it once the key can be read', async () => {
    const { app } = await connected();
    const { get } = app.ports.secrets;
    app.ports.secrets.get = (name) => (name === 'databaseKey' ? Promise.reject(new Error('keystore')) : get(name));
    await app.restart();
    expect(app.session.state()).toEqual({ kind: 'blocked', reason: 'secretsUnreadable' });
    app.ports.secrets.get = get;
    await app.session.start();
    expect(await app.urls()).toEqual([OLD]);
  });
});

describe('signing out', () => {
  it('revokes the password and leaves nothing behind', async () => {
    const { nextcloud, app } = await connected();
    await app.session.signOut();
    expect(app.session.state()).toEqual({ kind: 'signedOut' });
    expect(livePasswords(nextcloud)).toEqual([]);
    expect(app.device.erase).toHaveBeenCalledOnce();
    expectErased(app);
  });

  it('aborts a sync, whose late reply writes nothing', async () => {
    const { nextcloud, app } = await connected();
    const { arrived, release } = nextcloud.hold(/^GET folder$/);
    const syncing = app.workspace.sync.syncNow();
    await arrived;
    await app.session.signOut();
    release();
    await syncing;
    expectErased(app);
    expect(nextcloud.log.filter(({ status }) => status === 401)).toEqual([]);
  });

  it('erases without the server, and says where the password is still valid', async () => {
    const { nextcloud, app } = await connected();
    nextcloud.intercept(faults.dropRequest);
    await app.session.signOut();
    expect(app.session.overview().unrevoked).toEqual([nextcloud.url]);
    await app.restart();
    expect(app.session.state()).toEqual({ kind: 'signedOut' });
    expect(app.session.overview().unrevoked).toEqual([nextcloud.url]);
    await app.session.dismissUnrevoked(nextcloud.url);
    expect(app.session.overview().unrevoked).toEqual([]);
    expectErased(app);
  });

  it('warns of the password also when the app ends before the server has answered', async () => {
    const { nextcloud, app } = await connected();
    nextcloud.intercept(() => faults.hang(null, faults.dropRequest), { when: /apppassword/ });
    void app.session.signOut();
    await vi.waitFor(() => expect(app.session.state().kind).toBe('signedOut'), 20_000);
    expect(app.session.overview().unrevoked).toEqual([]);
    await app.restart();
    expect(app.session.overview().unrevoked).toEqual([nextcloud.url]);
  });

  it.each([
    ['the login', (app) => vi.spyOn(app.ports.secrets, 'remove')],
    ['the database', (app) => vi.spyOn(app.storage, 'destroy')],
    ['the cookies', (app) => app.device.erase],
  ])('is finished at the next start when it broke off at %s', async (_, step) => {
    const { nextcloud, app } = await connected();
    step(app).mockRejectedValueOnce(new Error('interrupted'));
    await app.session.signOut();
    expect(app.session.state().kind).toBe('blocked');
    await app.restart();
    expect(app.session.state()).toEqual({ kind: 'signedOut' });
    expect(app.device.erase).toHaveLastResolvedWith(undefined);
    await vi.waitFor(() => expectErased(app), 20_000);
    expect(livePasswords(nextcloud)).toEqual([]);
  });
});
