import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { device, endApp, launchApp, launchConnected } from '@/shell/testing/app';
import { field, press, turnLockOn } from '@/shell/testing/steps';

const filesOnDisk = () =>
  readdirSync(device.disk, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);

test('shows the account and the last sync, syncs on request, and keeps its choices over a restart', async () => {
  const { server, workspace } = await launchConnected();
  await press('Settings');
  expect(await screen.findByText(`demo @ ${server.url}`)).toBeVisible();
  expect(screen.getByText(/^Last sync: .*\d{4}/)).toBeVisible();
  server.web.add({ url: 'https://example.org/', title: 'From the web' });
  await press('Sync now');
  await waitFor(async () => expect(await workspace.library.bookmarks.count({})).toBe(1));

  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await fireEvent.press(screen.getByRole('switch', { name: 'Open links in the browser' }));
  await endApp();
  await launchApp();
  await press('Settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Open links in the browser' })).toBeChecked();
});

test("cards' pictures can be cleared when there is no offline copy", async () => {
  const url = 'https://example.org/rye';
  const { workspace } = await launchConnected({ prepare: (web) => web.add({ url }) });
  const { id } = await workspace.library.bookmarks.findByUrl(url);
  const dataUri = `data:image/jpeg;base64,${'A'.repeat(20_000)}`;
  await workspace.images.keep(id, [{ kind: 'picture', subject: url, address: `${url}.jpg`, dataUri }]);
  await press('Settings');
  await screen.findByText('20 kB of 500 MB used');
  expect(screen.getByRole('button', { name: 'Clear' })).toBeEnabled();
  await press('Clear');
  await screen.findByText('Clear offline copies?');
  await press('Clear');
  await screen.findByText('0 kB of 500 MB used');
});

test('signing out leaves no database, key, setting, cached file or cookie', async () => {
  const { server } = await launchConnected();
  await turnLockOn();
  await press('Toggle theme');
  writeFileSync(join(device.disk, 'cache', 'bookmarks.html'), 'an export');
  expect(filesOnDisk()).toContain('tassel.db');
  expect(device.keychain.has('preferencesKey')).toBe(true);

  await press('Settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await field('Server address');
  await waitFor(() => expect(server.accounts.appPasswords).toEqual([]));
  expect(filesOnDisk()).toEqual([]);
  expect([...device.keychain.keys()]).toEqual([]);
  expect(device.callsTo('clearCookies')).toHaveLength(1);
});
