import type { ArticleEvent } from './messages';

export interface ArticleDocument {
  content: HTMLElement;
  scroller: HTMLElement;
  /** Ends the program. */
  signal: AbortSignal;
  post(event: ArticleEvent): void;
}

/** Where the article's part of the screen begins. A whole document's own top scrolls away. */
export const screenTopOf = (scroller: HTMLElement): number => Math.max(0, scroller.getBoundingClientRect().top);
