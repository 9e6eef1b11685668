import { expect, test } from 'vitest';
import { connectedPhone, EMPTY_LIBRARY, expectAccessible } from './testing';
import { foldersOnServer, libraryOf, onServer } from './testing/libraries';
import { pressInDialog } from './testing/steps';

const LINK = 'https://example.org/rye';

async function adding(library = EMPTY_LIBRARY, url = LINK) {
  const phone = await connectedPhone({ library });
  await phone.button('Add bookmark').click();
  await phone.field('URL').fill(url);
  return phone;
}

async function editing(library) {
  const phone = await connectedPhone({ library });
  await phone.cards.first().getByRole('button', { name: 'More actions' }).click();
  await phone.page.getByRole('menuitem', { name: 'Edit' }).click();
  return phone;
}

const texts = (phone, testId) => phone.page.getByTestId(testId).allInnerTexts();
const option = (phone, name) => phone.page.getByTestId('folder-option').and(phone.button(name));

test('acceptance check 4: typing "re" suggests both tags, the more used first', async () => {
  const phone = await adding(
    libraryOf([
      { url: 'https://example.com/1', tags: ['reading', 'bread'] },
      { url: 'https://example.com/2', tags: ['recipes', 'bread'] },
      { url: 'https://example.com/3', tags: ['recipes', 'bread'] },
    ]),
  );
  await phone.field('Tags').pressSequentially('re');
  await expect.poll(() => texts(phone, 'tag-suggestion')).toEqual(['recipes', 'reading']);

  await phone.page.getByTestId('tag-suggestion').last().click();
  await phone.field('Tags').fill(' Recipes ,ci/cd');
  await phone.field('Tags').press('Enter');
  await phone.button('Remove recipes').waitFor();
  expect(await phone.page.getByTestId('tag-chip').count()).toBe(2);
  await phone.field('Tags').fill('ci/cd, c++, 50%');
  await expectAccessible(phone);
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, LINK)?.tags).toEqual(['50%', 'c++', 'ci/cd', 'reading', 'recipes']);
});

test('acceptance check 5: a folder made on the Save screen reaches the server with the bookmark in it', async () => {
  const phone = await adding();
  await phone.button('Folder').click();
  await phone.button('New folder').click();
  await phone.field('Folder name').fill('Later');
  await phone.field('Folder name').press('Enter');
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, LINK)?.folders).toEqual(['Later']);
  expect(foldersOnServer(phone)).toEqual(['Later']);
});

test('acceptance check 6: a bookmark saved offline is pending, and is sent on coming online', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.setOffline(true);
  await phone.button('Add bookmark').click();
  await phone.field('URL').fill('example.org/rye');
  await phone.button('Save').click();
  await phone.see('Saved offline');
  await phone.page
    .getByTestId('sync-status')
    .filter({ hasText: /pending 1/i })
    .waitFor();
  expect(onServer(phone, LINK)).toBeUndefined();

  await phone.setOffline(false);
  await phone.synced();
  expect(onServer(phone, LINK).title).toBe(LINK);
});

test('a new folder can go inside another, found by search among many', async () => {
  const many = Array.from({ length: 2000 }, (_, at) => `Shelf ${at}`);
  const phone = await adding(libraryOf([], [...many, 'Travel', 'Travel/Cafés']));
  await phone.button('Folder').click();
  await option(phone, 'Shelf 0').waitFor();
  expect(await phone.page.getByTestId('folder-option').count()).toBeLessThan(100);
  await expectAccessible(phone);

  await phone.button('New folder').click();
  await phone.field('Folder name').press('Enter');
  await phone.see('Enter a name for the folder');
  await phone.field('Folder name').fill('Vienna');
  await phone.button('Inside').click();
  await phone.field('Find a folder').fill('CAFE');
  await option(phone, 'Cafés').click();
  await phone.button('Create').click();
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, LINK)?.folders).toEqual(['Travel/Cafés/Vienna']);
});

test('bad input is named beside its field and stays, and nothing is saved', async () => {
  const phone = await adding(EMPTY_LIBRARY, 'javascript:alert(1)');
  await phone.field('Title').fill('é'.repeat(515));
  await phone.field('Tags').fill('0');
  await phone.button('Save').click();
  await phone.see('Only http and https links can be saved');
  await phone.see('Remove 3 characters');
  await phone.see('The server would drop a tag named “0”');
  expect(await phone.field('Tags').inputValue()).toBe('0');
  await expectAccessible(phone);
  await phone.field('URL').fill('two words');
  await phone.see('This is not a link');

  await phone.button('Close').click();
  await phone.button('Keep editing').click();
  expect(await phone.field('Title').inputValue()).toHaveLength(515);
  await phone.button('Close').click();
  await phone.button('Discard').click();
  await phone.see('No bookmarks yet');
  expect(phone.nextcloud.web.bookmarks()).toEqual([]);
});

