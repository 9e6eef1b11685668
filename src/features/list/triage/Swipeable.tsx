import { use, useState, type ReactNode } from 'react';
import { Animated, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Bookmark } from '@/core';
import { Icon, makeStyles, Text } from '@/ui';
import { CardContext } from '../card/CardContext';
import { AimSwipe, type Swipe } from './SwipeArea';
import { describeTriage } from './triage';

interface Props {
  bookmark: Bookmark;
  enabled: boolean;
  style: StyleProp<ViewStyle>;
  testID: string;
  children: ReactNode;
}

/** A card's outermost view, inside a `SwipeArea`. */
export function Swipeable({ bookmark, enabled, style, testID, children }: Props): ReactNode {
  const aim = use(AimSwipe);
  const [latest, show] = useState<Swipe | null>(null);
  // The list may have given this view to another bookmark meanwhile.
  const swipe = latest?.bookmark.id === bookmark.id ? latest : null;
  return (
    <Animated.View
      testID={testID}
      style={swipe ? [style, { transform: [{ translateX: swipe.offset }] }] : style}
      onStartShouldSetResponderCapture={() => (enabled && aim({ bookmark, show }), false)}
    >
      {children}
      {swipe && <Outcome {...swipe} />}
    </Animated.View>
  );
}

/** Lies beside the card, and is pulled in with it. */
function Outcome({ bookmark, kind, armed }: Swipe): ReactNode {
  const styles = useStyles();
  const { label, icon } = describeTriage(kind, bookmark, use(CardContext)!.look.queueTag);
  const tone = !armed ? 'secondaryText' : kind === 'star' ? 'onStar' : 'onPrimary';
  return (
    <View
      aria-hidden
      testID="swipe-outcome"
      style={[styles.outcome, kind === 'delete' ? styles.after : styles.before, armed && styles[kind]]}
    >
      <View style={styles.sign}>
        <Icon name={icon} tone={tone} size={24} />
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  outcome: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '200%',
    justifyContent: 'center',
    backgroundColor: colors.hairline,
  },
  before: { right: '100%', alignItems: 'flex-end' },
  after: { left: '100%', alignItems: 'flex-start' },
  sign: { alignItems: 'center', paddingHorizontal: 16 },
  star: { backgroundColor: colors.star },
  readLater: { backgroundColor: colors.primary },
  delete: { backgroundColor: colors.error },
}));
