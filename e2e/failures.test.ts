import { expect, test } from 'vitest';
import { connectedPhone, expectAccessible, type Phone } from './testing';
import { libraryOf, onServer } from './testing/libraries';
import { listOf } from './testing/list';
import { openFromBrowse } from './testing/steps';

const LIBRARY = libraryOf(
  [
    { url: 'https://example.org/rye', title: 'Rye', tags: ['bread'], folders: ['Kitchen'] },
    { url: 'https://example.org/stale', title: 'Stale' },
  ],
  ['Kitchen'],
);
const READ_FAILED = "Couldn't read the library on this phone";
const CRASHED = "Tassel couldn't show this";

/** From the next load on, SQLite refuses every statement that the pattern in session storage matches. */
async function breakableDatabase({ page }: Phone) {
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (call) {
      const failing =
        sessionStorage.failing && call.method === 'all' && new RegExp(sessionStorage.failing).test(call.args[1]);
      post.call(this, failing ? { ...call, args: [call.args[0], 'SELECT * FROM unreadable'] } : call);
    };
  });
  await page.reload();
  return (pattern: string) => page.evaluate((value) => (sessionStorage.failing = value), pattern);
}

test('each screen says when the library cannot be read, and tries again', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  await listOf(phone).choose('Stale', 'Delete');
  await expect.poll(() => phone.nextcloud.web.trashed().length).toBe(1);
  const fail = await breakableDatabase(phone);
  await phone.synced();
  await openFromBrowse(phone);
  const screens = {
    Tags: 'bread',
    Duplicates: 'No duplicates',
    Trash: 'Stale',
    'Pending changes': 'Nothing is waiting',
  };
  for (const [row, content] of Object.entries(screens)) {
    if (row === 'Pending changes') {
      await phone.page.getByTestId('tab-bookmarks').click();
      await phone.button('Settings').click();
    }
    await phone.button(row).waitFor();
    await fail('.');
    await phone.button(row).click();
    await phone.see(READ_FAILED);
    await fail('');
    await phone.button('Try again').last().click();
    await phone.see(content);
    await phone.button('Back').click();
  }
});

test('a link can be saved while the folders cannot be read', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  await phone.page.getByTestId('filter-chip').filter({ hasText: 'Kitchen' }).click();
  const fail = await breakableDatabase(phone);
  await fail('FROM folders LEFT JOIN');
  await phone.page.reload();
  await phone.button('Add bookmark').click();
  await phone.field('URL').fill('https://example.org/oats');
  await phone.button('Folder').click();
  await phone.see(READ_FAILED);
  await phone.page.keyboard.press('Escape');
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, 'https://example.org/oats')?.folders).toEqual(['']);

  await openFromBrowse(phone);
  await phone.see(READ_FAILED);
  await expectAccessible(phone);
  await fail('');
  await phone.button('Try again').click();
  await phone.button('Actions for Kitchen').waitFor();
});

test('a screen or sheet that throws while it is drawn leaves the rest of the app working', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  // With the next click, or a late count would bring down the screen that is to be clicked.
  const breakNumbers = (broken: boolean) =>
    phone.page.evaluate((value) => {
      const numbers = Intl.NumberFormat.prototype;
      window.format ??= Object.getOwnPropertyDescriptor(numbers, 'format');
      const change = () => Object.defineProperty(numbers, 'format', value ? { get: () => undefined } : window.format);
      addEventListener('click', change, { capture: true, once: true });
    }, broken);

  await openFromBrowse(phone);
  await phone.button('Tags').waitFor();
  await breakNumbers(true);
  await phone.button('Tags').click();
  await phone.see(CRASHED);
  await expectAccessible(phone);
  await breakNumbers(false);
  await phone.button('Try again').click();
  await phone.button('bread').click();

  await phone.see('1 bookmark');
  await phone.page.getByTestId('tab-bookmarks').click();
  await breakNumbers(true);
  await phone.button('Browse filters').click();
  await phone.see(CRASHED);
  await breakNumbers(false);
  await phone.button('Close').last().click();
  await phone.button('Rye').waitFor();
});
