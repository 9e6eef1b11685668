import { Paths } from 'expo-file-system';
import { Networking } from 'react-native';

/** For sign-out: removes the cookies and cached files that the Reader and exports left outside the database. */
export async function clearTraces(): Promise<void> {
  // On Android this is the WebView's jar. On iOS the Reader keeps no cookies.
  await new Promise((resolve) => Networking.clearCookies(resolve));
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // iOS keeps entries of its own here, which an app may not delete.
    }
  }
}
