import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { sameParticipant, type Folder, type FolderSharing, type Participant, type Person } from '@/core';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { EmptyState, GUTTER, ListRow, Sheet, TextField, type IconName } from '@/ui';
import { Answered } from './Answered';

const TYPING_PAUSE_MS = 300;

export const participantIcon = ({ kind }: Participant): IconName =>
  kind === 'group' ? 'account-group-outline' : 'account-outline';

interface Props {
  folder: Folder;
  sharing: FolderSharing;
  onChoose(person: Person): void;
}

/** A name cannot simply be typed: one that the server does not know would break the owner's lists of shares. */
export function PeopleSheet({ onDismiss, ...search }: Props & { onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={t`Share with`} tall onDismiss={onDismiss}>
      <PeopleSearch {...search} />
    </Sheet>
  );
}

/** Apart from the sheet, so that the field's state is inside it: see `useSheetText`. */
function PeopleSearch({ folder, sharing: { rules, shares }, onChoose }: Props): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const found = useLibraryQuery([], ['people', search], ({ sharing }, signal) => sharing.findPeople(search, signal), {
    enabled: search !== '',
    keepPrevious: true,
  });
  const canHaveIt = ({ kind, id }: Person): boolean => (kind === 'group' ? rules.groups : id !== folder.owner);

  function rows(people: Person[]): ReactNode {
    if (people.length === 0) {
      const message = t`Your server may find people only by their whole name or email address.`;
      return <EmptyState icon="account-search-outline" title={t`Nobody found`} message={message} />;
    }
    return people.map((person) => (
      <ListRow
        key={`${person.kind} ${person.id}`}
        title={person.name}
        detail={person.kind === 'group' ? t`Group` : person.detail}
        value={shares.some(({ participant }) => sameParticipant(participant, person)) ? t`Has it` : undefined}
        icon={participantIcon(person)}
        onPress={() => onChoose(person)}
        testID="person"
      />
    ));
  }

  return (
    <>
      <View style={styles.inset}>
        <TextField
          label={t`Name or email address`}
          icon="magnify"
          value={typed}
          onChangeText={setTyped}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={!found.data?.ok && styles.inset}>
        {search !== '' && <Answered read={found}>{(people) => rows(people.filter(canHaveIt))}</Answered>}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
