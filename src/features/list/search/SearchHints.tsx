import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { fold } from '@/core';
import { useFolders } from '@/features/folders/useFolders';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { Chip, GUTTER, makeStyles, TOUCH_TARGET, useToastClearance } from '@/ui';
import { ADD_BUTTON_SPACE } from '../AddButton';
import { mostUsedFirst } from '../filter/choices';
import { appendTerm, completeValue, hasOpenQuote, openOperator } from './completion';
import type { Search } from './useSearch';

const MAX_VALUES = 8;

/** Sits on the keyboard while the search has the focus: the operators, or the values for the one being typed. */
export function SearchHints({ search: { field } }: { search: Search }): ReactNode {
  return useStore(field, (state) => state.focused) && <Hints field={field} />;
}

function Hints({ field }: Pick<Search, 'field'>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const text = useStore(field, (state) => state.text);
  const values = useValues(text);
  useToastClearance(ADD_BUTTON_SPACE + TOUCH_TARGET);

  const operator = (label: string, term = label) => ({ label, result: appendTerm(text, term) });
  const hints =
    values.length > 0
      ? values.map((label) => ({ label, result: completeValue(text, label) }))
      : [
          operator('tag:'),
          operator('folder:'),
          operator('site:'),
          hasOpenQuote(text) ? { label: t`"phrase"`, result: `${text.trimEnd()}" ` } : operator(t`"phrase"`, '"'),
          operator(t`-word`, '-'),
          operator('before:'),
          operator('after:'),
          ...['is:untagged', 'is:unfiled', 'is:duplicate', 'is:broken'].map((flag) => operator(flag, `${flag} `)),
        ];
  return (
    <View role="toolbar" aria-label={t`Operators`} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.chips}
      >
        {hints.map(({ label, result }) => (
          <Chip key={label} label={label} onPress={() => field.setState({ text: result })} testID="search-hint" />
        ))}
      </ScrollView>
    </View>
  );
}

function useValues(text: string): string[] {
  const open = openOperator(text);
  const typed = open?.typed ?? '';
  const { data: tags = [] } = useLibraryQuery(
    ['tags'],
    ['tags to search by', typed],
    ({ library }) => library.tags.list({ containing: typed, limit: MAX_VALUES }),
    { enabled: open?.operator === 'tag', keepPrevious: true },
  );
  const folders = useFolders(open?.operator === 'folder');
  if (!open) return [];
  if (open.operator === 'tag') return tags.map((tag) => tag.name);
  const wanted = fold(typed);
  const matching = (folders?.tree ?? []).filter(({ title }) => fold(title).includes(wanted)).sort(mostUsedFirst);
  return [...new Set(matching.map(({ title }) => title))].slice(0, MAX_VALUES);
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.background },
  chips: { paddingHorizontal: GUTTER, gap: 6 },
}));
