import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Preparation } from '@/core';
import { EmptyState, ProgressBar, Screen, Spinner, Text, useAnnouncement } from '@/ui';

export function PreparingScreen({ task, fraction }: Preparation): ReactNode {
  const { t, i18n } = useLingui();
  const title = task === 'upgrade' ? t`Upgrading your library` : t`Repairing your library`;
  useAnnouncement(title);
  return (
    <Screen scroll title="Tassel">
      <EmptyState
        icon="database-sync-outline"
        title={title}
        message={t`With many bookmarks this takes a while. Closing the app meanwhile does no harm.`}
      >
        <View style={styles.progress}>
          {fraction === null ? (
            <Spinner label={title} size="small" />
          ) : (
            <>
              <ProgressBar label={title} fraction={fraction} />
              <Text variant="detail" style={styles.percent}>
                {i18n.number(fraction, { style: 'percent' })}
              </Text>
            </>
          )}
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: 240, gap: 8 }, percent: { textAlign: 'center' } });
