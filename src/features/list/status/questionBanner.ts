import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { SyncQuestion } from '@/core';
import type { BannerProps } from '@/ui';

/** A banner and not a dialog, so that the user can look through the list before answering. */
export function questionBanner(question: SyncQuestion, answer: (yes: boolean) => void): BannerProps {
  const choices = (no: string, yes: string) => [
    { label: no, onPress: () => answer(false) },
    { label: yes, onPress: () => answer(true) },
  ];
  if (question.kind === 'massDeletion') {
    const missing = i18n.number(question.missing);
    const total = i18n.number(question.total);
    return {
      tone: 'error',
      text: t`${missing} of your ${total} bookmarks are gone from the server`,
      detail: t`They are still on this phone. If you didn't mean to delete them, upload them again.`,
      actions: choices(t`Upload again`, t`Remove from phone`),
    };
  }
  const megabytes = i18n.number(Math.round(question.downloadedBytes / 1e6));
  return {
    icon: 'signal-cellular-outline',
    text: t`Keep downloading on mobile data?`,
    detail: t`This sync has used ${megabytes} MB, and there is more to fetch.`,
    actions: choices(t`Wait for Wi-Fi`, t`Continue`),
  };
}
