import fc from 'fast-check';
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { ImportRefused, MAX_IMPORT_BYTES } from './importFile';
import { readImportFile } from './readImportFile';

const read = (file: string | Uint8Array) => readImportFile(Buffer.from(file), async () => {});
const links = async (file: string | Uint8Array) => (await read(file)).links;

const PUBLIC = new URL('../../../../shared/inputs/import/', import.meta.url);
const counts = existsSync(PUBLIC) ? JSON.parse(readFileSync(new URL('counts.json', PUBLIC), 'utf8')) : {};

describe('public export files', () => {
  if (!existsSync(PUBLIC)) test.skip('skipped: ../shared/inputs/import is absent');
  for (const [name, expected] of Object.entries(counts)) {
    test(name, async () => {
      const bytes = readFileSync(new URL(name, PUBLIC));
      if (expected.links === 0) return expect(read(bytes)).rejects.toThrow(name.endsWith('.png') ? 'notText' : 'empty');
      const file = await read(bytes);
      const skipped = file.remarks.filter((remark) => remark.kind === 'skipped').length;
      expect({ links: file.links.length + file.repeats + skipped, web: file.links.length }).toEqual(expected);

      const text = bytes.toString().replace(/\r\n/g, '\n');
      const resaved = [`\ufeff${text}`, text.replace(/\n/g, '\r\n'), text.replace(/\n/g, '\r'), `\n\n${text}\n\n`];
      for (const variant of [...resaved, Buffer.from(`\ufeff${text}`, 'utf16le')]) {
        expect(await links(variant)).toEqual(file.links);
      }
    });
  }
});

test('browser HTML keeps folders, tags, dates and notes of several lines', async () => {
  const file = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<DL><p>
<DT><A HREF="https://example.org/1?a=1&copy=2&amp;b" TAGS="a,b" ADD_DATE="1700000000">One</A>
<DD>first line
second &amp; last
<DT><H3>Food &amp; drink</H3>
<DD>About the folder
<DL><p><DT><A HREF="https://example.org/2">Two<DT><A HREF="place:sort=8">Recent</A></DL><p>
<DT><A HREF="https://example.org/2/" TAGS="0,c">Again</A><DD>see <a href="https://example.org/no">this</a>
</DL><p>`;
  expect(await read(file)).toMatchObject({
    links: [
      {
        url: 'https://example.org/1?a=1&copy=2&b',
        title: 'One',
        tags: ['a', 'b'],
        description: 'first line\nsecond & last',
        addedAt: 1700000000,
      },
      {
        url: 'https://example.org/2',
        title: 'Two',
        tags: ['c'],
        description: 'see <a href="https://example.org/no">this</a>',
        folderPaths: [['Food & drink'], []],
      },
    ],
    repeats: 1,
    remarks: [
      { kind: 'skipped', subject: 'place:sort=8' },
      { kind: 'tagDropped', value: '0' },
    ],
  });
});

describe('a Pocket CSV as people save it', () => {
  const header = 'title,url,time_added,cursor,tags,status';
  const row = '"Salt, fat and time","https://example.org/a,b",1700000000,1,küche|slow food,unread';
  const withDelimiter = (to) => [header, row].map((line) => line.replace(/,(?![ b])/g, to)).join('\n');
  test.each(
    Object.entries({
      clean: `${header}\n${row}\n`,
      semicolons: `sep=;\n${withDelimiter(';')}`,
      tabs: withDelimiter('\t'),
      'headers in another case': `"Title", URL ,Time Added,CURSOR,Tags,Status\n${row}`,
      'a title above the header': `My links, 2026,,,\n,,,,,\n${header}\n${row}`,
      'empty rows and a repeated header': `${header}\n\n,,,,,\n${row}\n${header}\n , ,,,,\n`,
      'milliseconds and an ISO date': `${header}\n${row.replace('1700000000', '1700000000000')}\n${row.replace('1700000000', '2023-11-14 23:13:20+0100')}`,
    }),
  )('%s', async (_, file) => {
    expect(await read(file)).toMatchObject({
      links: [
        {
          url: 'https://example.org/a,b',
          title: 'Salt, fat and time',
          tags: ['küche', 'slow food'],
          addedAt: 1700000000,
        },
      ],
      remarks: [],
    });
  });
});

test.each([
  [
    'Raindrop',
    'id,title,note,excerpt,url,folder,tags,created\n1,T,,blurb,https://a.org/,A / B,"x, y",2023-11-14T22:13:20.000Z',
    { description: 'blurb', folderPaths: [['A', 'B']], tags: ['x', 'y'] },
  ],
  [
    'Instapaper',
    'URL,Title,Selection,Folder,Timestamp,Tags\nhttps://a.org/,T,quote,A/B,1700000000,"[""x"",""y""]"',
    { description: 'quote', folderPaths: [['A/B']], tags: ['x', 'y'] },
  ],
  [
    'Pinboard',
    '[{"href":"https://a.org/","description":"T","extended":"n","tags":"x y","time":"2023-11-14T22:13:20Z"}]',
    { description: 'n', tags: ['x', 'y'] },
  ],
  [
    'Chrome',
    '{"roots":{"bar":{"name":"Bar","children":[{"name":"T","url":"https://a.org/","date_added":"13344473600000000"}]}}}',
    { folderPaths: [['Bar']] },
  ],
  [
    'Firefox',
    '{"type":"text/x-moz-place-container","children":[{"title":"menu","children":[{"title":"T","uri":"https://a.org/","tags":"x,y","dateAdded":1700000000000000}]}]}',
    { folderPaths: [['menu']], tags: ['x', 'y'] },
  ],
  [
    'Pocket HTML',
    '<h1>Read Archive</h1><ul><li><a href="https://a.org/" time_added="1700000000" tags="x">T</a></li></ul>',
    { folderPaths: [['Archive']], tags: ['x'] },
  ],
])('%s', async (_, file, expected) => {
  expect(await links(file)).toMatchObject([{ url: 'https://a.org/', title: 'T', addedAt: 1700000000, ...expected }]);
});

test('a plain list takes bare addresses and titles, and names what it skips', async () => {
  const file = await read('# Reading\nhttps://a.org/1\n- [Rye](https://a.org/2)\n\nb.org/3\nbuy flour');
  expect(file.links.map((link) => [link.url, link.title])).toEqual([
    ['https://a.org/1', ''],
    ['https://a.org/2', 'Rye'],
    ['https://b.org/3', ''],
  ]);
  expect(file.remarks).toMatchObject([{ kind: 'skipped', subject: 'buy flour' }]);
});

test('a list under the heading "URL" keeps the commas in its links', async () => {
  const file = 'URL\r\nhttps://a.org/@52.5,13.4,15z\r\n"https://a.org/x,y"\r\n';
  expect((await links(file)).map(({ url }) => url)).toEqual(['https://a.org/@52.5,13.4,15z', 'https://a.org/x,y']);
});

test.each(['script', 'style', 'title', 'textarea', 'iframe', 'plaintext'])(
  'an unescaped <%s> in a title is text, and costs no later link',
  async (tag) => {
    const file = `<li><a href="https://a.org/" time_added="0">The <${tag}> tag</a><li><a href="https://b.org/">B</a>`;
    expect((await links(file)).map(({ title }) => title)).toEqual([`The <${tag}> tag`, 'B']);
  },
);

test('tags past the limit are listed as one remark', async () => {
  const file = await read(`url,tags\nhttps://a.org/,"${Array.from({ length: 203 }, (_, n) => `t${n}`)}"`);
  expect(file.links[0].tags).toHaveLength(200);
  expect(file.remarks).toMatchObject([{ kind: 'tagDropped', value: 't200,t201,t202' }]);
});

