import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { accountName } from '@/features/account/accountName';
import { session, useOverview } from '@/features/account/session';
import { useWorkspace } from '@/features/account/workspace';
import { confirm, ListRow } from '@/ui';

export function SignOutRow(): ReactNode {
  const { t } = useLingui();
  const { account, sync, readingSync } = useWorkspace();
  const isLast = useOverview(({ accounts }) => accounts.length === 1);

  async function signOut(): Promise<void> {
    const { pending } = sync.status();
    const name = accountName(account);
    const erased = isLast
      ? t`This erases your bookmarks, offline articles and settings from this phone. Your server keeps its bookmarks.`
      : t`This erases the bookmarks, offline articles and saved searches of ${name} from this phone. Its server keeps its bookmarks, and your other accounts stay.`;
    const { unsentHighlights: highlights = 0, unsentPositions: positions = 0 } = (await readingSync.count()) ?? {};
    const losses = [
      pending > 0 &&
        plural(pending, { one: '# unsynced change will be lost.', other: '# unsynced changes will be lost.' }),
      highlights > 0 &&
        plural(highlights, {
          one: '# unsynced change to highlights will be lost.',
          other: '# unsynced changes to highlights will be lost.',
        }),
      positions > 0 &&
        plural(positions, {
          one: '# unsynced reading position will be lost.',
          other: '# unsynced reading positions will be lost.',
        }),
    ];
    const lost = losses.filter(Boolean).join('\n') || t`Unsynced changes will be lost, but there are none right now.`;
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
