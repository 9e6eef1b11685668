import { TYPED, walk, type Walker } from '../testing/walk';

async function tidy({ phone, stop, press, choose, tab, dialog }: Walker) {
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

async function share({ phone, say, stop, press, choose, tab, type, button, text, dialog }: Walker) {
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

async function organise({ phone, stop, press, choose, tab, field, text, dialog }: Walker) {
  async function manage(kind: string, name: string, sheets: string[]) {
    const openMenu = () => press('Actions for {name}', { name });
    await openMenu();
    await stop(`${kind}, menu`, dialog);
    for (const sheet of sheets) {
      await choose(sheet);
      await stop(`${kind}, ${sheet}`, dialog);
      await press('Close');
      await openMenu();
    }
    await choose('Delete');
    await stop(`${kind}, Delete?`, dialog);
    await press('Delete');
  }
  await tab('browse');
  await field('Find a folder, tag or site').fill('Garden');
  await phone.page.getByTestId('browse-folder').nth(1).waitFor({ state: 'detached' });
  await manage('Folder', 'Garden', ['Rename', 'Move']);
  await field('Find a folder, tag or site').fill('');
  await press('Tags');
  await stop('Tags', field('Find a tag'));
  await field('Find a tag').fill('reading');
  await manage('Tag', 'reading', ['Rename', 'Merge']);
  await press('Back');

  await press('Duplicates');
  await stop('Duplicates', text('Review'));
  await text('Review').click();
  await stop('Duplicates, merge', dialog);
  await press('Merge');
  await stop('Duplicates, none', text('No duplicates'));
  await press('Back');

  await press('Trash');
  await stop('Trash', phone.page.getByTestId('trash-item'));
  await press('Empty the trash');
  await stop('Empty the trash?', dialog);
  await press('Delete for ever');
  await stop('Trash, empty', text('The trash is empty'));
  await press('Back');
  await tab('bookmarks');
}

walk({ name: 'organising', legs: [tidy, share, organise] });
