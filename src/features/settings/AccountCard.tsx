import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { accountName } from '@/features/account/accountName';
import { ReadingSyncNotice } from '@/features/highlights/ReadingSyncNotice';
import { describeUnreadable } from '@/features/pending/describeUnreadable';
import { syncTrouble } from '@/features/pending/syncTrouble';
import { useReadingStatus, useSyncStatus, useWorkspace } from '@/features/account/workspace';
import { Button, Card, Divider, Icon, ListRow, makeStyles, RADIUS, Text, useAnnouncement } from '@/ui';

interface Props {
  onPending(): void;
  onReconnect(): void;
}

export function AccountCard({ onPending, onReconnect }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { account, sync } = useWorkspace();
  const status = useSyncStatus();
  const { activity, lastSyncAt, pending, parked, unreadable } = status;
  const unsentHighlights = useReadingStatus()?.unsentHighlights ?? 0;
  const trouble = syncTrouble(status);
  const when = lastSyncAt && i18n.date(new Date(lastSyncAt), { dateStyle: 'medium', timeStyle: 'short' });
  const lastSync = when ? t`Last sync: ${when}` : t`Not synced yet`;
  useAnnouncement(trouble ? t(trouble) : lastSync);
  return (
    <Card>
      <View style={styles.body}>
        <View style={styles.identity}>
          <View style={styles.badge}>
            <Icon name="account-outline" size={24} tone="primary" />
          </View>
          <View style={styles.words}>
            <Text variant="title">{accountName(account)}</Text>
            <Text variant="detail" aria-live="polite">
              {lastSync}
            </Text>
          </View>
        </View>
        {trouble && (
          <Text variant="detail" tone="text" aria-live="polite">
            {t(trouble)}
          </Text>
        )}
        {unreadable > 0 && (
          <Text variant="detail" tone="text">
            {describeUnreadable(unreadable)}
          </Text>
        )}
        {unsentHighlights > 0 && (
          <Text variant="detail" tone="text">
            {plural(unsentHighlights, {
              one: '# change to highlights is not synced',
              other: '# changes to highlights are not synced',
            })}
          </Text>
        )}
        <ReadingSyncNotice />
        {activity === 'revoked' ? (
          <Button label={t`Reconnect`} onPress={onReconnect} />
        ) : (
          <Button mode="tonal" icon="sync" label={t`Sync now`} busy={activity === 'syncing'} onPress={sync.syncNow} />
        )}
      </View>
      <Divider />
      <ListRow
        kind="link"
        icon="tray-arrow-up"
        title={t`Pending changes`}
        detail={parked > 0 ? t`Needs your attention` : undefined}
        value={i18n.number(pending)}
        onPress={onPending}
      />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  body: { padding: 16, gap: 12 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.tonal,
  },
  words: { flex: 1, gap: 2 },
}));
