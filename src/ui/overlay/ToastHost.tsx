import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../AboveKeyboard';
import { useAnnouncement } from '../accessibility';
import { Text } from '../Text';
import { FLOATING_SHADOW, GUTTER, makeStyles, RADIUS } from '../theme';
import { Touchable } from '../Touchable';
import { useOverlayStack } from './stack';
import { hideToast, useClearances, useToast, useToastHeight } from './toast';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  const clearance = useClearances((heights) => Math.max(0, ...Object.values(heights)));
  // At the bottom it would cover a sheet's last row.
  const atTop = useOverlayStack(({ ids }) => ids.length > 0);
  const action = toast?.action;
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // Each account has a host of its own, and an Undo must not outlive its library.
  useEffect(() => hideToast, []);

  return (
    <AboveKeyboard style={[styles.layer, atTop && styles.atTop]}>
      <View
        role="status"
        onLayout={({ nativeEvent }) => useToastHeight.setState(nativeEvent.layout.height)}
        style={[styles.slot, { marginTop: insets.top, marginBottom: insets.bottom + clearance }]}
      >
        {toast && (
          <View style={[styles.toast, !action && styles.untouchable]} testID="toast">
            <Text tone="onInverse" style={styles.text}>
              {toast.text}
            </Text>
            {action && (
              <Touchable
                label={action.label}
                style={styles.action}
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
              >
                <Text variant="label" tone="inversePrimary">
                  {action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  atTop: { justifyContent: 'flex-start' },
  slot: { alignItems: 'center', padding: GUTTER, pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverse,
    boxShadow: FLOATING_SHADOW,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160, fontSize: 15, paddingHorizontal: 16, paddingVertical: 13 },
  action: { paddingHorizontal: 16, borderRadius: RADIUS.button },
}));
