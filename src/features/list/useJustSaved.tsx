import { useLingui } from '@lingui/react/macro';
import { use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookmarkId, BookmarkQuery } from '@/core';
import { useWorkspace } from '@/features/account/workspace';
import { useLastSaved } from '@/features/bookmark/lastSaved';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { ActiveScreen, SectionLabel } from '@/ui';
import { BookmarkCell } from './card/BookmarkCell';
import { CARD_INSET } from './card/cardStyles';

/** So many cards show on the smallest phone. */
const IN_VIEW = 3;

/**
 * The first list to be in front after a save goes to its top. Where its filter, search or order would hide the new
 * link, this returns its card, to go above the others until the query changes.
 */
export function useJustSaved(query: BookmarkQuery | null, toTop: () => unknown): ReactNode {
  const { t } = useLingui();
  const active = use(ActiveScreen);
  const { accountId } = useWorkspace();
  const waiting = useLastSaved((last) => (active && last.accountId === accountId ? last.id : null));
  const [saved, setSaved] = useState<{ id: BookmarkId; query: BookmarkQuery }>();
  const claim = useEffectEvent((id: BookmarkId, shown: BookmarkQuery) => {
    useLastSaved.setState({ id: null });
    setSaved({ id, query: shown });
    toTop();
  });
  useEffect(() => {
    if (waiting !== null && query) claim(waiting, query);
  }, [query, waiting]);

  const { data: bookmark } = useLibraryQuery(
    ['bookmarks', 'folders', 'outbox'],
    ['just saved', saved, query],
    async ({ library: { bookmarks } }) => {
      if (!saved) return null;
      const top = await bookmarks.page(saved.query, { limit: IN_VIEW });
      return top.bookmarks.some(({ id }) => id === saved.id) ? null : bookmarks.get(saved.id);
    },
    { enabled: saved?.query === query },
  );
  if (!bookmark || saved?.query !== query) return null;
  return (
    <View testID="just-saved" style={styles.apart}>
      <View style={styles.inset}>
        <SectionLabel>{t`Just saved`}</SectionLabel>
      </View>
      <BookmarkCell bookmark={bookmark} search="" />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: CARD_INSET, paddingBottom: 8 },
  apart: { paddingBottom: 12 },
});
