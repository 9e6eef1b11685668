import type { ReactNode } from 'react';
import { ReaderPane } from '../../parts/reader/ReaderPane';
import type { ScreenProps } from '../../state/routes';
import { Screen } from '../../ui';

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>): ReactNode {
  return (
    <Screen>
      <ReaderPane key={route.params.bookmarkId} {...route.params} onClose={navigation.goBack} />
    </Screen>
  );
}
