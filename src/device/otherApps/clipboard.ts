import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** Only on the user's tap, since both phones report each read. Blank when there is no text, or reading it is refused. */
export const pastedText = (): Promise<string> => getStringAsync().catch(() => '');

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}
