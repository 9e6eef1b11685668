import { zipSync } from 'fflate';
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readDate } from './dates';
import { MAX_IMPORT_BYTES } from './importFile';
import { readImportFile } from './readImportFile';

const read = (file) => readImportFile(Buffer.from(file), async () => {});
const links = async (file) => (await read(file)).links;
const json = JSON.stringify;
const zip = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, Buffer.from(text)])));
const html = (body) => `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<DL><p>\n${body}\n</DL><p>\n`;

const A = 'https://a.example/';
const B = 'https://b.example/';
const WHEN = '2023-11-14T22:13:20Z';
const FIRST = { url: A, title: 'First', addedAt: 1700000000 };

test.each([
  [
    'wallabag JSON',
    json([
      {
        ...{ is_archived: 0, is_starred: 1, id: 4, title: 'First', url: A, tags: ['soil'], content: '<p>Text</p>' },
        ...{ created_at: '2023-11-14T23:13:20+01:00', annotations: [{ text: 'why', quote: 'keep this', ranges: [] }] },
      },
    ]),
    { tags: ['soil'], unread: true, favourite: true, highlights: [{ text: 'keep this', note: 'why' }] },
    ['content'],
  ],
  [
    'wallabag XML',
    `<?xml version="1.0"?><result><entry id="4"><is_archived>1</is_archived><is_starred>0</is_starred>
     <tags><entry><![CDATA[soil]]></entry><entry><![CDATA[water]]></entry></tags><title><![CDATA[First]]></title>
     <url><![CDATA[${A}]]></url><created_at>${WHEN}</created_at>
     <annotations><entry><text>why</text><quote>keep this</quote></entry></annotations></entry></result>`,
    { tags: ['soil', 'water'], unread: false, favourite: false, highlights: [{ text: 'keep this', note: 'why' }] },
    [],
  ],
  [
    'wallabag CSV',
    `Title;URL;Content;Tags;"MIME Type";Language;"Creation date"\nFirst;${A};"<p>a; ""b""</p>";"soil, water";;;"01/02/2024 10:00:00"`,
    { tags: ['soil', 'water'], addedAt: Date.UTC(2024, 1, 1, 10) / 1000 },
    ['Content'],
  ],
  [
    'Karakeep',
    json({
      bookmarks: [
        { createdAt: 1700000000, title: 'First', tags: ['soil'], lists: ['b'], content: { type: 'link', url: A } },
      ].map((bookmark) => ({ ...bookmark, note: 'Ask', archived: false })),
      lists: [
        { id: 'a', name: 'Garden', type: 'manual', parentId: null },
        { id: 'b', name: 'Soil', type: 'manual', parentId: 'a' },
        { id: 'c', name: 'Recent', type: 'smart', query: 'age:<1d', parentId: null },
      ],
    }),
    { tags: ['soil'], description: 'Ask', folderPaths: [['Garden', 'Soil']], unread: false },
    ['Recent'],
  ],
  [
    'Linkwarden',
    json({
      name: 'The user',
      collections: [
        { id: 1, name: 'Garden', parentId: null, links: [] },
        {
          ...{ id: 2, name: 'Soil', parentId: 1 },
          links: [
            { name: 'First', url: A, description: 'Ask', collectionId: 2, createdAt: WHEN, tags: [{ name: 'soil' }] },
          ],
        },
      ],
      pinnedLinks: [{ name: 'First', url: A }],
    }),
    { tags: ['soil'], description: 'Ask', folderPaths: [['Garden', 'Soil']], favourite: true },
    [],
  ],
  [
    'Omnivore',
    zip({
      'content/first.html': `<a href="${B}">An article</a>`,
      'highlights/first.md': 'On the whole\n\n> keep this\n> and this \n\nwhy\n\n> more ',
      'metadata_0_to_20.json': json([
        { slug: 'first', title: 'First', url: A, state: 'Active', labels: ['soil'], savedAt: WHEN },
      ]),
    }),
    {
      ...{ tags: ['soil'], unread: true, description: 'On the whole' },
      highlights: [
        { text: 'keep this\nand this', note: 'why' },
        { text: 'more', note: '' },
      ],
    },
    ['content/…'],
  ],
  [
    'Readeck',
    json([
      {
        ...{ href: 'https://readeck.example/api/bookmarks/x', url: A, title: 'First', created: WHEN, labels: ['soil'] },
        ...{ is_marked: true, is_archived: false, annotations: [{ text: 'keep this' }], links: [{ url: B }] },
      },
    ]),
    { tags: ['soil'], unread: true, favourite: true, highlights: [{ text: 'keep this', note: '' }] },
    ['links'],
  ],
  [
    'Pocket',
    zip({
      'annotations/part_000000.json': json([{ url: A, title: 'Other', highlights: [{ quote: 'keep this' }] }]),
      '__MACOSX/._part_000000.csv': '\0\x05',
      'part_000000.csv': `title,url,time_added,tags,status\nFirst,${A},1700000000,soil|water,archive`,
    }),
    {
      tags: ['soil', 'water'],
      unread: false,
      folderPaths: [['Archive']],
      highlights: [{ text: 'keep this', note: '' }],
    },
    [],
  ],
  [
    'Delicious XML',
    `<posts user="u"><post href="${A}" description="First" extended="Ask" tag="soil water" time="${WHEN}" toread="yes"/></posts>`,
    { tags: ['soil', 'water'], description: 'Ask', unread: true },
    [],
  ],
  [
    'Raindrop',
    `title,note,excerpt,url,created,highlights,favorite\nFirst,Ask,Blurb,${A},${WHEN},"Highlight:one\nNote:why\n\nHighlight:two",true`,
    {
      ...{ description: 'Ask', favourite: true },
      highlights: [
        { text: 'one', note: 'why' },
        { text: 'two', note: '' },
      ],
    },
    ['excerpt'],
  ],
  [
    'Readwise Reader',
    `Title,URL,ID,Document tags,Saved date,Location\nFirst,${A},x,"['soil', 'water']",2023-11-14 22:13:20.519000+00:00,later`,
    { tags: ['soil', 'water'], unread: true },
    [],
  ],
  [
    'linkding',
    html(
      `<DT><A HREF="${A}" ADD_DATE="1700000000" PRIVATE="1" TOREAD="1" TAGS="soil,linkding:bookmarks.archived">First</A>
       <DD>About soil[linkding-notes]Ask[/linkding-notes]`,
    ),
    { tags: ['soil'], description: 'About soil\n\nAsk', unread: true },
    ['private', 'linkding:bookmarks.archived'],
  ],
  [
    'XBEL',
    `<?xml version="1.0"?><!DOCTYPE xbel><xbel version="1.0"><!--- highestId :2: --><folder id="1"><title>Garden</title>
     <bookmark href="${A}" id="2" added="${WHEN}"><title>First</title><desc>a &lt; b</desc></bookmark></folder></xbel>`,
    { folderPaths: [['Garden']], description: 'a < b' },
    [],
  ],
  [
    'a feed',
    `<rss><channel><title>Mine</title><link>${B}</link><item><title>First</title><link>${A}</link>
     <category>soil</category><pubDate>Tue, 14 Nov 2023 22:13:20 GMT</pubDate></item></channel></rss>`,
    { tags: ['soil'], folderPaths: [] },
    [],
  ],
  [
    'Markdown',
    `# Links\n\n## Garden\n\n- [ ] [First](${A} "hover") - Ask <!-- TAGS: soil,water -->\n  twice`,
    { tags: ['soil', 'water'], folderPaths: [['Garden']], description: 'Ask\ntwice', unread: true, addedAt: undefined },
    [],
  ],
  [
    'Org',
    `#+TITLE: Links\n* Garden\n** [[${A}][First]] :soil:water:\n:PROPERTIES:\n:END:\nAsk`,
    { tags: ['soil', 'water'], folderPaths: [['Garden']], description: 'Ask', addedAt: undefined },
    [],
  ],
])('%s', async (_, file, expected, leftOut) => {
  const found = await read(file);
  expect(found.links).toEqual([{ ...found.links[0], ...FIRST, ...expected }]);
  expect(found).toMatchObject({ leftOut, remarks: [] });
});

