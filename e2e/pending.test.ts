import { expect, it } from 'vitest';
import { faults } from '../stand-in';
import { connectedPhone, EMPTY_LIBRARY, expectAccessible } from './testing';
import { addBookmark, openFromSettings, pressInDialog } from './testing/steps';

const BREAD = { URL: 'https://example.org/bread', Title: 'Bread', Description: 'Feed the starter twice' };

it('says what waits and why, and discards a change only after asking', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.setOffline(true);
  await addBookmark(phone, BREAD);
  await addBookmark(phone, { URL: 'https://example.org/tea', Title: 'Tea' });
  await openFromSettings(phone, 'Pending changes');
  await phone.see('2 changes are safe on this phone');
  await phone.see('This phone is offline');
  await expectAccessible(phone);

  await phone.button('Discard: Tea').click();
  await pressInDialog(phone, 'Discard');
  await expect.poll(() => phone.page.getByTestId('pending-change').count()).toBe(1);
  await phone.setOffline(false);
  await phone.see('Nothing is waiting');
  expect(phone.nextcloud.web.bookmarks().map(({ title }) => title)).toEqual(['Bread']);
});

it.each(['Retry', 'Edit'])('a refused change keeps its text, and goes through after %s', async (remedy) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const phone = await connectedPhone({ library: EMPTY_LIBRARY, browser: { permissions } });
  const allow = phone.nextcloud.intercept(faults.status(403), { when: /^POST bookmark/ });
  await addBookmark(phone, BREAD);
  await phone.button('Review').click();
  await phone.see("You don't have permission");
  await expectAccessible(phone);
  await phone.button('Copy text: Bread').click();
  await phone.see('Text copied');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toContain(BREAD.Description);

  allow();
  await phone.button(`${remedy}: Bread`).click();
  if (remedy === 'Edit') {
    await phone.field('Title').fill('Rye');
    await phone.button('Save').click();
  }
  await phone.see('Nothing is waiting');
  const title = remedy === 'Edit' ? 'Rye' : 'Bread';
  expect(phone.nextcloud.web.bookmarks()).toMatchObject([{ title, description: BREAD.Description }]);
});

it('a change that a firewall stops is named at once, and its correction takes its place', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  phone.nextcloud.intercept(faults.proxyPage(403), { when: ({ body }) => body.includes('starter') });
  await addBookmark(phone, BREAD);
  await addBookmark(phone, { URL: 'https://example.org/tea', Title: 'Tea' });
  await phone.see('pending 1');
  await phone.button('Review').click();
  await phone.see('A firewall may object to its text');
  await phone.button('Edit: Bread').click();
  await phone.field('Description').fill('Feed it twice');
  await phone.button('Save').click();
  await phone.see('Nothing is waiting');
  expect(phone.nextcloud.web.find(BREAD.URL)).toMatchObject({ title: 'Bread', description: 'Feed it twice' });
});

it('a server that fails on everything is named as the cause, and a waiting edit shows its new value', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await addBookmark(phone, BREAD);
  await expect.poll(() => phone.nextcloud.web.bookmarks().length).toBe(1);
  await phone.synced();
  phone.nextcloud.intercept(faults.status(500));
  await phone.button('More actions').click();
  await phone.page.getByRole('menuitem', { name: 'Edit' }).click();
  await phone.field('Title').fill('Rye');
  await phone.button('Save').click();
  await phone.button('pending 1').click();
  await phone.see('The server answered with an error');
  await phone.see('New title: Rye');
  await phone.page.waitForTimeout(500);
  await phone.button('Discard: Rye').click();
  await pressInDialog(phone, 'Discard');
  await phone.button('Back').click();
  await phone.see('server error');
});

it('a conflict shows the text that the local edit replaced', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await addBookmark(phone, BREAD);
  await expect.poll(() => phone.nextcloud.web.bookmarks().length).toBe(1);
  await phone.synced();
  await phone.setOffline(true);
  phone.nextcloud.web.edit(phone.nextcloud.web.find(BREAD.URL).id, { description: 'Written on the web' });
  await phone.button('More actions').click();
  await phone.page.getByRole('menuitem', { name: 'Edit' }).click();
  await phone.field('Description').fill('Written on the phone');
  await phone.button('Save').click();
  await phone.see('pending 1');
  await phone.setOffline(false);

  await phone.button('Review').click();
  await phone.see('Written on the web');
  await expectAccessible(phone);
  expect(phone.nextcloud.web.find(BREAD.URL).description).toBe('Written on the phone');
  await phone.button('Dismiss: Bread').click();
  await phone.see('Nothing is waiting');
});
