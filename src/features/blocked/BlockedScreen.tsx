import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { BlockedReason } from '@/core';
import { AccountOptions } from '@/features/account/AccountOptions';
import { session, useOverview } from '@/features/account/session';
import { FAULT_TEXT } from '@/features/log/faultText';
import { LogSheet } from '@/features/log/LogSheet';
import { Button, Card, confirm, IconButton, SectionLabel, EmptyState, Screen, showToast } from '@/ui';
import { repair } from './RepairNotice';

const EXPLANATIONS: Record<BlockedReason, { title: MessageDescriptor; advice: MessageDescriptor }> = {
  secretsUnreadable: {
    title: msg`The phone's secure storage can't be read`,
    advice: msg`It holds the key to your bookmarks. Nothing has been erased. Restarting the phone often helps.`,
  },
  keyLost: {
    title: msg`The key to your bookmarks is gone`,
    advice: msg`The phone's secure storage no longer has it, so the copy on this phone can't be opened. Your server is not affected.`,
  },
  newerFormat: {
    title: msg`A newer version of Tassel saved these bookmarks`,
    advice: msg`Update the app to open them. Nothing has been erased.`,
  },
  damaged: {
    title: msg`The copy on this phone is damaged`,
    advice: msg`Your server is not affected. A repair keeps every unsent change and offline article that can still be read, and downloads the rest again.`,
  },
  diskFull: { title: msg`The phone's storage isn't working`, advice: FAULT_TEXT.diskFull },
  bug: { title: msg`Something went wrong while opening them`, advice: FAULT_TEXT.bug },
};

export function BlockedScreen({ reason }: { reason: BlockedReason }): ReactNode {
  const { t } = useLingui();
  const [retrying, setRetrying] = useState(false);
  const [showsLog, setShowsLog] = useState(false);
  const hasSeveral = useOverview(({ accounts }) => accounts.length > 1);
  const { title, advice } = EXPLANATIONS[reason];

  async function retry(): Promise<void> {
    setRetrying(true);
    await session.start();
    setRetrying(false);
    if (session.state().kind === 'blocked') showToast(t`That didn't help`);
  }

  async function startOver(): Promise<void> {
    const sure = await confirm({
      title: t`Erase and start over?`,
      message: t`This signs you out of this account and erases its copy on this phone. Changes that never reached your server are lost for good.`,
      confirmLabel: t`Erase`,
      destructive: true,
    });
    if (sure) await session.signOut();
  }

  return (
    <Screen
      scroll
      title={t`Can't open your bookmarks`}
      actions={<IconButton icon="text-box-outline" label={t`Log`} onPress={() => setShowsLog(true)} />}
      footer={
        <>
          {reason === 'damaged' && <Button label={t`Repair`} onPress={repair} />}
          <Button
            {...(reason === 'damaged' && { mode: 'outlined' })}
            label={t`Try again`}
            busy={retrying}
            onPress={retry}
          />
          <Button mode="text" destructive label={t`Start over`} onPress={startOver} />
        </>
      }
    >
      <EmptyState icon="database-alert-outline" title={t(title)} message={t(advice)} />
      {hasSeveral && (
        <>
          <SectionLabel>{t`Accounts`}</SectionLabel>
          <Card>
            <AccountOptions />
          </Card>
        </>
      )}
      {showsLog && <LogSheet onDismiss={() => setShowsLog(false)} />}
    </Screen>
  );
}
