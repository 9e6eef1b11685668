import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerPrompt, device, happens } from './app';

export const button = (name) => screen.findByRole('button', { name });
export const press = async (name) => fireEvent.press(await button(name));
export const field = (name) => screen.findByLabelText(name);
export const type = async (name, text) => fireEvent.changeText(await field(name), text);

export const share = (text, subject) => happens(() => device.share(text, subject));

export const expectField = (name, value) =>
  waitFor(() => expect(screen.getByLabelText(name)).toHaveDisplayValue(value));

export async function leaveAndReturn() {
  await happens(device.leaveApp);
  await happens(device.returnToApp);
}

export const toggleLock = async () =>
  fireEvent.press(await screen.findByRole('switch', { name: 'App lock', disabled: false }));

/** Turns the lock on in Settings, and goes back to the list. */
export async function turnLockOn() {
  await press('Settings');
  await toggleLock();
  await answerPrompt(true);
  await screen.findByRole('switch', { name: 'App lock', checked: true });
  await press('Back');
}
