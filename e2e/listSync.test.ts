import { expect, test } from 'vitest';
import { connectedPhone, expectAccessible, type Phone } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';

const many = (length: number) => libraryOf(Array.from({ length }, () => ({})));

async function comeBack(phone: Phone) {
  await phone.toBackground();
  await phone.toForeground();
}

async function rename(phone: Phone, from: string, to: string) {
  await listOf(phone).choose(from, 'Edit');
  await phone.field('Title').fill(to);
  await phone.button('Save').click();
}

test('the indicator follows sync, and a conflict is pointed out', async () => {
  const phone = await connectedPhone({ library: many(2) });
  const list = listOf(phone);
  await phone.setOffline(true);
  await expect.poll(list.status).toBe('offline');
  await rename(phone, 'Link 1', 'Mine');
  await expect.poll(list.status).toBe('pending 1');
  await list.card('Mine').getByTestId('mark-pending').waitFor();

  const { web } = phone.nextcloud;
  web.edit(web.find('https://example.org/1').id, { title: 'Theirs' });
  const held = phone.nextcloud.hold(/^PUT/);
  await phone.setOffline(false);
  await phone.see('syncing');
  held.release();
  await phone.see('A conflict came up. Your edit was kept.');
  await expectAccessible(phone);
  await phone.button('Dismiss').click();
  await phone.page.getByTestId('conflict-banner').waitFor({ state: 'detached' });
  await phone.synced();
});

test('a revoked session shows its banner until the user reconnects', async () => {
  const phone = await connectedPhone({ library: many(1) });
  phone.nextcloud.revoke();
  await comeBack(phone);
  await phone.see('Session revoked — reconnect');
  await expectAccessible(phone);
  await phone.button('Reconnect').click();
  await phone.approveLogin(/^(Rec|C)onnect$/);
  await phone.synced();
  expect(await phone.page.getByText('Session revoked').count()).toBe(0);
});

test('when most of the library vanishes, the list asks before removing it', async () => {
  const phone = await connectedPhone({ library: many(60) });
  const { web } = phone.nextcloud;
  for (const { id } of web.bookmarks().slice(1)) web.destroy(id);
  await comeBack(phone);
  await phone.see('59 of your 60 bookmarks are gone from the server');
  await phone.see(/^60 bookmarks$/);
  await phone.button('Remove from phone').click();
  await expect.poll(listOf(phone).titles).toEqual(['Link 0']);
});

test('a new bookmark shows at the top, but does not move a list that was scrolled', async () => {
  const phone = await connectedPhone({ library: many(1000) });
  const list = listOf(phone);
  const topOf = async (title: string) => Math.round((await list.card(title).boundingBox()).y);
  const first = await topOf('Link 0');
  phone.nextcloud.web.add({ url: 'https://example.org/new', title: 'New' });
  await comeBack(phone);
  await expect.poll(() => topOf('New')).toBe(first);

  const step = async () => {
    await list.scroller.evaluate((element) => void (element.scrollTop += 900));
    return (await list.titles()).some((title) => /^Link [4-9]\d\d$/.test(title));
  };
  await expect.poll(step, { interval: 30, timeout: 60_000 }).toBe(true);
  // The list corrects its place as it measures cards, so wait until it has come to rest.
  let last;
  const atRest = async () =>
    last === (last = String([await list.scroller.evaluate((element) => element.scrollTop), await list.titles()]));
  await expect.poll(atRest, { interval: 300 }).toBe(true);
  const titles = await list.titles();
  const numbers = titles.map((title) => Number(title.slice(5)));
  expect(numbers).toEqual([...new Set(numbers)].sort((a, b) => a - b));
  expect(numbers.length).toBeLessThan(40);

  const watched = titles[titles.length >> 1];
  const before = await topOf(watched);
  await phone.button('Settings').click();
  phone.nextcloud.web.add({ url: 'https://example.org/newer', title: 'Newer' });
  await comeBack(phone);
  await phone.button('Back').click();
  await phone.see('1,002 bookmarks');
  await expect.poll(atRest, { interval: 300 }).toBe(true);
  expect(await topOf(watched)).toBe(before);

  await list.scroller.evaluate((element) => void (element.scrollTop = 0));
  await expect.poll(() => topOf('Newer')).toBe(first);
});

test('a bookmark that cannot be read is counted, not dropped in silence', async () => {
  const phone = await connectedPhone({ library: many(2) });
  phone.nextcloud.web.add({ url: 'https://example.org/odd', tags: ['odd'] });
  phone.nextcloud.intercept(
    (_call, pass) => {
      const reply = pass();
      return { ...reply, body: Buffer.from(Buffer.from(reply.body).toString().replace('["odd"]', 'true')) };
    },
    { when: /^GET bookmark\?/ },
  );
  await comeBack(phone);
  const warning = phone.page.getByText(/^Your server sent 1 bookmark that Tassel can't read/).filter({ visible: true });
  await warning.waitFor();
  await phone.screenshot('unreadable-list');
  await phone.button('Dismiss').click();
  await warning.waitFor({ state: 'detached' });
  await phone.button('Toggle theme').click();
  await phone.button('Settings').click();
  await warning.waitFor();
  await phone.screenshot('unreadable-settings');
});
