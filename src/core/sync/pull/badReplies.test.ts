import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { Outage } from '@/core/nextcloud/server';
import { link, oldLibrary, pulling } from './testing/pulling';
import { rewriting } from './testing/rewriting';

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, [], {}, -1, 0, 1, 2, 1e300, 0.5, '\0', '\ud83d', '__proto__'),
);
const damage = fc.record({ request: fc.nat(9), path: fc.array(fc.nat(), { maxLength: 4 }), junk });

/** Half an emoji as a tag's name, whichever of the summaries comes first. */
const examples = [1, 2, 3].map((request) => [[{ request, path: [0, 0], junk: '\ud83d' }], false]);

function replaced(value, [step, ...rest]: number[], replacement) {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (step === undefined || keys.length === 0) return replacement;
  const key = keys.includes('data') && step % 4 > 0 ? 'data' : keys[step % keys.length]!;
  value[key] = replaced(value[key], rest, replacement);
  return value;
}

function expectKnownFailure(error) {
  if (!(error instanceof UnexpectedReply || error instanceof Outage)) throw error;
}

test('damaged replies crash nothing, lose no edit, and are mended by later pulls', async () => {
  const phone = await pulling({ library: oldLibrary(30, (index) => ({ tags: [`t${index % 3}`] })) });
  const { web, nc } = phone;
  const folder = web.addFolder('Inner', web.addFolder('Outer'));
  web.move(phone.idOf(1), -1, folder);
  web.trash(phone.idOf(2));
  await phone.pull();
  const mine = (await phone.shownAt(0))!;
  await phone.library.edit.update(mine.id, mine, { ...mine, description: 'Unsent' });
  web.edit(phone.idOf(0), { description: 'Unsent' });

  const property = fc.asyncProperty(
    fc.array(damage, { minLength: 1, maxLength: 3 }),
    fc.boolean(),
    async (damages, full) => {
      let request = full ? -4 : -1;
      const heal = nc.intercept(
        rewriting((body) => {
          request++;
          return damages
            .filter((d) => d.request === request)
            .reduce((value, d) => replaced(value, d.path, d.junk), body);
        }),
      );
      if (full) phone.wait(15 * 24 * 60);
      await phone.pull().catch(expectKnownFailure);
      await phone.puller.refreshTrash().catch(expectKnownFailure);
      heal();
      expect(await phone.library.bookmarks.get(mine.id)).toMatchObject({ description: 'Unsent' });
      expect((await phone.shown()).length).toBeGreaterThanOrEqual(29);

      phone.wait(15 * 24 * 60);
      expect(await phone.pull()).toBeNull();
      await phone.expectSameAsServer();
    },
  );
  await fc.assert(property, { seed: 3, numRuns: Number(process.env.FUZZ_RUNS ?? 80), endOnFailure: true, examples });
}, 120_000);

test('gives up on a server that answers every page with the same rows', async () => {
  const phone = await pulling({ library: oldLibrary(1) });
  const sameRows = (call, pass) => {
    const length = Number(call.url.searchParams.get('limit'));
    return rewriting((body) => ({
      ...body,
      data: Array(length).fill({ id: 5, lastmodified: 1, padding: 'x'.repeat(20) }),
    }))(call, pass);
  };
  phone.nc.intercept(sameRows, { when: /^GET bookmark\?/ });
  await expect(phone.pull()).rejects.toBeInstanceOf(UnexpectedReply);
  expect(phone.nc.log.length).toBeLessThan(40);
});

test('reads a tree nested deeper than any stack', async () => {
  const phone = await pulling();
  phone.web.add({ url: link('a') });
  const depth = 20_000;
  const opening = Array.from({ length: depth }, (_, id) => `{"type":"folder","id":${id + 1000},"children":[`).join('');
  const body = Buffer.from(`{"status":"success","data":[${opening}${']}'.repeat(depth)}]}`);
  phone.nc.intercept((_call, pass) => ({ ...pass(), body }), { when: /childorder/ });
  await phone.pull();
  await phone.expectSameAsServer();
});
