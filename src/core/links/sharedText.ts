import { duplicateKey } from './duplicateKey';
import { findLinks } from './findLinks';
import { parseLink } from './link';
import { MAX_TEXT_BYTES, oneLine, shortenToBytes, trimEnds } from '@/core/text/text';

/** In characters: a long article with all its links. */
export const MAX_SHARED_TEXT = 200_000;

export interface SharedLink {
  /** As written when it is too long to save, so that the form can say so. */
  url: string;
  /** Blank when the share gives none. */
  title: string;
  /** The title is only the words around the link, so the page's own is better. */
  guessed: boolean;
}

export type Share =
  { ok: true; first: SharedLink; others: SharedLink[] } | { ok: false; problem: 'noLink' | 'tooLong' };

interface Placed {
  url: string;
  /** All the text since the link before. */
  before: string;
}

const SEPARATOR = /[\s\-–—|:：,，、;•·*>]/;
const OPENING_BRACKET = /[(<[（「『《【"'“„‘«»‹] ?$/;
const CLOSING_MARKS = /^(?: ?[)>\]）」』》】"'”“’»«›])?[.。!?]*/;
const MARKDOWN_LABEL = /\[([^[\]]+)\]\($/;

function asTitle(text: string): string {
  const words = trimEnds(oneLine(text), SEPARATOR);
  const title = /^["“]([^"“”]+)["”]$/.exec(words)?.[1] ?? words;
  // What is left between the links of a list, such as "2." or "&", names nothing.
  return /^(?:[\s!-/:-@[-`{-~]*|\d{1,3}[.)])$/.test(title) ? '' : shortenToBytes(title, MAX_TEXT_BYTES);
}

function titleAround(before: string, after: string): Omit<SharedLink, 'url'> {
  const label = MARKDOWN_LABEL.exec(before)?.[1];
  if (label) return { title: asTitle(label), guessed: false };
  const [lead, rest] = [before, after].map((words) => words.replace(/[\u00a0\u202f]/g, ' ')) as [string, string];
  // Marks with a space before the link, or after it, enclose it only if both sides have them.
  const enclosed = OPENING_BRACKET.test(lead) && /^ ?\p{P}|^ ?>/u.test(rest);
  const start = enclosed || !lead.endsWith(' ') ? lead.replace(OPENING_BRACKET, '') : lead;
  const end = enclosed || !rest.startsWith(' ') ? rest.replace(CLOSING_MARKS, '') : rest;
  return { title: asTitle(`${start} ${end}`), guessed: true };
}

function lastLineWithWords(text: string): string {
  return (
    text
      .split('\n')
      .reverse()
      .find((line) => line.trim() !== '') ?? ''
  );
}

function placeLinks(text: string): { links: Placed[]; rest: string } {
  const links: Placed[] = [];
  let lineStart = 0;
  let used = 0;
  for (const line of text.split(/[\n\r]/)) {
    for (const found of findLinks(line)) {
      const link = parseLink(found.text);
      if (!link.ok && link.problem !== 'tooLong') continue;
      links.push({ url: link.ok ? link.value : found.text, before: text.slice(used, lineStart + found.start) });
      used = lineStart + found.start + found.text.length;
    }
    lineStart += line.length + 1;
  }
  return { links, rest: text.slice(used) };
}

/** Each distinct link, named by the words around it. */
export function linksIn(text: string): SharedLink[] {
  const { links, rest } = placeLinks(text);
  const distinct = new Map<string, SharedLink>();
  for (const { url, before } of links) {
    const key = duplicateKey(url);
    if (distinct.has(key)) continue;
    // Among several links, only the words that lead up to one are about it.
    const title =
      links.length === 1
        ? titleAround(before, rest)
        : titleAround(lastLineWithWords(before.replace(CLOSING_MARKS, '')), '');
    distinct.set(key, { url, ...title });
  }
  return [...distinct.values()];
}

/** Every distinct link in what another app shared. The subject names the first; the text around names the rest. */
export function readShare({ text, subject = '' }: { text: string; subject?: string }): Share {
  if (text.length + subject.length > MAX_SHARED_TEXT) return { ok: false, problem: 'tooLong' };

  const inSubject = linksIn(subject);
  const inText = linksIn(text);
  const [first, ...others] = inText.length > 0 ? inText : inSubject;
  if (!first) return { ok: false, problem: 'noLink' };

  // Browsers give the link itself as the subject of a page that has no title.
  const subjectTitle = inSubject[0]?.title ?? shortenToBytes(oneLine(subject), MAX_TEXT_BYTES);
  return { ok: true, first: subjectTitle ? { url: first.url, title: subjectTitle, guessed: false } : first, others };
}
