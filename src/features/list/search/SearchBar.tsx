import { useLingui } from '@lingui/react/macro';
import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { setPreferences } from '@/features/common/preferences';
import { GUTTER, IconButton, TextField, useIsDark } from '@/ui';
import { useListNavigation } from '../useListNavigation';
import type { Search } from './useSearch';

export const SearchBar = memo(function SearchBar({ field, clear }: Pick<Search, 'field' | 'clear'>): ReactNode {
  const { t } = useLingui();
  const navigation = useListNavigation();
  const dark = useIsDark();
  const text = useStore(field, (state) => state.text);
  // A field that is removed reports no blur.
  useEffect(() => () => field.setState({ focused: false }), [field]);
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          hideLabel
          label={t`Search`}
          icon="magnify"
          value={text}
          onChangeText={(typed) => field.setState({ text: typed })}
          onFocus={() => field.setState({ focused: true })}
          onBlur={() => field.setState({ focused: false })}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={text !== '' && <IconButton icon="close" label={t`Clear`} onPress={clear} />}
        />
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
