import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ROOT_FOLDER, type BookmarkId, type FolderId, type PendingChange } from '@/core';
import { runEdit } from '@/features/common/runEdit';
import type { Folders } from '@/features/folders/useFolders';
import { useWorkspace } from '@/features/account/workspace';
import { confirm, Text } from '@/ui';
import { describeChange } from './describeChange';
import { describeWait } from './describeWait';
import { ItemCard } from './ItemCard';

interface Props {
  change: PendingChange;
  folders: Folders | undefined;
  onEdit(id: BookmarkId): void;
}

export function ChangeCard({ change, folders, onEdit }: Props): ReactNode {
  const { t } = useLingui();
  const { library } = useWorkspace();
  const { seq, op, target, subject, needsAttention, problem } = change;
  const folderName = (id: FolderId): string =>
    id === ROOT_FOLDER ? t`the top level` : (folders?.byId.get(id)?.title ?? t`a deleted folder`);
  const { icon, action, details, text } = describeChange(change, folderName);
  const wait = describeWait(change);
  const correctable = needsAttention && target !== null && ('content' in op || op.kind === 'updateBookmark');

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t`Discard this change?`,
      message: change.attempted
        ? t`It won't be sent again. If it has already reached the server, it stays there.`
        : op.kind === 'createBookmark'
          ? t`“${subject}” is only on this phone, and will be lost with any later edits to it.`
          : t`It won't be sent, and is undone on this phone.`,
      confirmLabel: t`Discard`,
      destructive: true,
    });
    if (sure) await runEdit(() => library.pending.discard(seq));
  }

  const actions = [
    correctable && { label: t`Edit`, onPress: () => onEdit(target) },
    { label: t`Discard`, onPress: discard, destructive: true },
    (needsAttention || problem !== null) &&
      op.kind !== 'unreadable' && { label: t`Retry`, onPress: () => runEdit(() => library.pending.retry(seq)) },
  ];
  return (
    <ItemCard
      icon={icon}
      tone={needsAttention ? 'error' : 'accent'}
      caption={action}
      subject={subject}
      keptText={needsAttention ? text : undefined}
      actions={actions.filter((offered) => offered !== false)}
      testID="pending-change"
    >
      {details
        .filter((detail) => detail !== subject && !(needsAttention && text.includes(detail)))
        .map((detail) => (
          <Text key={detail} variant="detail" numberOfLines={2}>
            {detail}
          </Text>
        ))}
      {wait && (
        <Text variant="detail" tone={needsAttention ? 'error' : 'text'}>
          {wait}
        </Text>
      )}
    </ItemCard>
  );
}
