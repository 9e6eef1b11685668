import { expect, test } from 'vitest';
import { connectedPhone, openPhone, VIEWPORTS, type Phone } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';
import { addBookmark } from './testing/steps';

const links = (count: number) => libraryOf(Array.from({ length: count }, () => ({})));

/** So that two taps are a double tap, however busy the machine is. */
async function stopTime({ page }: Phone) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
}

test('the main job can be done by loose names alone, each of which finds one control', async () => {
  const phone = await openPhone();
  const { page } = phone;
  const press = (name: string) => page.getByRole('button', { name }).click();
  await page.getByLabel('Server address').fill(`${phone.origin}/nextcloud`);
  await phone.connect();
  await press('Toggle theme');
  await press('Add bookmark');
  await page.getByLabel('URL').fill('https://example.org/quince');
  await page.getByLabel('Title').fill('Quince');
  await page.getByLabel('Description').fill('jelly');
  await page.getByLabel('Tags').fill('rec');
  await page.getByTestId('tag-suggestion').filter({ hasText: 'recipes' }).click();
  await press('Folder');
  await press('New folder');
  await page.getByLabel('Folder name').fill('Later');
  await page.keyboard.press('Enter');
  await phone.see('Folder created');
  await press('Save');
  await page.getByLabel('Search').fill('JELLY');
  await expect.poll(() => phone.cards.count()).toBe(1);
  await press('More actions');
  await page.getByRole('menuitem', { name: 'Edit' }).click();
  expect(await page.getByLabel('Title').inputValue()).toBe('Quince');
  await press('Close');
  await press('Settings');
  await press('Export');
  const [file] = await Promise.all([page.waitForEvent('download'), press('Export')]);
  expect(file.suggestedFilename()).toMatch(/\.html$/);
});

test('cards are in the document in the order in which they are shown', async () => {
  const phone = await connectedPhone({ library: links(80) });
  const list = listOf(phone);
  await addBookmark(phone, { URL: 'https://example.org/new', Title: 'New' });
  await expect.poll(async () => (await list.titles()).slice(0, 3)).toEqual(['New', 'Link 0', 'Link 1']);
  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(0, 2000);
  await list.card('Link 30').waitFor();
  const tops = () => phone.cards.evaluateAll((cards) => cards.map((card) => card.getBoundingClientRect().top));
  // They are put in order when the scroll has ended.
  await expect.poll(async () => (await tops()).filter((top, at, all) => top < all[at - 1])).toEqual([]);
});

test('a double tap opens a menu, and neither chooses from it nor closes it', async () => {
  const phone = await connectedPhone({ library: links(8), privateWindow: true });
  const { page } = phone;
  await phone.button('More actions').nth(6).waitFor();
  await stopTime(phone);
  for (const card of [0, 6]) {
    const { x, y } = await phone.button('More actions').nth(card).boundingBox();
    await page.mouse.click(x + 24, y + 24);
    await page.getByRole('menu').waitFor();
    await page.mouse.click(x + 24, y + 24);
    await page.clock.runFor(1000);
    expect(await page.getByRole('menu').count()).toBe(1);
    await phone.button('Close').click();
  }
});

test('a tall sheet stays clear of the Undo toast, and stays put when that goes', async () => {
  const phone = await connectedPhone({ browser: { viewport: VIEWPORTS.smallPhone } });
  const { page } = phone;
  await phone.button('More actions').first().click();
  await phone.stretchTimers();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await phone.button('Undo').waitFor();
  await phone.button('Browse filters').click();
  await phone.button('Close').click({ trial: true });
  const toast = await page.getByTestId('toast').boundingBox();
  const sheetTop = () => page.getByRole('dialog').evaluate((sheet: HTMLElement) => sheet.offsetTop);
  const top = await sheetTop();
  expect(top).toBeGreaterThan(toast.y + toast.height);
  await phone.button('Undo').click();
  await page.getByTestId('toast').waitFor({ state: 'detached' });
  expect(await sheetTop()).toBe(top);
});

/** Once it is scrolled as far up as it goes. */
async function expectAbove(control, floating) {
  async function overlap() {
    await control.evaluate((element) => element.scrollIntoView({ block: 'start' }));
    const [{ y, height }, other] = [await control.boundingBox(), await floating.boundingBox()];
    return Math.floor(y + height - other.y);
  }
  await expect.poll(overlap).toBeLessThanOrEqual(0);
}

test('the last row of a screen can be scrolled out from under the Undo toast', async () => {
  const phone = await connectedPhone({ browser: { viewport: VIEWPORTS.smallPhone } });
  await phone.stretchTimers();
  await phone.button('More actions').first().click();
  await phone.page.getByRole('menuitem', { name: 'Delete' }).click();
  await phone.button('Undo').waitFor();
  await phone.button('Settings').click();
  await expectAbove(phone.button('Sign out'), phone.page.getByTestId('toast'));
});

test('in a low window the add button covers no banner', async () => {
  const library = libraryOf(Array.from({ length: 12 }, () => ({})));
  const phone = await connectedPhone({ library, browser: { viewport: { width: 740, height: 360 } } });
  for (const { id } of phone.nextcloud.web.bookmarks()) phone.nextcloud.web.destroy(id);
  await phone.page.reload();
  await expectAbove(phone.button('Remove from phone'), phone.button('Add bookmark'));
});

test('a double tap on Connect does not cancel', async () => {
  const phone = await openPhone({ privateWindow: true });
  const { x, y } = await phone.button('Connect').boundingBox();
  await stopTime(phone);
  await phone.page.mouse.click(x + 24, y + 24);
  await phone.button('Cancel').waitFor();
  await phone.page.mouse.click(x + 24, y + 24);
  expect(await phone.button('Connect').count()).toBe(0);
  await phone.page.clock.resume();
  await phone.see('Waiting for approval');
});

test("the browser's Back closes a sheet, asks about a form, leaves a screen, and only then the app", async () => {
  const phone = await connectedPhone({ library: links(1) });
  const back = () => phone.page.evaluate(() => history.back());
  await phone.button('Add bookmark').click();
  await phone.field('Title').fill('Half typed');
  await phone.button('Folder').click();
  await phone.button('New folder').waitFor();
  await back();
  await phone.button('Save').waitFor();
  await back();
  await phone.button('Discard').click();
  await phone.cards.click();
  await phone.button('Open in browser').waitFor();
  await back();
  await phone.button('Add bookmark').waitFor();
  await back();
  await phone.page.waitForURL('about:blank');
});

test('a sheet follows a pull on its title, and closes when that goes far enough', async () => {
  const phone = await connectedPhone();
  const { page } = phone;
  const sheet = page.getByRole('dialog');
  const top = async () => Math.round((await sheet.boundingBox()).y);
  async function pull(distance: number) {
    await sheet.getByRole('heading').first().hover();
    const { x, y, width, height } = await sheet.getByRole('heading').first().boundingBox();
    const before = await top();
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2 + distance);
    await expect.poll(top).toBeGreaterThan(before);
    await page.mouse.up();
    return before;
  }
  await phone.button('More actions').first().click();
  await expect.poll(top).toBe(await pull(6));
  await pull(120);
  await sheet.waitFor({ state: 'detached' });
});
