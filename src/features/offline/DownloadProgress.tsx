import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useWorkspace } from '@/features/account/workspace';
import { Banner, ProgressBar, Text } from '@/ui';
import { FailuresSheet } from './FailuresSheet';
import { runEdit } from '@/features/common/runEdit';

/** How "Keep offline" is getting on, and what it could not fetch. Nothing when there is nothing to tell. */
export function DownloadProgress({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t, i18n } = useLingui();
  const { downloads } = useWorkspace().articles;
  const { total, saved, failed, waitingFor } = useSyncExternalStore(downloads.subscribe, downloads.status);
  const [listing, setListing] = useState(false);
  const done = saved + failed;
  const cancel = (): void => void runEdit(downloads.cancel);

  // One page that is on its way has its toast, and a banner would only make the list jump.
  if (done < total && (total > 1 || waitingFor)) {
    const text = {
      network: t`Downloads are waiting for a connection`,
      wifi: t`Downloads are waiting for Wi-Fi`,
      space: t`There is no room for the downloads. Raise the limit in Settings.`,
      nothing: t`Downloading for offline reading`,
    }[waitingFor ?? 'nothing'];
    const count = t`${{ done: i18n.number(done) }} of ${{ total: i18n.number(total) }}`;
    const now = { label: t`Use mobile data`, onPress: () => void runEdit(downloads.allowMetered) };
    return (
      <View style={style}>
        <Banner
          icon="download-outline"
          text={text}
          actions={[...(waitingFor === 'wifi' ? [now] : []), { label: t`Stop`, onPress: cancel }]}
        >
          {/* Its own quiet region, or a screen reader would count every page aloud. */}
          <View aria-live="off" style={styles.progress}>
            <Text variant="detail" tone="text">
              {count}
            </Text>
            {done > 0 && <ProgressBar label={t`Pages downloaded`} fraction={done / total} />}
          </View>
        </Banner>
      </View>
    );
  }
  if (failed === 0 || done < total) return null;

  const text = plural(failed, { one: "# page couldn't be kept offline", other: "# pages couldn't be kept offline" });
  return (
    <View style={style}>
      <Banner
        icon="download-off-outline"
        text={text}
        actions={[
          { label: t`Details`, onPress: () => setListing(true) },
          { label: t`Dismiss`, onPress: cancel },
        ]}
      />
      {listing && (
        <FailuresSheet
          title={text}
          of="downloads"
          onRetry={downloads.retryFailed}
          onDismiss={() => setListing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 6 } });
