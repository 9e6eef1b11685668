import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isAndroid } from '@/device/testing/device';
import { pressBack } from '@/device/testing/fakeReactNative';
import { answerPrompt, device, endApp, happens, launchApp, launchConnected } from '../testing/app';
import { button, expectField, leaveAndReturn, press, toggleLock, turnLockOn, type } from '../testing/steps';

const TITLE = 'Sourdough basics';
const HIDDEN_TOO = { includeHiddenElements: true };

async function launchWithLock() {
  const app = await launchConnected({ prepare: (web) => web.add({ url: 'https://example.org/', title: TITLE }) });
  await turnLockOn();
  await screen.findByText(TITLE);
  device.calls.length = 0;
  return app;
}

async function expectLocked() {
  await button('Unlock');
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(screen.queryByText(TITLE)).toBeNull();
  for (const text of screen.queryAllByText(TITLE, HIDDEN_TOO)) expect(text).not.toBeVisible();
}

test('acceptance check 11: the app is locked on return, and cancelling keeps the content hidden', async () => {
  await launchWithLock();
  await happens(device.leaveApp);
  await expectLocked();
  expect(device.isScreenSecure).toBe(true);
  await happens(device.returnToApp);
  await answerPrompt(false);
  await expectLocked();
  expect(device.callsTo('authenticate')).toEqual([[{ promptMessage: 'Unlock Tassel', cancelLabel: 'Cancel' }]]);
  await press('Unlock');
  await answerPrompt(true);
  expect(await screen.findByText(TITLE)).toBeVisible();
});

test('a cold start draws no screen before the unlock, even if the setting cannot be read', async () => {
  await launchWithLock();
  await endApp();
  device.unreadableSecrets.add('lockEnabled');
  await launchApp();
  await answerPrompt(false);
  await expectLocked();
  expect(screen.queryByLabelText('Search', HIDDEN_TOO)).toBeNull();
});

test('a prompt that sends the app to the background does not loop, and the next return locks again', async () => {
  await launchWithLock();
  device.promptLeavesApp = true;
  await leaveAndReturn();
  await answerPrompt(false, { comesBack: false });
  await happens(device.returnToApp);
  await expectLocked();
  await happens(() => undefined);
  expect(device.callsTo('authenticate')).toHaveLength(1);
  await press('Unlock');
  await answerPrompt(true);
  await screen.findByText(TITLE);
  expect(device.callsTo('authenticate')).toHaveLength(2);
  await leaveAndReturn();
  await expectLocked();
});

test('an approval does not wait for whoever opens the app much later', async () => {
  await launchWithLock();
  await leaveAndReturn();
  await waitFor(() => expect(device.prompt).not.toBeNull());
  await happens(device.leaveApp);
  await answerPrompt(true, { comesBack: false });
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await happens(device.returnToApp);
  later.mockRestore();
  await expectLocked();
});

test('an open menu is hidden with the rest, and a half-typed form is kept', async () => {
  await launchWithLock();
  await press('More actions');
  await screen.findByRole('menuitem', { name: 'Edit' });
  await leaveAndReturn();
  await expectLocked();
  expect(screen.queryByRole('menuitem')).toBeNull();
  await answerPrompt(true);
  await fireEvent.press(await screen.findByRole('menuitem', { name: 'Edit' }));
  await type('Description', 'half a thought');
  await leaveAndReturn();
  if (isAndroid) {
    await answerPrompt(false);
    await happens(pressBack);
    expect(device.callsTo('moveTaskToBack')).toHaveLength(1);
    await happens(device.returnToApp);
  }
  await answerPrompt(true);
  await expectField('Description', 'half a thought');
});

test('a file picked while the app is locked is there after unlocking', async () => {
  await launchWithLock();
  let pick;
  device.fileToPick = new Promise((resolve) => (pick = resolve));
  await press('Settings');
  await press('Import');
  await happens(device.leaveApp);
  await happens(() => pick({ name: 'links.txt', bytes: new TextEncoder().encode('https://example.org/picked') }));
  await happens(device.returnToApp);
  await answerPrompt(true);
  await screen.findByTestId('import-confirm');
});

test('a login approved while the app is locked reconnects it', async () => {
  const { server, workspace } = await launchWithLock();
  server.revoke();
  await happens(() => workspace.sync.syncNow());
  await press('Reconnect');
  await press('Connect');
  await waitFor(() => expect(device.callsTo('openTab')).toHaveLength(1));
  await happens(device.leaveApp);
  server.logins.approve();
  await happens(device.returnToApp);
  await waitFor(() => expect(workspace.sync.status().activity).toBe('idle'));
  await expectLocked();
  await answerPrompt(true);
  expect(await screen.findByText(TITLE)).toBeVisible();
});

test('removing the device’s PIN turns the lock off and strands nothing', async () => {
  await launchWithLock();
  device.protection = 'none';
  await leaveAndReturn();
  await screen.findByText(TITLE);
  await screen.findByText(/The app lock is off/);
  expect(device.keychain.has('lockEnabled')).toBe(false);
  await waitFor(() => expect(device).toMatchObject({ isScreenSecure: false, blursWhenInactive: false }));
});

test('the lock takes a PIN alone, and stays off if its first prompt is cancelled', async () => {
  device.protection = 'pin';
  await launchConnected();
  await press('Settings');
  await toggleLock();
  await answerPrompt(false);
  await leaveAndReturn();
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

if (!isAndroid) {
  test('the app switcher shows no bookmark, and a glance at it asks for nothing', async () => {
    await launchWithLock();
    await happens(() => device.setPresence('inactive'));
    expect(device.blursWhenInactive).toBe(true);
    expect(screen.getByText(TITLE, HIDDEN_TOO)).not.toBeVisible();
    await happens(device.returnToApp);
    expect(screen.getByText(TITLE)).toBeVisible();
    expect(device.callsTo('authenticate')).toEqual([]);
  });
}
