import { useLingui } from '@lingui/react/macro';
import { type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { enterTags, MAX_TAG_SUGGESTIONS, splitTags, tagKey, uniqueTags, type TagDraft } from '@/core';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useWorkspace } from '@/features/account/workspace';
import { Chip, TextField, TOUCH_TARGET, type TextFieldProps } from '@/ui';
import { tagProblemText } from '@/features/bookmark/problemText';

interface TagInputProps extends Pick<TextFieldProps, 'autoFocus' | 'onFocus' | 'onBlur' | 'ref'> {
  value: TagDraft;
  onChange(value: TagDraft): void;
  /** Suggested ahead of the most used tags while nothing is typed. */
  preferred?: readonly string[];
  /** The only tags to suggest. */
  among?: readonly string[];
}

export function TagInput({ value, onChange, preferred = [], among, ...field }: TagInputProps): ReactNode {
  const { t } = useLingui();
  const { tags, typed, problem } = value;
  const [word = '', ...laterWords] = splitTags(typed);
  const suggestions = useSuggestions(word, tags, preferred, among);
  const adoptKnownSpelling = useKnownSpelling(value, onChange);

  function enter(): void {
    const entered = enterTags(value, 1);
    onChange(entered);
    entered.tags.slice(tags.length).forEach(adoptKnownSpelling);
  }

  return (
    <View>
      <TextField
        {...field}
        label={t`Tags`}
        value={typed}
        onChangeText={(text) => onChange({ tags, typed: text })}
        onSubmitEditing={enter}
        error={problem && tagProblemText(problem)}
        placeholder={t`Type a tag`}
        icon="pound"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        submitBehavior="submit"
        blurOnSubmit={false}
      />
      <View style={styles.chosen}>
        {tags.map((name) => (
          <Chip
            key={name}
            label={name}
            accessibleName={t`Remove ${name}`}
            selected
            trailingIcon="close"
            testID="tag-chip"
            onPress={() => onChange({ ...value, tags: tags.filter((tag) => tag !== name) })}
          />
        ))}
      </View>
      <ScrollView
        key={word}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.suggestions, !!word && styles.steady]}
      >
        {suggestions.map((name) => (
          <Chip
            key={name}
            label={name}
            testID="tag-suggestion"
            onPress={() => onChange({ tags: [...tags, name], typed: laterWords.join(', ') })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function useSuggestions(
  word: string,
  chosen: readonly string[],
  preferred: readonly string[],
  among?: readonly string[],
): string[] {
  const { data: used = [] } = useLibraryQuery(
    ['tags'],
    ['tagSuggestions', word, chosen],
    ({ library }) => library.tags.suggest(word, chosen),
    { keepPrevious: true, enabled: !among },
  );
  const prefix = tagKey(word);
  const taken = new Set(chosen.map(tagKey));
  // Filtered again, because the answer for the keystroke before shows until the next one is in.
  return uniqueTags(among ?? [...(word ? [] : preferred), ...used.map(({ name }) => name)])
    .filter((name) => tagKey(name).startsWith(prefix) && !taken.has(tagKey(name)))
    .slice(0, MAX_TAG_SUGGESTIONS);
}

/** A chip appears at once, so that typing can go on, and then takes the spelling that the library has. */
function useKnownSpelling(value: TagDraft, onChange: (value: TagDraft) => void): (name: string) => void {
  const { library } = useWorkspace();
  const respell = useLatestCallback((from: string, to: string) =>
    onChange({ ...value, tags: value.tags.map((tag) => (tag === from ? to : tag)) }),
  );
  return (name) =>
    void library.tags.find(name).then((known) => {
      if (known && known.name !== name) respell(name, known.name);
    });
}

const styles = StyleSheet.create({
  chosen: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  suggestions: { columnGap: 8 },
  // What is below must not jump as suggestions come and go.
  steady: { minHeight: TOUCH_TARGET },
});
