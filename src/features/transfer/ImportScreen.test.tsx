import { fireEvent, screen } from '@testing-library/react-native';
import { device, happens, launchConnected } from '@/shell/testing/app';
import { button, press } from '@/shell/testing/steps';

test('unread links get the tag that the user chose for Read later', async () => {
  const { workspace } = await launchConnected();
  await workspace.articles.readLater.configure({ tag: 'soon', offline: 0 });
  const url = 'https://example.org/tea';
  await happens(() => device.shareFile('links.html', `<DL><DT><A HREF="${url}" TOREAD="1">Tea</A></DL>`));
  await fireEvent.press(await screen.findByTestId('import-confirm'));
  await screen.findByText('Import finished');
  expect(await workspace.library.bookmarks.findByUrl(url)).toMatchObject({ tags: ['soon'] });
});

test("a new folder to import into cannot be made inside somebody else's", async () => {
  const { server, workspace } = await launchConnected({ prepare: (web) => web.addFolder('Mine') });
  const bob = server.addUser('bob');
  bob.share(bob.addFolder('Theirs'), 'demo', { canWrite: true });
  await happens(() => workspace.sync.syncNow());
  await happens(() => device.shareFile('links.html', '<DL><DT><A HREF="https://example.org/tea">Tea</A></DL>'));
  await press('Folder');
  await press('New folder');
  await press('Inside');
  await screen.findByText('Create it inside');
  expect(await button('Mine')).toBeEnabled();
  expect(await button('Theirs')).toBeDisabled();
});
