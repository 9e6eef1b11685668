import { expect, test } from 'vitest';
import { connectedPhone, EMPTY_LIBRARY, openPhone } from './testing';

const ONE = 'https://example.org/one';
const TWO = 'https://example.org/two';

const expectForm = (phone, url) => expect.poll(() => phone.field('URL').inputValue()).toBe(url);

test('a share before the first connect waits for it, through a reload', async () => {
  const phone = await openPhone({ library: EMPTY_LIBRARY });
  await phone.share(ONE, 'One');
  await phone.page.waitForURL('/');
  await phone.page.reload();
  await phone.approveLogin();
  await expectForm(phone, ONE);
});

test('neither a saved share nor one that was walked away from is replayed', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.share('https://example.org/abandoned', 'Abandoned');
  await expectForm(phone, 'https://example.org/abandoned');
  for (const url of [ONE, TWO]) {
    await phone.share(url, 'Title');
    await expectForm(phone, url);
    await phone.button('Save').click();
    await expect.poll(() => phone.nextcloud.web.find(url)).toBeDefined();
  }
  await phone.page.reload();
  await expect.poll(() => phone.cards.count()).toBe(2);
  expect(await phone.page.getByLabel('URL', { exact: true }).count()).toBe(0);
  expect(phone.nextcloud.web.bookmarks()).toHaveLength(2);
});

test('a second tab says why it waits, passes its share on, and takes over when the first closes', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.button('Add bookmark').click();
  await phone.field('Description').fill('half a thought');

  const second = await phone.context.newPage();
  await second.goto(`/share?text=${ONE}&subject=One`);
  await second.getByText('Tassel is open in another tab').waitFor();
  await expectForm(phone, ONE);
  await phone.button('Save').click();
  await expect.poll(() => phone.field('Description').inputValue()).toBe('half a thought');

  await phone.page.close();
  await expect.poll(() => second.getByLabel('Description', { exact: true }).inputValue()).toBe('half a thought');
});

test('a half-typed form comes back once after the app has ended, until it is saved', async () => {
  const phone = await connectedPhone({ library: EMPTY_LIBRARY });
  await phone.share(ONE, 'One');
  await phone.field('Description').fill('half a thought');
  await phone.field('Tags').fill('unfini');
  await phone.page.reload();
  await expectForm(phone, ONE);
  await expect.poll(() => phone.field('Description').inputValue()).toBe('half a thought');
  await phone.button('Save').click();
  await expect
    .poll(() => phone.nextcloud.web.find(ONE))
    .toMatchObject({ title: 'One', description: 'half a thought', tags: ['unfini'] });
  await phone.cards.first().waitFor();

  await phone.page.reload();
  await phone.cards.first().waitFor();
  expect(await phone.page.getByLabel('URL', { exact: true }).count()).toBe(0);
});
