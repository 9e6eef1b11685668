import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { isWebLink, MATCH_ID, type Article, type Bookmark } from '@/core';
import { ArticleView } from '@/device/webView/ArticleView';
import { useWorkspace } from '@/features/account/workspace';
import { log } from '@/features/log/log';
import { Banner, EmptyState, Spinner } from '@/ui';
import { ArticleHighlights } from './ArticleHighlights';
import { articleHtml } from './articleHtml';
import { ARTICLE_CSS, useArticleLook } from './articleStyle';
import { createChannel, useArticleEvents } from './articleChannel';
import { ContentsSheet } from './ContentsSheet';
import { FindBar } from './FindBar';
import { ReadingProgress } from './ReadingProgress';

const REMEMBER_AFTER_MS = 400;

export type ArticleTool = 'find' | 'contents' | 'highlights';

export interface ArticleTools {
  tool: ArticleTool | null;
  onTool(tool: ArticleTool | null): void;
  /** The id of a highlight to open at. */
  highlight: string | undefined;
}

interface ArticleTextProps extends ArticleTools {
  bookmark: Bookmark;
  /** Changes when the copy does. */
  revision: number;
  match: string | undefined;
  onLink(url: string): void;
}

export function ArticleText({
  bookmark,
  revision,
  match,
  highlight,
  tool,
  onTool,
  onLink,
}: ArticleTextProps): ReactNode {
  const { t } = useLingui();
  const look = useArticleLook();
  const [channel] = useState(createChannel);
  const article = useArticle(bookmark.id, revision, match);
  const remember = useRememberPosition(bookmark.id);
  useArticleEvents(channel, (event) => {
    if (event.type === 'position' && event.moved) remember(event.position);
    if (event.type === 'link' && isWebLink(event.url)) onLink(event.url);
  });

  const html = useMemo(() => {
    if (!article) return '';
    const { minutes, byline } = article;
    const time = t`${plural(minutes, { one: '# minute read', other: '# minute read' })}`;
    const details = [byline, time].filter(Boolean).join(' · ');
    return articleHtml(article, { site: bookmark.site, title: article.title || bookmark.title, details });
  }, [article, bookmark.site, bookmark.title, t]);

  if (article === undefined) return <Spinner label={t`Opening the article`} />;
  if (article === null) {
    return <EmptyState icon="alert-circle-outline" title={t`Can't open the copy`} message={t`Try the live page.`} />;
  }
  return (
    <>
      {tool === 'find' && <FindBar channel={channel} onClose={() => onTool(null)} />}
      <ReadingProgress channel={channel} />
      {article.doubtful && (
        <ScrollView style={styles.notice} contentContainerStyle={styles.padded} alwaysBounceVertical={false}>
          <Banner
            text={t`This may not be the article`}
            detail={t`It reads like a cookie notice or a paywall. Get past that on the live page for a new copy.`}
          />
        </ScrollView>
      )}
      <ArticleView
        label={t`Article`}
        html={html}
        css={ARTICLE_CSS}
        {...look}
        ref={channel.attach}
        start={{ position: article.position, target: MATCH_ID }}
        onEvent={channel.receive}
      />
      <ArticleHighlights
        bookmarkId={bookmark.id}
        channel={channel}
        startAt={highlight}
        isListed={tool === 'highlights'}
        onCloseList={() => onTool(null)}
      />
      {tool === 'contents' && <ContentsSheet channel={channel} onDismiss={() => onTool(null)} />}
    </>
  );
}

/** Not a cached query: a copy can be megabytes, and its position must be fresh. */
function useArticle(id: number, revision: number, match: string | undefined): Article | null | undefined {
  const { articles } = useWorkspace();
  const [article, setArticle] = useState<Article | null>();
  useEffect(() => {
    let wanted = true;
    void articles
      .open(id, match)
      .catch((error: unknown) => {
        log.failure('opening a copy', error);
        return null;
      })
      .then((opened) => wanted && setArticle(opened));
    return () => void (wanted = false);
  }, [articles, id, revision, match]);
  return article;
}

/** Stores the position when scrolling pauses, and on leaving. */
function useRememberPosition(id: number): (position: number) => void {
  const { articles } = useWorkspace();
  // A lost position is not worth interrupting the reader for.
  const store = (position: number): void => void articles.rememberPosition(id, position).catch(() => undefined);
  return useDebouncedCallback(store, REMEMBER_AFTER_MS, { flushOnExit: true });
}

const styles = StyleSheet.create({
  // With large text it would leave no room for the article.
  notice: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  padded: { padding: 8 },
});
