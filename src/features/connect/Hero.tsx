import { Trans } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { heading, RADIUS, Text, useLargeText } from '@/ui';
import { INKS } from './inks';
import { Ribbon } from './Ribbon';

const SKETCH_LINES = ['78%', '56%', '68%'] as const;
const ROOMY_HEIGHT = 680;

/** Shrinks where the whole picture would push the address field or its error out of sight. */
export function Hero(): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const roomy = !useKeyboardShown() && height / fontScale >= ROOMY_HEIGHT;
  const large = useLargeText();
  const promise = (
    <Text style={styles.promise}>
      <Trans>Your Nextcloud bookmarks, on your phone and offline.</Trans>
    </Text>
  );
  const words = (
    <View style={styles.words}>
      <Text variant="display" style={styles.name} {...heading(1)}>
        Tassel
      </Text>
      {!large && promise}
    </View>
  );
  return (
    <View style={styles.panel}>
      <View style={styles.drawing}>
        <View style={styles.beside}>{roomy ? <Sketches /> : words}</View>
        <Ribbon />
      </View>
      {roomy && words}
      {large && promise}
    </View>
  );
}

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

function Sketches(): ReactNode {
  return (
    <View aria-hidden style={styles.sketches}>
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
  );
}

const outline = { borderWidth: 1, borderColor: INKS.paper };

const styles = StyleSheet.create({
  panel: {
    marginTop: 8,
    paddingHorizontal: 20,
    paddingBottom: 16,
    borderRadius: RADIUS.sheet,
    backgroundColor: INKS.prussian,
    overflow: 'hidden',
  },
  drawing: { flexDirection: 'row', gap: 24 },
  beside: { flex: 1, justifyContent: 'center' },
  sketches: { gap: 8, marginTop: -26 },
  sketch: {
    ...outline,
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
  },
  monogram: { ...outline, width: 22, height: 22, borderRadius: 4 },
  lines: { flex: 1, gap: 6 },
  line: { height: 4, borderRadius: 2, backgroundColor: INKS.paper },
  shortLine: { width: '30%', height: 2 },
  words: { gap: 4, paddingTop: 12, paddingBottom: 4 },
  name: { color: INKS.paper },
  promise: { color: INKS.faded },
});
