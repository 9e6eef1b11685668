import { expect, test } from 'vitest';
import { connectedPhone, type Phone } from './testing';
import { libraryOf } from './testing/libraries';
import { listOf } from './testing/list';

/** Sixty bookmarks in each month from October back to January 2023. */
const library = libraryOf(
  Array.from({ length: 600 }, (_, at) => {
    const added = Date.UTC(2023, 9 - Math.floor(at / 60), 20) / 1000 - (at % 60);
    return { added, lastmodified: added };
  }),
);

/** The number of the first card whose title is on screen. */
const firstInView = ({ page }: Phone) =>
  page.getByTestId('bookmark-list').evaluate((list) => {
    const { top } = list.getBoundingClientRect();
    // While the list scrolls, its cells are not in the document's order.
    const [card] = [...list.querySelectorAll('[data-testid=bookmark-card]')]
      .filter((one) => one.getBoundingClientRect().bottom > top + 30)
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
    return Number(card?.firstElementChild.ariaLabel.slice('Link '.length));
  });

test('a jump lands on the month, from where the list scrolls up without a gap, and the tab leads back', async () => {
  const phone = await connectedPhone({ library });
  const list = listOf(phone);
  await phone.see('October 2023');
  await phone.button('List options').click();
  await list.menuItem('Jump to month').click();
  await phone.button('May 2023').click();
  await expect.poll(() => firstInView(phone)).toBe(300);
  await phone.page.getByTestId('month-heading').filter({ hasText: 'May 2023' }).waitFor();

  for (let at = 300; at > 220;) {
    await list.scroller.evaluate((element) => (element.scrollTop -= 400));
    await expect.poll(async () => at - (await firstInView(phone)), { interval: 10 }).toBeOneOf([4, 5, 6]);
    at = await firstInView(phone);
  }
  await phone.page.getByTestId('tab-bookmarks').click();
  await expect.poll(() => firstInView(phone)).toBe(0);
});

test('the handle appears with scrolling, names the month and takes the list there', async () => {
  const phone = await connectedPhone({ library });
  const list = listOf(phone);
  const handle = phone.page.getByTestId('fast-scroller');
  expect(await handle.count()).toBe(0);
  // It would go away again before a slow machine has reached it.
  await phone.stretchTimers(1500);
  await list.scroller.evaluate((element) => (element.scrollTop = 300));
  const { x, y } = await handle.boundingBox();
  await list.drag(x + 10, y + 20, [0, 550], () =>
    phone.page.getByTestId('scroller-month').getByText('January 2023').waitFor(),
  );
  await expect.poll(() => firstInView(phone)).toBe(540);
});

test('starring the first card on screen leaves the list where it is', async () => {
  const phone = await connectedPhone({ library });
  const list = listOf(phone);
  await list.scroller.evaluate((element) => (element.scrollTop = 1500));
  await expect.poll(() => firstInView(phone)).toBeGreaterThan(10);
  const first = await firstInView(phone);
  // Without scrolling it into view first.
  await list.card(`Link ${first}`).getByRole('button', { name: 'More actions' }).dispatchEvent('click');
  await list.menuItem('Star').click();
  await list.card(`Link ${first}`).waitFor({ state: 'detached' });
  await expect.poll(async () => Math.abs((await firstInView(phone)) - first)).toBeLessThanOrEqual(2);
});
