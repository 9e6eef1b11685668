import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bookmark } from '@/core';
import { linkActions } from '@/features/bookmark/linkActions';
import { Icon, IconButton } from '@/ui';
import type { CardActions } from './CardContext';

export function CardButtons({ bookmark, actions }: { bookmark: Bookmark; actions: CardActions }): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.buttons}>
      <IconButton icon="alarm" label={t`Add task`} onPress={() => linkActions.addTask(bookmark)} />
      <IconButton icon="dots-vertical" label={t`More actions`} onPress={() => actions.showMenu(bookmark)} />
    </View>
  );
}

/** In the buttons' place, so that nothing moves when a selection begins. */
export function PickMark({ picked }: { picked: boolean }): ReactNode {
  return (
    <View style={styles.pick}>
      <Icon name={picked ? 'check-circle' : 'circle-outline'} size={24} tone={picked ? 'primary' : 'outline'} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', end: 0, bottom: 0, flexDirection: 'row' },
  pick: { position: 'absolute', end: 16, bottom: 12, pointerEvents: 'none' },
});
