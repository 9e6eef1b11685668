import { expect, onTestFinished, test } from 'vitest';
import { faults, startStandIn } from '.';
import { basic, REST } from './testing/client';

const BODY = JSON.stringify({ url: 'https://example.org/é' });

async function setUp() {
  const standIn = await startStandIn();
  onTestFinished(standIn.close);
  const headers = { authorization: basic(), 'content-type': 'application/json' };
  const save = async (signal?) =>
    (await fetch(`${standIn.url}${REST}bookmark`, { method: 'POST', headers, body: BODY, signal })).text();
  return { standIn, save };
}

test('logs each request with its sizes in bytes', async () => {
  const { standIn, save } = await setUp();
  const responseBytes = Buffer.byteLength(await save());
  expect(standIn.log).toMatchObject([
    { method: 'POST', route: 'bookmark', status: 200, requestBytes: BODY.length + 1, responseBytes },
  ]);
});

test.for([
  ['dropRequest', 0],
  ['dropReply', 1],
  ['cutConnection', 1],
  ['cutBody', 1],
])('%s fails one request, with %i saved', async ([fault, saved]) => {
  const { standIn, save } = await setUp();
  standIn.intercept(faults[fault], { when: /^POST bookmark/, times: 1 });

  await expect(save().then(JSON.parse)).rejects.toThrow();

  expect(standIn.web.bookmarks()).toHaveLength(saved);
  expect(JSON.parse(await save()).status).toBe('success');
});

test('a hanging server acts and never answers', async () => {
  const { standIn, save } = await setUp();
  standIn.intercept(faults.hang);
  const patience = new AbortController();
  const saving = save(patience.signal);

  await expect.poll(() => standIn.web.bookmarks(), { timeout: 30_000 }).toHaveLength(1);
  patience.abort();

  await expect(saving).rejects.toThrow(/abort/);
});

test('a held reply waits while later ones pass', async () => {
  const { standIn, save } = await setUp();
  const { arrived, release } = standIn.hold(/^POST/);
  const order = [];
  const held = save().then(() => order.push('held'));
  await arrived;
  await save().then(() => order.push('later'));
  release();
  await held;
  expect(order).toEqual(['later', 'held']);
});
