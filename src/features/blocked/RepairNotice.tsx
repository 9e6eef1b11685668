import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import type { RepairReport } from '@/core';
import { session } from '@/features/account/session';
import { Banner, Button, Sheet, Text } from '@/ui';

/** The screen that starts a repair is gone by the time that it ends. */
const useReport = create<{ report: RepairReport | null }>(() => ({ report: null }));

export const repair = async (): Promise<void> => useReport.setState({ report: await session.repair() });

const dismiss = (): void => useReport.setState({ report: null });

export function RepairNotice(): ReactNode {
  const { t } = useLingui();
  const { report } = useReport();
  if (!report) return null;
  const { unsent, lostChanges, lostReading, lostSettings } = report;
  return (
    <Sheet padded title={t`Repaired`} onDismiss={dismiss} footer={<Button label={t`Done`} onPress={dismiss} />}>
      <Text>{t`The next sync downloads your bookmarks again.`}</Text>
      {unsent > 0 && (
        <Text>{plural(unsent, { one: '# unsent change was rescued.', other: '# unsent changes were rescued.' })}</Text>
      )}
      {lostChanges && (
        <Banner
          tone="error"
          text={t`Unsent changes may have been lost`}
          detail={t`If you changed anything since the last sync, check that it is still there.`}
        />
      )}
      {lostReading && (
        <Banner tone="error" text={t`Offline articles, highlights or reading positions may have been lost`} />
      )}
      {lostSettings && (
        <Banner tone="error" text={t`Pins, saved searches or settings for offline reading may have been lost`} />
      )}
    </Sheet>
  );
}
