import { createCA, createCert } from 'mkcert';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { devicePorts } from './ports';
import { preferences } from './storage/preferences';
import { CONTRACTS } from './testing/contracts';
import { startAwkwardServer } from './testing/contracts/awkwardServer';
import { device, isAndroid } from './testing/device';
import { AFTER_FIRST_UNLOCK_HERE } from './testing/fakeExpoModules';

const { databases, http, network, secrets } = devicePorts;

let server;
beforeAll(async () => (server = await startAwkwardServer()));
afterAll(() => server.close());

const get = (url) => http.send({ method: 'GET', url, timeoutMs: 30_000 });

test.each(CONTRACTS)('$name', async ({ observe, expected }) => {
  const setOnline = (isConnected) => device.setNetwork({ isConnected });
  expect(await observe({ ...devicePorts, ...server, preferences, setOnline })).toEqual(expected);
});

test('the native fetch is told to use no cookie jar, no cache and no redirect', async () => {
  const reply = await get(`${server.origin}/redirect`);
  expect(reply.headers.location).toBe('/teapot');
  expect(device.callsTo('fetch')[0][1]).toEqual({
    method: 'GET',
    credentials: 'omit',
    redirect: 'manual',
    headers: { 'Cache-Control': 'no-store', 'User-Agent': 'Tassel' },
  });
});

test('an unknown host is told apart', async () => {
  await expect(get('https://cloud.invalid/')).rejects.toMatchObject({ kind: 'unknownHost' });
});

test('an untrusted certificate is told apart', async () => {
  const subject = { organization: 'Home', countryCode: 'DE', state: 'Berlin', locality: 'Berlin', validity: 1 };
  const tls = await createCert({ ca: await createCA(subject), domains: ['127.0.0.1'], validity: 1 });
  const secure = createServer(tls).listen(0, '127.0.0.1');
  await once(secure, 'listening');
  const reply = get(`https://127.0.0.1:${secure.address().port}/`).finally(() => secure.close());
  await expect(reply).rejects.toMatchObject({ kind: 'untrustedCertificate' });
});

test('watching the network sends no request, and reports a metered one once', async () => {
  const seen = [];
  const unsubscribe = network.subscribe((state) => seen.push(state));
  await network.current();
  device.setNetwork({ isConnectionExpensive: true });
  device.setNetwork({ isConnectionExpensive: true });
  await network.current();
  unsubscribe();
  expect(seen.filter(({ metered }) => metered)).toEqual([{ online: true, metered: true }]);
  expect(device.callsTo('fetch')).toEqual([]);
});

test('a secret that cannot be read rejects', async () => {
  device.unreadableSecrets.add('a');
  await expect(secrets.get('a')).rejects.toThrow('decrypt');
});

if (!isAndroid) {
  test('secrets can be read while the phone is locked, and are in no backup', async () => {
    await secrets.set('a', 'b');
    expect(device.keychain.get('a').keychainAccessible).toBe(AFTER_FIRST_UNLOCK_HERE);
  });
}

test('the database opens with no other key', async () => {
  const storage = databases.file('tassel.db');
  const db = await storage.open('11'.repeat(32));
  await db.exec('CREATE TABLE t (a)');
  const other = await storage.open('22'.repeat(32));
  await expect(other.all('SELECT * FROM t')).rejects.toThrow('not a database');
});
