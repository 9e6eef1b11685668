import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Filter, Folder } from '@/core';
import { FindField } from '@/features/common/FindField';
import { BranchButton } from '@/features/folders/BranchButton';
import { folderPath } from '@/features/folders/folderNames';
import { useBranches } from '@/features/folders/useBranches';
import { useFolderSearch } from '@/features/folders/useFolderSearch';
import type { Folders } from '@/features/folders/useFolders';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { useShortcuts } from '@/features/shortcuts/useShortcuts';
import { Chip, EmptyState, GUTTER, IconButton, ListRow, Sheet, VirtualList } from '@/ui';
import { folderChoice, mostUsedFirst, tagChoice, type Choice } from './choices';
import { filterKey, hasPart } from './parts';

const TAGS_AT_ONCE = 200;

interface Props {
  filter: Filter;
  folders: Folders;
  onChoose(part: Filter): void;
}

type Entry = Choice & { branch?: Folder; parent?: string };

export function FilterSheet({ onDismiss, ...props }: Props & { onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet tall title={t`Tags and folders`} onDismiss={onDismiss}>
      <Browser {...props} />
    </Sheet>
  );
}

function Browser({ filter, folders, onChoose }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState(filter.folderId === undefined ? 'tag' : 'folder');
  const [limit, setLimit] = useState(TAGS_AT_ONCE);
  const containing = typed.trim();
  const { data: tags } = useLibraryQuery(
    ['tags', 'bookmarks'],
    ['tags to filter by', containing, limit],
    ({ library }) => library.tags.list({ containing, limit }),
    { keepPrevious: true },
  );
  const found = useFolderSearch(folders, containing);
  const branches = useBranches(folders, filter.folderId === undefined ? [] : [filter.folderId]);
  const { isPinned, togglePin } = useShortcuts();
  const entries = useMemo((): Entry[] => {
    const tagEntries = (tags ?? []).map(tagChoice);
    if (!found)
      return kind === 'tag'
        ? tagEntries
        : branches.shown.map((folder) => ({ ...folderChoice(folder), branch: folder }));
    const folderEntries = found.map((folder) => ({
      ...folderChoice(folder),
      parent: folder.depth > 0 ? folderPath(folders, folder.parentId) : undefined,
    }));
    return [...folderEntries, ...tagEntries].sort(mostUsedFirst);
  }, [branches.shown, folders, found, kind, tags]);

  function pinButton({ filter: part, label: name }: Entry): ReactNode {
    const pinned = isPinned(part);
    return (
      <IconButton
        icon={pinned ? 'pin' : 'pin-outline'}
        tone={pinned ? 'primary' : 'outline'}
        label={pinned ? t`Unpin ${name}` : t`Pin ${name}`}
        onPress={() => togglePin(part)}
      />
    );
  }

  return (
    <>
      <FindField label={t`Find a tag or folder`} value={typed} onChange={setTyped} />
      {!containing && (
        <View style={styles.kinds}>
          <Chip label={t`Tags`} selected={kind === 'tag'} onPress={() => setKind('tag')} />
          <Chip label={t`Folders`} selected={kind === 'folder'} onPress={() => setKind('folder')} />
        </View>
      )}
      {tags && entries.length === 0 ? (
        <EmptyState
          icon={kind === 'tag' ? 'pound' : 'folder-outline'}
          title={containing ? t`Nothing matches` : t`None yet`}
        />
      ) : (
        <VirtualList
          key={`${kind} ${containing}`}
          data={entries}
          keyExtractor={(entry) => filterKey(entry.filter)}
          keyboardShouldPersistTaps="handled"
          onEndReached={() => tags?.length === limit && setLimit(2 * limit)}
          renderItem={({ item }) => (
            <ListRow
              title={item.label}
              detail={item.parent}
              icon={hasPart(filter, item.filter) ? 'check' : (item.icon ?? 'pound')}
              indent={item.branch?.depth}
              value={i18n.number(item.count)}
              onPress={() => onChoose(item.filter)}
              testID="filter-option"
              trailing={
                <>
                  {item.branch && <BranchButton folder={item.branch} branches={branches} />}
                  {pinButton(item)}
                </>
              }
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER },
});
