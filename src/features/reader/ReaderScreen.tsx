import type { ReactNode } from 'react';
import { ReaderPane } from './ReaderPane';
import type { ScreenProps } from '@/features/common/routes';
import { Screen } from '@/ui';

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>): ReactNode {
  return (
    <Screen>
      <ReaderPane
        key={route.params.bookmarkId}
        {...route.params}
        // Undo can come after the Reader has been left.
        onOpen={({ id }) => navigation.isFocused() && navigation.replaceParams({ bookmarkId: id })}
        onClose={navigation.goBack}
      />
    </Screen>
  );
}
