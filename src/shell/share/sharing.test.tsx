import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { isAndroid } from '@/device/testing/device';
import { answerPrompt, device, endApp, happens, launchApp, launchConnected, startServer } from '../testing/app';
import { button, expectField, leaveAndReturn, press, share, turnLockOn, type } from '../testing/steps';

const ONE = 'https://example.org/one';
const TWO = 'https://example.org/two';

const urlsOn = (server) => server.web.bookmarks().map(({ url }) => url);
const formsOpen = () => screen.queryAllByLabelText('URL', { includeHiddenElements: true }).length;

async function expectListOnly() {
  await button('Add bookmark');
  await happens(() => undefined);
  expect(formsOpen()).toBe(0);
}

test('acceptance check 3: a shared article opens pre-filled, and Save puts it on the server', async () => {
  const { server } = await launchConnected();
  const url = 'https://example.org/wiki/Brot_(Begriff),_Teil;1';
  await share(url, 'Sourdough basics');
  await expectField('URL', url);
  await expectField('Title', 'Sourdough basics');
  await press('Save');
  await waitFor(() => expect(server.web.bookmarks()).toMatchObject([{ title: 'Sourdough basics' }]));
  expect(decodeURIComponent(urlsOn(server)[0])).toBe(url);
  expect(device.calls.filter(([name]) => /systemToast|moveTaskToBack/.test(name))).toEqual(
    isAndroid ? [['systemToast', 'Saved'], ['moveTaskToBack']] : [],
  );
  expect(device.waitingShare).toBeNull();
});

test('a share that starts the app has its form before any list is drawn, and the list once it is closed', async () => {
  await launchConnected();
  await endApp();
  device.share(ONE);
  await launchApp();
  await expectField('URL', ONE);
  expect(screen.queryByTestId('tab-bookmarks', { includeHiddenElements: true })).toBeNull();
  await press('Close');
  await expectListOnly();
});

test('a cold share survives a PIN prompt that sends the app to the background', async () => {
  await launchConnected();
  await turnLockOn();
  await endApp();
  device.promptLeavesApp = true;
  device.share('https://example.org/cold');
  await launchApp();
  await screen.findByText('What you shared is waiting.');
  await answerPrompt(true);
  await expectField('URL', 'https://example.org/cold');
  await press('Save');
  await waitFor(() => expect(device.callsTo('moveTaskToBack')).toHaveLength(isAndroid ? 1 : 0));
});

test('two shares in a row are each saved once, and reopening replays neither', async () => {
  const { server } = await launchConnected();
  for (const url of [ONE, TWO]) {
    await share(url, 'Title');
    await expectField('URL', url);
    await press('Save');
    await waitFor(() => expect(urlsOn(server)).toContain(url));
    await happens(device.leaveApp);
  }
  await happens(device.returnToApp);
  await expectListOnly();
  await endApp();
  await launchApp();
  await expectListOnly();
  expect(urlsOn(server).sort()).toEqual([ONE, TWO]);
});

test('a share opens over a half-filled form, which is still there afterwards', async () => {
  await launchConnected();
  await press('Add bookmark');
  await type('Description', 'half a thought');
  await share(ONE, 'Title');
  await expectField('URL', ONE);
  await press('Save');
  await happens(device.returnToApp);
  await expectField('Description', 'half a thought');
});

test('an open share outlives the process, until it is dismissed', async () => {
  await launchConnected();
  await share(ONE, 'Title');
  await expectField('URL', ONE);
  await leaveAndReturn();
  expect(formsOpen()).toBe(1);
  await endApp();
  await launchApp();
  await expectField('URL', ONE);
  await press('Close');
  await expectListOnly();
  await endApp();
  await launchApp();
  await expectListOnly();
});

test('shares that arrive while locked are all kept, also when the process ends first', async () => {
  await launchConnected();
  await turnLockOn();
  for (const url of [ONE, TWO]) {
    await share(url, 'Title');
    await answerPrompt(false);
  }
  expect(formsOpen()).toBe(0);
  await endApp();
  await launchApp();
  await answerPrompt(true);
  for (const url of [TWO, ONE]) {
    await expectField('URL', url);
    await press('Save');
  }
  await expectListOnly();
  expect(device.callsTo('moveTaskToBack')).toEqual([]);
});

test('a share before the first connect opens once connected', async () => {
  const server = await startServer();
  device.share(ONE, 'Title');
  await launchApp();
  await type('Server address', server.url);
  await press('Connect');
  await waitFor(() => expect(device.callsTo('openTab')).toHaveLength(1));
  server.logins.approve();
  await expectField('URL', ONE);
});

test('an offline share is saved, and sent when the network returns', async () => {
  const { server } = await launchConnected();
  await happens(() => device.setNetwork({ isConnected: false }));
  await share(ONE, 'Title');
  await press('Save');
  await screen.findByText('Saved offline');
  await happens(() => device.setNetwork({ isConnected: true }));
  await waitFor(() => expect(urlsOn(server)).toEqual([ONE]));
});

test('a file shared while locked opens in Import, once, and only Tassel’s copy of it is removed', async () => {
  const { server } = await launchConnected();
  await turnLockOn();
  await endApp();
  device.shareFile('my links.txt', `${ONE}\n${TWO}\n`);
  await launchApp();
  await answerPrompt(true);
  await screen.findByText(/my links\.txt/);
  await press('Import');
  await waitFor(() => expect(urlsOn(server).sort()).toEqual([ONE, TWO]));
  const left = ['lent', 'group'].flatMap((folder) => readdirSync(join(device.disk, folder)));
  expect(left).toEqual(isAndroid ? ['my links.txt'] : []);
  await endApp();
  await launchApp();
  await answerPrompt(true);
  await expectListOnly();
});

test('a text that names a file stays a text', async () => {
  await launchConnected();
  await share(isAndroid ? 'content://files/secret.txt' : 'file:///secret.txt');
  await button('Type a link');
});

if (!isAndroid) {
  test('a sentence that comes with its link is not taken for the title whole', async () => {
    await launchConnected();
    await share(ONE, `Sourdough basics ${ONE}`);
    await expectField('URL', ONE);
    await expectField('Title', 'Sourdough basics');
  });

  test('a link from another app never reaches the library, which would crash on it', async () => {
    await launchConnected();
    await happens(() => device.emit('url', { url: 'tassel://dataUrl=tasselShareKey' }));
    expect(device.callsTo('getShareIntent')).toEqual([]);
  });
}
