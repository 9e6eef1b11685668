import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { exportBookmarks, type ExportFormat, type Fault } from '@/core';
import type { ScreenProps } from '@/features/common/routes';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useWorkspace } from '@/features/account/workspace';
import { FAULT_TEXT } from '@/features/log/faultText';
import { log } from '@/features/log/log';
import { Banner, Button, Card, Divider, ListRow, Screen, SectionLabel, Text } from '@/ui';
import { deliverExport, type ExportWay } from './deliverExport';
import { pauseUnless } from './pause';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useLingui();
  const { library } = useWorkspace();
  const selection = route.params?.selection;
  const [format, setFormat] = useState<ExportFormat>('html');
  const [working, setWorking] = useState<ExportWay>();
  const [fault, setFault] = useState<Fault>();
  const { data: count } = useLibraryQuery(['bookmarks'], ['exportCount', selection], async ({ library }) =>
    selection ? (await library.bookmarks.ids(selection)).length : library.bookmarks.count({}),
  );

  async function run(way: ExportWay): Promise<void> {
    setWorking(way);
    setFault(undefined);
    try {
      const { text, count } = await exportBookmarks(library, format, pauseUnless(), selection);
      const saved = plural(count, { one: 'Exported # bookmark', other: 'Exported # bookmarks' });
      await deliverExport(way, { of: 'bookmarks', format, text }, saved);
    } catch (error) {
      setFault(log.failure('export', error));
    }
    setWorking(undefined);
  }

  const button = (way: ExportWay) => ({
    busy: working === way,
    disabled: count === 0 || (working !== undefined && working !== way),
    onPress: () => void run(way),
  });
  const choice = (value: ExportFormat) => ({
    kind: 'radio' as const,
    checked: format === value,
    onPress: () => setFormat(value),
  });

  return (
    <Screen
      scroll
      title={t`Export bookmarks`}
      subtitle={count === undefined ? ' ' : plural(count, { one: '# bookmark', other: '# bookmarks' })}
      onBack={navigation.goBack}
      footer={
        <>
          <Button label={t`Share the file`} mode="outlined" {...button('share')} />
          <Button label={t`Export`} {...button('save')} />
        </>
      }
    >
      {fault && <Banner tone="error" text={t`Couldn't write the file`} detail={t(FAULT_TEXT[fault])} />}
      <SectionLabel>{t`Format`}</SectionLabel>
      <Card>
        <View role="radiogroup" aria-label={t`Format`}>
          <ListRow title={t`Browser HTML`} detail={t`For browsers and other bookmark apps`} {...choice('html')} />
          <Divider />
          <ListRow title={t`CSV table`} detail={t`For spreadsheets`} {...choice('csv')} />
        </View>
      </Card>
      <Text variant="detail">
        {t`Both contain titles, descriptions, tags, folders and dates, and include changes that have not been sent yet. The file is not encrypted.`}
      </Text>
    </Screen>
  );
}