test('an entry that is no link is listed as skipped', async () => {
  const bookmarks = [
    { title: 'Shopping', content: { type: 'text', text: 'flour' } },
    { title: 'First', content: { type: 'link', url: A } },
  ];
  expect((await read(json({ bookmarks }))).remarks).toMatchObject([{ kind: 'skipped', subject: 'Shopping' }]);
});

test("Firefox's packed backup, with matches that overlap what they write", async () => {
  const [head, tail] = [`[{"uri":"${A}","title":"ab`, '"}]  '];
  const size = Buffer.alloc(4);
  size.writeUInt32LE(head.length + 20 + tail.length);
  const parts = ['mozLz40\0', size, [0xff, head.length - 15], head, [2, 0, 1], [tail.length << 4], tail];
  const packed = Buffer.concat(parts.map((part) => Buffer.from(part)));
  expect(await links(packed)).toMatchObject([{ url: A, title: 'ab'.repeat(11) }]);
  await expect(read(packed.subarray(0, -3))).rejects.toMatchObject({ reason: 'brokenArchive' });
});

test.each([
  ['officeFile', () => zip({ '[Content_Types].xml': '<Types/>' })],
  ['noLinks', () => zip({ 'photo.jpg': 'x', 'notes.txt': 'Dear all' })],
  ['brokenArchive', () => zip({ 'links.txt': A }).subarray(0, -30)],
  ['brokenJson', () => zip({ 'links.txt': A, 'more.json': '[{"url":' })],
  ['tooLarge', () => zipSync({ 'links.txt': new Uint8Array(MAX_IMPORT_BYTES + 1) }, { level: 1 })],
  ['brokenXml', () => `<?xml version="1.0"?><xbel><bookmark href="${A}"><title>First`],
])('refuses with %s', async (reason, make) => {
  await expect(read(make())).rejects.toMatchObject({ reason });
});

