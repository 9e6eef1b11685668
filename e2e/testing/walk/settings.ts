import { TYPED } from './usersWords';
import type { Walker } from './walker';

export async function settings({ phone, stop, press, button, dialog }: Walker) {
  await press('Settings');
  await stop('Settings', button('Storage limit'));
  await press('Storage limit');
  await stop('Storage limit', dialog);
  await press('Close');
  await press('Clear');
  await stop('Clear copies?', dialog);
  await press('Cancel');

  await press('Open-source licences');
  const first = phone.page.getByRole('button', { name: /^@/ }).first();
  await stop('Licences', first);
  await first.click();
  await stop('Licence', dialog);
  await press('Close');
  await press('Back');
}

export async function organise({ phone, stop, press, choose, field, text, dialog }: Walker) {
  async function tidy(screen: string, search: string, name: string, sheets: string[]) {
    const openMenu = () => press('Actions for {name}', { name });
    await press(screen);
    await stop(screen, field(search));
    await field(search).fill(name);
    await openMenu();
    await stop(`${screen}, menu`, dialog);
    for (const sheet of sheets) {
      await choose(sheet);
      await stop(`${screen}, ${sheet}`, dialog);
      await press('Close');
      await openMenu();
    }
    await choose('Delete');
    await stop(`${screen}, Delete?`, dialog);
    await press('Delete');
    await press('Back');
  }
  await tidy('Folders', 'Find a folder', 'Garden', ['Rename', 'Move']);
  await tidy('Tags', 'Find a tag', 'reading', ['Rename', 'Merge']);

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
  await stop('Empty the trash?', text('Folders stay in the trash. Delete those in Nextcloud on the web.'));
  await press('Delete for ever');
  await press('Restore {name}', { name: 'Garden' });
  await stop('Trash, empty', text('The trash is empty'));
  await press('Back');
}

export async function transfer({ phone, stop, press, button, text }: Walker) {
  async function chooseFile(pressing: string, content: string) {
    const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), press(pressing)]);
    await chooser.setFiles({ name: TYPED.file, mimeType: 'text/html', buffer: Buffer.from(content) });
  }
  await press('Export');
  await stop('Export', text('CSV table'));
  await press('Back');

  await chooseFile('Import', '');
  await stop('Import, refused', text('This file is empty'));
  const links = ['https://example.org/tea', 'ftp://example.org/old'].map((url) => `<DT><A HREF="${url}"></A>`);
  await chooseFile('Choose a file', `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL>${links.join('')}</DL>`);
  await stop('Import, found', phone.page.getByTestId('import-confirm'));
  await press('Import');
  await stop('Import, finished', button('Show bookmarks'));
  await press('Show bookmarks');
}
