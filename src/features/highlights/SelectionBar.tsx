import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, FLOATING_SHADOW, GUTTER, makeStyles, RADIUS } from '@/ui';

interface SelectionBarProps {
  onHighlight(): void;
  onNote(): void;
}

/**
 * Floats over the foot of the article. The web view could add these to the system's menu on a selection, but only in
 * place of Copy, Look up and the rest.
 */
export function SelectionBar({ onHighlight, onNote }: SelectionBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.layer}>
      <View style={styles.bar} role="toolbar" aria-label={t`Selected text`}>
        <Button icon="marker" label={t`Highlight`} onPress={onHighlight} />
        <Button mode="tonal" icon="note-plus-outline" label={t`Add note`} onPress={onNote} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: {
    position: 'absolute',
    bottom: GUTTER,
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    padding: 6,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
