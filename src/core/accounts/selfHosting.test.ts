import { createCA, createCert } from 'mkcert';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createNextcloud } from '../../../stand-in';
import { HttpFailure } from '@/core/ports';
import { html, json, redirect, serve } from '@/core/testing/loopback';
import { nodeHttp } from '@/core/testing/nodePorts';
import { install } from './testing/installation';

const TOKEN = { 'X-Access-Token': 'let-me-in' };
let authority, tls;

beforeAll(async () => {
  authority = await createCA({ organization: 'Home', countryCode: 'DE', state: 'None', locality: 'None', validity: 2 });
  tls = await createCert({ ca: authority, domains: ['127.0.0.1'], validity: 2 });
});

/** A Nextcloud behind a reverse proxy, whose `rule` may answer in its place. */
async function proxied({ secure = false, rule = () => undefined, ...options } = {}) {
  const nextcloud = createNextcloud(options);
  const proxy = await serve(
    (request) => rule(request) ?? nextcloud.handle({ ...request, url: `http://nextcloud-app${request.path}` }),
    secure ? tls : undefined,
  );
  return { ...proxy, logins: nextcloud.logins };
}

function trusting() {
  const app = install();
  app.ports.http = nodeHttp({ ca: authority.cert });
  return app;
}

async function expectConnected(app, server, serverUrl, request = {}) {
  const showApproval = vi.fn(() => server.logins.approve());
  expect(await app.connect(server, { showApproval, ...request })).toEqual({ kind: 'connected' });
  await app.workspace.sync.syncNow();
  expect(app.workspace.sync.status()).toMatchObject({ trouble: null, lastSyncAt: expect.any(Number) });
  expect(app.workspace.account.serverUrl).toBe(serverUrl);
  expect(showApproval).toHaveBeenCalledExactlyOnceWith(`${serverUrl}/login/v2/flow/login-token-1`);
}

describe('Tassel connects', () => {
  it('over plain http to an IP address, a port and a sub-path', async () => {
    const server = await proxied({ basePath: '/home/cloud' });
    const serverUrl = `${server.url}/home/cloud`;
    await expectConnected(install(), server, serverUrl, { serverUrl });
  });

  it('with a private certificate authority, but only once the phone has it', async () => {
    const server = await proxied({ secure: true });
    expect(await install().connect(server)).toEqual({ kind: 'failed', problem: 'untrustedCertificate' });
    await expectConnected(trusting(), server, server.url);
  });

  it('to the address that answered when the server reports another scheme and host', async () => {
    const reported = await serve(() => json({}));
    const server = await proxied({ secure: true, reportedOrigin: reported.url });
    await expectConnected(trusting(), server, server.url);
    expect(reported.heard).toEqual([]);
  });

  it.each([
    ['keeps the path', (target, path) => target + path],
    ['leads to the front page', (target) => `${target}/`],
    ['leads to the sign-in page', (target) => `${target}/index.php/login`],
  ])('through a redirect to https that %s', async (_, location) => {
    const server = await proxied({ secure: true });
    const old = await serve(({ path }) => redirect(location(server.url, path)));
    await expectConnected(trusting(), server, server.url, { serverUrl: old.url });
    expect(old.heard.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });

  it('when only the front page redirects to the sub-path, and names the wrong scheme', async () => {
    const rule = ({ path, headers }) => (path === '/' ? redirect(`http://${headers.host}/nextcloud/`) : undefined);
    const server = await proxied({ secure: true, basePath: '/nextcloud', rule });
    await expectConnected(trusting(), server, `${server.url}/nextcloud`);
  });
});

describe("an access proxy's headers", () => {
  const rule = ({ headers }) => (headers['x-access-token'] === 'let-me-in' ? undefined : html(403));

  it('go with every request, also after a restart and at sign-out', async () => {
    const [server, app] = [await proxied({ rule }), install()];
    await expectConnected(app, server, server.url, { headers: TOKEN });
    await app.restart();
    expect(app.session.headers()).toEqual(TOKEN);
    await app.workspace.sync.syncNow();
    await app.session.signOut();
    expect(server.heard.at(-1).method).toBe('DELETE');
    expect(server.heard.filter(rule)).toEqual([]);
  });

  it('go to no other server, and to no page that is being saved', async () => {
    const [server, page, app] = [await proxied(), await serve(() => html(200, '<title>Bread</title>')), install()];
    const old = await serve(({ path }) => redirect(server.url + path));
    await expectConnected(app, server, server.url, { serverUrl: old.url, headers: TOKEN });
    expect(server.heard.filter(({ headers }) => headers['x-access-token'])).toEqual([]);

    await app.connect(server, { headers: TOKEN });
    expect(await app.workspace.fetchPreview(page.url)).toMatchObject({ title: 'Bread' });
    expect(Object.keys(page.heard[0].headers).join()).not.toMatch(/x-access-token|authorization/);
  });
});

describe('Connect tells apart', () => {
  const failure = (problem) => ({ kind: 'failed', problem });

  it.each([
    ['notNextcloud', 'a website', () => html(200)],
    ['notNextcloud', 'a website without that page', () => html(404)],
    ['notNextcloud', 'other JSON', () => json({ login: 'javascript:alert(1)', poll: { token: 'x' } })],
    ['notNextcloud', 'endless redirects', ({ path }) => redirect(`/again${path}`)],
    ['notNextcloud', 'a redirect out of the web', () => redirect('file:///nextcloud')],
    ['throttled', 'a 429', () => json({ message: 'Reached maximum delay' }, 429)],
    ['gatewayDown', 'a proxy with nothing behind it', () => html(502)],
    ['serverError', 'a 500', () => html(500)],
    ['accessDenied', 'a proxy that wants a token', () => html(403)],
    ['accessDenied', 'a sign-in portal', ({ headers }) => redirect(`/portal?rd=http://${headers.host}/`, 302)],
    [
      'untrustedDomain',
      'a name that Nextcloud refuses',
      ({ path }) => (path === '/status.php' ? json({ code: 15 }, 400) : html(400)),
    ],
    ['unreachable', 'a dropped connection', () => null],
  ])('%s: %s', async (problem, _, answer) => {
    expect(await install().connect(await serve(answer))).toEqual(failure(problem));
  });

  it('maintenance', async () => {
    expect(await install().connect(await proxied({ maintenance: true }))).toEqual(failure('maintenance'));
  });

  it('a redirect from https to http, which it does not follow', async () => {
    const plain = await proxied();
    const secure = await serve(({ path }) => redirect(plain.url + path), tls);
    expect(await trusting().connect(secure)).toEqual(failure('insecureRedirect'));
    expect(plain.heard).toEqual([]);
  });

  it('an unknown host and a phone that is offline', async () => {
    const app = install();
    app.ports.http = { send: () => Promise.reject(new HttpFailure('unknownHost')) };
    expect(await app.connect({ url: 'https://cloud.example.org' })).toEqual(failure('unknownHost'));
    app.ports.network.set({ online: false });
    expect(await app.connect({ url: 'https://cloud.example.org' })).toEqual(failure('offline'));
  });
});
