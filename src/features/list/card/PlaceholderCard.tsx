import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/ui';
import { CardContext } from './CardContext';
import { CARD_INSET } from './cardStyles';

/** Holds a row's place for the moment between a jump far down the list and its page being read. */
export function PlaceholderCard(): ReactNode {
  const styles = useStyles();
  const { look } = use(CardContext)!;
  return (
    <View style={[styles.placeholder, { height: look.compact ? 67 : 120 }]} testID="placeholder-card">
      <View style={[styles.line, styles.short]} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  placeholder: {
    padding: CARD_INSET,
    gap: 12,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  line: { height: 12, borderRadius: 3, backgroundColor: colors.hairline },
  short: { width: '45%' },
}));
