import { parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { BackHandler, Linking, Platform, ToastAndroid } from 'react-native';
import type { Unsubscribe } from '@/core/ports';
import { onPresenceChange } from '../app/appState';
import type { Share } from '../types';

const IOS_SHARE_KEY = 'tasselShareKey';
/** The library crashes on any other link, and every app can send one. */
const IOS_SHARE_LINK = new RegExp(`^tassel://dataUrl=${IOS_SHARE_KEY}\\?nonce=[\\w-]+#(text|weburl|file)$`);

function shareOf(value: Parameters<typeof parseShareIntent>[0]): Share {
  // Its `webUrl` cuts links short, so the core finds them in the text.
  const { text, meta, files } = parseShareIntent(value, {});
  const title = meta?.title;
  if (files?.[0]) return { uri: files[0].path, name: files[0].fileName };
  // Android's activity gives every text a title, if only an empty one, and a file's address none.
  if (title === undefined && text?.startsWith('content://')) return { uri: text, name: nameIn(text) };
  // On iOS the text beside a link may be a sentence that holds it.
  if (text && title?.includes(text) && Platform.OS === 'ios') return { text: title };
  return { text: text ?? '', subject: title || undefined };
}

/** Many providers name a file by a number. */
const nameIn = (uri: string): string => /[^/:]+\.\w+$/.exec(new URLSearchParams(`p=${uri}`).get('p') ?? '')?.[0] ?? '';

/** Reports each share once, starting with the one that launched the app. */
export function onShare(listener: (share: Share) => void): Unsubscribe {
  const subscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
    listener(shareOf(value));
    // iOS would otherwise keep the link, in the clear, and report it again.
    if (Platform.OS === 'ios') void ShareIntentModule?.clearShareIntent(IOS_SHARE_KEY);
  });
  const stopCollecting = Platform.OS === 'ios' ? collectFromExtension() : collectFromActivity();
  return () => {
    subscription?.remove();
    stopCollecting();
  };
}

/** The activity holds each share until it is asked for (plugins/withShareActivity), and resumes after each. */
function collectFromActivity(): Unsubscribe {
  const collect = () => void ShareIntentModule?.getShareIntent('');
  collect();
  return onPresenceChange((presence) => presence === 'active' && collect());
}

function collectFromExtension(): Unsubscribe {
  let collected: string | undefined;
  function collect(url: string | null | undefined) {
    if (!url || url === collected || !IOS_SHARE_LINK.test(url)) return;
    collected = url;
    void ShareIntentModule?.getShareIntent(url);
  }
  void Linking.getInitialURL().then(collect);
  const subscription = Linking.addEventListener('url', ({ url }) => collect(url));
  return () => subscription.remove();
}

/** Only Android lets an app step aside. The system shows the message, since the app's own toast is hidden. */
export function returnToSharingApp(message: string): void {
  if (Platform.OS !== 'android') return;
  ToastAndroid.show(message, ToastAndroid.SHORT);
  BackHandler.exitApp();
}

/** A phone gives no notice that tells closing the app from the system ending it. */
export const onClosedByUser =
  (_listener: () => void): Unsubscribe =>
  () =>
    undefined;
