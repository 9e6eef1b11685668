import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeRoot } from '../ThemeRoot';
import { showToast } from './toast';
import { ToastHost } from './ToastHost';

const show = (...toast) => act(() => showToast(...toast));
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const undo = () => ({ label: 'Undo', onPress: jest.fn() });
const shown = () => screen.queryAllByText(/./).map(({ children }) => children.join(''));

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await render(
    <ThemeRoot scheme="light">
      <ToastHost />
    </ThemeRoot>,
  );
});
afterEach(() => jest.useRealTimers());

test('other toasts leave an Undo on offer', async () => {
  const deletion = undo();
  await show('Deleted', deletion);
  await show('Link copied');
  await show('Task app not installed', { label: 'Install', onPress() {} });
  await show('Saved');
  expect(shown()).toEqual(['Deleted', 'Undo', 'Task app not installed', 'Install', 'Saved']);
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(deletion.onPress).toHaveBeenCalledTimes(1);
  expect(shown()).toEqual(['Task app not installed', 'Install', 'Saved']);
});

test('of two changes, Undo is offered for the last, and for its full time', async () => {
  const [first, second] = [undo(), undo()];
  await show('Deleted', first);
  await wait(8000);
  await show('Moved', second);
  await show('Link copied');
  await wait(8000);
  expect(shown()).toEqual(['Moved', 'Undo']);
  await wait(3000);
  expect(shown()).toEqual([]);
});

test('a toast that an action shows outlives the one that offered it', async () => {
  await show('Deleted', { label: 'Undo', onPress: () => showToast('Undone') });
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(shown()).toEqual(['Undone']);
});
