import * as core from '@/core';
import { applyOps } from '@/core/library/applyOps';
import { linkKey } from '@/core/library/linkKey';
import { keywords } from '@/core/library/vocabulary';
import { fold } from '@/core/text/fold';
import { fetchPreview } from '@/core/pages/fetchPreview';
import { listBookmarks } from '@/core/nextcloud/reads';
import { checkRows } from '@/core/nextcloud/replies';
import { createServer } from '@/core/nextcloud/transport';

const CONTENT = { url: 'https://example.org/', title: 'Old', description: '', tags: ['Brot', 'web'], folderIds: [0] };
const ROW = { id: 42, userId: 'demo', ...CONTENT, title: 'Grüße 🔖', folders: [-1], added: 1, lastmodified: 2 };
const SHIFT_JIS_TITLE = [...'<title>'].map((letter) => letter.charCodeAt(0)).concat(0x93, 0xfa, 0x96, 0x7b);
const IMPORTS = [
  '<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><A HREF="https://example.org/" ADD_DATE="1700000000">A &amp; B</A></DL>',
  '\ufeffURL;Title\r\nhttps://example.org/;Grüße\r\n',
];

const answering = (body, headers, sent = []) => ({
  send: async (request) => (sent.push(request), { status: 200, headers, body, truncated: false }),
});

async function replies() {
  const sent = [];
  const body = new TextEncoder().encode(JSON.stringify({ status: 'success', data: [ROW, { id: 7, url: null }] }));
  const credentials = { serverUrl: 'https://example.org', loginName: 'jörg', appPassword: '日本', headers: {} };
  const server = createServer(answering(body, { 'content-type': 'application/json' }, sent), () => credentials);
  const page = await listBookmarks(server, { sortBy: 'id', page: 0, limit: 100 });
  return { page: checkRows(page.rows), authorization: sent[0].headers.Authorization };
}

/** A walk through the core's link, merge and reply handling that touches each built-in and library it relies on. */
export const run = async () => ({
  link: core.parseLink(' HTTPS://München.example/straße?utm_source=x# '),
  cleaned: core.removeTracking('https://example.org/?utm_source=x&id=1'),
  duplicateKey: core.duplicateKey('https://例え.JP/a/?fbclid=1'),
  site: core.siteOf('https://www.xn--mnchen-3ya.example/'),
  linkKey: linkKey('http://www.example.org/a/'),
  keywords: keywords('https://example.org/k%C3%A4se/2020', 'Don’t 料理 🍞', ['slow food']),
  server: core.parseServerAddress('[::1]:8443/nextcloud/index.php/apps/files'),
  share: core.readShare({ text: '看看https://example.org/a_(b), and http://192.168.1.2/x', subject: 'Lesen' }),
  tags: core.uniqueTags(['Café', 'Cafe\u0301', 'ΟΔΟΣ', 'οδος']),
  shortened: core.shortenToBytes('ab🔖cd', 5),
  folded: fold('Crème BRÛLÉE İß ＡＢ'),
  search: core.parseSearch('tag:news -"old stuff" site:example.org'),
  highlights: core.matchRanges('Crème brûlée', 'brulee'),
  merged: applyOps({ content: CONTENT, state: 'alive' }, [
    { kind: 'updateBookmark', title: { from: 'Old', to: 'New' }, addTags: ['neu'], removeTags: ['WEB'] },
    { kind: 'renameTag', from: 'brot', to: 'bread' },
  ]),
  title: await fetchPreview(
    {
      http: answering(Uint8Array.from([...SHIFT_JIS_TITLE, ...new TextEncoder().encode(' &amp; x</title>')]), {
        'content-type': 'text/html; charset=Shift_JIS',
      }),
      clock: { now: () => 0, after: () => () => undefined },
    },
    'https://example.org/',
  ).then((preview) => preview?.title),
  imported: await Promise.all(
    IMPORTS.map((text) => core.readImportFile(new TextEncoder().encode(text), async () => undefined)),
  ),
  ...(await replies()),
});
