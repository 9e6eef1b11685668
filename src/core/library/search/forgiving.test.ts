import { expect, test } from 'vitest';
import { testLibrary } from '../testing/testLibrary';

async function stocked(rows: (string | object)[]) {
  const library = await testLibrary();
  await library.pulled(rows.map((row) => (typeof row === 'string' ? { title: row } : row)));
  const near = async (search: string, filter = {}) =>
    (await library.bookmarks.nearMatches({ search, filter }, 5)).matches.map(
      (match) => `${match.search}: ${match.bookmark.title}`,
    );
  return { library, near };
}

test.each([
  ['sourdugh starter', ['sourdough starter: Sourdough starter']],
  ['suordough', ['sourdough: Sourdough starter']],
  ['aourdough', ['sourdough: Sourdough starter']],
  ['sourdoof', []],
  ['surdouh', ['sourdough: Sourdough starter']],
  ['starters', ['starter: Sourdough starter']],
  ['library', ['libraries: Public libraries']],
  ['knife', ['knives: Sharpening knives']],
  ['кнга', ['книга: Моя книга']],
  ['form scratch', ['from scratch: Pasta from scratch']],
  ['form', []],
  ['"sourdugh"', []],
  ['sourdugh -starter', []],
  ['sourdugh tag:baking', ['sourdough: Sourdough starter']],
  ['sourdugh tag:other', []],
  ['2021', []],
])('%s is near %j', async (search, expected) => {
  const { near } = await stocked([
    { title: 'Sourdough starter', tags: ['baking'] },
    ...['Public libraries', 'Sharpening knives', 'Моя книга', 'Pasta from scratch', 'Tax form 2020'],
  ]);
  expect(await near(search)).toEqual(expected);
});

test('near matches leave out exact ones, keep to the filter, and are never selected by the query', async () => {
  const { library, near } = await stocked([
    'Ten recipes',
    { title: 'One recipe', tags: ['a'] },
    { title: 'Notes', description: 'a recipe' },
  ]);
  expect(await near('recipes')).toEqual(['recipe: One recipe', 'recipe: Notes']);
  expect(await near('recipes', { tags: ['a'] })).toEqual(['recipe: One recipe']);
  expect(await library.bookmarks.nearMatches({ search: 'recipes' }, 1)).toMatchObject({ more: true });
  expect(await library.bookmarks.ids({ query: { search: 'recipes' } })).toHaveLength(1);
});

test('a search that has been given up does no more work', async () => {
  const { library } = await stocked(['Sourdough']);
  const giveUp = new AbortController();
  const older = library.bookmarks.nearMatches({ search: 'sourdugh' }, 5, giveUp.signal);
  giveUp.abort();
  await expect(older).rejects.toThrow();
});

test('Best match puts a whole word of the title first, however old', async () => {
  const crowd = Array.from({ length: 400 }, () => ({ title: 'Other', description: 'trust' }));
  const { library } = await stocked(['Rust', 'Rustic bread', ...crowd, 'Crust', 'The Rust book']);
  const titles = await library.titles({ search: 'rust', sort: 'best' });
  expect(titles.slice(0, 4)).toEqual(['Rust', 'The Rust book', 'Crust', 'Other']);
  expect(titles).toHaveLength(404);
});
