import { findLinks } from '@/core/links/findLinks';
import { parseLink } from '@/core/links/link';
import { MAX_URL_LENGTH } from '@/core/links/webAddress';
import { trimEnds } from '@/core/text/text';
import { ImportRefused, RawFile, type Pause, type RawLink } from '../importFile';

const LINES_PER_STEP = 200;
const AROUND_A_TITLE = /[\s"*•:;,|–—-]/;
const BULLET = /^(?:[-+•]|\*+|#+|\d+[.)])\s+(?:(\[ \]|TODO)\s+|\[[xX]\]\s+|DONE\s+)?/;
const MARKDOWN_LINK = /\[((?:[^[\]\\]|\\.|\[[^[\]]*\])*)\]\(<?((?:[^\s()<>]|\([^\s()]*\))+)>?(?:\s+"[^"]*")?\)/;
const ORG_LINK = /\[\[([^[\]]+)\](?:\[(.*?)\])?\]/;
const TAGS = /<!--\s*TAGS:(.*?)-->$|\s:((?:[^\s:]+:)+)$/i;
/** Comments, rules, and Org's settings and drawers. */
const NO_CONTENT = /^(?:#(?!.*:\/\/)|\/\/\s|<!--|[-=*_|:\s]+$|:\w+:)/;

/**
 * One link a line, alone or with its title, as plain text, Markdown or Org. There, headings are folders.
 * A text in which most lines hold no link is something else.
 */
export async function readList(text: string, pause: Pause): Promise<RawFile> {
  const file = new RawFile('list');
  const sample = text.slice(0, 100_000);
  const isOrg = /\[\[https?:|^#\+\w/im.test(sample);
  const isMarkdown = /\]\(https?:|^\s*[-*] </m.test(sample);
  const heading = isOrg ? /^(\*+)\s+(.*)/ : isMarkdown ? /^(#+)\s+(.*)/ : null;
  // A document's only top heading is its title.
  const titled = sample.match(/^# /gm)?.length === 1 && /^##+ /m.test(sample);
  const headings: { level: number; path: string[] }[] = [];
  let previous: RawLink | undefined;
  let lines = 0;
  let linkless = 0;

  for (const [, indent = '', whole = ''] of text.matchAll(/([ \t]?)(\S.*)/g)) {
    if (++lines % LINES_PER_STEP === 0) {
      if (lines > 2000 && linkless > lines * 0.9) break;
      await pause();
    }
    const line = whole.trimEnd();
    const links = line.length > 2 * MAX_URL_LENGTH || /^(?:#\+|<!--)/.test(line) ? [] : linksOn(line);
    const [, marks, name] = (links.length === 0 && heading?.exec(line)) || [];
    if (marks && name) {
      while (headings.length > 0 && headings[headings.length - 1]!.level >= marks.length) headings.pop();
      const path = [...(headings[headings.length - 1]?.path ?? []), name.replace(TAGS, '')];
      if (!(titled && marks === '#')) headings.push({ level: marks.length, path });
      previous = undefined;
    } else if (links.length > 0) {
      const path = headings[headings.length - 1]?.path ?? [];
      for (const link of links) file.addLink((previous = { ...link, folderPaths: [path] }));
    } else if (NO_CONTENT.test(line)) continue;
    else if (heading && previous && (indent || line.startsWith('>') || isOrg)) {
      previous.note = `${previous.note ?? ''}\n${line.replace(/^>\s*/, '')}`.slice(0, 2 * MAX_URL_LENGTH);
    } else {
      const bare = line.replace(BULLET, '');
      file.addLink({ url: bare });
      if (/\s/.test(bare) || !parseLink(bare).ok) linkless++;
    }
  }
  if (linkless > file.links.length * 0.6) throw new ImportRefused('unknownFormat');
  return file;
}

function linksOn(whole: string): RawLink[] {
  const [bullet = '', unread] = BULLET.exec(whole) ?? [];
  const [tagged = '', commented, org] = (/(?:-->|:)$/.test(whole) && TAGS.exec(whole)) || [];
  const line = whole.slice(bullet.length, whole.length - tagged.length);
  const filed = { tags: commented ?? org?.replace(/:/g, ','), unread: unread !== undefined };

  const [inOrg, orgUrl, orgTitle] = (line.includes('[[') && ORG_LINK.exec(line)) || [];
  const [inMarkdown, title, url] = (line.includes('](') && MARKDOWN_LINK.exec(line)) || [];
  const marked = inMarkdown ?? inOrg;
  const address = url ?? orgUrl;
  if (marked && address?.includes(':')) {
    const rest = line.replace(marked, '');
    const note = trimEnds(rest, /[\s*:|–—-]/);
    const first = { ...filed, url: address, title: title?.replace(/\\([[\]\\*_`])/g, '$1') ?? orgTitle };
    const others = findLinks(rest).length > 0 ? linksOn(rest) : [];
    return [others.length > 0 ? first : { ...first, note }, ...others.map((link) => ({ ...link, ...filed, note: '' }))];
  }
  // In a line of code or JSON, the quotation mark ends the link.
  const found = findLinks(line).map(({ text, start }) => (line[start - 1] === '"' ? text.split('"')[0]! : text));
  const beside = (url: string): string => {
    const words = line
      .replace(url, '\n')
      .replace(/[<([]\n[>)\]]/, '\n')
      .split('\n');
    return words.map((part) => trimEnds(part, AROUND_A_TITLE)).join(' ');
  };
  return found.map((url) => ({ ...filed, url, title: found.length === 1 ? beside(url) : '' }));
}
