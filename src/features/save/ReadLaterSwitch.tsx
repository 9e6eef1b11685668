import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { addTags, hasTag, tagKey } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { setPreferencesOf } from '@/features/common/preferences';
import { useQueueTag } from '@/features/readLater/useReadLater';
import { Card, ListRow } from '@/ui';
import type { DraftControl } from './useBookmarkForm';

interface ReadLaterSwitchProps {
  control: DraftControl;
  /** The next new bookmark starts with the switch as it is left here. */
  remember: boolean;
}

/** Gives a form's tags the queue's, or takes it away. */
export const ReadLaterSwitch = memo(function ReadLaterSwitch({ control, remember }: ReadLaterSwitchProps): ReactNode {
  const { t } = useLingui();
  const { accountId } = useWorkspace();
  const { value, onChange } = useController({ control, name: 'tags' }).field;
  const tag = useQueueTag();
  const on = tag !== undefined && hasTag(value.tags, tag);

  function toggle(): void {
    if (tag === undefined) return;
    const tags = on ? value.tags.filter((name) => tagKey(name) !== tagKey(tag)) : addTags(value.tags, [tag]);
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
});
