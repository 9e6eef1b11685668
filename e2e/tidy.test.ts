import { expect, test } from 'vitest';
import { connectedPhone, expectAccessible } from './testing';
import { libraryOf, onServer } from './testing/libraries';
import { listOf } from './testing/list';
import { openFromBrowse, pressInDialog } from './testing/steps';

const [STARTER, TOMATO, OLD] = ['starter', 'tomato', 'old'].map((name) => `https://new.example/${name}`);
const LIBRARY = libraryOf(
  [
    { url: STARTER, title: 'Feeding a sourdough starter' },
    { url: TOMATO, title: 'Tomato seedlings', tags: ['plants'] },
    { url: OLD, title: 'An old page', folders: ['Office'] },
    ...['Rye', 'Spelt'].map((grain) => ({
      title: `${grain} sourdough starter`,
      tags: ['bread'],
      folders: ['Kitchen'],
    })),
    { title: 'Staking tomato seedlings', tags: ['plants'], folders: ['Garden'] },
    ...Array.from({ length: 40 }, (_, n) => ({ title: `Quarter ${n}`, tags: ['work'], folders: ['Office'] })),
  ],
  ['Kitchen', 'Garden', 'Office', 'Attic'],
);

const texts = (phone, testId) => phone.page.getByTestId(testId).allInnerTexts();
const onTurn = (phone, title) => phone.page.getByTestId('tidy-bookmark').getByText(title).waitFor();
const writes = ({ nextcloud }) =>
  nextcloud.log.filter(({ method, route }) => method !== 'GET' && /^(bookmark|folder)/.test(route));

test('Tidy files a link with one tap, and one Undo takes back its tag and folder and returns to it', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  await phone.stretchTimers();
  await openFromBrowse(phone, 'Tidy');
  await onTurn(phone, 'Feeding a sourdough starter');
  await expectAccessible(phone);
  await phone.screenshot('tidy');
  expect(writes(phone)).toEqual([]);
  await phone.button('Accept').click();
  await expect.poll(() => onServer(phone, STARTER)).toMatchObject({ tags: ['bread'], folders: ['Kitchen'] });
  await onTurn(phone, 'Tomato seedlings');
  await phone.screenshot('tidy-2');

  await phone.button('Undo').click();
  await onTurn(phone, 'Feeding a sourdough starter');
  await expect.poll(() => onServer(phone, STARTER)).toMatchObject({ tags: [], folders: [''] });
  await phone.page.getByTestId('folder-suggestion').and(phone.button('Office')).click();
  await expect.poll(() => onServer(phone, STARTER)).toMatchObject({ tags: ['bread'], folders: ['Office'] });
});

test('Tidy skips, takes any folder and deletes, also offline', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  await phone.stretchTimers();
  await openFromBrowse(phone, 'Tidy');
  await phone.setOffline(true);
  await phone.button('Skip').click();
  await onTurn(phone, 'Tomato seedlings');
  await phone.button('Another folder…').click();
  await pressInDialog(phone, 'Attic');
  await onTurn(phone, 'An old page');
  await phone.button('Delete').click();
  await phone.see('That was the last one');
  await phone.button('Undo').click();
  await onTurn(phone, 'An old page');
  await phone.button('Delete').click();
  await phone.setOffline(false);
  await expect
    .poll(() => [STARTER, TOMATO, OLD].map((url) => onServer(phone, url)))
    .toMatchObject([{ tags: [], folders: [''] }, { tags: ['plants'], folders: ['Attic'] }, undefined]);
});

test('Save offers what the title suggests, after the folder that was used last', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  await phone.button('Add bookmark').click();
  await phone.field('URL').fill(`${phone.origin}/first`);
  await phone.button('Folder').click();
  await pressInDialog(phone, 'Attic');
  await phone.button('Save').click();

  await phone.button('Add bookmark').click();
  await phone.field('URL').fill(`${phone.origin}/second`);
  await phone.field('Title').fill('A stiff sourdough starter');
  await expect.poll(async () => (await texts(phone, 'tag-suggestion'))[0]).toBe('bread');
  const folders = await texts(phone, 'folder-suggestion');
  expect(folders).toMatchObject([/Attic/, /Kitchen/, /Office/].map((name) => expect.stringMatching(name)));
  await phone.field('Tags').fill('w');
  await expect.poll(() => texts(phone, 'tag-suggestion')).toEqual(['work']);
});

test('a bookmark’s menu lists those like it', async () => {
  const phone = await connectedPhone({ library: LIBRARY });
  await listOf(phone).choose('Feeding a sourdough starter', 'Similar');
  const rows = phone.page.getByTestId('similar-bookmark');
  await rows.filter({ hasText: 'Rye sourdough starter' }).waitFor();
  expect(await rows.filter({ hasText: 'Quarter' }).count()).toBe(0);
  await expectAccessible(phone);
  await phone.screenshot('similar');
  await rows.first().click();
  await phone.button('Open in browser').waitFor();
});
