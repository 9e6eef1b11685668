import { createServer } from 'node:http';
import { afterEach, expect, test } from 'vitest';
import { nodeClock, nodeHttp } from '@/core/testing/nodePorts';
import { fetchPage } from './fetchPage';
import { fetchPreview } from './fetchPreview';

const fetchTitle = async (ports, url) => (await fetchPreview(ports, url))?.title || null;
import { byteLength } from '@/core/text/text';

const ports = { http: nodeHttp(), clock: nodeClock };
const limits = { maxBytes: 1000, withinMs: 20_000 };
let server;

async function serve(answer) {
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    answer(response, request.url);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${server.address().port}/`, requests };
}

async function titleOf(body, contentType = 'text/html', status = 200) {
  const { url } = await serve((response) => response.writeHead(status, { 'Content-Type': contentType }).end(body));
  return fetchTitle(ports, url);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

const titled = (hex, head = '') =>
  Buffer.concat([Buffer.from(`${head}<title>`), Buffer.from(hex, 'hex'), Buffer.from('</title>')]);

test.each([
  ['日本の料理', titled('93fa967b82cc97bf979d', '<meta charset="shift_jis">'), 'text/html'],
  ['面条', titled('c3e6ccf5', '<meta http-equiv="Content-Type" content="text/html; charset=gb2312">'), 'text/html'],
  ['Хлеб', titled('d5ebe5e1', '<meta charset="utf-8">'), 'text/html; charset="Windows-1251"'],
  ['Käse', titled('4be47365'), 'TEXT/HTML;charset=ISO-8859-1'],
  ['Käse', Buffer.from('\ufeff<title>Käse</title>', 'utf16le'), 'text/html; charset=utf-8'],
  ['Fresh loaf 🍞', '<title>Fresh loaf 🍞</title>', 'text/html; charset=nonsense'],
  ['Salt & <b>fat</b> – time', '<TITLE lang=en>\n Salt &amp; <b>fat</b>\n&ndash; time </TITLE>', 'text/html'],
  ['Real', '<!-- <title>Old</title> --><script>"<title>No</title>"</script><title>Real</title>', 'text/html'],
  [
    'Preview',
    '<title> </title><meta property="og:title" content="Preview"><svg><title>Icon</title></svg>',
    'text/html',
  ],
  ['Page', '<meta property="og:title" content="Preview"><title>Page</title>', 'application/xhtml+xml'],
])('reads %s', async (title, body, contentType) => {
  expect(await titleOf(body, contentType)).toBe(title);
});

test('finds a title that comes late', async () => {
  expect(await titleOf(`<script>${'x'.repeat(600_000)}</script><title>Late</title>`)).toBe('Late');
});

test('shortens a title that the server would cut', async () => {
  expect(byteLength(await titleOf(`<title>${'漢'.repeat(400)}</title>`))).toBe(1023);
});

test.each([
  ['an error page', '<title>Not found</title>', 'text/html', 404],
  ['a file', '<title>Inside</title>', 'application/pdf', 200],
  ['a title that never ends', '<title>Rye<body>All the text', 'text/html', 200],
])('takes no title from %s', async (_, body, contentType, status) => {
  expect(await titleOf(body, contentType, status)).toBeNull();
});

test('follows redirects, and sends no cookie or password', async () => {
  const { url, requests } = await serve((response, path) =>
    path === '/'
      ? response.writeHead(302, { Location: 'end', 'Set-Cookie': 'seen=1' }).end()
      : response.end('<title>End</title>'),
  );
  expect(await fetchTitle(ports, `${url.replace('//', '//me:secret@')}#part`)).toBe('End');
  expect(requests.map(({ url, headers }) => [url, headers.cookie, headers.authorization])).toEqual([
    ['/', undefined, undefined],
    ['/end', undefined, undefined],
  ]);
});

test.each([
  ['/', 'tooManyRedirects'],
  ['mailto:me@example.org', 'notAWebLink'],
])('gives up on a redirect to %s', async (Location, problem) => {
  const { url } = await serve((response) => response.writeHead(301, { Location }).end());
  expect(await fetchPage(ports, url, limits)).toEqual({ ok: false, problem });
});

test('stops reading a page that never ends', async () => {
  const { url } = await serve((response) => response.write('x'.repeat(5000)));
  const { page } = await fetchPage(ports, url, limits);
  expect([page.body.length, page.truncated]).toEqual([1000, true]);
});

test('a page that is never silent for long still meets the deadline', async () => {
  let deadline;
  const clock = { now: () => 0, after: (_, run) => ((deadline = run), () => {}) };
  const { url } = await serve((response) => response.write('x', () => deadline()));
  expect(await fetchPage({ ...ports, clock }, url, limits)).toEqual({ ok: false, problem: 'timeout' });
});

test('can be called off', async () => {
  const caller = new AbortController();
  const { url } = await serve(() => caller.abort());
  expect(await fetchPage(ports, url, { ...limits, signal: caller.signal })).toEqual({ ok: false, problem: 'aborted' });
});

const ARTICLE = `<p>${'Water early, and seldom. '.repeat(40)}</p>`;
const refresh = (content) =>
  `<title>Wrapper</title><noscript><meta http-equiv="Refresh" content="${content}"></noscript>`;

test.each([
  ['Watering', refresh("0;URL='/watering'")],
  ['Watering', refresh('1; url=watering')],
  ['Wrapper', refresh('300; url=/watering')],
  ['Wrapper', refresh('0; url=/watering') + ARTICLE],
  ['Wrapper', refresh('0; url=javascript:x')],
  ['Wrapper', refresh('0; url=/')],
])('gives %s for %s', async (title, first) => {
  const { url } = await serve((response, path) => response.end(path === '/' ? first : '<title>Watering</title>'));
  expect(await fetchTitle(ports, url)).toBe(title);
});

test.each([
  ['Are you a robot?', null],
  ['Daily News - Are you a robot?', null],
  ['Just a moment...', null],
  ['Sign in to Example', null],
  ['Just a moment of calm', 'Just a moment of calm'],
])('after a redirect, takes "%s" as %s', async (title, expected) => {
  const { url } = await serve((response, path) =>
    path === '/' ? response.writeHead(302, { Location: '/check' }).end() : response.end(`<title>${title}</title>`),
  );
  expect(await fetchTitle(ports, url)).toBe(expected);
});

test.each([
  ['Are you a robot?', ARTICLE],
  ['Sign in to Example', ''],
])('keeps "%s" where that is the page itself', async (title, body) => {
  expect(await titleOf(`<title>${title}</title>${body}`)).toBe(title);
});

test("reports the page's own picture and icon, and fetches neither", async () => {
  const { url, requests } = await serve((response) =>
    response.end(`<title>Rye</title><base href="/art/"><link rel="Shortcut Icon" href="i.png">
      <meta name="twitter:image" content="small.jpg"><meta property="og:image" content="loaf.jpg?w=1&amp;h=2">`),
  );
  expect(await fetchPreview(ports, url)).toEqual({
    title: 'Rye',
    picture: `${url}art/loaf.jpg?w=1&h=2`,
    icon: `${url}art/i.png`,
  });
  expect(requests).toHaveLength(1);
});
