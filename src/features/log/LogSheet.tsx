import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { LogEntry } from '@/core';
import { shareText } from '@/device/otherApps/shareOut';
import { Button, Sheet, Text } from '@/ui';
import { log } from './log';

const timeOf = ({ at }: LogEntry): string => `${new Date(at).toISOString().slice(0, 19).replace('T', ' ')} UTC`;
const textOf = ({ text, times }: LogEntry): string => (times > 1 ? `${text} (×${times})` : text);

export function LogSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  const [entries, setEntries] = useState(log.entries);

  function share(): void {
    const lines = entries.map((entry) => `${timeOf(entry)}  ${textOf(entry)}`);
    void shareText([`Tassel, ${Platform.OS} ${Platform.Version}`, ...lines].join('\n'));
  }

  function clear(): void {
    log.clear();
    setEntries([]);
  }

  return (
    <Sheet
      padded
      title={t`Log`}
      onDismiss={onDismiss}
      footer={
        entries.length > 0 && (
          <>
            <Button icon="share-variant-outline" label={t`Share the log`} onPress={share} />
            <Button mode="text" label={t`Clear the log`} onPress={clear} />
          </>
        )
      }
    >
      <Text tone="secondaryText">
        {entries.length > 0
          ? t`Newest first. It holds no passwords, addresses or titles, and leaves this phone only if you share it.`
          : t`The log is empty. If something goes wrong, it is noted here, without passwords, addresses or titles.`}
      </Text>
      {entries.length > 0 && (
        // Focusable, so that a keyboard can scroll it.
        <View tabIndex={0} style={styles.entries} testID="log-entries">
          {entries.map((entry, index) => (
            <View key={index}>
              <Text variant="detail">{timeOf(entry)}</Text>
              <Text selectable>{textOf(entry)}</Text>
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ entries: { gap: 12 } });
