import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, makeStyles } from '@/ui';
import { isPicked } from '../selection/useSelection';
import { BookmarkCard, CARD_MARGINS, type BookmarkCardProps } from './BookmarkCard';
import { CardContext } from './CardContext';

/** Boils the list's state down to plain values, so that a card is drawn again only when its own have changed. */
export function BookmarkCell(props: Pick<BookmarkCardProps, 'bookmark' | 'copy' | 'search' | 'hit'>): ReactNode {
  const { actions, folders, picks, openId } = use(CardContext)!;
  const { id, folderIds } = props.bookmark;
  return (
    <BookmarkCard
      {...props}
      actions={actions}
      folder={folderIds.flatMap((folderId) => folders?.byId.get(folderId)?.title ?? []).join(', ')}
      picked={picks ? isPicked(picks, id) : undefined}
      open={id === openId}
    />
  );
}

/** Holds a row's place for the moment between a jump far down the list and its page being read. */
export function PlaceholderCard(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.placeholder} testID="placeholder-card">
      <View style={styles.line} />
      <View style={[styles.line, styles.short]} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  placeholder: { ...CARD_MARGINS, height: 90, padding: 16, gap: 12 },
  line: { height: 12, borderRadius: 3, backgroundColor: colors.hairline },
  short: { width: '45%' },
}));
