import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { faults, startStandIn } from '../stand-in';
import { basic, REST } from '../stand-in/testing/client';
import { startPreview } from './server';

const OWN_PAGE = { 'sec-fetch-site': 'same-origin', 'sec-fetch-dest': 'empty', authorization: basic() };
const TAGS = `/nextcloud${REST}tag`;

async function start(options?) {
  const preview = await startPreview(options);
  onTestFinished(preview.close);
  // Unlike fetch, this sends the path and every header exactly as given.
  const read = async (path, headers = {}, method = 'GET', body?) => {
    const [reply] = await once(request(preview.origin, { path, headers, method }).end(body), 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await text(reply) };
  };
  return { preview, read };
}

test('the demo login reads the sample library, whose articles and pictures are all served', async () => {
  const { preview, read } = await start();
  const { data } = JSON.parse((await read(`/nextcloud${REST}bookmark?page=-1`, { authorization: basic() })).body);
  const articles = data.filter(({ url }) => url.startsWith(preview.origin));
  expect(articles.map(({ htmlContent }) => htmlContent !== null).sort()).toEqual([
    false,
    false,
    false,
    true,
    true,
    true,
  ]);

  for (const { url, title } of articles) {
    const { body } = await read(new URL(url).pathname);
    expect(body).toContain(`<title>${title}</title>`);
    for (const [, path] of body.matchAll(/(?:src|href)="(\/.*?)"/g)) expect((await read(path)).status, path).toBe(200);
  }
});

test.for([
  ['', 'demo'],
  ['user=partner', 'partner'],
])('the approval page’s form "%s" signs in %s, who has bookmarks of their own', async ([body, user]) => {
  const { preview, read } = await start({ partner: true });
  const post = (url, form?) => fetch(url, { method: 'POST', body: new URLSearchParams(form) });
  const { login, poll } = await (await post(`${preview.origin}/nextcloud/index.php/login/v2`)).json();
  expect(await (await fetch(login)).text()).toContain('<button name="user" value="partner">Grant access as partner<');

  await post(login, body);

  expect(await (await post(poll.endpoint, { token: poll.token })).json()).toMatchObject({ loginName: user });
  const { data } = JSON.parse((await read(`/nextcloud${REST}bookmark`, { authorization: basic(user) })).body);
  expect(new Set(data.map(({ userId }) => userId))).toEqual(new Set([user]));
});

test('a file that the browser holds is not sent again, unless it differs', async () => {
  const { read } = await start();
  const held = { 'if-none-match': (await read('/pages/site.css')).headers.etag };
  expect(await read('/pages/site.css', held)).toMatchObject({ status: 304, body: '' });
  expect((await read('/pages/fern.svg', held)).status).toBe(200);
});

test.for(['/pages/..%2fsample.json', '/..%2f..%2fpackage.json', '/../../package.json', '/pages/%00', '/pages/%', '//'])(
  'serves nothing at %s',
  async (path) => {
    const { read } = await start();
    expect((await read(path)).status).toBe(404);
  },
);

describe('with a real server', () => {
  async function startForwarding() {
    const server = await startStandIn({ basePath: '/cloud' });
    onTestFinished(server.close);
    return { server, ...(await start({ server: server.url })) };
  }

  test('forwards its own page’s requests, with no cookies either way', async () => {
    const { server, read } = await startForwarding();
    server.web.add({ url: 'https://example.org/', tags: ['real'] });

    const reply = await read(TAGS, { ...OWN_PAGE, cookie: 'other=1' });

    expect([reply.body, reply.headers['set-cookie'], server.log[0].headers.cookie]).toEqual([
      '["real"]',
      undefined,
      undefined,
    ]);
  });

  test('keeps the app password from the page, and forgets it when it stops', async () => {
    const { server, read } = await startForwarding();
    const { authorization: _, ...signedOut } = OWN_PAGE;
    const { poll } = JSON.parse((await read('/nextcloud/index.php/login/v2', signedOut, 'POST')).body);
    server.logins.approve();
    const form = { ...signedOut, 'content-type': 'application/x-www-form-urlencoded' };
    const { body } = await read('/nextcloud/index.php/login/v2/poll', form, 'POST', `token=${poll.token}`);
    expect(body).not.toContain(server.accounts.appPasswords.at(-1).password);

    const { loginName, appPassword } = JSON.parse(body);
    const signedIn = { ...OWN_PAGE, authorization: `Basic ${btoa(`${loginName}:${appPassword}`)}` };
    expect((await read(TAGS, signedIn)).status).toBe(200);
    server.log.length = 0;
    const restarted = await start({ server: server.url });
    expect([(await restarted.read(TAGS, signedIn)).status, server.log]).toEqual([401, []]);
  });

  test('forwards WebDAV, with its methods and conditions', async () => {
    const { server, read } = await startForwarding();
    const folder = '/nextcloud/remote.php/webdav/.tassel';
    await read(folder, OWN_PAGE, 'MKCOL');
    const { headers } = await read(`${folder}/a.json`, OWN_PAGE, 'PUT', '{}');

    const unchanged = await read(`${folder}/a.json`, { ...OWN_PAGE, 'if-none-match': headers['oc-etag'] });
    const listing = await read(folder, { ...OWN_PAGE, depth: '1' }, 'PROPFIND');

    expect([server.files().read('.tassel/a.json'), unchanged.status, listing.status]).toEqual(['{}', 304, 207]);
    expect(listing.body).toContain('/.tassel/a.json<');
  });

  test('sends a browser to the server’s own page for a public link', async () => {
    const { server, read } = await startForwarding();
    const path = '/index.php/apps/bookmarks/public/abc123';
    expect(await read(`/nextcloud${path}`)).toMatchObject({ status: 303, headers: { location: server.url + path } });
  });

  test.for([
    ['another site', { ...OWN_PAGE, 'sec-fetch-site': 'cross-site' }],
    ['another port', { ...OWN_PAGE, 'sec-fetch-site': 'same-site' }],
    ['a name that points here', { ...OWN_PAGE, host: 'rebound.example' }],
    ['a frame', { ...OWN_PAGE, 'sec-fetch-dest': 'iframe' }],
    ['a program', { authorization: basic() }],
  ])('forwards nothing for %s', async ([, headers]) => {
    const { server, read } = await startForwarding();
    expect([(await read(TAGS, headers)).status, server.log]).toEqual([403, []]);
  });

  test('says so when the server redirects or is gone', async () => {
    const { server, read } = await startForwarding();
    onTestFinished(vi.spyOn(console, 'error').mockReturnValue().mockRestore);
    server.intercept(faults.redirect(`${server.origin}/moved`));
    expect(await read(TAGS, OWN_PAGE)).toMatchObject({ status: 502, body: expect.stringContaining('redirects to') });
    expect(server.log).toHaveLength(1);

    await server.close();
    expect(await read(TAGS, OWN_PAGE)).toMatchObject({ status: 502, body: expect.stringContaining('Cannot reach') });
  });
});
