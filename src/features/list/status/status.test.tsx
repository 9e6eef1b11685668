import { screen, waitFor } from '@testing-library/react-native';
import { device, happens, launchConnected } from '@/shell/testing/app';
import { press } from '@/shell/testing/steps';

const URL = 'https://example.org/rye';
const status = (text) => waitFor(() => expect(screen.getByTestId('sync-status')).toHaveTextContent(text));

test('a highlight that has not been sent is pending', async () => {
  const { workspace } = await launchConnected({ prepare: (web) => web.add({ url: URL, title: 'Rye' }) });
  const { id } = await workspace.library.bookmarks.findByUrl(URL);
  await happens(() => device.setNetwork({ isConnected: false }));
  await happens(() => workspace.highlights.add(id, { text: 'Crumb', before: '', after: '', at: 0 }, ''));
  await press('pending 1');
  await screen.findByText('1 change to highlights is not synced');
  await screen.findByText('1 change is safe on this phone');

  await happens(() => device.setNetwork({ isConnected: true }));
  await screen.findByText('Every change made on this phone has reached your server.');
  await press('Back');
  await status('synced');
});

test('a text that gave way to a share’s owner is not called kept', async () => {
  const { server, workspace } = await launchConnected();
  const bob = server.addUser('bob');
  bob.add({ url: URL, title: 'Theirs' });
  bob.share(bob.addFolder('Team'), 'demo', { canWrite: true });
  await happens(() => workspace.sync.syncNow());
  const [team] = await workspace.library.folders.tree();
  const content = { url: URL, title: 'Mine', description: '', tags: [], folderIds: [team.id] };
  await happens(() => workspace.library.edit.add(content, { titleTyped: true }));
  await screen.findByText("The shared folder's owner already had “Theirs”, and their title was kept.");
  expect(screen.queryByTestId('conflict-banner')).toBeNull();
});
