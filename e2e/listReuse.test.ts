import { expect, test } from 'vitest';
import { connectedPhone } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';

test('new results are drawn in the cards of the last ones, from the top', async () => {
  // The first match is further down among all, where the list must not follow it.
  const library = libraryOf(Array.from({ length: 100 }, (_, index) => (index < 3 ? {} : { title: `Match ${index}` })));
  const phone = await connectedPhone({ library });
  const list = listOf(phone);
  const firstCard = await list.card('Link 0').elementHandle();

  await phone.field('Search').fill('match');
  await expect.poll(async () => (await list.titles())[0]).toBe('Match 3');
  expect(await firstCard.evaluate((card) => card.isConnected)).toBe(true);

  await phone.field('Search').fill('');
  await expect.poll(async () => (await list.titles())[0]).toBe('Link 0');
  expect(await list.scroller.evaluate((element) => element.scrollTop)).toBe(0);
});
