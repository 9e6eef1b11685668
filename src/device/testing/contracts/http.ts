const send = ({ http, origin }, path, request = {}) =>
  http.send({ method: 'GET', url: origin + path, timeoutMs: 30_000, ...request });

const textOf = ({ body }) => new TextDecoder().decode(body);
const echo = async (world, request) => JSON.parse(textOf(await send(world, '/echo', request)));
const failureOf = (reply) => reply.then(textOf, (failure) => failure.kind);

export const HTTP = {
  'sends the method, the headers and a UTF-8 body': [
    { method: 'PUT', authorization: 'Basic eA==', body: 'Grüße 🔖' },
    async (world) => {
      const sent = { method: 'PUT', headers: { Authorization: 'Basic eA==' }, body: 'Grüße 🔖' };
      const { method, headers, body } = await echo(world, sent);
      return { method, authorization: headers.authorization, body };
    },
  ],
  'sends bytes as they are': [
    'abc',
    async (world) => (await echo(world, { method: 'POST', body: Uint8Array.of(0, 97, 98, 99).subarray(1) })).body,
  ],
  'returns any status, lower-case headers and undecoded bytes': [
    { status: 418, name: 'Value', body: [0xff, 0, 0x82], truncated: false },
    async (world) => {
      const { status, headers, body, truncated } = await send(world, '/teapot');
      return { status, name: headers['x-mixed-case'], body: [...body], truncated };
    },
  ],
  'returns an empty body': [0, async (world) => (await send(world, '/empty')).body.length],
  'sends no cookie back': [
    false,
    async (world) => {
      await echo(world);
      return 'cookie' in (await echo(world)).headers;
    },
  ],
  'caches nothing': [
    false,
    async (world) => textOf(await send(world, '/cacheable')) === textOf(await send(world, '/cacheable')),
  ],
  'follows no redirect': [302, async (world) => (await send(world, '/redirect')).status],
  'stops reading an endless body at the limit': [
    { length: 100_000, truncated: true },
    async (world) => {
      const { body, truncated } = await send(world, '/endless', { maxBytes: 100_000 });
      return { length: body.length, truncated };
    },
  ],
  'does not call a body of exactly the limit truncated': [
    false,
    async (world) => (await send(world, '/teapot', { maxBytes: 3 })).truncated,
  ],
  'times out on silence, before the reply or in its body': [
    ['timeout', 'timeout'],
    (world) => Promise.all(['/silent', '/stalled'].map((path) => failureOf(send(world, path, { timeoutMs: 300 })))),
  ],
  'is aborted before or during a request': [
    ['aborted', 'aborted'],
    async (world) => {
      const controller = new AbortController();
      const request = () => failureOf(send(world, '/silent', { signal: controller.signal }));
      setTimeout(() => controller.abort(), 50);
      return [await request(), await request()];
    },
  ],
  'never passes off a cut body as whole': ['unreachable', (world) => failureOf(send(world, '/cut'))],
  'reports a refused connection': [
    'unreachable',
    (world) => failureOf(send({ ...world, origin: world.closedOrigin }, '/')),
  ],
};
