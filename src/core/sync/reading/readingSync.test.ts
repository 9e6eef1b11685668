import { expect, it, onTestFinished } from 'vitest';
import { createNextcloud, faults } from '../../../../stand-in';
import { openPhone } from '@/core/testing/phone';
import { virtualClock } from '@/core/testing/virtualClock';
import { asReader } from './testing/reader';

const [RYE, SPELT] = ['https://example.org/rye', 'https://example.org/spelt'];
const isFiles = (call) => call.route.startsWith('remote.php/');
const NOTHING_WRONG = { unsentHighlights: 0, unsentPositions: 0, damagedFiles: 0, newerFiles: 0, refusal: null };

async function twoPhones() {
  // Its clock stands still, so every write is within the same second.
  const nextcloud = createNextcloud({ now: () => Date.UTC(2026, 5, 1), compressesFiles: true });
  for (const url of [RYE, SPELT]) nextcloud.web.add({ url, title: url.slice(20) });
  async function another() {
    const clock = virtualClock();
    const phone = asReader(await openPhone(nextcloud, { clock }), { clock });
    onTestFinished(() => phone.sync.stop().then(phone.close));
    await phone.sync.syncNow();
    return { ...phone, clock };
  }
  const [a, b] = [await another(), await another()];
  async function syncAll() {
    for (const phone of [a, b, a, b]) await phone.sync.syncNow();
  }
  async function requestsOf(work) {
    const calls = [];
    const stop = nextcloud.intercept(
      (call, pass) => {
        const reply = pass();
        calls.push({ method: call.method, sent: call.body.length, received: reply.body.length });
        return reply;
      },
      { when: isFiles },
    );
    await work().finally(stop);
    return calls;
  }
  const files = nextcloud.files();
  return { nextcloud, a, b, another, syncAll, requestsOf, files, stored: () => files.list('.tassel') };
}

it('carries highlights, notes, deletions and the latest position to the other phone', async () => {
  const { a, b, syncAll, files, stored } = await twoPhones();
  await a.mark(RYE, 'Rye rises slowly');
  await a.mark(RYE, 'A secret', 'Note');
  await a.readTo(RYE, 0.5);
  expect(await a.readingSync.count()).toMatchObject({ unsentHighlights: 2, unsentPositions: 1 });
  await syncAll();
  expect([await b.lines(), await b.positionOf(RYE)]).toEqual([['A secret: Note', 'Rye rises slowly'], 0.5]);

  b.clock.jump(-86_400_000);
  await b.readTo(RYE, 0.25);
  await b.highlights.setNote(await b.find('Rye rises slowly'), 'True');
  await b.highlights.remove(await b.find('A secret'));
  await syncAll();
  expect([await a.lines(), await a.positionOf(RYE)]).toEqual([['Rye rises slowly: True'], 0.25]);
  expect([a.readingSync.status(), b.readingSync.status()]).toEqual([NOTHING_WRONG, NOTHING_WRONG]);
  expect([stored().map((path) => files.read(path).includes('secret')), files.trash]).toEqual([[false], []]);
});

it('keeps both of two notes written apart, and an edit that meets a deletion', async () => {
  const { a, b, syncAll } = await twoPhones();
  for (const text of ['One', 'Two']) await a.mark(RYE, text, 'Old');
  await syncAll();
  await a.highlights.setNote(await a.find('One'), 'Mine');
  await b.highlights.setNote(await b.find('One'), 'Yours');
  await a.highlights.remove(await a.find('Two'));
  await b.highlights.setNote(await b.find('Two'), 'Wanted');
  await syncAll();
  expect(await a.lines()).toEqual([expect.stringMatching(/^One: (Mine\n\nYours|Yours\n\nMine)$/), 'Two: Wanted']);
  expect(await b.lines()).toEqual(await a.lines());
});

it('keeps a note that arrives while the sheet is open with the old one', async () => {
  const { a, b, syncAll } = await twoPhones();
  const opened = await a.mark(RYE, 'One', 'Old');
  await syncAll();
  await b.highlights.setNote(await b.find('One'), 'Yours');
  await syncAll();
  await a.highlights.setNote(opened, 'Mine');
  expect((await a.find('One')).note.split('\n\n').sort()).toEqual(['Mine', 'Yours']);
});

it('follows a URL that is edited on the web, also for a phone that never knew the old one', async () => {
  const { nextcloud, a, another, syncAll } = await twoPhones();
  await a.mark(RYE, 'One');
  await a.readTo(RYE, 0.5);
  await syncAll();
  const moved = 'https://example.net/moved';
  nextcloud.web.patch(nextcloud.web.find(RYE).id, { url: moved, lastmodified: 2_000_000_000 });
  await syncAll();
  const c = await another();
  expect(await c.highlights.count({ bookmarkId: (await c.at(moved)).id })).toBe(1);
  expect(await c.positionOf(moved)).toBe(0.5);
});

