import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { memo, type ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';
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
  search: string;
  /** Set for what a search found beyond its ordinary matches. */
  hit?: { kind: 'article'; excerpt: string; match: string } | { kind: 'near' };
  folder: string;
  /** Undefined while nothing is being selected. */
  picked: boolean | undefined;
  open: boolean;
  look: CardLook;
  actions: CardActions;
}

export const BookmarkCard = memo(function BookmarkCard(props: BookmarkCardProps): ReactNode {
  const { bookmark, search, hit, folder, minutes, picked, look, actions } = props;
  // The date and the marks' meanings follow the language.
  useLingui();
  const styles = useStyles();
  const { ripple } = useColors();
  const inArticle = hit?.kind === 'article' ? hit : undefined;
  const text = cardText(bookmark, search, inArticle?.excerpt);
  const marks = marksOf(bookmark, props.copy);
  const saved = dayText(bookmark.addedAt);
  const selecting = picked !== undefined;
  const editable = !selecting && !bookmark.readOnly;
  const toggle = () => actions.toggle(bookmark.id);
  const Face = look.compact ? CompactFace : FullFace;
  const time = minutes && plural(minutes, { one: '# minute read', other: '# minute read' });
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
          editable ? TRIAGE.map((name) => ({ name, label: describeTriage(name, bookmark).label })) : undefined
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
          search={search}
          folder={folder}
          saved={saved}
          minutes={minutes}
          marks={marks}
          large={look.large}
        />
      </Pressable>
      {!look.compact && text.tags.length > 0 && (
        <CardTags
          tags={text.tags}
          more={text.moreTags}
          search={search}
          selecting={selecting}
          onTint={props.open || !!picked}
          wraps={look.large}
          onPress={actions.filterByTag}
        />
      )}
      {selecting ? <PickMark picked={picked} /> : <CardButtons bookmark={bookmark} actions={actions} />}
    </Swipeable>
  );
});

const useStyles = makeStyles((colors) => {
  const card = { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface };
  return {
    card,
    chosen: { ...card, backgroundColor: colors.tonal },
    content: { paddingHorizontal: CARD_INSET, paddingTop: 12 },
    pressed: { backgroundColor: colors.ripple },
  };
});
