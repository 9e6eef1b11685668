import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faults, RELEASES, type WebUser } from '../../../../stand-in';
import { UnexpectedReply } from '@/core/nextcloud/replies';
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
  edit: fc.constantFrom(...Object.keys(EDITS), 'outage', 'overload', 'share', 'share'),
  a: fc.nat(999),
  b: fc.nat(999),
  /** How many of the pull's requests go by first. */
  after: fc.nat(6),
});

/** The user's own library, perhaps beside two shares that their owner edits. */
async function scene(release, shared: boolean) {
  const phone = await pulling({ release, library: oldLibrary(60, (index) => ({ tags: [`t${index % 5}`] })) });
  const bob = phone.nc.addUser('bob');
  const shares = ['First', 'Second'].map((title) => bob.addFolder(title));
  for (const [index, folder] of [...shares, ...shares].entries()) {
    bob.patch(bob.add({ url: link(`his${index}`), folders: [folder] }).id, { lastmodified: 1_600_000_000 });
  }
  for (const folder of shared ? shares : []) bob.share(folder, 'demo');
  function editShare(a: number, b: number) {
    const [row, trashed, to] = [pick(bob.bookmarks(), a), pick(bob.trashed(), a), pick(shares, b)!];
    if (trashed && b % 3 === 0) bob.restore(trashed.id, trashed.folders[0]);
    else if (row?.folders.includes(to)) bob.trash(row.id);
    else if (row) bob.move(row.id, row.folders[0]!, to);
  }
  const isOwn = ({ userId }) => userId === 'demo';
  const { web } = phone;
  const own = Object.assign(Object.create(web), {
    bookmarks: () => web.bookmarks().filter(isOwn),
    trashed: () => web.trashed().filter(isOwn),
    folders: () => web.folders().filter(isOwn),
  });
  return { ...phone, own, editShare };
}

test('whatever is edited between any two requests, a quiet pull ends up with what the server has', async () => {
  const steps = fc.array(step, { minLength: 5, maxLength: 25 });
  const property = fc.asyncProperty(
    steps,
    fc.constantFrom(...RELEASES),
    fc.boolean(),
    async (steps, release, shared) => {
      const phone = await scene(release, shared);
      const left = steps.map((step) => ({ ...step }));
      phone.nc.intercept((call, pass) => {
        while (left[0] && left[0].after-- <= 0) {
          const { edit, a, b } = left.shift()!;
          if (edit === 'outage') return faults.dropReply(call, pass);
          if (edit === 'overload') return faults.status(500)(call, pass);
          if (edit === 'share') phone.editShare(a, b);
          else EDITS[edit]!(phone.own, a, b);
        }
        return pass();
      });
      while (left[0]) {
        await phone.pull(left[0].a % 2 ? 'quick' : 'thorough').catch((error) => {
          if (!(error instanceof Outage || error instanceof UnexpectedReply)) throw error;
        });
      }
      expect(await phone.pull()).toBeNull();
      await phone.expectSameAsServer();
      await Promise.all([phone.nc.close(), phone.db.close()]);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: Number(process.env.FUZZ_RUNS ?? 40) });
}, 600_000);
