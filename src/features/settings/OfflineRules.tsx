import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ruleKey, type OfflineRule } from '@/core';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useFolders } from '@/features/folders/useFolders';
import { useOfflineRules } from '@/features/offline/useOfflineRules';
import { ListRow, MenuButton } from '@/ui';
import { Group } from './Group';

/** The folders and tags that are kept offline. Nothing when there are none. */
export function OfflineRules(): ReactNode {
  const { t } = useLingui();
  const { rules } = useOfflineRules();
  if (rules.length === 0) return null;
  return (
    <Group title={t`Always kept offline`}>
      {rules.map((rule) => (
        <RuleRow key={ruleKey(rule)} rule={rule} />
      ))}
    </Group>
  );
}

function RuleRow({ rule }: { rule: OfflineRule }): ReactNode {
  const { t, i18n } = useLingui();
  const { add, menuItem } = useOfflineRules();
  const folders = useFolders();
  const { data } = useLibraryQuery(['articles', 'bookmarks'], ['ruleProgress', rule], ({ articles }) =>
    articles.rules.progress(rule),
  );
  if (!folders || !data) return null;

  const name = 'tag' in rule ? rule.tag : (folders.byId.get(rule.folderId)?.title ?? t`A deleted folder`);
  const [copies, total] = [i18n.number(data.copies), i18n.number(data.total)];
  return (
    <ListRow
      testID="offline-rule"
      icon={'tag' in rule ? 'pound' : 'folder-outline'}
      title={name}
      detail={t`${copies} of ${total} on this phone`}
      trailing={
        <MenuButton
          label={t`More actions`}
          title={name}
          items={[
            data.copies < data.total && {
              label: t`Download the rest`,
              icon: 'download-outline',
              onPress: () => add(rule),
            },
            menuItem(rule),
          ]}
        />
      }
    />
  );
}
