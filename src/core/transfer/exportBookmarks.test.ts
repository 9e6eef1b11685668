import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { content, testLibrary } from '@/core/library/testing/testLibrary';
import { openPhone } from '@/core/testing/phone';
import { createNextcloud } from '../../../stand-in';
import { exportBookmarks } from './exportBookmarks';
import { readImportFile } from './readImportFile';
import { runImport } from './runImport';

const noPause = async () => {};

async function importInto(library, text: string, options = {}) {
  const file = await readImportFile(Buffer.from(text), noPause);
  const usual = { readLaterTag: 'read-later', signal: new AbortController().signal, onProgress() {} };
  const { highlights: _, ...links } = await runImport({ library, highlights: { import: async () => 0 } }, file, {
    ...usual,
    ...options,
  });
  return links;
}

async function everything(library) {
  const paths = new Map([[0, '']]);
  for (const { id, title, parentId } of await library.folders.tree()) paths.set(id, `${paths.get(parentId)}\n${title}`);
  const { bookmarks } = await library.bookmarks.page({}, { limit: 99 });
  const links = bookmarks
    .map((b) => [b.url, b.title, b.description, b.tags, b.folderIds.map((id) => paths.get(id)).sort(), b.addedAt])
    .sort();
  return { links, folders: [...paths.values()].sort() };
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
        const { text, count } = await exportBookmarks(source, format, noPause);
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
  const csv = await exportBookmarks(library, 'csv', noPause, { ids: [id] });
  expect(Papa.parse(csv.text.trim()).data.slice(1)).toEqual([
    ['https://example.org/a', `'=HYPERLINK("x")`, "' @cmd\n<script>", "'+1", '', '1970-01-01T00:00:01Z'],
  ]);
  expect((await exportBookmarks(library, 'html', noPause)).text).toContain('&lt;script&gt;');
});

test('a cancelled import keeps what it has done, and the next one finishes it', async () => {
  const library = await testLibrary();
  const list = Array.from({ length: 700 }, (_, n) => `https://example.org/${n}`).join('\n');
  const controller = new AbortController();
  expect(
    await importInto(library, list, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).toMatchObject({ added: 500 });
  expect(await importInto(library, list)).toEqual({ added: 200, merged: 0, unchanged: 500 });
});

test.each(['html', 'csv'])(
  'what other clients stored comes back exactly from %s, also on the server',
  async (format) => {
    const source = await testLibrary();
    let deepest = 0;
    for (let level = 0; level < 200; level++) deepest = await source.pulledFolder(`Level ${level}`, deepest);
    await source.pulledFolder('Inner', await source.pulledFolder('Empty'));
    await source.pulled(
      [
        { url: 'https://example.org/a', folderIds: [deepest] },
        { url: 'https://example.org/a/', title: 'Its twin' },
        {
          url: 'https://example.org/a?utm_source=mail',
          title: 'Two  spaces',
          description: 'One\n\n[linkding-notes]<br>',
        },
        { url: 'https://example.org/b#', tags: ['["x"]'] },
        { url: 'ftp://files.example.org/pub/' },
        { url: 'javascript:void(0)' },
      ].map((fields) => ({ ...fields, added: 1_700_000_000 })),
    );
    const { text } = await exportBookmarks(source, format, noPause);
    const nextcloud = createNextcloud();
    const [phone, second] = [await openPhone(nextcloud), await openPhone(nextcloud)];
    expect(await importInto(phone.library, text)).toEqual({ added: 6, merged: 0, unchanged: 0 });
    expect(await everything(phone.library)).toEqual(await everything(source));
    await phone.sync.syncNow();
    await phone.sync.sendPending();
    await second.sync.syncNow();
    // The server's import route, which alone keeps a date, takes only web links.
    const webDates = ({ links, folders }) => [
      folders,
      links.map((link) => (/^http/.test(link[0]) ? link : link.slice(0, -1))),
    ];
    expect(webDates(await everything(second.library))).toEqual(webDates(await everything(source)));
    expect(await phone.notices()).toMatchObject([{ kind: 'datesLost' }]);
    expect(await importInto(phone.library, text)).toEqual({ added: 0, merged: 0, unchanged: 6 });
  },
);

test.each(['html', 'csv'])('%s keeps a tag with a comma, untidy text and a date in microseconds', async (format) => {
  const [source, target] = [await testLibrary(), await testLibrary()];
  const fields = { title: ' Two\nlines ', description: '  indented\r\nand more\n', tags: ['Doe, Jo', 'x'] };
  await source.pulled([{ ...fields, added: 1_700_000_000_000_000 }]);
  await importInto(target, (await exportBookmarks(source, format, noPause)).text);
  expect((await target.bookmarks.page({}, { limit: 9 })).bookmarks).toMatchObject([
    { ...fields, addedAt: 1_700_000_000 },
  ]);
});

test('unread links and favourites are tagged, and everything goes inside the chosen folder', async () => {
  const library = await testLibrary();
  const into = await library.edit.createFolder('Old app', 0);
  const file = 'url,folder,unread,favourite\nhttps://a.example/,,yes,no\nhttps://b.example/,Garden,no,yes';
  await importInto(library, file, { into, readLaterTag: 'queue' });
  expect((await everything(library)).links.map(([url, , , tags, folders]) => [url, tags, folders])).toEqual([
    ['https://a.example/', ['queue'], ['\nOld app']],
    ['https://b.example/', ['starred'], ['\nOld app\nGarden']],
  ]);
});
