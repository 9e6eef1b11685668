import { selectText } from '../testing/highlights';
import { TYPED, walk, type Walker } from '../testing/walk';

async function highlight({ phone, stop, press, choose, type, tab, say, text, button, dialog }: Walker) {
  const article = phone.page.getByTestId('article');
  await tab('browse');
  await press('Highlights');
  await stop('Highlights, none', text('No highlights yet'));

  await tab('bookmarks');
  await type('Search', 'night train');
  await phone.cards.filter({ hasText: 'In praise of the night train' }).getByTestId('mark-offline').waitFor();
  await phone.setOffline(true);
  await phone.cards.getByText('In praise of the night train').click();
  await article.getByText(TYPED.passage).first().waitFor();
  await selectText(article, TYPED.passage);
  await stop('Reader, selection', button('Add note'));
  await press('Add note');
  await type('Note', TYPED.note);
  await stop('New highlight', dialog);
  await press('Save');
  await stop('Reader, highlight', article.locator('mark.highlight'));
  await phone.button(say('More actions')).last().click();
  await choose('Highlights');
  await stop('Reader, highlights', phone.page.getByRole('dialog').getByTestId('highlight-row'));
  await press('Close');
  await press('Back');
  await type('Search', '');

  phone.nextcloud.switches.quotaBytes = 0;
  await phone.setOffline(false);
  await tab('browse');
  await stop('Highlights, storage full', text('Your Nextcloud storage is full.'));
  await press('Export highlights');
  await stop('Highlights, export', dialog);
  await press('Close');
  await press('Edit highlight');
  await stop('Edit highlight', dialog);
  await press('Close');
  await phone.setOffline(true);
  phone.nextcloud.switches.quotaBytes = Infinity;
  await phone.setOffline(false);
  await text('Your Nextcloud storage is full.').waitFor({ state: 'detached' });
  await press('Back');
  await tab('bookmarks');
}

walk({ name: 'highlights', legs: [highlight] });
