import { useLingui } from '@lingui/react/macro';
import { type BookmarkId, type Highlight, type Quote } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { runEdit } from '@/features/common/runEdit';
import { showToast } from '@/ui';

/** Each resolves to whether it was saved. A failure has been shown to the user. */
interface HighlightEdits {
  add(bookmarkId: BookmarkId, quote: Quote, note: string): Promise<boolean>;
  setNote(highlight: Highlight, note: string): Promise<boolean>;
  remove(highlight: Highlight): Promise<boolean>;
}

export function useHighlightEdits(): HighlightEdits {
  const { t } = useLingui();
  const { highlights } = useWorkspace();
  const restore = (removed: Highlight): Promise<boolean> =>
    runEdit(() => highlights.setNote(removed, removed.note).then(() => showToast(t`Undone`)));

  return {
    async add(bookmarkId, quote, note) {
      let added: Highlight | null = null;
      const saved = await runEdit(async () => (added = await highlights.add(bookmarkId, quote, note)));
      if (saved && !added) showToast(t`This bookmark has been deleted`);
      return added !== null;
    },
    setNote: (highlight, note) => runEdit(() => highlights.setNote(highlight, note)),
    remove: (highlight) =>
      runEdit(async () => {
        const removed = await highlights.remove(highlight);
        showToast(t`Highlight deleted`, { label: t`Undo`, onPress: () => void restore(removed) });
      }),
  };
}
