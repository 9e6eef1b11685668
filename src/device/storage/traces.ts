import { Directory, Paths, type File } from 'expo-file-system';
import { Networking, Platform } from 'react-native';

function deleteIfAllowed(entry: Directory | File): void {
  try {
    entry.delete();
  } catch {
    // It is absent, or one of the system's own, which an app may not delete.
  }
}

/**
 * Removes what sites stored in Android's web view, for which its library has no call.
 * A web view that is running can write some of it back, so call this at each start too.
 */
export function forgetSiteData(): void {
  if (Platform.OS === 'android') deleteIfAllowed(new Directory(Paths.document.parentDirectory, 'app_webview/Default'));
}

/** For sign-out: removes the cookies and files that the Reader and exports left outside the database. */
export async function clearTraces(): Promise<void> {
  // On Android this is the WebView's jar. On iOS the Reader keeps no cookies.
  await new Promise((resolve) => Networking.clearCookies(resolve));
  forgetSiteData();
  Paths.cache.list().forEach(deleteIfAllowed);
}
