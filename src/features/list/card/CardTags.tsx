import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { wordRanges } from '@/core';
import { makeStyles, Text, TOUCH_TARGET, withMatches } from '@/ui';
import { BUTTONS_WIDTH, CARD_INSET } from './cardStyles';

interface Props {
  tags: string[];
  more: number;
  words: string[];
  selecting: boolean;
  /** The card has the colour that tags usually have. */
  onTint: boolean;
  wraps: boolean;
  onPress(tag: string): void;
}

/** Lies over the foot of the card's own target, since a button cannot hold others. Between the tags, that takes a press. */
export function CardTags({ tags, more, words, selecting, onTint, wraps, onPress }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={[styles.tags, wraps && styles.wraps, selecting && styles.untouchable]}>
      {tags.map((tag, index) => {
        const plate = (pressed: boolean): ReactNode => (
          <Text
            numberOfLines={1}
            tone="primary"
            style={[styles.tag, onTint && styles.onTint, pressed && styles.pressed]}
          >
            {withMatches(tag, wordRanges(tag, words))}
          </Text>
        );
        return selecting ? (
          <View key={index} style={styles.target}>
            {plate(false)}
          </View>
        ) : (
          <Pressable
            key={index}
            role="button"
            aria-label={t`Filter by ${tag}`}
            onPress={() => onPress(tag)}
            style={styles.target}
          >
            {({ pressed }) => plate(pressed)}
          </Pressable>
        );
      })}
      {more > 0 && <Text variant="detail">+{more}</Text>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tags: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 4,
    marginTop: -TOUCH_TARGET,
    marginStart: CARD_INSET,
    marginEnd: BUTTONS_WIDTH,
    pointerEvents: 'box-none',
  },
  wraps: { flexWrap: 'wrap' },
  untouchable: { pointerEvents: 'none' },
  target: { flexShrink: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  tag: {
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: 4,
    backgroundColor: colors.tonal,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    textAlign: 'center',
  },
  onTint: { backgroundColor: colors.surface },
  pressed: { opacity: 0.6 },
}));
