import { plural, t } from '@lingui/core/macro';
import { ROOT_FOLDER, ruleKey, type Filter, type OfflineRule } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { runEdit } from '@/features/common/runEdit';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { showToast, type MenuItem } from '@/ui';

interface RuleActions {
  rules: OfflineRule[];
  add(rule: OfflineRule): void;
  /** "Keep offline", or the way to stop that. */
  menuItem(rule: OfflineRule, label?: string): MenuItem;
}

/** For a filter that is one tag or one folder, and nothing else. */
export function ruleFor({ folderId, tags = [], site, flags = [] }: Filter): OfflineRule | null {
  const [tag, another] = tags;
  if (site !== undefined || flags.length > 0 || another !== undefined) return null;
  if (folderId === undefined) return tag === undefined ? null : { tag };
  return tag === undefined && folderId !== ROOT_FOLDER ? { folderId } : null;
}

export function useOfflineRules(): RuleActions {
  const { articles } = useWorkspace();
  const { data: rules = [] } = useLibraryQuery(['articles'], ['offlineRules'], () => articles.rules.list());

  const add = (rule: OfflineRule): void =>
    void runEdit(async () => {
      const count = await articles.rules.add(rule);
      showToast(
        count === 0
          ? t`What you add here will be kept offline`
          : plural(count, {
              one: 'Keeping # page offline, and any that you add',
              other: 'Keeping # pages offline, and any that you add',
            }),
      );
    });
  const end = (rule: OfflineRule): void =>
    void runEdit(async () => {
      await articles.rules.end(rule);
      showToast(t`No longer kept offline. Its copies stay until room is needed.`);
    });

  return {
    rules,
    add,
    menuItem: (rule, label = t`Keep offline`) =>
      rules.some((one) => ruleKey(one) === ruleKey(rule))
        ? { label: t`Stop keeping offline`, icon: 'download-off-outline', onPress: () => end(rule) }
        : { label, icon: 'arrow-down-circle-outline', onPress: () => add(rule) },
  };
}
