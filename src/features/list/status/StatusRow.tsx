import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSyncStatus } from '@/features/account/workspace';
import { GUTTER, ProgressBar, Text } from '@/ui';
import { ListOptions, type ListOptionsProps } from './ListOptions';
import { SortButton } from './SortButton';
import { useSummary } from './useSummary';

/** Smaller transfers are over before a bar could be read. */
const PROGRESS_FROM = 100;

interface Props extends ListOptionsProps {
  /** Before the count. */
  indicator?: ReactNode;
  /** In place of the count. */
  children?: ReactNode;
  sortButton?: ReactNode;
}

export const StatusRow = memo(function StatusRow({ indicator, children, sortButton, ...list }: Props): ReactNode {
  const { query, pager } = list;
  const { t, i18n } = useLingui();
  const { progress } = useSyncStatus();
  const any = useStore(pager.results, ({ ids }) => ids.length > 0);
  const summary = useSummary(query, pager);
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
      {children || (
        <View style={styles.facts}>
          {indicator}
          <Text variant="detail" style={[styles.summary, !indicator && styles.first]} testID="list-summary">
            {transfer ? describe(transfer) : summary}
          </Text>
        </View>
      )}
      {any && (sortButton ?? <SortButton query={query} />)}
      {any && <ListOptions {...list} title={summary || t`Bookmarks`} />}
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
