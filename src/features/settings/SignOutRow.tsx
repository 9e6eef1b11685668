import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { session } from '@/features/account/session';
import { useSyncStatus } from '@/features/account/workspace';
import { confirm, ListRow } from '@/ui';

export function SignOutRow(): ReactNode {
  const { t } = useLingui();
  const { pending } = useSyncStatus();

  async function signOut(): Promise<void> {
    const erased = t`This erases your bookmarks, offline articles and settings from this phone. Your server keeps its bookmarks.`;
    const lost =
      pending > 0
        ? plural(pending, { one: '# unsynced change will be lost.', other: '# unsynced changes will be lost.' })
        : t`Unsynced changes will be lost, but there are none right now.`;
    const sure = await confirm({
      title: t`Sign out?`,
      message: `${lost}\n\n${erased}`,
      confirmLabel: t`Sign out`,
      destructive: true,
    });
    if (sure) await session.signOut();
  }

  return <ListRow destructive icon="logout" title={t`Sign out`} onPress={() => void signOut()} />;
}
