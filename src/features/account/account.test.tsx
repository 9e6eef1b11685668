import { screen, waitFor } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import released from '@/core/accounts/testing/format1/installation.json';
import { answerPrompt, device, endApp, launchApp, launchConnected } from '@/shell/testing/app';
import { field, press, toggleLock, turnLockOn } from '@/shell/testing/steps';

test('turning the lock off takes the prompt', async () => {
  await launchConnected();
  await turnLockOn();
  await press('Settings');
  await toggleLock();
  await answerPrompt(false);
  expect(device.keychain.has('lockEnabled')).toBe(true);
  await toggleLock();
  await answerPrompt(true);
  await screen.findByRole('switch', { name: 'App lock', checked: false });
  expect(device.keychain.has('lockEnabled')).toBe(false);
});

test('signing in again as someone else asks, and the lock stays on', async () => {
  const { server } = await launchConnected();
  server.addUser('bob').add({ url: 'https://example.org/bob', title: 'Belongs to Bob' });
  await turnLockOn();
  await press('Settings');
  await press('Sign in again');
  await press('Connect');
  await screen.findByText('Waiting for approval');
  server.logins.approve('bob');
  await screen.findByText('Switch to another account?');
  await press('Erase and switch');
  await screen.findByText('Belongs to Bob');
  await waitFor(() => expect(device.keychain.has('databaseKey')).toBe(false));
  expect(device.keychain.has('lockEnabled')).toBe(true);
});

test('a reinstall that finds the old keychain starts signed out, with the lock off', async () => {
  const { server } = await launchConnected();
  await turnLockOn();
  await endApp();
  rmSync(join(device.disk, 'documents/SQLite'), { recursive: true });
  device.mmkv.clear();

  await launchApp();
  await field('Server address');
  await waitFor(() => expect([...device.keychain.keys()]).toEqual([]));
  expect(server.accounts.appPasswords).toEqual([]);
});

test('the settings of the first release become those of the first account', () => {
  jest.resetModules();
  require('@/device/storage/preferences').preferences.set('preferences', released.preferences.preferences);
  const { preferencesOf, showPreferencesOf, usePreferences } = require('@/features/common/preferences');
  const everywhere = { theme: 'dark', sort: 'title', openExternally: true, readerTextSize: 23 };
  const own = { filter: { folderId: 1 }, lastFolderId: 1 };
  expect(usePreferences.getState()).toMatchObject({ ...everywhere, ...own });

  showPreferencesOf(2);
  expect(usePreferences.getState()).toMatchObject(everywhere);
  expect([preferencesOf(1), preferencesOf(2)]).toMatchObject([own, { lastFolderId: null }]);
  expect(usePreferences.getState().filter).toEqual({});
});
