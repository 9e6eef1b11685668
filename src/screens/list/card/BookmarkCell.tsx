import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, GUTTER, makeStyles } from '../../../ui';
import { isPicked } from '../selection/useSelection';
import { BookmarkCard, type BookmarkCardProps } from './BookmarkCard';
import { CardContext } from './CardContext';

/** Boils the list's state down to plain values, so that a card is drawn again only when its own have changed. */
export function BookmarkCell(
  props: Pick<BookmarkCardProps, 'bookmark' | 'copy' | 'search' | 'articleExcerpt'>,
): ReactNode {
  const styles = useStyles();
  const { actions, folders, picks, openId } = use(CardContext)!;
  const { id, folderIds } = props.bookmark;
  return (
    <View style={styles.cell}>
      <BookmarkCard
        {...props}
        actions={actions}
        folder={folderIds.flatMap((folderId) => folders?.byId.get(folderId)?.title ?? []).join(', ')}
        picked={picks ? isPicked(picks, id) : undefined}
        open={id === openId}
      />
    </View>
  );
}

/** Holds a row's place for the moment between a jump far down the list and its page being read. */
export function PlaceholderCard(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Card style={styles.placeholder} testID="placeholder-card">
        <View style={styles.line} />
        <View style={[styles.line, styles.short]} />
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  placeholder: { height: 90, padding: 16, gap: 12 },
  line: { height: 12, borderRadius: 3, backgroundColor: colors.hairline },
  short: { width: '45%' },
}));
