import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useColors } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(Math.max(fraction, 0), 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

/** A large one fills the space that it is given. */
export function Spinner({ label, size = 'large' }: { label: string; size?: 'small' | 'large' }): ReactNode {
  const styles = useStyles();
  const color = useColors().primary;
  return <ActivityIndicator aria-label={label} size={size} color={color} style={size === 'large' && styles.fill} />;
}

const useStyles = makeStyles((colors) => ({
  track: { height: 3, borderRadius: 2, backgroundColor: colors.tonal, overflow: 'hidden' },
  done: { height: 3, backgroundColor: colors.primary },
  fill: { flexGrow: 1, padding: 32 },
}));
