import { describe, expect, test } from 'vitest';
import { faults, type Interceptor } from '../../../stand-in';
import { link, openWorld, settled } from './push/testing/world';

const MINUTE = 60_000;

describe('an op that the server keeps refusing', () => {
  async function refusing(fault: Interceptor = faults.status(500)) {
    const world = await openWorld();
    const tries: number[] = [];
    const start = world.clock.now();
    const heal = world.nextcloud.intercept((call, pass) => (tries.push(world.clock.now() - start), fault(call, pass)), {
      when: ({ method, body }) => method === 'POST' && body.includes('/fails'),
    });
    for (const name of ['ok1', 'fails', 'ok2']) await world.phone.add(link(name));
    world.phone.sync.start();
    await settled();
    return { ...world, tries, heal };
  }

  test.each([
    ['serverError', faults.status(500)],
    ['refused', faults.status(400)],
    ['timeout', (() => ({ ...faults.dropRequest(), connection: 'silent' })) as Interceptor],
  ])('with a %s holds up no other, backs off, and is parked after ten attempts', async (kind, fault) => {
    const { phone, web, tries, heal, wait, expectAgreement } = await refusing(fault);
    expect(web.bookmarks()).toHaveLength(2);
    await wait(24 * 60 * MINUTE);
    expect(tries.slice(1).map((time, index) => (time - tries[index]!) / 1000)).toEqual([
      5,
      30,
      120,
      ...Array(6).fill(600),
    ]);
    expect(await phone.pending()).toMatchObject([{ parked: true, attempts: 10, problem: { kind } }]);
    expect(phone.sync.status()).toMatchObject({ activity: 'idle', pending: 1, parked: 1 });

    heal();
    await phone.library.pending.retry((await phone.pending())[0]!.seq);
    await settled();
    expect(web.bookmarks()).toHaveLength(3);
    await expectAgreement();
  });

  test('for lack of permission is not retried', async () => {
    const { phone, tries, wait } = await refusing(faults.status(403));
    await wait(60 * MINUTE);
    expect([tries.length, await phone.pending()]).toMatchObject([
      1,
      [{ parked: true, problem: { kind: 'noPermission' } }],
    ]);
  });

  test('is tried again by "Sync now", which spends none of its attempts', async () => {
    const { phone, tries } = await refusing();
    for (let n = 0; n < 12; n++) await phone.sync.syncNow();
    expect([tries.length, await phone.pending()]).toMatchObject([13, [{ attempts: 1, parked: false }]]);
  });

  test('is not stranded by a clock that is put back a year', async () => {
    const { web, clock, heal, wait } = await refusing();
    heal();
    clock.jump(-365 * 24 * 60 * MINUTE);
    await wait(5000);
    expect(web.bookmarks()).toHaveLength(3);
  });
});

describe('an outage', () => {
  test.each([
    ['unreachable', 'offline', faults.dropRequest],
    ['timeout', 'offline', faults.hang],
    ['gatewayDown', 'offline', faults.proxyPage(502)],
    ['notNextcloud', 'offline', faults.proxyPage()],
    ['notNextcloud', 'offline', faults.redirect('https://portal.example/')],
    ['addonMissing', 'idle', faults.proxyPage(404)],
  ])('(%s) can last for weeks, spends no attempts, and ends by itself', async (trouble, activity, fault) => {
    const { phone, web, nextcloud, wait } = await openWorld();
    const heal = nextcloud.intercept(fault);
    phone.sync.start();
    await phone.add(link('a'));
    await wait(21 * 24 * 60 * MINUTE);
    expect(phone.sync.status()).toMatchObject({ activity, trouble, pending: 1, parked: 0 });
    expect(await phone.pending()).toMatchObject([{ attempts: 0 }]);
    nextcloud.log.length = 0;
    await wait(60 * MINUTE);
    expect(nextcloud.log.length).toBeLessThanOrEqual(18);

    heal();
    await wait(10 * MINUTE);
    expect([phone.sync.status(), web.bookmarks().length]).toMatchObject([{ activity: 'idle', trouble: null }, 1]);
  });

  test.each([429, 503])('with status %i is left alone for its Retry-After, also after a restart', async (status) => {
    const { phone, web, nextcloud, restart, wait } = await openWorld();
    const heal = nextcloud.intercept(faults.status(status, { 'retry-after': '900' }));
    await phone.add(link('a'));
    await phone.sync.sendPending();
    heal();
    nextcloud.log.length = 0;
    const next = await restart();
    await wait(899_000);
    await next.sync.sendPending();
    expect(nextcloud.log).toEqual([]);
    await wait(1000);
    await next.sync.sendPending();
    expect(web.bookmarks()).toHaveLength(1);
  });

  test('by throttling outlasts "Sync now", but not a clock that is put back', async () => {
    const { phone, nextcloud, clock, wait } = await openWorld();
    const heal = nextcloud.intercept(faults.status(429, { 'retry-after': '60' }));
    phone.sync.start();
    await settled();
    heal();
    nextcloud.log.length = 0;
    clock.jump(-24 * 60 * MINUTE);
    await phone.sync.syncNow();
    expect([nextcloud.log, phone.sync.status().trouble]).toEqual([[], 'throttled']);
    await wait(MINUTE);
    expect(phone.sync.status()).toMatchObject({ trouble: null, lastSyncAt: clock.now() });
  });
});

test('a 401 holds across restarts and background runs, and reconnecting sends what waited', async () => {
  const { phone, web, nextcloud, restart, wait } = await openWorld();
  nextcloud.revoke();
  await phone.add(link('a'));
  phone.sync.start();
  await settled();
  expect(phone.sync.status().activity).toBe('revoked');

  nextcloud.log.length = 0;
  const next = await restart();
  await next.sync.sendPending();
  next.sync.start();
  await next.add(link('b'));
  next.network.set({ online: true });
  await Promise.all([next.sync.syncNow(), next.sync.refreshTrash(), wait(60 * MINUTE)]);
  expect([nextcloud.log, next.sync.status()]).toMatchObject([[], { activity: 'revoked', pending: 2 }]);

  nextcloud.addUser('demo', 'new password');
  next.credentials.appPassword = 'new password';
  await next.sync.reconnected();
  await settled();
  expect([web.bookmarks().length, next.sync.status()]).toMatchObject([2, { activity: 'idle', trouble: null }]);
});
