import { expect, it } from 'vitest';
import { faults } from '../stand-in';
import { connectedPhone, expectAccessible, type Phone } from './testing';
import { addBookmark, openFromSettings, pressInDialog } from './testing/steps';

const [MINE, THEIRS] = ['Only for demo', 'Project Gutenberg'];
const LIBRARY = { folders: [], bookmarks: [] };
const SHARED = 'https://example.org/shared';

const option = ({ page }: Phone, name: string) =>
  page.getByTestId('account-option').filter({ hasText: name, visible: true });
const shown = ({ page }: Phone, name: string) => page.getByTestId('shown-account').filter({ hasText: name }).waitFor();

async function grantAsPartner(phone: Phone) {
  const [tab] = await Promise.all([phone.context.waitForEvent('page'), phone.button('Connect').click()]);
  return () => tab.getByRole('button', { name: 'Grant access as partner' }).click({ noWaitAfter: true });
}

/** The partner's account is on show. */
async function withBoth() {
  const phone = await connectedPhone({ partner: true, library: LIBRARY });
  const [demo, partner] = [phone.nextcloud.web, phone.nextcloud.addUser('partner')];
  demo.add({ url: 'https://example.org/mine', title: MINE, tags: ['private'], folders: [demo.addFolder('Diary')] });
  await openFromSettings(phone, 'Sync now');
  await phone.button('Add account').click();
  await (
    await grantAsPartner(phone)
  )();
  await phone.see(THEIRS);
  await phone.synced();
  return { phone, demo, partner };
}

async function switchTo(phone: Phone, name: string) {
  await phone.page.getByTestId('shown-account').click();
  await option(phone, name).click();
  await shown(phone, name);
}

it('each account keeps its own list and filter, and the one on show is there after a restart', async () => {
  const { phone } = await withBoth();
  await shown(phone, 'partner');
  expect(await phone.page.getByText(MINE).count()).toBe(0);
  await phone.page.getByTestId('filter-chip').filter({ hasText: 'hiking' }).click();
  await expect.poll(() => phone.cards.count()).toBe(2);
  await phone.screenshot('accounts-list');

  await phone.button('Settings').click();
  await option(phone, 'demo').waitFor();
  await expectAccessible(phone);
  await phone.screenshot('accounts-settings');
  await option(phone, 'demo').click();
  await phone.see(MINE);
  await phone.page.reload();
  await phone.see(MINE);
  await switchTo(phone, 'partner');
  await expect.poll(() => phone.cards.count()).toBe(2);
});

it('a share chooses its account, takes along what was typed, and remembers the choice', async () => {
  const { phone, demo, partner } = await withBoth();
  await phone.share(SHARED, 'Shared page');
  await phone.field('Description').fill('Typed first');
  await option(phone, 'demo').click();
  await phone.button('Folder').click();
  await phone.page.getByTestId('folder-option').filter({ hasText: 'Diary' }).waitFor();
  expect(await phone.page.getByTestId('folder-option').filter({ hasText: 'Walks' }).count()).toBe(0);
  await phone.page.getByTestId('folder-option').filter({ hasText: 'Diary' }).click();

  await phone.page.reload();
  await expect.poll(() => phone.field('Description').inputValue(), { timeout: 30_000 }).toBe('Typed first');
  await expectAccessible(phone);
  await phone.screenshot('accounts-save');
  await phone.button('Save').click();
  const saved = { title: 'Shared page', description: 'Typed first', folders: [demo.folders()[0].id] };
  await expect.poll(() => demo.find(SHARED), { timeout: 30_000 }).toMatchObject(saved);
  await shown(phone, 'partner');

  await phone.share(`${SHARED}/2`, 'Another');
  await phone.button('Save').click();
  await expect.poll(() => demo.find(`${SHARED}/2`), { timeout: 30_000 }).toBeDefined();
  expect(partner.bookmarks()).toHaveLength(5);
});

it('changes of an account that is not on show are sent, and a revoked one holds up no other', async () => {
  const { phone, demo, partner } = await withBoth();
  const mend = phone.nextcloud.intercept(faults.dropRequest);
  await addBookmark(phone, { URL: 'https://example.org/theirs', Title: 'For partner' });
  await switchTo(phone, 'demo');
  await addBookmark(phone, { URL: 'https://example.org/unsent', Title: 'For demo' });
  phone.nextcloud.revoke('demo');
  await phone.page.goto('/pages/site.css');
  mend();
  await phone.page.goto('/');
  await phone.see('Session revoked — reconnect');
  await expect.poll(() => partner.find('https://example.org/theirs'), { timeout: 30_000 }).toBeDefined();
  expect([demo.bookmarks().length, partner.bookmarks().length]).toEqual([1, 6]);
  await switchTo(phone, 'partner');
  await phone.page.getByTestId('shown-account').click();
  await option(phone, 'Needs reconnecting').waitFor();
  await phone.screenshot('accounts-switcher');
});

it('signing out of one account leaves the other and the settings', async () => {
  const { phone } = await withBoth();
  await phone.button('Settings').click();
  await phone.page.getByRole('radio', { name: 'Dark' }).click();
  await phone.button('Sign out').click();
  await phone.see('your other accounts stay');
  await pressInDialog(phone, 'Sign out');
  await phone.see(MINE);
  await phone.page.reload();
  await phone.see(MINE);
  await phone.button('Settings').click();
  await phone.page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();
  expect(await phone.page.getByTestId('account-option').count()).toBe(0);
  expect(phone.nextcloud.accounts.appPasswords.filter(({ client }) => client)).toMatchObject([{ user: 'demo' }]);
});

it('adding an account goes on after a restart', async () => {
  const phone = await connectedPhone({ partner: true, library: LIBRARY });
  await openFromSettings(phone, 'Add account');
  const grant = await grantAsPartner(phone);
  await phone.page.reload();
  await phone.see('Waiting for approval');
  await expectAccessible(phone);
  await phone.screenshot('accounts-resumed');
  await grant();
  await phone.see(THEIRS);
  await expect.poll(() => phone.page.getByRole('dialog').count()).toBe(0);
});
