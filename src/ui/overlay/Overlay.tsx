import { use, useEffect, useId, useLayoutEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../AboveKeyboard';
import { unreachableIf } from '../accessibility';
import { ActiveScreen } from '../activeScreen';
import { CrashGuard } from '../CrashGuard';
import { DoubleTapShield } from '../DoubleTapShield';
import { FLOATING_SHADOW, makeStyles, RADIUS } from '../theme';
import { useBackButton } from '../useBackButton';
import { OverlayProviders } from './context';
import { focusPanel, releaseFocus } from './focus';
import { useOverlayStack, useStackEntry } from './stack';
import { useRoomForToasts } from './toastRoom';
import { useSlide } from './useSlide';

interface OverlayProps {
  label: string;
  shape: 'sheet' | 'tallSheet' | 'dialog';
  onDismiss(): void;
  /** Stays at the top of a sheet, which is pulled down by it. */
  header?: ReactNode;
  children: ReactNode;
}

/**
 * A portal and not a native modal, whose separate window would show above the lock screen. Paper's dialog has an English
 * name on its backdrop, and neither takes the focus nor avoids the keyboard. Users of `@gorhom/bottom-sheet` report
 * sheets that never open with Reanimated 4.
 */
export function Overlay(props: OverlayProps): ReactNode {
  return use(ActiveScreen) && <OpenOverlay {...props} />;
}

function OpenOverlay(props: OverlayProps): ReactNode {
  const id = useId();
  useLayoutEffect(releaseFocus, []);
  useStackEntry(id);
  const provide = use(OverlayProviders);
  return <Portal>{provide(<Panel {...props} id={id} />)}</Portal>;
}

function Panel({ id, label, shape, onDismiss, header, children }: OverlayProps & { id: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panel = useRef<ComponentRef<typeof View>>(null);
  const onTop = useOverlayStack(({ ids }) => ids.at(-1) === id);
  const { offset, handle } = useSlide(onDismiss);
  const paddingTop = insets.top + Math.max(24, useRoomForToasts());
  const dialog = shape === 'dialog';
  useBackButton(onDismiss, onTop);
  useEffect(() => {
    if (onTop && panel.current) focusPanel(panel.current);
  }, [onTop]);
  return (
    <View style={styles.scrim} {...unreachableIf(!onTop)} onAccessibilityEscape={onDismiss}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
      <AboveKeyboard style={styles.passThrough}>
        <View style={[styles.passThrough, dialog ? styles.centre : styles.bottom, { paddingTop }]}>
          <Animated.View
            ref={panel}
            role="dialog"
            aria-modal
            aria-label={label}
            tabIndex={-1}
            style={[
              styles.panel,
              dialog ? styles.dialog : [styles.sheet, { paddingBottom: insets.bottom + 8 }],
              shape === 'tallSheet' && styles.tall,
              { transform: [{ translateY: offset }] },
            ]}
          >
            {!!header && (
              <View {...handle} style={HANDLE}>
                <View style={styles.grip} />
                {header}
              </View>
            )}
            <CrashGuard onClose={onDismiss}>{children}</CrashGuard>
          </Animated.View>
        </View>
      </AboveKeyboard>
      <DoubleTapShield />
    </View>
  );
}

/** A browser would otherwise select the title, or scroll the page. */
const HANDLE: object = Platform.select({ web: { userSelect: 'none', touchAction: 'none' }, default: {} });

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, overflow: 'hidden' },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  centre: { alignItems: 'center', justifyContent: 'center', padding: 16 },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  dialog: { maxWidth: 420, borderRadius: RADIUS.sheet },
  sheet: { maxWidth: 560, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  grip: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 32,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  tall: { height: 680 },
}));
