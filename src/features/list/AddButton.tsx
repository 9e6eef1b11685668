import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import type { FolderId } from '@/core';
import { FLOATING_SHADOW, Icon, makeStyles, RADIUS, Touchable, useToastClearance } from '@/ui';
import { useListNavigation } from './useListNavigation';

const SIZE = 56;
const MARGIN = 16;
export const ADD_BUTTON_SPACE = SIZE + MARGIN;

/** The form offers the folder. */
export const AddButton = memo(function AddButton({ folderId }: { folderId?: FolderId }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useListNavigation();
  useToastClearance(ADD_BUTTON_SPACE);
  return (
    <Touchable label={t`Add bookmark`} onPress={() => navigation.navigate('Save', { folderId })} style={styles.button}>
      <Icon name="plus" size={28} tone="onAccent" />
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  button: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    width: SIZE,
    height: SIZE,
    margin: MARGIN,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
