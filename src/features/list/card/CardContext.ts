import { createContext } from 'react';
import type { Bookmark, BookmarkId } from '@/core';
import type { Folders } from '@/features/folders/useFolders';
import type { Picks } from '../selection/useSelection';

export interface CardActions {
  open(bookmark: Bookmark, match?: string): void;
  toggle(id: BookmarkId): void;
  /** Narrows the list that the card is in. */
  filterByTag(tag: string): void;
  showMenu(bookmark: Bookmark): void;
}

interface Cards {
  actions: CardActions;
  folders: Folders | undefined;
  picks: Picks | null;
  openId: BookmarkId | undefined;
}

export const CardContext = createContext<Cards | null>(null);
