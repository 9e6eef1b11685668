import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ProgressBar } from '@/ui';
import { useArticleEvents, type Channel } from './articleChannel';

export function ReadingProgress({ channel }: { channel: Channel }): ReactNode {
  const { t } = useLingui();
  const [percent, setPercent] = useState(0);
  useArticleEvents(channel, (event) => event.type === 'position' && setPercent(Math.round(100 * event.position)));
  return <ProgressBar label={t`Reading progress`} fraction={percent / 100} />;
}
