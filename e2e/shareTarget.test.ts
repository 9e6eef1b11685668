import { expect, test } from 'vitest';
import { connectedPhone, EMPTY_LIBRARY, expectAccessible } from './testing';
import { libraryOf, onServer } from './testing/libraries';
import { pressInDialog } from './testing/steps';

const LINK = 'https://example.org/kettle';

test('acceptance check 3: a shared article opens filled in, and Save puts it on the server', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.share(LINK, 'Descaling a kettle 🍞');
  expect(await phone.field('URL').inputValue()).toBe(LINK);
  expect(await phone.field('Title').inputValue()).toBe('Descaling a kettle 🍞');
  await phone.button('Save').click();
  await phone.see(/^Saved$/);
  await expect.poll(() => onServer(phone, LINK)?.title).toBe('Descaling a kettle 🍞');
});

test("a bare link gets its page's title, and the next share is offered the last folder", async () => {
  const phone = await connectedPhone({ library: libraryOf([], ['Later']) });
  await phone.share(`${phone.origin}/pages/sourdough`);
  await expect.poll(() => phone.field('Title').inputValue()).toMatch(/sourdough loaf/);
  await phone.button('Folder').click();
  await phone.button('Later').click();
  await phone.button('Save').click();
  await phone.see(/^Saved$/);

  await phone.share(`Descaling ${LINK}`);
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, LINK)).toMatchObject({ title: 'Descaling', folders: ['Later'] });
});

test('a link that is saved opens for editing', async () => {
  const phone = await connectedPhone({ library: libraryOf([{ url: LINK, title: 'My title' }]) });
  await phone.share('https://Example.org/kettle/?utm_source=app', 'Their title');
  await phone.see('Already saved');
  expect(await phone.field('Title').inputValue()).toBe('My title');
  await phone.field('Description').fill('vinegar');
  await phone.button('Save').click();
  await expect.poll(() => phone.nextcloud.web.bookmarks()).toMatchObject([{ url: LINK, description: 'vinegar' }]);
});

test('text with no link says so, and a link can be typed instead', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.share('buy flour');
  await phone.see('No link found in shared text');
  await expectAccessible(phone);
  await phone.button('Type a link').click();
  expect(await phone.field('URL').inputValue()).toBe('');
});

test('the other links of a share are offered, and get the same tags', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  const [first, second, third] = [101, 102, 103].map((item) => `https://example.org/item,${item}.html`);
  await phone.share(`${first}\nKettle: ${second}\n${third}`);
  expect(await phone.field('URL').inputValue()).toBe(first);
  await phone.see('2 more links were shared');
  await phone.page.getByRole('checkbox', { name: 'Kettle' }).click();
  await phone.field('Tags').fill('shop');
  await expectAccessible(phone);
  await phone.button('Save').click();
  await phone.see(/^Saved$/);
  await expect
    .poll(() => [first, second].map((url) => onServer(phone, url)))
    .toMatchObject([{ tags: ['shop'] }, { title: 'Kettle', tags: ['shop'] }]);
  await phone.synced();
  expect(onServer(phone, third)).toBeUndefined();
});

test("the page's own title replaces the words around a shared or pasted link", async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  const page = `${phone.origin}/pages/sourdough`;
  await phone.button('Add bookmark').click();
  await phone.field('URL').fill(`${page} is worth a look`);
  await expect.poll(() => phone.field('URL').inputValue()).toBe(page);
  await expect.poll(() => phone.field('Title').inputValue()).toMatch(/sourdough loaf/);
  await phone.button('Close').click();
  await phone.button('Discard').click();

  await phone.share(`Check this out ${page}`);
  await expect.poll(() => phone.field('Title').inputValue()).toMatch(/sourdough loaf/);
});

test('a file dropped on the page opens in Import', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.page.evaluate((link) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([link], 'links.txt'));
    document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }));
  }, LINK);
  await phone.page.getByTestId('import-confirm').click();
  await expect.poll(() => onServer(phone, LINK)).toBeTruthy();
});

test('a link in the trash opens with what it had, and what the form shows is saved', async () => {
  const had = { url: LINK, title: 'My title', description: 'vinegar', tags: ['home', 'old'], folders: ['Kitchen'] };
  const phone = await connectedPhone({ library: libraryOf([had], ['Kitchen']) });
  await phone.share(LINK);
  await phone.button('Delete').click();
  await pressInDialog(phone, 'Delete');
  await expect.poll(() => phone.nextcloud.web.trashed()).toHaveLength(1);
  await phone.synced();

  await phone.share(LINK, 'Their title');
  await phone.see('In the trash. Saving brings it back.');
  expect(await phone.field('Title').inputValue()).toBe('My title');
  await phone.field('Description').fill('lemon');
  await phone.button('Remove old').click();
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, LINK)).toMatchObject({ ...had, description: 'lemon', tags: ['home'] });
  await phone.synced();
  expect(await phone.page.getByText(/conflict|brought back/i).count()).toBe(0);
});
