import fc from 'fast-check';
import { testLibrary } from '@/core/library/testing/testLibrary';
import { createPager, PAGE_SIZE } from './pager';

async function pagedLibrary(size) {
  const library = await testLibrary();
  await library.pulled(Array.from({ length: size }, (_, index) => ({ title: `Link ${index}` })));
  const reads = [];
  const pager = createPager(async (query, request) => {
    reads.push(request);
    const { bookmarks, ...page } = await library.bookmarks.page(query, request);
    return { ...page, rows: bookmarks };
  });
  const results = pager.results.getState;
  async function scroll(from, to) {
    for (let at = from; at < Math.min(to, results().ids.length); at += 10) {
      await pager.lookAt(at, at + 9);
      const { ids, rows } = results();
      expect(ids.slice(at, at + 20).filter((id) => !rows.has(id))).toEqual([]);
    }
  }
  await pager.show({});
  return { library, pager, reads, results, scroll };
}

test('far down the list it holds few rows, and a change reads only the pages near the viewport', async () => {
  const { pager, reads, results, scroll } = await pagedLibrary(3000);
  await scroll(0, 2500);
  expect(reads.length).toBeLessThanOrEqual(2500 / PAGE_SIZE + 2);
  expect(results().rows.size).toBeLessThan(500);
  expect(results().complete).toBe(false);

  reads.length = 0;
  await pager.refresh();
  expect(reads.length).toBeLessThanOrEqual(3);
});

test('an edit replaces one row and leaves the others as they were', async () => {
  const { library, pager, results } = await pagedLibrary(30);
  const before = results();
  const edited = before.rows.get(before.ids[0]);
  await library.edit.update(edited.id, edited, { ...edited, title: 'Edited' });
  await pager.refresh();
  expect(results().ids).toBe(before.ids);
  expect(before.ids.filter((id) => results().rows.get(id) !== before.rows.get(id))).toEqual([edited.id]);
});

test('a jump reads only around where it lands, and scrolling from there reaches both ends', async () => {
  const { library, pager, reads, results, scroll } = await pagedLibrary(500);
  const all = (await library.bookmarks.page({}, { limit: 500 })).bookmarks.map(({ id }) => id);
  const { end } = await library.bookmarks.page({}, { limit: 333 });
  reads.length = 0;
  await pager.jumpTo(end);
  const { ids, jump, fromTop } = results();
  expect([ids[jump.index], fromTop]).toEqual([all[333], false]);
  expect(reads.length).toBeLessThanOrEqual(3);

  await pager.refresh();
  for (let turns = 0; turns < 10; turns++) await pager.lookAt(turns, turns + 9);
  expect(results().fromTop).toBe(true);
  await scroll(0, Infinity);
  expect(results().ids).toEqual(all);
});

test('only the latest query is ever shown', async () => {
  const { pager, results } = await pagedLibrary(30);
  const shown = [];
  pager.results.subscribe(({ query }) => shown.push(query.search));
  await Promise.all([pager.show({ search: 'link' }), pager.show({ search: '"link 17"' })]);
  expect(shown).toEqual(['"link 17"']);
  expect(results().ids).toHaveLength(1);
});

test('a failed read is reported, and can be repeated', async () => {
  const { library, pager, results } = await pagedLibrary(3);
  jest.spyOn(library.bookmarks, 'page').mockRejectedValueOnce(new Error('disk'));
  await pager.refresh();
  expect(results().failed).toBe(true);
  await pager.refresh();
  expect(results()).toMatchObject({ failed: false, complete: true, ids: { length: 3 } });
});

test('after any changes at any scroll position, scrolling through shows each bookmark once, in order', async () => {
  const step = fc.record({
    kind: fc.constantFrom('add', 'tag', 'remove'),
    at: fc.nat(300),
    count: fc.integer({ min: 1, max: 150 }),
    scrollTo: fc.nat(400),
  });
  const property = fc.asyncProperty(
    fc.constantFrom('modified', 'title'),
    fc.array(step, { maxLength: 4 }),
    async (sort, steps) => {
      const { library, pager, results, scroll } = await pagedLibrary(320);
      const all = async () => (await library.bookmarks.page({ sort }, { limit: 5000 })).bookmarks;
      await pager.show({ sort });
      for (const { kind, at, count, scrollTo } of steps) {
        await scroll(0, scrollTo);
        const ids = (await all()).slice(at, at + count).map(({ id }) => id);
        if (kind === 'add') await library.pulled(Array.from({ length: count }, () => ({ title: `Link ${at}` })));
        else if (kind === 'tag') await library.edit.changeTags({ ids }, { add: [`t${at}`] });
        else await library.edit.remove({ ids });
        await library.caughtUp();
        await pager.refresh();
      }
      await pager.lookAt(0, 9);
      await scroll(0, Infinity);
      expect(results().ids).toEqual((await all()).map(({ id }) => id));
      expect(results().complete).toBe(true);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 20 });
});
