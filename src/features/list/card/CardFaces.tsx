import type { ReactNode } from 'react';
import { View } from 'react-native';
import { wordRanges, type Bookmark } from '@/core';
import { StoredImage } from '@/features/bookmark/StoredImage';
import { usePicture } from '@/features/bookmark/useImage';
import { Icon, makeStyles, RADIUS, Text, withMatches, type TextProps } from '@/ui';
import { BUTTONS_WIDTH, CARD_INSET, FOOT_HEIGHT } from './cardStyles';
import type { CardText } from './cardText';
import type { Mark } from './marks';
import { SiteIcon } from './SiteIcon';

export interface FaceProps extends CardText {
  bookmark: Bookmark;
  folder: string;
  saved: string;
  time: string;
  marks: Mark[];
  /** Enlarged text gets more lines and the picture's room, so that a card still says as much. */
  large: boolean;
}

/** A title this short leaves room beside the picture for more of the note. */
const ONE_LINE = 24;

const marked = (text: string, words: string[], look: TextProps): ReactNode => (
  <Text {...look}>{withMatches(text, wordRanges(text, words))}</Text>
);

const drawMarks = (marks: Mark[]): ReactNode =>
  marks.map(({ testID, icon, tone }) => <Icon key={testID} testID={testID} name={icon} size={15} tone={tone} />);

const joined = (...parts: string[]): string => parts.filter(Boolean).join(' · ');

export function FullFace(props: FaceProps): ReactNode {
  const { bookmark, title, address, note, folder, tags, words, large } = props;
  const styles = useStyles();
  const picture = usePicture(bookmark);
  return (
    <>
      <View style={[styles.line, large && styles.wraps]}>
        <SiteIcon site={bookmark.site} title={title} size="small" />
        {marked(joined(address, folder), words, {
          variant: 'detail',
          numberOfLines: large ? 2 : 1,
          style: large ? styles.wholeLine : styles.fills,
        })}
        {drawMarks(props.marks)}
        <Text variant="detail">{joined(props.time, props.saved)}</Text>
      </View>
      <View style={[styles.body, tags.length > 0 || picture || large ? styles.aboveFoot : styles.besideButtons]}>
        <View style={styles.fills}>
          {marked(title, words, { variant: 'title', numberOfLines: large ? 4 : 2, style: styles.title })}
          {!!note &&
            marked(note, words, {
              variant: 'detail',
              numberOfLines: large || props.explains || (picture && title.length < ONE_LINE) ? 2 : 1,
              style: styles.note,
            })}
        </View>
        {picture && !large && <StoredImage uri={picture} style={styles.picture} testID="card-picture" />}
      </View>
    </>
  );
}

export function CompactFace(props: FaceProps): ReactNode {
  const { bookmark, title, address, note, folder, tags, words, large } = props;
  const styles = useStyles();
  const details = joined(address, folder, tags.map((tag) => `#${tag}`).join(' '));
  const numberOfLines = large ? 2 : 1;
  return (
    <View style={styles.compact}>
      <SiteIcon site={bookmark.site} title={title} />
      <View style={styles.fills}>
        <View style={styles.line}>
          {marked(title, words, { variant: 'title', numberOfLines, style: styles.fills })}
          {drawMarks(props.marks)}
        </View>
        {props.explains && marked(note, words, { variant: 'detail', numberOfLines })}
        {marked(details, words, { variant: 'detail', numberOfLines, style: styles.details })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wraps: { flexWrap: 'wrap' },
  // Right-to-left words stay beside the icon too.
  fills: { flex: 1, textAlign: 'left' },
  wholeLine: { flexGrow: 1, flexBasis: '85%' },
  body: { flexDirection: 'row', gap: 12, paddingTop: 5 },
  aboveFoot: { paddingBottom: FOOT_HEIGHT },
  besideButtons: { minHeight: FOOT_HEIGHT, paddingEnd: BUTTONS_WIDTH - CARD_INSET, paddingBottom: 12 },
  title: { textAlign: 'left' },
  note: { paddingTop: 2, textAlign: 'left' },
  picture: {
    width: 80,
    height: 60,
    marginTop: 2,
    marginBottom: -2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.hairline,
  },
  compact: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 12 },
  details: { paddingTop: 3, paddingEnd: BUTTONS_WIDTH - CARD_INSET - 8 },
}));
