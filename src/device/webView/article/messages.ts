import type { Quote } from './anchor';

export interface ShownHighlight {
  id: string;
  quote: Quote;
  hasNote: boolean;
}

export interface Heading {
  title: string;
  /** 0 for the highest level that the article uses. */
  depth: number;
}

/** From the app to the article view. */
export type ArticleCommand =
  /** Marks every match and shows one. The same text again moves on by `step`; a blank one ends the search. */
  | { type: 'find'; text: string; step: number }
  /** Answered by `contents`. */
  | { type: 'listContents' }
  | { type: 'goToHeading'; index: number }
  /** Brings an element into view, without taking that for the reader's place. */
  | { type: 'show'; id: string }
  /** Paints these and no others, each under the id `highlight-` and its own. Answered by `highlighted`. */
  | { type: 'highlight'; highlights: ShownHighlight[] }
  | { type: 'clearSelection' };

/** From the article view to the app. */
export type ArticleEvent =
  /** After every load of the text, which forgets all that earlier commands did. */
  | { type: 'ready' }
  /** `moved` is false for a place that the reader did not scroll to, such as the start or a match. */
  | { type: 'position'; position: number; moved: boolean }
  | { type: 'link'; url: string }
  /** With `isLow`, it reaches the foot of the screen. */
  | { type: 'selection'; quote: Quote | null; isLow: boolean }
  /** `missing` are the ids of those whose passage this text does not have. */
  | { type: 'highlighted'; missing: string[] }
  | { type: 'highlightTapped'; id: string }
  /** `current` counts from 1. With `more`, there are matches beyond those counted. */
  | { type: 'found'; count: number; current: number; more: boolean }
  /** `current` is the index of the section on show, or -1 above the first. */
  | { type: 'contents'; headings: Heading[]; current: number };

export interface Start {
  /** From 0 to 1. */
  position: number;
  /** The id of an element to start at instead, if the text has it. */
  target: string;
}
