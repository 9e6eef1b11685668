import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { BookmarkId, Notice } from '@/core';
import { runEdit } from '@/features/common/runEdit';
import { useWorkspace } from '@/features/account/workspace';
import { Text } from '@/ui';
import { describeNotice } from './describeNotice';
import { ItemCard } from './ItemCard';

interface Props {
  notice: Notice & { id: number; bookmarkId: BookmarkId | null };
  onEdit(id: BookmarkId): void;
}

const HEADINGS = {
  textReplaced: ['source-merge', msg`Edited in two places`],
  textKept: ['folder-account-outline', msg`Already saved`],
  broughtBack: ['restore', msg`Brought back`],
  folderGone: ['folder-alert-outline', msg`Filed elsewhere`],
  copyKept: ['source-merge', msg`Duplicate kept`],
  datesLost: ['cloud-alert-outline', msg`Dates not kept`],
} as const;

export function NoticeCard({ notice, onEdit }: Props): ReactNode {
  const { t } = useLingui();
  const { library } = useWorkspace();
  const { id, bookmarkId } = notice;
  const [icon, caption] = HEADINGS[notice.kind];
  const replaced = notice.kind === 'textReplaced' ? notice.replaced : '';
  const isUnsure = notice.kind === 'textReplaced' && notice.unsure;
  const unsent = notice.kind === 'textKept' ? notice.unsent : '';
  return (
    <ItemCard
      icon={icon}
      tone="primary"
      caption={t(caption)}
      subject={notice.kind === 'datesLost' ? t`Imported links` : notice.title}
      keptText={replaced || unsent}
      actions={[
        ...(bookmarkId === null ? [] : [{ label: t`Edit`, onPress: () => onEdit(bookmarkId) }]),
        { label: t`Dismiss`, onPress: () => runEdit(() => library.notices.dismiss([id])) },
      ]}
      testID="notice"
    >
      <Text variant="detail">{describeNotice(notice)}</Text>
      {!!replaced && (
        <Text variant="detail">{isUnsure ? t`If so, it replaced this text:` : t`It replaced this text:`}</Text>
      )}
      {!!unsent && <Text variant="detail">{t`You had typed:`}</Text>}
    </ItemCard>
  );
}
