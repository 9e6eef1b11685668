import { useLingui } from '@lingui/react/macro';
import type { ReactNode, Ref } from 'react';
import { isWebLink, type Bookmark } from '@/core';
import type { WebPageHandle } from '@/device/webView/types';
import { Spinner } from '@/ui';
import { COPY_PROBLEMS } from '@/features/offline/copyProblems';
import { ArticleText, type ArticleTools } from './ArticleText';
import { LivePage } from './LivePage';
import { Unavailable } from './Unavailable';
import type { Reading } from './useReading';

interface ReaderContentProps extends ArticleTools {
  bookmark: Bookmark;
  /** Null without a copy. */
  copyBytes: number | null;
  match: string | undefined;
  reading: Reading;
  page: Ref<WebPageHandle>;
}

export function ReaderContent({ bookmark, copyBytes, match, reading, page, ...tools }: ReaderContentProps): ReactNode {
  const { t } = useLingui();
  const { view, visit, copyProblem } = reading;
  const retry = { label: t`Try again`, onPress: () => reading.showPage(visit.link) };

  if (view === 'article' && copyBytes !== null) {
    return <ArticleText bookmark={bookmark} revision={copyBytes} match={match} {...tools} onLink={reading.showPage} />;
  }
  if (!isWebLink(bookmark.url)) {
    const message = t`Tassel opens only http and https links.`;
    return <Unavailable bookmark={bookmark} icon="link-off" title={t`This link isn't a web page`} message={message} />;
  }
  if (visit.status === 'offline') {
    return (
      <Unavailable
        bookmark={bookmark}
        icon="cloud-off-outline"
        title={t`Page unavailable offline`}
        message={t`It opens when you're back online. Pages that you have opened or kept can be read anywhere.`}
        action={retry}
      />
    );
  }
  if (view === 'article') {
    if (!copyProblem) return <Spinner label={t`Preparing the article`} />;
    return (
      <Unavailable
        bookmark={bookmark}
        icon="text-box-remove-outline"
        title={t`No article to show`}
        message={copyProblem === 'removed' ? t`Its copy was removed.` : t(COPY_PROBLEMS[copyProblem])}
        action={{ ...retry, label: t`Back to the page` }}
      />
    );
  }
  switch (visit.status) {
    case 'starting':
      return null;
    case 'live':
      return (
        <LivePage
          key={visit.number}
          ref={page}
          url={visit.link ?? bookmark.url}
          hasCopy={copyBytes !== null}
          reading={reading}
        />
      );
    case 'file': {
      const message = t`The Reader can't show a PDF or a download. Your browser can.`;
      return <Unavailable bookmark={bookmark} icon="file-outline" title={t`This link is a file`} message={message} />;
    }
    case 'unreachable':
      return (
        <Unavailable
          bookmark={bookmark}
          icon="web-off"
          title={t`Can't load this page`}
          message={t`The site didn't answer, or its certificate isn't trusted.`}
          action={retry}
        />
      );
  }
}
