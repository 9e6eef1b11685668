import { join } from 'node:path';
import { device } from '../testing/device';

function afterRestart() {
  jest.resetModules();
  return require('./preferences').preferences;
}

test('settings are encrypted with a whole 256-bit key from secure storage, in the app’s own folder', () => {
  afterRestart().set('theme', 'dark');
  expect(afterRestart().get('theme')).toBe('dark');
  expect(device.callsTo('createMMKV')[1][0]).toEqual({
    id: 'preferences',
    path: join(device.disk, 'documents/mmkv'),
    encryptionKey: device.keychain.get('preferencesKey').value,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  expect(device.keychain.get('preferencesKey').value).toMatch(/^[!-~]{32}$/);
});

test('an unreadable key costs the settings, and not the start of the app', () => {
  afterRestart().set('theme', 'dark');
  device.unreadableSecrets.add('preferencesKey');
  expect(afterRestart().get('theme')).toBeNull();
});

test('clearing leaves no key, and what is set afterwards lasts under a new one', async () => {
  const preferences = afterRestart();
  preferences.set('filter', 'private');
  const before = device.keychain.get('preferencesKey').value;
  await preferences.clear();
  expect(preferences.get('filter')).toBeNull();
  expect(device.keychain.size).toBe(0);
  preferences.set('theme', 'dark');
  expect(device.keychain.get('preferencesKey').value).not.toBe(before);
  expect(['filter', 'theme'].map(afterRestart().get)).toEqual([null, 'dark']);
});

test('a start that stores nothing makes no key', () => {
  expect(afterRestart().get('theme')).toBeNull();
  expect(device.keychain.size).toBe(0);
});
