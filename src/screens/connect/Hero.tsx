import { Trans } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { heading, makeStyles, RADIUS, Text } from '../../ui';

// The panel is a cyanotype in both themes, so its inks are fixed.
const PRUSSIAN = '#0B3A66';
const PAPER = '#FFFFFF';
const FADED = '#C9E0F7';
const CORAL = '#FF9A82';
const RIBBON_WIDTH = 52;
const STRAND_ANGLES = [-16, -8, 0, 8, 16];
const SKETCH_LINES = ['78%', '56%', '68%'] as const;

export function Hero(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View aria-hidden style={styles.drawing}>
        <View style={styles.sketches}>
          {SKETCH_LINES.map((width, index) => (
            <View key={width} style={[styles.sketch, { opacity: 0.2 + 0.2 * index }]}>
              <View style={styles.monogram} />
              <View style={styles.lines}>
                <View style={[styles.line, { width }]} />
                <View style={[styles.line, styles.shortLine]} />
              </View>
            </View>
          ))}
        </View>
        <View style={styles.bookmark}>
          <View style={styles.ribbon} />
          <View style={styles.tails} />
          <View style={styles.eyelet} />
          <View style={styles.cord} />
          <View style={styles.knot} />
          {STRAND_ANGLES.map((angle) => (
            <View key={angle} style={[styles.strand, { transform: [{ rotate: `${angle}deg` }] }]} />
          ))}
        </View>
      </View>
      <Text variant="display" style={styles.name} {...heading(1)}>
        Tassel
      </Text>
      <Text style={styles.promise}>
        <Trans>Your Nextcloud bookmarks, on your phone and offline.</Trans>
      </Text>
    </View>
  );
}

const centred = (width: number, top: number) =>
  ({ position: 'absolute', top, left: (RIBBON_WIDTH - width) / 2, width }) as const;

const useStyles = makeStyles(() => ({
  panel: {
    marginTop: 8,
    paddingHorizontal: 20,
    paddingBottom: 20,
    gap: 4,
    borderRadius: RADIUS.sheet,
    backgroundColor: PRUSSIAN,
    overflow: 'hidden',
  },
  drawing: { height: 150, flexDirection: 'row', gap: 24, paddingEnd: 8 },
  sketches: { flex: 1, gap: 8, marginTop: -12 },
  sketch: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: PAPER,
  },
  monogram: { width: 22, height: 22, borderRadius: 4, borderWidth: 1, borderColor: PAPER },
  lines: { flex: 1, gap: 6 },
  line: { height: 4, borderRadius: 2, backgroundColor: PAPER },
  shortLine: { width: '30%', height: 2 },
  bookmark: { width: RIBBON_WIDTH },
  ribbon: { height: 78, backgroundColor: PAPER },
  tails: {
    marginTop: -1,
    borderLeftWidth: RIBBON_WIDTH / 2,
    borderRightWidth: RIBBON_WIDTH / 2,
    borderBottomWidth: 20,
    borderColor: PAPER,
    borderBottomColor: 'transparent',
  },
  eyelet: { ...centred(10, 52), height: 10, borderRadius: 5, backgroundColor: PRUSSIAN },
  cord: { ...centred(3, 56), height: 54, borderRadius: 2, backgroundColor: CORAL },
  knot: { ...centred(13, 104), height: 13, borderRadius: 7, backgroundColor: CORAL },
  strand: { ...centred(3, 114), height: 36, borderRadius: 2, backgroundColor: CORAL, transformOrigin: 'top' },
  name: { color: PAPER, marginTop: 8 },
  promise: { color: FADED },
}));
