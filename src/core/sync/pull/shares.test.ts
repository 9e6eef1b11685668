import { expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { link, pulling } from './testing/pulling';
import { rewriting } from './testing/rewriting';

async function sharing(canWrite: boolean) {
  const phone = await pulling();
  const bob = phone.nc.addUser('bob');
  const shared = bob.addFolder('Shared');
  bob.add({ url: link('his'), folders: [bob.addFolder('Sub', shared), bob.addFolder('Private')] });
  bob.share(shared, 'demo', { canWrite });
  const asked = () => phone.nc.log.filter(({ route }) => route.endsWith('/shares')).map(({ route }) => route);
  const access = async () => (await phone.library.folders.tree()).map((folder) => folder.access);
  return { ...phone, bob, shared, asked, access };
}

test.each([
  [false, 'sharedReadOnly'],
  [true, 'sharedWritable'],
])('asks once, and only about the top of a share (may write: %s)', async (canWrite, access) => {
  const phone = await sharing(canWrite);
  await phone.pull();
  expect(phone.asked()).toEqual([`folder/${phone.shared}/shares`]);
  expect(await phone.access()).toEqual([access, access]);
  const [, sub] = await phone.library.folders.tree();
  expect(await phone.shown()).toMatchObject([{ readOnly: !canWrite, folderIds: [sub!.id] }]);
  await phone.pull();
  expect(phone.asked()).toEqual([]);
});

test('notices a changed permission within the hour', async () => {
  const phone = await sharing(false);
  await phone.pull();
  phone.bob.unshare(phone.shared);
  phone.bob.share(phone.shared, 'demo', { canWrite: true });
  phone.wait(60);
  await phone.pull();
  expect(await phone.shown()).toMatchObject([{ readOnly: false }]);
});

test('takes a share for read-only when the server will not say, and does not keep asking', async () => {
  const phone = await sharing(true);
  phone.nc.intercept(faults.status(404), { when: /shares$/ });
  await phone.pull();
  expect(await phone.access()).toEqual(['sharedReadOnly', 'sharedReadOnly']);
  await phone.pull();
  expect(phone.asked()).toEqual([]);
});

test('shows a bookmark whose folder the tree omits, and files it once the folder shows', async () => {
  const phone = await pulling();
  phone.web.add({ url: link('a'), folders: [phone.web.addFolder('Omitted')] });
  const heal = phone.nc.intercept(
    rewriting((body) => ({ ...body, data: [] })),
    { when: /^GET folder$/ },
  );
  await phone.pull();
  expect(await phone.shown()).toMatchObject([{ url: link('a'), folderIds: [0] }]);
  heal();
  await phone.pull();
  await phone.expectSameAsServer();
});
