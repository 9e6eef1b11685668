import { useLingui } from '@lingui/react/macro';
import {
  memo,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { isFiltered, type Filter } from '@/core';
import type { Folders } from '@/features/folders/useFolders';
import { setPreferences } from '@/features/common/preferences';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { Chip, GUTTER, IconButton, makeStyles } from '@/ui';
import type { Pager } from '../paging/pager';
import type { Row } from '../paging/usePager';
import { folderChoice, mostUsedFirst, tagChoice, type Choice } from './choices';
import { FilterSheet } from './FilterSheet';
import { clearFilter, filterKey, toggleFilter } from './useFilter';

const FOLDER_CHIPS = 15;
const TAG_CHIPS = 25;

interface Props {
  filter: Filter;
  folders: Folders | undefined;
  pager: Pager<Row>;
}

export const FilterChips = memo(function FilterChips({ filter, folders, pager }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const [browsing, setBrowsing] = useState(false);
  // A filter that was not tapped in the row is put first, where it can be seen.
  const [pinned, setPinned] = useState(true);
  const listShown = useStore(pager.results, (results) => results.query !== null || results.failed);
  // They wait for the first cards.
  const mostUsed = useMostUsed(useDeferredValue(listShown) ? folders : undefined);
  const active = filterKey(filter);
  const inRow = mostUsed.some((choice) => filterKey(choice.filter) === active);
  const first = choiceFor(inRow && !pinned ? null : filter, folders);
  const choices = first ? [first, ...mostUsed.filter((choice) => filterKey(choice.filter) !== active)] : mostUsed;
  const choose = useCallback((chosen: Filter) => {
    setPinned(false);
    toggleFilter(chosen);
  }, []);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip label={t`All`} selected={!isFiltered(filter)} onPress={clearFilter} testID="filter-chip" />
        {choices.map((choice) => {
          const key = filterKey(choice.filter);
          return <ChoiceChip key={key} choice={choice} selected={key === active} onChoose={choose} />;
        })}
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

interface ChoiceChipProps {
  choice: Choice;
  selected: boolean;
  onChoose(filter: Filter): void;
}

/** Counts change with every save and every page of a sync, but a chip does not show them. */
const ChoiceChip = memo(
  function ChoiceChip({ choice: { filter, label, icon }, selected, onChoose }: ChoiceChipProps): ReactNode {
    return <Chip label={label} icon={icon} selected={selected} onPress={() => onChoose(filter)} testID="filter-chip" />;
  },
  (a, b) => a.selected === b.selected && a.choice.label === b.choice.label && a.choice.icon === b.choice.icon,
);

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

function choiceFor(filter: Filter | null, folders: Folders | undefined): Choice | undefined {
  const name = filter?.tags?.[0];
  if (name !== undefined) return tagChoice({ name, count: 0 });
  const folder = filter?.folderId === undefined ? undefined : folders?.byId.get(filter.folderId);
  return folder && folderChoice(folder);
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { paddingHorizontal: GUTTER, gap: 6 },
  browse: { paddingEnd: 4, justifyContent: 'center' },
  edge: { position: 'absolute', width: 1, height: 32, backgroundColor: colors.hairline },
}));
