import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEAVES_FOCUS } from './accessibility';

const DOUBLE_TAP_MS = 300;

/** Covers its parent for a moment, so that a double tap does not press what has just come under the finger. */
export function DoubleTapShield(): ReactNode {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up && <View collapsable={false} style={StyleSheet.absoluteFill} {...LEAVES_FOCUS} />;
}
