import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useListNavigation } from '@/features/list/useListNavigation';
import { Card, ListRow, Screen } from '@/ui';

export function BrowseScreen(): ReactNode {
  const { t } = useLingui();
  const { navigate } = useListNavigation();
  return (
    <Screen scroll title={t`Browse`}>
      <Card>
        <ListRow kind="link" icon="folder-outline" title={t`Folders`} onPress={() => navigate('Folders')} />
        <ListRow kind="link" icon="pound" title={t`Tags`} onPress={() => navigate('Tags')} />
        <ListRow kind="link" icon="content-duplicate" title={t`Duplicates`} onPress={() => navigate('Duplicates')} />
        <ListRow kind="link" icon="trash-can-outline" title={t`Trash`} onPress={() => navigate('Trash')} />
      </Card>
    </Screen>
  );
}
