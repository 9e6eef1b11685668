import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Column } from '@/features/common/Column';
import { useShowFiltered } from '@/features/list/filter/useShowFiltered';
import type { ScreenProps } from '@/features/common/routes';
import { IconButton, Screen } from '@/ui';
import { TagActions, type TagTask } from './TagActions';
import { TagList } from './TagList';

export function TagsScreen({ navigation }: ScreenProps<'Tags'>): ReactNode {
  const { t } = useLingui();
  const showFiltered = useShowFiltered();
  const [task, setTask] = useState<TagTask>();
  return (
    <Screen title={t`Tags`} onBack={navigation.goBack}>
      <Column>
        <TagList
          row={(tag) => {
            const { name } = tag;
            return {
              onPress: () => showFiltered({ tags: [name] }),
              trailing: (
                <IconButton
                  icon="dots-vertical"
                  label={t`Actions for ${name}`}
                  onPress={() => setTask({ tag, step: 'menu' })}
                />
              ),
            };
          }}
        />
      </Column>
      {task && <TagActions {...task} onChange={setTask} />}
    </Screen>
  );
}