describe('markup in text', () => {
  test.each([
    'The <script> and <dialog> elements',
    'Why Vec<String> is slow',
    'a < b > c, x <y',
    'Using <dl>, <dt> and <dd>: a guide',
    'An open <!-- comment',
    'R&D &notes',
    '<b>bold</b> "quoted',
  ])('%s arrives whole', async (text) => {
    const file = html(`<DT><A HREF="${A}">${text}</A>\n<DD>${text}\n<DT><A HREF="${B}">Second</A>`);
    expect(await links(file)).toMatchObject([
      { title: text, description: text, folderPaths: [[]] },
      { url: B, title: 'Second', folderPaths: [[]] },
    ]);
  });

  test.each([
    `<DT><A HREF="${A}>First</A>`,
    `<DT><A HREF="${A}>First</A>\n<DD>a 5" disk`,
    `<DT><A HREF="${A} ADD_DATE="1700000000">First</A>`,
    `<DT><A HREF="${A}" TAGS="open>First</A>`,
    `<DT><A HREF="${A}">First`,
    `<DT><A HREF=${A}>First</A>`,
  ])('the broken line %j costs no link', async (line) => {
    expect(await links(html(`${line}\n<DT><A HREF="${B}">Second</A>`))).toMatchObject([
      { url: A, title: 'First' },
      { url: B, title: 'Second' },
    ]);
  });

  test.each([
    `<DT><A HREF="${A}">First</A>\n<DT><A HREF="https://b.example/cut-of`,
    `<DT><A HREF="https://b.exam\n<DT><A HREF="${A}">First</A>`,
    `${A}\nindex.html`,
  ])('the fragment in %j becomes no address', async (file) => {
    expect(await read(file)).toMatchObject({ links: [{ url: A }], remarks: [{ kind: 'skipped' }] });
  });

  test('an address that is cut off is reported as it stands, and half a tag is no tag', async () => {
    const file = `<DT><A HREF="https://b.exam\n<DT><A HREF="${A}" TAGS="sourd`;
    expect(await read(file)).toMatchObject({
      links: [{ url: A, tags: [] }],
      remarks: [{ kind: 'skipped', problem: 'cutOff', subject: 'https://b.exam' }],
    });
  });

  test('a repeated link keeps a note that is only part of a word in its other note', async () => {
    const file = `url,note\n${A},unread\n${A},read\n${A},unread`;
    expect(await links(file)).toMatchObject([{ description: 'unread\n\nread' }]);
  });

  test.each([`// Mine\n[{"href":"${A}","description":"First"}]`, `\`\`\`json\n[{"href":"${A}"}]\n\`\`\`\n`])(
    'the text around the link in %j is no part of it',
    async (file) => expect(await links(file)).toMatchObject([{ url: A }]),
  );

  test('every column of tags is split alike', async () => {
    const file = `url,keywords,labels\n${A},rye; oat,slow|easy`;
    expect(await links(file)).toMatchObject([{ tags: ['slow', 'easy', 'rye', 'oat'] }]);
  });

  test('a comma that nobody quoted stays in its title', async () => {
    expect(await links(`title,url\nIntro, Next.dev,${A}`)).toMatchObject([{ url: A, title: 'Intro, Next.dev' }]);
  });
});

