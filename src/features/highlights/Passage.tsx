import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchRanges } from '@/core';
import { HIGHLIGHTER, Text, withMatches } from '@/ui';

interface PassageProps {
  text: string;
  lines?: number;
  search?: string;
}

/** Quoted text, beside a stroke of the highlighter. */
export function Passage({ text, lines, search = '' }: PassageProps): ReactNode {
  return (
    <View style={styles.passage}>
      <Text numberOfLines={lines}>{withMatches(text, matchRanges(text, search))}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { paddingStart: 10, borderStartWidth: 4, borderStartColor: HIGHLIGHTER },
});
