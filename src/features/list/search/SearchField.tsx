import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton, TextField } from '@/ui';
import type { Search } from './useSearch';

export function SearchField({
  field,
  input,
  clear,
  autoFocus,
}: Omit<Search, 'settled'> & { autoFocus?: boolean }): ReactNode {
  const { t } = useLingui();
  const text = useStore(field, (state) => state.text);
  // A field that is removed reports no blur.
  useEffect(() => () => field.setState({ focused: false }), [field]);
  return (
    <TextField
      ref={input}
      autoFocus={autoFocus}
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
  );
}
