import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { hasOwnTitle, joinNotes, parseText, proposeMerge, uniqueTags, type BookmarkId, type Copies } from '@/core';
import { Filing } from '@/features/bookmark/BookmarkSummary';
import { textProblemText } from '@/features/bookmark/problemText';
import { runEdit, runUndoable } from '@/features/common/runEdit';
import { useSheetText, type SheetText } from '@/features/common/useSheetText';
import { useWorkspace } from '@/features/account/workspace';
import { Button, Card, Chip, ListRow, Sheet, showToast, Text, TextField } from '@/ui';

// Copies differ at the end of their address, so a long one loses its middle.
const withoutMiddle = (url: string): string => url.replace(/^(.{30}).{2,}(.{40})$/su, '$1…$2');

interface Merge {
  keepId: BookmarkId;
  title: string;
  description: string;
}

interface MergeSheetProps {
  copies: Copies;
  onDismiss(): void;
}

export function MergeSheet({ copies, onDismiss }: MergeSheetProps): ReactNode {
  const { t } = useLingui();
  const { keep, ...proposed } = proposeMerge(copies);
  const text = useSheetText<Merge>({ keepId: keep.id, ...proposed }, onDismiss);
  return (
    <Sheet title={t`Make one bookmark`} tall onDismiss={text.dismiss}>
      <MergeForm copies={copies} text={text} onDismiss={onDismiss} />
    </Sheet>
  );
}

function MergeForm({ copies, text, onDismiss }: MergeSheetProps & { text: SheetText<Merge> }): ReactNode {
  const { t } = useLingui();
  const { library, sync } = useWorkspace();
  const [merge, setMerge] = useState(text.read);
  const [seenNotes, setSeenNotes] = useState(() => copies.map((copy) => copy.description));
  const [busy, setBusy] = useState(false);
  const title = parseText(merge.title);
  const description = parseText(merge.description);
  const otherTitles = [...new Set(copies.filter(hasOwnTitle).map((copy) => copy.title))].filter(
    (other) => other !== merge.title,
  );

  function change(part: Partial<Merge>): void {
    setMerge({ ...merge, ...part });
    text.write({ ...merge, ...part });
  }

  async function submit(): Promise<void> {
    if (!title.ok || !description.ok) return;
    setBusy(true);
    await runEdit(async () => {
      const ids = copies.map(({ id }) => id);
      const now = await library.bookmarks.getMany(ids);
      const unseen = now.map((copy) => copy.description).filter((note) => note !== '' && !seenNotes.includes(note));
      if (unseen.length > 0) {
        setSeenNotes([...seenNotes, ...unseen]);
        change({ description: joinNotes([merge.description, ...unseen]) });
        return showToast(t`A description changed on the server and has been added. Check it, then merge.`);
      }
      const others = ids.filter((id) => id !== merge.keepId);
      const chosen = { title: title.value, description: description.value };
      const merged = await runUndoable(
        () => library.edit.mergeDuplicates(merge.keepId, others, chosen),
        () => t`Duplicates merged`,
      );
      if (merged) onDismiss();
    });
    setBusy(false);
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <Text variant="label" tone="secondaryText" aria-hidden>{t`URL to keep`}</Text>
        <Card role="radiogroup" aria-label={t`URL to keep`}>
          {copies.map(({ id, url }) => (
            <ListRow
              key={id}
              kind="radio"
              title={withoutMiddle(url)}
              checked={id === merge.keepId}
              onPress={() => change({ keepId: id })}
            />
          ))}
        </Card>
        <TextField
          label={t`Title`}
          value={merge.title}
          onChangeText={(typed) => change({ title: typed })}
          error={title.ok ? null : textProblemText(title.problem, merge.title)}
        />
        {otherTitles.length > 0 && (
          <View style={styles.titles}>
            {otherTitles.map((other) => (
              <Chip key={other} label={other} icon="swap-vertical" onPress={() => change({ title: other })} />
            ))}
          </View>
        )}
        <TextField
          label={t`Description`}
          multiline
          value={merge.description}
          onChangeText={(typed) => change({ description: typed })}
          error={description.ok ? null : textProblemText(description.problem, merge.description)}
        />
        <Filing
          tags={uniqueTags(copies.flatMap(({ tags }) => tags))}
          folderIds={[...new Set(copies.flatMap(({ folderIds }) => folderIds))]}
        />
        <Text variant="detail">
          {sync.status().hasTrash
            ? t`It gets every tag and folder. The other copies go to the trash.`
            : t`It gets every tag and folder. The other copies are deleted for ever.`}
        </Text>
      </ScrollView>
      <Button
        style={styles.merge}
        label={t`Merge`}
        busy={busy}
        disabled={!title.ok || !description.ok}
        onPress={() => void submit()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: 16, paddingVertical: 8, gap: 10 },
  titles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -8 },
  merge: { marginHorizontal: 16, marginVertical: 8 },
});
