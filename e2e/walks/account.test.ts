import { faults } from '../../stand-in';
import { walk, type Walker } from '../testing/walk';

async function connect({ phone, stop, press, button, text, field }: Walker) {
  await stop('Connect', field('Server address'));
  await press('Add a header for an access proxy');
  await field('Header {number} name', { number: 1 }).fill('a b');
  await press('Connect');
  await stop('Connect, a wrong header', text("A header's name has no spaces, colons or accents"));
  await press('Remove header {number}', { number: 1 });

  const mend = phone.nextcloud.intercept(faults.dropRequest);
  await press('Connect');
  await stop('Connect, no server', text("Can't reach server"));
  mend();

  const [tab] = await Promise.all([phone.context.waitForEvent('page'), press('Connect')]);
  await stop('Connect, waiting', text('Waiting for approval'));
  await tab.getByRole('button', { name: 'Grant access', exact: true }).click({ noWaitAfter: true });
  await phone.page.bringToFront();
  await button('synced').waitFor();
}

async function lock({ phone, say, stop, press, button, control }: Walker) {
  await press('Settings');
  await control('switch', say('App lock')).click();
  await phone.button('Approve').click();
  await phone.page.getByRole('switch', { name: say('App lock'), checked: true }).waitFor();
  await phone.toBackground();
  await stop('Lock', button('Unlock'));
  await phone.toForeground();
  await phone.button('Approve').click();
  await control('switch', say('App lock')).click();
  await phone.button('Approve').click();
  await press('Back');
}

async function signOut({ phone, say, stop, press, text, dialog }: Walker) {
  phone.nextcloud.revoke();
  await phone.page.reload();
  await stop('List, session revoked', text('Session revoked — reconnect'));
  await press('Reconnect');
  await stop('Reconnect', text('Server address'));
  await press('Back');

  await press('Settings');
  await press('Sign out');
  await stop('Sign out?', dialog);
  await press('Sign out');
  const { web } = phone.nextcloud;
  for (const { id } of web.bookmarks()) web.destroy(id);
  await phone.approveLogin(say('Connect'));
  await stop('List, empty', text('No bookmarks yet — share a link here or tap +'));
}

walk({ name: 'account', legs: [connect, lock, signOut], signedOut: true, twoPanes: true });
