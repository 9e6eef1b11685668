import type { Phone } from './phone';

export function listOf({ page, cards }: Phone) {
  const exactly = (role: 'button' | 'checkbox', name: string) => page.getByRole(role, { name, exact: true });
  const card = (title: string) => cards.filter({ has: exactly('button', title).or(exactly('checkbox', title)) });
  const menuItem = (name: string) => page.getByRole('menuitem', { name, exact: true });
  return {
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
