import { screen, waitFor } from '@testing-library/react-native';
import { isAndroid } from '@/device/testing/device';
import { device, endApp, happens, launchApp, startServer } from '@/shell/testing/app';
import { button, expectField, press, type } from '@/shell/testing/steps';

async function connectTo(address) {
  await launchApp();
  await type('Server address', address);
  await press('Connect');
}

test('the approval page opens in a browser tab, and an approval given in the background is collected', async () => {
  const server = await startServer({ basePath: '/cloud' });
  server.web.add({ url: 'https://example.org/', title: 'Sourdough basics' });
  await connectTo(server.url);
  await screen.findByText('Waiting for approval');
  await waitFor(() => expect(device.callsTo('openTab')).toEqual([[`${server.url}/login/v2/flow/login-token-1`]]));

  await happens(device.leaveApp);
  server.logins.approve();
  await happens(device.returnToApp);
  await screen.findByText('Sourdough basics');
  const { password, client } = server.accounts.appPasswords.at(-1);
  expect(client).toBe('Tassel');
  expect([...device.keychain].filter(([, { value }]) => value.includes(password)).map(([name]) => name)).toEqual([
    'login',
  ]);
  expect(device.callsTo('closeTab')).toHaveLength(isAndroid ? 0 : 1);
});

test("the system's words for an unknown host become the cause, and the address stays", async () => {
  await connectTo('cloud.example.org');
  await screen.findByText("Can't reach server");
  expect(screen.getByText(/No server has this name/)).toBeVisible();
  expect(device.callsTo('fetch').map(([url]) => url)).toEqual(['https://cloud.example.org/index.php/login/v2']);
  await expectField('Server address', 'cloud.example.org');
});

test('a phone with no browser says so, and the wait can be cancelled', async () => {
  device.installedApps.delete('browser');
  await connectTo((await startServer()).url);
  await screen.findByText("Couldn't open a browser");
  await press('Cancel');
  expect(await button('Connect')).toBeVisible();
  expect(await screen.findByText('Sign-in cancelled')).toBeVisible();
});

test('a sign-in goes on after the system has ended the app behind the browser', async () => {
  const server = await startServer();
  server.web.add({ url: 'https://example.org/', title: 'Sourdough basics' });
  await connectTo(server.url);
  await screen.findByText('Waiting for approval');
  await endApp();

  await launchApp();
  await screen.findByText('Waiting for approval');
  server.logins.approve();
  await screen.findByText('Sourdough basics');
  expect(device.callsTo('openTab')).toHaveLength(1);
});

test('every request names Tassel, so what let the login start lets the rest through', async () => {
  const server = await startServer();
  await connectTo(server.url);
  await screen.findByText('Waiting for approval');
  server.logins.approve();
  await button('Add bookmark');
  const agents = device.callsTo('fetch').map(([, { headers }]) => headers['User-Agent']);
  expect(agents.length).toBeGreaterThan(2);
  expect([...new Set(agents)]).toEqual(['Tassel']);
});

if (!isAndroid) {
  test.each([
    ['allowed', /Waiting for approval/],
    ['denied', /allow Local Network for Tassel/],
  ])('Connect waits for the prompt about the local network, which is %s', async (answer, outcome) => {
    device.localNetwork = 'unasked';
    await connectTo((await startServer()).url);
    await waitFor(() => expect(device.presence).toBe('inactive'));
    device.localNetwork = answer;
    await happens(device.returnToApp);
    await screen.findByText(outcome);
  });
}
