import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { content, testLibrary } from '@/core/library/testing/testLibrary';
import { exportBookmarks } from './exportBookmarks';
import { readImportFile } from './readImportFile';
import { runImport } from './runImport';

async function importInto(library, text: string, controller = new AbortController(), onProgress = () => {}) {
  const file = await readImportFile(Buffer.from(text), async () => {});
  return runImport(library, file.links, controller.signal, onProgress);
}

async function everything(library) {
  const paths = new Map([[0, '']]);
  for (const { id, title, parentId } of await library.folders.tree()) paths.set(id, `${paths.get(parentId)}\n${title}`);
  const { bookmarks } = await library.bookmarks.page({}, { limit: 99 });
  return bookmarks
    .map((b) => [b.url, b.title, b.description, b.tags, b.folderIds.map((id) => paths.get(id)).sort(), b.addedAt])
    .sort();
}

test.each(['html', 'csv'])(
  'export as %s then import gives everything back, and a second import changes nothing',
  async (format) => {
    const piece = fc.constantFrom(...`a é 料 🍞 " ' < > & &amp; </A> <DD> = + - @ ; | / \\ [ ] =1+1`.split(' '));
    const word = fc.array(piece, { minLength: 1, maxLength: 4 }).map((pieces) => pieces.join(''));
    const joined = (glue) => fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(glue));
    const bookmark = fc.record({
      title: joined(', '),
      description: fc.oneof(fc.constant(''), joined('\n')),
      tags: fc.uniqueArray(word, { maxLength: 3 }),
      paths: fc.array(fc.array(joined(' '), { maxLength: 3 }), { minLength: 1, maxLength: 3 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(bookmark, { minLength: 1, maxLength: 5 }), async (bookmarks) => {
        const [source, target] = [await testLibrary(), await testLibrary()];
        target.clock.time += 60_000;
        for (const [index, { paths, ...fields }] of bookmarks.entries()) {
          const folderIds = [];
          for (const path of paths) {
            let id = 0;
            for (const name of path) id = await source.edit.createFolder(name, id);
            folderIds.push(id);
          }
          await source.edit.add({ ...fields, url: `https://example.org/${index}?a=1&copy=2,3`, folderIds }, {});
        }
        const { text, count } = await exportBookmarks(source, format);
        expect(await importInto(target, text)).toEqual({ added: count, merged: 0, unchanged: 0 });
        expect(await everything(target)).toEqual(await everything(source));
        expect(await importInto(target, text)).toEqual({ added: 0, merged: 0, unchanged: bookmarks.length });
      }),
      { seed: 5, numRuns: 80 },
    );
  },
);

test('text stays text in a page and in a spreadsheet', async () => {
  const library = await testLibrary();
  const [id] = await library.pulled([
    content({ title: '=HYPERLINK("x")', description: ' @cmd\n<script>', tags: ['+1'] }),
    {},
  ]);
  const csv = await exportBookmarks(library, 'csv', { ids: [id] });
  expect(Papa.parse(csv.text.trim()).data.slice(1)).toEqual([
    ['https://example.org/a', `'=HYPERLINK("x")`, "' @cmd\n<script>", "'+1", '', '1970-01-01T00:00:01Z'],
  ]);
  expect((await exportBookmarks(library, 'html')).text).toContain('&lt;script&gt;');
});

test('a cancelled import keeps what it has done, and the next one finishes it', async () => {
  const library = await testLibrary();
  const list = Array.from({ length: 700 }, (_, n) => `https://example.org/${n}`).join('\n');
  const controller = new AbortController();
  expect(await importInto(library, list, controller, () => controller.abort())).toMatchObject({ added: 500 });
  expect(await importInto(library, list)).toEqual({ added: 200, merged: 0, unchanged: 500 });
});
