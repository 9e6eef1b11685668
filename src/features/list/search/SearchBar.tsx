import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setPreferences } from '@/features/common/preferences';
import { GUTTER, IconButton, useIsDark } from '@/ui';
import { useListNavigation } from '../useListNavigation';
import { SearchField } from './SearchField';
import type { Search } from './useSearch';

export const SearchBar = memo(function SearchBar(search: Omit<Search, 'settled'>): ReactNode {
  const { t } = useLingui();
  const navigation = useListNavigation();
  const dark = useIsDark();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField {...search} />
      </View>
      <IconButton
        icon={dark ? 'white-balance-sunny' : 'weather-night'}
        label={t`Toggle theme`}
        onPress={() => setPreferences({ theme: dark ? 'light' : 'dark' })}
      />
      <IconButton icon="cog-outline" label={t`Settings`} onPress={() => navigation.navigate('Settings')} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: GUTTER,
    paddingEnd: 4,
    paddingTop: 8,
  },
  field: { flex: 1, marginEnd: 4 },
});
