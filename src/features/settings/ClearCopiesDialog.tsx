import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/features/account/workspace';
import { ConfirmDialog, ListRow, showToast } from '@/ui';
import { runEdit } from '@/features/common/runEdit';

export function ClearCopiesDialog({ kept, onDismiss }: { kept: number; onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  const { articles } = useWorkspace();
  const [spare, setSpare] = useState(false);

  async function clear(): Promise<void> {
    onDismiss();
    if (await runEdit(() => articles.clear(spare ? 'cached' : 'all'))) showToast(t`Offline copies cleared`);
  }
  return (
    <ConfirmDialog
      title={t`Clear offline copies?`}
      message={t`The cards' pictures go too. Your bookmarks and highlights stay. A copy comes back when you open or keep its page.`}
      confirmLabel={t`Clear`}
      destructive
      onConfirm={() => void clear()}
      onDismiss={onDismiss}
    >
      {kept > 0 && (
        <ListRow
          title={plural(kept, { one: 'Leave the page that I kept', other: 'Leave the # pages that I kept' })}
          kind="checkbox"
          checked={spare}
          onPress={() => setSpare(!spare)}
        />
      )}
    </ConfirmDialog>
  );
}
