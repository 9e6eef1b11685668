import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Column } from '@/features/common/Column';
import type { BrowseScreenProps } from '@/features/common/routes';
import { Screen } from '@/ui';
import { TagActions, type TagTask } from './TagActions';
import { TagList } from './TagList';
import { TagRow } from './TagRow';

export function TagsScreen({ navigation }: BrowseScreenProps<'Tags'>): ReactNode {
  const { t } = useLingui();
  const [task, setTask] = useState<TagTask>();
  return (
    <Screen title={t`Tags`} onBack={navigation.goBack}>
      <Column>
        <TagList row={(tag) => <TagRow tag={tag} onTask={setTask} />} />
      </Column>
      {task && <TagActions {...task} onChange={setTask} />}
    </Screen>
  );
}
