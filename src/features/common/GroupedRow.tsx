import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, makeStyles, RADIUS } from '@/ui';

/** One row's share of a card, for rows that a virtualised list draws one by one. */
export function GroupedRow({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.row, first && styles.first, last && styles.last]}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  row: {
    marginHorizontal: GUTTER,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
