import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Tag } from '@/core';
import { PlaceRow } from '@/features/common/PlaceRow';
import type { BrowseScreenProps } from '@/features/common/routes';
import type { TagTask } from './TagActions';

/** For the screens of Browse. */
export function TagRow({ tag, onTask }: { tag: Tag; onTask(task: TagTask): void }): ReactNode {
  const { navigate } = useNavigation<BrowseScreenProps<'Tags'>['navigation']>();
  const { name, count } = tag;
  return (
    <PlaceRow
      name={name}
      icon="pound"
      count={count}
      onPress={() => navigate('Filtered', { title: name, query: { filter: { tags: [name] } } })}
      onMenu={() => onTask({ tag, step: 'menu' })}
      testID="tag-row"
    />
  );
}
