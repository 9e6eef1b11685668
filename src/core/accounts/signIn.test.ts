import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { faults, TICKET } from '../../../stand-in';
import { connected, install, livePasswords, standIn } from './testing/installation';

const POLL = /^POST login\/v2\/poll/;
const polls = (nextcloud) => nextcloud.log.filter(({ route }) => route === 'login/v2/poll').length;

describe('the login flow', () => {
  it('ends with the library, and with the app password in secure storage only', async () => {
    const { nextcloud, app } = await connected();
    const [password] = livePasswords(nextcloud);
    expect(await app.urls()).toEqual(['https://example.org/old']);
    expect(app.workspace.account).toEqual({
      serverUrl: nextcloud.url,
      loginName: 'demo',
      userId: 'demo',
      connectedAt: expect.any(Number),
    });
    expect(app.ports.secrets.values.get('login')).toContain(password);

    const key = app.ports.secrets.values.get('databaseKey');
    await app.quit();
    expect(readFileSync(app.databasePath).includes('example.org')).toBe(false);
    const db = await app.storage.open(key);
    const tables = await db.all(`SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0`);
    const everything = JSON.stringify(await Promise.all(tables.map(({ name }) => db.all(`SELECT * FROM ${name}`))));
    expect(everything).toContain('example.org/old');
    expect(everything).not.toContain(password);
    expect(everything).not.toContain(TICKET);
  });

  it('polls every 2 s and expires after 20 minutes', async () => {
    const [nextcloud, app] = [await standIn(), install()];
    app.ports.clock.now = () => app.ports.clock.skipped;
    expect(await app.connect(nextcloud, { showApproval() {} })).toEqual({ kind: 'failed', problem: 'expired' });
    expect([polls(nextcloud), app.ports.clock.skipped]).toEqual([600, 20 * 60_000]);
  });

  it('collects an approval given while the app was in the background for too long', async () => {
    const [nextcloud, app] = [await standIn(), install()];
    function showApproval() {
      nextcloud.logins.approve();
      setImmediate(() => (app.ports.clock.skipped += 60 * 60_000));
    }
    expect(await app.connect(nextcloud, { showApproval })).toEqual({ kind: 'connected' });
  });

  it('outlasts a network that drops while the user is in the browser, and again on the way back', async () => {
    const [nextcloud, app] = [await standIn(), install()];
    nextcloud.intercept(faults.dropRequest, { when: POLL, times: 3 });
    nextcloud.intercept(faults.proxyPage(502), { when: POLL, times: 1 });
    nextcloud.intercept(faults.dropRequest, { when: /cloud\/user/, times: 2 });
    expect(await app.connect(nextcloud)).toEqual({ kind: 'connected' });
  });

  it.each([
    [3, { kind: 'connected' }],
    [600, { kind: 'failed', problem: 'accessDenied' }],
  ])('tells a firewall that refuses %i polls from one that always will', async (times, result) => {
    const [nextcloud, app] = [await standIn(), install()];
    nextcloud.intercept(faults.proxyPage(403), { when: POLL, times });
    expect(await app.connect(nextcloud)).toEqual(result);
  });

  it('stops polling when cancelled', async () => {
    const [nextcloud, app, cancel] = [await standIn(), install(), new AbortController()];
    const result = await app.connect(nextcloud, { signal: cancel.signal, showApproval: () => cancel.abort() });
    expect([result, polls(nextcloud)]).toEqual([{ kind: 'cancelled' }, 1]);
  });
});

describe('a sign-in that the end of the process cut short', () => {
  const dialogue = () => ({ signal: new AbortController().signal, showApproval: vi.fn(), onApproved() {} });

  async function cutShortInTheBrowser() {
    const [nextcloud, app] = [await standIn(), install()];
    await new Promise((showApproval) => app.connect(nextcloud, { showApproval }));
    await app.restart();
    return { nextcloud, app, interrupted: await app.session.interruptedSignIn() };
  }

  it('collects the approval at the next start', async () => {
    const { nextcloud, app, interrupted } = await cutShortInTheBrowser();
    nextcloud.logins.approve();
    expect(interrupted.serverUrl).toBe(nextcloud.url);
    expect(await interrupted.resume(dialogue())).toEqual({ kind: 'connected' });
    expect(app.workspace.account.userId).toBe('demo');
    await app.restart();
    expect(await app.session.interruptedSignIn()).toBeNull();
  });

  it('keeps a password that it had already collected', async () => {
    const [nextcloud, app] = [await standIn(), install()];
    const { arrived } = nextcloud.hold(/cloud\/user/);
    void app.connect(nextcloud);
    await arrived;
    await app.restart();
    expect(await (await app.session.interruptedSignIn()).resume(dialogue())).toEqual({ kind: 'connected' });
    expect(livePasswords(nextcloud)).toHaveLength(1);
  });

  it('asks once more after its 20 minutes, without showing the page', async () => {
    const { app, interrupted } = await cutShortInTheBrowser();
    const late = dialogue();
    app.ports.clock.skipped += 21 * 60_000;
    expect(await interrupted.resume(late)).toEqual({ kind: 'failed', problem: 'expired' });
    expect(late.showApproval).not.toHaveBeenCalled();
    expect([...app.ports.secrets.values.keys()]).toEqual([]);
  });
});

describe('an app password that ends up unused is revoked', () => {
  async function expectNothingKept(nextcloud, app) {
    expect(nextcloud.log.at(-1)).toMatchObject({ method: 'DELETE', status: 200 });
    expect(livePasswords(nextcloud)).toEqual([]);
    expect(app.session.state()).toEqual({ kind: 'signedOut' });
    expect(app.ports.secrets.values.has('login')).toBe(false);
  }

  it('when the add-on is missing', async () => {
    const [nextcloud, app] = [await standIn({ addOn: false }), install()];
    expect(await app.connect(nextcloud)).toEqual({ kind: 'failed', problem: 'addonMissing' });
    await expectNothingKept(nextcloud, app);
  });

  it.each(['showApproval', 'onApproved'])('when the user approves and then cancels, at %s', async (moment) => {
    const [nextcloud, app, cancel] = [await standIn(), install(), new AbortController()];
    function approveAndCancel() {
      nextcloud.logins.approve();
      cancel.abort();
    }
    const result = await app.connect(nextcloud, { signal: cancel.signal, [moment]: approveAndCancel });
    expect(result).toEqual({ kind: 'cancelled' });
    await expectNothingKept(nextcloud, app);
  });

  it('when the phone cannot store it', async () => {
    const [nextcloud, app] = [await standIn(), install()];
    vi.spyOn(app.ports.secrets, 'set').mockRejectedValue(new Error('No space left on device'));
    expect(await app.connect(nextcloud)).toEqual({ kind: 'failed', problem: 'diskFull' });
    await expectNothingKept(nextcloud, app);
  });

  it('but not sent again after a 401', async () => {
    const [nextcloud, app] = [await standIn(), install()];
    nextcloud.accounts.disabled.add('demo');
    expect(await app.connect(nextcloud)).toEqual({ kind: 'failed', problem: 'revoked' });
    expect(nextcloud.log.filter(({ headers }) => headers.authorization)).toHaveLength(1);
  });
});
