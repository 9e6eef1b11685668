import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, FLOATING_SHADOW, GUTTER, makeStyles, RADIUS, useToastClearance } from '@/ui';
import { TOOLBAR_HEIGHT } from './ReaderToolbar';

interface SelectionBarProps {
  /** Where the foot would hide the selection and its handles. */
  atTop: boolean;
  onHighlight(): void;
  onNote(): void;
}

/**
 * Floats over the foot of the article. The web view could add these to the system's menu on a selection, but only in
 * place of Copy, Look up and the rest.
 */
export function SelectionBar({ atTop, onHighlight, onNote }: SelectionBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  useToastClearance(atTop ? 0 : TOOLBAR_HEIGHT + GUTTER + height);
  return (
    <View
      style={[styles.layer, atTop ? styles.top : styles.foot]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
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
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  top: { top: GUTTER },
  foot: { bottom: GUTTER },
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
