import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { makeStyles, type Colors } from './theme';

const VARIANTS = StyleSheet.create({
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  title: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
  section: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.9, textTransform: 'uppercase' },
});

export type Tone = Exclude<keyof Colors, 'monograms'>;

/** Built once, since a browser would parse an inline colour each time that a text is drawn. */
const useTones = makeStyles(
  ({ monograms: _, ...tones }) =>
    Object.fromEntries(Object.entries(tones).map(([tone, color]) => [tone, { color }])) as Record<Tone, TextStyle>,
);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, style, ...props }: TextProps): ReactNode {
  const quiet = variant === 'detail' || variant === 'section';
  const color = useTones()[tone ?? (quiet ? 'secondaryText' : 'text')];
  return <NativeText {...props} style={[styles.text, VARIANTS[variant], color, style]} />;
}

// As on a phone. A browser would keep a text in a row as wide as its longest word.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
