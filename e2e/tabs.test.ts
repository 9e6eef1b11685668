import { expect, test } from 'vitest';
import { connectedPhone, expectAccessible, VIEWPORTS } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';

const MANY = libraryOf(Array.from({ length: 60 }, (_, at) => ({ tags: at === 3 ? ['read-later'] : [] })));

test('a tab keeps its place, and pressed again goes to the top and then to Search', async () => {
  const phone = await connectedPhone({ library: MANY });
  const { page } = phone;
  const scroller = listOf(phone).scroller.first();
  const offset = () => scroller.evaluate((list) => list.scrollTop);
  await scroller.evaluate((list) => void (list.scrollTop = 900));
  await phone.button('Link 14').waitFor();

  await page.getByTestId('tab-read-later').click();
  await phone.see('1 bookmark');
  expect(await phone.cards.filter({ visible: true }).allInnerTexts()).toEqual([expect.stringContaining('Link 3')]);
  await expectAccessible(phone);
  await page.goBack();
  await phone.button('Add bookmark').waitFor();
  expect(await offset()).toBe(900);

  await page.getByTestId('tab-bookmarks').click();
  await expect.poll(offset).toBe(0);
  await phone.button('Link 0').waitFor();
  await expect
    .poll(async () => {
      await page.getByTestId('tab-bookmarks').click();
      return page.evaluate(() => document.activeElement?.ariaLabel);
    })
    .toBe('Search');
});

test('on a tablet the Reader stays while the tabs change, and the list can be hidden', async () => {
  const phone = await connectedPhone({ browser: { viewport: VIEWPORTS.tablet } });
  const reader = phone.page.getByTestId('article');
  await phone.button(/^Printing with sunlight/).click();
  await phone.page.getByTestId('tab-browse').click();
  const narrow = (await reader.boundingBox())!.width;
  await phone.button('Hide the list').click();
  await expect.poll(async () => (await reader.boundingBox())!.width).toBeGreaterThan(narrow + 300);
  await expectAccessible(phone);
  await phone.page.getByTestId('tab-bookmarks').click();
  await phone.button('Add bookmark').waitFor();
  expect((await reader.boundingBox())!.width).toBe(narrow);
});
