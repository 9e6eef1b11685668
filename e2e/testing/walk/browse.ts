import { TYPED } from './usersWords';
import type { Walker } from './walker';

export async function explore({ phone, stop, press, type, tab, text, button, dialog }: Walker) {
  await tab('read-later');
  await stop('Read later', button('Search here'));
  await press('Add a folder');
  await stop('Read later, add a folder', phone.page.getByTestId('folder-option'));
  await press('Close');
  await press('Search here');
  await type('Search', TYPED.nonsense);
  await stop('Read later, nothing found', text('Nothing matches'));
  await press('Stop searching');

  await tab('browse');
  await stop('Browse', phone.page.getByTestId('browse-folder'));
  await phone.button('Kitchen').click();
  await stop('Folder', phone.button('Baking'));
  await phone.button('Baking').click();
  await stop('Subfolder', button('Top level'));
  await press('Top level');
  await type('Find a folder, tag or site', 'ba');
  await stop('Browse, finding', phone.page.getByTestId('tag-row'));
  await type('Find a folder, tag or site', '');
  await press('New folder');
  await stop('Browse, new folder', dialog);
  await press('Close');

  await press('Sites');
  await stop('Sites', phone.page.getByTestId('site-row'));
  await press('Back');
  for (const collection of ['Starred', 'Broken']) {
    await press(collection);
    await stop(collection, button('Search here'));
    await press('Back');
  }
  await tab('bookmarks');
}

export async function organise({ phone, stop, press, choose, tab, field, text, dialog }: Walker) {
  async function tidy(kind: string, name: string, sheets: string[]) {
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
  await tidy('Folder', 'Garden', ['Rename', 'Move']);
  await field('Find a folder, tag or site').fill('');
  await press('Tags');
  await stop('Tags', field('Find a tag'));
  await field('Find a tag').fill('reading');
  await tidy('Tag', 'reading', ['Rename', 'Merge']);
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
