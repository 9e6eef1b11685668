import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { BookmarkId, Selection } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { showToast } from '@/ui';
import { COPY_PROBLEMS } from './copyProblems';
import { runEdit } from '@/features/common/runEdit';

/** Queues pages, and says what became of a single one. The progress of several shows in `DownloadProgress`. */
export function useKeepOffline(): (selection: Selection) => void {
  const { t } = useLingui();
  const { downloads } = useWorkspace().articles;

  async function report(id: BookmarkId): Promise<void> {
    const outcome = await downloads.outcomeOf(id);
    if (outcome === 'saved') showToast(t`Available offline`);
    else if (outcome === 'doubtful') showToast(t`Kept, but it may be a cookie notice or a paywall. Open it to check.`);
    else if (outcome === 'network') showToast(t`It will be downloaded when you're back online`);
    else if (outcome === 'space') showToast(t`Offline storage is full. Raise the limit in Settings.`);
    else if (outcome && outcome !== 'wifi') showToast(t(COPY_PROBLEMS[outcome]));
  }

  return (selection) =>
    void runEdit(async () => {
      const queued = await downloads.keep(selection);
      const [first] = queued;
      const count = queued.length;
      if (first === undefined) return showToast(t`Nothing new to download`);
      showToast(plural(count, { one: 'Keeping # page offline', other: 'Keeping # pages offline' }));
      if (count === 1) await report(first);
    });
}
