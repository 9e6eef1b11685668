import { t } from '@lingui/core/macro';
import { useQueryClient } from '@tanstack/react-query';
import { renameTagInSearch, tagKey, uniqueTags, type Filter, type Shortcut } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { runEdit } from '@/features/common/runEdit';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { filterKey } from '@/features/list/filter/parts';
import type { MenuItem } from '@/ui';

const KEY = ['shortcuts'];

export type SavedSearch = Shortcut & { name: string };

export const isSaved = (shortcut: Shortcut): shortcut is SavedSearch => shortcut.name !== undefined;

const pins = (part: Filter) => (shortcut: Shortcut) =>
  !isSaved(shortcut) && filterKey(shortcut.filter) === filterKey(part);

export function withTagRenamed(shortcuts: Shortcut[], from: string, to: string): Shortcut[] {
  return shortcuts.map((shortcut) => {
    const tags = shortcut.filter.tags?.map((tag) => (tagKey(tag) === tagKey(from) ? to : tag));
    return {
      ...shortcut,
      ...(tags && { filter: { ...shortcut.filter, tags: uniqueTags(tags) } }),
      ...(shortcut.search && { search: renameTagInSearch(shortcut.search, from, to) }),
    };
  });
}

interface ShortcutActions {
  shortcuts: Shortcut[];
  /** Resolves to whether it was saved. A failure has been shown to the user. */
  change(update: (before: Shortcut[]) => Shortcut[]): Promise<boolean>;
  isPinned(part: Filter): boolean;
  togglePin(part: Filter): void;
  pinMenuItem(part: Filter): MenuItem;
}

export function useShortcuts(enabled = true): ShortcutActions {
  const { library } = useWorkspace();
  const client = useQueryClient();
  const { data: shortcuts = [] } = useLibraryQuery([], KEY, () => library.shortcuts.list(), { enabled });
  const change: ShortcutActions['change'] = (update) =>
    runEdit(async () => client.setQueryData(KEY, await library.shortcuts.change(update)));
  const isPinned = (part: Filter): boolean => shortcuts.some(pins(part));
  const togglePin = (part: Filter): void =>
    void change((all) => (all.some(pins(part)) ? all.filter((one) => !pins(part)(one)) : [...all, { filter: part }]));
  return {
    shortcuts,
    change,
    isPinned,
    togglePin,
    pinMenuItem: (part) => ({
      label: isPinned(part) ? t`Unpin from Bookmarks` : t`Pin to Bookmarks`,
      icon: isPinned(part) ? 'pin-off-outline' : 'pin-outline',
      onPress: () => togglePin(part),
    }),
  };
}
