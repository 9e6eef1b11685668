import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { ROOT_FOLDER } from '@/core';
import type { ScreenProps } from '@/features/common/routes';
import { Banner, Button, DoubleTapShield, EmptyState, Screen, Spinner } from '@/ui';
import { Destination } from './Destination';
import { ImportReport } from './ImportReport';
import { useImport } from './useImport';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { t } = useLingui();
  const { step, choose, start, cancel } = useImport();
  const [into, setInto] = useState(ROOT_FOLDER);
  const shared = route.params?.file;
  useEffect(() => void choose(shared), [choose, shared]);

  function mainAction(): ReactNode {
    if (step.kind === 'reading' || step.kind === 'importing') {
      return (
        <>
          <Button label={t`Cancel`} mode="outlined" onPress={cancel} />
          <DoubleTapShield />
        </>
      );
    }
    if (step.kind === 'done' || step.kind === 'cancelled') {
      return <Button label={t`Show bookmarks`} onPress={() => navigation.popTo('Tabs', { screen: 'Bookmarks' })} />;
    }
    if (step.kind === 'found' && step.file.links.length + step.file.folders.length > 0) {
      return <Button label={t`Import`} testID="import-confirm" onPress={() => void start(step, into)} />;
    }
    return <Button label={t`Choose a file`} icon="file-outline" onPress={() => void choose()} />;
  }

  return (
    <Screen title={t`Import bookmarks`} onBack={navigation.goBack} scroll={!('file' in step)} footer={mainAction()}>
      {'file' in step && (
        <ImportReport step={step}>
          {step.kind === 'found' && <Destination value={into} onChange={setInto} />}
        </ImportReport>
      )}
      {step.kind === 'reading' && <Spinner label={t`Reading the file`} />}
      {step.kind === 'choosing' && step.error && (
        <Banner tone="error" text={step.error} detail={t`Nothing was changed.`} />
      )}
      {step.kind === 'choosing' && (
        <EmptyState
          icon="tray-arrow-down"
          title={t`Bring your library in`}
          message={t`Choose an export from a browser or another app, such as Pocket, Raindrop or wallabag, or a list of links. It can stay zipped. You see what it holds before anything changes.`}
        />
      )}
    </Screen>
  );
}
