import { useLingui } from '@lingui/react/macro';
import { useId, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { hasTag, siteOf, type Bookmark, type BookmarkId, type CopyDetails, type ReaderView } from '@/core';
import { network } from '@/device/network/network';
import type { WebPageHandle } from '@/device/webView/types';
import { useLibraryQuery } from '@/features/common/useLibraryQuery';
import { makeStyles, showToast, TopBar, useLargeText } from '@/ui';
import { ReadFailed } from '@/features/common/ReadFailed';
import { useCloseWhenGone } from '@/features/common/useCloseWhenGone';
import type { ArticleTool } from './ArticleText';
import { QueueButton } from './QueueButton';
import { ReaderContent } from './ReaderContent';
import { ReaderMenu } from './ReaderMenu';
import { ReaderToolbar } from './ReaderToolbar';
import { useReading } from './useReading';
import { ViewSwitch } from './ViewSwitch';

export interface ReaderPaneProps {
  /** Give the pane this as its key too: it shows one bookmark for life. */
  bookmarkId: BookmarkId;
  view?: 'article';
  /** What a search found in the article, folded. The article opens there. */
  match?: string;
  /** The id of a highlight to open at. */
  highlight?: string;
  /** Shows another bookmark in this one's place. */
  onOpen(bookmark: Bookmark): void;
  onClose(): void;
}

export function ReaderPane({ bookmarkId, ...pane }: ReaderPaneProps): ReactNode {
  const { t } = useLingui();
  const { data, isError } = useLibraryQuery(
    ['bookmarks', 'articles'],
    // Its own key each time, because what an earlier visit cached would decide which view opens.
    ['reader', bookmarkId, useId()],
    async ({ library, articles }) => ({
      bookmark: await library.bookmarks.get(bookmarkId),
      details: (await articles.details([bookmarkId]))[bookmarkId],
      lastView: await articles.lastView(bookmarkId),
      queueTag: (await articles.readLater.settings()).tag,
    }),
  );
  useCloseWhenGone(data?.bookmark === null, pane.onClose);

  if (data?.bookmark) return <OpenBookmark key={data.bookmark.url} {...pane} {...data} bookmark={data.bookmark} />;
  return (
    <>
      <TopBar title={t`Reader`} onBack={pane.onClose} />
      {isError && <ReadFailed />}
    </>
  );
}

interface OpenBookmarkProps extends Omit<ReaderPaneProps, 'bookmarkId'> {
  bookmark: Bookmark;
  details: CopyDetails | undefined;
  lastView: ReaderView;
  queueTag: string;
}

function OpenBookmark(props: OpenBookmarkProps): ReactNode {
  const { bookmark, view, lastView, match, onOpen, onClose } = props;
  const { copy, bytes: copyBytes = null } = props.details ?? {};
  const { t } = useLingui();
  const styles = useStyles();
  const large = useLargeText();
  const page = useRef<WebPageHandle>(null);
  const queued = hasTag(bookmark.tags, props.queueTag);
  const reading = useReading(bookmark.id, copyBytes !== null, view ?? (queued ? 'article' : lastView));
  const [tool, setTool] = useState<ArticleTool | null>(null);
  const hasText = reading.view === 'article' && copyBytes !== null;
  if (tool && !hasText) setTool(null);
  const { history, link: followed, status } = reading.visit;

  const elsewhere = history.elsewhere ?? (followed === null ? null : { url: followed, title: '' });
  const shown = (reading.view === 'page' && elsewhere) || bookmark;
  const link = { url: shown.url, title: shown.title || shown.url };
  const site = siteOf(link.url);
  const fellBack = hasText && status !== 'live' && status !== 'starting';
  // The switch shows the view too, and in large text these words would take several lines from the article.
  const articleSubtitle = fellBack ? t`${site} · Offline copy` : large ? site : t`${site} · Article view`;

  async function showPage(): Promise<void> {
    if ((await network.current()).online) reading.showPage();
    else showToast(t`The live page needs a connection`);
  }

  return (
    <View style={styles.fill}>
      <TopBar
        title={link.title}
        subtitle={hasText ? articleSubtitle : site}
        onBack={onClose}
        actions={
          <>
            <ViewSwitch
              view={reading.view}
              onChoose={(chosen) => (chosen === 'page' ? void showPage() : reading.showArticle())}
            />
            <ReaderMenu
              bookmark={bookmark}
              copy={copy}
              link={link}
              reading={reading}
              onTool={hasText ? setTool : undefined}
            />
          </>
        }
      />
      <View style={[styles.fill, styles.content]}>
        <ReaderContent
          bookmark={bookmark}
          copyBytes={copyBytes}
          match={match}
          highlight={props.highlight}
          reading={reading}
          page={page}
          tool={tool}
          onTool={setTool}
        />
      </View>
      <ReaderToolbar
        link={link}
        reading={reading}
        page={page}
        onContents={hasText ? () => setTool('contents') : undefined}
      >
        <QueueButton bookmark={bookmark} queued={queued} onOpen={onOpen} onClose={onClose} />
      </ReaderToolbar>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  content: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
