import { expect, test } from 'vitest';
import type { Phone } from '@/core/testing/phone';
import { link, worldWithBookmark } from './testing/world';

async function shownOn(phone: Phone) {
  const bookmarks = (await phone.bookmarks()).map(({ url, title, tags, syncState }) => [url, title, tags, syncState]);
  return [bookmarks.sort(), (await phone.library.folders.tree()).map(({ title }) => title)];
}

test.each([
  ['a new bookmark', (phone) => phone.add(link('b'), { title: 'New' })],
  ['an edit', (phone, id) => phone.change(id, { title: 'Mine' })],
  ['a delete', (phone, id) => phone.edit.remove({ ids: [id] })],
  ['a new folder', (phone) => phone.edit.createFolder('F', 0)],
  ['a renamed tag', (phone) => phone.edit.renameTag('red', 'blue')],
])('%s that is discarded too late shows as the server has it, without a pull', async (_name, edit) => {
  const { phone, nextcloud, id, anotherPhone, expectAgreement } = await worldWithBookmark({ tags: ['red'] });
  const before = await shownOn(phone);
  await edit(phone, id);
  const held = nextcloud.hold(/^(POST|PUT|DELETE)/);
  const sending = phone.sync.sendPending();
  await held.arrived;
  await phone.library.pending.discard((await phone.pending())[0]!.seq);
  expect(await shownOn(phone)).toEqual(before);
  held.release();
  await sending;

  const witness = await anotherPhone();
  await witness.sync.syncNow();
  expect(await shownOn(witness)).not.toEqual(before);
  expect(await shownOn(phone)).toEqual(await shownOn(witness));
  await expectAgreement();
});
