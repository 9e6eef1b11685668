import { createContext } from 'react';
import type { Bookmark, BookmarkId } from '@/core';
import type { Picks } from '../selection/useSelection';
import type { Triage } from '../triage/triage';

export interface CardActions {
  open(bookmark: Bookmark, match?: string): void;
  toggle(id: BookmarkId): void;
  /** Narrows the list that the card is in. */
  filterByTag(tag: string): void;
  showMenu(bookmark: Bookmark): void;
  triage(kind: Triage, bookmark: Bookmark): Promise<unknown>;
}

export interface CardLook {
  compact: boolean;
  /** The system's text is enlarged. */
  large: boolean;
  /** The tag that stands for Read later. */
  queueTag: string;
}

interface Cards {
  actions: CardActions;
  look: CardLook;
  picks: Picks | null;
  openId: BookmarkId | undefined;
}

export const CardContext = createContext<Cards | null>(null);
