import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { isWebLink } from '@/core/links/webAddress';

async function opens(url: string, open: () => Promise<unknown>): Promise<boolean> {
  if (!isWebLink(url)) return false;
  return open().then(
    () => true,
    () => false,
  );
}

/** False if it is not a web link, or if the phone has no browser. */
export const openInBrowser = (url: string): Promise<boolean> => opens(url, () => Linking.openURL(url));

/** False as for `openInBrowser`. On iOS true comes only once the tab has closed, so poll without waiting for it. */
export const openLoginTab = (url: string): Promise<boolean> => opens(url, () => openBrowserAsync(url));

/** Android lets only the user close the tab. iOS rejects if the user already has. */
export function closeLoginTab(): void {
  if (Platform.OS === 'ios') dismissBrowser().catch(() => undefined);
}
