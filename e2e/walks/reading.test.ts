import { WALLS } from '@/core/articles/testing/walls';
import { walk, type Walker } from '../testing/walk';

async function read({ phone, say, stop, press, choose, type, text, field, dialog }: Walker) {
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

walk({ name: 'reading', legs: [read], twoPanes: true });
