import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CONTRACTS } from '@/device/testing/contracts';
import { startAwkwardServer } from '@/device/testing/contracts/awkwardServer';
import { launchChromium } from './testing/browser';

const TYPES = { js: 'text/javascript', wasm: 'application/wasm' };

let server, chromium, page;

/** The twins alone, resolved as Metro resolves them for the web. */
async function bundleTwins() {
  const contents = `
    export { devicePorts } from './src/device/ports';
    export { preferences } from './src/device/storage/preferences';
    export { CONTRACTS } from './src/device/testing/contracts';`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: process.cwd() },
    resolveExtensions: ['.web.ts', '.ts', '.web.js', '.js', '.web.json'],
    bundle: true,
    write: false,
    globalName: 'twins',
  });
  return outputFiles[0].text;
}

beforeAll(async () => {
  server = await startAwkwardServer((response, { url }) => {
    if (!url.startsWith('/sql/'))
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end(readFileSync('public/index.html'));
    response.writeHead(200, { 'Content-Type': TYPES[url.split('.').at(-1)] }).end(readFileSync(`dist/web${url}`));
  });
  chromium = await launchChromium();
  page = await chromium.newPage();
  await page.exposeFunction('setOnline', (online) => page.context().setOffline(!online));
  await page.goto(server.origin);
  await page.addScriptTag({ content: await bundleTwins() });
});

afterAll(() => Promise.all([chromium?.close(), server?.close()]));

test.each(CONTRACTS)('$name', async ({ name, expected }) => {
  const observed = await page.evaluate(
    ([wanted, origin, closedOrigin]) => {
      const { twins, setOnline } = window;
      const world = { ...twins.devicePorts, preferences: twins.preferences, origin, closedOrigin, setOnline };
      return twins.CONTRACTS.find((contract) => contract.name === wanted).observe(world);
    },
    [name, server.origin, server.closedOrigin],
  );
  expect(observed).toEqual(expected);
});