it('with 10,000 highlights, nothing new costs one small request, and one more is sent alone', async () => {
  const { a, b, syncAll, requestsOf, stored } = await twoPhones();
  const highlights = Array.from({ length: 10_000 }, (_, n) => ({ text: `${n} ${'word '.repeat(25)}`, note: '' }));
  await a.highlights.import([{ url: RYE, highlights }]);
  await syncAll();
  expect(await b.highlights.count({})).toBe(10_000);
  for (const phone of [a, b]) {
    const [only, ...more] = await requestsOf(phone.sync.syncNow);
    expect([only.method, only.sent + only.received < 700, more]).toEqual(['PROPFIND', true, []]);
  }

  await a.mark(SPELT, 'One more');
  expect(await requestsOf(a.readingSync.send)).toEqual([
    { method: 'PUT', sent: expect.toSatisfy((n) => n < 400), received: 0 },
  ]);
  expect((await requestsOf(b.sync.syncNow)).map(({ method }) => method)).toEqual(['PROPFIND', 'PROPFIND', 'GET']);

  const before = stored().length;
  for (let n = 0; n < 40; n++) await a.mark(SPELT, `Passage ${n}`).then(a.readingSync.send);
  expect(stored().length - before).toBeLessThan(4);
});

it.each([
  ['noAccess', (nextcloud) => void (nextcloud.switches.fileAccess = false)],
  ['noSpace', (nextcloud) => void (nextcloud.switches.quotaBytes = 10)],
  ['blocked', (nextcloud) => nextcloud.intercept(faults.proxyPage(403), { when: isFiles })],
])('keeps them on the phone with %s, says so, and sends them when that ends', async (refusal, refuse) => {
  const { nextcloud, a, b, syncAll } = await twoPhones();
  const allow = refuse(nextcloud);
  await a.mark(RYE, 'One');
  await a.sync.syncNow();
  expect(a.readingSync.status()).toMatchObject({ refusal, unsentHighlights: 1 });
  expect(a.sync.status()).toMatchObject({ activity: 'idle', trouble: null });

  allow?.();
  Object.assign(nextcloud.switches, { fileAccess: true, quotaBytes: Infinity });
  await syncAll();
  expect([await b.lines(), a.readingSync.status()]).toEqual([['One'], NOTHING_WRONG]);
});

it.each([
  ['deleted', (files) => files.remove('.tassel'), {}],
  ['cut short', (files, path) => files.write(path, files.read(path).slice(0, 50)), { damagedFiles: 1 }],
  ['partly wrong', (files, path) => files.write(path, files.read(path).replace('"One"', '7')), { damagedFiles: 1 }],
  ['huge', (files, path) => files.write(path, Buffer.alloc(9_000_000, ' ')), { damagedFiles: 1 }],
  ['from a newer version', (files, path) => files.write(path, '{"format":2}'), { newerFiles: 1 }],
])('loses nothing to a file that is %s, and leaves it alone', async (_, spoil, told) => {
  const { a, another, syncAll, requestsOf, files, stored } = await twoPhones();
  for (const text of ['One', 'Two']) await a.mark(RYE, text);
  await a.readTo(RYE, 0.5);
  await syncAll();
  const [path] = stored();
  spoil(files, path);
  const spoilt = files.read(path);

  expect(Math.max(...(await requestsOf(syncAll)).map(({ received }) => received))).toBeLessThan(5000);
  const c = await another();
  expect([await c.lines(), await c.positionOf(RYE)]).toEqual([['One', 'Two'], 0.5]);
  expect(a.readingSync.status()).toEqual({ ...NOTHING_WRONG, ...told });
  expect(files.read(path) === spoilt).toBe(true);
});

it('sends by itself soon after a highlight, waits out a pause, and reads a locked file later', async () => {
  const { nextcloud, a, b, stored } = await twoPhones();
  const pass = (phone, ms) => phone.clock.advance(ms, () => new Promise(setImmediate));
  a.sync.start();
  await pass(a, 0);
  nextcloud.intercept(faults.status(429, { 'retry-after': '60' }), { when: isFiles, times: 1 });
  await a.mark(RYE, 'One');
  await pass(a, 60_000);
  expect(stored()).toEqual([]);
  await pass(a, 5000);
  expect(stored()).toHaveLength(1);

  nextcloud.intercept(faults.fileLocked, { when: (call) => isFiles(call) && call.method === 'GET', times: 1 });
  b.sync.start();
  await pass(b, 0);
  expect(await b.lines()).toEqual([]);
  await pass(b, 5000);
  expect(await b.lines()).toEqual(['One']);
});
