import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device, happens, launchConnected } from '@/shell/testing/app';

const threeLinks = (web) =>
  ['One', 'Two', 'Three'].forEach((title) => web.add({ url: `https://example.org/${title}`, title }));
const card = (name) => screen.findByRole('button', { name });

test('pulling the list down fetches what changed', async () => {
  const { server } = await launchConnected({ prepare: threeLinks });
  await card('One');
  server.web.add({ url: 'https://example.org/new', title: 'Fresh' });
  await happens(() => screen.getByTestId('bookmark-list').props.refreshControl.props.onRefresh());
  expect(await card('Fresh')).toBeOnTheScreen();
});

test('a screen reader has an action for each swipe', async () => {
  const { server } = await launchConnected({ prepare: threeLinks });
  const two = await card('Two');
  expect(two.props.accessibilityActions.map(({ label }) => label)).toEqual(['Star', 'Read later', 'Delete']);
  await fireEvent(two, 'accessibilityAction', { nativeEvent: { actionName: 'readLater' } });
  await waitFor(() => expect(server.web.find('https://example.org/Two').tags).toEqual(['read-later']));
});

test('a swipe stars a card', async () => {
  const { server } = await launchConnected({ prepare: threeLinks });
  let view = (await card('One')).parent;
  view.props.onStartShouldSetResponderCapture();
  while (!view.props.handlerTags) view = view.parent;
  const [BEGAN, ACTIVE, END] = [2, 4, 5];
  const event = (states) => ({
    nativeEvent: { handlerTag: view.props.handlerTags[0], handlerData: { translationX: 90 }, ...states },
  });
  await happens(() => {
    view.props.onGestureHandlerStateChange(event({ oldState: BEGAN, state: ACTIVE }));
    view.props.onGestureHandlerEvent(event({ state: ACTIVE }));
    view.props.onGestureHandlerStateChange(event({ oldState: ACTIVE, state: END }));
  });
  await waitFor(() => expect(server.web.find('https://example.org/One').tags).toEqual(['starred']));
});

test('an edit draws one card again', async () => {
  const { workspace } = await launchConnected({ prepare: threeLinks });
  await card('One');
  const drawn = jest.spyOn(require('./card/cardText'), 'cardText');
  const [, second] = (await workspace.library.bookmarks.page({}, { limit: 3 })).bookmarks;
  await happens(() => workspace.library.edit.update(second.id, second, { ...second, title: 'Edited' }));
  await card('Edited');
  expect(new Set(drawn.mock.calls.map(([{ id }]) => id))).toEqual(new Set([second.id]));
});

test('typing searches once, after the pause', async () => {
  const { workspace } = await launchConnected({ prepare: threeLinks });
  await card('One');
  const page = jest.spyOn(workspace.library.bookmarks, 'page');
  const { onChangeText } = screen.getByLabelText('Search').props;
  await happens(() => ['t', 'tw', 'two'].forEach((text) => onChangeText(text)));
  await waitFor(() => expect(screen.getAllByTestId('bookmark-card')).toHaveLength(1));
  expect(page.mock.calls.map(([{ search }]) => search).filter(Boolean)).toEqual(['two']);
});

test('an open menu hides the list from screen readers, and the back button closes it and then the selection', async () => {
  await launchConnected({ prepare: threeLinks });
  const handlers = [];
  jest.spyOn(require('react-native').BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.push(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const goBack = () => happens(() => handlers.at(-1)());

  await fireEvent(await card('One'), 'longPress');
  await fireEvent.press(await screen.findByRole('button', { name: 'More' }));
  await screen.findByRole('menuitem', { name: 'Export' });
  expect(screen.queryByText('1 selected')).toBeNull();
  await goBack();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
  await goBack();
  expect(screen.getByLabelText('Search')).toBeOnTheScreen();
});

test('a large download on mobile data asks first, and the list does not claim to be synced while it waits', async () => {
  const { server, workspace } = await launchConnected();
  const { announceForAccessibilityWithOptions: announce } = require('react-native').AccessibilityInfo;
  const status = (text) => waitFor(() => expect(screen.getByTestId('sync-status')).toHaveTextContent(text));
  await happens(() => device.setNetwork({ isConnectionExpensive: true }));
  const html = `<!-- ${'x'.repeat(100_000)} -->`;
  for (let index = 0; index < 260; index++)
    server.web.patch(server.web.add({ url: `https://example.org/${index}`, title: 'Long' }).id, { html });
  await happens(() => workspace.sync.syncNow());

  await status('needs an answer');
  await fireEvent.press(await screen.findByRole('button', { name: 'Wait for Wi-Fi' }));
  expect(announce).toHaveBeenCalledWith('Keep downloading on mobile data?', { queue: true });
  await waitFor(() => expect(screen.queryByText('Keep downloading on mobile data?')).toBeNull());
  await status('offline');
  await happens(() => device.setNetwork({ isConnectionExpensive: false }));
  await screen.findByText('260 bookmarks');
  await status('synced');
});
