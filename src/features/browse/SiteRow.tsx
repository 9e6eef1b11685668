import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Site } from '@/core';
import { PlaceRow } from '@/features/common/PlaceRow';
import type { BrowseScreenProps } from '@/features/common/routes';
import { SiteIcon } from '@/features/list/card/SiteIcon';

export function SiteRow({ site: { name, count } }: { site: Site }): ReactNode {
  const { navigate } = useNavigation<BrowseScreenProps<'Sites'>['navigation']>();
  return (
    <PlaceRow
      name={name}
      icon={{ picture: <SiteIcon site={name} title={name} /> }}
      count={count}
      onPress={() => navigate('Filtered', { title: name, query: { filter: { site: name } } })}
      testID="site-row"
    />
  );
}
