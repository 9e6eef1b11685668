import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../AboveKeyboard';
import { useAnnouncement, useLargeText } from '../accessibility';
import { Text } from '../Text';
import { GUTTER, RADIUS, TOUCH_TARGET } from '../theme';
import { useOverlayStack } from './stack';
import { hideAllToasts, hideToast, useToasts, type Toast } from './toast';
import { useClearances, useToastHeight } from './toastRoom';

/** One toast often takes another's place, which a fade would turn into a flicker. */
const AT_ONCE = { animation: { scale: 0 } };

export function ToastHost(): ReactNode {
  const { toasts } = useToasts();
  const insets = useSafeAreaInsets();
  const clearance = useClearances((heights) => Math.max(0, ...Object.values(heights)));
  // At the bottom it would cover a sheet's last row.
  const atTop = useOverlayStack(({ ids }) => ids.length > 0);
  // Each account has a host of its own, and an Undo must not outlive its library.
  useEffect(() => hideAllToasts, []);

  return (
    <AboveKeyboard style={[styles.layer, atTop && styles.atTop]}>
      <View
        role="status"
        onLayout={({ nativeEvent }) => useToastHeight.setState(nativeEvent.layout.height)}
        style={[
          styles.slot,
          atTop && styles.downwards,
          { marginTop: insets.top, marginBottom: insets.bottom + clearance },
        ]}
      >
        {toasts.map((toast) => (
          <ShownToast key={toast.id} {...toast} />
        ))}
      </View>
    </AboveKeyboard>
  );
}

function ShownToast({ id, text, action }: Toast): ReactNode {
  const large = useLargeText();
  useAnnouncement(text);
  return (
    <View style={[styles.toast, !action && styles.untouchable]} testID="toast">
      <Snackbar
        visible
        duration={action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
        onDismiss={() => hideToast(id)}
        action={
          action && {
            label: action.label,
            onPress: () => void action.onPress(),
            style: styles.action,
            contentStyle: styles.target,
            labelStyle: styles.label,
          }
        }
        accessibilityLiveRegion="none"
        theme={AT_ONCE}
        wrapperStyle={styles.inFlow}
        style={[styles.bar, large && styles.stacked]}
        contentStyle={[styles.words, large && styles.ownHeight]}
      >
        <Text tone="onInverse" style={styles.text}>
          {text}
        </Text>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  atTop: { justifyContent: 'flex-start' },
  // The first is nearest to the edge, so that an Undo does not move when a message comes and goes.
  slot: { flexDirection: 'column-reverse', alignItems: 'center', gap: 8, padding: GUTTER, pointerEvents: 'box-none' },
  downwards: { flexDirection: 'column' },
  toast: { width: '100%', maxWidth: 480 },
  untouchable: { pointerEvents: 'none' },
  inFlow: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  bar: { margin: 0, borderRadius: RADIUS.button },
  stacked: { flexDirection: 'column' },
  words: { marginVertical: 13 },
  ownHeight: { flex: 0, flexBasis: 'auto' },
  text: { fontSize: 15 },
  action: { marginRight: 0, borderRadius: RADIUS.button },
  target: { minHeight: TOUCH_TARGET, paddingHorizontal: 4 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
});
