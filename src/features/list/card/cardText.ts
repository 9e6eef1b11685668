import { fold, parseSearch, READ_LATER_TAG, STARRED_TAG, tagKey, wordRanges, type Bookmark } from '@/core';

const MAX_TAGS = 3;
const LEAD_IN = 24;
const EXCERPT_LENGTH = 200;

export interface CardText {
  title: string;
  address: string;
  tags: string[];
  moreTags: number;
  /** The start of the description, or the part of it or of the URL that explains a match which the rest does not. */
  note: string;
  explains: boolean;
  /** Those of the search, to be marked. */
  words: string[];
}

export function cardText(
  { title, url, site, tags, description }: Bookmark,
  search: string,
  { queueTag = READ_LATER_TAG, excerpt }: { queueTag?: string; excerpt?: string } = {},
): CardText {
  const words = search ? parseSearch(search).words : [];
  const matches = (text: string): boolean => words.some((word) => fold(text).includes(word));
  const haveMarks = [STARRED_TAG, tagKey(queueTag)];
  const chips = [...tags.filter(matches), ...tags.filter((tag) => !matches(tag) && !haveMarks.includes(tagKey(tag)))];
  const shownTags = chips.slice(0, MAX_TAGS);
  const text = {
    title: title.trim() || url,
    address: site || url,
    tags: shownTags,
    moreTags: chips.length - shownTags.length,
  };

  const unseen = words.filter((word) => !fold([text.title, text.address, ...shownTags].join('\n')).includes(word));
  const excerpts = [description, url].flatMap((source) => unseen.map((word) => excerptAround(source, word)));
  const explanation = excerpt ?? excerpts.find((found) => found !== null);
  const note = explanation ?? description.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
  return { ...text, words, note, explains: explanation !== undefined };
}

function excerptAround(source: string, word: string): string | null {
  const text = source.replace(/\s+/g, ' ');
  const [match] = wordRanges(text, [word]);
  if (!match) return null;
  if (match.start <= LEAD_IN) return text.slice(0, EXCERPT_LENGTH);
  // From the start of a word, or else of a whole character.
  const leadIn = text.slice(match.start - LEAD_IN, match.start).replace(/^\S* |^[\udc00-\udfff]/, '');
  return `…${leadIn}${text.slice(match.start, match.start + EXCERPT_LENGTH)}`;
}

const NUMERIC_HOST = /^[\d.]+$|^\[/;
const COUNTRY_ENDING = /\.(ac|co|com|edu|gov|net|org)\.[a-z]{2}$|\.[^.]+$/;

/** For a monogram: the N of docs.nextcloud.com and the B of bbc.co.uk. An IP address has no name, so the title lends one. */
export function initialOf(site: string, title: string): string {
  const name = !site || NUMERIC_HOST.test(site) ? title : site.replace(COUNTRY_ENDING, '').split('.').at(-1);
  return /[\p{L}\p{N}]/u.exec(name ?? '')?.[0].toUpperCase() ?? '#';
}
