import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { hasOwnTitle, joinNotes, parseText, proposeMerge, uniqueTags, type BookmarkId, type Copies } from '@/core';
import { Filing } from '@/features/bookmark/BookmarkSummary';
import { textProblemText } from '@/features/bookmark/problemText';
import { runEdit, runUndoable } from '@/features/common/runEdit';
import { useSheetField, useSheetText, type SheetText } from '@/features/common/useSheetText';
import { useWorkspace } from '@/features/account/workspace';
import { Button, Sheet, showToast, Text, TextField } from '@/ui';
import { OtherTitles, UrlChoice } from './MergeChoices';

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
  const { keep, ...proposed } = useMemo(() => proposeMerge(copies), [copies]);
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
  const [merge, setMerge] = useSheetField(text);
  const [proposedId] = useState(merge.keepId);
  const [seenNotes, setSeenNotes] = useState(() => new Set(copies.map((copy) => copy.description)));
  const [busy, setBusy] = useState(false);
  const title = parseText(merge.title);
  const description = parseText(merge.description);
  const offered = useMemo(
    () => ({
      copies: [...new Set([...copies.filter(({ id }) => id === proposedId), ...copies])],
      titles: [...new Set(copies.filter(hasOwnTitle).map((copy) => copy.title))],
      filing: (
        <Filing
          tags={uniqueTags(copies.flatMap(({ tags }) => tags))}
          folderIds={[...new Set(copies.flatMap(({ folderIds }) => folderIds))]}
        />
      ),
    }),
    [copies, proposedId],
  );

  const change = (part: Partial<Merge>): void => setMerge({ ...merge, ...part });

  async function submit(): Promise<void> {
    if (!title.ok || !description.ok) return;
    setBusy(true);
    await runEdit(async () => {
      const ids = copies.map(({ id }) => id);
      const now = await library.bookmarks.getMany(ids);
      const unseen = now.map((copy) => copy.description).filter((note) => note !== '' && !seenNotes.has(note));
      if (unseen.length > 0) {
        setSeenNotes(new Set([...seenNotes, ...unseen]));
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
        <UrlChoice copies={offered.copies} chosen={merge.keepId} onChoose={(keepId) => change({ keepId })} />
        <TextField
          label={t`Title`}
          value={merge.title}
          onChangeText={(typed) => change({ title: typed })}
          error={title.ok ? null : textProblemText(title.problem, merge.title)}
        />
        <OtherTitles titles={offered.titles} chosen={merge.title} onChoose={(other) => change({ title: other })} />
        <TextField
          label={t`Description`}
          multiline
          value={merge.description}
          onChangeText={(typed) => change({ description: typed })}
          error={description.ok ? null : textProblemText(description.problem, merge.description)}
        />
        {offered.filing}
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
  merge: { marginHorizontal: 16, marginVertical: 8 },
});
