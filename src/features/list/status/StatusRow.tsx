import { useLingui } from '@lingui/react/macro';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isFiltered, type BookmarkQuery } from '@/core';
import { setPreferences, usePreferences } from '@/features/common/preferences';
import { useKeepOffline } from '@/features/offline/useKeepOffline';
import { ruleFor, useOfflineRules } from '@/features/offline/useOfflineRules';
import { useSyncStatus, useWorkspace } from '@/features/account/workspace';
import { GUTTER, MenuButton, ProgressBar, Text, type MenuItem } from '@/ui';
import type { Pager } from '../paging/pager';
import type { Row } from '../paging/usePager';
import { isByDate } from '../time/dates';
import { MonthSheet } from '../time/MonthSheet';
import { SortButton } from './SortButton';
import { useSummary } from './useSummary';

/** Smaller transfers are over before a bar could be read. */
const PROGRESS_FROM = 100;

interface Props {
  query: BookmarkQuery;
  pager: Pager<Row>;
  onPickAll(): void;
  /** Before the count. */
  indicator?: ReactNode;
  /** In place of the count. */
  children?: ReactNode;
  sortButton?: ReactNode;
  onSaveSearch?(): void;
}

export const StatusRow = memo(function StatusRow({
  query,
  pager,
  onPickAll,
  indicator,
  children,
  sortButton,
  onSaveSearch,
}: Props): ReactNode {
  const { t, i18n } = useLingui();
  const keepOffline = useKeepOffline();
  const offlineRules = useOfflineRules();
  const { sync } = useWorkspace();
  const { progress } = useSyncStatus();
  const any = useStore(pager.results, ({ ids }) => ids.length > 0);
  const summary = useSummary(query, pager);
  const compact = usePreferences((preferences) => preferences.compactCards);
  const [choosingMonth, setChoosingMonth] = useState(false);
  const { filter } = query;
  const transfer = progress?.total && progress.total > PROGRESS_FROM ? { ...progress, total: progress.total } : null;

  function keepItem(): MenuItem {
    const rule = ruleFor(filter ?? {});
    if (rule)
      return offlineRules.menuItem(rule, 'tag' in rule ? t`Keep offline: this tag` : t`Keep offline: this folder`);
    const onPress = (): void => keepOffline({ query: { filter } });
    return { label: t`Keep offline: these bookmarks`, icon: 'arrow-down-circle-outline', onPress };
  }

  // Only when it is shown: the first number to be formatted loads the locale's data.
  function describe(shown: NonNullable<typeof transfer>): string {
    const done = i18n.number(shown.done);
    const total = i18n.number(shown.total);
    const minutes = shown.kind === 'upload' ? Math.round((shown.secondsLeft ?? 0) / 60) : 0;
    return minutes > 0 ? t`${done} of ${total}, about ${minutes} min left` : t`${done} of ${total}`;
  }

  return (
    <View style={styles.row}>
      {children || (
        <View style={styles.facts}>
          {indicator}
          <Text variant="detail" style={[styles.summary, !indicator && styles.first]} testID="list-summary">
            {transfer ? describe(transfer) : summary}
          </Text>
        </View>
      )}
      {any && (sortButton ?? <SortButton query={query} />)}
      {any && (
        <MenuButton
          label={t`List options`}
          title={summary || t`Bookmarks`}
          icon="dots-horizontal"
          items={[
            { label: t`Sync now`, icon: 'sync', onPress: () => void sync.syncNow() },
            { label: t`Select all`, icon: 'checkbox-multiple-marked-outline', onPress: onPickAll },
            isByDate(query.sort) && {
              label: t`Jump to month`,
              icon: 'calendar-month-outline',
              onPress: () => setChoosingMonth(true),
            },
            {
              label: compact ? t`Full cards` : t`Compact cards`,
              icon: compact ? 'view-agenda-outline' : 'view-headline',
              onPress: () => setPreferences({ compactCards: !compact }),
            },
            !!onSaveSearch && { label: t`Save search`, icon: 'magnify-plus-outline', onPress: onSaveSearch },
            isFiltered(filter) && keepItem(),
          ]}
        />
      )}
      {choosingMonth && (
        <MonthSheet
          query={query}
          onChoose={({ after }) => void pager.jumpTo(after)}
          onDismiss={() => setChoosingMonth(false)}
        />
      )}
      {transfer && (
        <View style={styles.progress}>
          <ProgressBar label={t`Sync progress`} fraction={transfer.done / transfer.total} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: GUTTER - 6, paddingEnd: 4 },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { maxWidth: '100%', paddingHorizontal: 4 },
  first: { paddingStart: 10 },
  progress: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 3 },
});
