import { describe, expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import type { Http } from '@/core/ports';
import { directHttp } from '@/core/testing/phone';
import { link, openWorld, settled, worldWithBookmark } from './testing/world';

/** The phone has two cards for one link: the server's, and one that was imported while the first was out of sight. */
async function twoCards(first: 'alive' | 'trashed') {
  const world = await openWorld();
  const { web, nextcloud, anotherPhone } = world;
  const direct = directHttp(nextcloud);
  const wire: { waiting: (() => void)[] | null } = { waiting: null };
  const http: Http = {
    async send(request) {
      if (wire.waiting) await new Promise<void>((arrive) => wire.waiting!.push(arrive));
      return direct.send(request);
    },
  };
  const phone = await anotherPhone({ http });
  web.add({ url: link('a'), title: 'Title', tags: ['old'], folders: [web.addFolder('F')] });
  await phone.sync.syncNow();
  const card = await phone.at(link('a'));
  const hidden = await (first === 'alive'
    ? phone.edit.deleteFolder(await phone.folderId('F'))
    : phone.edit.remove({ ids: [card.id] }));
  if (first === 'trashed') await phone.sync.syncNow();
  await phone.edit.importLinks([{ url: link('a'), title: '', description: '', tags: ['new'], folderPaths: [[]] }]);
  if (first === 'alive') await hidden.undo();

  /** Lets `lead` requests of the import through, then makes the edit and lets the rest arrive one by one. */
  async function race(lead: number, edit: () => Promise<unknown>, newestFirst: boolean) {
    const waiting: (() => void)[] = (wire.waiting = []);
    const sending = [phone.sync.sendPending()];
    for (let n = 0; await settled(), n < lead; n++) waiting.shift()?.();
    await edit();
    sending.push(phone.sync.sendPending());
    while ((await settled(), waiting.length > 0)) (newestFirst ? waiting.pop() : waiting.shift())!();
    wire.waiting = null;
    await Promise.all(sending);
    await world.expectAgreement(phone);
  }
  return { web, phone, card, race };
}

describe.each([false, true])('ops on two cards for one link do not cross (newest request first: %s)', (order) => {
  async function atEveryMoment(first: 'alive' | 'trashed', edit, expected: (tags: string[][]) => void) {
    for (let lead = 0; lead < 10; lead++) {
      const { web, phone, card, race } = await twoCards(first);
      await race(lead, () => edit(phone, card), order);
      expected(web.bookmarks().map(({ tags }) => [...tags].sort()));
    }
  }

  test('an edit keeps the tag that the import adds', () =>
    atEveryMoment(
      'alive',
      (phone, card) => phone.edit.update(card.id, card, { ...card, tags: [] }),
      (tags) => expect(tags).toEqual([['new']]),
    ));

  test.each([
    ['delete', 'alive', (phone, { id }) => phone.edit.remove({ ids: [id] })],
    ['delete for ever', 'trashed', (phone, { id }) => phone.edit.purge([id])],
  ] as const)('a %s spares the imported link', (_name, first, edit) =>
    atEveryMoment(first, edit, (tags) => expect(tags).toEqual([expect.arrayContaining(['new'])])),
  );
});

test('a link that was saved anew stays when its old card is edited and its new one deleted', async () => {
  const { phone, web, nextcloud, id, remoteId, expectAgreement } = await worldWithBookmark();
  web.destroy(remoteId);
  const anew = web.add({ url: link('a'), title: 'Anew' });
  nextcloud.intercept(faults.dropRequest, { when: /childorder/, times: 1 });
  await phone.sync.syncNow();
  const other = (await phone.bookmarks()).find((card) => card.id !== id)!;
  await phone.change(id, { tags: ['kept'] });
  await phone.edit.remove({ ids: [other.id] });
  await expectAgreement();
  expect(web.bookmarks()).toMatchObject([{ id: anew.id, tags: ['kept'] }]);
});

test.each([
  [['first'], 1],
  [['second'], 1],
  [['first', 'second'], 0],
])('deleting %j of two unsent cards for one link leaves %i on the server', async (deleted, left) => {
  const { phone, web, expectAgreement } = await openWorld();
  const first = await phone.add(link('a'));
  const deletion = await phone.edit.remove({ ids: [first] });
  const cards = { first, second: await phone.add(link('a')) };
  await deletion.undo();
  await phone.edit.remove({ ids: deleted.map((name) => cards[name]) });
  await expectAgreement();
  expect(web.bookmarks()).toHaveLength(left);
});
