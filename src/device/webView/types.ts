import type { Ref } from 'react';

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

export interface ArticleViewProps {
  label: string;
  /** Sanitised. */
  html: string;
  /** Applies inside `.tassel-article`. */
  css: string;
  /** CSS custom properties, which change without losing the reader's place. */
  variables: Record<`--${string}`, string>;
  background: string;
  /** From 0 to 1. Read once. */
  initialPosition: number;
  /** The id of an element to start at instead, if the text has it. Read once. */
  initialTarget: string;
  /** Not called for the place where the view starts. */
  onPosition(position: number): void;
  onLink(url: string): void;
}
