import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LoginRefused, startLogin } from './loginStart';
import { Outage } from './server';

const TYPED = { serverUrl: 'https://cloud.example.org/nc', headers: { 'X-Token': 'secret' } };

const place = fc
  .tuple(
    fc.constantFrom('https://', 'http://', '//', '', 'ftp://', 'https://name:word@'),
    fc.constantFrom('cloud.example.org', 'cloud.example.org:8443', 'other.example.org', '[::1', ''),
    fc.oneof(fc.constantFrom('', '/', '/login', '/x/index.php/login/v2', '/login/v2/flow/abc'), fc.string()),
  )
  .map((parts) => parts.join(''));

const reply = fc.record({
  status: fc.constantFrom(200, 301, 302, 308, 400, 401, 404, 429, 500, 503),
  headers: fc.record({ location: place, 'retry-after': fc.string() }, { requiredKeys: [] }),
  body: fc
    .oneof(
      fc.string(),
      fc.json(),
      place.map((login) => JSON.stringify({ poll: { token: 't' }, login })),
    )
    .map((text) => new TextEncoder().encode(text)),
  truncated: fc.boolean(),
});

it('whatever answers, a login ends soon, stays on https, and keeps the headers to their server', () =>
  fc.assert(
    fc.asyncProperty(fc.array(reply, { minLength: 1, maxLength: 8 }), async (replies) => {
      const sent = [];
      const http = { send: async (request) => replies[(sent.push(request) - 1) % replies.length] };
      const outcome = await startLogin(http, TYPED, new AbortController().signal).catch((error) => error);
      if (outcome instanceof Error) expect(outcome instanceof Outage || outcome instanceof LoginRefused).toBe(true);
      else sent.push({ url: outcome.approvalUrl, headers: outcome.headers });

      expect(sent.length).toBeLessThanOrEqual(13);
      for (const { url, headers } of sent) {
        expect(url).toMatch(/^https:\/\//);
        if (headers['X-Token']) expect(new URL(url).origin).toBe('https://cloud.example.org');
      }
    }),
    { seed: 4, numRuns: 2000 },
  ));
