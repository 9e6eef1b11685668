import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { parseTag, tagKey, type Tag, type Undoable } from '@/core';
import { tagProblemText } from '@/features/bookmark/problemText';
import { RenameSheet } from '@/features/common/NameSheet';
import { alsoOnUndo, runEdit, runUndoable } from '@/features/common/runEdit';
import { useOfflineRules } from '@/features/offline/useOfflineRules';
import { useWorkspace } from '@/features/account/workspace';
import { useShortcuts, withTagRenamed } from '@/features/shortcuts/useShortcuts';
import { ActionMenu, confirm, ListRow, Sheet } from '@/ui';
import { TagList } from './TagList';

export interface TagTask {
  tag: Tag;
  step: 'menu' | 'rename' | 'merge';
}

/** A tag's menu, and the sheets that it leads to. */
export function TagActions({ tag, step, onChange }: TagTask & { onChange(task?: TagTask): void }): ReactNode {
  const { t, i18n } = useLingui();
  const { library, articles } = useWorkspace();
  const { edit, tags } = library;
  const offlineRules = useOfflineRules();
  const { change, pinMenuItem } = useShortcuts();
  const { name, count } = tag;
  const close = (): void => onChange(undefined);

  async function renameWithShortcuts(to: string): Promise<Undoable> {
    const renamed = await edit.renameTag(name, to);
    if (renamed.didNothing) return renamed;
    const shortcuts = await library.shortcuts.list();
    await change((all) => withTagRenamed(all, name, to));
    const unfollow = await articles.followRenamedTag(name, to);
    // Each goes back to what it was, as after a merge the new name is also that of shortcuts which never changed.
    const after = withTagRenamed(shortcuts, name, to).map((one) => JSON.stringify(one));
    const revert = () =>
      change((all) => all.map((one, at) => (JSON.stringify(one) === after[at] ? shortcuts[at]! : one)));
    return alsoOnUndo(renamed, () => unfollow().then(revert));
  }

  async function retag(to: string, done: string): Promise<void> {
    const saved = await runUndoable(
      () => renameWithShortcuts(to),
      () => done,
    );
    if (saved) close();
  }

  async function merge(target: string): Promise<void> {
    const agreed = await confirm({
      title: t`Merge “${name}” into “${target}”?`,
      message: plural(count, {
        one: `# bookmark will be tagged “${target}” instead.`,
        other: `# bookmarks will be tagged “${target}” instead.`,
      }),
      confirmLabel: t`Merge`,
    });
    if (agreed) await retag(target, t`Tags merged`);
  }

  async function rename(to: string): Promise<void> {
    const taken = tagKey(to) === tagKey(name) ? null : await tags.find(to);
    await (taken ? merge(taken.name) : retag(to, t`Tag renamed`));
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t`Delete “${name}”?`,
      message: plural(count, {
        one: 'The tag is removed from # bookmark. The bookmark stays.',
        other: 'The tag is removed from # bookmarks. The bookmarks stay.',
      }),
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (agreed)
      await runUndoable(
        () => edit.deleteTag(name),
        () => t`Tag deleted`,
      );
  }

  switch (step) {
    case 'rename':
      return (
        <RenameSheet
          name={name}
          label={t`Tag name`}
          lowerCase
          parse={parseTag}
          problemText={tagProblemText}
          onSubmit={async (to) => void (await runEdit(() => rename(to)))}
          onDismiss={close}
        />
      );
    case 'merge':
      return (
        <Sheet title={t`Merge “${name}” into`} tall onDismiss={close}>
          <TagList
            row={(other) => (
              <ListRow
                title={other.name}
                icon="pound"
                value={i18n.number(other.count)}
                disabled={other.name === name}
                onPress={() => void merge(other.name)}
              />
            )}
          />
        </Sheet>
      );
    case 'menu':
      return (
        <ActionMenu
          title={name}
          subtitle={plural(count, { one: '# bookmark', other: '# bookmarks' })}
          onDismiss={close}
          items={[
            { label: t`Rename`, icon: 'pencil-outline', onPress: () => onChange({ tag, step: 'rename' }) },
            { label: t`Merge`, icon: 'call-merge', onPress: () => onChange({ tag, step: 'merge' }) },
            pinMenuItem({ tags: [name] }),
            offlineRules.menuItem({ tag: name }),
            { label: t`Delete`, icon: 'trash-can-outline', destructive: true, onPress: () => void remove() },
          ]}
        />
      );
  }
}
