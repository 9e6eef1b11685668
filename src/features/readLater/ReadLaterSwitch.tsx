import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { addTags } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { setPreferencesOf } from '@/features/common/preferences';
import type { DraftControl } from '@/features/save/useBookmarkForm';
import { Card, ListRow } from '@/ui';
import { isQueued, useQueueTag } from './useReadLater';

interface ReadLaterSwitchProps {
  control: DraftControl;
  /** The next new bookmark starts with the switch as it is left here. */
  remember: boolean;
}

/** Gives a form's tags the queue's, or takes it away. */
export function ReadLaterSwitch({ control, remember }: ReadLaterSwitchProps): ReactNode {
  const { t } = useLingui();
  const { accountId } = useWorkspace();
  const { value, onChange } = useController({ control, name: 'tags' }).field;
  const tag = useQueueTag();
  const on = tag !== undefined && isQueued(value, tag);

  function toggle(): void {
    if (tag === undefined) return;
    const tags = on ? value.tags.filter((name) => !isQueued({ tags: [name] }, tag)) : addTags(value.tags, [tag]);
    onChange({ ...value, tags });
    if (remember) setPreferencesOf(accountId, { saveToReadLater: !on });
  }
  return (
    <Card>
      <ListRow
        icon="book-open-page-variant-outline"
        title={t`Read later`}
        kind="switch"
        checked={on}
        onPress={toggle}
      />
    </Card>
  );
}
