import { fireEvent, screen } from '@testing-library/react-native';
import { device, happens, launchConnected } from '@/shell/testing/app';

test('unread links get the tag that the user chose for Read later', async () => {
  const { workspace } = await launchConnected();
  await workspace.articles.readLater.configure({ tag: 'soon', offline: 0 });
  const url = 'https://example.org/tea';
  await happens(() => device.shareFile('links.html', `<DL><DT><A HREF="${url}" TOREAD="1">Tea</A></DL>`));
  await fireEvent.press(await screen.findByTestId('import-confirm'));
  await screen.findByText('Import finished');
  expect(await workspace.library.bookmarks.findByUrl(url)).toMatchObject({ tags: ['soon'] });
});
