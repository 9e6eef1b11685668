import { TYPED, walk, type Walker } from '../testing/walk';

async function settings({ phone, stop, press, button, dialog }: Walker) {
  await press('Settings');
  await stop('Settings', button('Storage limit'));
  await press('Its tag');
  await stop('The tag of Read later', dialog);
  await press('Close');
  await press('Download ahead');
  await stop('Download ahead', dialog);
  await press('Close');
  await press('Storage limit');
  await stop('Storage limit', dialog);
  await press('Close');
  await press('Clear');
  await stop('Clear copies?', dialog);
  await press('Cancel');

  await press('Log');
  await stop('Log', dialog);
  await press('Close');

  await press('Open-source licences');
  const first = phone.page.getByRole('button', { name: /^@/ }).first();
  await stop('Licences', first);
  await first.click();
  await stop('Licence', dialog);
  await press('Close');
  await press('Back');
}

async function transfer({ phone, stop, press, button, text }: Walker) {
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

walk({ name: 'settings', legs: [settings, transfer] });
