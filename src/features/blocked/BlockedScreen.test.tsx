import { screen } from '@testing-library/react-native';
import { device, endApp, launchApp, launchConnected } from '@/shell/testing/app';
import { press } from '@/shell/testing/steps';

test('an unreadable key is explained, and the library is still there once it can be read', async () => {
  await launchConnected({ prepare: (web) => web.add({ url: 'https://example.org/', title: 'Sourdough basics' }) });
  await endApp();
  device.network.isConnected = false;
  device.unreadableSecrets.add('databaseKey');
  await launchApp();
  await screen.findByText("The phone's secure storage can't be read");
  expect(screen.queryByLabelText('Server address')).toBeNull();

  device.unreadableSecrets.clear();
  await press('Try again');
  expect(await screen.findByText('Sourdough basics')).toBeVisible();
});
