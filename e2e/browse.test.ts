import { expect, test } from 'vitest';
import { connectedPhone } from './testing';
import { libraryOf, onServer } from './testing/libraries';
import { listOf } from './testing/list';
import { openFromBrowse, pressInDialog } from './testing/steps';

const [RYE, SPELT, OATS, MISO] = ['rye', 'spelt', 'oats', 'miso'].map((name) => `https://${name}.example/`);
const ZONES = Array.from({ length: 20 }, (_, at) => `Zone ${at}`);

const LIBRARY = libraryOf(
  [
    { url: RYE, title: 'Rye', tags: ['bread', 'starred'], folders: ['Kitchen/Baking/Sourdough'] },
    { url: SPELT, title: 'Spelt', tags: ['bread'], folders: ['Kitchen'], available: false },
    { url: OATS, title: 'Oats', folders: ['Kitchen/Baking'] },
    { url: MISO, title: 'Miso', tags: ['japan'] },
  ],
  ['Kitchen', 'Kitchen/Baking', 'Kitchen/Baking/Sourdough', ...ZONES],
);

const heading = (phone) => () => phone.page.getByRole('heading', { level: 1 }).innerText();

test('a folder three levels down is four taps away, and Back goes up however it was reached', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  const { titles } = listOf(phone);
  await openFromBrowse(phone);
  await expect.poll(() => phone.button('Kitchen').innerText()).toMatch(/Kitchen\s+1 folder\s+3/);
  await phone.button('Kitchen').click();
  await expect.poll(titles).toEqual(['Rye', 'Spelt', 'Oats']);
  await phone.button('Baking').click();
  await phone.button('Sourdough').click();
  await expect.poll(titles).toEqual(['Rye']);
  await phone.button('Kitchen').click();
  await expect.poll(heading(phone)).toBe('Kitchen');
  await phone.page.getByTestId('tab-browse').click();

  await phone.field('Find a folder, tag or site').fill('sourd');
  await phone.see('Kitchen › Baking');
  await phone.button('Sourdough').click();
  await phone.page.goBack();
  await expect.poll(heading(phone)).toBe('Baking');
});

test('a folder is searched, added to and deleted from inside', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  const { titles, menuItem } = listOf(phone);
  await openFromBrowse(phone, 'Kitchen', 'Baking', 'Add bookmark');
  await phone.field('URL').fill('https://barley.example/');
  await phone.field('Title').fill('Barley');
  await phone.button('Save').click();
  await expect.poll(() => onServer(phone, 'https://barley.example/')?.folders).toEqual(['Kitchen/Baking']);

  await phone.button('Search here').click();
  await phone.field('Search').fill('bread');
  await expect.poll(titles).toEqual(['Rye']);
  await phone.button('Stop searching').click();
  await expect.poll(titles).toEqual(['Barley', 'Rye', 'Oats']);

  await phone.button('Actions for Baking').click();
  await menuItem('Delete').click();
  await pressInDialog(phone, 'Delete');
  await expect.poll(heading(phone)).toBe('Kitchen');
  await expect.poll(titles).toEqual(['Spelt']);
});

test('the tabs give way to a selection only while it is in front', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  const tab = phone.page.getByTestId('tab-browse');
  await openFromBrowse(phone, 'Kitchen', 'List options');
  await listOf(phone).menuItem('Select all').click();
  await tab.waitFor({ state: 'detached' });
  await phone.button('Baking').click();
  await tab.waitFor();
  await phone.button('Back').click();
  await phone.see('3 selected');
  expect(await tab.count()).toBe(0);
});

test('each collection, tag and site lists what belongs in it', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  for (const [rows, expected] of [
    [['Starred'], ['Rye']],
    [['Unfiled'], ['Miso']],
    [['Untagged'], ['Oats']],
    [['Broken'], ['Spelt']],
    [
      ['Tags', 'bread'],
      ['Rye', 'Spelt'],
    ],
    [['Sites', 'oats.example'], ['Oats']],
  ]) {
    await openFromBrowse(phone, ...rows);
    await expect.poll(listOf(phone).titles).toEqual(expected);
  }
});

test('the picker opens branch by branch, and then offers that folder first', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  const list = listOf(phone);
  async function startMoving(title: string) {
    await list.choose(title, 'Select');
    await phone.button('Move').click();
    await phone.button('Expand Kitchen').waitFor();
  }
  await startMoving('Miso');
  expect(await phone.page.getByTestId('folder-option').filter({ hasText: 'Baking' }).count()).toBe(0);
  await phone.button('Expand Kitchen').click();
  await pressInDialog(phone, 'Baking');
  await expect.poll(() => onServer(phone, MISO).folders).toEqual(['Kitchen/Baking']);

  await startMoving('Spelt');
  await phone.page.getByTestId('recent-folder').first().click();
  await expect.poll(() => onServer(phone, SPELT).folders).toEqual(['Kitchen/Baking']);
});
