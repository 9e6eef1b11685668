import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { parseText, proposeMerge, uniqueTags, type Bookmark, type BookmarkId } from '../../core';
import { Filing } from '../../parts/BookmarkSummary';
import { textProblemText } from '../../parts/problemText';
import { runUndoable } from '../../parts/runEdit';
import { useSheetText, type SheetText } from '../../parts/useSheetText';
import { useWorkspace } from '../../state/workspace';
import { Button, Card, ListRow, Sheet, Text, TextField } from '../../ui';

export type Copies = [Bookmark, ...Bookmark[]];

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
    <Sheet title={t`Make one bookmark`} padded onDismiss={text.dismiss}>
      <MergeForm copies={copies} text={text} onDismiss={onDismiss} />
    </Sheet>
  );
}

function MergeForm({ copies, text, onDismiss }: MergeSheetProps & { text: SheetText<Merge> }): ReactNode {
  const { t } = useLingui();
  const { library, sync } = useWorkspace();
  const [merge, setMerge] = useState(text.read);
  const [busy, setBusy] = useState(false);
  const title = parseText(merge.title);
  const description = parseText(merge.description);

  function change(part: Partial<Merge>): void {
    setMerge({ ...merge, ...part });
    text.write({ ...merge, ...part });
  }

  async function submit(): Promise<void> {
    if (!title.ok || !description.ok) return;
    setBusy(true);
    const others = copies.map(({ id }) => id).filter((id) => id !== merge.keepId);
    const merged = await runUndoable(
      () => library.edit.mergeDuplicates(merge.keepId, others, { title: title.value, description: description.value }),
      () => t`Duplicates merged`,
    );
    if (merged) onDismiss();
    else setBusy(false);
  }

  return (
    <>
      <Text variant="label" tone="secondaryText" aria-hidden>{t`Address to keep`}</Text>
      <Card role="radiogroup" aria-label={t`Address to keep`}>
        {copies.map(({ id, url }) => (
          <ListRow
            key={id}
            kind="radio"
            title={url}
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
          : t`It gets every tag and folder. The other copies are deleted for good.`}
      </Text>
      <Button label={t`Merge`} busy={busy} disabled={!title.ok || !description.ok} onPress={() => void submit()} />
    </>
  );
}
