import { expect, test } from 'vitest';
import { encodePng } from '../stand-in';
import { connectedPhone, EMPTY_LIBRARY, openPhone } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';

test('pictures and icons come from the server, are stored small, and show offline', async () => {
  const large = encodePng(1200, 630, (x, y) => [x % 256, y % 256, 90]);
  const huge = encodePng(4100, 4000, () => [9, 9, 9]);
  const files = [large, huge, encodePng(1, 1, () => [0, 0, 0]), Buffer.from('not a picture')];
  const library = libraryOf(files.map((_, at) => ({ url: `https://www.bakery.example/${at}`, title: `Link ${at}` })));
  const phone = await connectedPhone({ library, icons: true, pictures: (url) => files[Number(url.at(-1))] });
  const picture = listOf(phone).card('Link 0').getByTestId('card-picture');
  await phone.page.getByTestId('site-icon').first().waitFor();
  const stored = await picture.evaluate(async (element) => {
    const image = element.querySelector('img') ?? (element as HTMLImageElement);
    await image.decode();
    return { size: [image.naturalWidth, image.naturalHeight], small: image.src.length < 20_000 };
  });
  expect(stored).toEqual({ size: [240, 180], small: true });
  await expect.poll(() => phone.nextcloud.log.filter(({ route }) => route.endsWith('/image'))).toHaveLength(4);

  await phone.context.route('**/nextcloud/**', (route) => route.abort());
  await phone.page.reload();
  await picture.waitFor();
  expect(await phone.page.getByTestId('card-picture').count()).toBe(1);
  expect(phone.requests.filter((url) => url.includes('bakery.example/'))).toEqual([]);
});

test('Save pastes a link and shows its picture, which the card keeps until the URL is changed', async () => {
  const phone = await connectedPhone({
    library: EMPTY_LIBRARY,
    browser: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
  const { page, origin } = phone;
  const picture = () => page.getByTestId('card-picture').evaluate((element) => element.outerHTML);
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Look: ${origin}/pages/sourdough`);
  await phone.button('Add bookmark').click();
  await phone.button('Paste').click();
  await page.getByTestId('page-picture').waitFor();
  expect(await phone.field('URL').inputValue()).toBe(`${origin}/pages/sourdough`);
  await phone.button('Save').click();
  const loaf = await picture();

  await phone.button('More actions').click();
  await listOf(phone).menuItem('Edit').click();
  await page.getByTestId('page-picture').waitFor();
  await phone.field('URL').fill(`${origin}/pages/cyanotype`);
  await phone.button('Save').click();
  await expect.poll(picture).not.toBe(loaf);
});

test('a listed page is left alone, and once it has been read its card has a picture and a reading time', async () => {
  const phone = await openPhone();
  // The queue is fetched unasked.
  phone.nextcloud.web.deleteTag('read-later');
  await phone.connect();
  expect(phone.requests.filter((url) => url.includes('/pages/'))).toEqual([]);
  await phone.cards.first().click();
  await expect.poll(() => phone.requests).toContain(`${phone.origin}/pages/sourdough.png`);
  await phone.button('Back').first().click();
  await phone.cards.first().getByTestId('card-picture').waitFor();
  await phone.cards
    .first()
    .getByText(/\d+ min/)
    .waitFor();
});
