import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faults, type WebUser } from '../../../../stand-in';
import { Outage } from '@/core/nextcloud/server';
import { link, oldLibrary, pulling } from './testing/pulling';

const pick = <T>(items: T[], choice: number): T | undefined => items[choice % items.length];
const anyFolder = (web: WebUser, choice: number) => pick([-1, ...web.folders().map(({ id }) => id)], choice)!;

let fresh = 0;

/** Each takes two numbers with which to choose what it acts on. */
const EDITS: Record<string, (web: WebUser, a: number, b: number) => unknown> = {
  add: (web, a, b) => web.add({ url: link(a % 80), tags: [`t${b % 5}`], folders: [anyFolder(web, b)] }),
  retitle: (web, a, b) => web.edit(pick(web.bookmarks(), a)!.id, { title: `Title ${b}` }),
  retag: (web, a, b) => web.edit(pick(web.bookmarks(), a)!.id, { tags: [`t${b % 5}`] }),
  drag(web, a, b) {
    const { id, folders } = pick(web.bookmarks(), a)!;
    const to = anyFolder(web, b);
    if (!folders.includes(to)) web.move(id, folders[0]!, to);
  },
  file: (web, a, b) => web.addToFolder(pick(web.bookmarks(), a)!.id, anyFolder(web, b)),
  trash: (web, a) => web.trash(pick(web.bookmarks(), a)!.id),
  destroy: (web, a) => web.destroy(pick(web.bookmarks(), a)!.id),
  restore(web, a) {
    const row = pick(web.trashed(), a);
    if (row) web.restore(row.id, row.folders[0]);
  },
  addFolder: (web, a) => web.addFolder(`Folder ${fresh++}`, anyFolder(web, a)),
  trashFolder: (web, a) => anyFolder(web, a) !== -1 && web.trashFolder(anyFolder(web, a)),
  renameTag: (web, a) => web.renameTag(pick(web.tags(), a)?.name ?? 'none', `new${fresh++}`),
  deleteTag: (web, a) => web.deleteTag(pick(web.tags(), a)?.name ?? 'none'),
};

const step = fc.record({
  edit: fc.constantFrom(...Object.keys(EDITS), 'outage'),
  a: fc.nat(999),
  b: fc.nat(999),
  /** How many of the pull's requests go by first. */
  after: fc.nat(6),
});

test('whatever is edited between any two requests, a quiet pull ends up with what the server has', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 25 }), async (steps) => {
    const phone = await pulling({ library: oldLibrary(60, (index) => ({ tags: [`t${index % 5}`] })) });
    const left = steps.map((step) => ({ ...step }));
    phone.nc.intercept((call, pass) => {
      while (left[0] && left[0].after-- <= 0) {
        const { edit, a, b } = left.shift()!;
        if (edit === 'outage') return faults.dropReply(call, pass);
        EDITS[edit]!(phone.web, a, b);
      }
      return pass();
    });
    while (left.length > 0) await phone.pull().catch((error) => expect(error).toBeInstanceOf(Outage));
    expect(await phone.pull()).toBeNull();
    await phone.expectSameAsServer();
    await Promise.all([phone.nc.close(), phone.db.close()]);
  });
  await fc.assert(property, { seed: 11, numRuns: Number(process.env.FUZZ_RUNS ?? 40) });
}, 600_000);
