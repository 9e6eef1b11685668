import { useLingui } from '@lingui/react';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { matchRanges, type Bookmark, type CopyState } from '@/core';
import {
  Card,
  GUTTER,
  Highlighted,
  Icon,
  makeStyles,
  Text,
  TOUCH_TARGET,
  Touchable,
  useLargeText,
  type TextProps,
} from '@/ui';
import { CardButtons } from './CardButtons';
import type { CardActions } from './CardContext';
import { CardTags } from './CardTags';
import { cardText } from './cardText';
import { marksOf } from './marks';
import { PickMark, SiteIcon } from './SiteIcon';

export const CARD_MARGINS = { marginHorizontal: GUTTER, marginBottom: 8 };

export interface BookmarkCardProps {
  bookmark: Bookmark;
  copy?: CopyState;
  search: string;
  /** Set for what a search found beyond its ordinary matches. */
  hit?: { kind: 'article'; excerpt: string; match: string } | { kind: 'near' };
  folder: string;
  /** Undefined while nothing is being selected. */
  picked: boolean | undefined;
  open: boolean;
  actions: CardActions;
}

export const BookmarkCard = memo(function BookmarkCard(props: BookmarkCardProps): ReactNode {
  const { bookmark, search, hit, folder, picked, actions } = props;
  // The marks' meanings follow the language.
  useLingui();
  const styles = useStyles();
  const { title, address, tags, moreTags, ...text } = cardText(bookmark, search);
  const inArticle = hit?.kind === 'article' ? hit : undefined;
  const excerpt = inArticle?.excerpt ?? text.excerpt;
  const marks = marksOf(bookmark, props.copy);
  // Enlarged text gets more lines, so that a card still says as much.
  const lines = useLargeText() ? 4 : 2;
  const selecting = picked !== undefined;
  const toggle = () => actions.toggle(bookmark.id);
  const marked = (words: string, look: TextProps) => (
    <Highlighted numberOfLines={1} {...look} text={words} ranges={search ? matchRanges(words, search) : []} />
  );

  return (
    <Card
      style={[styles.card, props.open && styles.open, picked && styles.picked]}
      testID={inArticle ? 'article-hit' : hit ? 'near-match' : 'bookmark-card'}
    >
      <Touchable
        label={title}
        accessibilityHint={[excerpt, address, folder, ...tags, ...marks.map((mark) => mark.meaning)]
          .filter(Boolean)
          .join(', ')}
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={picked}
        onPress={selecting ? toggle : () => actions.open(bookmark, inArticle?.match)}
        onLongPress={toggle}
        style={[styles.content, tags.length > 0 && styles.aboveTags]}
      >
        <>
          {selecting ? <PickMark picked={picked} /> : <SiteIcon site={bookmark.site} title={title} />}
          <View style={styles.words}>
            {marked(title, { variant: 'title', numberOfLines: lines, style: styles.inset })}
            {!!excerpt &&
              marked(excerpt, { variant: 'detail', tone: 'text', numberOfLines: lines, style: styles.inset })}
            <View style={[styles.line, tags.length > 0 ? styles.inset : styles.lastLine]}>
              <View style={[styles.fact, styles.address]}>
                {marks.map(({ testID, icon, tone }) => (
                  <Icon key={testID} testID={testID} name={icon} size={15} tone={tone} />
                ))}
                {marked(address, { variant: 'detail', style: styles.shrinks })}
              </View>
              {!!folder && (
                <View style={styles.fact}>
                  <Icon name="folder-outline" size={14} />
                  <Text variant="detail" numberOfLines={1} style={styles.shrinks}>
                    {folder}
                  </Text>
                </View>
              )}
            </View>
          </View>
        </>
      </Touchable>
      {tags.length > 0 && (
        <CardTags tags={tags} more={moreTags} search={search} picked={picked} onPress={actions.filterByTag} />
      )}
      {!selecting && <CardButtons bookmark={bookmark} actions={actions} />}
    </Card>
  );
});

const useStyles = makeStyles((colors) => ({
  card: CARD_MARGINS,
  open: { borderColor: colors.primary },
  picked: { borderColor: colors.primary, backgroundColor: colors.tonal },
  content: { flexDirection: 'row', gap: 10, paddingStart: GUTTER, paddingTop: 10, paddingBottom: 8 },
  aboveTags: { paddingTop: GUTTER, paddingBottom: TOUCH_TARGET },
  words: { flex: 1, gap: 1 },
  inset: { paddingEnd: GUTTER },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center', columnGap: 4 },
  lastLine: { minHeight: 28, marginEnd: 2 * TOUCH_TARGET - 8 },
  shrinks: { flexShrink: 1 },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  address: { paddingEnd: 4 },
}));
