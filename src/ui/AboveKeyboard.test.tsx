import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { use } from 'react';
import { Dimensions } from 'react-native';
import { KeyboardContext } from 'react-native-keyboard-controller';
import { getAnimatedStyle } from 'react-native-reanimated';
import { AboveKeyboard } from './AboveKeyboard';
import { InputRoot } from './InputRoot';

test('what is drawn while the keyboard is already up stays above it', async () => {
  let keyboard;
  const Probe = () => void (keyboard = use(KeyboardContext).reanimated);
  const app = (form) => (
    <InputRoot>
      <Probe />
      {form}
    </InputRoot>
  );
  await render(app(null));
  // As the native view's events leave them.
  keyboard.height.value = -300;
  keyboard.progress.value = 1;

  await screen.rerender(app(<AboveKeyboard testID="form" />));
  const layout = { x: 0, y: 0, ...Dimensions.get('window') };
  await fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout } });
  await waitFor(() => expect(getAnimatedStyle(screen.getByTestId('form'))).toMatchObject({ paddingBottom: 300 }), {
    timeout: 30_000,
  });
});
