import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { happens, launchConnected } from '@/shell/testing/app';
import { press, type } from '@/shell/testing/steps';

async function renameRye(fill) {
  const { server, workspace } = await launchConnected();
  fill(server, { url: 'https://example.org/rye', tags: ['rye'] });
  await happens(() => workspace.sync.syncNow());
  await workspace.library.shortcuts.change(() => [{ name: 'Loaves', filter: {}, search: 'dark #rye' }]);
  await workspace.articles.readLater.configure({ tag: 'rye', offline: 0 });
  await fireEvent.press(await screen.findByTestId('tab-browse'));
  await type('Find a folder, tag or site', 'rye');
  await press('Actions for rye');
  await fireEvent.press(await screen.findByRole('menuitem', { name: 'Rename' }));
  await type('Tag name', 'spelt');
  await press('Rename');
  return async () => [
    (await workspace.library.shortcuts.list())[0].search,
    (await workspace.articles.readLater.settings()).tag,
  ];
}

test('a saved search and Read later follow a renamed tag, and its Undo', async () => {
  const named = await renameRye(({ web }, link) => web.add(link));
  await screen.findByText('Tag renamed');
  expect(await named()).toEqual(['dark #spelt', 'spelt']);
  await press('Undo');
  await waitFor(async () => expect(await named()).toEqual(['dark #rye', 'rye']));
});

test('they stay where the rename is refused', async () => {
  const named = await renameRye((server, link) => {
    const bob = server.addUser('bob');
    const folder = bob.addFolder('Theirs');
    bob.add({ ...link, folders: [folder] });
    bob.share(folder, 'demo');
  });
  await screen.findByText('1 skipped: it is read-only or shared');
  expect(await named()).toEqual(['dark #rye', 'rye']);
});
