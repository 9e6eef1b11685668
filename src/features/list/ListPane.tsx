import { use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { READ_LATER_TAG, type Bookmark, type BookmarkQuery } from '@/core';
import { usePreferences } from '@/features/common/preferences';
import { useTabFrame } from '@/features/common/tabs';
import { useQueueTag } from '@/features/readLater/useReadLater';
import { ActiveScreen, LEAVES_FOCUS, useLargeText } from '@/ui';
import { ADD_BUTTON_SPACE } from './AddButton';
import { BookmarkList, type BookmarkListProps } from './BookmarkList';
import { CardContext } from './card/CardContext';
import { CardMenu } from './card/CardMenu';
import type { Pager } from './paging/pager';
import { usePager, type Row } from './paging/usePager';
import { SelectionActions } from './selection/SelectionActions';
import { SelectionBar } from './selection/SelectionBar';
import { useSelection } from './selection/useSelection';
import { SwipeArea } from './triage/SwipeArea';
import { useTriage } from './triage/triage';

/** What a header needs to describe the list under it. */
export interface ShownList {
  query: BookmarkQuery;
  pager: Pager<Row>;
  onPickAll(): void;
}

interface Props extends Omit<BookmarkListProps, 'pager'> {
  /** Memoised: another object starts the list again and ends its selection. */
  query: BookmarkQuery;
  /** The top bar, whose place the selection's takes. */
  bar: ReactNode;
  /** Stays between the bar and the cards. */
  header(list: ShownList): ReactNode;
  /** A tag on a card was pressed. Memoised. */
  onTag(tag: string): void;
  /** Over the foot of the list, unless cards are being selected. */
  floating?: ReactNode;
}

/** The cards that match a query, with their paging, menus and selection. It goes inside a `Screen` in any tab. */
export function ListPane({ query, bar, header, onTag, floating, ...list }: Props): ReactNode {
  const { open, openId, setBarHidden } = useTabFrame();
  const pager = usePager(query);
  // Drawn before the first page, the header and the list would each be drawn several times while that waits its turn.
  const answered = useStore(pager.results, (results) => results.query !== null || results.failed);
  const { picks, toggle, pickAll, clear } = useSelection(query);
  const [menuFor, setMenuFor] = useState<Bookmark | null>(null);

  const selecting = use(ActiveScreen) && picks !== null;
  useEffect(() => {
    if (!selecting) return;
    setBarHidden(true);
    return () => setBarHidden(false);
  }, [selecting, setBarHidden]);

  const queueTag = useQueueTag() ?? READ_LATER_TAG;
  const triage = useTriage(queueTag);
  const actions = useMemo(
    () => ({ open, toggle, triage, filterByTag: onTag, showMenu: setMenuFor }),
    [onTag, open, toggle, triage],
  );
  const compact = usePreferences((preferences) => preferences.compactCards);
  const large = useLargeText();
  const look = useMemo(() => ({ compact, large, queueTag }), [compact, large, queueTag]);
  const cards = useMemo(() => ({ actions, look, picks, openId }), [actions, look, openId, picks]);

  return (
    <View style={styles.pane}>
      {picks ? <SelectionBar picks={picks} onPickAll={pickAll} onClose={clear} /> : bar}
      {answered && header({ query, pager, onPickAll: pickAll })}
      <CardContext value={cards}>
        <SwipeArea onSwiped={triage} style={styles.list}>
          {answered && <BookmarkList pager={pager} {...list} />}
        </SwipeArea>
      </CardContext>
      {picks ? (
        <SelectionActions picks={picks} onDone={clear} />
      ) : (
        // What is here moves when the search field loses the focus.
        <View style={styles.floating} {...LEAVES_FOCUS}>
          {floating}
        </View>
      )}
      {menuFor && (
        <CardMenu bookmark={menuFor} actions={actions} queueTag={queueTag} onDismiss={() => setMenuFor(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  // In a low window the banners give way, so that the add button covers none of theirs.
  list: { flex: 1, minHeight: ADD_BUTTON_SPACE },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
