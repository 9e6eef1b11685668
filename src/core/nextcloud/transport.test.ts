import { describe, expect, it, vi } from 'vitest';
import { html, json, redirect, serve } from '@/core/testing/loopback';
import { nodeHttp } from '@/core/testing/nodePorts';
import { BOOKMARKS_API } from './server';
import { createServer } from './transport';

const LIST = { method: 'GET', path: `${BOOKMARKS_API}/bookmark` };

async function answering(answer, overrides = {}) {
  const site = await serve(typeof answer === 'function' ? answer : () => answer);
  const credentials = { serverUrl: site.url, loginName: 'demo', appPassword: 'secret', headers: {}, ...overrides };
  const onRefused = vi.fn();
  return { ...site, credentials, onRefused, server: createServer(nodeHttp(), () => credentials, onRefused) };
}

describe('a request', () => {
  it('carries the login as UTF-8, the proxy headers and its JSON', async () => {
    const { server, heard } = await answering(json({}), { loginName: 'zoë 山田', headers: { 'X-Token': 'abc' } });
    await server.request({ method: 'POST', path: '/ocs/x', json: { title: 'Loaf 🍞' } });
    const [{ headers, body }] = heard;
    expect(Buffer.from(headers.authorization.slice('Basic '.length), 'base64').toString()).toBe('zoë 山田:secret');
    expect(headers).toMatchObject({ 'x-token': 'abc', 'content-type': 'application/json', 'ocs-apirequest': 'true' });
    expect(JSON.parse(body)).toEqual({ title: 'Loaf 🍞' });
  });

  it("drops the ticket and reads the server's clock", async () => {
    const reply = json({ data: [], ticket: 'works-as-a-password' });
    reply.headers.date = 'Thu, 01 Jan 2026 00:00:00 GMT';
    const answer = await (await answering(reply)).server.request(LIST);
    expect(answer.json).toEqual({ data: [] });
    expect(answer.serverTime).toBe(1767225600);
  });

  it.each([301, 302, 307, 308])('is not sent on to where a %i points', async (status) => {
    const elsewhere = await serve(() => json({}));
    const { server } = await answering(redirect(elsewhere.url, status));
    await expect(server.request(LIST)).rejects.toMatchObject({ kind: 'notNextcloud' });
    await expect(server.download(LIST)).rejects.toMatchObject({ kind: 'notNextcloud' });
    expect(elsewhere.heard).toEqual([]);
  });
});

describe('an outage', () => {
  it.each([
    ['throttled', 'a 429', json({ message: 'Reached maximum delay' }, 429)],
    ['maintenance', "Nextcloud's 503", { status: 503, headers: { 'x-nextcloud-maintenance-mode': '1' } }],
    ['gatewayDown', 'a 502', html(502)],
    ['gatewayDown', "a proxy's 503", html(503)],
    ['gatewayDown', "a tunnel's 530", html(530)],
    ['notNextcloud', 'a sign-in page', html(200)],
    ['notNextcloud', "a firewall's 403", html(403)],
    ['notNextcloud', 'JSON that is cut off', { status: 200, body: '{"data":[{"id":1' }],
    ['notNextcloud', "a proxy's 404", { status: 404, headers: { 'content-type': 'text/plain' }, body: 'not found' }],
    ['addonMissing', 'an empty 404', { status: 404 }],
    ['addonMissing', 'a 404 page', html(404)],
    ['unreachable', 'a dropped connection', null],
  ])('is %s for %s', async (kind, _, answer) => {
    await expect((await answering(answer)).server.request(LIST)).rejects.toMatchObject({ kind });
  });

  it.each([json({ data: ['Not found'] }, 404), json({}, 400), json({}, 403), { status: 405 }, html(413), html(500)])(
    'is not a $status about one request',
    async (answer) => {
      expect((await (await answering(answer)).server.request(LIST)).status).toBe(answer.status);
    },
  );

  it('is not a missing picture', async () => {
    expect((await (await answering(html(404))).server.download(LIST)).status).toBe(404);
  });

  it('tells silence, a cancel and an oversized reply apart', async () => {
    const { server } = await answering(() => new Promise(() => {}));
    await expect(server.request({ ...LIST, timeoutMs: 20 })).rejects.toMatchObject({ kind: 'timeout' });
    await expect(server.request({ ...LIST, signal: AbortSignal.abort() })).rejects.toMatchObject({ kind: 'aborted' });
    const large = await answering(json({ data: 'x'.repeat(100) }));
    await expect(large.server.request({ ...LIST, maxBytes: 50 })).rejects.toMatchObject({ kind: 'tooLarge' });
  });

  it.each([
    ['120', 120_000],
    ['Thu, 01 Jan 2026 00:01:00 GMT', 60_000],
    ['99999999', 3_600_000],
    ['soon', null],
  ])('reads Retry-After: %s', async (value, retryAfterMs) => {
    const headers = { 'retry-after': value, date: 'Thu, 01 Jan 2026 00:00:00 GMT' };
    await expect((await answering({ status: 429, headers })).server.request(LIST)).rejects.toMatchObject({
      retryAfterMs,
    });
  });
});

describe('a password that got a 401', () => {
  it('is never sent again, while a new one is', async () => {
    const { server, heard, credentials, onRefused } = await answering(json({ message: '' }, 401));
    await expect(server.request(LIST)).rejects.toMatchObject({ kind: 'revoked' });
    await expect(server.request(LIST)).rejects.toMatchObject({ kind: 'revoked' });
    await expect(server.download(LIST)).rejects.toMatchObject({ kind: 'revoked' });
    expect(heard).toHaveLength(1);
    expect(onRefused.mock.calls).toEqual([['secret']]);

    credentials.appPassword = 'new';
    await server.request(LIST).catch(() => {});
    expect(heard).toHaveLength(2);
  });

  it('does not count against the password that replaced it meanwhile', async () => {
    const { server, credentials, onRefused } = await answering(() => {
      credentials.appPassword = 'new';
      return json({}, 401);
    });
    await expect(server.request(LIST)).rejects.toMatchObject({ kind: 'aborted' });
    expect(onRefused).not.toHaveBeenCalled();
  });
});
