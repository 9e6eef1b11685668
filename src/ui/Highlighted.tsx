import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from './Text';
import { makeStyles } from './theme';

export interface HighlightedProps extends Omit<TextProps, 'children'> {
  text: string;
  /** In order and not overlapping; `end` is exclusive. */
  ranges: readonly { start: number; end: number }[];
}

export function Highlighted({ text, ranges, ...props }: HighlightedProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...props}>
      {ranges.flatMap(({ start, end }, index) => [
        text.slice(ranges[index - 1]?.end ?? 0, start),
        <NativeText key={start} testID="highlight" style={styles.match}>
          {text.slice(start, end)}
        </NativeText>,
      ])}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  match: { color: colors.text, backgroundColor: colors.accentTonal, fontWeight: '700' },
}));
