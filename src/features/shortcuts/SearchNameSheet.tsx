import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Checked, Shortcut } from '@/core';
import { NameSheet } from '@/features/common/NameSheet';
import { useFolders } from '@/features/folders/useFolders';
import { describeQuery } from '@/features/list/filter/choices';
import { showToast } from '@/ui';
import { useShortcuts } from './useShortcuts';

/** Saves a search under a name or, if it has one, renames it. */
export function SearchNameSheet({ search, onDismiss }: { search: Shortcut; onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  const { shortcuts, change } = useShortcuts();
  const description = describeQuery(search, useFolders());
  const renaming = search.name !== undefined;

  function parse(typed: string): Checked<'empty' | 'taken'> {
    const value = typed.trim();
    if (value === '') return { ok: false, problem: 'empty' };
    const taken = value !== search.name && shortcuts.some(({ name }) => name === value);
    return taken ? { ok: false, problem: 'taken' } : { ok: true, value };
  }

  async function save(name: string): Promise<void> {
    const named = { ...search, name };
    const saved = await change((all) =>
      renaming ? all.map((one) => (one.name === search.name ? named : one)) : [...all, named],
    );
    if (!saved) return;
    onDismiss();
    showToast(renaming ? t`Search renamed` : t`Search saved as a chip, and in Browse`);
  }

  return (
    <NameSheet
      title={renaming ? t`Rename search` : t`Save search`}
      subtitle={description}
      name={search.name ?? description}
      label={t`Name`}
      submitLabel={renaming ? t`Rename` : t`Save`}
      parse={parse}
      problemText={(problem) => (problem === 'empty' ? t`Enter a name` : t`Another search has this name`)}
      onSubmit={save}
      onDismiss={onDismiss}
    />
  );
}
