import { WALLS } from '@/core/articles/testing/walls';
import { libraryOf } from '../libraries';
import { listOf } from '../list';
import { TYPED } from './usersWords';
import type { Walker } from './walker';

export async function browse({ phone, stop, press, choose, type, text, field, dialog }: Walker) {
  await stop('List', phone.cards);
  for (const sheet of ['Browse filters', 'Sort', 'List options', 'More actions']) {
    await press(sheet);
    await stop(sheet, dialog);
    await press('Close');
  }
  for (const item of ['Move', 'Tag']) {
    await press('More actions');
    await choose(item);
    await stop(`Card, ${item}`, dialog);
    await press('Close');
  }
  await press('List options');
  await choose('Jump to month');
  await stop('Jump to month', phone.page.getByTestId('month-option'));
  await press('Close');
  for (const layout of ['Compact cards', 'Full cards']) {
    await press('List options');
    await choose(layout);
    await stop(layout, phone.cards);
  }
  await type('Search', TYPED.search);
  await phone.cards.filter({ hasText: 'Write-Ahead' }).waitFor({ state: 'detached' });
  await stop('Search', phone.page.getByTestId('search-hint'));
  await press('List options');
  await choose('Save search');
  await stop('Save search', dialog);
  await press('Save');
  await type('Search', 'couchette');
  await stop('Search, in articles', text('In article text'));
  await type('Search', 'sourdugh');
  await stop('Search, near matches', text('Near matches'));
  await type('Search', TYPED.nonsense);
  await stop('Search, nothing', text('Nothing matches'));
  await press('Clear');
  await field('Search').blur();

  for (const tag of ['recipes', 'bread']) await press('Filter by {tag}', { tag });
  await stop('List, two filters', phone.page.getByRole('button', { name: 'bread', pressed: true }));
  await press('All');

  await press('Add task');
  await phone.button('Act as if it were missing').click();
  await stop('No task app', text('Task app not installed'));
  await phone.page.reload();
}

export async function select({ phone, stop, press, choose, button, text, dialog }: Walker) {
  await press('More actions');
  await choose('Select');
  await stop('Selection', button('Cancel selection'));
  for (const sheet of ['Add tags', 'Move', 'More']) {
    await press(sheet);
    await stop(`Selection, ${sheet}`, dialog);
    await press('Close');
  }
  await press('More');
  await choose('Remove tags');
  await stop('Selection, Remove tags', dialog);
  await press('Close');
  await press('Delete');
  await stop('Delete?', dialog);
  await phone.stretchTimers();
  await press('Delete');
  await stop('List, deleted', button('Undo'));
  await press('Undo');
  await text('Undone').waitFor();
}

/** Enough bookmarks and months for the fast scroller. */
export const LONG_LIBRARY = libraryOf(
  Array.from({ length: 120 }, (_, at) => {
    const added = Date.UTC(2023, 9, 20 - at) / 1000;
    return { title: TYPED.title, added, lastmodified: added };
  }),
);

export async function scroll({ phone, stop }: Walker) {
  const { page } = phone;
  const [list, handle] = [listOf(phone), page.getByTestId('fast-scroller')];
  await phone.stretchTimers(1500);
  await list.scroller.evaluate((element) => (element.scrollTop = 1500));
  await stop('Fast scroller', handle);
  const { x, y } = (await handle.boundingBox())!;
  await list.drag(x + 10, y + 20, [0, 60], () => stop('Fast scroller, held', page.getByTestId('scroller-month')));
}

export async function read({ phone, say, stop, press, choose, type, text, field, dialog }: Walker) {
  async function open(search: string, title: string) {
    await type('Search', search);
    await field('Search').blur();
    await phone.cards.getByRole('button', { name: title }).first().click();
  }

  await open('cyanotype works', 'Printing with sunlight');
  await stop('Reader, article', phone.page.getByTestId('article'));
  await press('Appearance');
  await press('Sepia');
  await stop('Reader, appearance', dialog);
  await press('Close');
  await press('Contents');
  await stop('Reader, contents', dialog);
  await press('Close');
  await phone.button(say('More actions')).last().click();
  await choose('Find in page');
  await type('Find in page', 'paper');
  await stop('Reader, find', phone.page.locator('mark.current'));
  await press('Live page');
  await stop('Reader', phone.page.getByTestId('web-page').contentFrame().locator('article'));
  await press('Back');

  const walled = `${phone.origin}/pages/sourdough`;
  await phone.context.route(walled, (route) =>
    route.fulfill({ contentType: 'text/html', body: `<article>${WALLS.consent}</article>` }),
  );
  await open('first sourdough loaf', 'A first sourdough loaf');
  await press('Article view');
  await stop('Reader, doubtful copy', text('This may not be the article'));
  await phone.button(say('More actions')).last().click();
  await choose('Remove offline copy');
  await press('Back');
  await phone.context.unroute(walled);

  await phone.setOffline(true);
  await open('Write-Ahead', 'Write-Ahead Logging');
  await stop('Reader, offline', text('Page unavailable offline'));
  // Beside the list, the cards' menus come first.
  await phone.button(say('More actions')).last().click();
  await stop('Reader, menu', dialog);
  await choose('Keep offline');
  await press('Back');
  await stop('List, download waiting', text('Downloads are waiting for a connection'));
  await phone.context.route('https://www.sqlite.org/**', (route) => route.fulfill({ status: 404 }));
  await phone.setOffline(false);
  await press('Details');
  await stop('Failed downloads', dialog);
  await press('Close');
  await press('Dismiss');
  await press('Clear');
}
