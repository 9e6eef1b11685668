import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard';
import { useRoomForToasts, useToastClearance } from './overlay/toastRoom';
import { GUTTER, makeStyles, READABLE_WIDTH } from './theme';
import { TopBar, type TopBarProps } from './TopBar';

export interface ScreenFrameProps extends Partial<TopBarProps> {
  /** Puts the children in a padded, scrolling column of readable width. Leave it out for a list. */
  scroll?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Without a title there is no top bar, and the screen supplies its own `heading(1)`. */
export function Screen({ title, scroll, scrollRef, footer, children, ...bar }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footer ? footerHeight : 0);
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {/* Android draws edge to edge, so it does not resize the window for the keyboard either. */}
      <AboveKeyboard style={styles.fill}>
        {title !== undefined && <TopBar title={title} {...bar} />}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrolling]}
          >
            {children}
            <RoomForToasts />
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && (
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            <View style={styles.column}>{footer}</View>
          </View>
        )}
      </AboveKeyboard>
    </View>
  );
}

/** Lets the last row scroll out from under a toast. */
const RoomForToasts = (): ReactNode => <View style={{ height: useRoomForToasts(), marginTop: -GUTTER }} />;

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { ...READABLE_WIDTH, padding: GUTTER, gap: GUTTER },
  scrolling: { flexGrow: 1, paddingTop: 4, paddingBottom: 8 },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
