import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, Sheet, Text } from '@/ui';

interface ChoiceSheetProps {
  title: string;
  note: string;
  choices: readonly number[];
  chosen: number;
  describe(choice: number): string;
  onChoose(choice: number): void;
  /** Also called before a choice. */
  onDismiss(): void;
}

export function ChoiceSheet(props: ChoiceSheetProps): ReactNode {
  const { title, note, choices, chosen, describe, onChoose, onDismiss } = props;
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Text variant="detail" style={styles.note}>
        {note}
      </Text>
      <View role="radiogroup" aria-label={title}>
        {choices.map((choice) => (
          <ListRow
            key={choice}
            title={describe(choice)}
            kind="radio"
            checked={choice === chosen}
            onPress={() => {
              onDismiss();
              onChoose(choice);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 16, paddingBottom: 8 } });
