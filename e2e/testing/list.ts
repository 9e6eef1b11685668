import type { Library, LibraryBookmark } from '../../stand-in';
import type { Phone } from './phone';

/** Bookmarks in the list's order: the first was changed last. Folders are named by their index. */
export function libraryOf(bookmarks: Partial<LibraryBookmark>[], folders: Library['folders'] = []): Library {
  return {
    folders,
    bookmarks: bookmarks.map((fields, index) => ({
      url: `https://example.org/${index}`,
      title: `Link ${index}`,
      description: '',
      tags: [],
      folders: [],
      added: 1_600_000_000 - index,
      lastmodified: 1_700_000_000 - index,
      ...fields,
    })),
  };
}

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
      cards.evaluateAll((elements) =>
        elements.map((element) => element.querySelector('[aria-label]')?.getAttribute('aria-label')),
      ),
    openMenu: (title: string) => card(title).getByRole('button', { name: 'More actions' }).click(),
    async choose(title: string, item: string) {
      await this.openMenu(title);
      await menuItem(item).click();
    },
  };
}
