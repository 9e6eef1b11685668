import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { connectedPhone, EMPTY_LIBRARY, expectAccessible } from './testing';

const FILE = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<DL><p>
<DT><H3>Küche</H3>
<DL><p><DT><A HREF="https://example.org/rye" ADD_DATE="1700000000" TAGS="bread,slow food">Rye &amp; caraway</A>
<DD>Needs two days
</DL><p>
<DT><A HREF="https://example.org/tea" TOREAD="1" LAST_VISIT="1700000001">=Tea</A>
<DT><A HREF="javascript:void(0)">Bookmarklet</A>
</DL><p>`;

async function choose(phone, button: string, name: string, content: string | Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button(button).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test.each(['light', 'dark'])('import offline, export, and find it all on the server (%s)', async (colorScheme) => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY, browser: { colorScheme } });
  await phone.setOffline(true);
  await phone.button('Settings').click();
  await choose(phone, 'Import', 'photo.png', Buffer.from([0x89, 0x50, 0, 0xff]));
  await phone.see('This is not a text file. It may be a picture or a document.');
  await phone.screenshot(`import-refused-${colorScheme}`);

  await choose(phone, 'Choose a file', 'bookmarks.html', FILE);
  await phone.see('2 links');
  await phone.see('last_visit');
  await phone.button('Folder').click();
  await phone.button('New folder').click();
  await phone.field('Folder name').fill('Old');
  await phone.field('Folder name').press('Enter');
  await phone.see(/^Old$/);
  await phone.see('Skipped: not an http or https link');
  await expectAccessible(phone);
  await phone.screenshot(`import-found-${colorScheme}`);
  await phone.page.getByTestId('import-confirm').click();
  await phone.see('Import finished');
  await phone.screenshot(`import-done-${colorScheme}`);

  await phone.button('Back').click();
  await phone.button('Export').click();
  await phone.page.getByRole('radio', { name: 'CSV table' }).click();
  await expectAccessible(phone);
  await phone.screenshot(`export-${colorScheme}`);
  const download = phone.page.waitForEvent('download');
  await phone.button('Export').click();
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toContain('"Rye & caraway","Needs two days","bread, slow food","Old / Küche","2023-11-14T22:13:20Z"');
  expect(csv).toContain(`"'=Tea"`);

  await phone.setOffline(false);
  const { web } = phone.nextcloud;
  await expect.poll(() => web.bookmarks().length).toBe(2);
  await phone.button('Back').click();
  await phone.button('Back').click();
  await phone.synced();
  expect(web.find('https://example.org/tea').tags).toEqual(['read-later']);
  expect(web.find('https://example.org/rye')).toMatchObject({
    title: 'Rye & caraway',
    description: 'Needs two days',
    added: 1700000000,
    folders: [web.folders().find((folder) => folder.title === 'Küche').id],
  });
});

test("an export is named after the day on the phone's calendar", async () => {
  const phone = await connectedPhone({ browser: { timezoneId: 'America/Los_Angeles' } });
  await phone.page.clock.setFixedTime('2027-03-04T21:00:00-08:00');
  await phone.button('Settings').click();
  await phone.button('Export').click();
  await phone.see('Export bookmarks');
  const download = phone.page.waitForEvent('download');
  await phone.button('Export').click();
  expect((await download).suggestedFilename()).toBe('bookmarks-2027-03-04.html');
});
