import { expect, it } from 'vitest';
import { faults } from '../stand-in';
import { expectAccessible, openPhone } from './testing';
import { openFromSettings } from './testing/steps';

const issuedPasswords = ({ nextcloud }) =>
  nextcloud.accounts.appPasswords.map(({ password }) => password).filter((password) => password !== 'demo');

it('acceptance check 1: first connect loads the list and keeps only an app token, in secure storage', async () => {
  const phone = await openPhone();
  expect(await phone.field('Server address').inputValue()).toBe(`${phone.origin}/nextcloud`);
  expect(await phone.page.locator('input').count()).toBe(1);
  await expectAccessible(phone);
  await phone.connect();

  await phone.see(`${phone.nextcloud.web.bookmarks().length} bookmarks`);
  await phone.see(phone.nextcloud.web.find(`${phone.origin}/pages/sourdough`).title);
  const [token] = issuedPasswords(phone);
  const stored = await phone.page.evaluate(() => Object.entries({ ...localStorage, ...sessionStorage }));
  expect(stored.filter(([, value]) => value.includes(token)).map(([name]) => name)).toEqual(['secret.login']);
  expect(await phone.context.cookies()).toEqual([]);

  await phone.page.reload();
  await phone.cards.first().waitFor();
});

it('acceptance check 2: a server without the add-on says so, and the user stays on Connect', async () => {
  const phone = await openPhone({ addOn: false });
  await phone.approveLogin();
  await phone.see('Bookmarks app not installed on this server');
  await phone.button('Connect').waitFor();
  expect(await phone.field('Server address').inputValue()).toBe(`${phone.origin}/nextcloud`);
  expect(issuedPasswords(phone)).toEqual([]);
  await expectAccessible(phone);
});

it('waits for approval until the user cancels', async () => {
  const phone = await openPhone({ browser: { colorScheme: 'dark' } });
  const [tab] = await Promise.all([phone.context.waitForEvent('page'), phone.button('Connect').click()]);
  await phone.see('Waiting for approval');
  await expectAccessible(phone);
  await phone.button('Cancel').click();
  await phone.field('Server address').waitFor();
  await expect.poll(() => tab.isClosed()).toBe(true);
  await phone.connect();
});

it('names what is wrong with the address or the server, and keeps what was typed', async () => {
  const phone = await openPhone();
  const address = phone.field('Server address');
  await address.fill('https://');
  await address.press('Enter');
  await phone.see('The address has no host name');
  expect(await address.inputValue()).toBe('https://');

  await address.fill(` ${phone.origin}/nextcloud/index.php/apps/files/?dir=/ `);
  const mend = phone.nextcloud.intercept(faults.dropRequest);
  await phone.button('Connect').click();
  await phone.see("Can't reach server");
  await phone.see('Nothing answered. Check the address and port, and that the server is running.');
  await address.fill(`${phone.origin.replace('http:', 'https:')}/nextcloud`);
  await phone.button('Connect').click();
  await phone.see('start the address with http://');
  await address.fill(`${phone.origin}/nextcloud`);
  mend();

  phone.nextcloud.switches.maintenance = true;
  await phone.button('Connect').click();
  await phone.see('maintenance mode');
  phone.nextcloud.switches.maintenance = false;
  await phone.connect();
});

it("sends an access proxy's header to its own server only, after checking it", async () => {
  const phone = await openPhone();
  await phone.button('Add a header for an access proxy').click();
  await phone.field('Header 1 name').fill('X Token');
  await phone.field('Header 1 value').fill('let-me-in');
  await phone.button('Connect').click();
  await phone.see("A header's name has no spaces");
  await expectAccessible(phone);

  await phone.field('Header 1 name').fill('X-Token');
  await phone.connect();
  const calls = phone.nextcloud.log.filter(({ route }) => !route.startsWith('login/v2/flow'));
  expect(new Set(calls.map(({ headers }) => headers['x-token']))).toEqual(new Set(['let-me-in']));

  await openFromSettings(phone, 'Sign in again');
  expect(await phone.field('Header 1 value').inputValue()).toBe('let-me-in');
  await phone.field('Server address').fill('other.example.org');
  await phone.field('Header 1 value').waitFor({ state: 'detached' });
});
