import { screen } from '@testing-library/react-native';
import { launchApp } from './testing/app';

test('a fresh install opens on Connect', async () => {
  await launchApp();
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('');
});
