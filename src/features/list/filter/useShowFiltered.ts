import { StackActions, useNavigation } from '@react-navigation/native';
import type { Filter } from '@/core';
import { setPreferences } from '@/features/common/preferences';

/** Goes back to the list, showing one folder or tag. */
export function useShowFiltered(): (filter: Filter) => void {
  const navigation = useNavigation();
  return (filter) => {
    setPreferences({ filter });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Bookmarks' }));
  };
}
