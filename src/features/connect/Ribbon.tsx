import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { INKS } from './inks';

const WIDTH = 52;
const STRAND_ANGLES = [-16, -8, 0, 8, 16];

/** The bookmark and its tassel, hanging from the top of whatever holds it. */
export function Ribbon(): ReactNode {
  return (
    <View aria-hidden style={styles.bookmark}>
      <View style={styles.ribbon} />
      <View style={styles.tails} />
      <View style={styles.eyelet} />
      <View style={styles.cord} />
      <View style={styles.knot} />
      {STRAND_ANGLES.map((angle) => (
        <View key={angle} style={[styles.strand, { transform: [{ rotate: `${angle}deg` }] }]} />
      ))}
    </View>
  );
}

const rounded = (top: number, width: number, height: number, backgroundColor: string) =>
  ({
    position: 'absolute',
    top,
    left: (WIDTH - width) / 2,
    width,
    height,
    borderRadius: width,
    backgroundColor,
  }) as const;

const styles = StyleSheet.create({
  bookmark: { width: WIDTH, height: 150, marginEnd: 8 },
  ribbon: { height: 78, backgroundColor: INKS.paper },
  tails: {
    marginTop: -1,
    borderLeftWidth: WIDTH / 2,
    borderRightWidth: WIDTH / 2,
    borderBottomWidth: 20,
    borderColor: INKS.paper,
    borderBottomColor: 'transparent',
  },
  eyelet: rounded(52, 10, 10, INKS.prussian),
  cord: rounded(56, 3, 54, INKS.coral),
  knot: rounded(104, 13, 13, INKS.coral),
  strand: { ...rounded(114, 3, 36, INKS.coral), transformOrigin: 'top' },
});
