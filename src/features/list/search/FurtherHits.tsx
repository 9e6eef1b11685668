import { useLingui } from '@lingui/react/macro';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, GUTTER, SectionLabel, Text } from '@/ui';
import { BookmarkCell } from '../card/BookmarkCell';
import { CardContext } from '../card/CardContext';
import type { Hits, Section } from './useFurtherHits';

const MAX_SPELLINGS = 3;

export function FurtherHits({ inArticles, near }: Hits): ReactNode {
  const { t } = useLingui();
  // "Select all" takes the ordinary matches only.
  if (use(CardContext)?.picks?.all) return null;
  const spellings = [...new Set(near.cards.map(({ search }) => search))];
  const words = spellings.slice(0, MAX_SPELLINGS).join(', ') + (spellings.length > MAX_SPELLINGS ? '…' : '');
  return (
    <>
      <HitSection {...inArticles} title={t`In article text`} />
      <HitSection {...near} title={t`Near matches`} detail={t`Searched instead for: ${words}`} />
    </>
  );
}

function HitSection({ title, detail, cards, showMore }: Section & { title: string; detail?: string }): ReactNode {
  const { t } = useLingui();
  if (cards.length === 0) return null;
  return (
    <>
      <View style={styles.heading}>
        <SectionLabel>{title}</SectionLabel>
        {detail && (
          <Text variant="detail" style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
      {cards.map((card) => (
        <BookmarkCell key={card.bookmark.id} {...card} />
      ))}
      {showMore && <Button mode="text" label={t`Show more`} onPress={showMore} style={styles.more} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 2 },
  detail: { paddingHorizontal: 4 },
  more: { alignSelf: 'center' },
});