test('a slow title holds up nothing, arrives after Save, and never replaces a typed one', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.stretchTimers();
  const held = [];
  await phone.context.route('https://example.org/**', (route) => held.push(route));
  async function answer(title) {
    await expect.poll(() => held.length).toBe(1);
    await held.pop().fulfill({
      contentType: 'text/html',
      body: `<title>${title}</title>`,
      headers: { 'Access-Control-Allow-Origin': '*' },
    });
  }

  await phone.button('Add bookmark').click();
  await phone.field('URL').pressSequentially('example.org/rye');
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, LINK)?.title).toBe(LINK);
  await answer('Rye bread');
  await expect.poll(() => onServer(phone, LINK).title).toBe('Rye bread');
  expect(phone.requests.filter((url) => !url.startsWith(phone.origin))).toEqual([LINK]);

  await phone.button('Add bookmark').click();
  await phone.field('URL').fill('https://example.org/spelt');
  await phone.field('Title').fill('Mine');
  await answer('Theirs');
  await expect.poll(() => phone.field('Title').getAttribute('placeholder')).toBeNull();
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, 'https://example.org/spelt')?.title).toBe('Mine');
});

test('tracking is removed in plain sight, and one tap keeps it', async () => {
  const phone = await adding(EMPTY_LIBRARY, `${LINK}?q=a+b%20c&utm_source=mail#top`);
  await phone.see('Tracking will be removed');
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, `${LINK}?q=a+b%20c#top`)).toBeDefined();

  await phone.button('Add bookmark').click();
  await phone.field('URL').fill(`${LINK}?fbclid=1`);
  await phone.button('Keep').click();
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, `${LINK}?fbclid=1`)).toBeDefined();
});

test('typing a link that is saved adds to that bookmark and loses nothing', async () => {
  const stored = { url: LINK, title: 'Rye', description: 'old note', tags: ['bread'], folders: ['Kitchen'] };
  const phone = await adding(libraryOf([stored], ['Kitchen']), 'Example.org/rye/');
  await phone.see('Already saved');
  await phone.field('Tags').fill('later');
  await phone.field('Description').fill('new note');
  await phone.button('Save').click();
  await expect
    .poll(() => onServer(phone, LINK))
    .toMatchObject({ ...stored, description: 'old note\n\nnew note', tags: ['bread', 'later'] });
  expect(phone.nextcloud.web.bookmarks()).toHaveLength(1);
});

test('the tags and folder used for a site are offered', async () => {
  const phone = await adding(
    libraryOf(
      [
        { url: 'https://example.com/1', tags: ['news'] },
        { url: 'https://example.com/2', tags: ['news'] },
        { url: 'https://www.example.org/wheat', tags: ['bread'], folders: ['Kitchen'] },
      ],
      ['Kitchen'],
    ),
  );
  await expect.poll(() => texts(phone, 'tag-suggestion')).toEqual(['bread', 'news']);
  await phone.button('bread').click();
  await phone.page.getByTestId('folder-suggestion').click();
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, LINK)).toMatchObject({ tags: ['bread'], folders: ['Kitchen'] });
});

test('editing keeps an address that could not be typed, and the folders that were not touched', async () => {
  const url = 'ftp://files.example.org/pub/';
  const phone = await editing(libraryOf([{ url, title: 'Mirror', folders: ['A', 'B'] }], ['A', 'B', 'C', 'D']));
  await phone.button('Folder').click();
  await option(phone, 'C').click();
  await phone.button('Also file in…').click();
  await option(phone, 'D').click();
  await phone.field('Tags').fill('iso');
  await phone.button('Save').click();
  await expect
    .poll(() => onServer(phone, url))
    .toMatchObject({ title: 'Mirror', tags: ['iso'], folders: ['B', 'C', 'D'] });
});

test("editing refuses another bookmark's link, and Delete asks first", async () => {
  const phone = await editing(libraryOf([{ url: LINK }, { url: 'https://example.org/spelt' }]));
  await phone.field('URL').fill('https://example.org/spelt');
  await phone.button('Save').click();
  await phone.see('Another bookmark already has this URL');

  await phone.button('Delete').click();
  await pressInDialog(phone, 'Delete');
  await expect.poll(() => phone.nextcloud.web.trashed().map(({ url }) => url)).toEqual([LINK]);
  await expect.poll(() => phone.cards.filter({ visible: true }).count()).toBe(1);
});

test('notes that together are too long for a saved link are shown, not cut', async () => {
  const [old, added] = ['a', 'b'].map((letter) => letter.repeat(600));
  const phone = await adding(libraryOf([{ url: LINK, description: old }]));
  await phone.field('Description').fill(added);
  await phone.button('Save').click();
  await phone.see('What you entered has been added below.');
  expect(await phone.field('Description').inputValue()).toBe(`${old}\n\n${added}`);
  await phone.field('Description').fill('both');
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, LINK).description).toBe('both');
});
