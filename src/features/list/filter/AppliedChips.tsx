import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Filter } from '@/core';
import type { Folders } from '@/features/folders/useFolders';
import { Chip, GUTTER } from '@/ui';
import { choiceFor } from './choices';
import { filterKey, partsOf } from './parts';

interface Props {
  filter: Filter;
  /** For a filter that may name one. */
  folders?: Folders;
  onRemove(part: Filter): void;
}

/** Every part of a filter. They wrap, so that none that narrows the list is out of sight. */
export function AppliedChips({ filter, folders, onRemove }: Props): ReactNode {
  return (
    <View style={styles.chips}>
      {partsOf(filter)
        .flatMap((part) => choiceFor(part, folders) ?? [])
        .map(({ filter: part, label, icon }) => (
          <Chip
            key={filterKey(part)}
            selected
            label={label}
            icon={icon}
            trailingIcon="close"
            onPress={() => onRemove(part)}
            testID="filter-chip"
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: GUTTER },
});
