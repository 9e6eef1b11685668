import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchRanges } from '@/core';
import { Highlighted, HIGHLIGHTER } from '@/ui';

interface PassageProps {
  text: string;
  lines?: number;
  search?: string;
}

/** Quoted text, beside a stroke of the highlighter. */
export function Passage({ text, lines, search = '' }: PassageProps): ReactNode {
  return (
    <View style={styles.passage}>
      <Highlighted text={text} ranges={matchRanges(text, search)} numberOfLines={lines} />
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { paddingStart: 10, borderStartWidth: 4, borderStartColor: HIGHLIGHTER },
});
