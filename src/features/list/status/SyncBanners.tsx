import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { runEdit } from '@/features/common/runEdit';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useSyncStatus, useWorkspace } from '@/features/account/workspace';
import { Banner, GUTTER, type BannerProps } from '@/ui';
import { useListNavigation } from '../useListNavigation';
import { questionBanner } from './questionBanner';

const MAX_NOTICES = 100;

/** What sync needs the user to know or decide, the most urgent first. */
export const SyncBanners = memo(function SyncBanners(): ReactNode {
  const { t } = useLingui();
  const navigation = useListNavigation();
  const { library, sync } = useWorkspace();
  const { activity, trouble, parked, question } = useSyncStatus();
  const { data: notices = [] } = useLibraryQuery(['notices'], ['notices banner'], () =>
    library.notices.list(MAX_NOTICES),
  );
  const review = { label: t`Review`, onPress: () => navigation.navigate('Pending') };
  const banners: BannerProps[] = [];

  if (activity === 'revoked') {
    const reconnect = { label: t`Reconnect`, onPress: () => navigation.navigate('Connect') };
    banners.push({ tone: 'error', text: t`Session revoked — reconnect`, actions: [reconnect] });
  }
  if (trouble === 'storageFailed') {
    banners.push({
      tone: 'error',
      text: t`Sync couldn't write to this phone`,
      detail: t`Free some storage space, then sync again.`,
    });
  }
  if (question) banners.push(questionBanner(question, (yes) => void sync.answer(yes)));
  if (parked > 0) {
    const text = plural(parked, { one: "# change couldn't be sent", other: "# changes couldn't be sent" });
    banners.push({ tone: 'error', text, actions: [review] });
  }
  if (notices.length > 0) {
    const dismiss = () => void runEdit(() => library.notices.dismiss(notices.map(({ id }) => id)));
    banners.push({
      icon: 'source-merge',
      text: plural(notices.length, {
        one: 'A conflict came up. Your edit was kept.',
        other: '# conflicts came up. Your edits were kept.',
      }),
      detail: notices.length === 1 ? notices[0]?.title : undefined,
      actions: [review, { label: t`Dismiss`, onPress: dismiss }],
      testID: 'conflict-banner',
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
