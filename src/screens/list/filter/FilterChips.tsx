import { useLingui } from '@lingui/react/macro';
import { memo, useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Filter } from '../../../core';
import type { Folders } from '../../../state/folders';
import { setPreferences } from '../../../state/preferences';
import { useLibraryQuery } from '../../../state/useLibraryQuery';
import { Chip, GUTTER, IconButton, makeStyles } from '../../../ui';
import { folderChoice, mostUsedFirst, tagChoice, type Choice } from './choices';
import { FilterSheet } from './FilterSheet';
import { clearFilter, filterKey, toggleFilter } from './useFilter';

const FOLDER_CHIPS = 15;
const TAG_CHIPS = 25;

interface Props {
  filter: Filter;
  folders: Folders | undefined;
}

export const FilterChips = memo(function FilterChips({ filter, folders }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const [browsing, setBrowsing] = useState(false);
  // A filter that was not tapped in the row is put first, where it can be seen.
  const [pinned, setPinned] = useState(true);
  const mostUsed = useMostUsed(folders);
  const active = filterKey(filter);
  const inRow = mostUsed.some((choice) => filterKey(choice.filter) === active);
  const first = choiceFor(inRow && !pinned ? null : filter, folders);
  const choices = first ? [first, ...mostUsed.filter((choice) => filterKey(choice.filter) !== active)] : mostUsed;

  return (
    <View style={styles.row}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip label={t`All`} selected={filter.type === 'none'} onPress={clearFilter} testID="filter-chip" />
        {choices.map(({ filter: offered, label, icon }) => (
          <Chip
            key={filterKey(offered)}
            label={label}
            icon={icon}
            selected={filterKey(offered) === active}
            onPress={() => {
              setPinned(false);
              toggleFilter(offered);
            }}
            testID="filter-chip"
          />
        ))}
      </ScrollView>
      {choices.length > 0 && (
        <View style={styles.browse}>
          <View style={styles.edge} />
          <IconButton icon="filter-variant" label={t`Browse filters`} onPress={() => setBrowsing(true)} />
        </View>
      )}
      {browsing && folders && (
        <FilterSheet
          active={active}
          folders={folders}
          onDismiss={() => setBrowsing(false)}
          onChoose={(chosen) => {
            setBrowsing(false);
            setPinned(true);
            row.current?.scrollTo({ x: 0, animated: false });
            setPreferences({ filter: chosen });
          }}
        />
      )}
    </View>
  );
});

function useMostUsed(folders: Folders | undefined): Choice[] {
  const { data: tags } = useLibraryQuery(['tags', 'bookmarks'], ['most used tags'], ({ library }) =>
    library.tags.list({ limit: TAG_CHIPS }),
  );
  return useMemo(() => {
    if (!folders || !tags) return [];
    const busiest = [...folders.tree].sort(mostUsedFirst).slice(0, FOLDER_CHIPS);
    return [...busiest.map(folderChoice), ...tags.map(tagChoice)].sort(mostUsedFirst);
  }, [folders, tags]);
}

function choiceFor(filter: Filter | null, folders: Folders | undefined): Choice | undefined {
  if (filter?.type === 'tag') return tagChoice({ name: filter.name, count: 0 });
  const folder = filter?.type === 'folder' ? folders?.byId.get(filter.id) : undefined;
  return folder && folderChoice(folder);
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { paddingHorizontal: GUTTER, gap: 6 },
  browse: { paddingEnd: 4, justifyContent: 'center' },
  edge: { position: 'absolute', width: 1, height: 32, backgroundColor: colors.hairline },
}));
