import { useLingui } from '@lingui/react/macro';
import { memo, useDeferredValue, useEffect, useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Filter } from '@/core';
import { useFolders, type Folders } from '@/features/folders/useFolders';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { isSaved, useShortcuts } from '@/features/shortcuts/useShortcuts';
import { Chip, GUTTER, IconButton, makeStyles } from '@/ui';
import { AppliedChips } from './AppliedChips';
import { choiceFor, folderChoice, mostUsedFirst, tagChoice, type Choice } from './choices';
import { FilterSheet } from './FilterSheet';
import { filterKey, hasPart, partsOf } from './parts';
import { clearFilter, setFilter, toggleFilter, useDropWhatIsGone, useIsGone } from './useFilter';

const FOLDER_CHIPS = 15;
const TAG_CHIPS = 25;

interface Props {
  filter: Filter;
  search: string;
  onSearch(text: string): void;
}

/** All, the saved searches, the pinned chips and the most used. Several in use at once get a row of their own. */
export const FilterChips = memo(function FilterChips({ filter, search, onSearch }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const [browsing, setBrowsing] = useState(false);
  const [tapped, setTapped] = useState<string>();
  // They wait for the first cards.
  const ready = useDeferredValue(true, false);
  const folders = useFolders(ready);
  useDropWhatIsGone(filter, folders);
  const mostUsed = useMostUsed(folders);
  const { shortcuts } = useShortcuts(ready);
  const isGone = useIsGone(
    shortcuts.map((shortcut) => shortcut.filter),
    folders,
  );
  const usable = shortcuts.filter((shortcut) => !isGone(shortcut.filter));
  const saved = usable.filter(isSaved);
  const pinned = usable.flatMap((pin) => (isSaved(pin) ? [] : (choiceFor(pin.filter, folders) ?? [])));
  const offered = distinct([...pinned.map((choice): Choice => ({ ...choice, icon: 'pin' })), ...mostUsed]);

  const active = filterKey(filter);
  const parts = partsOf(filter).length;
  const savedInUse = saved.find((one) => filterKey(one.filter) === active && (one.search ?? '') === search);
  // A chip that was tapped in the row stays under the finger. One chosen elsewhere is put first, where it can be seen.
  const inPlace = tapped === active && offered.some((choice) => filterKey(choice.filter) === active);
  const first = parts === 1 && !inPlace ? choiceFor(filter, folders) : undefined;
  const choices = inPlace && parts === 1 ? offered : offered.filter((choice) => !hasPart(filter, choice.filter));
  const rewind = first && !savedInUse ? active : null;
  useEffect(() => {
    if (rewind) row.current?.scrollTo({ x: 0, animated: false });
  }, [rewind]);

  const toggleElsewhere = (part: Filter): void => {
    setTapped(undefined);
    toggleFilter(part);
  };
  const chip = ({ filter: part, label, icon }: Choice): ReactNode => {
    const key = filterKey(part);
    function choose(): void {
      setTapped(key);
      toggleFilter(part);
    }
    return <Chip key={key} label={label} icon={icon} selected={key === active} onPress={choose} testID="filter-chip" />;
  };

  return (
    <>
      <View style={styles.row}>
        <ScrollView
          ref={row}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          <Chip label={t`All`} selected={parts === 0} onPress={clearFilter} testID="filter-chip" />
          {first && !savedInUse && chip(first)}
          {saved.map((one) => (
            <Chip
              key={one.name}
              label={one.name}
              icon="magnify"
              selected={one === savedInUse}
              onPress={() => {
                setTapped(undefined);
                setFilter(one === savedInUse ? {} : one.filter);
                onSearch(one === savedInUse ? '' : (one.search ?? ''));
              }}
              testID="filter-chip"
            />
          ))}
          {first && savedInUse && chip(first)}
          {choices.map(chip)}
        </ScrollView>
        {offered.length > 0 && (
          <View style={styles.browse}>
            <View style={styles.edge} />
            <IconButton icon="filter-variant" label={t`Browse filters`} onPress={() => setBrowsing(true)} />
          </View>
        )}
      </View>
      {parts > 1 && <AppliedChips filter={filter} folders={folders} onRemove={toggleElsewhere} />}
      {browsing && folders && (
        <FilterSheet
          filter={filter}
          folders={folders}
          onDismiss={() => setBrowsing(false)}
          onChoose={(part) => {
            setBrowsing(false);
            toggleElsewhere(part);
          }}
        />
      )}
    </>
  );
});

function distinct(choices: Choice[]): Choice[] {
  const seen = new Set<string>();
  return choices.filter(({ filter }) => !seen.has(filterKey(filter)) && seen.add(filterKey(filter)));
}

function useMostUsed(folders: Folders | undefined): Choice[] {
  const { data: tags } = useLibraryQuery(
    ['tags', 'bookmarks'],
    ['most used tags'],
    ({ library }) => library.tags.list({ limit: TAG_CHIPS }),
    { enabled: folders !== undefined },
  );
  return useMemo(() => {
    if (!folders || !tags) return [];
    const busiest = [...folders.tree].sort(mostUsedFirst).slice(0, FOLDER_CHIPS);
    return [...busiest.map(folderChoice), ...tags.map(tagChoice)].sort(mostUsedFirst);
  }, [folders, tags]);
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { paddingHorizontal: GUTTER, gap: 6 },
  browse: { paddingEnd: 4, justifyContent: 'center' },
  edge: { position: 'absolute', width: 1, height: 32, backgroundColor: colors.hairline },
}));
