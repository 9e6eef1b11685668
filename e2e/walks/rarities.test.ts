import { damageTable } from '../testing/damage';
import { libraryOf } from '../testing/libraries';
import { listOf } from '../testing/list';
import { TYPED, walk, type Walker } from '../testing/walk';

/** Enough bookmarks and months for the fast scroller. */
const LONG_LIBRARY = libraryOf(
  Array.from({ length: 120 }, (_, at) => {
    const added = Date.UTC(2023, 9, 20 - at) / 1000;
    return { title: TYPED.title, added, lastmodified: added };
  }),
);

async function scroll({ phone, stop }: Walker) {
  const { page } = phone;
  const [list, handle] = [listOf(phone), page.getByTestId('fast-scroller')];
  await phone.stretchTimers(1500);
  await list.scroller.evaluate((element) => (element.scrollTop = 1500));
  await stop('Fast scroller', handle);
  const { x, y } = (await handle.boundingBox())!;
  await list.drag(x + 10, y + 20, [0, 60], () => stop('Fast scroller, held', page.getByTestId('scroller-month')));
}

/** Leaves the library empty. */
async function massChanges({ phone, say, stop, press, tab, button, dialog }: Walker) {
  const { web } = phone.nextcloud;
  for (let at = 0; at < 60; at++) web.add({ url: `${TYPED.url}/${at % 30}?utm_source=${at}`, title: TYPED.title });
  await phone.page.reload();
  await phone.cards.first().waitFor();
  await tab('browse');
  await press('Duplicates');
  await press('Merge all');
  await stop('Merge all?', dialog);
  await press('Cancel');
  await tab('bookmarks');
  await phone.page.getByRole('button', { name: say('synced') }).waitFor();

  for (const { id } of web.bookmarks()) web.destroy(id);
  await phone.page.reload();
  await stop('List, most are gone', button('Upload again'));
  await press('Remove from phone');
}

async function changeAccount({ phone, say, stop, press, text, dialog }: Walker) {
  const { nextcloud } = phone;
  nextcloud.revoke();
  await phone.share(TYPED.url, TYPED.title);
  await press('Save');
  await press('Reconnect');
  nextcloud.addUser(TYPED.user);
  nextcloud.logins.browserUser = TYPED.user;
  await phone.approveLogin(say('Connect'));
  await stop('Switch account?', dialog);
  await press('Keep both');
  await stop('List, several accounts', phone.page.getByTestId('shown-account'));
  await phone.share(TYPED.url, TYPED.title);
  await stop('Save, several accounts', phone.page.getByTestId('account-option'));
  await press('Close');
  await press('Settings');
  await stop('Settings, several accounts', phone.page.getByTestId('account-option'));
  await press('Add account');
  await stop('Add account', text('Server address'));
  await press('Back');
  await press('Back');
  await phone.page.getByTestId('shown-account').click();
  await stop('Accounts', dialog);
  await phone.page.getByTestId('account-option').first().click();
  await text('Session revoked — reconnect').waitFor();
  await press('Settings');
  await press('Sign out');
  await dialog.waitFor();
  await press('Sign out');
  await text('No bookmarks yet — share a link here or tap +').waitFor();

  await press('Settings');
  await phone.setOffline(true);
  await press('Sign out');
  await dialog.waitFor();
  await press('Sign out');
  await stop('Connect, password not revoked', text('Open that page'));
  await phone.setOffline(false);
  await phone.approveLogin(say('Connect'));
  await text('No bookmarks yet — share a link here or tap +').waitFor();
}

async function cannotOpen({ phone, say, stop, press, button, dialog }: Walker) {
  await phone.page.getByRole('button', { name: say('synced') }).waitFor();
  await damageTable(phone, 'sqlite_schema');
  await stop('Damaged', button('Repair'));
  await press('Repair');
  await stop('Repaired', dialog);

  await phone.page.evaluate(() => localStorage.removeItem('secret.databaseKey'));
  await phone.page.reload();
  await stop("Can't open", button('Start over'));
  await press('Start over');
  await stop('Start over?', dialog);
}

walk({ name: 'rarities', legs: [scroll, massChanges, changeAccount, cannotOpen], library: LONG_LIBRARY });
