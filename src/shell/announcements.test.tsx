import { waitFor } from '@testing-library/react-native';
import { faults } from '../../stand-in';
import { device, happens, launchConnected } from './testing/app';
import { press, type } from './testing/steps';

/** Waits until a screen reader has been given the text, and forgets what came before. */
async function hear(text) {
  const { announceForAccessibilityWithOptions: announce } = require('react-native').AccessibilityInfo;
  await waitFor(() => expect(announce).toHaveBeenCalledWith(text, { queue: true }));
  announce.mock.calls.splice(0, announce.mock.calls.findIndex(([spoken]) => spoken === text) + 1);
}

test('a screen reader hears of a wrong entry, a save, each change of sync and a refusal', async () => {
  const { server, workspace } = await launchConnected();
  await hear('synced');
  await happens(() => device.setNetwork({ isConnected: false }));
  await hear('offline');

  await press('Add bookmark');
  await press('Save');
  await hear('Enter the link to save');
  await type('Title', 'Rye');
  await type('URL', 'https://example.org/rye');
  await press('Save');
  await hear('Saved offline');

  server.intercept(faults.status(403), { when: /^POST bookmark/ });
  await happens(() => device.setNetwork({ isConnected: true }));
  await hear("1 change couldn't be sent");
  server.revoke();
  await happens(() => workspace.sync.syncNow());
  await hear('Session revoked — reconnect');
});
