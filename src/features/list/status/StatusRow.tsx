import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isFiltered, type BookmarkQuery } from '@/core';
import { useKeepOffline } from '@/features/offline/useKeepOffline';
import { useSyncStatus, useWorkspace } from '@/features/account/workspace';
import { GUTTER, MenuButton, ProgressBar, Text } from '@/ui';
import type { Pager } from '../paging/pager';
import type { Row } from '../paging/usePager';
import { useMatchCount } from '../useMatchCount';
import { SortButton } from './SortButton';

/** Smaller transfers are over before a bar could be read. */
const PROGRESS_FROM = 100;

interface Props {
  query: BookmarkQuery;
  pager: Pager<Row>;
  onPickAll(): void;
  /** Before the count. */
  indicator?: ReactNode;
}

export const StatusRow = memo(function StatusRow({ query, pager, onPickAll, indicator }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const keepOffline = useKeepOffline();
  const { sync } = useWorkspace();
  const { progress } = useSyncStatus();
  const any = useStore(pager.results, ({ ids }) => ids.length > 0);
  const summary = useSummary(query, pager);
  const { filter } = query;
  const transfer = progress?.total && progress.total > PROGRESS_FROM ? { ...progress, total: progress.total } : null;

  // Only when it is shown: the first number to be formatted loads the locale's data.
  function describe(shown: NonNullable<typeof transfer>): string {
    const done = i18n.number(shown.done);
    const total = i18n.number(shown.total);
    const minutes = shown.kind === 'upload' ? Math.round((shown.secondsLeft ?? 0) / 60) : 0;
    return minutes > 0 ? t`${done} of ${total}, about ${minutes} min left` : t`${done} of ${total}`;
  }

  return (
    <View style={styles.row}>
      <View style={styles.facts}>
        {indicator}
        <Text variant="detail" style={[styles.summary, !indicator && styles.first]} testID="list-summary">
          {transfer ? describe(transfer) : summary}
        </Text>
      </View>
      {any && <SortButton />}
      {any && (
        <MenuButton
          label={t`List options`}
          title={summary || t`Bookmarks`}
          icon="dots-horizontal"
          items={[
            { label: t`Sync now`, icon: 'sync', onPress: () => void sync.syncNow() },
            { label: t`Select all`, icon: 'checkbox-multiple-marked-outline', onPress: onPickAll },
            isFiltered(filter) && {
              label: filter?.tags ? t`Keep offline: this tag` : t`Keep offline: this folder`,
              icon: 'arrow-down-circle-outline',
              onPress: () => keepOffline({ query: { filter } }),
            },
          ]}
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

function useSummary(query: BookmarkQuery, pager: Pager<Row>): string {
  const { t, i18n } = useLingui();
  const found = useStore(pager.results, ({ query: shown, ids }) => (shown?.search ? ids.length : 0));
  const complete = useStore(pager.results, (results) => results.complete);
  const listShown = useStore(pager.results, (results) => results.query !== null);
  const count = useMatchCount(query, listShown && !query.search);
  if (count) return plural(count, { one: '# bookmark', other: '# bookmarks' });
  if (found === 0) return '';
  return complete
    ? plural(found, { one: '# match', other: '# matches' })
    : t`${{ found: i18n.number(found) }}+ matches`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: GUTTER - 6, paddingEnd: 4 },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { maxWidth: '100%', paddingHorizontal: 4 },
  first: { paddingStart: 10 },
  progress: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 3 },
});
