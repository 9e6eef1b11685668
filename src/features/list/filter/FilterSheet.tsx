import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Filter } from '@/core';
import { FindField } from '@/features/common/FindField';
import { useFolderSearch } from '@/features/folders/useFolderSearch';
import type { Folders } from '@/features/folders/useFolders';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { Chip, EmptyState, GUTTER, ListRow, Sheet, VirtualList } from '@/ui';
import { folderChoice, mostUsedFirst, tagChoice, type Choice } from './choices';
import { filterKey } from './useFilter';

const TAGS_AT_ONCE = 200;

interface Props {
  /** The key of the filter in use. */
  active: string;
  folders: Folders;
  onChoose(filter: Filter): void;
}

type Entry = Choice & { indent?: number; parent?: string };

export function FilterSheet({ onDismiss, ...props }: Props & { onDismiss(): void }): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet tall title={t`Tags and folders`} onDismiss={onDismiss}>
      <Browser {...props} />
    </Sheet>
  );
}

function Browser({ active, folders, onChoose }: Props): ReactNode {
  const { t, i18n } = useLingui();
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState(active.startsWith('folder') ? 'folder' : 'tag');
  const [limit, setLimit] = useState(TAGS_AT_ONCE);
  const containing = typed.trim();
  const { data: tags } = useLibraryQuery(
    ['tags', 'bookmarks'],
    ['tags to filter by', containing, limit],
    ({ library }) => library.tags.list({ containing, limit }),
    { keepPrevious: true },
  );
  const found = useFolderSearch(folders, containing);
  const entries = useMemo((): Entry[] => {
    const tagEntries = (tags ?? []).map(tagChoice);
    if (!found)
      return kind === 'tag'
        ? tagEntries
        : folders.tree.map((folder) => ({ ...folderChoice(folder), indent: folder.depth }));
    const folderEntries = found.map((folder) => ({
      ...folderChoice(folder),
      parent: folders.byId.get(folder.parentId)?.title,
    }));
    return [...folderEntries, ...tagEntries].sort(mostUsedFirst);
  }, [folders, found, kind, tags]);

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
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => tags?.length === limit && setLimit(2 * limit)}
          renderItem={({ item }) => (
            <ListRow
              title={item.label}
              detail={item.parent}
              icon={filterKey(item.filter) === active ? 'check' : (item.icon ?? 'pound')}
              indent={item.indent}
              value={i18n.number(item.count)}
              onPress={() => onChoose(item.filter)}
              testID="filter-option"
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
