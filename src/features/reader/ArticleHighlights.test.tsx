import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device, happens, launchConnected } from '@/shell/testing/app';
import { press } from '@/shell/testing/steps';

const quote = { text: 'a sour dough', before: 'Rye needs', after: '.', at: 0.5 };

const view = () => screen.getByTestId('article').props;
const post = (event) => happens(() => view().onMessage({ nativeEvent: { data: JSON.stringify(event) } }));
const commands = () =>
  view().commands.flatMap(([, script]) => {
    const json = /^window\.article && article\((.*)\); true;$/.exec(script)?.[1];
    return json ? JSON.parse(json) : [];
  });
const painted = () => commands().findLast(({ type }) => type === 'highlight')?.highlights;

it("highlights through the web view's messages, without a reload, and paints again after one", async () => {
  await launchConnected({
    prepare(web) {
      const { id } = web.add({ url: 'https://bakery.example/rye', title: 'Rye bread' });
      web.patch(id, { html: '<p>Rye needs a sour dough.</p>' });
    },
  });
  await happens(() => device.setNetwork({ isConnected: false }));
  await fireEvent.press(await screen.findByText('Rye bread'));
  const { source } = (await screen.findByTestId('article')).props;

  await post({ type: 'selection', quote, isLow: false });
  await press('Highlight');
  await waitFor(() => expect(painted()).toMatchObject([{ quote, hasNote: false }]));
  expect(commands()).toContainEqual({ type: 'clearSelection' });
  expect(view().source).toBe(source);

  view().commands.length = 0;
  await post({ type: 'ready' });
  await post({ type: 'highlightTapped', id: painted()[0].id });
  await press('Delete');
  await waitFor(() => expect(painted()).toEqual([]));
});
