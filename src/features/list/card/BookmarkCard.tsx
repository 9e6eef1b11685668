import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { memo, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import type { Bookmark, CopyState } from '@/core';
import { makeStyles, useColors } from '@/ui';
import { dayText } from '../time/dates';
import { Swipeable } from '../triage/Swipeable';
import { describeTriage, TRIAGE, type Triage } from '../triage/triage';
import { CardButtons, PickMark } from './CardButtons';
import type { CardActions, CardLook } from './CardContext';
import { CompactFace, FullFace } from './CardFaces';
import { CARD_INSET } from './cardStyles';
import { CardTags } from './CardTags';
import { cardText } from './cardText';
import { marksOf } from './marks';

export interface BookmarkCardProps {
  bookmark: Bookmark;
  copy?: CopyState;
  /** To read its article. */
  minutes?: number | null;
  /** How far down its article the user got, from 0 to 1. */
  position?: number;
  search: string;
  /** Set for what a search found beyond its ordinary matches. */
  hit?: { kind: 'article'; excerpt: string; match: string } | { kind: 'near' };
  /** Undefined while nothing is being selected. */
  picked: boolean | undefined;
  open: boolean;
  look: CardLook;
  actions: CardActions;
}

/** Closer than this to either end, an article counts as unread or finished. */
const BEGUN = 0.05;

function readingTime(whole: number, position: number): string {
  const minutes = Math.ceil(whole * (1 - position));
  return position > 0 ? t`${minutes} min left` : t`${minutes} min`;
}

export const BookmarkCard = memo(function BookmarkCard(props: BookmarkCardProps): ReactNode {
  const { bookmark, search, hit, minutes, position = 0, picked, look, actions } = props;
  // The date and the marks' meanings follow the language.
  useLingui();
  const styles = useStyles();
  const { ripple } = useColors();
  const inArticle = hit?.kind === 'article' ? hit : undefined;
  const text = cardText(bookmark, search, { queueTag: look.queueTag, excerpt: inArticle?.excerpt });
  const marks = marksOf(bookmark, props.copy, look.queueTag);
  const folder = bookmark.folderTitles.join(', ');
  const saved = dayText(bookmark.addedAt);
  const selecting = picked !== undefined;
  const editable = !selecting && !bookmark.readOnly;
  const toggle = () => actions.toggle(bookmark.id);
  const Face = look.compact ? CompactFace : FullFace;
  const begun = position > BEGUN && position < 1 - BEGUN;
  const time = minutes ? readingTime(minutes, begun ? position : 0) : '';
  const spoken = [text.note, text.address, folder, ...text.tags, ...marks.map((mark) => mark.meaning), time, saved];

  return (
    <Swipeable
      bookmark={bookmark}
      enabled={editable}
      style={props.open || picked ? styles.chosen : styles.card}
      testID={inArticle ? 'article-hit' : hit ? 'near-match' : 'bookmark-card'}
    >
      <Pressable
        aria-label={text.title}
        accessibilityHint={spoken.filter(Boolean).join(', ')}
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={picked}
        accessibilityActions={
          editable
            ? TRIAGE.map((name) => ({ name, label: describeTriage(name, bookmark, look.queueTag).label }))
            : undefined
        }
        onAccessibilityAction={({ nativeEvent }) => void actions.triage(nativeEvent.actionName as Triage, bookmark)}
        onPress={selecting ? toggle : () => actions.open(bookmark, inArticle?.match)}
        onLongPress={toggle}
        android_ripple={{ color: ripple }}
        // So that the start of a scroll or a swipe does not light the card up.
        unstable_pressDelay={60}
        style={({ pressed }) =>
          pressed && Platform.OS !== 'android' ? [styles.content, styles.pressed] : styles.content
        }
      >
        <Face
          {...text}
          bookmark={bookmark}
          folder={folder}
          saved={saved}
          time={time}
          marks={marks}
          large={look.large}
        />
      </Pressable>
      {!look.compact && text.tags.length > 0 && (
        <CardTags
          tags={text.tags}
          more={text.moreTags}
          words={text.words}
          selecting={selecting}
          onTint={props.open || !!picked}
          wraps={look.large}
          onPress={actions.filterByTag}
        />
      )}
      {selecting ? <PickMark picked={picked} /> : <CardButtons bookmark={bookmark} actions={actions} />}
      {begun && <View style={[styles.progress, { width: `${position * 100}%` }]} testID="card-progress" />}
    </Swipeable>
  );
});

const useStyles = makeStyles((colors) => {
  const card = { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface };
  return {
    card,
    chosen: { ...card, backgroundColor: colors.tonal },
    content: { paddingHorizontal: CARD_INSET, paddingTop: 12 },
    progress: { position: 'absolute', start: 0, bottom: 0, height: 2, backgroundColor: colors.primary },
    pressed: { backgroundColor: colors.ripple },
  };
});
