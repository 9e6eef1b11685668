import { TYPED } from './usersWords';
import type { Walker } from './walker';

export async function tidy({ phone, stop, press, choose, tab, dialog }: Walker) {
  await press('More actions');
  await choose('Similar');
  await stop('Similar', dialog);
  await press('Close');
  await tab('browse');
  await press('Tidy');
  await stop('Tidy', phone.page.getByTestId('tidy-bookmark'));
  await press('Back');
  await tab('bookmarks');
}

export async function share({ phone, say, stop, press, choose, tab, type, button, text, dialog }: Walker) {
  const { page, nextcloud } = phone;
  const agree = (label: string) => dialog.getByRole('button', { name: say(label), exact: true }).click();
  nextcloud.addUser(TYPED.user);
  await tab('browse');
  await type('Find a folder, tag or site', 'Garden');
  await press('Actions for {name}', { name: 'Garden' });
  await choose('Share');
  await stop('Sharing', button('Make public link'));
  await press('Share with a person or group');
  await type('Name or email address', TYPED.user);
  await stop('Sharing, people', page.getByTestId('person'));
  await page.getByTestId('person').click();
  await stop('Sharing, rights', text('Can edit'));
  await agree('Share');
  await page.getByTestId('share').waitFor();
  await press('Make public link');
  await stop('Sharing, make public?', dialog);
  await agree('Make public link');
  await stop('Sharing, shared', page.getByTestId('public-link'));
  nextcloud.web.unshare(nextcloud.web.folders().find(({ title }) => title === 'Garden')!.id);
  await press('Back');
  await type('Find a folder, tag or site', '');
  await tab('bookmarks');
}
