import type { Shape } from '@/core/images/context';
import type { CopyProblem, PageSnapshot } from './api';

// What the app asks of the program in `src/sandbox`, and what it answers. All of it crosses as JSON.

/** The bookmark that a text is meant to be the article of. */
export interface Subject {
  url: string;
  title: string;
}

/** An article's text, with what only its page could tell. */
export interface Draft {
  html: string;
  direction: 'ltr' | 'rtl';
  /** It may be a cookie notice, paywall or sign-in page. */
  doubtful: boolean;
}

export interface Extracted extends Draft {
  title: string;
  byline: string;
  language: string;
  /** The addresses that the page gives for its own picture and icon, or blank. */
  picture: string;
  icon: string;
  /** The address of the article's next page, or blank. */
  nextPage: string;
  /** Equal for two pages that hold the same text. */
  fingerprint: string;
}

export interface Prepared extends Draft {
  /** Folded, for the search index. */
  words: string;
  minutes: number;
  /** The address of each picture. The HTML has it as `data-src`, which fetches nothing. */
  pictures: string[];
}

export interface Jobs {
  /** Finds the article in a page. `first` is the address of the article's first page, and `number` counts from 1. */
  extract(job: {
    page: PageSnapshot;
    first: string;
    number: number;
    followRefresh: boolean;
  }): { article: Extracted } | { refresh: string } | { problem: CopyProblem };
  /** Sanitises a text. With a `rival`, also says whether it should take that one's place. */
  prepare(job: {
    draft: Draft;
    /** What relative addresses are relative to. */
    url: string;
    subject: Subject;
    rival?: Draft & { onlyIfWall: boolean };
  }): Prepared & { wins: boolean };
  /** Marks the first place where sanitised HTML has a folded word or phrase. */
  markMatch(job: { html: string; match: string }): string;
  /** Cuts and scales a picture to a shape. Null for one that cannot be drawn, or is huge or tiny. */
  shrink(job: Shape & { dataUri: string }): string | null;
}

export type Job = { [Name in keyof Jobs]: { name: Name; input: Parameters<Jobs[Name]>[0] } }[keyof Jobs];

export type Answer = { output: unknown } | { failure: 'tooSlow' | 'crashed' };

export const JOB_SECONDS = 10;

/** The id of the mark around what was searched for. */
export const MATCH_ID = 'search-match';
