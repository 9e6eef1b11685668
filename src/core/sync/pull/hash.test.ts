import { expect, test } from 'vitest';
import { faults } from '../../../../stand-in';
import { link, oldLibrary, pulling } from './testing/pulling';

async function synced() {
  const phone = await pulling({ library: oldLibrary(30, () => ({ tags: ['old'] })) });
  await phone.pull('quick');
  await phone.pull('quick');
  return { ...phone, hashes: () => phone.nc.log.filter(({ route }) => route.includes('/hash')).length };
}

test('a quick pull with nothing changed asks for the hash alone', async () => {
  const phone = await synced();
  await phone.pull('quick');
  expect([phone.nc.log.length, phone.hashes()]).toEqual([1, 1]);
});

test.each([
  ['when the user asks', 'thorough', 0],
  ['within the hour', 'quick', 60],
  ['within the hour, after a save too', 'afterSave', 60],
] as const)('what the hash hides shows %s', async (_name, depth, minutes) => {
  const phone = await synced();
  phone.web.renameTag('old', 'new');
  await phone.pull('quick');
  expect(await phone.shownAt(0)).toMatchObject({ tags: ['old'] });
  phone.wait(minutes);
  await phone.pull(depth);
  await phone.expectSameAsServer();
});

test('a change that is taken back is seen, though the hash is what it was', async () => {
  const phone = await synced();
  const { id } = phone.web.add({ url: link('brief') });
  await phone.pull();
  phone.web.trash(id);
  await phone.pull('quick');
  await phone.expectSameAsServer();
});

test('a deleted tag that is put back, which the hash never missed, shows within the hour', async () => {
  const phone = await synced();
  phone.web.deleteTag('old');
  await phone.pull();
  phone.web.edit(phone.idOf(0), { tags: ['old'] });
  phone.wait(60);
  await phone.pull('quick');
  await phone.expectSameAsServer();
});

test('saves that follow a check cost no request', async () => {
  const phone = await synced();
  phone.web.add({ url: link('saved') });
  phone.nc.log.length = 0;
  await phone.puller.pull('afterSave');
  expect(phone.nc.log).toEqual([]);
  await phone.pull('afterSave');
  await phone.expectSameAsServer();
});

test.each(['slow', 'refused', 'dropped'])('stops asking for a hash that is %s, and tries again later', async (how) => {
  const phone = await synced();
  const slow = (_call, pass) => (phone.wait(0.1), pass());
  const heal = phone.nc.intercept({ slow, refused: faults.status(400), dropped: faults.dropRequest }[how]!, {
    when: /\/hash/,
  });
  const asked: number[] = [];
  for (let name = 0; name < 4; name++) {
    phone.web.edit(phone.idOf(name), { title: 'Edited' });
    await phone.pull('quick');
    await phone.expectSameAsServer();
    asked.push(phone.hashes());
  }
  expect(asked).toEqual([1, 1, 0, 0]);

  heal();
  phone.wait(60);
  await phone.pull('quick');
  await phone.pull('quick');
  expect(phone.nc.log).toHaveLength(1);
});

test('being offline is not held against the hash', async () => {
  const phone = await synced();
  const heal = phone.nc.intercept(faults.dropRequest);
  for (let pulls = 0; pulls < 3; pulls++) await expect(phone.pull('quick')).rejects.toThrow();
  heal();
  await phone.pull('quick');
  await phone.pull('quick');
  expect(phone.nc.log).toHaveLength(1);
});
