import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bookmark, BookmarkId } from '@/core';
import { Button, Card, Chip, ListRow } from '@/ui';

const FIRST_SHOWN = 4;
const FURTHER_SHOWN = 40;

// Copies differ at the end of their address, so a long one loses its middle.
const withoutMiddle = (url: string): string => url.replace(/^(.{30}).{2,}(.{40})$/su, '$1…$2');

/** The first few of what may be thousands, and a button for more. */
function useFirstOf<Item>(items: readonly Item[]): [Item[], ReactNode] {
  const { t } = useLingui();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const more = <Button mode="text" label={t`Show more`} onPress={() => setLimit(limit + FURTHER_SHOWN)} />;
  return [items.slice(0, limit), items.length > limit && more];
}

interface UrlChoiceProps {
  copies: readonly Bookmark[];
  chosen: BookmarkId;
  onChoose(id: BookmarkId): void;
}

export function UrlChoice({ copies, chosen, onChoose }: UrlChoiceProps): ReactNode {
  const { t } = useLingui();
  const [shown, more] = useFirstOf(copies);
  return (
    <>
      <Card role="radiogroup" aria-label={t`URL to keep`}>
        {shown.map(({ id, url }) => (
          <ListRow
            key={id}
            kind="radio"
            title={withoutMiddle(url)}
            checked={id === chosen}
            onPress={() => onChoose(id)}
          />
        ))}
      </Card>
      {more}
    </>
  );
}

interface OtherTitlesProps {
  titles: readonly string[];
  chosen: string;
  onChoose(title: string): void;
}

export function OtherTitles({ titles, chosen, onChoose }: OtherTitlesProps): ReactNode {
  const [shown, more] = useFirstOf(titles);
  const others = shown.filter((title) => title !== chosen);
  if (others.length === 0) return null;
  return (
    <View style={styles.titles}>
      {others.map((title) => (
        <Chip key={title} label={title} icon="swap-vertical" onPress={() => onChoose(title)} />
      ))}
      {more}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -8 },
});
