import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useStore } from 'zustand';
import { LOCKED_DOWN } from './lockedDown';
import { wantedViews } from './sandbox';
import { SANDBOX_PAGE } from './sandboxPage';
import script from './sandboxScript';

const SOURCE = { html: SANDBOX_PAGE };

/** The unseen web views in which pages are copied. Render it once, for as long as the app is on screen. */
export function SandboxViews(): ReactNode {
  return useStore(wantedViews).map(({ key, ref, received, end }) => (
    <View key={key} aria-hidden pointerEvents="none" style={styles.unseen}>
      {/* Not `incognito`: it stores nothing, and on Android that would clear the cookies of the page on show. */}
      <WebView<object>
        {...LOCKED_DOWN}
        ref={(view) => void (ref.current = view)}
        source={SOURCE}
        testID="sandbox"
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        // Android can report one load twice, and a second "ready" would be taken for an answer.
        onLoad={() => ref.current?.injectJavaScript(`if (!window.ask) {\n${script}\n} true;`)}
        onMessage={({ nativeEvent }) => received(JSON.parse(nativeEvent.data))}
        onError={end}
        onRenderProcessGone={end}
        onContentProcessDidTerminate={end}
      />
    </View>
  ));
}

// iOS makes a web view only once it is in a window.
const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
