import { TYPED, walk, type Walker } from '../testing/walk';

async function explore({ phone, stop, press, type, tab, text, button, dialog }: Walker) {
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

walk({ name: 'browsing', legs: [explore], twoPanes: true });
