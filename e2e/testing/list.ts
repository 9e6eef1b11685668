import type { Phone } from './phone';

export function listOf({ page, context, cards }: Phone) {
  const exactly = (role: 'button' | 'checkbox', name: string) => page.getByRole(role, { name, exact: true });
  const card = (title: string) => cards.filter({ has: exactly('button', title).or(exactly('checkbox', title)) });
  const menuItem = (name: string) => page.getByRole('menuitem', { name, exact: true });
  /** With a finger, from a point by a distance. `held` runs before it lets go. */
  async function drag(x: number, y: number, [across, down]: [number, number], held?: () => Promise<unknown>) {
    const session = await context.newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: { x: number; y: number }[]) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', [{ x, y }]);
    for (let step = 1; step <= 10; step++)
      await touch('touchMove', [{ x: x + (across * step) / 10, y: y + (down * step) / 10 }]);
    await held?.();
    await touch('touchEnd', []);
  }
  return {
    drag,
    async swipe(title: string, across: number, held?: () => Promise<unknown>) {
      await card(title).hover({ position: { x: 8, y: 8 } });
      const { x, y, width } = (await card(title).boundingBox())!;
      await drag(across > 0 ? x + 30 : x + width - 110, y + 40, [across, 0], held);
      await page.getByTestId('swipe-outcome').waitFor({ state: 'detached' });
    },
    card,
    menuItem,
    scroller: page.getByTestId('bookmark-list'),
    chip: (name: string) => page.getByTestId('filter-chip').and(exactly('button', name)),
    status: () => page.getByTestId('sync-status').innerText(),
    titles: () =>
      cards
        .filter({ visible: true })
        .evaluateAll((elements) =>
          elements.map((element) => element.querySelector('[aria-label]')?.getAttribute('aria-label')),
        ),
    openMenu: (title: string) => card(title).getByRole('button', { name: 'More actions' }).click(),
    async choose(title: string, item: string) {
      await this.openMenu(title);
      await menuItem(item).click();
    },
  };
}
