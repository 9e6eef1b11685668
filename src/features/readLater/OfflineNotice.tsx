import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useWorkspace } from '@/features/account/workspace';
import { runEdit } from '@/features/common/runEdit';
import { FailuresSheet } from '@/features/offline/FailuresSheet';
import { StyleSheet, View } from 'react-native';
import { Button, GUTTER, Icon, Text, TOUCH_TARGET } from '@/ui';

/** What keeps the queue from being offline, in one quiet line. Nothing once it is all here. */
export function OfflineNotice(): ReactNode {
  const { t } = useLingui();
  const { readLater } = useWorkspace().articles;
  const { missing, coming, failed, waitingFor } = useSyncExternalStore(readLater.subscribe, readLater.status);
  const [listing, setListing] = useState(false);
  // Cards show their own progress, and a line that came and went would make the list jump.
  if (missing === 0 || (coming > 0 && !waitingFor)) return null;

  const fetchNow = (label: string) => ({ label, onPress: () => void runEdit(readLater.fetchMissing) });
  const notHere = plural(missing, { one: "# article isn't on this phone", other: "# articles aren't on this phone" });
  const { text, action } = {
    wifi: {
      text: plural(coming, { one: '# article is waiting for Wi-Fi', other: '# articles are waiting for Wi-Fi' }),
      action: fetchNow(t`Use mobile data`),
    },
    network: { text: notHere, action: null },
    space: { text: t`There is no room for the downloads. Raise the limit in Settings.`, action: null },
    nothing: {
      text: notHere,
      action: failed > 0 ? { label: t`Details`, onPress: () => setListing(true) } : fetchNow(t`Download`),
    },
  }[(coming > 0 && waitingFor) || 'nothing'];
  return (
    <View style={styles.line} testID="queue-notice">
      <Icon name="download-off-outline" size={18} />
      <Text variant="detail" style={styles.text}>
        {text}
      </Text>
      {action && <Button mode="text" {...action} />}
      {listing && (
        <FailuresSheet
          title={notHere}
          of="readLater"
          onRetry={readLater.fetchMissing}
          onDismiss={() => setListing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingStart: GUTTER + 2,
    paddingEnd: 4,
  },
  text: { flexGrow: 1, flexBasis: 150 },
});
