import { TYPED, walk, type Walker } from '../testing/walk';

async function browse({ phone, stop, press, choose, type, text, field, dialog }: Walker) {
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

walk({ name: 'list', legs: [browse] });
