import { expect, onTestFinished, test } from 'vitest';
import { createNextcloud, faults } from '../../../stand-in';
import { openPhone } from '@/core/testing/phone';
import { virtualClock } from '@/core/testing/virtualClock';

const VIEW = { canWrite: false, canShare: false };

async function kitchen() {
  const clock = virtualClock();
  const nextcloud = createNextcloud({ now: clock.now });
  const bob = nextcloud.addUser('bob', 'bob', { displayName: 'Bob Baker', email: 'bob@example.org' });
  nextcloud.addGroup('bakers', ['bob']);
  const remote = nextcloud.web.addFolder('Kitchen');
  const phone = await openPhone(nextcloud, { clock });
  onTestFinished(phone.close);
  await phone.sync.syncNow();
  const [person, group] = (await phone.sharing.findPeople('bak')).value;
  const writes = () => nextcloud.log.filter(({ method }) => method !== 'GET');
  const folderId = await phone.folderId('Kitchen');
  return { clock, nextcloud, bob, remote, phone, sharing: phone.sharing, folderId, person, group, writes };
}

test('the search names people and groups, and never the user', async () => {
  const { sharing, person, group } = await kitchen();
  expect([person, group, (await sharing.findPeople('demo')).value]).toEqual([
    { kind: 'user', id: 'bob', name: 'Bob Baker', detail: 'bob@example.org' },
    { kind: 'group', id: 'bakers', name: 'bakers', detail: '' },
    [],
  ]);
});

test.each(['nobody', 'BOB'])('%s, whom the search did not name, is never sent', async (id) => {
  const { sharing, folderId, person, writes } = await kitchen();
  expect([(await sharing.grant(folderId, { ...person, id }, VIEW)).problem, writes()]).toEqual(['unknownPerson', []]);
});

test('a list that an unknown name has broken is reported, and the public link can still be ended', async () => {
  const { nextcloud, remote, sharing, folderId } = await kitchen();
  await sharing.makePublicLink(folderId);
  nextcloud.web.share(remote, 'nobody');
  expect((await sharing.read(folderId)).problem).toBe('listBroken');
  expect([(await sharing.endPublicLink(folderId)).ok, nextcloud.web.publicToken(remote)]).toEqual([true, undefined]);
});

test.each([
  ['sharing', ({ sharing, folderId, person }) => sharing.grant(folderId, person, VIEW)],
  ['sharing', ({ sharing, folderId }) => sharing.makePublicLink(folderId)],
  ['publicLinks', ({ sharing, folderId }) => sharing.makePublicLink(folderId)],
  ['groupSharing', ({ sharing, folderId, group }) => sharing.grant(folderId, group, VIEW)],
  ['resharing', ({ sharing, folderId, person }) => sharing.grant(folderId, person, { ...VIEW, canShare: true })],
])('the admin’s switch for %s is obeyed', async (name, attempt) => {
  const scene = await kitchen();
  scene.nextcloud.switches[name] = false;
  expect([(await attempt(scene)).problem, scene.writes()]).toEqual(['notAllowed', []]);
});

test('with sharing turned off, rights can still be taken away', async () => {
  const { nextcloud, remote, sharing, folderId, person } = await kitchen();
  const shareId = nextcloud.web.share(remote, 'bob', { canWrite: true });
  nextcloud.switches.sharing = false;
  expect((await sharing.grant(folderId, person, VIEW)).value.shares).toMatchObject([VIEW]);
  expect((await sharing.end(folderId, shareId)).value.shares).toEqual([]);
});

test('offline, or before the folder is on the server, nothing is asked', async () => {
  const { nextcloud, phone, sharing, folderId, person } = await kitchen();
  nextcloud.log.length = 0;
  const unsent = await phone.edit.createFolder('New', 0);
  expect((await sharing.grant(unsent, person, VIEW)).problem).toBe('notOnServer');
  phone.network.set({ online: false });
  expect([(await sharing.read(folderId)).problem, nextcloud.log]).toEqual(['offline', []]);
});

test('a change is called made, failed or unconfirmed by what the server then shows', async () => {
  const { nextcloud, remote, sharing, folderId, person } = await kitchen();
  nextcloud.intercept(faults.dropRequest, { when: /^POST/, times: 1 });
  expect((await sharing.grant(folderId, person, VIEW)).problem).toBe('unreachable');

  const cutOff = (call, pass) => (nextcloud.intercept(faults.dropRequest, { times: 1 }), faults.dropReply(call, pass));
  nextcloud.intercept(cutOff, { when: /^POST/, times: 1 });
  expect((await sharing.grant(folderId, person, VIEW)).problem).toBe('unconfirmed');
  expect([(await sharing.grant(folderId, person, VIEW)).ok, nextcloud.web.shares(remote).length]).toEqual([true, 1]);
});

test('looking for public links stops short of the server’s throttling, and starts again later', async () => {
  const { clock, nextcloud, sharing, folderId } = await kitchen();
  const answers = [];
  for (let n = 0; n < 15; n++) answers.push((await sharing.publicLink(folderId)).value);
  expect([answers[0], answers.at(-1), nextcloud.throttle.refusals]).toEqual([null, 'unknown', 0]);
  await clock.advance(31 * 60_000);
  expect((await sharing.publicLink(folderId)).value).toBeNull();
});

test('a subfolder names those who have it through the folder around it, at no cost in throttling', async () => {
  const { nextcloud, bob, remote, phone, sharing } = await kitchen();
  nextcloud.web.addFolder('Baking', remote);
  nextcloud.web.share(remote, 'bakers', { group: true });
  const theirs = bob.addFolder('Club');
  bob.addFolder('Rides', theirs);
  bob.share(theirs, 'demo');
  await phone.sync.syncNow();
  const read = async (title) => (await sharing.read(await phone.folderId(title))).value;
  expect([await read('Baking'), await read('Rides'), nextcloud.throttle.strikes]).toMatchObject([
    { manages: true, shares: [], inherited: [{ folder: 'Kitchen', shares: [{ participant: { id: 'bakers' } }] }] },
    { manages: false, shares: [], inherited: [{ folder: 'Club', shares: [{ participant: { id: 'demo' } }] }] },
    0,
  ]);
});
