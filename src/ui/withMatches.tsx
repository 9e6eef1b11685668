import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { makeStyles } from './theme';

/** What goes inside a `Text`, so that a search leaves that one in place. The ranges are in order and do not overlap. */
export function withMatches(text: string, ranges: readonly { start: number; end: number }[]): ReactNode {
  if (ranges.length === 0) return text;
  return [
    ...ranges.flatMap(({ start, end }, index) => [
      text.slice(ranges[index - 1]?.end ?? 0, start),
      <Match key={index} text={text.slice(start, end)} />,
    ]),
    text.slice(ranges.at(-1)!.end),
  ];
}

function Match({ text }: { text: string }): ReactNode {
  return (
    <NativeText testID="highlight" style={useStyles().match}>
      {text}
    </NativeText>
  );
}

const useStyles = makeStyles((colors) => ({
  match: { color: colors.text, backgroundColor: colors.accentTonal, fontWeight: '700' },
}));
