import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { MAX_SHARED_TEXT, shortenToBytes } from '@/core';
import { EmptyState, Screen } from '@/ui';

const QUOTED_BYTES = 140;

interface UnusableShareProps {
  problem: 'noLink' | 'tooLong';
  text: string;
  onType(): void;
  onClose(): void;
}

export function UnusableShare({ problem, text, onType, onClose }: UnusableShareProps): ReactNode {
  const { t, i18n } = useLingui();
  const limit = i18n.number(MAX_SHARED_TEXT);
  const quote = shortenToBytes(text.trim(), QUOTED_BYTES);
  const noLinkMessage = quote
    ? t`“${quote}” has nothing that starts with http:// or https://.`
    : t`The other app sent no text.`;
  return (
    <Screen title={t`New bookmark`} closes onBack={onClose} scroll>
      <EmptyState
        icon="link-variant-off"
        title={problem === 'noLink' ? t`No link found in shared text` : t`The shared text is too long`}
        message={
          problem === 'noLink'
            ? noLinkMessage
            : t`Share at most ${limit} characters, or import the text as a file in Settings.`
        }
        action={{ label: t`Type a link`, onPress: onType }}
      />
    </Screen>
  );
}
