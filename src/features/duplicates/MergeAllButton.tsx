import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { runUndoable } from '@/features/common/runEdit';
import { useWorkspace } from '@/features/account/workspace';
import { Button, confirm } from '@/ui';

export function MergeAllButton(): ReactNode {
  const { t } = useLingui();
  const { library, sync } = useWorkspace();
  const [busy, setBusy] = useState(false);

  async function mergeAll(): Promise<void> {
    const kept = t`One bookmark stays for each link, with every tag, folder and description. Where the descriptions won't fit, the copies are left for you to review.`;
    const others = sync.status().hasTrash
      ? t`The other copies go to the trash.`
      : t`The other copies are deleted for ever.`;
    if (!(await confirm({ title: t`Merge all duplicates?`, message: `${kept}\n\n${others}`, confirmLabel: t`Merge` })))
      return;
    setBusy(true);
    await runUndoable(library.edit.mergeAllDuplicates, (removed) =>
      plural(removed, { one: 'Merged # extra copy', other: 'Merged # extra copies' }),
    );
    setBusy(false);
  }

  return <Button label={t`Merge all`} icon="call-merge" mode="tonal" busy={busy} onPress={() => void mergeAll()} />;
}
