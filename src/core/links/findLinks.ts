import { LinkifyIt } from 'linkify-it';
import { trimBlanks, trimEnd } from '@/core/text/text';

export interface FoundLink {
  /** As written. */
  text: string;
  start: number;
}

const WHOLE_LINE = /^https?:\/\/[^\s<>"、。！（），：；？]+$/i;
const UP_TO_A_SPACE = /^https?:\/\/[\w-]+\.[^\s<>"]+/i;
// Chinese and Japanese put no space after a host, and no top-level domain mixes their script with Latin letters.
const HOST_BEFORE_PROSE = /^https?:\/\/[\w.-]+\.[a-z]+(?=[\u3040-\u30ff\u4e00-\u9fff][^./]*$)/i;

let linkify: LinkifyIt | undefined;

function linkAtStart(text: string): string | undefined {
  linkify ??= new LinkifyIt({ urlAuth: true });
  // linkify-it knows no underscore in a host.
  const link = linkify.matchAtStart(text)?.raw ?? UP_TO_A_SPACE.exec(text)?.[0];
  return link && (HOST_BEFORE_PROSE.exec(link)?.[0] ?? trimEnd(link, /[.,:;*]/));
}

/** The http(s) links in one line of text. */
export function findLinks(line: string): FoundLink[] {
  // A link alone on its line came from an app, not from a sentence: the end of ".../Yahoo!" belongs to it.
  const alone = trimBlanks(line);
  if (WHOLE_LINE.test(alone)) return [{ text: trimEnd(alone, /[,;]/), start: line.indexOf(alone) }];

  const links: FoundLink[] = [];
  // Searched for here because linkify-it misses a link that directly follows a letter.
  const scheme = /https?:\/\//gi;
  for (let found = scheme.exec(line); found; found = scheme.exec(line)) {
    const text = linkAtStart(line.slice(found.index));
    if (!text) continue;
    links.push({ text, start: found.index });
    scheme.lastIndex = found.index + text.length;
  }
  return links;
}