test('a bad byte costs one letter in a file that names its character set', async () => {
  const file = Buffer.from(`<META CHARSET="UTF-8">${html(`<DT><A HREF="${A}">Café</A><DT><A HREF="${B}">Cut ~</A>`)}`);
  file[file.indexOf('~')] = 0xc3;
  expect((await links(file)).map(({ title }) => title)).toEqual(['Café', 'Cut \ufffd']);
});

test('a table is read whole, wherever its steps end', async () => {
  const notes = Array.from({ length: 900 }, (_, n) => `"${n}"\n`.repeat(n % 90) + 'end');
  const rows = notes.map((note, n) => `${A}${n},"${note.replace(/"/g, '""')}",${n === 450 ? 'x'.repeat(300_000) : ''}`);
  expect((await links(`url,note,content\r\n${rows.join('\r\n')}`)).map((link) => link.description)).toEqual(notes);
});

describe('dates', () => {
  test.each([
    ['25/03/2024 10:00:00', '2024-03-25T10:00:00'],
    ['3/25/2024 1:05 PM', '2024-03-25T13:05:00'],
    ['01.02.2024', '2024-02-01T00:00:00'],
    ['March 25, 2024 at 12:30am', '2024-03-25T00:30:00'],
    ['25-Mar-2024', '2024-03-25T00:00:00'],
    ['2024-3-5', '2024-03-05T00:00:00'],
    ['1700000000000000000', '2023-11-14T22:13:20'],
  ])('%s is %s', (written, iso) => expect(readDate(written)).toBe(Date.parse(`${iso}Z`) / 1000));

  test.each(['01/02/2024', '2024-02-31', '2024', '45376', 'soon'])('%s is not guessed', (written) => {
    expect(readDate(written)).toBeNull();
  });

  test('one date that proves the order settles the others', async () => {
    const [first] = await links(`url,date\n${A},01/02/2024\n${B},25/03/2024`);
    expect(first.addedAt).toBe(Date.UTC(2024, 1, 1) / 1000);
  });
});

const PUBLIC = new URL('../../../../shared/inputs/awkward/public/', import.meta.url);

describe.skipIf(!existsSync(PUBLIC))('public files, where ../shared has them', () => {
  test.each([
    ['scuttle.htm', ({ description }) => description !== '', [true, false, true, true]],
    ['delicious_sanitize.htm', ({ description }) => description.includes('#CLE ---> #VALEUR'), [true, false]],
    ['wallabag-v1.json', ({ unread }) => unread, [true, false]],
    ['wallabag-v2-read.json', ({ unread }) => unread, [false, true]],
    ['delicious.json', ({ tags }) => tags.length, [4, 0, 4]],
  ])('%s', async (name, fact, expected) => {
    expect((await links(readFileSync(new URL(name, PUBLIC)))).map(fact)).toEqual(expected);
  });
});
