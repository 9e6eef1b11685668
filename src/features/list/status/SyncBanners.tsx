import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FAULT_TEXT, isFault } from '@/features/log/faultText';
import type { Notice } from '@/core';
import { describeNotice } from '@/features/pending/describeNotice';
import { describeUnreadable } from '@/features/pending/describeUnreadable';
import { runEdit } from '@/features/common/runEdit';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useSyncStatus, useWorkspace } from '@/features/account/workspace';
import { Banner, GUTTER, type BannerProps } from '@/ui';
import { useListNavigation } from '../useListNavigation';
import { questionBanner } from './questionBanner';

const MAX_NOTICES = 100;
/** "Your edit was kept" would not be true of these. */
const ABOUT_NO_EDIT: Notice['kind'][] = ['textKept', 'copyKept', 'datesLost'];

/** What sync needs the user to know or decide, the most urgent first. */
export const SyncBanners = memo(function SyncBanners(): ReactNode {
  const { t } = useLingui();
  const navigation = useListNavigation();
  const { library, sync } = useWorkspace();
  const { activity, trouble, parked, failing, question, unreadable } = useSyncStatus();
  const [unreadableDismissed, dismissUnreadable] = useState(0);
  const { data: notices = [] } = useLibraryQuery(['notices'], ['notices banner'], () =>
    library.notices.list(MAX_NOTICES),
  );
  const review = { label: t`Review`, onPress: () => navigation.navigate('Pending') };
  const banners: BannerProps[] = [];

  if (activity === 'revoked') {
    const reconnect = { label: t`Reconnect`, onPress: () => navigation.navigate('Connect') };
    banners.push({ tone: 'error', text: t`Session revoked — reconnect`, actions: [reconnect] });
  }
  if (isFault(trouble)) {
    banners.push({ tone: 'error', text: t`Sync stopped on this phone`, detail: t(FAULT_TEXT[trouble]) });
  }
  if (question) banners.push(questionBanner(question, (yes) => void sync.answer(yes)));
  const unsent = parked + failing;
  if (unsent > 0) {
    const text = plural(unsent, { one: "# change couldn't be sent", other: "# changes couldn't be sent" });
    banners.push({ tone: 'error', text, actions: [review] });
  }
  if (unreadable > unreadableDismissed) {
    const dismiss = { label: t`Dismiss`, onPress: () => dismissUnreadable(unreadable) };
    banners.push({ icon: 'alert-circle-outline', text: describeUnreadable(unreadable), actions: [dismiss] });
  }
  const dismissal = (shown: typeof notices) => ({
    label: t`Dismiss`,
    onPress: () => void runEdit(() => library.notices.dismiss(shown.map(({ id }) => id))),
  });
  const conflicts = notices.filter(({ kind }) => !ABOUT_NO_EDIT.includes(kind));
  if (conflicts.length > 0) {
    banners.push({
      icon: 'source-merge',
      text: plural(conflicts.length, {
        one: 'A conflict came up. Your edit was kept.',
        other: '# conflicts came up. Your edits were kept.',
      }),
      detail: conflicts.length === 1 ? conflicts[0]?.title : undefined,
      actions: [review, dismissal(conflicts)],
      testID: 'conflict-banner',
    });
  }
  for (const kind of ABOUT_NO_EDIT) {
    const shown = notices.filter((notice) => notice.kind === kind);
    if (shown[0])
      banners.push({
        icon: 'information-outline',
        text: describeNotice(shown[0]),
        actions: [review, dismissal(shown)],
      });
  }

  if (banners.length === 0) return null;
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.banners} keyboardShouldPersistTaps="handled">
      {banners.map((banner) => (
        <Banner key={banner.text} {...banner} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 1, maxHeight: '45%' },
  banners: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 8 },
});
