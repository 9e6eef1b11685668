import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Highlight, HighlightedArticle } from '@/core';
import { useReadingStatus } from '@/features/account/workspace';
import { Column } from '@/features/common/Column';
import { FindField } from '@/features/common/FindField';
import { GroupedRow } from '@/features/common/GroupedRow';
import { Loaded } from '@/features/common/Loaded';
import type { BrowseScreenProps } from '@/features/common/routes';
import { useTabFrame } from '@/features/common/tabs';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { EmptyState, GUTTER, heading, Screen, Text, VirtualList } from '@/ui';
import { ExportButton } from './ExportButton';
import { HighlightRow } from './HighlightRow';
import { EditHighlightSheet } from './NoteSheet';
import { ReadingSyncNotice } from './ReadingSyncNotice';

const FIRST_PAGE = 100;

export function HighlightsScreen({ navigation }: BrowseScreenProps<'Highlights'>): ReactNode {
  const { t } = useLingui();
  const { openReader } = useTabFrame();
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(FIRST_PAGE);
  const [editing, setEditing] = useState<Highlight>();
  const unsent = useReadingStatus()?.unsentHighlights ?? 0;
  const search = typed.trim();
  const read = useLibraryQuery(
    ['highlights', 'bookmarks', 'trash'],
    ['highlights', search, limit],
    async ({ highlights }) => ({
      search,
      count: await highlights.count({ search }),
      rows: (await highlights.list({ search }, limit)).flatMap((article) =>
        article.highlights.map((highlight) => ({ article, highlight })),
      ),
    }),
    { keepPrevious: true },
  );
  const { count = 0, search: shownFor = '' } = read.data ?? {};
  const subtitle = [
    count > 0 && plural(count, { one: '# highlight', other: '# highlights' }),
    unsent > 0 && plural(unsent, { one: '# change not synced', other: '# changes not synced' }),
  ];

  function open({ bookmarkId }: HighlightedArticle, highlight: Highlight): void {
    if (bookmarkId === null) setEditing(highlight);
    else openReader({ bookmarkId, view: 'article', highlight: highlight.id });
  }

  return (
    <Screen
      title={t`Highlights`}
      subtitle={subtitle.filter(Boolean).join(' · ') || undefined}
      onBack={navigation.goBack}
      actions={count > 0 && <ExportButton query={{ search: shownFor }} count={count} />}
    >
      <Column>
        <Loaded read={read} label={t`Loading`}>
          {({ rows }) => (
            <>
              {(count > 0 || !!shownFor) && <FindField label={t`Find a highlight`} value={typed} onChange={setTyped} />}
              <VirtualList
                key={shownFor}
                data={rows}
                keyExtractor={({ highlight }) => highlight.id}
                renderItem={({ item: { article, highlight } }) => (
                  <>
                    {highlight === article.highlights[0] && <ArticleHeading article={article} />}
                    <GroupedRow
                      first={highlight === article.highlights[0]}
                      last={highlight === article.highlights.at(-1)}
                    >
                      <HighlightRow
                        highlight={highlight}
                        search={shownFor}
                        onPress={() => open(article, highlight)}
                        onEdit={() => setEditing(highlight)}
                      />
                    </GroupedRow>
                  </>
                )}
                onEndReached={() => count > limit && setLimit(limit * 2)}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.rows}
                ListHeaderComponent={<ReadingSyncNotice style={styles.notice} />}
                ListEmptyComponent={
                  shownFor ? (
                    <EmptyState icon="magnify" title={t`Nothing matches`} />
                  ) : (
                    <EmptyState
                      icon="marker"
                      title={t`No highlights yet`}
                      message={t`Select text in the Reader's article view to highlight it.`}
                    />
                  )
                }
              />
            </>
          )}
        </Loaded>
      </Column>
      {editing && <EditHighlightSheet highlight={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

function ArticleHeading({ article }: { article: HighlightedArticle }): ReactNode {
  const { t } = useLingui();
  const { title, site, bookmarkId, isInTrash } = article;
  const whereabouts = bookmarkId === null && (isInTrash ? t`In the trash` : t`Not among your bookmarks`);
  return (
    <View style={styles.heading}>
      <Text variant="title" numberOfLines={2} {...heading(2)}>
        {title}
      </Text>
      <Text variant="detail">{[site, whereabouts].filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: GUTTER },
  notice: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  heading: { paddingHorizontal: GUTTER + 2, paddingTop: GUTTER, paddingBottom: 6 },
});
