import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SyncStatus } from '@/core';
import { useReadingStatus, useSyncStatus } from '@/features/account/workspace';
import { isFault } from '@/features/log/faultText';
import { Icon, RADIUS, Text, Touchable, useAnnouncement, type IconName, type Tone } from '@/ui';
import { useListNavigation } from '../useListNavigation';

function describe({ activity, trouble, pending, parked, failing, question, lastSyncAt, waitsForWifi }: SyncStatus): {
  text: string;
  icon: IconName;
  tone: Tone;
} {
  const cutOff = activity !== 'idle' || trouble !== null || waitsForWifi;
  if (question && activity !== 'syncing')
    return { text: t`needs an answer`, icon: 'cloud-alert-outline', tone: 'accent' };
  const aboutToStart = !cutOff && lastSyncAt === null && pending === 0;
  if (activity === 'syncing' || aboutToStart) return { text: t`syncing`, icon: 'sync', tone: 'primary' };
  if (pending > 0) {
    const text = t`pending ${pending}`;
    if (parked + failing > 0) return { text, icon: 'cloud-alert-outline', tone: 'error' };
    return { text, icon: cutOff ? 'cloud-off-outline' : 'cloud-upload-outline', tone: 'accent' };
  }
  if (activity === 'idle' && trouble !== null) {
    return { text: isFault(trouble) ? t`paused` : t`server error`, icon: 'cloud-alert-outline', tone: 'error' };
  }
  if (cutOff) return { text: t`offline`, icon: 'cloud-off-outline', tone: 'secondaryText' };
  return { text: t`synced`, icon: 'cloud-check-outline', tone: 'secondaryText' };
}

export function SyncIndicator(): ReactNode {
  const navigation = useListNavigation();
  const status = useSyncStatus();
  const reading = useReadingStatus();
  // Those that the server has no place for stay on the phone, and would hide for ever whether anything else waits.
  const highlights = reading && !reading.refusal ? reading.unsentHighlights : 0;
  const { text, icon, tone } = describe({ ...status, pending: status.pending + highlights });
  useAnnouncement(text);
  return (
    <Touchable
      label={text}
      accessibilityHint={t`Shows pending changes`}
      onPress={() => navigation.navigate('Pending')}
      style={styles.button}
    >
      <View style={styles.content}>
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="detail" tone={tone} aria-live="polite" testID="sync-status" style={styles.text}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', paddingHorizontal: 8, borderRadius: RADIUS.button },
  content: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1, fontWeight: '600' },
});
