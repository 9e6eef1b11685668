import { expect, it } from 'vitest';
import { faults } from '../stand-in';
import { connectedPhone, EMPTY_LIBRARY, expectAccessible } from './testing';
import { damageTable } from './testing/damage';
import { addBookmark, openFromSettings, pressInDialog } from './testing/steps';

const UNSENT = { URL: 'https://example.org/unsent', Title: 'Not sent yet' };

async function revokedWithUnsentChange() {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  phone.nextcloud.revoke();
  await addBookmark(phone, UNSENT);
  await phone.see('Session revoked — reconnect');
  return phone;
}

const storedNames = ({ page }) => page.evaluate(() => Object.keys(localStorage));

it('a 401 stops sync until the user reconnects, which sends what was pending', async () => {
  const phone = await revokedWithUnsentChange();
  phone.nextcloud.log.length = 0;
  await phone.page.reload();
  await phone.see('Session revoked — reconnect');
  await phone.see('pending 1');
  expect(phone.nextcloud.log).toEqual([]);

  await phone.button('Reconnect').click();
  await phone.see('Sign in again as demo');
  await expectAccessible(phone);
  await phone.connect();
  expect(phone.nextcloud.web.find(UNSENT.URL).title).toBe(UNSENT.Title);
  expect(await phone.page.getByText('Session revoked').count()).toBe(0);
});

it('reconnecting as someone else asks before it drops a pending change, and never sends it', async () => {
  const phone = await revokedWithUnsentChange();
  const bob = phone.nextcloud.addUser('bob');
  bob.add({ url: 'https://example.org/bob', title: 'Belongs to Bob' });
  phone.nextcloud.logins.browserUser = 'bob';
  await phone.button('Reconnect').click();
  await phone.approveLogin();
  await phone.see('1 change has not reached demo');
  await pressInDialog(phone, 'Discard and switch');
  await phone.see('Belongs to Bob');
  await phone.synced();
  expect([await phone.cards.count(), bob.bookmarks().length]).toEqual([1, 1]);
});

it('a server at a new address gets the pending change once the user says that it is the same', async () => {
  const phone = await revokedWithUnsentChange();
  await phone.context.route('**/moved/**', (route) =>
    route.request().isNavigationRequest()
      ? route.fulfill({ status: 302, headers: { location: route.request().url().replace('/moved/', '/nextcloud/') } })
      : route.continue({ url: route.request().url().replace('/moved/', '/nextcloud/') }),
  );
  await phone.button('Reconnect').click();
  await phone.field('Server address').fill(`${phone.origin}/moved`);
  await phone.approveLogin();
  await phone.see('Has your server moved?');
  await expectAccessible(phone);
  await phone.screenshot('accounts-moved');
  await pressInDialog(phone, 'It is the same server');
  await phone.synced();
  expect(phone.nextcloud.web.find(UNSENT.URL).title).toBe(UNSENT.Title);
});

it('a damaged database is repaired with its pending change, and the log says so without naming anything', async () => {
  const phone = await connectedPhone();
  const mend = phone.nextcloud.intercept(faults.dropRequest);
  await addBookmark(phone, UNSENT);
  await damageTable(phone, 'bookmarks');
  await phone.see('The copy on this phone is damaged');
  await expectAccessible(phone);
  await phone.screenshot('accounts-damaged');
  mend();
  await phone.button('Repair').click();
  await phone.see('1 unsent change was rescued');
  await phone.screenshot('accounts-repaired');
  await pressInDialog(phone, 'Done');
  await phone.see(UNSENT.Title);
  await phone.synced();
  expect(phone.nextcloud.web.find(UNSENT.URL).title).toBe(UNSENT.Title);

  await openFromSettings(phone, 'Log');
  await phone.see('repaired, changes kept: 1');
  await phone.screenshot('accounts-log');
  expect(await phone.page.getByTestId('log-entries').innerText()).not.toMatch(/example|127\.0|demo|Not sent/);
  await pressInDialog(phone, 'Share the log');
  await phone.see(/Tassel, web[^]*malformed/);
});

it('signing out erases a share that waits, so that the next account does not get it', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.page.evaluate(() => localStorage.removeItem('secret.databaseKey'));
  await phone.share('https://example.org/private');
  await phone.button('Start over').click();
  await pressInDialog(phone, 'Erase');
  await phone.field('Server address').waitFor();
  expect(await phone.page.getByText('What you shared').count()).toBe(0);
  await phone.connect();
  expect(await phone.field('URL').count()).toBe(0);
});

it('signing out asks first, then revokes the password and erases the library and settings', async () => {
  const phone = await connectedPhone();
  await phone.button('Settings').click();
  await phone.see(`demo @ ${phone.origin}/nextcloud`);
  await phone.page.getByRole('radio', { name: 'Dark' }).click();
  await expectAccessible(phone);
  await phone.button('Sign out').click();
  await pressInDialog(phone, 'Cancel');
  await phone.button('Sign out').click();
  await pressInDialog(phone, 'Sign out');

  await phone.field('Server address').waitFor();
  await expect.poll(() => phone.nextcloud.accounts.appPasswords.map(({ password }) => password)).toEqual(['demo']);
  expect(await storedNames(phone)).toEqual([]);
  // A database without its key would block this start.
  await phone.page.reload();
  await phone.field('Server address').waitFor();
});

it('signing out offline warns of unsent changes, still erases, and says how to revoke', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.setOffline(true);
  await addBookmark(phone, UNSENT);
  await openFromSettings(phone, 'Sign out');
  await phone.see('1 unsynced change will be lost');
  await pressInDialog(phone, 'Sign out');
  await phone.see('revoke “Tassel” under Devices & sessions');
  expect(await storedNames(phone)).toEqual(['secret.unrevoked']);

  await phone.setOffline(false);
  await phone.page.reload();
  await phone.see('Signed out, but the app password may still be valid');
  await phone.button('Dismiss').click();
  await expect.poll(() => storedNames(phone)).toEqual([]);
  await phone.connect();
  expect([await phone.cards.count(), phone.nextcloud.web.bookmarks().length]).toEqual([0, 0]);
});

it('an Undo does not outlive the library that it would change', async () => {
  const phone = await connectedPhone();
  await phone.button('More actions').first().click();
  await phone.stretchTimers();
  await phone.page.getByRole('menuitem', { name: 'Delete' }).click();
  await phone.button('Undo').waitFor();
  await phone.button('Settings').click();
  // The toast lies over this row.
  await phone.button('Sign out').press('Enter');
  await pressInDialog(phone, 'Sign out');
  await phone.field('Server address').waitFor();
  expect(await phone.button('Undo').count()).toBe(0);
});

it('a lost key blocks the app, and only the user can erase what it guarded', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.page.evaluate(() => localStorage.removeItem('secret.databaseKey'));
  await phone.page.reload();
  await phone.see('The key to your bookmarks is gone');
  await expectAccessible(phone);
  await phone.button('Try again').click();
  await phone.see("That didn't help");
  await phone.button('Start over').click();
  await pressInDialog(phone, 'Erase');
  await phone.connect();
});
