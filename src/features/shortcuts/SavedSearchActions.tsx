import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActionMenu, showToast } from '@/ui';
import { SearchNameSheet } from './SearchNameSheet';
import { useShortcuts, type SavedSearch } from './useShortcuts';

export interface SearchTask {
  search: SavedSearch;
  step: 'menu' | 'rename';
}

/** A saved search's menu, and the sheet that it leads to. */
export function SavedSearchActions({
  search,
  step,
  onChange,
}: SearchTask & { onChange(task?: SearchTask): void }): ReactNode {
  const { t } = useLingui();
  const { shortcuts, change } = useShortcuts();
  const close = (): void => onChange(undefined);

  async function remove(): Promise<void> {
    const at = shortcuts.findIndex(({ name }) => name === search.name);
    const others = (all: typeof shortcuts) => all.filter(({ name }) => name !== search.name);
    const undo = () => change((all) => [...others(all).slice(0, at), search, ...others(all).slice(at)]);
    if (await change(others)) showToast(t`Search deleted`, { label: t`Undo`, onPress: () => void undo() });
  }

  if (step === 'rename') return <SearchNameSheet search={search} onDismiss={close} />;
  return (
    <ActionMenu
      title={search.name}
      onDismiss={close}
      items={[
        { label: t`Rename`, icon: 'pencil-outline', onPress: () => onChange({ search, step: 'rename' }) },
        { label: t`Delete`, icon: 'trash-can-outline', destructive: true, onPress: () => void remove() },
      ]}
    />
  );
}
