import type { Ref } from 'react';
import type { ArticleCommand, ArticleEvent, Start } from './article/messages';

export interface PageHistory {
  /** Null while the page is the one that was asked for, or where that redirected. */
  elsewhere: { url: string; title: string } | null;
  canGoBack: boolean;
  canGoForward: boolean;
}

/** `file` is a link that the web view hands to the system as a download, or cannot show. */
export type PageFailure = 'unreachable' | 'file';

export interface WebPageHandle {
  goBack(): void;
  goForward(): void;
}

export interface WebPageProps {
  ref?: Ref<WebPageHandle>;
  url: string;
  label: string;
  onProgress(fraction: number): void;
  onHistory(history: PageHistory): void;
  onFailure(failure: PageFailure): void;
  /** The page that was asked for is ready to copy. There is no snapshot where its document cannot be read. */
  onReadable(snapshot?: { url: string; html: string }): void;
}

export interface ArticleViewHandle {
  send(command: ArticleCommand): void;
}

export interface ArticleViewProps {
  ref?: Ref<ArticleViewHandle>;
  label: string;
  /** Sanitised. */
  html: string;
  /** Applies inside `.tassel-article`. */
  css: string;
  /** CSS custom properties, which change without losing the reader's place. */
  variables: Record<`--${string}`, string>;
  background: string;
  /** Read once. */
  start: Start;
  onEvent(event: ArticleEvent): void;
}
