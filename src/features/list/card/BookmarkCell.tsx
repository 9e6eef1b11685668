import { use, type ReactNode } from 'react';
import { isPicked } from '../selection/useSelection';
import { BookmarkCard, type BookmarkCardProps } from './BookmarkCard';
import { CardContext } from './CardContext';

/** Boils the list's state down to plain values, so that a card is drawn again only when its own have changed. */
export function BookmarkCell(
  props: Pick<BookmarkCardProps, 'bookmark' | 'copy' | 'minutes' | 'position' | 'search' | 'hit'>,
): ReactNode {
  const { actions, look, picks, openId } = use(CardContext)!;
  const { id } = props.bookmark;
  return (
    <BookmarkCard
      {...props}
      actions={actions}
      look={look}
      picked={picks ? isPicked(picks, id) : undefined}
      open={id === openId}
    />
  );
}
