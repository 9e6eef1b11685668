import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, RADIUS } from './theme';

/** An outlined surface with no padding of its own, for a group of rows or one item. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().card, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
