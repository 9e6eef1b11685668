import { screen, waitFor } from '@testing-library/react-native';
import { device, endApp, happens, launchConnected, loadApp } from '../testing/app';
import { leaveAndReturn, press, turnLockOn, type } from '../testing/steps';

const URL = 'https://example.org/later';

test('returning to the app syncs', async () => {
  const { server } = await launchConnected();
  server.web.add({ url: URL, title: 'Added on the web' });
  await leaveAndReturn();
  await screen.findByText('Added on the web');
});

test('the system’s task sends pending changes while the app is locked and closed, and then stands down', async () => {
  const { server } = await launchConnected();
  await turnLockOn();
  expect([...device.backgroundTasks]).toEqual([]);
  await happens(() => device.setNetwork({ isConnected: false }));
  await press('Add bookmark');
  await type('URL', URL);
  await press('Save');
  await waitFor(() => expect([...device.backgroundTasks]).toEqual(['send-pending-changes']));
  await happens(device.leaveApp);
  await endApp();

  device.setNetwork({ isConnected: true });
  device.calls.length = 0;
  loadApp();
  await device.runBackgroundTask();
  expect(server.web.bookmarks()).toMatchObject([{ url: URL }]);
  expect(device.callsTo('authenticate')).toEqual([]);
  await waitFor(() => expect([...device.backgroundTasks]).toEqual([]));
});
