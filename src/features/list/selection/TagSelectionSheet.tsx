import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { enterTags, uniqueTags, type Selection, type TagDraft } from '@/core';
import { runUndoable } from '@/features/common/runEdit';
import { TagInput } from '@/features/tags/TagInput';
import { useSheetField, useSheetText, type SheetText } from '@/features/common/useSheetText';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useWorkspace } from '@/features/account/workspace';
import { Button, Sheet } from '@/ui';

/** The tags offered for removal come from this many of the selected bookmarks. Any other can be typed. */
const SAMPLE = 200;

interface Props {
  change: 'add' | 'remove';
  selection: Selection;
  onDone(): void;
}

export function TagSelectionSheet({ onDismiss, ...props }: Props & { onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  const text = useSheetText<TagDraft>({ tags: [], typed: '' }, onDismiss);
  return (
    <Sheet padded title={props.change === 'add' ? t`Add tags` : t`Remove tags`} onDismiss={text.dismiss}>
      <TagForm {...props} text={text} />
    </Sheet>
  );
}

function TagForm({ change, selection, onDone, text }: Props & { text: SheetText<TagDraft> }): ReactNode {
  const { t } = useLingui();
  const { library } = useWorkspace();
  const [draft, setDraft] = useSheetField(text);
  const [busy, setBusy] = useState(false);
  const adding = change === 'add';
  const { data: inUse = [] } = useLibraryQuery(
    [],
    ['tags of selection', selection],
    async ({ library: { bookmarks } }) => {
      const sample = await bookmarks.getMany((await bookmarks.ids(selection)).slice(0, SAMPLE));
      return uniqueTags(sample.flatMap(({ tags }) => tags));
    },
    { enabled: !adding },
  );

  async function apply(): Promise<void> {
    const entered = enterTags(draft);
    setDraft(entered);
    if (entered.problem) return;
    setBusy(true);
    const saved = await runUndoable(
      () => library.edit.changeTags(selection, { [change]: entered.tags }),
      (changed) =>
        adding
          ? plural(changed, { one: '# bookmark tagged', other: '# bookmarks tagged' })
          : plural(changed, { one: 'Tags removed from # bookmark', other: 'Tags removed from # bookmarks' }),
    );
    setBusy(false);
    if (saved) onDone();
  }

  return (
    <>
      <TagInput value={draft} onChange={setDraft} among={adding ? undefined : inUse} autoFocus />
      <Button
        label={adding ? t`Add` : t`Remove`}
        onPress={() => void apply()}
        busy={busy}
        disabled={draft.tags.length === 0 && draft.typed.trim() === ''}
      />
    </>
  );
}
