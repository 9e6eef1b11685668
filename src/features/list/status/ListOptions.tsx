import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { isFiltered } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { setPreferences, usePreferences } from '@/features/common/preferences';
import { useKeepOffline } from '@/features/offline/useKeepOffline';
import { ruleFor, useOfflineRules } from '@/features/offline/useOfflineRules';
import { ActionMenu, IconButton, type MenuItem } from '@/ui';
import type { ShownList } from '../ListPane';
import { isByDate } from '../time/dates';
import { MonthSheet } from '../time/MonthSheet';

export interface ListOptionsProps extends ShownList {
  onSaveSearch?(): void;
}

export function ListOptions(props: ListOptionsProps & { title: string }): ReactNode {
  const { query, pager } = props;
  const { t } = useLingui();
  const [sheet, setSheet] = useState<'menu' | 'months' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <IconButton icon="dots-horizontal" label={t`List options`} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && <Menu {...props} onJump={() => setSheet('months')} onDismiss={close} />}
      {sheet === 'months' && (
        <MonthSheet query={query} onChoose={({ after }) => void pager.jumpTo(after)} onDismiss={close} />
      )}
    </>
  );
}

function Menu(props: ListOptionsProps & { title: string; onJump(): void; onDismiss(): void }): ReactNode {
  const { query, title, onPickAll, onSaveSearch, onJump, onDismiss } = props;
  const { filter } = query;
  const { t } = useLingui();
  const { sync } = useWorkspace();
  const keepOffline = useKeepOffline();
  const offlineRules = useOfflineRules();
  const compact = usePreferences((preferences) => preferences.compactCards);

  function keepItem(): MenuItem {
    const rule = ruleFor(filter ?? {});
    if (rule)
      return offlineRules.menuItem(rule, 'tag' in rule ? t`Keep offline: this tag` : t`Keep offline: this folder`);
    const onPress = (): void => keepOffline({ query: { filter } });
    return { label: t`Keep offline: these bookmarks`, icon: 'arrow-down-circle-outline', onPress };
  }

  return (
    <ActionMenu
      title={title}
      onDismiss={onDismiss}
      items={[
        { label: t`Sync now`, icon: 'sync', onPress: () => void sync.syncNow() },
        { label: t`Select all`, icon: 'checkbox-multiple-marked-outline', onPress: onPickAll },
        isByDate(query.sort) && { label: t`Jump to month`, icon: 'calendar-month-outline', onPress: onJump },
        {
          label: compact ? t`Full cards` : t`Compact cards`,
          icon: compact ? 'view-agenda-outline' : 'view-headline',
          onPress: () => setPreferences({ compactCards: !compact }),
        },
        !!onSaveSearch && { label: t`Save search`, icon: 'magnify-plus-outline', onPress: onSaveSearch },
        isFiltered(filter) && keepItem(),
      ]}
    />
  );
}