test('what the server would cut is shortened, and an ambiguous date is not guessed; both are listed', async () => {
  const file = await read(`url,title,note,date\nhttps://a.org/,${'é'.repeat(600)},${'n'.repeat(1025)},01/02/2024`);
  expect(file.remarks.map((remark) => remark.kind).sort()).toEqual(['dateUnread', 'noteShortened', 'titleShortened']);
  const [{ title, description, addedAt }] = file.links;
  expect([Buffer.byteLength(title), Buffer.byteLength(description), addedAt]).toEqual([1023, 1024, undefined]);
});

test.each([
  ['empty', () => ' \n'],
  ['brokenArchive', () => 'PK\x03\x04abc'],
  ['notUtf8', () => Buffer.from('url,title\nhttps://a.org/,Käse', 'latin1')],
  ['unknownFormat', () => 'Dear all,\nthe minutes follow.\nSee https://a.org/\nRegards'],
  ['unknownFormat', () => '<html><a href="https://a.org/">An ordinary page</a>'],
  ['unknownFormat', () => '{"name":"package"}'],
  ['unknownFormat', () => '['.repeat(200_000) + ']'.repeat(200_000)],
  ['unknownFormat', () => '['.repeat(2_000_001)],
  ['unknownFormat', () => `url,title\n${','.repeat(8_000_002)}`],
  ['brokenJson', () => '[{"href":"https://a.org/"'],
  ['unclosedQuote', () => 'url,title\nhttps://a.org/,"open\nhttps://b.org/,B'],
  ['noLinks', () => 'url,title\n'],
  ['tooDeep', () => '<DT><H3>a</H3><DL>'.repeat(100_000)],
  ['tooDeep', () => `{"roots":{"a":${'{"name":"a","children":['.repeat(1001)}${']}'.repeat(1001)}}}`],
  ['tooDeep', () => `url,folder\nhttps://a.org/,${'a/'.repeat(1001)}`],
  ['tooManyLinks', () => `url\n${'a\n'.repeat(250_001)}`],
  [
    'tooManyFolders',
    () => `url,folder\n${Array.from({ length: 20_001 }, (_, n) => `https://a.org/${n},${n}\n`).join('')}`,
  ],
  ['tooLarge', () => new Uint8Array(MAX_IMPORT_BYTES + 1)],
])('refuses with %s', async (reason, make) => {
  await expect(read(make())).rejects.toMatchObject({ reason });
});

test('a mangled file is read or refused, and yields only links that can be saved', async () => {
  const start = fc.constantFrom(
    '',
    '<DT><A HREF="https://a.org/">',
    'url,title,tags,folders,created\n',
    '[{"href":',
    '{"roots":{"a":',
    '<xbel><bookmark href="https://a.org/">',
    '- [a](https://a.org/)\n',
    'mozLz40\0',
    'PK\x03\x04',
  );
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(
      ...'<DL> </DL> <DT> <DD> <H3> <A HREF=" "> & &#0; &#xd83d; , ; " \n \0 [ ] { } }] null https://a.org/ "https://b.org/" / \\'.split(
        ' ',
      ),
      ' ',
    ),
  );
  await fc.assert(
    fc.asyncProperty(start, fc.array(piece, { maxLength: 25 }), async (first, pieces) => {
      const result = await read(first + pieces.join('')).catch((error) => error);
      if (result instanceof Error) return void expect(result).toBeInstanceOf(ImportRefused);
      for (const link of result.links) {
        expect(link.url).toMatch(/^https?:\/\/\S+$/);
        expect(JSON.stringify(link)).not.toMatch(/\\u(0000|d[89a-f])/);
      }
    }),
    { seed: 4, numRuns: 4000 },
  );
});
