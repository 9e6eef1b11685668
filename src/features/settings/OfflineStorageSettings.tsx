import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArticleSettings } from '@/core';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useWorkspace } from '@/features/account/workspace';
import { Card, Divider, ListRow, ProgressBar, SectionLabel, Text } from '@/ui';
import { DownloadProgress } from '@/features/offline/DownloadProgress';
import { runEdit } from '@/features/common/runEdit';
import { ChoiceSheet } from './ChoiceSheet';
import { ClearCopiesDialog } from './ClearCopiesDialog';

const LIMITS = [50e6, 100e6, 250e6, 500e6, 1e9, 2e9, 5e9];

function useSize(): (bytes: number) => string {
  const { t, i18n } = useLingui();
  return (bytes) => {
    const unit = bytes >= 1e9 ? 1e9 : bytes >= 1e6 ? 1e6 : 1e3;
    const size = i18n.number(bytes / unit, { maximumFractionDigits: bytes < 10 * unit ? 1 : 0 });
    return unit === 1e9 ? t`${size} GB` : unit === 1e6 ? t`${size} MB` : t`${size} kB`;
  };
}

export function OfflineStorageSettings(): ReactNode {
  const { t, i18n } = useLingui();
  const { articles } = useWorkspace();
  const { data } = useLibraryQuery(['articles', 'bookmarks'], ['articleStorage'], () => articles.storage());
  const [open, setOpen] = useState<'limit' | 'clear' | null>(null);
  const size = useSize();
  if (!data) return null;

  const { bytes, copies, kept, limitBytes, wifiOnly } = data;
  const [used, limit] = [size(bytes), size(limitBytes)];
  const close = (): void => setOpen(null);
  const configure = (change: Partial<ArticleSettings>): void => void runEdit(() => articles.configure(change));

  return (
    <>
      <SectionLabel>{t`Offline reading`}</SectionLabel>
      <DownloadProgress />
      <Card>
        <View style={styles.use}>
          <Text>{t`${used} of ${limit} used`}</Text>
          <ProgressBar label={t`Space used`} fraction={bytes / limitBytes} />
          <Text variant="detail">
            {t`${plural(copies, { one: '# article', other: '# articles' })}, ${{ kept: i18n.number(kept) }} kept by you`}
          </Text>
        </View>
        <Divider />
        <ListRow icon="gauge" title={t`Storage limit`} value={limit} kind="link" onPress={() => setOpen('limit')} />
        <Divider />
        <ListRow
          icon="wifi"
          title={t`Wait for Wi-Fi`}
          detail={t`When downloading several pages at once`}
          kind="switch"
          checked={wifiOnly}
          onPress={() => configure({ wifiOnly: !wifiOnly })}
        />
        <Divider />
        <ListRow
          icon="broom"
          title={t`Clear`}
          detail={t`Remove offline copies from this phone`}
          disabled={bytes === 0}
          onPress={() => setOpen('clear')}
        />
      </Card>
      {open === 'limit' && (
        <ChoiceSheet
          title={t`Storage limit`}
          note={t`When the limit is reached, the copies that you read longest ago are removed. Pages that you chose to keep always stay.`}
          choices={LIMITS}
          chosen={limitBytes}
          describe={size}
          onChoose={(choice) => configure({ limitBytes: choice })}
          onDismiss={close}
        />
      )}
      {open === 'clear' && <ClearCopiesDialog kept={kept} onDismiss={close} />}
    </>
  );
}

const styles = StyleSheet.create({ use: { gap: 8, padding: 16 } });
