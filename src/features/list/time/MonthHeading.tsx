import { useLingui } from '@lingui/react';
import type { ReactNode } from 'react';
import { heading, makeStyles, Text } from '@/ui';
import { CARD_INSET } from '../card/cardStyles';
import { monthOf, monthText } from './dates';

export function MonthHeading({ date }: { date: number }): ReactNode {
  // The month's name follows the language.
  useLingui();
  return (
    <Text {...heading(2)} variant="section" style={useStyles().heading} testID="month-heading">
      {monthText(monthOf(date))}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { paddingHorizontal: CARD_INSET, paddingVertical: 7, borderBottomWidth: 1, borderColor: colors.hairline },
}));
